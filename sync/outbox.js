import { mediaKey } from '../functions/contract/media.js';
import { isUnreadable } from '../models/damaged';
import { AppError } from '../utils/AppError';
import { afterFailure, stopsEverything, timeUntilDue } from './retries';
import { recordSender, sizeOf } from './sendRecords';

/**
 * Gives a pass that sends what is due, oldest first, and says how long until more is.
 * `onProgress` gets the bytes sent so far of each record that is on its way, by id.
 */
export function outboxPass({ workspace, server, clock, isStopped, onProgress }) {
  const { queue, submissions, media } = workspace;
  const sender = recordSender(server, clock);
  const sending = new Map();
  let storageError;

  function showProgress(records, bytesOf) {
    for (const record of records) {
      if (bytesOf) sending.set(record.id, bytesOf(record));
      else sending.delete(record.id);
    }
    onProgress(Object.fromEntries(sending));
  }

  // A full disk must not keep the other records from reaching the server.
  const keepGoing = (error) => (storageError ??= error);
  const update = (id, getChanges) => queue.update(id, getChanges).catch(keepGoing);

  async function fail(id, error, file) {
    if (stopsEverything(error) || isStopped()) throw error;
    await update(id, (entry) => afterFailure(entry, error, clock.now(), file));
  }

  async function load({ id }) {
    try {
      const record = await submissions.read(id);
      if (!record) throw new AppError('record_missing');
      return record;
    } catch (error) {
      await (isUnreadable(error) ? queue.remove(id) : fail(id, error));
      return null;
    }
  }

  async function sendFile(record, index) {
    const { id, mime, sha256 } = record.media[index];
    const key = mediaKey(record.id, id);
    const before = sizeOf(record.media.slice(0, index));
    const report = (held) => showProgress([record], () => before + held);
    const local = await media.open(key);
    // A file that is gone may be on the server already, which will say so either way.
    if (!local) return;
    const upload = { survey_id: record.survey_id, kind: 'answer', onProgress: report };
    await server.media.put(key, { ...local, mime, sha256 }, upload);
  }

  // Each file that arrives is noted, so that a link which drops every few requests still gets on.
  async function sendMedia(record, { files_sent }) {
    for (let index = files_sent; index < record.media.length && !isStopped(); index += 1) {
      try {
        await sendFile(record, index);
      } catch (error) {
        showProgress([record], null);
        const { question_key } = record.media[index];
        await fail(record.id, error, { question_key, number: index + 1 });
        return false;
      }
      if (!isStopped()) await update(record.id, () => ({ files_sent: index + 1 }));
    }
    return true;
  }

  async function sendBatch(records) {
    if (!records.length || isStopped()) return;
    showProgress(records, (record) => sizeOf(record.media));
    const outcomes = await sender.send(records);
    await submissions.markSynced(outcomes.filter(({ receipt }) => receipt)).catch(keepGoing);
    showProgress(records, null);
    for (const { record, error } of outcomes) if (error) await fail(record.id, error);
  }

  async function sendAll(entries) {
    const batch = [];
    const calls = [];

    async function flush(overlap) {
      calls.push(sendBatch(batch.splice(0)).catch((error) => error));
      while (calls.length > overlap) {
        const error = await calls.shift();
        if (error) throw error;
      }
    }

    try {
      for (const entry of entries) {
        if (isStopped()) return;
        const record = await load(entry);
        if (!record) continue;
        // Records that are ready do not wait for a later one's media.
        if (record.media.length) await flush(0);
        else if (sender.isTooLarge([...batch, record])) await flush(sender.overlap());
        if (await sendMedia(record, entry)) batch.push(record);
      }
      await flush(0);
    } finally {
      await Promise.all(calls);
    }
  }

  return async function pass() {
    const wait = (entry) => timeUntilDue(entry, clock.now());
    storageError = null;
    await sendAll(queue.list().filter((entry) => wait(entry) === 0));
    if (storageError) throw storageError;
    return queue.list().reduce((soonest, entry) => Math.min(soonest, wait(entry)), Infinity);
  };
}
