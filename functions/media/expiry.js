import { expiredIn } from '../contract/queries/media.js';
import { buildQuery } from '../core/database.js';
import { discard } from './chunks.js';

const DAY_MS = 86_400_000;
const PAGE = 100;

const inDays = (days) => new Date(Date.now() + days * DAY_MS);

/** Renewed by each piece that arrives. */
export const uploadExpiry = () => inDays(30);
export const exportExpiry = () => inDays(1);

/** Removes idle unfinished uploads and old exports. No other file has an expiry. */
export async function removeExpired() {
  for (const collection of ['uploads', 'media']) {
    let page;
    do {
      page = await buildQuery(expiredIn(collection, new Date(), PAGE)).get();
      for (const snapshot of page.docs) await discard(snapshot);
    } while (page.size === PAGE);
  }
}
