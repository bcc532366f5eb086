// What a random form means, worked out from scratch at every question, with none of the engine's
// code. An instance is `{ entries, outer, repeat }`, and holds only what was typed.
import { CHOICES, repeatsAround } from './randomForm.js';

const MOST_INSTANCES = 3;

const single = (value) => (Array.isArray(value) ? (value[0] ?? '') : value);
const members = (value) => [value].flat();
const truth = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));
const text = (value) => (Number.isNaN(single(value)) ? '' : String(single(value)));
const number = (value) => (single(value) === '' ? NaN : Number(single(value)));
const numbers = (value) =>
  members(value)
    .map(number)
    .filter((one) => !Number.isNaN(one));

function equal(a, b) {
  const has = (type) => typeof a === type || typeof b === type;
  const flag = (value) => truth(value) && !['0', 'false'].includes(value);
  if (has('boolean')) return flag(a) === flag(b);
  return has('number') ? number(a) === number(b) : a === b;
}

const forAny = (test) => (a, b) => {
  const [left, right] = [a, b].map((side) => (members(side).length > 0 ? members(side) : ['']));
  return left.some((one) => right.some((other) => test(one, other)));
};

const MEANINGS = {
  '+': (a, b) => number(a) + number(b),
  '-': (a, b) => number(a) - number(b),
  '*': (a, b) => number(a) * number(b),
  '=': forAny(equal),
  '!=': forAny((a, b) => !equal(a, b)),
  '<': forAny((a, b) => number(a) < number(b)),
  '>=': forAny((a, b) => number(a) >= number(b)),
  and: (a, b) => truth(a) && truth(b),
  or: (a, b) => truth(a) || truth(b),
  not: (a) => !truth(a),
  if: (test, a, b) => (truth(test) ? a : b),
  selected: (a, b) => text(a).split(' ').includes(b),
  count: (a) => a.length,
  sum: (a) => numbers(a).reduce((total, one) => total + one, 0),
  max: (a) => (numbers(a).length > 0 ? Math.max(...numbers(a)) : NaN),
  concat: (a) => members(a).map(text).join(''),
};

export const stored = (repeat, at) => (at.entries[repeat.key] ??= []);

export function append(repeat, outer) {
  if (stored(repeat, outer).length < MOST_INSTANCES)
    stored(repeat, outer).push({ entries: {}, outer, repeat });
}

export function instances(repeat, at) {
  if (!isShown(repeat, at)) return [];
  if (!repeat.repeat_count) return stored(repeat, at);
  while (stored(repeat, at).length < MOST_INSTANCES) append(repeat, at);
  return stored(repeat, at).slice(0, Math.max(number(evaluate(repeat.repeat_count, at)) || 0, 0));
}

const lineage = (at) => (at ? [...lineage(at.outer), at] : []);

function read(node, at) {
  const repeats = repeatsAround(node);
  const shared = lineage(at).filter(({ repeat }) => !repeat || repeats.includes(repeat));
  const below = repeats.slice(shared.length - 1);
  const places = below.reduce(
    (outer, repeat) => outer.flatMap((one) => instances(repeat, one)),
    shared.slice(-1),
  );
  if (node.type === 'repeat') return places.flatMap((place) => instances(node, place));
  const operandAt = (place) =>
    (node.type === 'multi' ? value(node, place)?.join(' ') : value(node, place)) ?? '';
  return below.length === 0
    ? operandAt(places[0])
    : places.filter((place) => isShown(node, place)).map(operandAt);
}

function readIndexed(node, chosen, position, at) {
  let [place] = lineage(at);
  for (const repeat of repeatsAround(node)) {
    const all = instances(repeat, place);
    place =
      repeat === chosen
        ? all[position - 1]
        : (all.find((one) => lineage(at).includes(one)) ?? all[0]);
    if (!place) return '';
  }
  return read(node, place);
}

function evaluate([operator, ...operands], at, choice) {
  const [first, second, third] = operands;
  if (operator === 'literal') return first;
  if (operator === 'read') return read(first, at);
  if (operator === 'column') return String(choice[first]);
  if (operator === 'position') return at.outer ? stored(at.repeat, at.outer).indexOf(at) + 1 : 1;
  if (operator === 'indexed') return readIndexed(first, second, evaluate(third, at), at);
  return MEANINGS[operator](...operands.map((operand) => evaluate(operand, at, choice)));
}

const passes = (expression, at, choice) => !expression || truth(evaluate(expression, at, choice));

export const isShown = ({ parent, relevant }, at) =>
  (parent?.type !== 'group' || isShown(parent, at)) && passes(relevant, at);

export const offered = (node, at) =>
  CHOICES.filter((choice) => passes(node.choice_filter, at, choice)).map((choice) => choice.value);

const entry = (node, at) => at.entries[node.key] ?? node.default ?? '';
const isMistyped = (node, at) => node.type === 'integer' && !/^\d*$/.test(entry(node, at));

export function value(node, at) {
  if (!isShown(node, at) || isMistyped(node, at)) return null;
  const given = node.calculation ? single(evaluate(node.calculation, at)) : entry(node, at);
  if (given === '' || Number.isNaN(given)) return null;
  if (node.type === 'integer' || typeof given === 'number') return Number(given) || 0;
  if (!node.choice_filter) return given;
  const onOffer = offered(node, at);
  const chosen = members(given).filter((one) => onOffer.includes(one));
  return chosen.length === 0 ? null : node.type === 'multi' ? chosen : given;
}

export function errorCode(node, at) {
  if (!isShown(node, at)) return null;
  if (isMistyped(node, at)) return 'not_whole';
  if (value(node, at) === null)
    return node.required && passes(node.required, at) ? 'required' : null;
  return passes(node.constraint, at) ? null : 'constraint';
}
