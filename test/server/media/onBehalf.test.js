import { docRef, readDoc } from '../../../functions/core/database.js';
import { CHUNK, chunkCount, linkFor, newMediaOrg, outcomeOf, watchedLink } from './support.js';

let org;
beforeAll(async () => {
  org = await newMediaOrg();
});

const send = (file, options) => org.send(org.enumerator, file, options);
const recover = (file, options) =>
  org.send(org.admin, file, { on_behalf_of: org.enumerator.id, ...options });

test('a recovered file is credited to a past or present member, and to nobody else', async () => {
  const gone = await org.add('enumerator', { status: 'removed' });
  const file = await org.newFile(10);
  expect(await outcomeOf(recover(file, { on_behalf_of: 'stranger' }))).toBe('member_not_found');

  await recover(file, { on_behalf_of: gone.id });
  expect(await readDoc('media', file.id)).toMatchObject({
    owner_id: gone.id,
    recovered_by: org.admin.member_id,
  });
});

test('recovery changes no stored file', async () => {
  for (const store of [send, recover]) {
    const file = await org.newFile(10);
    await store(file);
    const before = await readDoc('media', file.id);

    await recover(file);
    expect(await outcomeOf(recover(await org.newFile(10, file)))).toBe('file_conflict');
    expect(await readDoc('media', file.id)).toEqual(before);
  }
});

test('the collector need not send a recovered file again, and it is then theirs for good', async () => {
  const file = await org.newFile(2 * CHUNK);
  await outcomeOf(send(file, linkFor(2)));
  await recover(file);

  const link = watchedLink();
  await send(file, link);
  expect(link.sent).toEqual([0]);
  expect(await outcomeOf(send(await org.newFile(10, file)))).toBe('file_conflict');
});

test("the collector's own bytes replace other recovered ones, but only once whole", async () => {
  const recovered = await org.newFile(3 * CHUNK);
  const original = await org.newFile(2 * CHUNK, recovered);
  await recover(recovered);

  await outcomeOf(send(original, linkFor(2)));
  expect(await org.isStored(recovered)).toBe(true);

  await send(original);
  expect(await org.isStored(original)).toBe(true);
  expect(await chunkCount(original)).toBe(2);
  expect(await readDoc('media', original.id)).not.toHaveProperty('recovered_by');
});

test("a closed survey takes recovered files, and the collector's for a recovered record", async () => {
  const closed = await newMediaOrg();
  const { org_id, survey_id, admin, enumerator } = closed;
  await closed.close();
  const first = await closed.newFile(10);
  const second = await closed.newFile(10, { parent_id: first.parent_id });

  await closed.send(admin, first, { on_behalf_of: enumerator.id });
  expect(await outcomeOf(closed.send(enumerator, second))).toBe('survey_closed');

  await docRef('submissions', first.parent_id).create({
    org_id,
    survey_id,
    owner_id: enumerator.id,
  });
  await closed.send(enumerator, second);
  expect(await closed.isStored(second)).toBe(true);
});
