import { randomUUID } from 'node:crypto';
import { Refusal } from '../functions/contract/refusals/index.js';
import { LIMITS } from '../functions/engine/limits.js';
import { submissionRecord } from '../models/finalize.js';

const ledger_id = randomUUID();

/**
 * A record as the account's device would make it. It needs `org_id`, `survey_id`, `definition` and
 * `answers`, and takes `id`, `version`, `label`, `started_at`, `finalized_at` and `entity_id`. For
 * the first visit to an entity, pass `is_monitoring`. Upload any media first, under the same `id`.
 */
export function makeRecord(account, { org_id, definition, answers, is_monitoring, ...fields }) {
  const now = new Date().toISOString();
  const draft = { id: randomUUID(), version: 1, started_at: now, finalized_at: now, ...fields };
  const made = { org_id, owner_id: account.id, is_monitoring, definition, draft, answers };
  return { ...submissionRecord(made), ledger_id };
}

/** Sends any number of records, and throws unless each gets its receipt. */
export async function submitRecords(account, records) {
  for (let start = 0; start < records.length; start += LIMITS.batchRecords) {
    const results = await account.call('submissions.submit', {
      org_id: records[0].org_id,
      records: records.slice(start, start + LIMITS.batchRecords),
    });
    for (const { id, refusal, failed } of results) {
      if (refusal) throw Refusal.fromJSON(refusal);
      if (failed) throw new Error(`The server failed to store record ${id}.`);
    }
  }
}

/** Makes one record, sends it and gives it. */
export async function submitAnswers(account, fields) {
  const record = makeRecord(account, fields);
  await submitRecords(account, [record]);
  return record;
}
