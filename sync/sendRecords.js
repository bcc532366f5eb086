import { Refusal } from '../functions/contract/refusals/index.js';
import { LIMITS } from '../functions/engine/limits.js';
import { AppError } from '../utils/AppError';

const REPLY_MS = 60_000;
// A call tells nothing of its body on the way up, so that gets the time it would take at 8 kbit/s.
const SLOWEST_BYTES_PER_MS = 1;
const USUAL_BATCH = 20;
const QUICK_MS_A_RECORD = 100;
const OVERLAPPING_CALLS = 3;

export const sizeOf = (items) => items.reduce((sum, { bytes }) => sum + bytes, 0);

/** Only a reply that names the record's id and hash is a receipt. A captive portal's is not. */
function outcomeOf(record, results) {
  const result = Array.isArray(results) && results.find((each) => each?.id === record.id);
  if (result?.refusal) return { record, error: Refusal.fromJSON(result.refusal) };
  if (result?.failed) return { record, error: new AppError('server_failed') };
  if (result?.hash === record.hash) return { record, receipt: result };
  return { record, error: new AppError('no_receipt') };
}

/** Sends records in batches, which shrink on a link that keeps dropping and grow on a good one. */
export function recordSender(server, clock) {
  let isQuick = false;
  let batchRecords = USUAL_BATCH;

  async function submit(records) {
    const timeout = REPLY_MS + sizeOf(records) / SLOWEST_BYTES_PER_MS;
    try {
      return await server.submit(records, { timeout });
    } catch (error) {
      if (error.code !== 'signed_out') throw error;
      // A phone whose clock is wrong takes a stale token for a good one.
      await server.renewToken();
      return server.submit(records, { timeout });
    }
  }

  return {
    isTooLarge: (records) =>
      records.length > (isQuick ? LIMITS.batchRecords : batchRecords) ||
      sizeOf(records) > LIMITS.batchBytes,

    /** How many calls may still be running when the next starts. A thin link takes one at a time. */
    overlap: () => (isQuick ? OVERLAPPING_CALLS : 0),

    /** Gives `{ record, receipt }` or `{ record, error }` for each. */
    async send(records) {
      const start = clock.now();
      try {
        const results = await submit(records);
        batchRecords = Math.min(batchRecords * 2, USUAL_BATCH);
        isQuick =
          records.length >= USUAL_BATCH && clock.now() - start < records.length * QUICK_MS_A_RECORD;
        return records.map((record) => outcomeOf(record, results));
      } catch (error) {
        isQuick = false;
        if (error.code === 'offline') batchRecords = Math.ceil(batchRecords / 2);
        return records.map((record) => ({ record, error }));
      }
    },
  };
}
