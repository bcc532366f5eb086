import { useCallback } from 'react';
import { v5 as uuidFrom } from 'uuid';
import { hashFile } from '../../device/hashFile';
import { pickFiles } from '../../device/pickFiles';
import { mediaKey } from '../../functions/contract/media.js';
import { describeRegionFile, REGION_FILE_MIME } from '../../functions/contract/regionFile.js';
import { LIMITS } from '../../functions/engine/limits.js';
import { mapbox } from '../../map/mapbox';
import { estimateArea } from '../../map/packs/fetchArea';
import { serverMedia } from '../../sync/serverMedia';
import { callOrg } from '../callOrg';
import { toast } from '../feedback';
import { getSession } from '../session';
import { getTranslator } from '../settings';
import { useLoad } from '../useLoad';

/** `changes` has the survey's new `area`, `file` or both. Null removes one. */
export async function setRegion(survey, changes) {
  await callOrg('surveys.setRegion', { survey_id: survey.id, ...changes });
  toast(getTranslator().t('region.saved'));
}

/** Lets the user pick a PMTiles file, checks it before any of it is sent, and attaches it. */
export async function attachRegionFile(survey, onProgress) {
  const [file] = await pickFiles();
  if (!file) return;
  await describeRegionFile(file);
  onProgress(0);
  const { user } = getSession();
  const sha256 = await hashFile(file);
  // With the same id, picking the file again takes up an upload that was cut.
  const id = uuidFrom(`${user.id} ${sha256}`, survey.id);
  await serverMedia(user.id, survey.org_id).put(
    mediaKey(survey.id, id),
    { ...file, mime: REGION_FILE_MIME, sha256 },
    { survey_id: survey.id, kind: 'region', onProgress: (sent, total) => onProgress(sent / total) },
  );
  await setRegion(survey, { file: { id, name: file.name.slice(-LIMITS.nameLength) } });
}

/** `{ tiles, bytes }` for an area that has a Mapbox choice, as the `data` of a useLoad. */
export function useAreaEstimate(area) {
  return useLoad(
    useCallback(async () => (mapbox && area?.mapbox ? estimateArea(mapbox, area) : null), [area]),
  );
}
