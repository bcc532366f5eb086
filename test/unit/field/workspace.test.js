import { randomUUID } from 'node:crypto';
import { isClockWrong } from '../../../models/clockCheck.js';
import { finalize } from '../../../models/finalize.js';
import { openWorkspace } from '../../../models/workspace.js';
import { fakeClock } from '../../support/device/fakeClock.js';
import { interceptStorage, memoryStorage } from '../../support/device/memoryStorage.js';

const survey_id = randomUUID();
const definition = { languages: ['en'], children: [] };
let disk, calls;

beforeEach(() => {
  disk = memoryStorage();
  calls = [];
});

async function open() {
  const storage = interceptStorage(disk, (perform, { name }) => calls.push(name) && perform());
  const onError = (error) => expect(error).toBeUndefined();
  const owner = { userId: 'user', orgId: 'org' };
  const workspace = await openWorkspace({
    storage,
    clock: fakeClock(),
    ...owner,
    onChange() {},
    onError,
  });
  await workspace.forms.saveVersion(survey_id, 1, { definition, media: [] });
  return workspace;
}

const newDraft = (saved = {}) => ({ id: randomUUID(), survey_id, version: 1, saved });

test('saves that pile up become one write of the last state', async () => {
  const { drafts } = await open();
  const draft = newDraft();
  await drafts.save(draft);
  calls = [];
  await Promise.all(['M', 'Ma', 'Mal', 'Mali'].map((saved) => drafts.save({ ...draft, saved })));
  expect(calls).toEqual(['write']);
  expect((await (await open()).drafts.read(draft.id)).saved).toBe('Mali');
});

test('large drafts, and many small ones, do not fill AsyncStorage', async () => {
  const { drafts } = await open();
  const growing = newDraft('small');
  await drafts.save(growing);
  await drafts.save({ ...growing, saved: 'x'.repeat(900_000) });
  await drafts.save({ ...growing, saved: 'small again' });
  for (let count = 0; count < 400; count += 1) await drafts.save(newDraft('x'.repeat(15_000)));

  const texts = await Promise.all((await disk.records.keys('')).map(disk.records.read));
  expect(texts.join('').length).toBeLessThan(500_000);
  const reopened = (await open()).drafts;
  expect(reopened.list()).toHaveLength(401);
  expect((await reopened.read(growing.id)).saved).toBe('small again');
});

test('a second Finalize, a late save and a late delete leave the submission as it is', async () => {
  const workspace = await open();
  const draft = newDraft();
  await workspace.drafts.save(draft);
  await Promise.all(['First', 'Second'].map((name) => finalize(workspace, draft, { name }, 0)));

  const refused = { code: 'already_finalized' };
  await expect(workspace.drafts.save(draft)).rejects.toMatchObject(refused);
  const { drafts, submissions } = await open();
  await expect(drafts.save(draft)).rejects.toMatchObject(refused);
  await expect(drafts.remove(draft.id)).rejects.toMatchObject(refused);
  expect([drafts.list().length, (await submissions.list()).length]).toEqual([0, 1]);
  expect(await submissions.lastAnswers(survey_id)).toEqual({ name: 'First' });
});

test('neither opening nor listing reads each synced record', async () => {
  const workspace = await open();
  for (let count = 0; count < 100; count += 1) {
    const draft = newDraft();
    await finalize(workspace, draft, {}, 0);
    const record = await workspace.submissions.read(draft.id);
    await workspace.submissions.markSynced([{ record, receipt: record }]);
  }
  await workspace.submissions.list();
  calls = [];
  expect(await (await open()).submissions.list()).toHaveLength(100);
  expect(calls.length).toBeLessThan(15);
});

test.each([
  ['right', { server: '2026-03-01', device: '2026-03-01' }, '2026-03-20', false],
  ['reset by a flat battery', { server: '2026-03-01', device: '2026-03-01' }, '1970-01-01', true],
  [
    'ahead since before sign-in',
    { server: '2026-03-01', device: '2030-01-01' },
    '2030-01-02',
    true,
  ],
  ['corrected backward', { server: '2026-03-01', device: '2030-01-01' }, '2026-03-02', false],
  ['corrected forward', { server: '2026-03-01', device: '1970-01-01' }, '2026-03-02', false],
])('a clock that is %s', (_, { server, device }, now, isWrong) => {
  const accepted = { server: Date.parse(server), device: Date.parse(device) };
  expect(isClockWrong({ accepted }, Date.parse(now))).toBe(isWrong);
});
