import { useMemo, useState } from 'react';
import { pageAfter, responsesIn } from '../../functions/contract/queries/responses.js';
import { readDocs } from '../../sync/database';
import { useAction } from '../useAction';
import { useLiveDocs } from '../useLive';
import { countWaiting, PAGE_SIZE, withNewest, withOlder } from './responseList';

const page = (selection, last) => pageAfter(responsesIn(selection), last, PAGE_SIZE);

function useListOf(newest, isHeld) {
  const [list, setList] = useState(null);
  if (!newest || (list && (isHeld || list.newest === newest))) return [list, setList];
  const joined = withNewest(list, newest);
  setList(joined);
  return [joined, setList];
}

/** The newest page and all that arrives after it. Mount it anew for another selection. */
export function useLatestResponses(selection) {
  const live = useLiveDocs(useMemo(() => page(selection), [selection]));
  return { ...live, data: useListOf(live.data)[0] };
}

/** What the table shows of the `latest` list. While it `isHeld`, arrivals are only counted. */
export function useShownResponses(selection, latest, isHeld) {
  const [shown, setShown] = useListOf(latest.newest, isHeld);
  const older = useAction(async () => {
    if (!shown.hasMore) return;
    const last = shown.rows.at(-1);
    const docs = await readDocs(page(selection, last));
    setShown((list) => withOlder(list, last, docs));
  });
  return { ...shown, waiting: countWaiting(latest, shown), older };
}
