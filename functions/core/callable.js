import { onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { Refusal } from '../contract/refusals/index.js';
import { requireMember } from './access.js';
import { id, parseInput } from './inputs.js';
import { REGION } from './settings.js';

/** In place of a list of roles: the action needs a sign-in, but no membership. */
export const ANY_ACCOUNT = Symbol('any account');

/**
 * Answers `{ auth, data: { action, input } }` with `{ value }` or `{ refusal }`.
 * An action is `{ roles, input, run }`. With a list of roles it also takes `org_id`, and
 * `run(input, { caller, member })` is reached only by an active member with one of them.
 */
export function dispatcher(actions) {
  const envelope = z.object({ action: z.enum(Object.keys(actions)), input: z.looseObject({}) });
  const inOrg = z.object({ org_id: id });
  const schemas = new Map(Object.values(actions).map((action) => [action, z.object(action.input)]));

  async function perform({ auth, data }) {
    if (!auth) throw new Refusal('signed_out');
    const { email, email_verified = false, name } = auth.token;
    const caller = { id: auth.uid, email: email?.toLowerCase(), email_verified, name };
    const request = parseInput(envelope, data);
    const action = actions[request.action];
    const org = action.roles === ANY_ACCOUNT ? undefined : parseInput(inOrg, request.input);
    const member = org && (await requireMember(org.org_id, caller.id, action.roles));
    return action.run(
      { ...parseInput(schemas.get(action), request.input), ...org },
      { caller, member },
    );
  }

  return async (request) => {
    try {
      return { value: (await perform(request)) ?? null };
    } catch (error) {
      // A thrown message would reach the app altered, so a refusal travels as data.
      if (error instanceof Refusal) return { refusal: error.toJSON() };
      throw error;
    }
  };
}

/** One deployed function for a subject, so that its actions share a warm instance. */
export const callable = (actions, options) =>
  onCall({ region: REGION, ...options }, dispatcher(actions));
