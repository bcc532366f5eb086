import { Refusal } from '../contract/refusals/index.js';
import { readFacts } from './facts.js';
import { parseRecord } from './parseRecord.js';
import { commitWrites, isConflict } from './writes.js';

// Each conflict means that another call got through, so this many may race for one entity.
const TRIES = 25;

function failure(id, error) {
  if (error instanceof Refusal) return { id, refusal: error.toJSON() };
  console.error(`Record ${id} could not be stored.`, error);
  return { id, failed: true };
}

function planWrite(item, facts, { decide }) {
  const { record } = item;
  const write = decide(record, facts);
  if (!write) return null;
  if (!facts.survey) throw new Refusal('survey_not_found');
  if (!facts.version) throw new Refusal('unknown_version', { version: record.version });
  const [missing] = facts.incompleteMedia;
  if (missing) throw new Refusal('media_incomplete', { question: missing.question_key });
  return { ...item, facts, write };
}

async function storeTogether(items, policy) {
  const allFacts = await readFacts(items);
  const writes = [];
  const results = items.map((item, index) => {
    const { id, hash } = item.record;
    try {
      const planned = planWrite(item, allFacts[index], policy);
      if (planned) writes.push(planned);
      const syncedAt = allFacts[index].stored?.synced_at.toDate() ?? new Date();
      return { id, hash, synced_at: syncedAt.toISOString(), created: planned?.write === 'create' };
    } catch (error) {
      return failure(id, error);
    }
  });
  if (writes.length) await commitWrites(writes, policy.alsoWrite);
  return results;
}

async function storeAlone(item, policy, tries = TRIES) {
  try {
    return (await storeTogether([item], policy))[0];
  } catch (error) {
    if (isConflict(error) && tries > 1) return storeAlone(item, policy, tries - 1);
    return failure(item.record.id, error);
  }
}

async function storeOneByOne(items, policy) {
  const results = [];
  for (const item of items) results.push(await storeAlone(item, policy));
  return results;
}

// When a shared commit fails, going one by one finds the record at fault and spares the others.
function storeAll(items, policy) {
  const ids = new Set(items.map(({ record }) => record.id));
  if (items.length < 2 || ids.size < items.length) return storeOneByOne(items, policy);
  return storeTogether(items, policy).catch(() => storeOneByOne(items, policy));
}

/**
 * Stores records, and gives for each in order its receipt `{ id, hash, synced_at, created }`,
 * `{ id, refusal }` or `{ id, failed }`. The policy's functions may throw a Refusal:
 *
 * - `credit(record)` gives the document's `member_id`, and any other fields to add.
 * - `decide(record, { stored, survey, assignment })` gives 'create', 'replace', 'addToHistory',
 *   or null to acknowledge the record and write nothing.
 * - `alsoWrite(batch, records)`, if present, adds to each commit.
 */
export async function storeRecords(inputs, policy) {
  const admitted = await Promise.all(
    inputs.map(async (input) => {
      try {
        const record = parseRecord(input);
        return { record, credit: await policy.credit(record) };
      } catch (error) {
        return { result: failure(input?.id ?? null, error) };
      }
    }),
  );
  const items = admitted.filter(({ record }) => record);
  const results = await storeAll(items, policy);
  return admitted.map((item) => item.result ?? results[items.indexOf(item)]);
}
