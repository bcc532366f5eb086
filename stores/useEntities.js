import { useCallback } from 'react';
import { useField } from './field';
import { followField } from './followField';
import { useSubscription } from './useLoad';

/** A survey's entities on this device, kept current as visits are finalized and changes arrive. */
export function useEntities(surveyId) {
  const workspace = useField((state) => state.workspace);
  return useSubscription(
    useCallback(
      (...listeners) =>
        followField(
          ['unsent', 'entityChanges'],
          () => workspace.entities.list(surveyId),
          ...listeners,
        ),
      [workspace, surveyId],
    ),
  );
}
