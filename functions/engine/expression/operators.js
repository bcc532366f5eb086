import { toBoolean, toList, toNumber } from './convert.js';

// As in ODK, so that 0.1 + 0.2 = 0.3.
const TOLERANCE = 1e-12;

// Other tools store a calculated false as text, and forms written for them compare it so.
const toTruth = (operand) => operand !== 'false' && operand !== '0' && toBoolean(operand);

export function areEqual(a, b) {
  if (a === b) return true;
  if (typeof a === 'boolean' || typeof b === 'boolean') return toTruth(a) === toTruth(b);
  if (typeof a === 'string' && typeof b === 'string') return false;
  return Math.abs(toNumber(a) - toNumber(b)) < TOLERANCE;
}

const membersOf = (operand) => (operand.length === 0 ? [''] : toList(operand));

function compare(operator, a, b) {
  // A comparison with a list holds if it holds for any member.
  if (typeof a === 'object' || typeof b === 'object')
    return membersOf(a).some((one) => membersOf(b).some((other) => compare(operator, one, other)));
  switch (operator) {
    case '=':
      return areEqual(a, b);
    case '!=':
      return !areEqual(a, b);
    case '>':
      return toNumber(a) > toNumber(b);
    case '>=':
      return toNumber(a) >= toNumber(b);
    case '<':
      return toNumber(a) < toNumber(b);
    default:
      return toNumber(a) <= toNumber(b);
  }
}

export function operate(operator, a, b) {
  switch (operator) {
    case '+':
      return toNumber(a) + toNumber(b);
    case '-':
      return toNumber(a) - toNumber(b);
    case '*':
      return toNumber(a) * toNumber(b);
    case 'div':
      return toNumber(a) / toNumber(b);
    case 'mod':
      return toNumber(a) % toNumber(b);
    default:
      return compare(operator, a, b);
  }
}
