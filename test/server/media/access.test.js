import { ROLES, STAFF } from '../../../functions/contract/roles.js';
import { docRef } from '../../../functions/core/database.js';
import { storeFile } from '../../../functions/media/files.js';
import { outsidersOf } from '../../support/callers.js';
import { CHUNK, linkFor, newMediaOrg, outcomeOf, watchedLink } from './support.js';

const OUTSIDERS = {
  signedOut: 'signed_out',
  invited: 'not_a_member',
  removed: 'not_a_member',
  otherAdmin: 'not_a_member',
};

let org;
let callers;
beforeAll(async () => {
  org = await newMediaOrg();
  const [colleague, former] = [await org.add('enumerator'), await org.add('enumerator')];
  await org.setAssigned(colleague, true);
  await org.setAssigned(former, true);
  await org.setAssigned(former, false);
  const byRole = Object.fromEntries(ROLES.map((role) => [role, org[role]]));
  callers = { signedOut: { id: '' }, ...(await outsidersOf(org)), ...byRole, colleague, former };
});

async function expectOnly(allowed, refusal, attempt) {
  const outcomes = {};
  const expected = {};
  for (const [who, account] of Object.entries(callers)) {
    outcomes[who] = await outcomeOf(attempt(account));
    expected[who] = allowed.includes(who) ? 'allowed' : (OUTSIDERS[who] ?? refusal);
  }
  expect(outcomes).toEqual(expected);
}

const expectReaders = (allowed, { key }) =>
  expectOnly(allowed, 'file_not_found', (account) => org.storeOf(account).read(key, 0, 10));

test.each([
  ['answer', ['enumerator', 'colleague', 'former'], 'file_not_assigned'],
  ['choice_image', ['admin', 'designer'], 'role_not_allowed'],
  ['region', ['admin', 'designer'], 'role_not_allowed'],
  ['export', [], 'bad_request'],
])('a file of kind %s is sent only by %j', (kind, allowed, refusal) =>
  expectOnly(allowed, refusal, async (account) =>
    org.send(account, await org.newFile(10, { kind })),
  ),
);

test('only an admin sends on behalf of another', () =>
  expectOnly(['admin'], 'role_not_allowed', async (account) =>
    org.send(account, await org.newFile(10), { on_behalf_of: org.enumerator.id }),
  ));

test('an answer is read by staff and its owner, and by the assigned if it is a baseline', async () => {
  const file = await org.newFile(10);
  await org.send(org.enumerator, file);
  await expectReaders([...STAFF, 'enumerator'], file);

  await docRef('media', file.id).update({ baseline: true });
  await expectReaders([...STAFF, 'enumerator', 'colleague'], file);
});

test.each(['choice_image', 'region'])('a %s is read by staff and the assigned', async (kind) => {
  const file = await org.newFile(10, { kind });
  await org.send(org.designer, file);
  await expectReaders([...STAFF, 'enumerator', 'colleague'], file);
});

test('an export is read by staff alone, even if an enumerator once made it', async () => {
  const { id, key, parent_id, kind, mime, content } = await org.newFile(10, { kind: 'export' });
  const { org_id, survey_id } = org;
  await storeFile({ id, org_id, survey_id, parent_id, kind, mime, owner_id: org.enumerator.id }, [
    content,
  ]);
  await expectReaders(STAFF, { key });
});

test('nobody removes a stored answer', async () => {
  const file = await org.newFile(10);
  await org.send(org.enumerator, file);
  await expectOnly([], 'file_kept', (account) => org.storeOf(account).remove(file.key));
  expect(await org.isStored(file)).toBe(true);
});

test('a colleague can neither hold an id before its owner nor claim it after', async () => {
  const file = await org.newFile(2 * CHUNK);
  await outcomeOf(org.send(callers.colleague, await org.newFile(2 * CHUNK, file), linkFor(2)));
  await org.send(org.enumerator, file);

  expect(await outcomeOf(org.send(callers.colleague, file))).toBe('file_conflict');
  expect(await org.isStored(file)).toBe(true);
});

test('another org reaches neither our files nor our surveys under its own id', async () => {
  const other = await newMediaOrg();
  const file = await org.newFile(10, { kind: 'region' });
  await org.send(org.admin, file);

  expect(await outcomeOf(other.isStored(file))).toBe('file_not_found');
  const sending = other.send(other.enumerator, await other.newFile(10), {
    survey_id: org.survey_id,
  });
  expect(await outcomeOf(sending)).toBe('survey_not_found');
});

test('a closed survey takes no bytes, but still confirms a file that it has', async () => {
  const closing = await newMediaOrg();
  const [early, late] = [await closing.newFile(10), await closing.newFile(10)];
  await closing.send(closing.enumerator, early);
  await closing.close();

  const link = watchedLink();
  await expect(closing.send(closing.enumerator, late, link)).rejects.toThrow('Survey closed');
  await closing.send(closing.enumerator, early, link);
  expect(link.sent).toEqual([0, 0]);
});
