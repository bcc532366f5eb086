import { mediaKey } from '../../functions/contract/media.js';
import { requireRoom } from './room';

/** Copies a survey's PMTiles file from the server, going on from any earlier try. */
export async function fetchFile(pack, { packs, media, clock, shouldPause, onProgress }) {
  const { id, survey_id, file } = pack;
  await requireRoom(packs, file.bytes - (await packs.bytesUsed(id)));
  try {
    const key = mediaKey(survey_id, file.id);
    if (await media.download(key, file, packs.fileStore(id), { shouldPause, onProgress }))
      await packs.update(id, {
        tileset: file.tileset,
        fetched_at: new Date(clock.now()).toISOString(),
      });
  } finally {
    const bytes = await packs.bytesUsed(id);
    await packs.update(id, { bytes, done: bytes });
  }
}
