import { setImmediate as afterPendingWork } from 'node:timers/promises';
import { LINK_FAULTS } from '../../support/device/faultyLink.js';
import { PHOTO_KEYS } from '../../support/device/fieldTrip.js';
import { DIED } from '../../support/device/simulatedPhone.js';
import { checkDevice } from './checks.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** Whether the user saw the action succeed. A full disk is the only failure that they may meet. */
function succeeds({ phone }, action) {
  return phone.unlessDead(action).then(
    (outcome) => outcome !== DIED,
    (error) => (error.code === 'storage_full' ? false : Promise.reject(error)),
  );
}

export async function signIn(scene, user) {
  const { phone } = scene;
  do await phone.open(user);
  while (!phone.isAlive() || (await phone.unlessDead(checkDevice(scene))) === DIED);
}

function startInterview({ phone, random, interviews }) {
  const form = random.pick(phone.workspace.forms.list().filter(({ can_start }) => can_start));
  if (!form) return undefined;
  // Either user's entity may be revisited, whether or not its baseline has been sent.
  const baselines = interviews.filter(
    ({ draft, state }) =>
      state === 'finalized' && draft.survey_id === form.survey_id && !draft.entity_id,
  );
  const entity_id =
    form.is_monitoring && random.chance(0.7) ? random.pick(baselines)?.draft.id : null;
  const draft = phone.newDraft(form.survey_id, { entity_id });
  // `possible` lists what the stored draft may hold, where null is no draft at all.
  interviews.push({ draft, user: phone.user, state: 'open', possible: [null] });
  return interviews.at(-1);
}

async function answer(scene, interview) {
  const { phone, random, photos } = scene;
  const saved = { ...interview.draft.saved, name: `ชื่อ ${random.below(1e6)}` };
  if (random.chance(0.3)) {
    const bytes = random.bytes(
      random.chance(0.02) ? 270_000 : random.pick([100, 100, 100, 20_000]),
    );
    const capturing = phone.capture(interview.draft, bytes);
    if (!(await succeeds(scene, capturing))) return false;
    const photo = await capturing;
    photos.set(photo.id, bytes);
    saved[PHOTO_KEYS[random.below(2)]] = photo;
  }
  interview.draft = { ...interview.draft, saved };
  interview.possible.push(saved);
  if (!(await succeeds(scene, phone.workspace.drafts.save(interview.draft)))) return false;
  interview.possible = [saved];
  return true;
}

async function work(scene) {
  const { phone, random, interviews } = scene;
  const open = interviews.filter(({ user, state }) => user === phone.user && state === 'open');
  const interview = (random.chance(0.7) && random.pick(open)) || startInterview(scene);
  if (!interview || !(await answer(scene, interview)) || random.chance(0.3)) return;

  if (random.chance(0.2)) phone.writesUntilDeath = 1 + random.below(5);
  if (random.chance(0.1)) phone.writesUntilFull = random.below(4);
  interview.state = 'inDoubt';
  if (await succeeds(scene, phone.finalize(interview.draft))) interview.state = 'finalized';
  else if (phone.isAlive()) interview.state = 'open';
}

async function carryRequests({ phone, random, world, faultRate, log }) {
  const { waiting, deliver } = phone.link;
  for (let count = 1 + random.below(8); count > 0; count -= 1) {
    await afterPendingWork();
    if (!waiting.length) return;
    const index = random.below(waiting.length);
    const fate = random.chance(faultRate) ? random.pick(LINK_FAULTS) : 'delivered';
    log.push(`${waiting[index].kind}:${fate}`);
    if (waiting[index].kind === 'submit') world.countsMayChange();
    await deliver(fate, index);
  }
}

/** What can happen next, and how often in relation to the others. */
export const EVENTS = {
  work: [8, work],
  network: [12, carryRequests],
  wait: [3, ({ phone, random }) => phone.clock.advance(random.pick([0.1, 0.5, 2, 10]) * MINUTE)],
  reconnect: [1, ({ phone }) => phone.sync.request()],
  retry: [
    1,
    (scene) =>
      succeeds(
        scene,
        scene.phone.sync.retry(() => true),
      ),
  ],
  clearMedia: [1, (scene) => succeeds(scene, scene.code.clearSyncedMedia(scene.phone.workspace))],
  dieNow: [1, ({ phone }) => phone.kill()],
  dieSoon: [2, ({ phone, random }) => (phone.writesUntilDeath = 1 + random.below(8))],
  fillDisk: [1, ({ phone, random }) => (phone.writesUntilFull = random.below(6))],
  freeDisk: [4, ({ phone }) => (phone.writesUntilFull = Infinity)],
  setClock: [
    1,
    ({ phone: { clock }, random }) =>
      clock.setDate(random.pick([0, clock.now() - DAY, clock.now() + 400 * DAY])),
  ],
  switchUser: [1, (scene) => signIn(scene, scene.random.pick(scene.world.users))],
  changeSurvey: [
    1,
    ({ world, random }) =>
      random.pick([world.publish, world.closeOrReopen])(random.pick(world.surveys)),
  ],
};
