import { useCallback } from 'react';
import { memberDocId } from '../functions/contract/ids.js';
import { readDoc, watchDoc, watchDocs } from '../sync/database';
import { watchChanges } from '../sync/watchChanges';
import { AppError } from '../utils/AppError';
import { useOnline } from './connection';
import { getSession } from './session';
import { useSubscription } from './useLoad';

// Once it denies a listener, the emulator holds back the others' news until the next read. That
// news is the new role or the removal that caused the denial.
const catchingUp = (onError) => (error) => {
  onError(error);
  const session = getSession();
  if (error.code === 'denied' && session?.org_id)
    readDoc('members', memberDocId(session.org_id, session.user.id)).catch(onError);
};

const OFFLINE = new AppError('offline');

// Offline, a listener waits in silence, and carries on by itself when the connection returns.
function useLive(subscribe) {
  const state = useSubscription(subscribe);
  return !useOnline() && state.loading ? { ...state, loading: false, error: OFFLINE } : state;
}

/** A Firestore document, kept current, as `{ data, error, loading, retry }`. */
export function useLiveDoc(collection, id) {
  return useLive(
    useCallback(
      (onData, onError) => watchDoc(collection, id, onData, catchingUp(onError)),
      [collection, id],
    ),
  );
}

/** The same for the documents of a query, which must be memoized. */
export function useLiveDocs(query) {
  return useLive(
    useCallback((onData, onError) => watchDocs(query, onData, catchingUp(onError)), [query]),
  );
}

/** `useLiveDocs` by way of `watchChanges`, for a long list. It waits while there is no `query`. */
export function useLongList(query, stampField) {
  return useLive(
    useCallback(
      (onData, onError) =>
        query ? watchChanges(query, stampField, onData, catchingUp(onError)) : undefined,
      [query, stampField],
    ),
  );
}
