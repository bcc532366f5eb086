import { useState } from 'react';
import { dayRange } from '../../utils/dayRange';
import { useAction } from '../useAction';
import { useResponseFilters } from '../useResponseFilters';
import { exportSurvey } from './exportSurvey';

/** The Export screen's `choices`, and the state of the export that `run` starts with them. */
export function useExport(survey) {
  const { filters, change: changeDates } = useResponseFilters(survey);
  const [chosen, setChosen] = useState({});
  const [progress, setProgress] = useState(null);
  const [saved, setSaved] = useState(null);
  // Until a last version is chosen, the range takes in each one that is published.
  const choices = {
    format: 'xlsx',
    with_codebook: false,
    from_version: 1,
    to_version: survey.current_version,
    ...chosen,
  };
  const choose = (changes) => setChosen({ ...chosen, ...changes });

  const action = useAction(async (changes) => {
    choose(changes);
    setProgress(null);
    setSaved(null);
    const { from_version, to_version, ...options } = { ...choices, ...changes };
    const range = { from_version, to_version, ...dayRange(filters) };
    setSaved(await exportSurvey(survey, range, options, setProgress));
  });

  return {
    ...action,
    choices,
    choose,
    dates: filters,
    changeDates,
    progress,
    saved,
    isTooMuchForExcel: String(action.error?.code).startsWith('excel_'),
  };
}
