import { tempFiles } from '../device/tempFiles';
import { functionsUrl } from '../firebase';
import { idToken } from './auth';
import { remoteMediaStore } from './remoteMediaStore.js';

// A store is kept because it learns how large a piece the link can carry.
const stores = new Map();

/** The remote MediaStore, which acts as that user or not at all. */
export function serverMedia(userId, orgId) {
  const key = `${orgId}/${userId}`;
  if (!stores.has(key)) {
    const getToken = (options) => idToken(userId, options);
    const url = `${functionsUrl}/media`;
    stores.set(key, remoteMediaStore({ url, getToken, org_id: orgId, tempFiles }));
  }
  return stores.get(key);
}
