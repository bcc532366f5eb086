import pLimit from 'p-limit';
import { mediaKey } from '../functions/contract/media.js';
import { skipUnreadable } from './damaged';
import { receiptFiles } from './receipts';
import { storedFormat } from './storedFormat';

const format = storedFormat(1);

export const submissionPath = (folder, id) => `${folder}/submissions/${id}`;

function summaryOf(record) {
  const { id, survey_id, version, entity_id, label, location, finalized_at, sequence } = record;
  return {
    ...{ id, survey_id, version, entity_id, label, location, finalized_at, sequence },
    files: record.media.length,
    bytes: record.media.reduce((sum, file) => sum + file.bytes, record.bytes),
  };
}

const unsentItem = (entry) => ({ ...entry, status: entry.error ? 'failed' : 'queued' });
const syncedItem = (receipt) => ({ ...receipt, status: 'synced' });

/** Finalized interviews. Each is a file that is written once and is the truth about it. */
export function submissionFiles(context, { drafts, queue, ledger, has }) {
  const { files, folder, media, damaged, onError } = context;
  const receipts = receiptFiles(context, requeue);
  const inOrder = pLimit(1);
  const pathOf = (id) => submissionPath(folder, id);
  let lastSequence = 0;

  async function read(id) {
    const text = await files.readText(pathOf(id));
    const erase = () => files.remove(pathOf(id));
    return damaged.parse(format, text, { id, kind: 'submission', erase });
  }

  async function readInSequence(ids) {
    const records = await Promise.all(ids.map((id) => read(id).catch(skipUnreadable)));
    return records.filter(Boolean).sort((a, b) => a.sequence - b.sequence);
  }

  async function enqueue(record) {
    lastSequence = Math.max(lastSequence, record.sequence);
    if (queue.has(record.id) || (await receipts.read(record.id))) return;
    await queue.add(summaryOf(record)).catch(onError);
  }

  async function requeue(id) {
    const record = await read(id).catch(skipUnreadable);
    if (record) await enqueue(record);
  }

  async function dropUnusedMedia(record) {
    for (const id of await media.list(record.id)) {
      if (!record.media.some((file) => file.id === id)) await media.remove(mediaKey(record.id, id));
    }
  }

  // The steps of Finalize after the file. Each may be repeated, and the draft goes last, so that
  // a start-up knows from its presence to take them again.
  async function completeFinalizing(ids) {
    const records = await readInSequence(ids);
    for (const record of records) await enqueue(record);
    for (const record of records) {
      await ledger.count(record);
      await dropUnusedMedia(record);
      await drafts.removeLeftover(record.id);
    }
  }

  async function writeOnce(record) {
    if (await has(record.id)) return;
    const previous = Math.max(lastSequence, queue.list().at(-1)?.sequence ?? 0);
    const stamp = await ledger.nextStamp(previous);
    await files.write(pathOf(record.id), format.stringify({ ...record, ...stamp }));
  }

  return {
    has,
    read,
    unsent: () => queue.list().map(unsentItem),

    /** Every submission's summary and `status`: the unsent in their order, then the newest synced. */
    async list() {
      await receipts.load();
      const synced = receipts.list().filter(({ id }) => !queue.has(id));
      return [...queue.list().map(unsentItem), ...synced.map(syncedItem)];
    },

    receipt: receipts.read,

    /** The answers of the survey's latest submission from this device, or null. */
    async lastAnswers(surveyId) {
      const id = ledger.latestId(surveyId);
      const record = id && (await read(id).catch(skipUnreadable));
      return record ? JSON.parse(record.answers) : null;
    },

    /** Fails only if the file was not written, which leaves the draft as it was. */
    finalize: (record) =>
      inOrder(async () => {
        await drafts.supersede(record.id, () => writeOnce(record));
        await completeFinalizing([...new Set([...drafts.leftoverIds(), record.id])]).catch(onError);
      }),

    resumeFinalizing: () => inOrder(() => completeFinalizing(drafts.leftoverIds()).catch(onError)),

    async markSynced(record, { hash, synced_at }) {
      await receipts.write({ ...summaryOf(record), hash, synced_at });
      await queue.remove(record.id);
    },

    /** Makes the queue agree with the files. It lists them all, so Home does not wait for it. */
    repairQueue: () =>
      inOrder(async () => {
        const [ids, receipted] = await Promise.all([
          files.list(`${folder}/submissions`),
          receipts.ids().then((found) => new Set(found)),
        ]);
        for (const id of ids) {
          if (queue.has(id)) {
            if (receipted.has(id) && (await receipts.read(id))) await queue.remove(id);
          } else if (!receipted.has(id)) {
            await requeue(id);
          }
        }
      }),
  };
}
