import { Refusal } from '../functions/contract/refusals/index.js';
import { useMember } from './session';
import { useLiveDoc } from './useLive';

const NOT_IN_THIS_ORG = new Refusal('survey_not_found');

/** A survey of the chosen org, kept current. A link may name one of the user's other orgs. */
export function useSurvey(surveyId) {
  const { org_id } = useMember();
  const survey = useLiveDoc('surveys', surveyId);
  const isElsewhere = survey.data !== undefined && survey.data?.org_id !== org_id;
  return isElsewhere ? { ...survey, data: undefined, error: NOT_IN_THIS_ORG } : survey;
}
