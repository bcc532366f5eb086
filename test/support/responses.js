import { randomUUID } from 'node:crypto';
import { fileOf, mediaStoreOf } from '../../demo/media.js';
import { mediaKey } from '../../functions/contract/media.js';
import { docRef } from '../../functions/core/database.js';
import { readSheets } from './readSheets.js';
import { directMediaFetch } from './media.js';
import { makeRecord, submitRecords } from './submissions.js';

export const FORMATS = ['csv', 'xlsx'];

export const ask = (type, key, more) => ({ type, key, label: { en: `Label of ${key}` }, ...more });
export const repeat = (key, ...children) => ask('group', key, { repeat: true, children });
export const form = (...children) => ({ languages: ['en'], children });

/** A number as a reader of that format gives it. */
export const numberIn = (format, number) => (format === 'csv' ? String(number) : number);

export const storeOf = (account, org_id) =>
  mediaStoreOf(account, org_id, { fetch: directMediaFetch, getToken: () => account.id });

/** Publishes the definitions as the versions of a new survey, to submit to and to export. */
export async function surveyOf(org, ...definitions) {
  const ids = { org_id: org.org_id, survey_id: await org.launch(definitions[0]) };
  for (const definition of definitions.slice(1)) await org.publishNext(ids.survey_id, definition);

  const record = (answers, { version = 1, ...fields } = {}, account = org.enumerator) => {
    const definition = definitions[version - 1];
    return makeRecord(account, { ...ids, definition, version, answers, ...fields });
  };
  const create = (input) => org.viewer.call('dataExports.create', { ...ids, ...input });

  return {
    ...ids,
    record,
    create,
    assign: ({ member_id }) =>
      org.admin.call('team.assign', {
        org_id: org.org_id,
        survey_ids: [ids.survey_id],
        member_ids: [member_id],
        active: true,
      }),
    upload: async (submissionId, bytes, mime) =>
      storeOf(org.enumerator, org.org_id).put(
        mediaKey(submissionId, randomUUID()),
        await fileOf(bytes, mime),
        { survey_id: ids.survey_id, kind: 'answer' },
      ),
    /** `received` moves the time of its arrival. */
    async submit(answers, { received, ...fields } = {}, account = org.enumerator) {
      const made = record(answers, fields, account);
      await submitRecords(account, [made]);
      if (received) await docRef('submissions', made.id).update({ synced_at: new Date(received) });
      return made.id;
    },
    async exportAs(format, input) {
      const { file, extension, count } = await create({ format, ...input });
      const key = mediaKey(ids.survey_id, file.id);
      const bytes = await storeOf(org.viewer, org.org_id).read(key, 0, file.bytes);
      return { extension, count, bytes, sheets: await readSheets(extension, bytes) };
    },
  };
}
