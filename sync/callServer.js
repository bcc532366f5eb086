import { httpsCallable } from 'firebase/functions';
import { functions } from '../firebase';
import { Refusal } from '../functions/contract/refusals/index.js';
import { idToken } from './auth';
import { rethrow } from './firebaseErrors';

/**
 * Runs a server action such as 'team.invite' and gives its value. Throws the server's Refusal,
 * or an AppError with the code offline, signed_out or server_failed. With `userId` the call is
 * made as that user or not at all.
 */
export async function callServer(name, input, { userId, timeout = 70_000 } = {}) {
  const [subject, action] = name.split('.');
  // If it cannot renew the token the SDK calls without one, which would read as a sign-out.
  await idToken(userId);
  const { data } = await httpsCallable(functions, subject, { timeout })({ action, input }).catch(
    rethrow,
  );
  if (data.refusal) throw Refusal.fromJSON(data.refusal);
  return data.value;
}
