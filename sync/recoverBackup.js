import { mediaKey } from '../functions/contract/media.js';
import { Refusal } from '../functions/contract/refusals/index.js';

/**
 * Sends an opened backup as an admin, media first. Gives `{ record, created }` or
 * `{ record, refusal }` for each record. Any other failure stops it, and it is safe to run again.
 */
export async function recoverBackup({ records, openMedia }, { media, call, onProgress }) {
  async function recover(record) {
    const { id, survey_id, owner_id } = record;
    for (const file of record.media) {
      const opened = await openMedia(file, record);
      if (opened)
        await media.put(mediaKey(id, file.id), opened, {
          survey_id,
          kind: 'answer',
          on_behalf_of: owner_id,
        });
    }
    return call('submissions.recover', { record });
  }

  const outcomes = [];
  for (const record of records) {
    onProgress(outcomes.length / records.length);
    try {
      outcomes.push({ record, ...(await recover(record)) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.push({ record, refusal: error });
    }
  }
  return outcomes;
}
