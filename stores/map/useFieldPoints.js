import { useEffect, useMemo, useState } from 'react';
import { hasPlace } from '../../map/geo';
import { useField } from '../field';

const recordPoint = ({ id, survey_id, label, location, status, finalized_at, updated_at }) => ({
  ...{ id, survey_id, label, lat: location?.lat, lon: location?.lon },
  kind: status ?? 'draft',
  time: finalized_at ?? updated_at,
});

async function storedPoints(workspace, forms) {
  const entityPoints = async ({ survey_id }) =>
    ((await workspace.entities?.list(survey_id)) ?? []).map((entity) => ({
      ...entity,
      survey_id,
      kind: 'entity',
    }));
  const [submissions, ...entities] = await Promise.all([
    workspace.submissions.list(),
    ...forms.filter(({ is_monitoring }) => is_monitoring).map(entityPoints),
  ]);
  return submissions.map(recordPoint).concat(...entities);
}

/**
 * The user's drafts and submissions and the entities, of one survey or all, as `{ points, error }`.
 * While `active`, they are read again when the work changes, and the last ones stay meanwhile.
 */
export function useFieldPoints({ surveyId, active }) {
  const workspace = useField((state) => state.workspace);
  const forms = useField((state) => state.forms);
  const drafts = useField((state) => (active ? state.drafts : null));
  const outbox = useField((state) => state.outbox);
  const lastSync = useField((state) => state.lastSync);
  const [{ stored, error }, setResult] = useState({});

  useEffect(() => {
    let current = active;
    const keep = (field) => (value) => current && setResult({ [field]: value });
    if (active) storedPoints(workspace, forms).then(keep('stored'), keep('error'));
    return () => void (current = false);
  }, [active, workspace, forms, outbox, lastSync]);

  const points = useMemo(
    () =>
      stored
        ?.concat(drafts?.map(recordPoint) ?? [])
        .filter((point) => hasPlace(point) && (!surveyId || point.survey_id === surveyId)),
    [stored, drafts, surveyId],
  );
  return { points, error };
}
