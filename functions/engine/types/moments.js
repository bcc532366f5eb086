import { datePart, isDate, isDateTime, isTime, toDays } from '../dates.js';
import { plainFigures } from '../digits.js';
import { toDateTime, toTime } from '../expression/convert.js';
import { Flaw } from '../Flaw.js';
import { isText } from '../json.js';
import { bounded } from './values.js';

const moment = ({ isValid, code, fromResult, tidy = plainFigures }) => ({
  parse(raw) {
    const text = isText(raw) ? tidy(raw) : '';
    return isValid(text) ? text : new Flaw(code);
  },
  fromResult,
  isBound: (bound) => isText(bound) && isValid(bound),
  check: bounded('too_early', 'too_late', toDays, toDays),
});

export const date = moment({
  isValid: isDate,
  code: 'not_a_date',
  fromResult: (operand) => datePart(toDateTime(operand)),
});

export const time = moment({
  isValid: (text) => text.length === 'HH:mm'.length && isTime(text),
  code: 'not_a_time',
  fromResult: (operand) => toTime(operand).slice(0, 'HH:mm'.length) || operand,
  tidy: (raw) => plainFigures(raw).replace(/^\d:/, '0$&'),
});

export const datetime = moment({
  isValid: isDateTime,
  code: 'not_a_datetime',
  fromResult: toDateTime,
});
