import { useCallback } from 'react';
import { useField } from './field';
import { useSubscription } from './useLoad';

/** A survey's entities on this device, kept current as visits are finalized and changes arrive. */
export function useEntities(surveyId) {
  const workspace = useField((state) => state.workspace);
  return useSubscription(
    useCallback(
      (onData, onError) => {
        let waiting = false;
        let listing = Promise.resolve();
        // A draining outbox changes hundreds of times, and a long list is slow to make.
        function load() {
          if (waiting) return;
          waiting = true;
          listing = listing.then(() => {
            waiting = false;
            return workspace.entities.list(surveyId).then(onData, onError);
          });
        }
        load();
        return useField.subscribe((state, before) => {
          if (state.unsent !== before.unsent || state.entityChanges !== before.entityChanges)
            load();
        });
      },
      [workspace, surveyId],
    ),
  );
}
