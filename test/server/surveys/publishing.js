import { randomUUID } from 'node:crypto';
import { publishVersion } from '../../../demo/client.js';
import { versionsOfSurvey } from '../../../functions/contract/queries/surveys.js';
import { readDoc, readDocs } from '../../../functions/core/database.js';

export const question = (key, fields) => ({ type: 'text', key, ...fields });
export const form = (...children) => ({ languages: ['en'], children });

/** A new, unpublished survey. Its `publish` gives the result, or else the refusal. */
export async function newSurvey({ org_id, designer }) {
  const ids = { org_id, survey_id: randomUUID() };
  await designer.call('surveys.create', { ...ids, title: 'Test survey' });
  const read = () => readDoc('surveys', ids.survey_id);
  const orRefusal = (call) =>
    call.catch((error) => (error.name === 'Refusal' ? error.toJSON() : Promise.reject(error)));
  return {
    ids,
    read,
    versions: async () => readDocs(versionsOfSurvey(await read())),
    publish: (definition, base_version = 0, { author = designer, confirmed = false } = {}) =>
      orRefusal(publishVersion(author, { ...ids, definition, base_version, confirmed })),
    publishBytes: (bytes) =>
      orRefusal(
        designer.call('surveys.publish', {
          ...ids,
          base_version: 0,
          definition: bytes.toString('base64'),
        }),
      ),
  };
}
