import { readDoc } from '../../functions/core/database.js';
import { fieldTrip } from '../support/device/fieldTrip.js';
import { DIED } from '../support/device/simulatedPhone.js';

const offline = () => 'requestLost';

async function cutShort(store, path) {
  const text = await (store.readText ?? store.read)(path);
  await store.write(path, text.slice(0, -30));
  return text.slice(0, -30);
}

test('dying after any write of Finalize leaves a whole draft or a whole queued record', async () => {
  const outcomes = [];
  for (let writes = 1, died = true; died; writes += 1) {
    const { phone, draft, survey_id, serverTotal } = await fieldTrip();
    const made = await draft('Mali', { photos: 1 });
    await phone.capture(made, Buffer.from('a photo that was retaken'));
    phone.writesUntilDeath = writes;
    died = (await phone.unlessDead(phone.finalize(made))) === DIED;
    await phone.restart();

    const { drafts, submissions, forms, media } = phone.workspace;
    const left = await drafts.read(made.id);
    expect([...drafts.list(), ...(await submissions.list())]).toHaveLength(1);
    outcomes.push(left ? 'draft' : 'queued');
    if (left) await phone.finalize(left);
    await phone.link.drain();
    expect(JSON.parse((await readDoc('submissions', made.id)).answers)).toEqual(made.saved);
    expect([await serverTotal(), forms.get(survey_id).collected]).toEqual([1, 1]);
    expect(await media.list(made.id)).toEqual([made.saved.photo_1.id]);
    phone.clock.advance(60_000);
    await phone.link.drain();
    expect(await phone.disk.records.keys('')).toEqual([]);
  }
  expect(new Set(outcomes)).toEqual(new Set(['draft', 'queued']));
});

test.each(['write', 'remove'])(
  'if a flat battery undoes the new file (%s), the interview is a draft again',
  async (undo) => {
    const { phone, interview, statuses, survey_id } = await fieldTrip();
    const made = await interview('Mali', { photos: 1 });
    await phone.link.drain(offline);
    await phone.disk.files[undo](`${phone.workspace.folder}/submissions/${made.id}`, '');
    await phone.restart();
    await phone.link.drain();
    expect([await statuses(), phone.workspace.damaged.list()]).toEqual([{}, []]);

    await phone.finalize(await phone.workspace.drafts.read(made.id));
    await phone.link.drain();
    expect(JSON.parse((await readDoc('submissions', made.id)).answers)).toEqual(made.saved);
    expect(phone.workspace.forms.get(survey_id).collected).toBe(1);
  },
);

test('a draft that is cut short is kept, named and readable as text, and the others open', async () => {
  const { phone, draft, interview, statuses } = await fieldTrip();
  const [broken, whole] = [await draft('Broken', { photos: 1 }), await draft('Whole')];
  const text = await cutShort(phone.disk.records, `${phone.workspace.folder}/drafts/${broken.id}`);
  await phone.restart();

  const { drafts, damaged, media } = phone.workspace;
  expect(drafts.list().map(({ label }) => label)).toEqual(['Whole']);
  expect((await drafts.read(whole.id)).saved).toEqual(whole.saved);
  expect(damaged.list()).toMatchObject([
    { id: broken.id, kind: 'draft', label: 'Broken', survey_id: broken.survey_id },
  ]);
  await expect(drafts.read(broken.id)).rejects.toMatchObject({ code: 'damaged_record' });
  await expect(drafts.save(broken)).rejects.toMatchObject({ code: 'damaged_record' });
  expect(damaged.rawText(broken.id)).toBe(text);
  expect(await media.list(broken.id)).toHaveLength(1);

  await interview('New');
  await phone.link.drain();
  expect(await statuses()).toEqual({ New: 'synced' });
});

test('a damaged submission is set aside, and damage to any other file heals', async () => {
  const { phone, interview, statuses, serverTotal, survey_id } = await fieldTrip();
  const sent = await interview('Sent');
  await phone.link.drain();
  const [broken, waiting] = [await interview('Broken'), await interview('Waiting')];
  phone.clock.advance(60_000);
  await phone.link.drain(offline);

  const { folder } = phone.workspace;
  const { files, records } = phone.disk;
  await cutShort(records, `${folder}/queue/${waiting.id}`);
  for (const path of [`submissions/${broken.id}`, `receipts/${sent.id}`, 'ledger', 'catalog'])
    await cutShort(files, `${folder}/${path}`);
  await phone.restart();
  await phone.link.drain();
  expect(await statuses()).toEqual({ Sent: 'queued', Waiting: 'synced' });
  await phone.restart();
  await phone.link.drain();

  expect(await statuses()).toEqual({ Sent: 'synced', Waiting: 'synced' });
  expect(phone.workspace.damaged.list()).toMatchObject([{ kind: 'submission', label: 'Broken' }]);
  expect([await serverTotal(), phone.workspace.forms.get(survey_id).collected]).toEqual([2, 2]);
});

