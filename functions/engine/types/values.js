import { Flaw } from '../Flaw.js';
import { isMissing } from '../json.js';

export const WRONG_KIND = new Flaw('wrong_kind');

/** What was entered for a question or a column, as its value, null for a blank, or a Flaw. */
export function parseEntry(asked, raw) {
  if (raw === undefined || raw === null || (typeof raw === 'string' && raw.trim() === ''))
    return null;
  return asked.type.parse(raw, asked);
}

export const unlessFlawed = (parsed) =>
  typeof parsed === 'object' && parsed instanceof Flaw ? null : parsed;

/** A result or a fixed default as the question's value. One that does not fit is a blank. */
export function fitResult(asked, result) {
  // It would name a file that the device does not have, and the record could never be sent.
  if (asked.type.isMedia) return null;
  const raw = typeof result === 'object' ? result : asked.type.fromResult(result);
  return unlessFlawed(parseEntry(asked, raw));
}

/** A `check` that holds some measure of the value to the question's `min` and `max`. */
export const bounded =
  (belowCode, aboveCode, measure, measureBound = Number) =>
  (value, { question: { min, max } }) => {
    if (!isMissing(min) && measure(value) < measureBound(min)) return new Flaw(belowCode, { min });
    if (!isMissing(max) && measure(value) > measureBound(max)) return new Flaw(aboveCode, { max });
    return null;
  };
