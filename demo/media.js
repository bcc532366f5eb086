import { randomUUID } from 'node:crypto';
import { hashFile } from '../functions/contract/fileHash.js';
import { mediaKey } from '../functions/contract/media.js';
import { functionsUrl } from '../scripts/lib/environment.js';
import { remoteMediaStore } from '../sync/remoteMediaStore.js';

/** The emulators' MediaStore, as an account of demo/client.js. */
export const mediaStoreOf = (account, org_id, options) =>
  remoteMediaStore({
    url: `${functionsUrl}/media`,
    getToken: () => account.token,
    org_id,
    ...options,
  });

/** Bytes in memory as the file that the store's `put` takes. */
export async function fileOf(bytes, mime) {
  const file = {
    size: bytes.length,
    read: (start, length) => bytes.subarray(start, start + length),
  };
  return { ...file, mime, sha256: await hashFile(file) };
}

/** Uploads bytes and gives their media value. Only an answer's file needs a `parent_id`. */
export async function uploadFile(account, { org_id, survey_id, kind, parent_id, bytes, mime }) {
  const key = mediaKey(parent_id ?? survey_id, randomUUID());
  return mediaStoreOf(account, org_id).put(key, await fileOf(bytes, mime), { survey_id, kind });
}
