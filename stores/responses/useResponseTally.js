import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback } from 'react';
import { responsesIn } from '../../functions/contract/queries/responses.js';
import { countDocs } from '../../sync/database';
import { useSubscription } from '../useLoad';

const CHART_DAYS = 14;

const dayStart = (moment, offset) => startOfDay(addDays(moment, offset)).getTime();

/** The chart's days in the user's zone, from the day of `moment` backwards. */
const daysBackFrom = (moment, selection) =>
  Array.from({ length: CHART_DAYS }, (_, age) => ({
    since: dayStart(moment, -age),
    before: dayStart(moment, 1 - age),
  })).filter(({ since }) => since >= (selection.since ?? 0));

/** Reports the total first, since the days take a request each. */
async function countBefore(moment, selection, report, isWanted) {
  const count = (day) =>
    countDocs(responsesIn({ ...selection, ...day, before: Math.min(day.before, moment) }));
  const total = moment ? await count({ before: moment }) : 0;
  report({ total });

  const byDay = new Map();
  let left = total;
  for (const day of daysBackFrom(moment - 1, selection)) {
    if (!left || !isWanted()) break;
    byDay.set(day.since, await count(day));
    left -= byDay.get(day.since);
  }
  report({ total, byDay });
}

/**
 * The `total` of the selection, and its last `days` as `{ since, count }`. Firestore cannot watch a
 * count, so the server counts the past once, and each arrival in the list is added here.
 */
export function useResponseTally(selection, { rows, wholeSince }) {
  const { data, error, retry } = useSubscription(
    useCallback(
      (onData, onError) => {
        let isWanted = true;
        countBefore(wholeSince, selection, onData, () => isWanted).catch(onError);
        return () => (isWanted = false);
      },
      [selection, wholeSince],
    ),
  );
  const moments = rows.map(({ synced_at }) => synced_at.toMillis());
  const arrivals = moments.filter((moment) => moment >= wholeSince);
  const tally = ({ since, before }) => ({
    since,
    count:
      (data.byDay.get(since) ?? 0) +
      arrivals.filter((moment) => moment >= since && moment < before).length,
  });
  return {
    total: data && data.total + arrivals.length,
    days: data?.byDay && daysBackFrom(moments[0], selection).map(tally).reverse(),
    error,
    retry,
  };
}
