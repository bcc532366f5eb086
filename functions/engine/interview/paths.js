// A path names the repeats around a node, each with an instance's index, and then the node.
import { createScope } from './scope.js';

const badPath = (path) => new RangeError(`The interview has nothing at ${JSON.stringify(path)}.`);

/** An instance that does not exist reads as hidden and blank, since a screen can lag a removal. */
export function cellAt(state, path) {
  const node = state.form.byKey.get(path[path.length - 1]);
  if (node === undefined || path.length !== 2 * node.level.depth + 1) throw badPath(path);
  let scope = state.root;
  for (let depth = 1; depth <= node.level.depth; depth++) {
    const level = node.level.chain[depth];
    if (path[2 * depth - 2] !== level.repeat.key) throw badPath(path);
    const index = path[2 * depth - 1];
    scope = scope.raws[level.repeat.slot][index] ?? {
      ...createScope(state, level, scope, index),
      isDiscarded: true,
    };
  }
  return { node, scope };
}

/** The cell of a question that can be changed. */
export function questionAt(state, path) {
  const cell = cellAt(state, path);
  if (cell.node.type === null || cell.scope.isDiscarded) throw badPath(path);
  return cell;
}

/** The cell of a repeat that can be changed. */
export function repeatAt(state, path) {
  const cell = cellAt(state, path);
  if (cell.node.inner === null || cell.scope.isDiscarded) throw badPath(path);
  return cell;
}

export function pathOf({ node, scope }) {
  const path = [node.key];
  for (let instance = scope; instance.parent; instance = instance.parent)
    path.unshift(instance.level.repeat.key, instance.index);
  return path;
}
