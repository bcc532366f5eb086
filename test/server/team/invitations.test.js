import { millisecondsInDay } from 'date-fns/constants';
import { logger } from 'firebase-functions/logger';
import { mailsTo } from '../../../e2e/support/mail.js';
import { invitationsOf } from '../../../functions/contract/queries/team.js';
import { readDoc, readDocs } from '../../../functions/core/database.js';
import { newAccount, newOrg } from '../../support/org.js';
import { expire, newAddress, outcomeOf, teamOf } from '../../support/team.js';

let org, team;

beforeAll(async () => {
  org = await newOrg('Hill clinics');
  team = teamOf(org);
});
afterEach(() => jest.restoreAllMocks());

const accept = (account, { member_id }) =>
  outcomeOf(account.call('team.acceptInvitation', { member_id }));
const enumerators = (emails) => emails.map((email) => ({ email, role: 'enumerator' }));

test('an invitation in any letter case becomes a member with its id, name and surveys', async () => {
  const email = newAddress();
  const survey_id = await team.newSurvey();
  const person = { email: email.toUpperCase(), role: 'designer', name: 'Listed name' };
  const invitation = await team.invite({ ...person, survey_ids: [survey_id] });
  expect(await mailsTo(email)).toMatchObject([
    { oobLink: expect.stringContaining('%2Finvitation') },
  ]);
  expect(await team.assignment(survey_id, invitation)).toBeUndefined();

  const invitee = await newAccount({ email });
  expect(await invitee.call('team.myInvitations')).toMatchObject([
    { org_name: 'Hill clinics', role: 'designer', invited_by: 'Test admin', expired: false },
  ]);
  expect(await accept(invitee, invitation)).toBe('allowed');

  const id = invitation.member_id;
  expect(await team.member(invitee)).toMatchObject({ ...person, id, email, status: 'active' });
  expect(await team.assignment(survey_id, invitation)).toMatchObject({ active: true });
  expect(await invitee.call('team.myInvitations')).toEqual([]);
  expect(await team.logged('invited')).toMatchObject([{ details: { people: [{ id }] } }]);
  expect(await team.logged('joined')).toMatchObject([{ actor_id: id }]);
});

test('only an account that has proved the address sees, accepts or declines', async () => {
  const unproven = await newAccount({ verified: false });
  const { member_id } = await team.invite({ email: unproven.email, role: 'admin' });
  expect(await outcomeOf(unproven.call('team.myInvitations'))).toBe('email_not_verified');
  for (const action of ['team.acceptInvitation', 'team.declineInvitation']) {
    expect(await outcomeOf(unproven.call(action, { member_id }))).toBe('email_not_verified');
    expect(await outcomeOf(org.viewer.call(action, { member_id }))).toBe('invitation_not_found');
  }
  expect(await team.member(unproven)).toBeUndefined();
  expect(await readDoc('invitations', member_id)).toBeDefined();
});

test('an invitation lasts 14 days, and resending or inviting again renews it', async () => {
  const invitee = await newAccount();
  const invitation = await team.invite({ email: invitee.email });
  const { member_id } = invitation;
  const { expires_at } = await readDoc('invitations', member_id);
  expect((expires_at.toMillis() - Date.now()) / millisecondsInDay).toBeCloseTo(14, 1);

  await expire('invitations', member_id);
  expect(await accept(invitee, invitation)).toBe('invitation_expired');
  expect(await team.invite({ email: invitee.email })).toMatchObject({ member_id, mail: 'sent' });
  await expire('invitations', member_id);
  await team.call('resendInvitations', { member_ids: [member_id] });
  expect(await mailsTo(invitee.email)).toHaveLength(3);
  expect(await accept(invitee, invitation)).toBe('allowed');
});

test('a revoked or declined invitation cannot be accepted', async () => {
  const invitee = await newAccount();
  const revoked = await team.invite({ email: invitee.email });
  await team.call('revokeInvitations', { member_ids: [revoked.member_id] });
  expect(await accept(invitee, revoked)).toBe('invitation_not_found');

  const declined = await team.invite({ email: invitee.email });
  await invitee.call('team.declineInvitation', declined);
  expect(await accept(invitee, declined)).toBe('invitation_not_found');
});

test('the same list, sent twice at once and again later, invites nobody twice', async () => {
  const removed = await org.add('enumerator', { status: 'removed' });
  const email = newAddress();
  const people = enumerators([email, email.toUpperCase(), org.viewer.email, removed.email]);
  const send = () => team.call('invite', { people });
  await Promise.all([send(), send()]);

  expect((await send()).map(({ skipped }) => skipped)).toEqual(['invited', 'active', 'removed']);
  const invited = (await readDocs(invitationsOf(org.org_id))).map((stored) => stored.email);
  expect(invited.filter((address) => address === email)).toHaveLength(1);
  expect(await mailsTo(email)).toHaveLength(1);
  expect(await mailsTo(removed.email)).toEqual([]);
  expect(await team.member(org.viewer)).toMatchObject({ role: 'viewer' });
});

// The emulator has no quota, so these answers stand in for the real service's.
const answerMailWith = (message) =>
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => Response.json({ error: { message } }, { status: 400 }));

test('past the daily quota, invitations stay open and say that their mail did not go', async () => {
  const invitee = await newAccount();
  const people = enumerators([invitee.email, ...Array.from({ length: 49 }, newAddress)]);
  const mailer = answerMailWith('QUOTA_EXCEEDED : Exceeded daily quota for email sign-in.');
  const results = await team.call('invite', { people });
  expect(mailer.mock.calls.length).toBeLessThan(people.length);
  mailer.mockRestore();

  expect(results.map(({ mail }) => mail)).toEqual(people.map(() => 'quota'));
  expect(await accept(invitee, results[0])).toBe('allowed');
  const { member_id } = results.at(-1);
  expect(await readDoc('invitations', member_id)).toMatchObject({ mail: 'quota' });
  await team.call('resendInvitations', { member_ids: [member_id] });
  expect(await readDoc('invitations', member_id)).toMatchObject({ mail: 'sent' });
});

test('any other refusal of the mail service is noted as a failure and logged', async () => {
  const log = jest.spyOn(logger, 'error').mockImplementation();
  answerMailWith('OPERATION_NOT_ALLOWED');
  expect(await team.invite()).toMatchObject({ mail: 'failed' });
  expect(log).toHaveBeenCalledWith(expect.any(String), new Error('OPERATION_NOT_ALLOWED'));
});
