import { toBoolean, toList, toNumber } from './convert.js';

// As in ODK, so that 0.1 + 0.2 = 0.3.
const TOLERANCE = 1e-12;

const COMPARISONS = ['=', '!=', '<', '<=', '>', '>='];

// Other tools store a calculated false as text, and forms written for them compare it so.
const toTruth = (operand) => operand !== 'false' && operand !== '0' && toBoolean(operand);

function areEqual(a, b) {
  if (typeof a === 'string' && typeof b === 'string') return a === b;
  if (typeof a === 'boolean' || typeof b === 'boolean') return toTruth(a) === toTruth(b);
  return operate('=', toNumber(a), toNumber(b));
}

const membersOf = (operand) => (operand.length === 0 ? [''] : toList(operand));

function convertAndOperate(operator, a, b) {
  // A comparison with a list holds if it holds for any member.
  if ((typeof a === 'object' || typeof b === 'object') && COMPARISONS.includes(operator))
    return membersOf(a).some((one) => membersOf(b).some((other) => operate(operator, one, other)));
  if (operator === '=') return areEqual(a, b);
  if (operator === '!=') return !areEqual(a, b);
  return operate(operator, toNumber(a), toNumber(b));
}

export function operate(operator, a, b) {
  if (typeof a !== 'number' || typeof b !== 'number') return convertAndOperate(operator, a, b);
  switch (operator) {
    case '>':
      return a > b;
    case '>=':
      return a >= b;
    case '<':
      return a < b;
    case '<=':
      return a <= b;
    case '=':
      return a === b || Math.abs(a - b) < TOLERANCE;
    case '!=':
      return !operate('=', a, b);
    case '+':
      return a + b;
    case '-':
      return a - b;
    case '*':
      return a * b;
    case 'div':
      return a / b;
    default:
      return a % b;
  }
}