test('when Android wipes its records, the queue is rebuilt from the files in order', async () => {
  const { phone, interview } = await fieldTrip();
  for (const name of ['A', 'B', 'C']) await interview(name);
  await phone.link.drain(offline);
  for (const key of await phone.disk.records.keys('')) await phone.disk.records.remove(key);
  await phone.restart();
  await phone.link.drain(offline);
  expect(phone.workspace.queue.list().map(({ label }) => label)).toEqual(['A', 'B', 'C']);
});

test('on a full disk the last good draft survives, the user is told, and records go up', async () => {
  const { phone, draft, interview, sync, statuses, serverTotal } = await fieldTrip();
  await interview('Queued', { photos: 1 });
  await interview('Next', { photos: 1 });
  const good = await draft('Good');
  phone.writesUntilFull = 0;

  const full = { code: 'storage_full' };
  for (const name of ['Later', 'Later'.repeat(10_000)])
    await expect(phone.workspace.drafts.save({ ...good, saved: { name } })).rejects.toMatchObject(
      full,
    );
  await expect(phone.finalize(good)).rejects.toMatchObject(full);
  await phone.restart();
  await phone.link.drain();
  expect((await phone.workspace.drafts.read(good.id)).saved).toEqual({ name: 'Good' });
  expect(phone.state.problem).toMatchObject(full);
  expect(await serverTotal()).toBe(2);

  phone.writesUntilFull = Infinity;
  await sync();
  expect(await statuses()).toEqual({ Queued: 'synced', Next: 'synced' });
  expect([await serverTotal(), phone.state.problem]).toEqual([2, null]);
});

test('"clear synced media" spares a failed record, a draft and their photos', async () => {
  const { code, phone, draft, interview, statuses } = await fieldTrip();
  const made = [];
  for (const name of ['A', 'B', 'C']) made.push(await interview(name, { photos: 1 }));
  made.push(await draft('D', { photos: 1 }));
  await phone.link.drain(({ records }) => records?.[0].label === 'B' && 'serverError');
  expect(await statuses()).toEqual({ A: 'synced', B: 'failed', C: 'synced' });
  expect(await code.storageUse(phone.workspace)).toMatchObject({ syncedMedia: 1000 });

  await code.clearSyncedMedia(phone.workspace);
  const kept = await Promise.all(made.map(({ id }) => phone.workspace.media.list(id)));
  expect(kept.map(({ length }) => length)).toEqual([0, 1, 0, 1]);
  expect(await code.storageUse(phone.workspace)).toMatchObject({
    syncedMedia: 0,
    unsentMedia: 1000,
  });

  await phone.sync.retry(() => true);
  await phone.link.drain();
  expect(await statuses()).toEqual({ A: 'synced', B: 'synced', C: 'synced' });
});

test("on a shared phone B sees none of A's work, which goes up when A is back", async () => {
  const { org, phone, user, draft, interview, assign, statuses, serverTotal } = await fieldTrip();
  const other = await org.add('enumerator');
  await assign(other);
  const first = await interview('First', { photos: 1 });
  await interview('Second');
  await draft('Unfinished');
  await phone.link.drain(offline);

  await phone.open(other);
  await phone.link.drain();
  expect([await statuses(), phone.workspace.drafts.list()]).toEqual([{}, []]);
  expect(await phone.workspace.submissions.read(first.id)).toBeNull();
  expect(await readDoc('submissions', first.id)).toBeUndefined();

  await phone.open(user);
  await phone.link.drain();
  expect(await statuses()).toEqual({ First: 'synced', Second: 'synced' });
  expect(await readDoc('submissions', first.id)).toMatchObject({ owner_id: user.id });
  expect([await serverTotal(), phone.workspace.drafts.list().length]).toEqual([2, 1]);
});
