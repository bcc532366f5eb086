import { ADMINS, ROLES } from '../../../functions/contract/roles.js';
import { team as deployed } from '../../../functions/index.js';
import { expectOnlyRoles } from '../../support/callers.js';
import { newOrg } from '../../support/org.js';
import { newAddress, outcomeOf, teamOf } from '../../support/team.js';

let org, team, survey_id, member_ids;

beforeAll(async () => {
  org = await newOrg();
  team = teamOf(org);
  survey_id = await team.newSurvey();
  member_ids = [(await org.add('enumerator')).member_id];
});

const newInvitation = async () => ({ member_ids: [(await team.invite()).member_id] });

test.each(
  Object.entries({
    renameOrg: () => ({ name: 'Renamed' }),
    invite: () => ({ people: [{ email: newAddress(), role: 'admin' }] }),
    resendInvitations: newInvitation,
    revokeInvitations: newInvitation,
    createJoinCode: () => ({ survey_ids: [], days: 1, max_uses: 1 }),
    revokeJoinCode: async () => ({ code: await team.newCode() }),
    approveRequests: ({ id }) => ({ user_ids: [id] }),
    declineRequests: ({ id }) => ({ user_ids: [id] }),
    changeRole: () => ({ member_ids, role: 'designer' }),
    removeMembers: () => ({ member_ids }),
    restoreMembers: () => ({ member_ids }),
    assign: () => ({ member_ids: [org.designer.member_id], survey_ids: [survey_id], active: true }),
    assignToAll: () => ({ survey_id, active: true }),
    // With the id of an org that exists, this is its founder's retry.
    createOrg: () => ({ name: 'Taken over' }),
  }),
)('only an active admin of the org may %s', (action, makeInput) =>
  expectOnlyRoles(org, ADMINS, `team.${action}`, makeInput),
);

test('every active member may change their own name', () =>
  expectOnlyRoles(org, ROLES, 'team.renameSelf', () => ({ name: 'New name' })));

test('every active member may leave', async () => {
  const leaving = await newOrg();
  await leaving.add('admin');
  await expectOnlyRoles(leaving, ROLES, 'team.leave', () => ({}));
});

test.each(['myInvitations', 'acceptInvitation', 'declineInvitation', 'askToJoin'])(
  '%s needs a sign-in',
  async (action) => {
    const { refusal } = await deployed.run({ data: { action, input: {} } });
    expect(refusal.code).toBe('signed_out');
  },
);

test.each(['designer', 'enumerator', 'viewer'])('a %s cannot promote themselves', async (role) => {
  const self = org[role];
  const promotion = { member_ids: [self.member_id], role: 'admin' };
  expect(await outcomeOf(team.call('changeRole', promotion, self))).toBe('role_not_allowed');
  await team.call('renameSelf', { name: 'Promoted', role: 'admin' }, self);
  expect(await team.member(self)).toMatchObject({ name: 'Promoted', role });
});

test("another org's admin cannot reach our people, surveys or codes from their own org", async () => {
  const other = await newOrg();
  const attempt = (action, input) => outcomeOf(teamOf(other).call(action, input));
  const theirSurvey = await teamOf(other).newSurvey();
  const survey_ids = [survey_id];

  const onPeople = [
    await attempt('changeRole', { member_ids, role: 'admin' }),
    await attempt('removeMembers', { member_ids }),
    await attempt('restoreMembers', { member_ids }),
    await attempt('resendInvitations', await newInvitation()),
    await attempt('revokeInvitations', await newInvitation()),
    await attempt('assign', { member_ids, survey_ids: [theirSurvey], active: true }),
  ];
  const onSurveys = [
    await attempt('assign', { member_ids: [other.admin.member_id], survey_ids, active: true }),
    await attempt('assignToAll', { survey_id, active: true }),
    await attempt('invite', { people: [{ email: newAddress(), role: 'admin', survey_ids }] }),
    await attempt('createJoinCode', { survey_ids, days: 1, max_uses: 1 }),
  ];
  expect(new Set(onPeople)).toEqual(new Set(['member_not_found']));
  expect(new Set(onSurveys)).toEqual(new Set(['survey_not_found']));
  expect(await attempt('revokeJoinCode', { code: await team.newCode() })).toBe('wrong_code');
});
