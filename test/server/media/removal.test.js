import { expiredIn } from '../../../functions/contract/queries/media.js';
import { docRef, readDoc } from '../../../functions/core/database.js';
import { storeFile } from '../../../functions/media/files.js';
import { removeExpiredMedia } from '../../../functions/media/index.js';
import { uploadRef } from '../../../functions/media/uploads.js';
import { isIndexed } from '../../support/indexes.js';
import { CHUNK, chunkCount, linkFor, newMediaOrg, outcomeOf } from './support.js';

const DAY_MS = 86_400_000;

let org;
beforeAll(async () => {
  org = await newMediaOrg();
});

async function halfSentFile() {
  const file = await org.newFile(2 * CHUNK);
  await outcomeOf(org.send(org.enumerator, file, linkFor(2)));
  return file;
}

async function newExport(size, partsOf = (content) => [content]) {
  const file = await org.newFile(size, { kind: 'export' });
  const { id, parent_id, kind, mime } = file;
  const { org_id, survey_id, viewer } = org;
  const described = { id, org_id, survey_id, parent_id, kind, mime, owner_id: viewer.id };
  return { ...file, storing: storeFile(described, partsOf(file.content)) };
}

// Moving one document's expiry, and not the clock, spares the uploads of tests that run alongside.
async function age(ref, days) {
  const expiry = (await ref.get()).get('expires_at').toMillis();
  await ref.update({ expires_at: new Date(expiry - days * DAY_MS) });
}

test('the daily job removes uploads idle for 30 days and exports a day old', async () => {
  const [idle, recent, finished] = [
    await halfSentFile(),
    await halfSentFile(),
    await halfSentFile(),
  ];
  await org.send(org.enumerator, finished);
  const [old, fresh] = [await newExport(10), await newExport(10)];
  await Promise.all([old.storing, fresh.storing]);
  await age(uploadRef(idle.id, org.enumerator.id), 30.1);
  await age(uploadRef(recent.id, org.enumerator.id), 29.9);
  await age(docRef('media', old.id), 1.1);

  await removeExpiredMedia.run();

  const counts = await Promise.all([idle, recent, finished, old, fresh].map(chunkCount));
  expect(counts).toEqual([0, 1, 2, 0, 1]);
  expect(await readDoc('media', old.id)).toBeUndefined();
  expect(await readDoc('media', finished.id)).not.toHaveProperty('expires_at');
  expect(isIndexed(expiredIn('uploads', new Date(), 1))).toBe(true);

  await org.send(org.enumerator, idle);
  expect(await org.isStored(idle)).toBe(true);
});

test('an unfinished upload or an export is removed by its owner alone', async () => {
  const upload = await halfSentFile();
  const exported = await newExport(10);
  await exported.storing;
  await org.storeOf(org.admin).remove(upload.key);
  expect(await outcomeOf(org.storeOf(org.admin).remove(exported.key))).toBe('file_kept');
  expect(await chunkCount(upload)).toBe(1);

  await org.storeOf(org.enumerator).remove(upload.key);
  await org.storeOf(org.viewer).remove(exported.key);
  expect([await chunkCount(upload), await chunkCount(exported)]).toEqual([0, 0]);
});

test('a file made on the server, from parts of any size, has the hash that a device finds', async () => {
  const file = await newExport(4_500_000, (all) => [all.subarray(0, 7), all.subarray(7)]);
  expect(await file.storing).toMatchObject({ bytes: file.size, sha256: file.sha256 });
  expect(await org.isStored(file)).toBe(true);
});

test('one whose parts fail is never readable', async () => {
  const file = await newExport(10, function* (content) {
    yield content;
    throw new Error('No more rows');
  });
  await expect(file.storing).rejects.toThrow('No more rows');
  expect(await outcomeOf(org.isStored(file))).toBe('file_not_found');
});
