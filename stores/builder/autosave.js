import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { DraftConflict } from '../../sync/draftKeeper';
import { useConnection } from '../connection';
import { reportError } from '../feedback';

const DEVICE_PAUSE_MS = 150;
const DEVICE_LONGEST_WAIT_MS = 1000;
const SERVER_DELAY_MS = 1000;
const SERVER_RETRY_MS = 15_000;

/**
 * Saves the editor's draft to the device as it changes, and to the server when typing pauses.
 * Reports in the editor's `saving`: `{ place: 'nowhere' | 'device' | 'server', error, conflict }`.
 */
export function autosave({ store, replaceDraft }, keeper) {
  const turns = { device: pLimit(1), server: pLimit(1) };
  const timers = {};
  const failures = {};
  let saved = store.getState().draft;
  let isStopped = false;

  function report() {
    const failure = failures.device ?? failures.server;
    const savedIn = keeper.isOnServer() ? 'server' : 'device';
    store.setState(({ draft }) => ({
      saving: {
        place: draft === saved ? savedIn : 'nowhere',
        [failure instanceof DraftConflict ? 'conflict' : 'error']: failure,
      },
    }));
  }

  const attempt = (place, save) =>
    turns[place](async () => {
      failures[place] = await save().catch((error) => error);
      report();
    });

  function uploadIn(delay) {
    clearTimeout(timers.server);
    if (!isStopped) timers.server = setTimeout(toServer, delay);
  }

  async function toServer() {
    if (!useConnection.getState().online) return;
    await attempt('server', keeper.upload);
    if (['offline', 'server_failed'].includes(failures.server?.code)) uploadIn(SERVER_RETRY_MS);
  }

  function toDevice() {
    [timers.pause, timers.longest].forEach((timer) => clearTimeout(timer));
    timers.longest = null;
    return attempt('device', async () => {
      const { draft } = store.getState();
      if (draft !== saved) await keeper.save(draft);
      saved = draft;
      uploadIn(SERVER_DELAY_MS);
    });
  }

  const saveNow = () => toDevice().then(toServer);

  const leaving = AppState.addEventListener('change', saveNow);
  const stopWatchingNetwork = useConnection.subscribe(toServer);
  const stopWatchingEdits = store.subscribe(({ draft }, before) => {
    if (draft === before.draft) return;
    [timers.pause, timers.server].forEach((timer) => clearTimeout(timer));
    timers.pause = setTimeout(toDevice, DEVICE_PAUSE_MS);
    timers.longest ??= setTimeout(toDevice, DEVICE_LONGEST_WAIT_MS);
    report();
  });
  report();
  toServer();

  return {
    saveNow,

    /** Ends a conflict in favour of their draft or the one on screen. Undo brings back the other. */
    resolve({ theirs, acknowledge }, { keepMine }) {
      const mine = store.getState().draft;
      acknowledge();
      saved = failures.device = failures.server = undefined;
      replaceDraft(theirs);
      if (keepMine) replaceDraft(mine);
    },

    async stop() {
      isStopped = true;
      clearTimeout(timers.server);
      leaving.remove();
      stopWatchingNetwork();
      stopWatchingEdits();
      await toDevice();
      if (failures.device) reportError(failures.device);
      // If this fails the draft is safe on the device, and goes up when it is next opened.
      await toServer();
    },
  };
}
