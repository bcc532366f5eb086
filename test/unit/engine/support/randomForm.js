// Random forms. A question reads only those made before it, but may stand anywhere in the tree.
// An expression is `[operator, ...operands]`, which the oracle evaluates and the engine gets as text.
import fc from 'fast-check';
import { choice, formOf, range } from './forms.js';

export const CHOICES = range(6).map((at) => choice(`${at}`, { half: `${at % 2}`, third: at % 3 }));

const TYPES = 'integer integer text dropdown multi calculate calculate group repeat repeat'.split(
  ' ',
);
const OPERATORS = ['+', '-', '*', '=', '!=', '<', '>=', 'and', 'or'];
const LOGIC = [
  'relevant',
  'required',
  'constraint',
  'calculation',
  'choice_filter',
  'repeat_count',
];

/** The random numbers behind one form and its edits. */
export const dice = fc.noBias(fc.array(fc.nat(9999), { minLength: 600, maxLength: 600 }));

export function pickerFrom(numbers) {
  let used = 0;
  return (items) => items[numbers[used++ % numbers.length] % items.length];
}

export const repeatsAround = ({ parent }) =>
  parent ? [...repeatsAround(parent), ...(parent.type === 'repeat' ? [parent] : [])] : [];

function randomOperand(pick, known) {
  if (pick(range(8)) === 0) return ['position'];
  const node = pick(known.filter(({ type }) => type !== 'group'));
  if (!node || pick([true, false, false, false])) return ['literal', pick([0, 1, 2, '', '1', 'x'])];
  if (node.type === 'repeat') return ['count', ['read', node]];
  const read = ['read', node];
  const repeat = pick(repeatsAround(node));
  if (!repeat) return pick([read, read, ['selected', read, ['literal', pick(['1', '2'])]]]);
  const number = pick([['position'], ['literal', 1], ['literal', 2]]);
  return pick([
    read,
    ['sum', read],
    ['max', read],
    ['concat', read],
    ['indexed', node, repeat, number],
  ]);
}

function randomExpression(pick, known, depth = 2) {
  const inner = () => randomExpression(pick, known, depth - 1);
  const shape = depth === 0 ? 'operand' : pick(['operand', 'operator', 'operator', 'not', 'if']);
  if (shape === 'operand') return randomOperand(pick, known);
  if (shape === 'operator') return [pick(OPERATORS), inner(), inner()];
  return shape === 'not' ? ['not', inner()] : ['if', inner(), inner(), inner()];
}

function randomFilter(pick, known) {
  if (pick([false, false, false, true]))
    return ['selected', randomOperand(pick, known), ['column', pick(['third', 'value'])]];
  const term = () => [
    pick(['=', '=', '!=', '<']),
    ['column', pick(['half', 'third', 'value'])],
    randomOperand(pick, known),
  ];
  return pick([true, false])
    ? term()
    : [pick(['and', 'or']), term(), pick([term(), randomOperand(pick, known)])];
}

function randomNode(pick, known) {
  const node = { key: `k${known.length}`, type: known.length === 0 ? 'integer' : pick(TYPES) };
  const sometimes = () => pick([false, false, true]);
  if (sometimes()) node.relevant = randomExpression(pick, known);
  if (node.type === 'repeat' && pick([false, true])) node.repeat_count = randomOperand(pick, known);
  if (node.type === 'repeat' || node.type === 'group') return { ...node, children: [] };
  if (node.type === 'calculate') return { ...node, calculation: randomExpression(pick, known) };
  if (sometimes()) node.required = randomExpression(pick, known, 1);
  if (sometimes()) node.constraint = randomExpression(pick, [...known, node]);
  if (sometimes()) node.default = '1';
  if (node.type === 'dropdown' || node.type === 'multi')
    node.choice_filter = randomFilter(pick, known);
  return node;
}

/** The nodes at the top of the form. */
export function randomForm(pick) {
  const [top, known] = [[], []];
  for (let left = pick([4, 8, 12, 16]); left > 0; left--) {
    const node = randomNode(pick, known);
    node.parent = pick([null, ...known.filter(({ children }) => children)]);
    const siblings = node.parent?.children ?? top;
    siblings.splice(pick(range(siblings.length + 1)), 0, node);
    known.push(node);
  }
  return top;
}

function write([operator, ...operands]) {
  const [first, second, third] = operands;
  if (operator === 'literal') return JSON.stringify(first);
  if (operator === 'read') return `\${${first.key}}`;
  if (operator === 'column') return first;
  if (operator === 'position') return 'position(..)';
  if (operator === 'indexed')
    return write(['indexed-repeat', ['read', first], ['read', second], third]);
  if (OPERATORS.includes(operator)) return `(${write(first)} ${operator} ${write(second)})`;
  return `${operator}(${operands.map(write).join(', ')})`;
}

const itemOf = ({ parent, children, ...node }) => ({
  ...node,
  ...Object.fromEntries(
    LOGIC.filter((field) => node[field]).map((field) => [field, write(node[field])]),
  ),
  ...(children && { type: 'group', children: children.map(itemOf) }),
  ...(node.type === 'repeat' && { repeat: true, max_repeats: 3 }),
  ...(node.choice_filter && { list: 'six' }),
});

export const definitionOf = (top) => formOf(top.map(itemOf), { lists: { six: CHOICES } });
