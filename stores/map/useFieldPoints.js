import { useCallback, useMemo } from 'react';
import { hasPlace } from '../../map/geo';
import { useField } from '../field';
import { followField } from '../followField';
import { useSubscription } from '../useLoad';

const recordPoint = ({ id, survey_id, label, location, status, finalized_at, updated_at }) => ({
  ...{ id, survey_id, label, lat: location?.lat, lon: location?.lon },
  kind: status ?? 'draft',
  time: finalized_at ?? updated_at,
});

async function storedPoints({ submissions, entities, forms }) {
  const entityPoints = async ({ survey_id }) =>
    (await entities.list(survey_id)).map((entity) =>
      Object.assign(entity, { survey_id, kind: 'entity' }),
    );
  const monitored = forms.list().filter(({ is_monitoring }) => is_monitoring);
  const [records, ...lists] = await Promise.all([
    submissions.list(),
    ...monitored.map(entityPoints),
  ]);
  return records.map(recordPoint).concat(...lists);
}

/**
 * The user's drafts and submissions and the entities, of one survey or all, as `points`. Drafts
 * change with each key pressed, so they are followed only while the screen is `active`.
 */
export function useFieldPoints({ surveyId, active }) {
  const workspace = useField((state) => state.workspace);
  const drafts = useField((state) => (active ? state.drafts : null));
  const { data, error, retry } = useSubscription(
    useCallback(
      (...listeners) =>
        followField(['outbox', 'entityChanges'], () => storedPoints(workspace), ...listeners),
      [workspace],
    ),
  );
  const points = useMemo(
    () =>
      data
        ?.concat(drafts?.map(recordPoint) ?? [])
        .filter((point) => hasPlace(point) && (!surveyId || point.survey_id === surveyId)),
    [data, drafts, surveyId],
  );
  return { points, error, retry };
}
