import { useCallback } from 'react';
import { watchResponsePoints } from '../../map/responsePoints';
import { watchDocs } from '../../sync/database';
import { callOrg } from '../callOrg';
import { useSubscription } from '../useLoad';

const server = { watchDocs, call: callOrg };

/** The responses of a memoized `selection`, kept current, those without a place too. */
export function useResponsePoints(selection) {
  return useSubscription(
    useCallback(
      (onData, onError) => watchResponsePoints(server, selection, onData, onError),
      [selection],
    ),
  );
}
