import { REGION_FILE_MIME } from '../../functions/contract/regionFile.js';
import { uploadFile } from '../media.js';

/** Uploads the bytes of a PMTiles file as an admin or designer, and makes it the survey's map. */
export async function attachRegion(author, { org_id, survey_id, bytes, name = 'valley.pmtiles' }) {
  const survey = { org_id, survey_id };
  const { id } = await uploadFile(author, {
    ...survey,
    kind: 'region',
    bytes,
    mime: REGION_FILE_MIME,
  });
  await author.call('surveys.setRegion', { ...survey, file: { id, name } });
  return id;
}
