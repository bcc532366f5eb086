import { LIMITS } from '../functions/engine/limits.js';
import { createAccount, forgetSignIn, sendPasswordReset, signInWithPassword } from '../sync/auth';
import { callServer } from '../sync/callServer';
import { fetchMemberships } from '../sync/memberships';
import { AppError } from '../utils/AppError';
import { acceptedNow, getSession, refreshMemberships, saveSession, useSession } from './session';
import { getTranslator } from './settings';

export function required(text, code) {
  if (!text.trim()) throw new AppError(code);
  return text.trim();
}

/** Starts the session of a user whom Firebase has just accepted, or renews their open one. */
export async function beginSession({ user, issuedAt }) {
  const open = getSession()?.user.id === user.id ? getSession() : null;
  const memberships = await fetchMemberships(user.id, open?.memberships ?? []);
  const onlyOrg = memberships.length === 1 ? memberships[0].org_id : null;
  useSession.setState({ needsPassword: false });
  await saveSession({
    user,
    accepted: acceptedNow(issuedAt),
    memberships,
    org_id: open?.org_id ?? onlyOrg,
  });
}

export async function signIn(email, password) {
  try {
    await beginSession(await signInWithPassword(required(email, 'invalid_email'), password));
  } catch (error) {
    throw error.code === 'offline' ? new AppError('sign_in_offline', {}, { cause: error }) : error;
  }
}

export function checkedAccount({ name, email, password }) {
  const account = {
    name: required(name, 'missing_name'),
    email: required(email, 'invalid_email'),
    password,
  };
  if (password.length < LIMITS.passwordLength)
    throw new AppError('weak_password', { length: LIMITS.passwordLength });
  return account;
}

export const signUp = async (account) => beginSession(await createAccount(checkedAccount(account)));

export async function resetPassword(email) {
  await sendPasswordReset(required(email, 'invalid_email'), getTranslator().language);
}

/** Forgets who is signed in, and none of their work. */
export async function signOut() {
  await saveSession(null);
  await forgetSignIn();
}

export const chooseOrg = (org_id) => saveSession({ ...getSession(), org_id });

export async function createOrg(org_id, name) {
  await callServer('team.createOrg', { org_id, name: required(name, 'missing_name') });
  await refreshMemberships();
  await chooseOrg(org_id);
}
