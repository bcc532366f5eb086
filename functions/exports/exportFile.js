import { inGroups } from '../contract/inGroups.js';
import { surveySheets } from '../contract/sheets/index.js';
import { WEB_URL } from '../core/settings.js';
import { singleCsv, zippedCsv } from './csvFiles.js';
import { readSubmissions, readVersions } from './source.js';

const CODEBOOK_BATCH_ROWS = 5000;

async function chooseWriter({ format, with_codebook }, sheets) {
  if (format === 'xlsx') return (await import('./workbook.js')).workbook;
  return with_codebook || sheets.length > 1 ? zippedCsv : singleCsv;
}

/** `{ extension, mime, parts }`. Submissions are read only as fast as the parts are taken. */
export async function exportFile(selection, options) {
  const responses = `${WEB_URL}/surveys/${selection.survey_id}/responses`;
  const { sheets, codebook, rowsOf } = surveySheets(
    await readVersions(selection),
    (media, { id }) => new URL(`${responses}/${id}?file=${encodeURIComponent(media.id)}`),
  );
  const writer = await chooseWriter(options, sheets);
  const appendices = writer === singleCsv ? [] : [codebook()];

  /** Each is the index of a sheet, and its next rows. */
  async function* batches() {
    for await (const submissions of readSubmissions(selection, sheets[0].columns.length)) {
      yield* [...rowsOf(submissions).entries()].filter(([, rows]) => rows.length);
      await options.onRead(submissions.length);
    }
    for (const { rows } of appendices)
      yield* inGroups(rows, CODEBOOK_BATCH_ROWS).map((group) => [sheets.length, group]);
  }

  const { extension, mime, write } = writer;
  return { extension, mime, parts: write([...sheets, ...appendices], batches()) };
}
