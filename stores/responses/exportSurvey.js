import { formatISO } from 'date-fns/formatISO';
import { v4 as uuid } from 'uuid';
import { saveFile } from '../../device/saveFile';
import { mediaKey } from '../../functions/contract/media.js';
import { exportWithId, responsesToExport } from '../../functions/contract/queries/responses.js';
import { LIMITS } from '../../functions/engine/limits.js';
import { countDocs, watchDocs } from '../../sync/database';
import { serverMedia } from '../../sync/serverMedia';
import { AppError } from '../../utils/AppError';
import { callOrg } from '../callOrg';
import { reportError } from '../feedback';
import { getSession } from '../session';

// A file's name holds 255 bytes, and a letter takes up to four.
const TITLE_LETTERS = 55;

async function build(selection, options, onProgress) {
  const total = await countDocs(responsesToExport(selection));
  const report = (done) => onProgress({ step: 'building', done: Math.min(done, total), total });
  report(0);
  const export_id = uuid();
  const stopWatching = watchDocs(
    exportWithId(selection.org_id, export_id),
    ([progress]) => progress && report(progress.done),
    reportError,
  );
  const input = { ...selection, ...options, export_id };
  const timeout = LIMITS.exportSeconds * 1000;
  return callOrg('dataExports.create', input, { timeout }).finally(stopWatching);
}

/** Fails unless every byte came, and saveFile hands over nothing before the last part. */
async function* download({ org_id, id }, file, onProgress) {
  let done = 0;
  const report = () => onProgress({ step: 'downloading', done, total: file.bytes });
  report();
  const store = serverMedia(getSession().user.id, org_id);
  for await (const part of store.stream(mediaKey(id, file.id))) {
    done += part.length;
    report();
    yield part;
  }
  if (done !== file.bytes) throw new AppError('download_damaged');
}

/**
 * Has the server build a file of the responses in `range`, and hands it to the user.
 * `onProgress` gets `{ step, done, total }`. Gives the file's `name` and its `count` of responses.
 */
export async function exportSurvey(survey, range, options, onProgress) {
  const selection = { org_id: survey.org_id, survey_id: survey.id, ...range };
  const { file, extension, count } = await build(selection, options, onProgress);
  const title = [...survey.title].slice(0, TITLE_LETTERS).join('');
  const name = `${title} ${formatISO(Date.now(), { representation: 'date' })}.${extension}`;
  await saveFile({ name, mime: file.mime, parts: download(survey, file, onProgress) });
  return { name, count };
}
