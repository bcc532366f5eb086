import { toBoolean, toList, toNumber, toScalar, toText } from './convert.js';
import { FUNCTIONS } from './functions/index.js';
import { kindOfArgument } from './functions/signature.js';
import { operate } from './operators.js';
import { positionOf, read, readColumn, readLastSaved } from './read.js';

const CONVERTERS = {
  text: toText,
  number: toNumber,
  boolean: toBoolean,
  value: toScalar,
  list: toList,
  any: (operand) => operand,
};

function call(tree, cell) {
  const { name, args } = tree;
  if (name === 'if') return evaluate(args[holds(args[0], cell) ? 1 : 2], cell);

  const signature = FUNCTIONS.get(name);
  const values = signature.takesCell ? [cell, tree] : [];
  for (let at = 0; at < args.length; at++) {
    const convert = CONVERTERS[kindOfArgument(signature, at)];
    values.push(convert ? convert(evaluate(args[at], cell)) : args[at].target);
  }
  return signature.run(...values);
}

/** The operand that a tree gives in a cell: `{ node, scope }`, with a `choice` for a filter. */
export function evaluate(tree, cell) {
  switch (tree.kind) {
    case 'literal':
      return tree.value;
    case 'reference':
      return read(tree.target, cell.scope);
    case 'operation': {
      const { operators, args } = tree;
      let result = evaluate(args[0], cell);
      for (let at = 1; at < args.length; at++)
        result = operate(operators[at - 1], result, evaluate(args[at], cell));
      return result;
    }
    case 'and':
    case 'or': {
      const decisive = tree.kind === 'or';
      for (const arg of tree.args) if (holds(arg, cell) === decisive) return decisive;
      return !decisive;
    }
    case 'call':
      return call(tree, cell);
    case 'column':
      return readColumn(cell.choice, tree.name, cell.scope.state);
    case 'self':
      return read(cell.node, cell.scope);
    case 'negate':
      return -toNumber(evaluate(tree.args[0], cell));
    case 'position':
      return positionOf(cell, tree.levels);
    case 'lookup':
      return cell.scope.state.lookUp(tree, cell);
    default:
      return readLastSaved(tree.target, cell.scope.state);
  }
}

export function holds(tree, cell) {
  const result = evaluate(tree, cell);
  return typeof result === 'boolean' ? result : toBoolean(result);
}
