import { hash } from 'node:crypto';
import { z } from 'zod';
import { Refusal } from '../contract/refusals/index.js';
import { recordContent } from '../contract/submissionRecord.js';
import { id, parseInput } from '../core/inputs.js';
import { LIMITS } from '../engine/limits.js';

const sha256 = z.hash('sha256');

// A wrong clock may give any year, so this asks only that it can be read.
const moment = z
  .string()
  .max(40)
  .refine((text) => !Number.isNaN(Date.parse(text)), 'not a date and time');

function isJsonObject(text) {
  try {
    JSON.parse(text);
    return text.startsWith('{');
  } catch {
    return false;
  }
}

const schema = z.object({
  id,
  org_id: id,
  survey_id: id,
  version: z.int().min(1),
  entity_id: id.nullable(),
  owner_id: z.string().min(1).max(128),
  ledger_id: id,
  label: z.string().max(LIMITS.nameLength),
  answers: z
    .string()
    .refine(
      (text) => Buffer.byteLength(text) <= LIMITS.answerBytes,
      `more than ${LIMITS.answerBytes} bytes`,
    )
    .refine(isJsonObject, 'not a JSON object'),
  media: z.array(
    z.object({
      id,
      mime: z.string().max(LIMITS.nameLength),
      bytes: z.int().min(0),
      sha256,
      question_key: z.string(),
    }),
  ),
  location: z
    .object({ lat: z.number(), lon: z.number(), accuracy_m: z.number().nullable() })
    .nullable(),
  started_at: moment,
  finalized_at: moment,
  hash: sha256,
});

/** Checks a record's shape, size and hash. What its answers say is never a reason to refuse it. */
export function parseRecord(input) {
  const record = parseInput(schema, input);
  if (hash('sha256', recordContent(record)) !== record.hash) throw new Refusal('record_altered');
  return record;
}
