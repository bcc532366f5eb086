import { allToTheEnd } from '../utils/allToTheEnd';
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
export function submissionFiles(context, { queue, ledger, has }) {
  const { files, folder, damaged, onError } = context;
  const receipts = receiptFiles(context, requeue);
  const pathOf = (id) => submissionPath(folder, id);

  async function read(id) {
    const text = await files.readText(pathOf(id));
    const erase = () => files.remove(pathOf(id));
    return damaged.parse(format, text, { id, kind: 'submission', erase });
  }

  async function enqueue(record) {
    if (queue.has(record.id) || (await receipts.read(record.id))) return;
    await queue.add(summaryOf(record)).catch(onError);
  }

  async function requeue(id) {
    const record = await read(id).catch(skipUnreadable);
    if (record) await enqueue(record);
  }

  return {
    has,
    read,
    write: (record) => files.write(pathOf(record.id), format.stringify(record)),
    enqueue,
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

    /** Takes a list of `{ record, receipt }`. An entry leaves the queue once its receipt is stored. */
    async markSynced(accepted) {
      const storedIds = [];
      const writes = accepted.map(async ({ record, receipt: { hash, synced_at } }) => {
        await receipts.write({ ...summaryOf(record), hash, synced_at });
        storedIds.push(record.id);
      });
      await allToTheEnd(writes).finally(() => queue.remove(...storedIds));
    },

    /** Makes the queue agree with the files. It lists them all, so Home does not wait for it. */
    async repairQueue() {
      const ids = await files.list(`${folder}/submissions`);
      const receipted = new Set(await receipts.ids());
      for (const id of ids) {
        if (!queue.has(id) && !receipted.has(id)) await requeue(id);
        if (queue.has(id) && receipted.has(id) && (await receipts.read(id))) await queue.remove(id);
      }
    },
  };
}
