import { z } from 'zod';
import { Refusal } from '../contract/refusals/index.js';
import { LIMITS } from '../engine/limits.js';

export const id = z.uuid();
export const name = z.string().trim().min(1).max(LIMITS.nameLength);

export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal('bad_request', { detail: `${path.join('.')}: ${message}` });
}
