import { callServer } from '../sync/callServer';
import { AppError } from '../utils/AppError';
import { useConnection } from './connection';
import { getSession } from './session';

/** Runs a server action in the chosen org. Offline it fails at once and queues nothing. */
export async function callOrg(name, input, options) {
  if (!useConnection.getState().online) throw new AppError('offline');
  const { user, org_id } = getSession();
  return callServer(name, { org_id, ...input }, { userId: user.id, ...options });
}
