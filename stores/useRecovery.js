import { useState } from 'react';
import { pickFiles } from '../device/pickFiles';
import { readBackup } from '../models/backup/readBackup';
import { recoverBackup } from '../sync/recoverBackup';
import { serverMedia } from '../sync/serverMedia';
import { callOrg } from './callOrg';
import { reportError } from './feedback';
import { useSession } from './session';
import { useAction } from './useAction';

/** Checks the backup that an admin picks, and then recovers it on their word. */
export function useRecovery() {
  const { user, org_id } = useSession((state) => state.session);
  const [{ backup, outcomes }, setState] = useState({});
  const [progress, onProgress] = useState(0);

  const checking = useAction(async ([file]) => {
    if (!file) return;
    setState({});
    setState({ backup: await readBackup(file, org_id) });
  });

  const sending = useAction(async () => {
    const server = { media: serverMedia(user.id, org_id), call: callOrg, onProgress };
    setState({ backup, outcomes: await recoverBackup(backup, server) });
  });

  const pick = () => pickFiles().then(checking.run, reportError);
  return { backup, outcomes, progress, pick, checking, sending };
}
