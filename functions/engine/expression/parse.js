import { Flaw } from '../Flaw.js';
import { LIMITS } from '../limits.js';
import { checkedArguments, functionNamed, listArgument } from './calls.js';
import { parseCurrent, parsePath, parseReference } from './paths.js';
import { NAME, Scanner } from './scanner.js';

// As in ODK, a word operator needs no space after it: `. > 0 and.< 5`.
const OPERATOR = /or|and|div|mod|[<>!]=|<(?!>)|=(?![=<>])|[-+*>]/y;
const NUMBER = /(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?/y;
const QUOTED = /'[^']*'|"[^"]*"/y;
const FUNCTION_NAME = /[A-Za-z][\w:-]*(?=\s*\()/y;
const PARENTS = /(?:current\(\)\/)?\.\.(?:\/\.\.)*/y;
const ITEMS = /\/root\/item(?![\w.-])/y;
const COLUMN = new RegExp(`/${NAME}`, 'y');

// prettier-ignore
const PRECEDENCE = {
  or: 1, and: 2, '=': 3, '!=': 3, '<': 4, '<=': 4, '>': 4, '>=': 4,
  '+': 5, '-': 5, '*': 6, div: 6, mod: 6,
};

// Operators of one precedence make one flat node, so that a long sum is not a deep tree.
function parseOperations(source, depth, lowest = 1) {
  let tree = parseOperand(source, depth);
  source.operator = source.take(OPERATOR);
  while (source.operator !== null && PRECEDENCE[source.operator] >= lowest) {
    const first = source.operator;
    const tighter = PRECEDENCE[first] + 1;
    const operators = [first];
    const args = [tree, parseOperations(source, depth, tighter)];
    while (source.operator !== null && PRECEDENCE[source.operator] === PRECEDENCE[first]) {
      operators.push(source.operator);
      args.push(parseOperations(source, depth, tighter));
    }
    tree = { kind: first === 'or' || first === 'and' ? first : 'operation', operators, args };
  }
  return tree;
}

function parseOperand(source, depth) {
  if (depth > LIMITS.expressionDepth)
    source.fail('expression_too_deep', { limit: LIMITS.expressionDepth });
  if (source.next === '$') return parseReference(source);
  if (source.next === "'" || source.next === '"') {
    const quoted = source.take(QUOTED) ?? source.fail('unclosed_quote');
    return { kind: 'literal', value: quoted.slice(1, -1) };
  }
  const number = source.take(NUMBER);
  if (number !== null) return { kind: 'literal', value: Number(number) };
  if (source.skip('-')) return negate(parseOperand(source, depth + 1));
  if (source.skip('(')) return closed(source, parseOperations(source, depth + 1));

  const { position } = source;
  const name = source.next === '.' ? null : source.take(FUNCTION_NAME);
  return name === null ? parsePath(source) : parseCall(source, depth + 1, name, position);
}

const negate = (tree) =>
  typeof tree.value === 'number'
    ? { kind: 'literal', value: -tree.value }
    : { kind: 'negate', args: [tree] };

const closed = (source, parsed) => (source.skip(')') ? parsed : source.failUnexpected());

function parseCall(source, depth, name, position) {
  source.skip('(');
  if (name === 'current') return parseCurrent(closed(source, source), position);
  if (name === 'position') return parsePosition(source);
  if (name === 'instance') return parseLookup(source, depth, { name, position });
  const signature = functionNamed(source, name, position);
  const args = [];
  if (source.next !== ')') {
    do args.push(parseOperations(source, depth));
    while (source.skip(','));
  }
  const call = closed(source, { kind: 'call', name, args, position });
  return { ...call, args: checkedArguments(source, call, signature) };
}

/** `instance('list')/root/item[test]/column`, where the test reads as a choice filter does. */
function parseLookup(source, depth, call) {
  const list = listArgument(source, call, closed(source, parseOperations(source, depth)));
  if (source.take(ITEMS) === null) source.fail('bad_lookup');
  const around = { isFilter: source.isFilter, list: source.list };
  Object.assign(source, { isFilter: true, list });
  const tests = [];
  while (source.skip('[')) {
    const { position } = source;
    const test = parseOperations(source, depth);
    // In XPath a number here would mean the item at that place.
    if (!isCondition(test)) source.fail('bad_lookup', {}, position);
    tests.push(source.skip(']') ? test : source.failUnexpected());
  }
  Object.assign(source, around);
  const { position } = source;
  const column = { kind: 'column', name: source.take(COLUMN)?.slice(1) ?? 'name', position, list };
  return { kind: 'lookup', args: [list, { kind: 'and', args: tests }, column] };
}

const TESTS = ['selected', 'not', 'contains', 'starts-with', 'ends-with', 'regex', 'boolean'];
const isCondition = ({ kind, name, operators }) =>
  kind === 'call' ? TESTS.includes(name) : PRECEDENCE[operators?.[0]] < PRECEDENCE['+'];

function parsePosition(source) {
  const parents = source.take(PARENTS) ?? (source.isFilter ? null : '..');
  if (parents === null || !source.skip(')')) source.fail('needs_parent');
  return { kind: 'position', levels: parents.split('..').length - 1 };
}

/** The tree of an expression, or a Flaw. Only a choice filter can name a column. */
export function parse(text, isFilter) {
  const source = new Scanner(text, isFilter);
  try {
    const limit = LIMITS.expressionLength;
    if (text.length > limit) source.fail('expression_too_long', { limit }, limit);
    const tree = parseOperations(source, 0);
    return source.next === '' ? tree : source.failUnexpected();
  } catch (thrown) {
    if (thrown instanceof Flaw) return thrown;
    throw thrown;
  }
}

/** Gives `{ tree }` or `{ problem }`. docs/form-definition.md describes the tree. */
export function parseExpression(text, field) {
  const tree = parse(text, field === 'choice_filter');
  return tree instanceof Flaw ? { problem: tree.describe() } : { tree };
}

/** The problem in an expression's own text, or null. Its keys are checked by compileForm. */
export const checkExpression = (text, field) => parseExpression(text, field).problem ?? null;

/** The tree and everything in it, each before its own arguments. */
export function partsOf(tree) {
  const parts = [tree].concat(tree.args ?? []);
  for (let at = 1; at < parts.length; at++) if (parts[at].args) parts.push(...parts[at].args);
  return parts;
}
