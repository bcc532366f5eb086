export const changedTranslations = (orgId, cursor) => ({
  collection: 'translations',
  where: [['org_id', '==', orgId]],
  orderBy: [['updated_at']],
  startAfter: cursor,
});
