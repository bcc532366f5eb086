export const membershipsOf = (userId) => ({
  collection: 'members',
  where: [['user_id', '==', userId]],
});
