import { measureShape } from '../../geometry.js';
import { pointsIn } from '../../types/places.js';
import { define } from './signature.js';

// Moves the decimal point in the text, since 1.005 * 100 is 100.49999999999999.
function shift(number, places) {
  const [mantissa, exponent = 0] = String(number).split('e');
  return Number(`${mantissa}e${Number(exponent) + Math.trunc(places)}`);
}

const round = (number, places = 0) => shift(Math.round(shift(number, places)), -places);

const pointsOf = (list) => list.flatMap(pointsIn);

const area = define('list', (list) => measureShape(pointsOf(list)).area_m2);

function distance(...lists) {
  const legs = lists.map(pointsOf);
  // The way between named places is unknown, not 0, while one of them is blank.
  if (legs.length > 1 && legs.some((points) => points.length === 0)) return NaN;
  return measureShape(legs.flat(), { isLine: true }).length_m;
}

const FROM_MATH = 'abs sqrt floor exp log log10 sin cos tan asin acos atan'.split(' ');

export default {
  ...Object.fromEntries(FROM_MATH.map((name) => [name, define('number', Math[name])])),
  number: define('number', (number) => number, { defaultsToSelf: true }),
  int: define('number', Math.trunc),
  ceiling: define('number', Math.ceil),
  round: define('number number?', round),
  pow: define('number number', Math.pow),
  exp10: define('number', (power) => 10 ** power),
  atan2: define('number number', Math.atan2),
  pi: define('', () => Math.PI),
  area,
  'enclosed-area': area,
  distance: define('list list*', distance),
};
