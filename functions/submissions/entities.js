import { FieldValue } from 'firebase-admin/firestore';
import { unpackDefinition } from '../contract/packedDefinition.js';
import { docRef, serverTime } from '../core/database.js';
import { baselineIn, mediaIn } from '../engine/index.js';
import { groupsOf, increments } from './groups.js';

const FORMAT = 1;

function readVisits(writes) {
  return groupsOf(writes, ({ facts }) => facts.version).flatMap(([version, group]) => {
    const definition = unpackDefinition(version.definition);
    return group.map(({ record, document, facts }) => ({
      baseline: baselineIn(definition, JSON.parse(document.answers)).baseline,
      record,
      definition,
      document,
      snapshot: facts.entitySnapshot,
    }));
  });
}

// Whoever is assigned may see a baseline's files, since a follow-up shows them.
function shareMedia(batch, { definition, document }, baseline) {
  const inBaseline = new Set(mediaIn(definition, baseline).map(({ id }) => id));
  for (const { id } of document.media) {
    if (inBaseline.has(id)) batch.update(docRef('media', id), { baseline: true });
  }
}

const visitTime = ({ document }) =>
  document.flags.includes('clock') ? Date.now() : Date.parse(document.finalized_at);

/** The first visit's answers are the baseline. Another visit adds only those that it lacks. */
function mergeBaselines(stored, visits, first) {
  const merged = visits.reduce((known, { baseline }) => ({ ...baseline, ...known }), stored);
  return { ...merged, ...first?.baseline };
}

function mergeIntoEntity(batch, snapshot, visits) {
  const stored = snapshot.data();
  const { org_id, survey_id, entity_id: id } = visits[0].document;
  const first = visits.find(({ document }) => document.id === id);

  const knownText = stored?.baseline ?? stored?.early_answers ?? '{}';
  const baseline = mergeBaselines(JSON.parse(knownText), visits, first);
  const text = JSON.stringify(baseline);
  for (const visit of visits) shareMedia(batch, visit, baseline);

  const times = [...visits.map(visitTime), ...(stored ? [Date.parse(stored.last_visit_at)] : [])];
  const counted = {
    ...{ format: FORMAT, org_id, survey_id, id },
    visit_count: FieldValue.increment(visits.length),
    ledgers: increments(visits, 'ledger_id'),
    last_visit_at: new Date(Math.max(...times)).toISOString(),
    updated_at: serverTime(),
  };
  if (first || text !== knownText) {
    const { label, lat, lon } = first?.document ?? {};
    // Until its first visit has arrived an entity has no `baseline`, and so is not listed.
    const isListed = first || stored?.baseline;
    const fields = {
      ...(isListed ? { baseline: text, early_answers: null } : { early_answers: text }),
      ...(first && { label, lat, lon }),
    };
    // The new text builds on what was read, so the commit must fail if that has changed.
    if (stored) batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
    else batch.create(snapshot.ref, fields);
  }
  batch.set(snapshot.ref, counted, { merge: true });
}

/** Adds new submissions to their entities. A baseline and its visits may come in either order. */
export function mergeVisits(batch, writes) {
  for (const [snapshot, visits] of groupsOf(readVisits(writes), (visit) => visit.snapshot))
    mergeIntoEntity(batch, snapshot, visits);
}
