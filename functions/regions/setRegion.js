import { z } from 'zod';
import { Refusal } from '../contract/refusals/index.js';
import { MAPBOX_STYLES, MAX_LATITUDE, requirePackSize } from '../contract/region.js';
import { describeRegionFile } from '../contract/regionFile.js';
import { AUTHORS } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { audit } from '../core/audit.js';
import { db, docRef, serverTime } from '../core/database.js';
import { id, name } from '../core/inputs.js';
import { findFiles, mediaValue, openFile, removeFile } from '../media/files.js';

const longitude = z.number().min(-180).max(180);
const latitude = z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE);

const area = z.object({
  bounds: z
    .tuple([longitude, latitude, longitude, latitude])
    .refine(([west, south, east, north]) => west !== east && south < north, 'The area is empty'),
  mapbox: z
    .object({ style: z.enum(Object.keys(MAPBOX_STYLES)), max_zoom: z.int().min(0) })
    .refine(({ style, max_zoom }) => max_zoom <= MAPBOX_STYLES[style].max_zoom, 'No such zoom')
    .nullable(),
});

async function checkedFile({ id: fileId, name: fileName }, expected) {
  const [stored] = await findFiles([fileId], { ...expected, kind: 'region' });
  if (!stored) throw new Refusal('region_file_missing');
  const tileset = await describeRegionFile(openFile(stored));
  return { ...mediaValue(stored), name: fileName, tileset };
}

/**
 * A survey's `region` is null or `{ area, file }`, either of which may be null. The one that the
 * input leaves out stays as it is.
 */
export const setRegion = {
  roles: AUTHORS,
  input: { survey_id: id, area: area.nullish(), file: z.object({ id, name }).nullish() },
  async run({ org_id, survey_id, ...changes }, { member }) {
    if (changes.area?.mapbox) requirePackSize(changes.area.bounds, changes.area.mapbox);
    if (changes.file) changes.file = await checkedFile(changes.file, { org_id, survey_id });

    const replacedFile = await db.runTransaction(async (transaction) => {
      const survey = await requireSurvey(org_id, survey_id, transaction);
      const region = { area: null, file: null, ...survey.region, ...changes };
      transaction.update(docRef('surveys', survey_id), {
        region: region.area || region.file ? region : null,
        updated_at: serverTime(),
      });
      audit(transaction, member, 'region_set', { survey_id, title: survey.title });
      return survey.region?.file?.id === region.file?.id ? null : survey.region?.file;
    });
    if (replacedFile) await removeFile(replacedFile.id);
  },
};
