import pLimit from 'p-limit';
import { mediaKey } from '../functions/contract/media.js';
import { skipUnreadable } from './damaged';

// A phone holds a new file in memory for up to half a minute, and an app cannot hurry that. The
// draft outlasts this, hidden, so that a battery that dies meanwhile takes no answer with it.
const REACHES_DISK_MS = 60_000;

/** The writes that turn a draft into a queued submission, in an order that any crash can cut. */
export function finalizeSteps({ clock, media, damaged, onError }, parts) {
  const { submissions, drafts, queue, ledger } = parts;
  const inOrder = pLimit(1);
  const readOrNull = (id) => submissions.read(id).catch(skipUnreadable);
  let lastSequence = 0;

  async function writeOnce(record) {
    if (await submissions.has(record.id)) return;
    const previous = Math.max(lastSequence, queue.list().at(-1)?.sequence ?? 0);
    await submissions.write({ ...record, ...(await ledger.nextStamp(previous)) });
  }

  async function dropUnusedMedia(record) {
    for (const id of await media.list(record.id)) {
      if (!record.media.some((file) => file.id === id)) await media.remove(mediaKey(record.id, id));
    }
  }

  // The steps after the file. Each may be repeated, and the draft goes last, so that a start-up
  // knows from its presence to take them again.
  async function complete(ids) {
    const found = await Promise.all([...new Set(ids)].map(readOrNull));
    const records = found.filter(Boolean).sort((a, b) => a.sequence - b.sequence);
    lastSequence = Math.max(lastSequence, records.at(-1)?.sequence ?? 0);
    for (const record of records) await submissions.enqueue(record);
    for (const record of records) {
      await ledger.count(record);
      await dropUnusedMedia(record);
      clock.after(REACHES_DISK_MS, () => drafts.removeLeftover(record.id).catch(onError));
    }
  }

  async function undoIfLost(id) {
    if ((await readOrNull(id)) || (await submissions.receipt(id))) return;
    if (damaged.isJustNewer(id)) return;
    if (await drafts.reinstate(id)) await damaged.erase(id);
  }

  return {
    /** Fails only if the file was not written, which leaves the draft as it was. */
    finalize: (record) =>
      inOrder(async () => {
        await drafts.supersede(record.id, () => writeOnce(record));
        await complete([...drafts.leftoverIds(), record.id]).catch(onError);
      }),

    /** At start-up: ends each Finalize that was cut, or undoes it if its file did not survive. */
    async resume() {
      for (const id of drafts.leftoverIds()) await undoIfLost(id);
      for (const { id } of drafts.list()) if (queue.has(id)) await queue.remove(id);
      await complete(drafts.leftoverIds()).catch(onError);
    },
  };
}
