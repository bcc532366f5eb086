import { LIMITS } from '../../functions/engine/limits.js';
import { AppError } from '../../utils/AppError';

/** The last of the storage is kept for interviews. */
export async function requireRoom(packs, bytes) {
  if ((await packs.freeBytes()) - bytes < LIMITS.lowStorageBytes)
    throw new AppError('map_no_room', { limit: LIMITS.lowStorageBytes / 1e6 });
}
