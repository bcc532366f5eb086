import { FUNCTIONS } from '../expression/functions/index.js';
import { NAME } from '../expression/scanner.js';
import { isText } from '../json.js';
import { LIMITS } from '../limits.js';

/** Fields that hold text by language. */
export const TEXT_FIELDS = ['label', 'hint', 'guidance_hint', 'required_msg', 'constraint_msg'];

/** Fields that can hold an expression. */
export const EXPRESSION_FIELDS = [
  'relevant',
  'required',
  'read_only',
  'constraint',
  'calculation',
  'trigger',
  'default',
  'choice_filter',
  'repeat_count',
];

const KEY = new RegExp(`^${NAME}$`);
const CALL = /([a-z][\w:-]{0,40})\((['")]?)/g;

// Answers are objects by key, and no object can be given a `__proto__` by assignment.
export const isValidKey = (text) =>
  isText(text) && text.length <= LIMITS.nameLength && KEY.test(text) && text !== '__proto__';

/** Tells `today()` and `pulldata('a')` from a fixed default such as `bag(s)`. */
export const isComputedDefault = (text) =>
  text.includes('${') ||
  [...text.slice(0, LIMITS.expressionLength).matchAll(CALL)].some(
    ([, name, next]) => next || FUNCTIONS.has(name),
  );
