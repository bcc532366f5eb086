import { mediaStoreOf } from '../../../demo/media.js';
import {
  CALL_HEADER,
  fromHeader,
  REPLY_HEADER,
  toHeader,
} from '../../../functions/contract/media.js';
import { LIMITS } from '../../../functions/engine/limits.js';
import { functionsUrl } from '../../../scripts/lib/environment.js';
import { CHUNK, newMediaOrg, outcomeOf } from './support.js';

const url = `${functionsUrl}/media`;

let org;
beforeAll(async () => {
  org = await newMediaOrg();
});

const post = (call) =>
  fetch(url, {
    method: 'POST',
    headers: { Authorization: `Bearer ${org.viewer.token}`, [CALL_HEADER]: call },
  });

const readCall = ({ id }, length) =>
  toHeader({ action: 'read', input: { org_id: org.org_id, id, start: 0, length } });

test('a stale token is renewed, and one that stays bad is a sign-out', async () => {
  const file = await org.newFile(CHUNK + 1);
  const putWith = (getToken) =>
    mediaStoreOf(org.enumerator, org.org_id, { getToken }).put(file.key, file, {
      survey_id: org.survey_id,
      kind: 'answer',
    });

  expect(await outcomeOf(putWith(() => 'stale'))).toBe('signed_out');
  await putWith(({ refresh }) => (refresh ? org.enumerator.token : 'stale'));
  expect(await org.isStored(file)).toBe(true);
});

test('a file is served as plain bytes, whatever its sender called it', async () => {
  const file = await org.newFile(10, { mime: 'text/html' });
  await org.send(org.enumerator, file);

  const response = await post(readCall(file, 10));
  expect(Buffer.from(await response.arrayBuffer())).toEqual(file.content);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
  });
  expect((await fetch(url)).status).toBe(405);
});

test('a garbled call and a range over the limit are bad requests', async () => {
  for (const call of ['%', 'null', readCall({ id: org.org_id }, LIMITS.fileRangeBytes + 1)]) {
    const { headers } = await post(call);
    expect(fromHeader(headers.get(REPLY_HEADER)).refusal.code).toBe('bad_request');
  }
});

test('a browser may remember its leave to call', async () => {
  const { status, headers } = await fetch(url, { method: 'OPTIONS' });
  expect(status).toBe(204);
  expect(headers.get('Access-Control-Allow-Headers')).toContain(CALL_HEADER);
  expect(headers.get('Access-Control-Max-Age')).toBe('86400');
});
