import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { CSV_MIME } from '../contract/csv.js';
import { Refusal } from '../contract/refusals/index.js';
import { layOut } from '../contract/sheets/layout.js';
import { WEB_URL } from '../core/settings.js';
import { requireSize } from './sizeLimit.js';
import { readSubmissions, readVersions } from './source.js';

const BATCHES_AHEAD = 8;

const MIMES = {
  csv: CSV_MIME,
  zip: 'application/zip',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

// Writing rows takes about as long as reading them, so a second thread does it meanwhile.
async function* writeInThread(job, batches, onRead) {
  const writer = new Worker(new URL('./writerThread.js', import.meta.url), { workerData: job });
  const replies = on(writer, 'message');
  let size = 0;

  async function feed() {
    const { value: batch } = await batches.next();
    writer.postMessage(batch);
    if (batch) await onRead(batch.length);
  }

  try {
    for (let fed = 0; fed < BATCHES_AHEAD; fed += 1) await feed();
    for await (const [{ wantsMore, bytes, refusal, isDone }] of replies) {
      if (refusal) throw Refusal.fromJSON(refusal);
      if (isDone) return;
      if (wantsMore) {
        await feed();
      } else {
        requireSize((size += bytes.length));
        yield bytes;
      }
    }
  } finally {
    await Promise.all([writer.terminate(), batches.return()]);
  }
}

/** `{ extension, mime, parts }`. Submissions are read only as fast as the parts are taken. */
export async function exportFile(selection, { format, with_codebook, onRead }) {
  const versions = await readVersions(selection);
  const { sheets } = layOut(versions);
  const extension = format === 'csv' && (with_codebook || sheets.length > 1) ? 'zip' : format;
  const responsesUrl = `${WEB_URL}/surveys/${selection.survey_id}/responses`;
  const batches = readSubmissions(selection, sheets[0].columns.length);
  const parts = writeInThread({ versions, extension, responsesUrl }, batches, onRead);
  return { extension, mime: MIMES[extension], parts };
}
