import { randomBytes, randomUUID } from 'node:crypto';
import { fileOf, mediaStoreOf } from '../../../demo/media.js';
import { mediaKey } from '../../../functions/contract/media.js';
import { docRef } from '../../../functions/core/database.js';
import { LIMITS } from '../../../functions/engine/limits.js';
import { directMediaFetch, newPhotoSurvey } from '../../support/media.js';

export const CHUNK = LIMITS.fileChunkBytes;

/** 'allowed', or the code with which the call failed. */
export const outcomeOf = (call) =>
  call.then(
    () => 'allowed',
    (error) => error.code ?? Promise.reject(error),
  );

export const chunkCount = async ({ id }) =>
  (await docRef('media', id).collection('chunks').count().get()).data().count;

/** A `fetch` that notes the size of each body in `sent`. `meddle(number, send)` may fail one. */
export function watchedLink(meddle = (number, send) => send()) {
  const sent = [];
  const fetch = async (url, request) =>
    meddle(sent.push(request.body?.length ?? 0), () => directMediaFetch(url, request), request);
  return { fetch, sent };
}

/** A link that carries so many requests, and then no more. */
export const linkFor = (requests) =>
  watchedLink((number, send) =>
    number > requests ? Promise.reject(new TypeError('cut')) : send(),
  );

/** An org with a survey, and ways to make, send and read files as its people. */
export async function newMediaOrg() {
  const org = await newPhotoSurvey();
  const { org_id, survey_id } = org;

  const storeOf = (account, { fetch = directMediaFetch, tempFiles } = {}) =>
    mediaStoreOf(account, org_id, { fetch, tempFiles, getToken: () => account.id });

  async function newFile(
    size,
    { kind = 'answer', mime = 'image/jpeg', id = randomUUID(), parent_id } = {},
  ) {
    const content = randomBytes(size);
    const parent = parent_id ?? (kind === 'answer' ? randomUUID() : survey_id);
    const key = mediaKey(parent, id);
    return { ...(await fileOf(content, mime)), id, parent_id: parent, key, kind, content };
  }

  const send = (account, file, { fetch, ...options } = {}) =>
    storeOf(account, { fetch }).put(file.key, file, { survey_id, kind: file.kind, ...options });

  const isStored = async (file) =>
    file.content.equals(await storeOf(org.admin).read(file.key, 0, Infinity));

  const setAssigned = ({ member_id }, active) =>
    org.admin.call('team.assign', {
      org_id,
      survey_ids: [survey_id],
      member_ids: [member_id],
      active,
    });

  const close = () => org.admin.call('surveys.close', { org_id, survey_id });

  return { ...org, storeOf, newFile, send, isStored, setAssigned, close };
}
