import { isRecord, own } from '../engine/json.js';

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

/** Whether two values have one canonical text, found without writing it. */
export function isSame(a, b) {
  if (a === b) return true;
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((item, at) => isSame(item, b[at]));
  if (!isRecord(a) || !isRecord(b)) return isUnset(a) && isUnset(b);
  return (
    Object.keys(a).every((field) => isSame(a[field], own(b, field))) &&
    Object.keys(b).every((field) => Object.hasOwn(a, field) || isUnset(b[field]))
  );
}
