import { simulatedPhone } from '../../support/device/simulatedPhone.js';
import { checkServer, checkSettled } from './checks.js';
import { EVENTS, signIn } from './events.js';
import { seededRandom } from './random.js';
import { newWorld } from './world.js';

const LENGTH = 36;
const NAMES = Object.entries(EVENTS).flatMap(([name, [weight]]) => Array(weight).fill(name));

async function settle(scene, user) {
  const { phone, world } = scene;
  const drain = () =>
    phone.link.drain(({ kind }) => void (kind === 'submit' && world.countsMayChange()));
  await signIn(scene, user);
  await phone.sync.retry(() => true);
  await drain();
}

async function play(scene) {
  const { phone, random, world, log } = scene;
  for (const user of world.users) {
    // Now and then a user sets out before their forms have arrived.
    await (random.chance(0.9) ? settle : signIn)(scene, user);
  }

  for (let step = 0; step < LENGTH; step += 1) {
    if (!phone.isAlive()) {
      log.push('restart');
      await signIn(scene, phone.user);
    }
    const name = random.pick(NAMES);
    log.push(name);
    await EVENTS[name][1](scene);
  }

  Object.assign(phone, { writesUntilDeath: Infinity, writesUntilFull: Infinity });
  for (const user of world.users) {
    await settle(scene, user);
    await checkSettled(scene);
  }
  return checkServer(scene);
}

/** Plays the schedule that a seed stands for, and throws if any answer is lost, doubled or leaked. */
export async function runSchedule(seed, code, pattern) {
  const random = seededRandom(seed);
  const world = await newWorld(pattern);
  // Each use of the disk takes its own time, so that the user's writes and sync's interleave.
  async function pause() {
    for (let turns = random.below(8); turns > 0; turns -= 1) await undefined;
  }
  const phone = simulatedPhone(code, world.org_id, { database: world.database, pause });
  const faultRate = random.pick([0.1, 0.3, 0.6]);
  const log = [];
  try {
    const scene = { code, world, phone, random, faultRate, log, interviews: [], photos: new Map() };
    return { ...(await play(scene)), log };
  } catch (cause) {
    const replay = `SEED=${seed} RUNS=1 npm test -- faults schedules`;
    throw new Error(`Seed ${seed}: ${cause.message}\n${log.join(' ')}\nReplay: ${replay}`, {
      cause,
    });
  } finally {
    phone.kill();
  }
}
