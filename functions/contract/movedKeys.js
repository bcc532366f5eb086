/** The keys of a longest run of `items`, in their order, whose `rank` rises. */
function longestRisingRun(items) {
  // ends[n] is the run of length n + 1 that ends lowest, as a list linked backwards.
  const ends = [];
  for (const item of items) {
    let [low, high] = [0, ends.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (ends[middle].rank < item.rank) low = middle + 1;
      else high = middle;
    }
    ends[low] = { ...item, previous: ends[low - 1] };
  }
  const keys = [];
  for (let item = ends.at(-1); item; item = item.previous) keys.push(item.key);
  return keys;
}

/**
 * The fewest keys that must have moved to turn one outline into the other, so that dragging one
 * question past a hundred others reads as one move.
 */
export function movedKeys(before, after) {
  const moved = new Set();
  const stayedByParent = new Map();
  for (const [key, { parent }] of after) {
    const old = before.get(key);
    if (!old) continue;
    moved.add(key);
    if (old.parent !== parent) continue;
    if (!stayedByParent.has(parent)) stayedByParent.set(parent, []);
    stayedByParent.get(parent).push({ key, rank: old.index });
  }
  for (const siblings of stayedByParent.values())
    for (const key of longestRisingRun(siblings)) moved.delete(key);
  return moved;
}
