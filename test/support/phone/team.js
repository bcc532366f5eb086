import { randomUUID } from 'node:crypto';
import { joinOrg, launchSurvey, openAccount } from '../../../demo/client.js';
import { mediaStoreOf } from '../../../demo/media.js';
import { hashFile } from '../../../device/hashFile';
import { mediaKey } from '../../../functions/contract/media.js';

export const newAccount = (name) => openAccount({ email: `${randomUUID()}@example.test`, name });

/** An org with an admin and an enumerator, made over HTTP through the Functions emulator. */
export async function newFieldTeam() {
  const org_id = randomUUID();
  const admin = await newAccount('Test admin');
  await admin.call('team.createOrg', { org_id, name: 'Test organization' });
  const enumerator = await joinOrg(
    admin,
    org_id,
    await newAccount('Test enumerator'),
    'enumerator',
  );
  const launch = (definition, title = 'Test survey') =>
    launchSurvey(admin, { org_id, title, definition, member_ids: [enumerator.member_id] });
  return { org_id, admin, enumerator, launch };
}

/** Bytes as the file that a store's `put` takes, hashed as a phone does it. */
export async function phoneFile(bytes, mime) {
  const read = async (start, length) => bytes.slice(start, start + length);
  return { size: bytes.length, read, mime, sha256: await hashFile({ size: bytes.length, read }) };
}

/** Uploads a survey's own file, such as a choice image, and gives its id. */
export async function attach({ author, org_id, survey_id }, kind, file) {
  const key = mediaKey(survey_id, randomUUID());
  return (await mediaStoreOf(author, org_id).put(key, file, { survey_id, kind })).id;
}
