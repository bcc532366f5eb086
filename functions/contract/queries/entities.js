/** The entities that changed after `cursor`, which is `[updated_at, id]`, oldest change first. */
export const changedEntities = (orgId, surveyId, cursor, limit) => ({
  collection: 'entities',
  where: [
    ['org_id', '==', orgId],
    ['survey_id', '==', surveyId],
  ],
  orderBy: [['updated_at'], ['id']],
  startAfter: cursor,
  limit,
});
