// A condition is `{ join, rules }`, where `join` is 'and' or 'or' and a rule is
// `{ key, operator, value }`. It is a view of an expression: only the expression is stored.
import { parseExpression, TYPES } from '../../functions/engine/index.js';
import { MEASURES } from './kinds';

/** The `key` of a rule about the question's own answer. */
export const OWN_ANSWER = '.';

const COMPARISONS = {
  is: '=',
  is_not: '!=',
  above: '>',
  at_least: '>=',
  below: '<',
  at_most: '<=',
};
const AGAINST_BLANK = { is_not: 'answered', is: 'blank' };
const PRESENCE = Object.values(AGAINST_BLANK);

export const takesValue = (operator) => !PRESENCE.includes(operator);

export function operatorsFor(type) {
  if (type === 'multi') return ['includes', 'excludes', ...PRESENCE];
  if (type === 'rank') return PRESENCE;
  if (TYPES[type].hasChoices || MEASURES[type] === 'length') return ['is', 'is_not', ...PRESENCE];
  const isOrdered = MEASURES[type] || !TYPES[type].isAsked;
  return isOrdered ? [...Object.keys(COMPARISONS), ...PRESENCE] : PRESENCE;
}

// The language has no escapes, so a text with both kinds of quote has to be put together.
function literal(value) {
  if (typeof value === 'number') return String(value);
  if (!value.includes("'")) return `'${value}'`;
  return value.includes('"') ? `concat('${value.replaceAll("'", `', "'", '`)}')` : `"${value}"`;
}

function ruleText({ key, operator, value }) {
  const subject = key === OWN_ANSWER ? key : `\${${key}}`;
  if (operator === 'includes') return `selected(${subject}, ${literal(value)})`;
  if (operator === 'excludes') return `not(selected(${subject}, ${literal(value)}))`;
  if (operator === 'answered') return `${subject} != ''`;
  if (operator === 'blank') return `${subject} = ''`;
  return `${subject} ${COMPARISONS[operator]} ${literal(value)}`;
}

export const conditionText = ({ join, rules }) => rules.map(ruleText).join(` ${join} `);

function ruleOf({ kind, name, operators, args = [] }) {
  if (name === 'not') {
    const inner = ruleOf(args[0]);
    return inner?.operator === 'includes' ? { ...inner, operator: 'excludes' } : null;
  }
  const [subject, { value } = {}] = args;
  const key = { reference: subject?.key, self: OWN_ANSWER }[subject?.kind];
  if (args.length !== 2 || !key || value === undefined) return null;
  if (kind === 'call') return name === 'selected' ? { key, operator: 'includes', value } : null;
  const operator = Object.keys(COMPARISONS).find((word) => COMPARISONS[word] === operators[0]);
  return (
    operator && { key, operator: (value === '' && AGAINST_BLANK[operator]) || operator, value }
  );
}

/** The expression as a condition, or null if it is more than rules can say. */
export function conditionOf(text) {
  if (!text.trim()) return { join: 'and', rules: [] };
  const { tree } = parseExpression(text);
  if (!tree) return null;
  const isJoined = tree.kind === 'and' || tree.kind === 'or';
  const rules = (isJoined ? tree.args : [tree]).map(ruleOf);
  return rules.every(Boolean) ? { join: isJoined ? tree.kind : 'and', rules } : null;
}
