import { createHash } from 'node:crypto';

const DRAWS_AT_ONCE = 256;

/** Draws that depend only on the seed. */
export function seededRandom(seed) {
  let count = 0;
  let pool;
  const bytes = (outputLength) =>
    createHash('shake128', { outputLength }).update(`${seed} ${count}`).digest();

  function fraction() {
    const at = count % DRAWS_AT_ONCE;
    if (at === 0) pool = bytes(4 * DRAWS_AT_ONCE);
    count += 1;
    return pool.readUInt32LE(4 * at) / 2 ** 32;
  }
  const below = (limit) => Math.floor(fraction() * limit);

  return {
    bytes,
    below,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[below(items.length)],
  };
}
