import { mediaKey } from '../functions/contract/media.js';
import { isUnreadable } from '../models/damaged';
import { AppError } from '../utils/AppError';
import { afterFailure, stopsEverything, timeUntilDue } from './retries';
import { recordSender } from './sendRecords';

/**
 * Gives a pass that sends what is due, oldest first, and says how long until more is.
 * `onProgress` gets the bytes sent so far of each record that is on its way, by id.
 */
export function outboxPass({ workspace, server, clock, isStopped, onProgress }) {
  const { queue, submissions, media } = workspace;
  const sender = recordSender(server);
  let storageError;

  // A full disk must not keep the other records from reaching the server.
  const keepGoing = (error) => (storageError ??= error);

  async function fail(id, error, file) {
    if (stopsEverything(error) || isStopped()) throw error;
    await queue
      .update(id, (entry) => afterFailure(entry, error, clock.now(), file))
      .catch(keepGoing);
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

  async function sendMedia({ id, survey_id, media: files }) {
    let sent = 0;
    for (const [index, { mime, sha256, bytes, question_key, ...file }] of files.entries()) {
      if (isStopped()) return false;
      const key = mediaKey(id, file.id);
      const report = (held) => onProgress({ [id]: sent + held });
      try {
        const local = await media.open(key);
        // A file that is gone may be on the server already, which will say so either way.
        if (local) {
          const upload = { survey_id, kind: 'answer', onProgress: report };
          await server.media.put(key, { ...local, mime, sha256 }, upload);
        }
      } catch (error) {
        onProgress({});
        await fail(id, error, { question_key, number: index + 1 });
        return false;
      }
      sent += bytes;
    }
    return true;
  }

  async function sendBatch(records) {
    if (!records.length || isStopped()) return;
    const mediaBytes = (record) => record.media.reduce((sum, { bytes }) => sum + bytes, 0);
    onProgress(Object.fromEntries(records.map((record) => [record.id, mediaBytes(record)])));
    const outcomes = await sender.send(records);
    const accepted = outcomes.filter(({ receipt }) => receipt);
    await Promise.all(
      accepted.map(({ record, receipt }) =>
        submissions.markSynced(record, receipt).catch(keepGoing),
      ),
    );
    onProgress({});
    for (const { record, error } of outcomes) if (error) await fail(record.id, error);
  }

  async function sendAll(entries) {
    const batch = [];
    for (const entry of entries) {
      if (isStopped()) return;
      const record = await load(entry);
      if (!record) continue;
      // Records that are ready do not wait for a later one's media.
      if (record.media.length || sender.isTooLarge([...batch, record]))
        await sendBatch(batch.splice(0));
      if (await sendMedia(record)) batch.push(record);
    }
    await sendBatch(batch);
  }

  return async function pass() {
    const wait = (entry) => timeUntilDue(entry, clock.now());
    storageError = null;
    try {
      await sendAll(queue.list().filter((entry) => wait(entry) === 0));
    } finally {
      onProgress({});
    }
    if (storageError) throw storageError;
    return queue.list().reduce((soonest, entry) => Math.min(soonest, wait(entry)), Infinity);
  };
}
