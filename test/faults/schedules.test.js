import pLimit from 'p-limit';
import { loadDeviceCode } from '../support/device/deviceCode.js';
import { poolReads } from './schedule/poolReads.js';
import { runSchedule } from './schedule/runSchedule.js';
import { makePattern } from './schedule/world.js';

const SEED = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 60);
const AT_ONCE = 64;
const REPORT_EVERY = 500;

beforeAll(() => {
  poolReads();
  // The Firestore SDK takes a stack trace on each call, which Jest makes slow. A replay has them.
  if (RUNS > 1) Error.stackTraceLimit = 0;
});

test(
  `${RUNS} random schedules from seed ${SEED} lose, double and leak nothing`,
  async () => {
    if (!Number.isInteger(SEED) || !Number.isInteger(RUNS) || RUNS < 1)
      throw new Error('SEED must be a whole number, and RUNS one above zero.');
    const [code, pattern] = await Promise.all([loadDeviceCode(), makePattern()]);
    const totals = { schedules: 0, records: 0, synced: 0, photos: 0 };
    const failures = [];

    async function run(seed) {
      const result = await runSchedule(seed, code, pattern).catch(
        (error) => void failures.push(error),
      );
      totals.schedules += 1;
      for (const figure of ['records', 'synced', 'photos']) totals[figure] += result?.[figure] ?? 0;
      if (totals.schedules % REPORT_EVERY === 0 || totals.schedules === RUNS)
        process.stderr.write(`${JSON.stringify({ ...totals, failed: failures.length })}\n`);
    }

    const seeds = Array.from({ length: RUNS }, (_, index) => SEED + index);
    await pLimit(AT_ONCE).map(seeds, run);
    for (const { message } of failures) process.stderr.write(`${message.split('\n')[0]}\n`);
    if (failures.length) throw failures[0];
    expect(totals.schedules).toBe(RUNS);
  },
  120_000 + RUNS * 5000,
);
