import { CALL_HEADER } from '../../functions/contract/media.js';
import { respond } from '../../functions/media/respond.js';
import { newOrg } from './org.js';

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

const PHOTO_FORM = {
  languages: ['en'],
  children: [{ type: 'image', key: 'photo', label: { en: 'Photo' } }],
};

/** A new org, with the `survey_id` of a survey that is assigned to its enumerator. */
export async function newPhotoSurvey() {
  const org = await newOrg();
  return { ...org, survey_id: await org.launch(PHOTO_FORM) };
}
