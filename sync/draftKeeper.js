import { v4 as uuid } from 'uuid';
import { AppError } from '../utils/AppError';

const newRecord = () => ({ copy: uuid(), count: 0, sent: { count: 0, revision: null } });
const revisionOf = (record) => record && `${record.copy}:${record.count}`;
const contentOf = ({ definition, base_version }) => ({ definition, base_version });

/** Another tab or device has saved `theirs`. Nothing replaces it until `acknowledge()`. */
export class DraftConflict extends AppError {
  constructor(theirs, acknowledge) {
    super('draft_conflict');
    this.theirs = contentOf(theirs);
    this.acknowledge = acknowledge;
  }
}

/**
 * Keeps one tab's draft on the `device` and the `server`, and never replaces what that tab has
 * not seen. A revision names the device's `copy` and the `count` of its saves, so an upload whose
 * reply was lost is still known as our own. `sent` is where the two last agreed.
 */
export function draftKeeper(device, server) {
  let held = null;
  let acknowledged;

  const isOnServer = () => !held || held.count === held.sent.count;

  function isUnseen(revision) {
    if (!held) return true;
    const [copy, count] = revision.split(':');
    const isOurs = copy === held.copy && Number(count) <= held.count;
    return !isOurs && revision !== held.sent.revision && revision !== acknowledged;
  }

  async function save(draft, serverRevision) {
    held = await device.change((stored) => {
      if (stored && revisionOf(stored) !== revisionOf(held))
        throw new DraftConflict(stored, () => (held = stored));
      const last = stored ?? held ?? newRecord();
      const count = last.count + 1;
      const sent = serverRevision ? { count, revision: serverRevision } : last.sent;
      return { ...contentOf(draft), copy: last.copy, count, sent };
    });
  }

  /** The newest draft, or null. Unsent work on the device wins, and meets any other at upload. */
  async function open() {
    held = await device.read();
    const remote = isOnServer() ? await server.read() : null;
    if (remote && isUnseen(remote.revision)) await save(remote, remote.revision);
    return held && contentOf(held);
  }

  async function upload() {
    if (isOnServer()) return;
    const sent = { count: held.count, revision: revisionOf(held) };
    const theirs = await server.replace({ ...contentOf(held), revision: sent.revision }, isUnseen);
    if (theirs) throw new DraftConflict(theirs, () => (acknowledged = theirs.revision));
    await device.change((stored) => ({ ...(stored ?? held), sent }));
    held = { ...held, sent };
  }

  return { open, save, upload, isOnServer };
}
