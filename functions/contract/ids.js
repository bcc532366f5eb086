// Document ids that are made from other ids. firestore.rules builds them the same way.
export const memberDocId = (orgId, userId) => `${orgId}_${userId}`;
export const versionDocId = (surveyId, version) => `${surveyId}_${version}`;
export const assignmentDocId = (surveyId, memberId) => `${surveyId}_${memberId}`;
export const countDocId = assignmentDocId;
export const entityDocId = (surveyId, entityId) => `${surveyId}_${entityId}`;
export const formDraftDocId = (surveyId, userId) => `${surveyId}_${userId}`;
export const translationDocId = (orgId, language) => `${orgId}_${language}`;
export const deviceDocId = (orgId, userId, install) => `${orgId}_${userId}_${install}`;
