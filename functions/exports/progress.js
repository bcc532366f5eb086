import { docRef } from '../core/database.js';

const FORMAT = 1;
const INTERVAL_MS = 1000;

/** Counts exported submissions, and now and then writes the count where the app is watching. */
export function progressOf({ id, org_id, survey_id, owner_id }) {
  // One document for a user and a survey, so that none pile up.
  const ref = docRef('exports', `${survey_id}_${owner_id}`);
  let writtenAt = performance.now();
  return {
    done: 0,
    async add(count) {
      this.done += count;
      if (performance.now() - writtenAt < INTERVAL_MS) return;
      await ref.set({ format: FORMAT, id, org_id, survey_id, owner_id, done: this.done });
      writtenAt = performance.now();
    },
  };
}
