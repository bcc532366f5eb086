import { REPLY_HEADER, toHeader } from '../../../functions/contract/media.js';
import { remoteMediaStore } from '../../../sync/remoteMediaStore.js';

const FILE = { size: 600_000, read: (start, length) => new Uint8Array(length) };
const MINUTE = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const storeOver = (fetch) => remoteMediaStore({ url: '', getToken: () => '', fetch });

const replyOf = (value, body = null, length = 0) =>
  new Response(body, { headers: { [REPLY_HEADER]: toHeader({ value, length }) } });

const wait = (ms, signal) =>
  new Promise((resolve, reject) => {
    if (ms < Infinity) setTimeout(resolve, ms);
    signal.addEventListener('abort', () => reject(signal.reason));
  });

/** What the call ends in, and after how long. */
async function run(call) {
  const start = Date.now();
  const outcome = call
    .then(
      () => 'done',
      (error) => error.code,
    )
    .then((result) => ({ result, ms: Date.now() - start }));
  await jest.runAllTimersAsync();
  return outcome;
}

async function uploadAt(bytesPerSecond) {
  const counts = { received: 0, offered: 0 };
  const store = storeOver(async (url, { body = [], signal }) => {
    counts.offered += body.length;
    await wait(3000 + (1000 * body.length) / bytesPerSecond, signal);
    counts.received += body.length;
    return replyOf({ received: counts.received });
  });
  return { ...(await run(store.put('a/b', FILE, {}))), ...counts };
}

test('an upload at 16 kbit/s trips no time-out', async () => {
  expect(await uploadAt(2000)).toMatchObject({ result: 'done', offered: FILE.size });
});

test('an upload at 2 kbit/s gets through in smaller pieces', async () => {
  expect(await uploadAt(250)).toMatchObject({ result: 'done', received: FILE.size });
});

test('a silent link is offline after a minute', async () => {
  const store = storeOver((url, { signal }) => wait(Infinity, signal));
  expect(await run(store.put('a/b', FILE, {}))).toEqual({ result: 'offline', ms: MINUTE });
});

test.each([
  [0.9 * MINUTE, 'done'],
  [1.1 * MINUTE, 'offline'],
])('a download with %i ms between its bytes ends as %s', async (gap, result) => {
  const store = storeOver(async (url, { signal }) => {
    const pull = (stream) => wait(gap, signal).then(() => stream.enqueue(Uint8Array.of(1)));
    return replyOf({ size: 5 }, new ReadableStream({ pull }), 5);
  });
  expect(await run(store.read('a/b', 0, 5))).toMatchObject({ result });
});

test('a reply that ends early is no success', async () => {
  const store = storeOver(async () => replyOf({ size: 5 }, Uint8Array.of(1, 2), 5));
  expect(await run(store.read('a/b', 0, 5))).toMatchObject({ result: 'offline' });
});

test.each([
  [200, 'offline'],
  [511, 'offline'],
  [500, 'server_failed'],
  [429, 'server_failed'],
])("someone else's page with status %i is %s", async (status, result) => {
  const store = storeOver(async () => new Response('<h1>Welcome to our Wi-Fi</h1>', { status }));
  expect(await run(store.put('a/b', FILE, {}))).toMatchObject({ result });
  expect(await run(store.read('a/b', 0, 5))).toMatchObject({ result });
});
