// Turns the batches of submissions that exportFile.js posts into the bytes of a file.
import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { inGroups } from '../contract/inGroups.js';
import { Refusal } from '../contract/refusals/index.js';
import { surveySheets } from '../contract/sheets/index.js';
import { writeCsv, writeZippedCsv } from './csvFiles.js';

const CODEBOOK_BATCH_ROWS = 5000;

const { versions, extension, responsesUrl } = workerData;
const { sheets, codebook, rowsOf } = surveySheets(
  versions,
  (media, { id }) => new URL(`${responsesUrl}/${id}?file=${encodeURIComponent(media.id)}`),
);
const appendices = extension === 'csv' ? [] : [codebook()];

async function chooseWriter() {
  if (extension === 'xlsx') return (await import('./workbook.js')).writeWorkbook;
  return extension === 'zip' ? writeZippedCsv : writeCsv;
}

/** Each is the index of a sheet, and its next rows. */
async function* batches() {
  for await (const [submissions] of on(parentPort, 'message')) {
    if (!submissions) break;
    parentPort.postMessage({ wantsMore: true });
    for (const submission of submissions) submission.answers = JSON.parse(submission.answers);
    yield* [...rowsOf(submissions).entries()].filter(([, rows]) => rows.length);
  }
  for (const { rows } of appendices)
    yield* inGroups(rows, CODEBOOK_BATCH_ROWS).map((group) => [sheets.length, group]);
}

try {
  const write = await chooseWriter();
  for await (const bytes of write([...sheets, ...appendices], batches()))
    parentPort.postMessage({ bytes });
  parentPort.postMessage({ isDone: true });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: error.toJSON() });
}
