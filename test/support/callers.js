import { ROLES } from '../../functions/contract/roles.js';
import * as deployed from '../../functions/index.js';
import { newAccount, newOrg } from './org.js';

const outsidersByOrg = new WeakMap();

async function makeOutsiders({ org_id, admin, add }) {
  const invited = await newAccount();
  await admin.call('team.invite', { org_id, people: [{ email: invited.email, role: 'admin' }] });
  return {
    invited,
    removed: await add('admin', { status: 'removed' }),
    otherAdmin: (await newOrg()).admin,
  };
}

/** An invited admin, a removed admin and another org's admin. */
export function outsidersOf(org) {
  if (!outsidersByOrg.has(org)) outsidersByOrg.set(org, makeOutsiders(org));
  return outsidersByOrg.get(org);
}

/**
 * Calls an action as every kind of caller, and expects it to succeed for `roles` alone.
 * `makeInput(account)` gives a valid input, less `org_id`, for each call.
 */
export async function expectOnlyRoles(org, roles, actionName, makeInput) {
  const callers = {
    ...(await outsidersOf(org)),
    ...Object.fromEntries(ROLES.map((role) => [role, org[role]])),
  };
  const inputFor = async (account) => ({ org_id: org.org_id, ...(await makeInput(account)) });

  const [subject, action] = actionName.split('.');
  const anonymous = await { ...deployed }[subject].run({
    data: { action, input: await inputFor(org.admin) },
  });
  const outcomes = { signedOut: anonymous.refusal?.code };
  const expected = { signedOut: 'signed_out' };

  for (const [who, account] of Object.entries(callers)) {
    outcomes[who] = await account.call(actionName, await inputFor(account)).then(
      () => 'allowed',
      (error) => (error.name === 'Refusal' ? error.code : Promise.reject(error)),
    );
    const refusal = ROLES.includes(who) ? 'role_not_allowed' : 'not_a_member';
    expected[who] = roles.includes(who) ? 'allowed' : refusal;
  }
  expect(outcomes).toEqual(expected);
}
