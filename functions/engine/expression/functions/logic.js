import { v4 as uuid } from 'uuid';
import { keep, recall } from '../../interview/scope.js';
import { LIMITS } from '../../limits.js';
import { define } from './signature.js';

const isBlank = (value) => value === '' || (typeof value === 'number' && !Number.isFinite(value));

/** A call's first result is kept with the draft, so that reopening it draws nothing anew. */
function firstResult(cell, { name, position }, produce) {
  const note = `${name}@${position}`;
  if (recall(cell, note) === undefined) keep(cell, note, produce(note));
  return recall(cell, note) ?? '';
}

const once = (cell, call, value) =>
  firstResult(cell, call, (note) => {
    if (isBlank(value)) return undefined;
    cell.scope.state.caught.push({ cell, note });
    return value;
  });

function randomId(length) {
  if (length === undefined) return uuid();
  const wanted = Math.min(length, LIMITS.expressionLength);
  let id = '';
  // The last twelve digits of a UUID are all random.
  while (id.length < wanted) id += uuid().slice(-12);
  return id.slice(0, wanted);
}

const takesCell = { takesCell: true };

export default {
  // The evaluator runs if() itself, so that only one branch is evaluated.
  if: define('boolean value value'),
  not: define('boolean', (truth) => !truth),
  true: define('', () => true),
  false: define('', () => false),
  boolean: define('boolean', (truth) => truth),
  'boolean-from-string': define('text', (text) => text === 'true' || text === '1'),
  coalesce: define('value value value*', (...values) => values.find((one) => !isBlank(one)) ?? ''),
  once: define('value', once, takesCell),
  random: define('', (cell, call) => firstResult(cell, call, Math.random), takesCell),
  uuid: define(
    'number?',
    (cell, call, length) => firstResult(cell, call, () => randomId(length)),
    takesCell,
  ),
};
