import { toList } from '../expression/convert.js';
import { holds } from '../expression/evaluate.js';
import { Flaw } from '../Flaw.js';
import { NOT_A_CHOICE } from '../types/choices.js';
import { countFlaw } from './instances.js';
import { keepOffered } from './offers.js';
import { commonScope, copied } from './scope.js';
import { isOverflowing, TOO_LARGE } from './size.js';
import { fillText } from './text.js';
import { incompleteRank, parsedAt } from './value.js';

const REQUIRED = new Flaw('required');
const CONSTRAINT = new Flaw('constraint');

/** As in ODK, a container that is read-only makes all in it so. */
export function isReadOnly(cell) {
  const { type, calculation, count, isBaseline } = cell.node;
  if (count || (calculation && !type.isAsked) || (isBaseline && copied(cell))) return true;
  for (let node = cell.node; node; node = node.parent) {
    if (node.readOnly && holds(node.readOnly.tree, { node, scope: commonScope(node, cell.scope) }))
      return true;
  }
  return type !== null && !type.holdsAnswer;
}

export function isRequired(cell) {
  const { required, relevant, type, question } = cell.node;
  if (required === null || !type.isAsked) return false;
  // A required note stops the interview, which can only be meant under some condition.
  if (!type.holdsAnswer && !relevant && question.required === true) return false;
  return holds(required.tree, cell);
}

function circularFilterFlaw(cell, chosen) {
  if (toList(keepOffered(cell, chosen) ?? []).length < toList(chosen).length) return NOT_A_CHOICE;
  return cell.node.type.takesAll ? incompleteRank(cell, chosen) : null;
}

/** In order: required, type, min and max, constraint. */
export function flawAt(cell) {
  const { node, scope } = cell;
  if (!scope.shown[node.slot]) return null;
  if (node.inner) return countFlaw(cell);
  if (!node.type?.isAsked || (node.isBaseline && copied(cell))) return null;

  const value = scope.values[node.slot] ?? parsedAt(cell);
  if (value === null) return isRequired(cell) ? REQUIRED : null;
  if (isOverflowing(cell)) return TOO_LARGE;
  if (value instanceof Flaw) return value;
  return (
    (node.isFilterCircular ? circularFilterFlaw(cell, value) : null) ??
    node.type.check(value, node) ??
    (node.constraint && !holds(node.constraint.tree, cell) ? CONSTRAINT : null)
  );
}

/** `custom` says that the message is the form's own, in the form's language. */
export function describeAt(cell, flaw) {
  const { required_msg, constraint_msg } = cell.node.question;
  const texts = flaw === REQUIRED ? required_msg : flaw === CONSTRAINT ? constraint_msg : null;
  const message = fillText(cell, texts)
    .map(({ text }) => text)
    .join('');
  return { ...flaw.describe(), ...(message && { message }), custom: message !== '' };
}
