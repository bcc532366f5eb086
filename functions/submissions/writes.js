import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { CLOCK_TOLERANCE_MS } from '../contract/clock.js';
import { countDocId } from '../contract/ids.js';
import { db, docRef, serverTime } from '../core/database.js';
import { mergeVisits } from './entities.js';
import { groupsOf, increments } from './groups.js';

const FORMAT = 1;

function hasWrongClock({ started_at, finalized_at }, version) {
  const earliest = version.published_at.toMillis() - CLOCK_TOLERANCE_MS;
  const latest = Date.now() + CLOCK_TOLERANCE_MS;
  const [started, finalized] = [started_at, finalized_at].map(Date.parse);
  const isImpossible = (moment) => moment < earliest || moment > latest;
  return [started, finalized].some(isImpossible) || finalized < started - CLOCK_TOLERANCE_MS;
}

function documentOf({ record, credit, facts }) {
  const { location, ledger_id, ...fields } = record;
  return {
    ...fields,
    ...credit,
    ...(location ?? { lat: null, lon: null, accuracy_m: null }),
    format: FORMAT,
    entity_id: facts.survey.is_monitoring ? record.entity_id : null,
    flags: hasWrongClock(record, facts.version) ? ['clock'] : [],
    synced_at: serverTime(),
  };
}

const historyRef = ({ id, hash }) => docRef(`submissions/${id}/history`, hash);

const WRITES = {
  // create() fails if the id has arrived meanwhile, and takes the counts in its commit with it.
  create: (batch, document) => batch.create(docRef('submissions', document.id), document),

  addToHistory: (batch, document) => batch.set(historyRef(document), document),

  replace(batch, document, { stored, storedAt }) {
    if (stored.hash !== document.hash) batch.set(historyRef(stored), stored);
    batch.update(
      docRef('submissions', document.id),
      { ...document, synced_at: stored.synced_at, recovered_by: FieldValue.delete() },
      { lastUpdateTime: storedAt },
    );
  },
};

// A count for each member, so that the devices on one survey never wait for each other.
function addCounts(batch, created) {
  const idOf = ({ document }) => countDocId(document.survey_id, document.member_id);
  for (const [docId, writes] of groupsOf(created, idOf)) {
    const { org_id, survey_id, member_id, owner_id } = writes[0].document;
    const counts = {
      total: FieldValue.increment(writes.length),
      versions: increments(writes, 'version'),
      ledgers: increments(writes, 'ledger_id'),
    };
    batch.set(
      docRef('counts', docId),
      { format: FORMAT, org_id, survey_id, member_id, owner_id, ...counts },
      { merge: true },
    );
  }
}

/** Writes the records, their counts and their entities in one commit. */
export function commitWrites(planned, alsoWrite) {
  const batch = db.batch();
  const writes = planned.map((write) => ({ ...write, document: documentOf(write) }));
  for (const { write, document, facts } of writes) WRITES[write](batch, document, facts);
  const created = writes.filter(({ write }) => write === 'create');
  addCounts(batch, created);
  const visits = created.filter(({ document }) => document.entity_id);
  mergeVisits(batch, visits);
  const records = writes.map(({ record }) => record);
  alsoWrite?.(batch, records);
  return batch.commit();
}

/** Whether a commit failed because another call changed what it had read. */
export const isConflict = ({ code }) =>
  [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED].includes(code);
