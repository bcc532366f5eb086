import { plainFigures } from '../digits.js';
import { toNumber } from '../expression/convert.js';
import { Flaw } from '../Flaw.js';
import { isMissing } from '../json.js';
import { bounded } from './values.js';

const DIGITS_ONLY = /^\d+$/;
const NUMBER = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
const COULD_BE_THOUSANDS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const ARABIC_DECIMAL_MARK = '\u066b';
const MINUS_SIGN = '\u2212';
// From here on a double drops digits.
const TOO_LARGE = 1e15;
const STEP_TOLERANCE = 1e-6;

function readNumber(raw, isWhole) {
  if (DIGITS_ONLY.test(raw)) return Number(raw);
  const text = plainFigures(raw).replace(ARABIC_DECIMAL_MARK, '.').replace(MINUS_SIGN, '-');
  if (!NUMBER.test(text)) return NaN;
  const withPoint = text.replace(',', '.');
  if (!COULD_BE_THOUSANDS.test(text)) return Number(withPoint);
  if (isWhole) return NaN;
  // The app itself shows decimals with a point, so only the comma is in doubt.
  if (text === withPoint) return Number(text);
  return new Flaw('ambiguous_number', { text, large: text.replace(',', ''), small: withPoint });
}

const checkRange = bounded('below_min', 'above_max', Number);

const numeric = (isWhole) => ({
  parse(raw) {
    const number = typeof raw === 'string' ? readNumber(raw, isWhole) : raw;
    if (typeof number === 'number') {
      if (number >= TOO_LARGE || number <= -TOO_LARGE) return new Flaw('number_too_long');
      if (isWhole ? number % 1 === 0 : !Number.isNaN(number)) return number + 0;
    }
    return number instanceof Flaw ? number : new Flaw(isWhole ? 'not_whole' : 'not_a_number');
  },
  fromResult: (operand) => (isWhole ? Math.trunc(toNumber(operand)) : toNumber(operand)),
  check: checkRange,
});

export const integer = numeric(true);
export const decimal = numeric(false);

/** A scale's range, which is 1 to 10 in steps of 1 unless it says otherwise. */
export const scaleOf = ({ min, max, step }) => ({
  min: isMissing(min) ? 1 : min,
  max: isMissing(max) ? 10 : max,
  step: isMissing(step) ? 1 : step,
});

export const scale = {
  ...decimal,
  check(value, { question }) {
    const range = scaleOf(question);
    const steps = (value - range.min) / range.step;
    const isOnStep = Math.abs(steps - Math.round(steps)) < STEP_TOLERANCE;
    return (
      checkRange(value, { question: range }) ?? (isOnStep ? null : new Flaw('off_step', range))
    );
  },
};
