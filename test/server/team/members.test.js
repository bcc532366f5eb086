import { activeAdminsOf } from '../../../functions/contract/queries/team.js';
import { readDoc, readDocs } from '../../../functions/core/database.js';
import { newAccount, newOrg } from '../../support/org.js';
import { outcomeOf, teamOf } from '../../support/team.js';

let org, team, survey_id;

beforeEach(async () => {
  org = await newOrg();
  team = teamOf(org);
  survey_id = await team.newSurvey('Wells');
});

const only = ({ member_id }) => ({ member_ids: [member_id] });
const setRole = (member, role, by) => team.call('changeRole', { ...only(member), role }, by);
const assign = (member, change) =>
  team.call('assign', { ...only(member), survey_ids: [survey_id], active: true, ...change });
const assignmentOf = (member) => team.assignment(survey_id, member);

describe('the last admin', () => {
  test('cannot step down, be removed or leave, whoever is invited or was removed', async () => {
    await org.add('admin', { status: 'removed' });
    await team.invite({ role: 'admin' });
    expect(await outcomeOf(setRole(org.admin, 'viewer'))).toBe('last_admin');
    expect(await outcomeOf(team.call('removeMembers', only(org.admin)))).toBe('last_admin');
    expect(await outcomeOf(team.call('leave'))).toBe('last_admin');
  });

  test('is not lost by removing all admins in one call', async () => {
    const member_ids = [(await org.add('admin')).member_id, org.admin.member_id];
    expect(await outcomeOf(team.call('removeMembers', { member_ids }))).toBe('last_admin');
    expect(await team.logged('removed')).toEqual([]);
  });

  test.each([
    ['demote each other', (self, other) => setRole(other, 'viewer', self), 'role_not_allowed'],
    ['both leave', (self) => team.call('leave', {}, self), 'last_admin'],
  ])('remains when two admins %s at the same moment', async (_, act, refusal) => {
    const [first, second] = [org.admin, await org.add('admin')];
    const outcomes = await Promise.all([act(first, second), act(second, first)].map(outcomeOf));
    expect(outcomes.sort()).toEqual(['allowed', refusal]);
    expect(await readDocs(activeAdminsOf(org.org_id))).toHaveLength(1);
  });
});

describe('an assignment', () => {
  test('keeps its target until told otherwise, and only changes are logged', async () => {
    await assign(org.designer, { target: 40 });
    await assign(org.designer);
    expect(await assignmentOf(org.designer)).toMatchObject({ active: true, target: 40 });
    expect(await team.logged('assigned')).toEqual([]);
    expect(await team.logged('assigned_with_target')).toMatchObject([
      { details: { people: [{ name: 'Test designer' }], titles: ['Wells'], target: 40 } },
    ]);
    await assign(org.designer, { target: null });
    expect(await assignmentOf(org.designer)).toMatchObject({ active: true, target: null });
    await assign(org.designer, { active: false });
    expect(await assignmentOf(org.designer)).toMatchObject({ active: false });
  });

  test('is refused for a viewer and a removed member, and is not made by unassigning', async () => {
    const removed = await org.add('enumerator', { status: 'removed' });
    expect(await outcomeOf(assign(org.viewer))).toBe('cannot_collect');
    expect(await outcomeOf(assign(removed))).toBe('cannot_collect');
    await assign(org.enumerator, { active: false });
    for (const member of [org.viewer, removed, org.enumerator])
      expect(await assignmentOf(member)).toBeUndefined();
  });

  test('rests while its member is removed or a viewer, and then comes back', async () => {
    const { enumerator } = org;
    await assign(enumerator, { target: 40 });
    await team.call('removeMembers', only(enumerator));
    expect(await assignmentOf(enumerator)).toMatchObject({ active: false });
    await team.call('restoreMembers', only(enumerator));
    expect(await assignmentOf(enumerator)).toMatchObject({ active: true, target: 40 });
    await setRole(enumerator, 'viewer');
    expect(await assignmentOf(enumerator)).toMatchObject({ active: false });
    await setRole(enumerator, 'designer');
    expect(await assignmentOf(enumerator)).toMatchObject({ active: true, target: 40 });
  });
});

test('a survey for all enumerators reaches everyone who is or becomes one', async () => {
  const [early, late, joiner] = await Promise.all([newAccount(), newAccount(), newAccount()]);
  const removed = await org.add('enumerator', { status: 'removed' });
  const invitedBefore = await team.invite({ email: early.email });
  await joiner.call('team.askToJoin', { code: await team.newCode({ survey_ids: [survey_id] }) });

  await team.call('assignToAll', { survey_id, active: true, target: 25 });
  const invitedAfter = await team.invite({ email: late.email });
  await early.call('team.acceptInvitation', invitedBefore);
  await late.call('team.acceptInvitation', invitedAfter);
  const [member_id] = await team.call('approveRequests', { user_ids: [joiner.id] });
  await team.call('restoreMembers', only(removed));
  await setRole(org.viewer, 'enumerator');

  await team.call('assignToAll', { survey_id, active: false });
  await setRole(org.designer, 'enumerator');
  const reached = [org.enumerator, invitedBefore, invitedAfter, { member_id }, removed, org.viewer];
  for (const member of reached)
    expect(await assignmentOf(member)).toMatchObject({ active: true, target: 25 });
  for (const member of [org.admin, org.designer])
    expect(await assignmentOf(member)).toBeUndefined();
});

test('new names and leaving are stored and logged', async () => {
  await team.call('renameOrg', { name: ' River trust ' });
  await team.call('renameSelf', { name: 'New name' }, org.enumerator);
  await team.call('leave', {}, org.enumerator);
  expect(await readDoc('orgs', org.org_id)).toMatchObject({ name: 'River trust' });
  expect(await team.member(org.enumerator)).toMatchObject({ name: 'New name', status: 'removed' });
  expect(await team.logged('org_renamed')).toMatchObject([{ details: { name: 'River trust' } }]);
  expect(await team.logged('member_renamed')).toMatchObject([{ actor_name: 'Test enumerator' }]);
  expect(await team.logged('left')).toMatchObject([{ actor_name: 'New name' }]);
});
