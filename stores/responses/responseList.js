export const PAGE_SIZE = 50;

/**
 * Puts the live page of `newest` submissions on top of a list `{ rows, hasMore, wholeSince }`.
 * From the moment `wholeSince` on, `rows` lacks none. If so many have arrived that the page no
 * longer meets the list, the list starts afresh rather than hide a gap.
 */
export function withNewest(list, newest) {
  if (newest.length < PAGE_SIZE) return { newest, rows: newest, hasMore: false, wholeSince: 0 };
  const joint = list?.rows.findIndex(({ id }) => id === newest.at(-1).id) ?? -1;
  if (joint >= 0) return { ...list, newest, rows: [...newest, ...list.rows.slice(joint + 1)] };
  const wholeSince = Math.floor(newest[0].synced_at.toMillis()) + 1;
  return { newest, rows: newest, hasMore: true, wholeSince };
}

/** Adds the page that follows `last`, unless the list has started afresh since it was asked for. */
export const withOlder = (list, last, page) =>
  list.rows.at(-1).id === last.id
    ? { ...list, rows: [...list.rows, ...page], hasMore: page.length === PAGE_SIZE }
    : list;

/** How many rows of `latest` stand above those of `shown`. */
export function countWaiting(latest, shown) {
  const position = latest.rows.findIndex(({ id }) => id === shown.rows[0]?.id);
  return position < 0 ? latest.rows.length : position;
}
