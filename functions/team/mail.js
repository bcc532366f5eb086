import { logger } from 'firebase-functions/logger';
import { inGroups } from '../contract/inGroups.js';
import { app, db, docRef } from '../core/database.js';
import { WEB_URL } from '../core/settings.js';

const MAILS_AT_ONCE = 20;

async function authService() {
  const emulator = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const path = `identitytoolkit.googleapis.com/v1/projects/${process.env.GCLOUD_PROJECT}`;
  if (emulator) return { url: `http://${emulator}/${path}`, token: 'owner' };
  const { access_token } = await app.options.credential.getAccessToken();
  return { url: `https://${path}`, token: access_token };
}

// The Admin SDK can only make the link. The REST call has Firebase Auth mail it too.
async function sendSignInLink({ url, token }, email, language) {
  const response = await fetch(`${url}/accounts:sendOobCode`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'X-Firebase-Locale': language,
    },
    body: JSON.stringify({
      requestType: 'EMAIL_SIGNIN',
      email,
      continueUrl: `${WEB_URL}/invitation`,
      canHandleCodeInApp: true,
    }),
  });
  const { error } = await response.json();
  if (!error) return 'sent';
  if (error.message.startsWith('QUOTA_EXCEEDED')) return 'quota';
  throw new Error(error.message);
}

function failed(error) {
  logger.error('An invitation could not be mailed.', error);
  return 'failed';
}

/**
 * Mails each invitation and notes on it how that went: 'sent', 'quota' or 'failed'. Gives those
 * outcomes by id. An invitation is open whatever becomes of its mail.
 */
export async function mailInvitations(invitations, language) {
  const outcomes = new Map();
  if (!invitations.length) return outcomes;
  const service = await authService();
  for (const group of inGroups(invitations, MAILS_AT_ONCE)) {
    const isOverQuota = [...outcomes.values()].includes('quota');
    const send = (email) =>
      isOverQuota ? 'quota' : sendSignInLink(service, email, language).catch(failed);
    await Promise.all(group.map(async ({ id, email }) => outcomes.set(id, await send(email))));
  }

  await db.runTransaction(async (transaction) => {
    const refs = invitations.map(({ id }) => docRef('invitations', id));
    for (const { exists, id, ref } of await transaction.getAll(...refs))
      if (exists) transaction.update(ref, { mail: outcomes.get(id) });
  });
  return outcomes;
}
