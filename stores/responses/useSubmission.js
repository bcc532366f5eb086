import { useMemo } from 'react';
import { historyOf, responsesIn } from '../../functions/contract/queries/responses.js';
import { AppError } from '../../utils/AppError';
import { useLiveDoc, useLiveDocs } from '../useLive';

const NOT_FOUND = new AppError('response_not_found');

/** A submission of that survey, kept current. The rules deny a missing one like a stranger's. */
export function useSubmission(surveyId, id) {
  const state = useLiveDoc('submissions', id);
  const isElsewhere = state.data !== undefined && state.data?.survey_id !== surveyId;
  const isMissing = isElsewhere || state.error?.code === 'denied';
  return isMissing ? { ...state, data: undefined, error: NOT_FOUND } : state;
}

/** Every visit to the submission's entity, newest first. */
export const useVisits = ({ org_id, survey_id, entity_id }) =>
  useLiveDocs(
    useMemo(() => responsesIn({ org_id, survey_id, entity_id }), [org_id, survey_id, entity_id]),
  );

/** The other contents that were sent under the submission's id. */
export const useOtherCopies = ({ org_id, id }) =>
  useLiveDocs(useMemo(() => historyOf(org_id, id), [org_id, id]));
