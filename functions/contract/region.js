// Bounds are [west, south, east, north]. Where they lie across 180°, west is greater than east.
import { LIMITS } from '../engine/limits.js';
import { Refusal } from './refusals/index.js';

export const MAX_LATITUDE = 85.05;
export const WORLD_BOUNDS = [-180, -MAX_LATITUDE, 180, MAX_LATITUDE];

/** The Mapbox tilesets that a pack can hold. */
export const MAPBOX_STYLES = {
  streets: { tileset: 'mapbox.mapbox-streets-v8', ending: '.mvt', kind: 'vector', max_zoom: 16 },
  satellite: { tileset: 'mapbox.satellite', ending: '@2x.jpg70', kind: 'raster', max_zoom: 18 },
};

/** A tileset's attribution is HTML, of which only the words are shown. */
export const plainCredit = (attribution) =>
  (attribution ?? '')
    .replace(/<[^<>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .slice(0, LIMITS.nameLength);

/** The same bounds with east always greater than west, past 180 if need be. */
export const unwrapBounds = ([west, south, east, north]) => [
  west,
  south,
  east < west ? east + 360 : east,
  north,
];

function tileGrid(bounds, z) {
  const [west, south, east, north] = unwrapBounds(bounds);
  const side = 2 ** z;
  const column = (lon) => Math.floor((lon / 360 + 0.5) * side);
  const row = (lat) =>
    Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * side);
  const columns = Math.min(column(east) - column(west) + 1, side);
  const count = columns * (row(south) - row(north) + 1);
  return { z, side, left: column(west), top: row(north), columns, count };
}

/** The tiles that cover the bounds, coarsest first, as their `count` and `at(index)` → [z, x, y]. */
export function tilesCovering(bounds, maxZoom) {
  const grids = Array.from({ length: maxZoom + 1 }, (_, z) => tileGrid(bounds, z));
  return {
    count: grids.reduce((sum, { count }) => sum + count, 0),
    at(index) {
      let rest = index;
      for (const { z, side, left, top, columns, count } of grids) {
        if (rest < count)
          return [z, (left + (rest % columns)) % side, top + Math.floor(rest / columns)];
        rest -= count;
      }
      throw new RangeError(`There is no tile ${index}.`);
    },
  };
}

export function requirePackSize(bounds, { max_zoom }) {
  const { count } = tilesCovering(bounds, max_zoom);
  if (count > LIMITS.packTiles)
    throw new Refusal('region_too_many_tiles', { tiles: count, limit: LIMITS.packTiles });
}
