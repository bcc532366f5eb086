// A scope holds the answers of the form's top or of one repeat instance, in arrays by slot.
// A cell, `{ node, scope }`, is one question or container in one of them.

export function createScope(state, level, parent, index) {
  const { nodes } = level;
  return {
    state,
    level,
    parent,
    index,
    // False for an instance of a hidden repeat, or one past its repeat_count.
    isShown: parent === null,
    isDiscarded: false,
    // What was entered, shown or not. A repeat has its instances here.
    raws: nodes.map((node) => (node.inner ? [] : undefined)),
    // What counts as the answer. A repeat has its number of shown instances here.
    values: new Array(nodes.length).fill(null),
    shown: new Array(nodes.length).fill(false),
    notes: null,
    offers: null,
    visit: 0,
  };
}

export const shownInstances = (repeat, scope) =>
  scope.raws[repeat.slot].slice(0, scope.values[repeat.slot] ?? 0);

/** The innermost of this scope and those around it that has the node in it, at any depth. */
export function commonScope(node, from) {
  let scope = from;
  while (node.level.chain[scope.level.depth] !== scope.level) scope = scope.parent;
  return scope;
}

// A note is a fact about a cell that cannot be worked out from the answers, and is saved with them.

export const recall = ({ node, scope }, note) => scope.notes?.[`${node.key} ${note}`];

export function keep({ node, scope }, note, value) {
  if (value !== undefined) (scope.notes ??= {})[`${node.key} ${note}`] = value;
  else if (scope.notes) delete scope.notes[`${node.key} ${note}`];
}

/** Whether the cell holds an entity's baseline. For a repeat, how many instances came from it. */
export const copied = (cell) => (cell.scope.notes ? (recall(cell, 'copied') ?? 0) : 0);
