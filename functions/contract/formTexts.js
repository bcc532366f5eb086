import { TEXT_FIELDS } from '../engine/index.js';
import { isRecord } from '../engine/json.js';

/** The definition without its labels, hints and messages in these languages. */
export function withoutTextsIn(definition, languages) {
  if (languages.length === 0) return definition;
  const isKept = ([language]) => !languages.includes(language);
  const strip = (field, value) =>
    TEXT_FIELDS.includes(field) && isRecord(value)
      ? Object.fromEntries(Object.entries(value).filter(isKept))
      : value;
  return JSON.parse(JSON.stringify(definition, strip));
}
