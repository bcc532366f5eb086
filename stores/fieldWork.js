import { AppState } from 'react-native';
import { clock } from '../device/clock';
import { files } from '../device/files';
import { holdLock } from '../device/lock';
import { records } from '../device/records';
import { countUnsent, openWorkspace, workspaceFolder } from '../models/workspace';
import { reportError } from './feedback';
import { NO_WORKSPACE, useField } from './field';
import { keepSynced } from './fieldSync';
import { followSession } from './followSession';
import { memberOf } from './session';

const STATE_BY_TOPIC = {
  forms: ({ forms }) => ({ forms: forms.list() }),
  lastSync: ({ forms }) => ({ lastSync: forms.lastSync() }),
  drafts: ({ drafts }) => ({ drafts: drafts.list() }),
  damaged: ({ damaged }) => ({ damaged: damaged.list() }),
  entities: () => ({ entityChanges: useField.getState().entityChanges + 1 }),
  queue({ submissions }) {
    const outbox = submissions.unsent();
    return { outbox, unsent: outbox.length };
  },
};

const stateOf = (workspace, topics) =>
  Object.assign({}, ...topics.map((topic) => STATE_BY_TOPIC[topic](workspace)));

async function workUntil(lost, { userId, orgId, signal, show }) {
  let isOpen = false;
  const workspace = await openWorkspace({
    ...{ storage: { files, records }, clock, userId, orgId },
    onChange: (topic) => isOpen && show(stateOf(workspace, [topic])),
    onError: reportError,
  });
  if (signal.aborted) return;
  isOpen = true;
  show({ ...NO_WORKSPACE, workspace, ...stateOf(workspace, Object.keys(STATE_BY_TOPIC)) });
  const stopSync = keepSynced(workspace);
  await lost;
  isOpen = false;
  stopSync();
  await workspace.drafts.allSaved();
}

function startWork({ session }) {
  const [userId, orgId] = [session.user.id, session.org_id];
  const folder = workspaceFolder(userId, orgId);
  const working = new AbortController();
  const { signal } = working;
  const show = (state) => signal.aborted || useField.setState(state);

  // Signing out states the unsent count in any tab.
  async function countWhileWaiting() {
    const unsent = useField.getState().takeOver && (await countUnsent(records, folder));
    if (useField.getState().takeOver) show({ unsent });
  }
  const recount = () => countWhileWaiting().catch(reportError);
  const foreground = AppState.addEventListener('change', recount);

  function onWaiting(takeOver) {
    show({ ...NO_WORKSPACE, takeOver });
    recount();
  }

  function open() {
    show(NO_WORKSPACE);
    holdLock(folder, { signal, onWaiting }, (lost) =>
      workUntil(lost, { userId, orgId, signal, show }),
    ).catch((error) => show({ ...NO_WORKSPACE, openError: { error, retry: open } }));
  }

  open();
  return () => {
    foreground.remove();
    working.abort();
    useField.setState(NO_WORKSPACE);
  };
}

/** Opens the workspace of whoever is signed in, and keeps it synced. Returns how to stop. */
export const watchFieldWork = () =>
  followSession(
    ({ session }) => (memberOf(session) ? workspaceFolder(session.user.id, session.org_id) : null),
    startWork,
  );
