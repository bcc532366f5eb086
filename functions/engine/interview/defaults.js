// What a new interview or a new repeat instance starts with.
import { toScalar } from '../expression/convert.js';
import { evaluate } from '../expression/evaluate.js';
import { isMissing } from '../json.js';
import { fitResult } from '../types/values.js';
import { copied } from './scope.js';
import { isFarTooLarge, setRaw } from './size.js';

function setDefault(cell, result) {
  if (isMissing(result) || isFarTooLarge(cell.scope.state)) return;
  setRaw(cell, fitResult(cell.node, result) ?? undefined);
}

/** Computed defaults wait until what they may read has been worked out. */
export function applyDefaults(scope) {
  const { state } = scope;
  for (const node of scope.level.nodes) {
    const { type, question } = node;
    if (!type || node.calculation) continue;
    if (type.atStart) setDefault({ node, scope }, type.atStart(state));
    else if (node.initial) state.dueDefaults.push({ node, scope });
    else if (question.default !== undefined) setDefault({ node, scope }, question.default);
  }
}

export function applyComputedDefault(cell) {
  const { node, scope } = cell;
  if (scope.isDiscarded || copied(cell) || isFarTooLarge(scope.state)) return;
  setDefault(cell, toScalar(evaluate(node.initial.tree, cell)));
  scope.state.agenda.add(node, scope);
}
