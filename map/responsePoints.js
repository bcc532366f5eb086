import { pageAfter, responsesIn } from '../functions/contract/queries/responses.js';
import { responsePoint } from '../functions/contract/responsePoint.js';

const NEWEST_WATCHED = 30;

/**
 * Listens to only the newest responses. The older ones, and any that a burst pushed past the
 * listener, come from the server as bare points. Returns how to stop.
 */
export function watchResponsePoints({ watchDocs, call }, selection, onPoints, onError) {
  const known = new Map();
  let lastSeen = [];
  let fetching = 0;
  let stopped = false;

  const keep = (points) => points.forEach((point) => known.set(point.id, point));
  const announce = () => fetching || stopped || onPoints([...known.values()]);

  async function fetchPages(range) {
    fetching += 1;
    let input = range;
    while (input && !stopped) {
      const { points, next } = await call('surveys.responsePoints', input);
      keep(points);
      input = next && { ...range, after: next };
    }
    fetching -= 1;
    announce();
  }

  function receive(docs) {
    const newest = docs.map(responsePoint);
    const hasGap =
      newest.length === NEWEST_WATCHED && !lastSeen.some(({ id }) => id === newest.at(-1).id);
    const unseen = lastSeen.length ? { since: lastSeen.at(-1).time } : {};
    if (hasGap) fetchPages({ ...selection, ...unseen }).catch(onError);
    lastSeen = newest;
    keep(newest);
    announce();
  }

  const stopWatching = watchDocs(
    pageAfter(responsesIn(selection), undefined, NEWEST_WATCHED),
    receive,
    onError,
  );
  return () => {
    stopped = true;
    stopWatching();
  };
}
