import { getAuth } from 'firebase-admin/auth';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { CALL_HEADER, REPLY_HEADER } from '../contract/media.js';
import { app } from '../core/database.js';
import { REGION } from '../core/settings.js';
import { removeExpired } from './expiry.js';
import { respond } from './respond.js';

// Any origin may call, as with a callable function: the token is the only credential.
const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': `Authorization, Content-Type, ${CALL_HEADER}`,
  'Access-Control-Expose-Headers': REPLY_HEADER,
  'Access-Control-Max-Age': '86400',
};

async function authOf(request) {
  const [, idToken] = request.get('Authorization')?.match(/^Bearer (.+)$/) ?? [];
  if (!idToken) return undefined;
  try {
    const token = await getAuth(app).verifyIdToken(idToken);
    return { uid: token.uid, token };
  } catch (error) {
    if (error.code?.startsWith('auth/') && error.code !== 'auth/internal-error') return undefined;
    throw error;
  }
}

/** Not a callable function, since those carry bytes as text that is a third larger. */
export const media = onRequest(
  { region: REGION, cors: false, memory: '1GiB', concurrency: 20 },
  async (request, response) => {
    response.set(CORS);
    if (request.method !== 'POST') {
      response.set('Allow', 'POST').sendStatus(request.method === 'OPTIONS' ? 204 : 405);
      return;
    }
    const reply = await respond(await authOf(request), request.get(CALL_HEADER), request.rawBody);
    response.set(reply.headers).end(reply.body);
  },
);

export const removeExpiredMedia = onSchedule(
  { region: REGION, schedule: 'every 24 hours', timeoutSeconds: 540 },
  removeExpired,
);
