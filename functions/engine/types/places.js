import { toText, wordsIn } from '../expression/convert.js';
import { Flaw } from '../Flaw.js';
import { cornersOf, crossesItself, measureShape } from '../geometry.js';
import { WRONG_KIND } from './values.js';

const isWithin = (degrees, most) => Number.isFinite(degrees) && Math.abs(degrees) <= most;

const isPoint = (point) =>
  isWithin(point?.lat, 90) && isWithin(point.lon, 180) && Number.isFinite(point.accuracy_m ?? 0);

// ODK writes a point as "latitude longitude altitude accuracy", and a shape as points between ";".
const pointText = ({ lat, lon, altitude_m, accuracy_m }) =>
  [lat, lon, altitude_m, accuracy_m].map((part) => toText(Number(part) || 0)).join(' ');

function readPoint(text) {
  const [lat, lon, altitude, accuracy] = wordsIn(text).map(Number);
  return { lat, lon, accuracy_m: accuracy || null, altitude_m: altitude || null };
}

export const pointsIn = (operand) => toText(operand).split(';').map(readPoint).filter(isPoint);

export const geopoint = {
  parse: (raw) => (isPoint(raw) ? raw : WRONG_KIND),
  fromResult: (operand) => pointsIn(operand)[0],
  toText: pointText,
};

export const mapArea = {
  parse({ points }, { question }) {
    if (!Array.isArray(points) || !points.every(isPoint)) return WRONG_KIND;
    if (points.length === 0) return null;
    const isLine = question.shape === 'line';
    const min = isLine ? 2 : 3;
    if (cornersOf(points, { isLine }).length < min) return new Flaw('too_few_points', { min });
    if (!isLine && crossesItself(points)) return new Flaw('shape_crosses_itself');
    return { points, ...measureShape(points, { isLine }) };
  },
  fromResult: (operand) => ({ points: pointsIn(operand) }),
  toText: ({ points }, { question }) =>
    (question.shape === 'line' ? points : [...cornersOf(points), points[0]])
      .map(pointText)
      .join(';'),
};
