// A question with a trigger is calculated only when the answer to that other question changes.
import { toScalar } from '../expression/convert.js';
import { evaluate } from '../expression/evaluate.js';
import { read } from '../expression/read.js';
import { fitResult } from '../types/values.js';
import { commonScope, copied, keep, shownInstances } from './scope.js';
import { refresh, settle } from './settle.js';
import { isFarTooLarge, setRaw } from './size.js';

const scopesOf = (node, scope) =>
  scope.level === node.level
    ? [scope]
    : shownInstances(node.level.chain[scope.level.depth + 1].repeat, scope).flatMap((instance) =>
        scopesOf(node, instance),
      );

/** Sets the cell to its calculation, or clears it if it has none. */
function recalculate(cell) {
  const { node, scope } = cell;
  const result = node.onTrigger ? toScalar(evaluate(node.onTrigger.tree, cell)) : '';
  setRaw(cell, fitResult(node, result));
  keep(cell, 'chosen', undefined);
  refresh(node, scope);
  settle(scope.state);
}

/** `before` is what the edited cell read. One change can trigger the next, but each cell only once. */
export function runTriggers(edited, before) {
  const changes = [{ ...edited, before }];
  const done = new Map([[edited.node, new Set([edited.scope])]]);
  for (const change of changes) {
    if (!change.node.triggered || read(change.node, change.scope) === change.before) continue;
    for (const node of change.node.triggered) {
      if (!done.has(node)) done.set(node, new Set());
      for (const scope of scopesOf(node, commonScope(node, change.scope))) {
        const cell = { node, scope };
        if (done.get(node).has(scope) || copied(cell) || isFarTooLarge(scope.state)) continue;
        done.get(node).add(scope);
        changes.push({ ...cell, before: read(node, scope) });
        recalculate(cell);
      }
    }
  }
}
