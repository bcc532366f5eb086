import { Refusal } from '../contract/refusals/index.js';
import { LIMITS } from '../engine/limits.js';

export function requireSize(bytes, limit = LIMITS.exportBytes) {
  if (bytes > limit) throw new Refusal('export_too_large', { limit: Math.floor(limit / 1e6) });
}
