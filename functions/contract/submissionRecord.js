import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

/** What a record's hash covers, as bytes that do not depend on the order of its keys. */
export function recordContent(record) {
  const { id, org_id, survey_id, version, entity_id, owner_id, label, answers } = record;
  const { location, started_at, finalized_at } = record;
  const place = location && [location.lat, location.lon, location.accuracy_m];
  const media = record.media.map((m) => [m.id, m.mime, m.bytes, m.sha256, m.question_key]);
  return strToU8(
    JSON.stringify([
      [id, org_id, survey_id, version, entity_id, owner_id],
      [label, answers, media, place, started_at, finalized_at],
    ]),
  );
}

export const hashContent = (content) => bytesToHex(sha256(content));

export const hashRecord = (record) => hashContent(recordContent(record));
