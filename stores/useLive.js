import { useCallback } from 'react';
import { watchDoc, watchDocs } from '../sync/database';
import { useSubscription } from './useLoad';

/** A Firestore document, kept current, as `{ data, error, loading, retry }`. */
export function useLiveDoc(collection, id) {
  return useSubscription(
    useCallback((onData, onError) => watchDoc(collection, id, onData, onError), [collection, id]),
  );
}

/** The same for the documents of a query, which must be memoized. */
export function useLiveDocs(query) {
  return useSubscription(
    useCallback((onData, onError) => watchDocs(query, onData, onError), [query]),
  );
}
