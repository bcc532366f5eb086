// What counts as the answer to a shown question.
import { toScalar, toText } from '../expression/convert.js';
import { evaluate } from '../expression/evaluate.js';
import { Flaw } from '../Flaw.js';
import { fitResult, parseEntry } from '../types/values.js';
import { keepOffered, offeredAt } from './offers.js';
import { copied, keep, recall } from './scope.js';

const resultAt = (cell) => toScalar(evaluate(cell.node.calculation.tree, cell));

/** An answer typed over a calculation stands for as long as that gives the same result. */
export const noteOverruled = (cell) => keep(cell, 'overruled', toText(resultAt(cell)));

export function isCalculated(cell) {
  const { node, scope } = cell;
  if (node.calculation === null || copied(cell)) return false;
  if (scope.raws[node.slot] === undefined) return true;
  // The passing of time is no reason to replace what someone typed.
  return !node.calculation.isVolatile && recall(cell, 'overruled') !== toText(resultAt(cell));
}

function narrowed(cell, chosen) {
  const { filter, isFilterCircular, type } = cell.node;
  if (isFilterCircular) return chosen;
  const offered = filter ? keepOffered(cell, chosen) : chosen;
  return type.takesAll && offered ? (incompleteRank(cell, offered) ?? offered) : offered;
}

export function incompleteRank(cell, ranked) {
  const values = new Set(ranked);
  const isComplete = offeredAt(cell).every(({ value }) => values.has(value));
  return isComplete ? null : new Flaw('rank_incomplete');
}

/** The value, null for a blank, or a Flaw for what is not of the question's type. */
export function parsedAt(cell) {
  const { node, scope } = cell;
  if (node.isBaseline && copied(cell)) return scope.raws[node.slot];
  const parsed =
    node.calculation && isCalculated(cell)
      ? fitResult(node, resultAt(cell))
      : parseEntry(node, scope.raws[node.slot]);
  return node.list && parsed !== null && !(parsed instanceof Flaw)
    ? narrowed(cell, parsed)
    : parsed;
}
