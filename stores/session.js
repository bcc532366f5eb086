import { create } from 'zustand';
import { sessionRecord } from '../models/session';
import { idToken, watchTokens } from '../sync/auth';
import { fetchMemberships, watchMemberships } from '../sync/memberships';
import { useConnection } from './connection';
import { reportError } from './feedback';

/**
 * The app runs from its own `session` record and never waits for Firebase. `needsPassword` means
 * that Firebase has dropped its sign-in: field work goes on, and only the server is out of reach.
 */
export const useSession = create(() => ({ session: null, needsPassword: false }));

export const getSession = () => useSession.getState().session;

/** `{ id, org_id, org_name, name, role, status }` in the chosen org, if one is chosen. */
export const memberOf = (session) =>
  session?.memberships.find(({ org_id }) => org_id === session.org_id);
export const useMember = () => useSession(({ session }) => memberOf(session));
export const useUser = () => useSession(({ session }) => session?.user);

export function saveSession(session) {
  useSession.setState({ session });
  return session ? sessionRecord.write(session) : sessionRecord.remove();
}

/** Does nothing if that user has signed out in the meantime. */
async function updateSession(userId, changes) {
  const session = getSession();
  if (session?.user.id === userId) await saveSession({ ...session, ...changes });
}

export async function restoreSession() {
  useSession.setState({ session: await sessionRecord.read() });
}

export async function refreshMemberships() {
  const { user, memberships } = getSession();
  await updateSession(user.id, { memberships: await fetchMemberships(user.id, memberships) });
}

export const acceptedNow = (issuedAt) => ({ server: issuedAt, device: Date.now() });

// These checks run again by themselves once there is a connection.
function reportUnlessOffline(error) {
  if (error.code !== 'offline') reportError(error);
}

async function followToken(holder) {
  const session = getSession();
  if (!session) return;
  if (holder?.id !== session.user.id) {
    // Another browser tab may have signed this user out.
    const stored = await sessionRecord.read();
    if (getSession() !== session) return;
    useSession.setState(
      stored?.user.id === session.user.id ? { needsPassword: true } : { session: null },
    );
    return;
  }
  useSession.setState({ needsPassword: false });
  const { issuedAt } = await holder.identify();
  if (issuedAt > session.accepted.server)
    await updateSession(holder.id, { accepted: acceptedNow(issuedAt) });
}

/** Keeps the session in step with Firebase's sign-in and the user's roles. Returns how to stop. */
export function watchSignIn() {
  let watchedId;
  let stopMemberships;
  const stopTokens = watchTokens((holder) => {
    followToken(holder).catch(reportUnlessOffline);
    if (holder?.id === watchedId) return;
    watchedId = holder?.id;
    stopMemberships?.();
    stopMemberships =
      holder &&
      watchMemberships(
        holder.id,
        () => getSession()?.memberships ?? [],
        (memberships) => updateSession(holder.id, { memberships }),
        (error) => getSession()?.user.id === holder.id && reportUnlessOffline(error),
      );
  });
  // Asking for a token renews an old one, which is how the server accepts the user again.
  const stopConnection = useConnection.subscribe(({ online }) => {
    if (online && watchedId) idToken(watchedId).catch(reportUnlessOffline);
  });
  return () => {
    stopConnection();
    stopTokens();
    stopMemberships?.();
  };
}
