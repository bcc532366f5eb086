import { LIMITS } from '../../../functions/engine/limits.js';
import { localMediaStore } from '../../../models/localMediaStore.js';
import { memoryStorage } from '../../support/device/memoryStorage.js';
import { CHUNK, newMediaOrg, outcomeOf, watchedLink } from './support.js';

const PART = 100_000;

let org;
let file;
let local;
let files;
beforeAll(async () => {
  org = await newMediaOrg();
  file = await org.newFile(6 * PART, { kind: 'region' });
  file.media = await org.send(org.designer, file);
});
beforeEach(() => {
  ({ files } = memoryStorage());
  local = localMediaStore(files, 'media');
});

/** Hands over each reply in parts, counts them in `bytes`, and drops once `cutAt` have passed. */
function tricklingLink(cutAt) {
  const link = watchedLink(async (number, send) => {
    const reply = await send();
    const body = new Uint8Array(await reply.arrayBuffer());
    function* parts() {
      for (let at = 0; at < body.length; at += PART) {
        if (number === 1 && at === cutAt) throw new TypeError('cut');
        link.bytes += Math.min(PART, body.length - at);
        yield body.subarray(at, at + PART);
      }
    }
    return { headers: reply.headers, body: ReadableStream.from(parts()) };
  });
  return Object.assign(link, { bytes: 0 });
}

const download = (link, options, media = file.media) =>
  org.storeOf(org.enumerator, link).download(file.key, media, local, options);

const isCopied = async () =>
  file.content.equals(await (await local.open(file.key)).read(0, file.size));

test('a range may start and end anywhere', async () => {
  const ranges = [
    [0, 0],
    [5, 10],
    [CHUNK - 1, 2],
    [CHUNK, CHUNK],
    [file.size - 3, 50],
    [file.size + 1, 5],
  ];
  for (const [start, length] of ranges) {
    const bytes = await org.storeOf(org.viewer).read(file.key, start, length);
    expect(file.content.subarray(start, start + length).equals(bytes)).toBe(true);
  }
});

test('a cut download stays hidden, then goes on from its last byte', async () => {
  const link = tricklingLink(2 * PART);
  expect(await outcomeOf(download(link))).toBe('offline');
  expect(await local.has(file.key)).toBe(false);
  expect(await local.list(file.parent_id)).toEqual([file.id]);

  expect(await download(link)).toBe(true);
  expect(await download(link)).toBe(true);
  expect(await isCopied()).toBe(true);
  expect(link).toMatchObject({ bytes: file.size, sent: [0, 0] });
});

test('a paused download keeps what it has', async () => {
  const link = tricklingLink();
  let held;
  const options = { onProgress: (bytes) => (held = bytes), shouldPause: () => held >= 3 * PART };
  expect(await download(link, options)).toBe(false);
  expect(await local.bytesUsed()).toBe(3 * PART);

  expect(await download(link)).toBe(true);
  expect(await isCopied()).toBe(true);
  expect(link.bytes).toBe(file.size);
});

test('a download with the wrong hash is thrown away', async () => {
  const wrong = { ...file.media, sha256: '0'.repeat(64) };
  expect(await outcomeOf(download(undefined, {}, wrong))).toBe('download_damaged');
  expect(await files.list(`media/${file.parent_id}`)).toEqual([]);
});

test('the device keeps no empty file, and none over the limit', async () => {
  const put = (size) => local.put(file.key, { bytes: new Uint8Array(size), mime: 'video/mp4' });
  expect(await outcomeOf(put(0))).toBe('file_empty');
  await expect(put(LIMITS.fileBytes + 1)).rejects.toThrow('limit of 100 MB');
  expect(await local.list(file.parent_id)).toEqual([]);
});

test.each([
  ['image/jpeg', 'image/jpeg'],
  ['image/svg+xml', 'application/octet-stream'],
  ['text/html', 'application/octet-stream'],
  ['image/png,text/html', 'application/octet-stream'],
])('both stores give a file that is called %s the type %s', async (called, given) => {
  files.url = (path, mime) => mime;
  const remote = org.storeOf(org.viewer, { tempFiles: { create: (parts, mime) => mime } });
  expect(await local.getUrl(file.key, called)).toBe(given);
  expect(await remote.getUrl(file.key, called)).toBe(given);
});
