import { hashContent, recordContent } from '../functions/contract/submissionRecord.js';
import { baselineIn, locationIn, mediaIn } from '../functions/engine/index.js';
import { LIMITS } from '../functions/engine/limits.js';
import { AppError } from '../utils/AppError.js';

// Cutting must not leave half of a character behind.
const shorten = (label) => label.slice(0, LIMITS.nameLength).replace(/[\ud800-\udbff]$/, '');

/** The record that a finished interview is stored and sent as. */
export function submissionRecord({ org_id, owner_id, is_monitoring, definition, draft, answers }) {
  // A follow-up copies the baseline in, but those files belong to the visit that made them.
  const copied = new Set(mediaIn(definition, draft.baseline ?? {}).map(({ id }) => id));
  const point = locationIn(definition, answers);
  const entity_id = draft.entity_id ?? (is_monitoring ? draft.id : null);
  // Until the server has it, an entity is listed under its first visit's label.
  const entityLabel = entity_id === draft.id && baselineIn(definition, answers).label;
  const record = {
    id: draft.id,
    survey_id: draft.survey_id,
    label: shorten(entityLabel || draft.label || ''),
    org_id,
    owner_id,
    version: draft.version,
    entity_id,
    location: point && { lat: point.lat, lon: point.lon, accuracy_m: point.accuracy_m ?? null },
    started_at: draft.started_at,
    finalized_at: draft.finalized_at,
    media: mediaIn(definition, answers).filter(({ id }) => !copied.has(id)),
    answers: JSON.stringify(answers),
  };
  const content = recordContent(record);
  if (content.length > LIMITS.batchBytes)
    throw new AppError('record_too_large', { limit: LIMITS.batchBytes / 1000 });
  return { ...record, hash: hashContent(content), bytes: content.length };
}

export async function finalize(workspace, draft, answers, now) {
  const { orgId, userId, forms } = workspace;
  const record = submissionRecord({
    org_id: orgId,
    owner_id: userId,
    is_monitoring: forms.get(draft.survey_id)?.is_monitoring,
    definition: await forms.definition(draft.survey_id, draft.version),
    draft: { ...draft, finalized_at: new Date(now).toISOString() },
    answers,
  });
  await workspace.finalize(record);
}
