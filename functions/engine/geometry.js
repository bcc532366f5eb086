import { area } from '@turf/area';
import { distance } from '@turf/distance';
import { kinks } from '@turf/kinks';

const position = ({ lat, lon }) => [lon, lat];
const isSamePlace = (a, b) => a.lat === b.lat && a.lon === b.lon;

/** The points with each longitude within 180° of the one before, so that a shape can span 180°. */
export function unwrapLongitudes(points) {
  let last = points[0]?.lon;
  return points.map((point) => {
    last = point.lon + 360 * Math.round((last - point.lon) / 360);
    return { ...point, lon: last };
  });
}

/** The points less any that repeats the one before or, in an outline, closes on the first. */
export function cornersOf(points, { isLine = false } = {}) {
  const corners = points.filter((point, at) => at === 0 || !isSamePlace(point, points[at - 1]));
  const isClosed = !isLine && corners.length > 1 && isSamePlace(corners[0], corners.at(-1));
  return isClosed ? corners.slice(0, -1) : corners;
}

function polygonOf(corners) {
  const ring = unwrapLongitudes(corners).map(position);
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

export const metresBetween = (a, b) => distance(position(a), position(b), { units: 'meters' });

/** An outline's length includes its closing side. A line, or under three corners, has no area. */
export function measureShape(points, { isLine = false } = {}) {
  const corners = cornersOf(points, { isLine });
  const hasArea = !isLine && corners.length > 2;
  const route = hasArea ? [...corners, corners[0]] : corners;
  return {
    area_m2: hasArea ? area(polygonOf(corners)) : 0,
    length_m: route.slice(1).reduce((sum, point, at) => sum + metresBetween(route[at], point), 0),
  };
}

export function crossesItself(points) {
  const corners = cornersOf(points);
  return corners.length > 3 && kinks(polygonOf(corners)).features.length > 0;
}
