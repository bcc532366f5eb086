export const assignmentsOfMember = (orgId, memberId) => ({
  collection: 'assignments',
  where: [
    ['org_id', '==', orgId],
    ['member_id', '==', memberId],
    ['active', '==', true],
  ],
});

export const countsOfOwner = (orgId, userId) => ({
  collection: 'counts',
  where: [
    ['org_id', '==', orgId],
    ['owner_id', '==', userId],
  ],
});
