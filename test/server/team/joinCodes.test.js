import { waitingRequestsOf } from '../../../functions/contract/queries/team.js';
import { readDoc, readDocs } from '../../../functions/core/database.js';
import { LIMITS } from '../../../functions/engine/limits.js';
import { newAccount, newOrg } from '../../support/org.js';
import { expire, outcomeOf, teamOf } from '../../support/team.js';

let org, team;

beforeEach(async () => {
  org = await newOrg();
  team = teamOf(org);
});
afterEach(() => jest.useRealTimers());

const ask = (account, code) => outcomeOf(account.call('team.askToJoin', { code }));
const approve = (...accounts) =>
  team.call('approveRequests', { user_ids: accounts.map(({ id }) => id) });
const waiting = () => readDocs(waitingRequestsOf(org.org_id));
const usesOf = async (code) => (await readDoc('joinCodes', code)).seats_taken.length;
const times = (length, make) => Promise.all(Array.from({ length }, () => make()));
const tally = (outcomes, wanted) => outcomes.filter((outcome) => outcome === wanted).length;

test('a code gives nothing until approval, then only the enumerator role and its surveys', async () => {
  const [chosen, other] = [await team.newSurvey(), await team.newSurvey()];
  const code = await team.newCode({ survey_ids: [chosen], role: 'admin' });
  const joiner = await newAccount({ verified: false });
  await joiner.call('team.askToJoin', { code, role: 'admin', survey_ids: [other] });
  expect(await team.member(joiner)).toBeUndefined();
  expect(await waiting()).toMatchObject([{ email: joiner.email, email_verified: false }]);

  const bystander = await newAccount();
  await approve(joiner, bystander);
  const { id: member_id, role } = await team.member(joiner);
  expect(role).toBe('enumerator');
  expect(await team.assignment(chosen, { member_id })).toMatchObject({ active: true });
  expect(await team.assignment(other, { member_id })).toBeUndefined();
  expect(await team.member(bystander)).toBeUndefined();
  expect(await waiting()).toEqual([]);
  expect(await team.logged('joined_by_code')).toMatchObject([
    { actor_id: member_id, details: { approved_by: 'Test admin' } },
  ]);
});

test('a room that asks at once gets exactly the uses that the code has', async () => {
  const code = await team.newCode({ max_uses: 12 });
  const room = await times(30, newAccount);
  const outcomes = await Promise.all(room.map((account) => ask(account, code)));
  expect([tally(outcomes, 'allowed'), tally(outcomes, 'code_used_up')]).toEqual([12, 18]);
  expect(await usesOf(code)).toBe(12);
  expect(await approve(...room)).toHaveLength(12);
});

test('asking again, or as a member, takes no further use and changes no role', async () => {
  const code = await team.newCode();
  const joiner = await newAccount();
  expect(tally(await times(4, () => ask(joiner, code)), 'allowed')).toBe(4);
  expect(await ask(org.designer, code)).toBe('allowed');
  await approve(org.designer);
  expect(await usesOf(code)).toBe(1);
  expect(await team.member(org.designer)).toMatchObject({ role: 'designer' });
});

test('an expired or revoked code is refused by name', async () => {
  const [expired, revoked] = [await team.newCode(), await team.newCode()];
  await expire('joinCodes', expired);
  await team.call('revokeJoinCode', { code: revoked });
  const joiner = await newAccount();
  expect(await ask(joiner, expired)).toBe('code_expired');
  expect(await ask(joiner, revoked)).toBe('code_revoked');
});

test('a declined request cannot be approved until it is made again', async () => {
  const [code, joiner] = [await team.newCode(), await newAccount()];
  await ask(joiner, code);
  await team.call('declineRequests', { user_ids: [joiner.id] });
  expect(await approve(joiner)).toEqual([]);
  await ask(joiner, code);
  expect(await approve(joiner)).toHaveLength(1);
});

test('a removed member comes back neither by code nor by an older invitation', async () => {
  const [code, joiner] = [await team.newCode(), await newAccount()];
  const invitation = await team.invite({ email: joiner.email });
  await ask(joiner, code);
  await team.call('removeMembers', { member_ids: await approve(joiner) });

  expect(await ask(joiner, code)).toBe('was_removed');
  expect(await outcomeOf(joiner.call('team.acceptInvitation', invitation))).toBe('was_removed');
  await approve(joiner);
  expect(await team.member(joiner)).toMatchObject({ status: 'removed' });
});

test('someone who joined by code stays one member on accepting their invitation', async () => {
  const [code, joiner, survey] = [await team.newCode(), await newAccount(), await team.newSurvey()];
  const { email } = joiner;
  const invitation = await team.invite({ email, role: 'designer', survey_ids: [survey] });
  await ask(joiner, code);
  const [member_id] = await approve(joiner);
  expect(await team.member(joiner)).toMatchObject({ role: 'enumerator' });

  await joiner.call('team.acceptInvitation', invitation);
  expect(await team.member(joiner)).toMatchObject({ id: member_id, role: 'designer' });
  expect(await team.assignment(survey, { member_id })).toMatchObject({ active: true });
});

test('wrong guesses, even at once, lock one account out for a while', async () => {
  const [code, guesser] = [await team.newCode(), await newAccount()];
  const period = LIMITS.joinGuessMinutes * 60_000;
  const start = Math.ceil(Date.now() / period) * period;
  jest.useFakeTimers({ now: start, advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  expect(await ask(guesser, '22222222')).toBe('wrong_code');
  const outcomes = await times(2 * LIMITS.joinGuesses, () => ask(guesser, '22222222'));
  expect(tally(outcomes, 'wrong_code')).toBeLessThan(LIMITS.joinGuesses);
  expect(await ask(guesser, code)).toBe('too_many_guesses');
  expect(await ask(await newAccount(), code)).toBe('allowed');

  jest.setSystemTime(start + period);
  expect(await ask(guesser, code)).toBe('allowed');
});
