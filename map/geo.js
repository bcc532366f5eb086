import { bearing } from '@turf/bearing';
import { MAX_LATITUDE, unwrapBounds } from '../functions/contract/region.js';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

const wrapLongitude = (lon) => (Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360));

/** Zero is a coordinate like any other. */
export const hasPlace = (place) => Number.isFinite(place?.lat) && Number.isFinite(place.lon);

/** The narrowest bounds round the places, across 180° if need be. Null if there are none. */
export function boundsAround(places) {
  if (!places.length) return null;
  const extent = (read) =>
    places.reduce(
      (range, place) => {
        range.low = Math.min(range.low, read(place));
        range.high = Math.max(range.high, read(place));
        return range;
      },
      { low: Infinity, high: -Infinity },
    );
  const latitudes = extent(({ lat }) => lat);
  let longitudes = extent(({ lon }) => lon);
  if (longitudes.high - longitudes.low > 180) {
    const eastward = extent(({ lon }) => (lon < 0 ? lon + 360 : lon));
    if (eastward.high - eastward.low < longitudes.high - longitudes.low) longitudes = eastward;
  }
  return [longitudes.low, latitudes.low, wrapLongitude(longitudes.high), latitudes.high];
}

/** The bounds of what a map shows, which may run over several copies of the world. */
export function boundsOfView([west, south, east, north]) {
  const [from, to] = east - west >= 360 ? [-180, 180] : [west, east].map(wrapLongitude);
  return [from, Math.max(south, -MAX_LATITUDE), to, Math.min(north, MAX_LATITUDE)].map((degrees) =>
    Number(degrees.toFixed(5)),
  );
}

export function outlineOf(bounds) {
  const [west, south, east, north] = unwrapBounds(bounds);
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** The way from one place to another: `degrees` clockwise from north, and the compass `point`. */
export function directionTo(from, to) {
  const degrees = Math.round(bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
  return { degrees, point: COMPASS[Math.round(degrees / 45) % COMPASS.length] };
}
