import { setImmediate as afterPendingWork } from 'node:timers/promises';
import { db } from '../../../functions/core/database.js';

/**
 * Has the reads that concurrent schedules are waiting for go to the emulator as one request, which
 * costs it far less. Each is still made after it was asked for, so none is stale.
 */
export function poolReads() {
  const getAll = db.getAll.bind(db);
  let previous;
  let pool;

  async function readPool(before) {
    await Promise.allSettled([before]);
    await afterPendingWork();
    const { refs } = pool;
    pool = null;
    return getAll(...refs);
  }

  db.getAll = async (...refs) => {
    pool ??= { refs: [], snapshots: (previous = readPool(previous)) };
    const end = pool.refs.push(...refs);
    return (await pool.snapshots).slice(end - refs.length, end);
  };
}
