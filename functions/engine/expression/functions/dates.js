import { datePart } from '../../dates.js';
import { toDateTime, toNumber, toTime } from '../convert.js';
import { define } from './signature.js';

const LANGUAGE_CODE = /^[a-z]{2,3}(?=-|$)/i;

function nameIn(language, dateTime, part) {
  const locale = `${LANGUAGE_CODE.exec(language)?.[0] ?? 'en'}-u-ca-gregory`;
  const names = new Intl.DateTimeFormat([locale, 'en'], { [part]: 'short', timeZone: 'UTC' });
  return names.format(new Date(datePart(dateTime)));
}

function format({ scope }, call, value, pattern) {
  const dateTime = toDateTime(value);
  if (dateTime === '') return '';
  const clock = dateTime.replace(/(Z|[+-]\d\d:\d\d)$/, '');
  const [Y, m, d, H, M, S = '00', fraction = ''] = clock.split(/\D/);
  const [y, n, e, h] = [Y.slice(2), Number(m), Number(d), Number(H)];
  const figures = { Y, y, m, n, d, e, H, h, M, S, 3: fraction.padEnd(3, '0').slice(0, 3) };
  return pattern.replace(/%(.)/g, (written, code) => {
    if (code === 'b') return nameIn(scope.state.language, dateTime, 'month');
    if (code === 'a') return nameIn(scope.state.language, dateTime, 'weekday');
    return code === '%' ? code : (figures[code] ?? written);
  });
}

const volatile = { takesCell: true, isVolatile: true };
const formatted = define('value text', format, volatile);

export default {
  today: define('', ({ scope }) => datePart(scope.state.now()), volatile),
  now: define('', ({ scope }) => scope.state.now(), volatile),
  date: define('value', (value) => datePart(toDateTime(value))),
  'date-time': define('value', toDateTime),
  'decimal-date-time': define('number', (days) => days),
  'decimal-time': define('value', (value) => toNumber(toTime(value))),
  'format-date': formatted,
  'format-date-time': formatted,
};
