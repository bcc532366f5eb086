export const isText = (value) => typeof value === 'string';

export const isRecord = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isMissing = (value) => value === undefined || value === null || value === '';

/** Reads a field whose name a user chose, and which may therefore be `constructor`. */
export const own = (record, name) =>
  isRecord(record) && Object.hasOwn(record, name) ? record[name] : undefined;

/** The size of the value as JSON in UTF-8. */
export function jsonBytes(value) {
  const json = JSON.stringify(value);
  return /[^ -~]/.test(json) ? new TextEncoder().encode(json).length : json.length;
}
