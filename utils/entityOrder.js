import { foldText } from './foldText.js';

// Each run of digits gains a mark of its length, so that "House 9" comes before "House 10".
export const sortKey = (label) =>
  foldText(label).replace(/\d+/g, (digits) => String.fromCharCode(47 + digits.length) + digits);

export const byLabel = ({ sort_key: a }, { sort_key: b }) => (a < b ? -1 : Number(a > b));

/** The first `count` entities in order of label. A long list is never sorted as a whole. */
export function firstByLabel(entities, count) {
  let first = [];
  let last;
  for (const entity of entities) {
    if (last && entity.sort_key >= last.sort_key) continue;
    if (first.push(entity) < 2 * count) continue;
    first = first.sort(byLabel).slice(0, count);
    last = first.at(-1);
  }
  return first.sort(byLabel).slice(0, count);
}
