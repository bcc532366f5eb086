import { isRecord } from '../engine/json.js';

/** Whether a field of a definition means the same when it is left out. */
export const isUnset = (value) =>
  [undefined, null, false, ''].includes(value) ||
  (isRecord(value) && Object.values(value).every(isUnset));

/** One text for all spellings of a definition, or of a part: any field order, any unset fields. */
export function canonicalText(value) {
  if (Array.isArray(value)) return `[${value.map(canonicalText)}]`;
  if (isUnset(value)) return 'null';
  if (!isRecord(value)) return JSON.stringify(value);
  const fields = Object.keys(value).filter((field) => !isUnset(value[field]));
  return `{${fields.sort().map((field) => `${JSON.stringify(field)}:${canonicalText(value[field])}`)}}`;
}

export const isSame = (a, b) => a === b || canonicalText(a) === canonicalText(b);
