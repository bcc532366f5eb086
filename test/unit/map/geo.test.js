import { tilesCovering, WORLD_BOUNDS } from '../../../functions/contract/region.js';
import { crossesItself, measureShape } from '../../../functions/engine/geometry.js';
import { boundsAround, boundsOfView, directionTo, hasPlace } from '../../../map/geo.js';

const place = (lat, lon) => ({ lat, lon });
const wrapped = (lon) => ((lon + 540) % 360) - 180;

const square = (lat, lon, side) =>
  [0, 1, 3, 2].map((corner) =>
    place(lat + side * ((corner >> 1) - 0.5), wrapped(lon + side * ((corner & 1) - 0.5))),
  );

const expectWithinOnePercent = (value, known) =>
  expect(Math.abs(value / known - 1)).toBeLessThan(0.01);

// The metres in a degree of latitude and of longitude on the WGS 84 ellipsoid.
describe.each([
  [0, 110_574, 111_320],
  [15, 110_649, 107_551],
  [-30, 110_852, 96_486],
  [45, 111_132, 78_847],
  [60, 111_412, 55_800],
  [75, 111_618, 28_902],
])('at latitude %i', (lat, northward, eastward) => {
  test.each([
    ['a plot on the prime meridian', 0, 0.0005],
    ['a plot across 180°', 180, 0.0005],
    ['a province', 102, 1],
  ])('%s measures as it does on the ellipsoid', (_, lon, side) => {
    const corners = square(lat, lon, side);
    for (const points of [corners, corners.toReversed()]) {
      const { area_m2, length_m } = measureShape(points);
      expectWithinOnePercent(area_m2, northward * eastward * side ** 2);
      expectWithinOnePercent(length_m, 2 * (northward + eastward) * side);
      expect(crossesItself(points)).toBe(false);
    }
  });
});

test('zero is a coordinate, and null is not', () => {
  expect([place(0, 0), place(null, null), null].map(hasPlace)).toEqual([true, false, false]);
  expect(boundsAround([place(0, 0)])).toEqual([0, 0, 0, 0]);
});

test('bounds take the short way round the world', () => {
  expect(boundsAround([place(-16, 179), place(-18, -178)])).toEqual([179, -18, -178, -16]);
  expect(boundsAround([place(5, -1), place(6, 2)])).toEqual([-1, 5, 2, 6]);
  expect(boundsOfView([-181, -18, -178, -16])).toEqual([179, -18, -178, -16]);
  expect(boundsOfView([-300, -89, 300, 89])).toEqual(WORLD_BOUNDS);
});

test('the tiles of an area across 180° lie on both edges of the map, each once', () => {
  const { count, at } = tilesCovering([179, -18, -178, -16], 3);
  const tiles = Array.from({ length: count }, (_, index) => at(index).join('/'));
  expect(tiles).toEqual(['0/0/0', '1/1/1', '1/0/1', '2/3/2', '2/0/2', '3/7/4', '3/0/4']);
  expect(tilesCovering(WORLD_BOUNDS, 3).count).toBe(1 + 4 + 16 + 64);
});

test('a direction is given in degrees and as a compass point', () => {
  expect(directionTo(place(0, 0), place(0.001, -0.001))).toEqual({ degrees: 315, point: 'nw' });
  expect(directionTo(place(0, 0), place(1, -0.001))).toEqual({ degrees: 0, point: 'n' });
  expect(directionTo(place(0, 179.9), place(0, -179.9))).toEqual({ degrees: 90, point: 'e' });
});
