// Keeps a running total of an interview's bytes, so that the limit is met at the moment of entry.
import { Flaw } from '../Flaw.js';
import { isText, jsonBytes } from '../json.js';
import { LIMITS } from '../limits.js';
import { keep, recall } from './scope.js';

// Two quotation marks, a colon and a comma.
const PUNCTUATION = 4;

export const TOO_LARGE = new Flaw('answers_too_large', { limit: LIMITS.answerBytes / 1000 });

function bytesOf({ key }, entry) {
  if (entry === undefined || entry === null || entry === '') return 0;
  return (
    key.length + PUNCTUATION + (typeof entry === 'number' ? `${entry}`.length : jsonBytes(entry))
  );
}

export const isTooLarge = (state) => state.bytes > LIMITS.answerBytes || state.starved.length > 0;

/** From here on the form adds no text of its own, which would only exhaust the memory. */
export const isFarTooLarge = (state) => state.bytes > 2 * LIMITS.answerBytes;

/** Whether this answer took the interview past the limit. */
export const isOverflowing = (cell) => isTooLarge(cell.scope.state) && recall(cell, 'overflow');

export function setRaw({ node, scope }, raw) {
  scope.state.bytes += bytesOf(node, raw) - bytesOf(node, scope.raws[node.slot]);
  scope.raws[node.slot] = raw;
}

export function noteOverflow(cell, hasGrown) {
  const isOver = isTooLarge(cell.scope.state);
  if (isOver && hasGrown) keep(cell, 'overflow', true);
  else if (!isOver && cell.scope.notes) keep(cell, 'overflow', undefined);
}

/** Counts a calculated value. Text that there is no room for stays blank until the next change. */
export function withinSize(cell, value) {
  const { node, scope } = cell;
  const { state } = scope;
  state.bytes -= bytesOf(node, scope.values[node.slot]);
  if (isFarTooLarge(state) && isText(value)) {
    state.starved.push(cell);
    return null;
  }
  state.bytes += bytesOf(node, value);
  return value;
}
