import { createHash } from 'node:crypto';
import { HASH_BLOCK_BYTES } from '../../../functions/contract/fileHash.js';
import { readDoc } from '../../../functions/core/database.js';
import { LIMITS } from '../../../functions/engine/limits.js';
import { incompleteFiles } from '../../../functions/media/files.js';
import { CHUNK, chunkCount, linkFor, newMediaOrg, outcomeOf, watchedLink } from './support.js';

let org;
beforeAll(async () => {
  org = await newMediaOrg();
});

const send = (file, options) => org.send(org.enumerator, file, options);
const total = (sizes) => sizes.reduce((sum, size) => sum + size);

test('a small photo takes two requests, and one with no bytes if it is sent again', async () => {
  const file = await org.newFile(150_000);
  const link = watchedLink();
  const media = await send(file, link);
  await send(file, link);

  expect(link.sent).toEqual([0, 150_000, 0]);
  const sha256 = createHash('sha256').update(file.content).digest('hex');
  expect(media).toEqual({ id: file.id, mime: 'image/jpeg', bytes: 150_000, sha256 });
  expect(await readDoc('media', file.id)).toMatchObject({
    ...media,
    format: 1,
    org_id: org.org_id,
    survey_id: org.survey_id,
    parent_id: file.parent_id,
    owner_id: org.enumerator.id,
    kind: 'answer',
    complete: true,
  });
});

test('after a lost reply only what the server lacks is sent, across a hash block', async () => {
  const file = await org.newFile(HASH_BLOCK_BYTES + 1000);
  const link = watchedLink(async (number, request) => {
    const reply = await request();
    if (number === 3) throw new TypeError('cut');
    return reply;
  });
  const store = org.storeOf(org.enumerator, link);
  const progress = [];
  const put = () =>
    store.put(file.key, file, {
      survey_id: org.survey_id,
      kind: 'answer',
      onProgress: (held) => progress.push(held),
    });

  expect(await outcomeOf(put())).toBe('offline');
  await put();

  expect(total(link.sent)).toBe(file.size);
  expect(link.sent.slice(3, 8)).toEqual([0, CHUNK / 4, CHUNK / 2, CHUNK / 4, CHUNK]);
  expect(progress.slice(0, 3)).toEqual([0, CHUNK, 2 * CHUNK]);
  expect(progress.at(-1)).toBe(file.size);
  expect(await org.isStored(file)).toBe(true);
});

test('a file counts only when whole, and only for its own owner, parent and hash', async () => {
  const file = await org.newFile(2 * CHUNK);
  const media = { id: file.id, bytes: file.size, sha256: file.sha256 };
  const own = { owner_id: org.enumerator.id, parent_id: file.parent_id };

  await outcomeOf(send(file, linkFor(2)));
  expect(await incompleteFiles([media], own)).toEqual([media]);
  expect(await outcomeOf(org.isStored(file))).toBe('file_not_found');

  await send(file);
  expect(await incompleteFiles([media], own)).toEqual([]);
  expect(await incompleteFiles([media], { ...own, owner_id: org.admin.id })).toHaveLength(1);
  expect(await incompleteFiles([media], { ...own, parent_id: org.survey_id })).toHaveLength(1);
  expect(await incompleteFiles([{ ...media, sha256: '0'.repeat(64) }], own)).toHaveLength(1);
});

test('the same file sent three times at once is stored once', async () => {
  const file = await org.newFile(2 * CHUNK + 7);
  await Promise.all([send(file), send(file), send(file)]);
  expect(await org.isStored(file)).toBe(true);
  expect(await chunkCount(file)).toBe(3);
});

test('bytes that do not match their hash are dropped, and the right ones can follow', async () => {
  const file = await org.newFile(CHUNK + 10);
  const { read } = await org.newFile(CHUNK + 10);
  expect(await outcomeOf(send({ ...file, read }))).toBe('file_damaged');
  expect(await chunkCount(file)).toBe(0);

  await send(file);
  expect(await org.isStored(file)).toBe(true);
});

test('a stored file never changes, but an unfinished one gives way to new content', async () => {
  const abandoned = await org.newFile(2 * CHUNK);
  const file = await org.newFile(100, abandoned);
  await outcomeOf(send(abandoned, linkFor(2)));
  await send(file);

  expect(await outcomeOf(send(abandoned))).toBe('file_conflict');
  expect(await org.isStored(file)).toBe(true);
  expect(await chunkCount(file)).toBe(1);
});

test('a file over the limit, or a choice image that is no picture, sends no bytes', async () => {
  const link = watchedLink();
  const huge = { ...(await org.newFile(10)), size: LIMITS.fileBytes + 1 };
  const drawing = await org.newFile(10, { kind: 'choice_image', mime: 'image/svg+xml' });

  await expect(send(huge, link)).rejects.toThrow('larger than the limit of 100 MB');
  expect(await outcomeOf(org.send(org.designer, drawing, link))).toBe('file_not_a_picture');
  expect(total(link.sent)).toBe(0);
});

test('a piece that runs past the end of its file is refused', async () => {
  const file = await org.newFile(100);
  expect(await outcomeOf(send({ ...file, size: 99, read: () => file.content }))).toBe(
    'bad_request',
  );
});
