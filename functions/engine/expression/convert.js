// An operand is text, a number, a boolean, or a list of those from a repeat. A blank is ''.
import { fromDays, isDateTime, isTime, toDays } from '../dates.js';
import { plainFigures } from '../digits.js';

const DECIMAL = /^-?(?:\d+(?:\.\d*)?|\.\d+)$/;

export const toList = (operand) => (Array.isArray(operand) ? operand : [operand]);
export const toScalar = (operand) => (Array.isArray(operand) ? (operand[0] ?? '') : operand);

export const toBoolean = (operand) =>
  Array.isArray(operand) ? operand.length > 0 : Boolean(operand);

export function toNumber(operand) {
  if (typeof operand === 'number') return operand;
  if (operand === '') return NaN;
  if (Array.isArray(operand)) return toNumber(toScalar(operand));
  if (typeof operand === 'boolean' || DECIMAL.test(operand)) return Number(operand);
  const text = plainFigures(operand);
  return DECIMAL.test(text) ? Number(text) : toDays(text);
}

function withoutExponent(number) {
  const [mantissa, exponent] = String(Math.abs(number)).split('e');
  if (exponent === undefined) return String(number);
  const digits = mantissa.replace('.', '');
  const plain =
    exponent < 0
      ? `0.${'0'.repeat(-exponent - 1)}${digits}`
      : digits.padEnd(Number(exponent) + 1, '0');
  return number < 0 ? `-${plain}` : plain;
}

/** Arithmetic on a blank gives NaN, which reads as a blank again. */
export function toText(operand) {
  if (typeof operand === 'string') return operand;
  if (Array.isArray(operand)) return toText(toScalar(operand));
  if (typeof operand === 'boolean') return String(operand);
  return Number.isNaN(operand) ? '' : withoutExponent(operand);
}

/** ISO text with an offset, or ''. A date-time keeps the clock time that it was given in. */
export function toDateTime(operand) {
  const text = toText(operand);
  return isDateTime(text) ? text : fromDays(toNumber(operand));
}

/** The time of day of a time, a date-time or a number of days, or ''. */
export function toTime(operand) {
  const text = toText(operand);
  return isTime(text) ? text : toDateTime(operand).slice('YYYY-MM-DDT'.length);
}

export const wordsIn = (text) => text.match(/\S+/g) ?? [];
