import { plainFigures } from '../../functions/engine/digits.js';
import { isNo, isYes, straightenQuotes } from './cells.js';

const text = (cell, { textOf }) => textOf(cell);
const condition = (cell) => (isNo(cell) ? undefined : isYes(cell) || straightenQuotes(cell));
const expression = (cell) =>
  isYes(cell) || isNo(cell) ? `${isYes(cell)}()` : straightenQuotes(cell);
const fixedOrComputed = (cell) => (/\$\{|\w\(/.test(cell) ? straightenQuotes(cell) : cell);

/** A bound may be a date. Other text is passed on too, for the engine to refuse by name. */
export function numberOrText(cell) {
  const plain = plainFigures(cell);
  return /^-?\d*\.?\d+$/.test(plain) ? Number(plain) : plain;
}

/** The survey sheet's columns that become a field of the node: [column, field, how to read it]. */
const FIELDS = [
  ['label', 'label', text],
  ['hint', 'hint', text],
  ['guidance_hint', 'guidance_hint', text],
  ['required', 'required', condition],
  ['required_message', 'required_msg', text],
  ['read_only', 'read_only', condition],
  ['relevant', 'relevant', expression],
  ['constraint', 'constraint', expression],
  ['constraint_message', 'constraint_msg', text],
  ['calculation', 'calculation', expression],
  ['trigger', 'trigger', String],
  ['default', 'default', fixedOrComputed],
  ['choice_filter', 'choice_filter', straightenQuotes],
  ['repeat_count', 'repeat_count', straightenQuotes],
  ['min', 'min', numberOrText],
  ['max', 'max', numberOrText],
  ['max_repeats', 'max_repeats', numberOrText],
  ['baseline', 'baseline', (cell) => isYes(cell) || undefined],
];

export const FIELD_COLUMNS = FIELDS.map(([column]) => column);

export const columnOfField = (wanted) =>
  wanted === 'key' ? 'name' : FIELDS.find(([, field]) => field === wanted)?.[0];

export const readFields = ({ cells }, context) =>
  Object.fromEntries(
    FIELDS.filter(([column]) => cells.has(column)).map(([column, field, read]) => [
      field,
      read(cells.get(column), context),
    ]),
  );
