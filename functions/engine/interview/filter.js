// Runs a choice filter over a list, through an index where the filter allows one.
import { evaluate, holds } from '../expression/evaluate.js';
import { OWN_COLUMNS, readColumn } from '../expression/read.js';

function readsColumn({ kind, args = [] }) {
  // The columns in a lookup are those of another list.
  if (kind === 'lookup') return false;
  for (const arg of args) if (readsColumn(arg)) return true;
  return kind === 'column';
}

/** The filter with each part that is the same for all choices worked out, and added to `inputs`. */
export function bindFilter(tree, cell, inputs) {
  if (tree.kind === 'column' || tree.kind === 'key' || tree.kind === 'list') return tree;
  if (!readsColumn(tree)) {
    inputs.push(evaluate(tree, cell));
    return { kind: 'literal', value: inputs.at(-1) };
  }
  // This one reads answers by itself, so any change may alter its result.
  if (tree.name === 'indexed-repeat') inputs.push(cell.scope.state.visits);
  const args = [];
  for (const arg of tree.args) args.push(bindFilter(arg, cell, inputs));
  return { ...tree, args };
}

function equalPositions({ operators, args }, list) {
  const column = args.find(({ kind }) => kind === 'column');
  const wanted = args.find(({ kind }) => kind === 'literal')?.value;
  const isLookup = operators.join() === '=' && column && column.name !== 'label';
  const isExact = typeof wanted === 'string' || Number.isInteger(wanted);
  return isLookup && isExact ? list.positionsOf(column.name, wanted) : null;
}

const unionOf = (found) => [...new Set(found.flat())].sort((a, b) => a - b);

/** Tests `selected(${districts}, district)` once for each district, not for each village. */
function selectedPositions(test, cell) {
  const { list } = cell.node;
  const [chosen, column] = test.args;
  const isShared = column.kind === 'column' && !OWN_COLUMNS.includes(column.name);
  if (chosen.kind !== 'literal' || !isShared) return null;
  const groups = [...list.indexOf(column.name).values()];
  return unionOf(groups.filter(([first]) => holds(test, { ...cell, choice: list.choices[first] })));
}

/** Positions, in order, among which are all that pass the test. Null stands for the whole list. */
function candidates(test, cell) {
  if (test.kind === 'operation') return equalPositions(test, cell.node.list);
  if (test.kind === 'call' && test.name === 'selected') return selectedPositions(test, cell);
  if (test.kind === 'literal') return holds(test) ? null : [];
  if (test.kind !== 'and' && test.kind !== 'or') return null;

  const found = [];
  for (const arg of test.args) found.push(candidates(arg, cell));
  if (test.kind === 'and')
    return found.filter(Boolean).sort((a, b) => a.length - b.length)[0] ?? null;
  return found.includes(null) ? null : unionOf(found);
}

export function choicesMatching(test, { node, scope }) {
  const { choices } = node.list;
  const positions = candidates(test, { node, scope });
  const likely = positions ? positions.map((position) => choices[position]) : choices;
  if (positions && test.kind === 'operation') return likely;
  return likely.filter((choice) => holds(test, { node, scope, choice }));
}

/** One column of the choices that pass a test, as if the question offered that list. */
export function lookUp({ args: [list, test, column] }, { node, scope }) {
  const bound = bindFilter(test, { node, scope, choice: null }, []);
  const found = choicesMatching(bound, { node: { ...node, list: list.target }, scope });
  return found.map((choice) => readColumn(choice, column.name, scope.state));
}
