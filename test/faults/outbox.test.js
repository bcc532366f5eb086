import { readDoc } from '../../functions/core/database.js';
import { incompleteFiles } from '../../functions/media/files.js';
import { fieldTrip, PHOTO_KEYS } from '../support/device/fieldTrip.js';

const SECOND = 1000;
const onSubmit = (fate) => (request) => request.kind === 'submit' && fate;
const holdUpload = ({ body }) => body && 'held';

/** A `fateOf` that notes the labels in each batch. */
const noting = (batches, fate) => (request) => {
  if (request.records) batches.push(request.records.map(({ label }) => label));
  return onSubmit(fate)(request);
};

test('records go oldest first, twenty, then a hundred or a megabyte at a time', async () => {
  const { phone, interview, serverTotal } = await fieldTrip();
  phone.sync.stop();
  const names = Array.from({ length: 123 }, (_, index) => `Person ${index}`);
  for (const name of names.slice(0, 120)) await interview(name);
  for (const name of names.slice(120))
    await interview(name, { saved: { name: 'ก'.repeat(150_000) } });
  await phone.restart();

  const batches = [];
  await phone.link.drain(noting(batches));
  expect(batches.map(({ length }) => length)).toEqual([20, 100, 2, 1]);
  expect([batches.flat(), await serverTotal()]).toEqual([names, 123]);
});

test('calls overlap once the link has proved quick, and stop doing so when it drops', async () => {
  const { phone, interview, sync, serverTotal } = await fieldTrip();
  phone.sync.stop();
  for (let count = 0; count < 450; count += 1) await interview(`Person ${count}`);
  await phone.restart();

  const atOnce = [];
  function fateOf({ kind }) {
    if (kind !== 'submit') return undefined;
    atOnce.push(phone.link.waiting.filter(({ records }) => records).length);
    return atOnce.length >= 2 && atOnce.length <= 5 && 'replyLost';
  }
  await phone.link.drain(fateOf);
  expect([atOnce, phone.state.sending]).toEqual([[1, 4, 3, 2, 1], {}]);
  expect(phone.workspace.queue.list()).toMatchObject(Array(430).fill({ attempts: 0 }));

  await sync(fateOf);
  // Batches of 2, 4, 8, 16 and 20 go alone, and then the last four together.
  expect(atOnce.slice(5)).toEqual([1, 1, 1, 1, 1, 4, 3, 2, 1]);
  expect([phone.workspace.queue.list(), await serverTotal()]).toEqual([[], 450]);
});

test('ten records of five photos cross a link that drops every third reply', async () => {
  const { phone, interview, serverTotal } = await fieldTrip();
  const photos = [];
  for (let count = 0; count < 10; count += 1) {
    const { saved } = await interview(`Person ${count}`, { photos: 5 });
    photos.push(...PHOTO_KEYS.map((key) => saved[key]));
  }
  let requests = 0;
  for (let round = 0; round < 200 && phone.workspace.queue.list().length; round += 1) {
    await phone.link.drain(
      ({ kind }) => kind !== 'report' && (requests += 1) % 3 === 0 && 'replyLost',
    );
    phone.clock.advance(30 * SECOND);
  }
  expect([phone.workspace.queue.list(), await serverTotal()]).toEqual([[], 10]);
  expect([photos.length, await incompleteFiles(photos, {})]).toEqual([50, []]);
});

test('a server failure is tried again after 30 s, 2 min and 10 min, then by hand', async () => {
  const { phone, interview, sync, statuses } = await fieldTrip();
  await interview('Stuck');
  const batches = [];
  const triesAfter = async (ms) => {
    phone.clock.advance(ms);
    await phone.link.drain(noting(batches, 'serverError'));
    return batches.splice(0).length;
  };
  expect(await triesAfter(0)).toBe(1);
  for (const seconds of [30, 120, 600]) {
    await phone.restart();
    expect([await triesAfter(0), await triesAfter(seconds * SECOND - 1)]).toEqual([0, 0]);
    expect(await triesAfter(1)).toBe(1);
  }
  expect(await triesAfter(86_400 * SECOND)).toBe(0);

  await interview('Behind it');
  await sync();
  expect(await statuses()).toEqual({ Stuck: 'failed', 'Behind it': 'synced' });
  await phone.sync.retry(() => true);
  await phone.link.drain();
  expect(await statuses()).toMatchObject({ Stuck: 'synced' });
});

