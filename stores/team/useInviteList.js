import { useDeferredValue, useMemo, useState } from 'react';
import { obstaclesByEmail } from '../../functions/contract/people.js';
import { AppError } from '../../utils/AppError';
import { pastedRows, readPeople, rowsOfPeople } from '../../utils/peopleList';
import { useTranslator } from '../settings';
import { pickSpreadsheet } from '../spreadsheets';
import { useAction } from '../useAction';
import { callInGroups } from './actions';
import { useLongAction } from './useLongAction';

/** What the admin has entered: pasted `text` or a `file`, and what its rows take by default. */
export const EMPTY_DRAFT = { text: '', file: null, role: 'enumerator', survey_ids: [] };

async function pickPeopleFile() {
  const file = await pickSpreadsheet();
  return file && { name: file.name, rows: rowsOfPeople(file.sheets) };
}

function readDraft({ text, file, ...defaults }, surveys, t) {
  const roleName = (role) => t(`roles.${role}`);
  try {
    const rows = file?.rows ?? pastedRows(text, t('team.invite.people'));
    return readPeople(rows, { surveys, roleName, defaults });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { people: [], faults: [], ignoredColumns: [], error };
  }
}

/** The preview of a draft, with bad rows first, and the ways to fill and send it. */
export function useInviteList({ people, surveys, now }, draft, changeDraft) {
  const { t } = useTranslator();
  const [results, setResults] = useState(null);
  const previewed = useDeferredValue(draft);
  const list = useMemo(() => readDraft(previewed, surveys, t), [previewed, surveys, t]);

  const { fresh, rows } = useMemo(() => {
    const obstacles = obstaclesByEmail(people, now);
    const marked = list.people.map((row) => ({
      ...row,
      skipped: obstacles.get(row.email)?.status,
    }));
    return { fresh: marked.filter(({ skipped }) => !skipped), rows: [...list.faults, ...marked] };
  }, [list, people, now]);

  function change(changes) {
    setResults(null);
    changeDraft(changes);
  }

  const picking = useAction(async () => change({ file: await pickPeopleFile() }));
  const sending = useLongAction(async (onProgress) => {
    setResults(await callInGroups('invite', 'people', fresh, {}, onProgress));
    // Bad rows stay to be corrected. Sending again skips those who are invited now.
    if (!list.faults.length) changeDraft({ text: '', file: null });
  });

  const canSend = previewed === draft && fresh.length > 0;
  return { ...list, rows, fresh, canSend, change, picking, sending, results };
}
