const ofSurvey =
  (collection) =>
  ({ org_id, id }) => ({
    collection,
    where: [
      ['org_id', '==', org_id],
      ['survey_id', '==', id],
    ],
  });

export const surveysOf = (orgId) => ({ collection: 'surveys', where: [['org_id', '==', orgId]] });

export const submissionsOfSurvey = ofSurvey('submissions');
export const versionsOfSurvey = ofSurvey('formVersions');
export const draftsOfSurvey = ofSurvey('formDrafts');
export const countsOfSurvey = ofSurvey('counts');
export const assignmentsOfSurvey = ofSurvey('assignments');
