import { CALL_HEADER } from '../../functions/contract/media.js';
import { respond } from '../../functions/media/respond.js';

/**
 * A `fetch` for remoteMediaStore that runs the real media function in this process. Its token is
 * just the user's id, and an empty one stands for a stale token.
 */
export async function directMediaFetch(url, { headers, body }) {
  const uid = headers.Authorization.slice('Bearer '.length);
  const auth = uid ? { uid, token: {} } : undefined;
  const reply = await respond(auth, headers[CALL_HEADER], body && Buffer.from(body));
  return new Response(reply.body, { headers: reply.headers });
}
