import { loadDeviceCode } from '../support/device/deviceCode.js';
import { runSchedule } from './schedule/runSchedule.js';
import { makePattern } from './schedule/world.js';

const MOST_SEEDS = 60;
const AT_ONCE = 4;

const BUGS = [
  {
    name: 'marking an item synced before its receipt',
    file: 'sync/outbox.js',
    from: 'const outcomes =',
    to: 'await submissions.markSynced(records.map((r) => ({ record: r, receipt: r }))); const outcomes =',
    symptom: 'the device and the server disagree',
  },
  {
    name: "taking a captive portal's reply for a receipt",
    file: 'sync/sendRecords.js',
    from: "{ record, error: new AppError('no_receipt') }",
    to: '{ record, receipt: record }',
    symptom: 'the device and the server disagree',
  },
  {
    name: 'removing the draft before the submission is written',
    file: 'models/drafts.js',
    from: 'await writeSubmission();',
    to: 'await texts.remove(id); await writeSubmission();',
    symptom: 'a saved draft was lost',
  },
  {
    name: 'clearing media that has no receipt',
    file: 'models/storageUse.js',
    from: 'await submissions.receipt(id)',
    to: 'true',
    symptom: 'an unsent photo was lost',
  },
  {
    name: 'counting a record again after a restart',
    file: 'models/ledger.js',
    from: ' || sequence <= ledger.sequence',
    to: '',
    symptom: "Home's tally is wrong",
  },
  {
    name: 'one folder for all users',
    file: 'models/workspace.js',
    from: '${userId}/',
    to: '',
    symptom: "one user can read another's work",
  },
];

let pattern;
beforeAll(async () => {
  pattern = await makePattern();
});

test.each(BUGS)('the schedules catch $name', async (bug) => {
  const code = await loadDeviceCode(bug);
  const messages = [];
  const isCaught = () => messages.some((message) => message.includes(bug.symptom));
  const run = (seed) =>
    runSchedule(seed, code, pattern).catch(({ message }) => messages.push(message));
  for (let seed = 1; seed <= MOST_SEEDS && !isCaught(); seed += AT_ONCE)
    await Promise.all(Array.from({ length: AT_ONCE }, (_, index) => run(seed + index)));
  expect(messages).toContainEqual(expect.stringMatching(`^Seed \\d+: ${bug.symptom}`));
});

test('a seed plays the same schedule each time', async () => {
  const code = await loadDeviceCode();
  const play = () => Promise.all([1, 2, 3].map((seed) => runSchedule(seed, code, pattern)));
  expect(await play()).toEqual(await play());
});
