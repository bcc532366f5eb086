import { readFileSync } from 'node:fs';
import { feature, mesh } from 'topojson-client';
import { tilesCovering, WORLD_BOUNDS } from '../../functions/contract/region.js';
import { vectorTiler } from './vectorTiles.js';

const MAX_ZOOM = 3;
const SOUTH_EDGE = -90;

/** The atlas is drawn on a sphere, so on a flat map a line that passes 180° must run on past it. */
function unwrap(line) {
  let previous = line[0][0];
  return line.map(([lon, lat]) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [previous, lat];
  });
}

/** A ring round the pole ends a whole turn from its start, and is closed along the map's edge. */
function unwrapRing(ring) {
  const flat = unwrap(ring);
  const [[start], [end]] = [flat[0], flat.at(-1)];
  return Math.abs(end - start) < 180
    ? flat
    : [...flat, [end, SOUTH_EDGE], [start, SOUTH_EDGE], flat[0]];
}

const isOnTheMap = (ring) => ring.some(([, lat]) => lat > -85);

/** Natural Earth's land and borders as vector tiles in base64, by `z/x/y`. */
export function worldTiles() {
  const atlas = JSON.parse(readFileSync('node_modules/world-atlas/countries-50m.json', 'utf8'));
  const [land] = feature(atlas, atlas.objects.land).features;
  const borders = mesh(atlas, atlas.objects.countries, (a, b) => a !== b);
  const polygons = land.geometry.coordinates.map((rings) =>
    rings.filter(isOnTheMap).map(unwrapRing),
  );
  const makeTile = vectorTiler(
    {
      land: { type: 'MultiPolygon', coordinates: polygons },
      borders: { type: 'MultiLineString', coordinates: borders.coordinates.map(unwrap) },
    },
    MAX_ZOOM,
  );

  const { count, at } = tilesCovering(WORLD_BOUNDS, MAX_ZOOM);
  const tiles = {};
  for (let index = 0; index < count; index += 1)
    tiles[at(index).join('/')] = makeTile(...at(index)).toString('base64');
  return { maxZoom: MAX_ZOOM, tiles };
}
