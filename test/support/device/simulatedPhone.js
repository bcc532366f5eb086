import { randomUUID } from 'node:crypto';
import { mediaKey } from '../../../functions/contract/media.js';
import { readDoc, readDocs } from '../../../functions/core/database.js';
import { fakeClock } from './fakeClock.js';
import { faultyLink, linkedServer } from './faultyLink.js';
import { interceptStorage, memoryStorage } from './memoryStorage.js';

const GROWING = ['write', 'append'];
const CHANGING = [...GROWING, 'remove', 'removeFolder'];
const never = () => new Promise(() => {});

export const DIED = Symbol('died');

/** Reads Firestore with the server's SDK, and gives bytes as the app's SDK does. */
export const emulatorDatabase = {
  readDocs,
  async readDoc(collection, id) {
    const { definition, ...fields } = await readDoc(collection, id);
    return { ...fields, ...(definition && { definition: { toUint8Array: () => definition } }) };
  },
};

/**
 * The app's real storage and sync `code` on a disk, a clock and a link that a test controls.
 * Set `writesUntilFull` or `writesUntilDeath` to fill the disk or kill the app after that many more.
 */
export function simulatedPhone(code, orgId, options = {}) {
  const { database = emulatorDatabase, steps = [], pause } = options;
  const phone = { disk: memoryStorage(), clock: fakeClock(), link: faultyLink(), switches: [] };
  Object.assign(phone, { writesUntilFull: Infinity, writesUntilDeath: Infinity, errors: [] });
  let life;

  // Nothing that a dead app began ever goes on: no call of its returns.
  function whileAlive(own, perform) {
    if (!own.isAlive) return never();
    return perform().finally(() => own.isAlive || never());
  }

  async function touchDisk(own, perform, name) {
    await pause?.();
    if (!own.isAlive) return undefined;
    if (GROWING.includes(name) && (phone.writesUntilFull -= 1) < 0) throw new Error('ENOSPC');
    const result = perform();
    if (CHANGING.includes(name) && (phone.writesUntilDeath -= 1) === 0) phone.kill();
    return result;
  }

  return Object.assign(phone, {
    isAlive: () => Boolean(life?.isAlive),

    /** The promise's value, or DIED if the app dies first. */
    unlessDead: (promise) => Promise.race([promise, life.death]),

    kill() {
      phone.writesUntilDeath = Infinity;
      if (!phone.isAlive()) return;
      life.isAlive = false;
      life.end(DIED);
      phone.sync?.stop();
    },

    /** Starts the app as this user, or if it is running, signs them in in place of the last. */
    async open(user, { status = 'active' } = {}) {
      phone.sync?.stop();
      if (!phone.isAlive()) {
        life = { isAlive: true };
        life.death = new Promise((end) => (life.end = end));
      }
      const own = life;
      const { clock, link } = phone;
      const storage = interceptStorage(phone.disk, (perform, { name }) =>
        whileAlive(own, () => touchDisk(own, perform, name)),
      );
      const onError = (error) => phone.errors.push(error);
      const workspace = await phone.unlessDead(
        code.openWorkspace({ storage, clock, userId: user.id, orgId, onChange() {}, onError }),
      );
      Object.assign(phone, { user, workspace, state: {} });
      if (workspace === DIED) return;

      const request = (details) => whileAlive(own, () => link.request(details));
      phone.sync = code.startSync({
        ...{ workspace, clock, steps, onError },
        server: linkedServer(workspace, request, database),
        member: { id: user.member_id, org_id: orgId, role: 'enumerator', status },
        onState: (changes) => Object.assign(phone.state, changes),
        onSwitch: ({ version }, previous) => phone.switches.push([previous, version]),
      });
    },

    async restart() {
      phone.kill();
      await phone.open(phone.user);
    },

    newDraft: (survey_id, fields) => ({
      id: randomUUID(),
      survey_id,
      version: phone.workspace.forms.get(survey_id).version,
      started_at: new Date(phone.clock.now()).toISOString(),
      saved: {},
      ...fields,
    }),

    capture: (draft, bytes) =>
      phone.workspace.media.put(mediaKey(draft.id, randomUUID()), { bytes, mime: 'image/jpeg' }),

    /** The draft's `saved` stands for its answers. */
    async finalize(draft) {
      await code.finalize(phone.workspace, draft, draft.saved, phone.clock.now());
      phone.sync.send();
    },
  });
}
