// A basemap is a tileset's description with an `id`, and `readTile(z, x, y)` → bytes or null.
import pLimit from 'p-limit';
import { mediaKey } from '../functions/contract/media.js';
import { tileReader } from '../functions/contract/regionFile.js';

const SERVER_READS_AT_ONCE = 3;

function storedFileReader(packs, { id, survey_id, file }) {
  let opening;
  return tileReader({
    async read(start, length) {
      opening ??= packs.fileStore(id).open(mediaKey(survey_id, file.id));
      return (await opening).read(start, length);
    },
  });
}

/** An area is drawn while it downloads. Its id changes when it is whole, so that gaps are filled. */
export const packBasemap = (packs, pack) => ({
  ...pack.tileset,
  id: pack.fetched_at ? pack.id : `${pack.id}-part`,
  readTile: pack.file
    ? storedFileReader(packs, pack)
    : (...address) => packs.readTile(pack.id, address),
});

/** A survey's file, read by range from the server's MediaStore. */
export function serverFileBasemap(media, surveyId, file) {
  const limit = pLimit(SERVER_READS_AT_ONCE);
  const key = mediaKey(surveyId, file.id);
  const readTile = tileReader({ read: (start, length) => media.read(key, start, length) });
  return { ...file.tileset, id: file.id, readTile: (...address) => limit(readTile, ...address) };
}

export const liveMapboxBasemap = async (mapbox, style) => ({
  ...(await mapbox.tileset(style)),
  id: `mapbox-${style}`,
  readTile: (...address) => mapbox.tile(style, ...address),
});
