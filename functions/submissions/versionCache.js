import { readDoc } from '../core/database.js';

const CAPACITY = 50;
const readings = new Map();

/** A form version's document. It is large and never changes, so an instance reads it once. */
export async function readVersion(docId) {
  if (!readings.has(docId)) readings.set(docId, readDoc('formVersions', docId));
  const reading = readings.get(docId);
  if (readings.size > CAPACITY) readings.delete(readings.keys().next().value);
  let version;
  try {
    version = await reading;
    return version;
  } finally {
    if (!version) readings.delete(docId);
  }
}
