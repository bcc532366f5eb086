import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { submissionsOfSurvey, surveysOf } from '../functions/contract/queries/surveys.js';
import { countDocs } from '../sync/database';
import { AppError } from '../utils/AppError';
import { callOrg } from './callOrg';
import { useMember } from './session';
import { useLiveDocs } from './useLive';

const RECOUNT_MS = 20_000;

/** The org's current or archived surveys whose title holds `search`, newest first and live. */
export function useSurveyList({ archived, search }) {
  const { org_id } = useMember();
  const state = useLiveDocs(useMemo(() => surveysOf(org_id), [org_id]));
  const data = useMemo(() => {
    const all = state.data ?? [];
    const words = search.trim().toLowerCase();
    return {
      total: all.length,
      rows: all
        .filter((survey) => survey.archived === archived)
        .filter(({ title }) => title.toLowerCase().includes(words))
        .sort((a, b) => b.created_at.toMillis() - a.created_at.toMillis()),
    };
  }, [state.data, archived, search]);
  return { ...state, data };
}

/** `{ count, error }`. Firestore cannot watch a count, so it is read again while in view. */
export function useResponseCount({ org_id, id }) {
  const [result, setResult] = useState({});
  useFocusEffect(
    useCallback(() => {
      const recount = () =>
        countDocs(submissionsOfSurvey({ org_id, id })).then(
          (count) => setResult({ count }),
          (error) => setResult({ error }),
        );
      recount();
      const timer = setInterval(recount, RECOUNT_MS);
      return () => clearInterval(timer);
    }, [org_id, id]),
  );
  return result;
}

const callWithTitle = (action) => async (survey_id, title) => {
  if (!title.trim()) throw new AppError('missing_title');
  await callOrg(action, { survey_id, title });
};

export const createSurvey = callWithTitle('surveys.create');
export const renameSurvey = callWithTitle('surveys.rename');

/** `change` is close, reopen, archive or unarchive. */
export const changeSurvey = (survey_id, change) => callOrg(`surveys.${change}`, { survey_id });