test.each(['requestLost', 'captivePortal', 'staleToken'])(
  '%s is no receipt and uses up no attempt, and the app keeps trying',
  async (fate) => {
    const { phone, interview, statuses } = await fieldTrip();
    await interview('Mali');
    for (let round = 0; round < 6; round += 1) {
      await phone.link.drain(onSubmit(fate));
      expect(phone.workspace.queue.list()).toMatchObject([{ attempts: 0, error: null }]);
      expect(phone.state.problem).toBeTruthy();
      phone.clock.advance(30 * SECOND);
    }
    await phone.link.drain();
    expect(await statuses()).toEqual({ Mali: 'synced' });
  },
);

test("B, finalized while A's photo is uploading, follows with no tap", async () => {
  const { phone, interview, statuses } = await fieldTrip();
  await interview('A', { photos: 1 });
  await phone.link.drain(holdUpload);
  await interview('B');
  await phone.link.drain();
  expect(await statuses()).toEqual({ A: 'synced', B: 'synced' });
});

test('after a restart in mid-upload the item is queued, and only the rest is sent', async () => {
  const { phone, interview, statuses } = await fieldTrip();
  const { id } = await interview('Mali', { photos: 1, photoBytes: 600_000 });
  await phone.link.drain(({ input }) => input?.offset > 0 && 'held');
  const { offset } = phone.link.waiting.shift().input;
  expect(phone.state.sending).toEqual({ [id]: offset });

  await phone.restart();
  expect(await statuses()).toEqual({ Mali: 'queued' });
  let sent = 0;
  await phone.link.drain(({ body }) => void (sent += body?.length ?? 0));
  expect([await statuses(), sent]).toEqual([{ Mali: 'synced' }, 600_000 - offset]);
});

test('when the second of three files fails it is named, and Retry sends what is missing', async () => {
  const { phone, interview, statuses } = await fieldTrip();
  const { id, saved } = await interview('Mali', { photos: 3 });
  await phone.link.drain(({ input }) => input?.id === saved.photo_2.id && 'serverError');
  expect(phone.workspace.queue.list()).toMatchObject([
    { error: { code: 'server_failed', file: { question_key: 'photo_2', number: 2 } } },
  ]);
  expect(await readDoc('submissions', id)).toBeUndefined();

  const sent = [];
  await phone.sync.retry(() => true);
  await phone.link.drain(({ input, body }) => void (body && sent.push(input.id)));
  expect(sent).toEqual([saved.photo_2.id, saved.photo_3.id]);
  expect(await statuses()).toEqual({ Mali: 'synced' });
});

test('a closed survey fails an item at once, unless only its reply was lost', async () => {
  const { phone, interview, sync, asAdmin, statuses, serverTotal } = await fieldTrip();
  await interview('Stored', { photos: 1 });
  await phone.link.drain(onSubmit('replyLost'));
  await asAdmin('surveys.close');
  await interview('Late');
  await sync();
  expect(await statuses()).toEqual({ Stored: 'synced', Late: 'failed' });
  expect(phone.workspace.queue.list()).toMatchObject([
    { error: { message: 'Survey closed' }, next_try_at: null },
  ]);

  await asAdmin('surveys.reopen');
  await sync();
  expect([await statuses(), await serverTotal()]).toEqual([
    { Stored: 'synced', Late: 'synced' },
    2,
  ]);
});

test('when the clock resets to 1970 the order is kept, no retry is stuck, and it is flagged', async () => {
  const { phone, interview } = await fieldTrip();
  const before = await interview('Before');
  await phone.link.drain(onSubmit('serverError'));
  phone.kill();
  phone.clock.setDate(0);
  await phone.restart();
  const after = await interview('After');

  const batches = [];
  await phone.link.drain(noting(batches));
  expect(batches.flat()).toEqual(['Before', 'After']);
  expect((await readDoc('submissions', before.id)).flags).toEqual([]);
  expect((await readDoc('submissions', after.id)).flags).toEqual(['clock']);
});
