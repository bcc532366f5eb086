// A made-up valley, laid out in metres east and north of its centre.
import { boundsAround } from '../../map/geo.js';
import { vectorTiler } from '../../scripts/generate/vectorTiles.js';
import { makePmtiles } from './pmtiles.js';

const CENTRE = { lat: 16.2, lon: 102.6 };
const METRES_A_DEGREE = 111_195;
const REACH = 2000;
const MAX_ZOOM = 15;
const LANES = [-90, 0, 90];
const PLOTS_ALONG_A_LANE = [-140, -100, -60, -25, 25, 60, 100, 140];

const VILLAGES = [
  { east: -1050, north: 520, name: 'West village', 'name:th': 'บ้านตะวันตก' },
  { east: 0, north: 0, name: 'Market village', 'name:th': 'บ้านตลาด' },
  { east: 1100, north: 640, name: 'East village', 'name:th': 'บ้านตะวันออก' },
  { east: 520, north: -1150, name: 'River village', 'name:th': 'บ้านริมน้ำ' },
];

/** The place that lies so many metres east and north of the valley's centre. */
export function placeAt(east, north) {
  const metresALongitude = METRES_A_DEGREE * Math.cos((CENTRE.lat * Math.PI) / 180);
  return {
    lat: Number((CENTRE.lat + north / METRES_A_DEGREE).toFixed(7)),
    lon: Number((CENTRE.lon + east / metresALongitude).toFixed(7)),
  };
}

const position = (offset) => [placeAt(...offset).lon, placeAt(...offset).lat];
const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const line = (offsets, properties) => feature('LineString', offsets.map(position), properties);
const polygon = (offsets, properties) =>
  feature('Polygon', [[...offsets, offsets[0]].map(position)], properties);

const steps = (count) => Array.from({ length: count }, (_, step) => step);
const across = (northAt) =>
  steps(81)
    .map((step) => step * 50 - REACH)
    .map((east) => [east, northAt(east)]);
const riverBank = (side) => across((east) => -650 + 170 * Math.sin(east / 330) + 22 * side);

const patch = (east, north, radius, properties, sides = 48) =>
  polygon(
    steps(sides).map((step) => {
      const angle = (2 * Math.PI * (step + 0.5)) / sides;
      const reach = sides > 4 ? radius * (1 + 0.14 * Math.sin(3 * angle + east)) : radius;
      return [east + reach * Math.cos(angle), north + reach * Math.sin(angle)];
    }),
    properties,
  );

const HOUSE_OFFSETS = VILLAGES.flatMap(({ east, north }) =>
  LANES.flatMap((lane) =>
    PLOTS_ALONG_A_LANE.flatMap((plot) =>
      [-20, 20].map((side) => [east + plot, north + lane + side]),
    ),
  ),
).filter((_, index) => index % 7 !== 3);

const mainRoadAt = (east) => 260 + 60 * Math.sin(east / 500);
const roads = [
  line(across(mainRoadAt), { class: 'primary', name: 'Valley road', 'name:th': 'ถนนหุบเขา' }),
  ...VILLAGES.flatMap(({ east, north }) => [
    line([mainRoadAt(east), north - 130, north + 130].map((end) => [east, end])),
    ...LANES.map((lane) => line([-160, 160].map((end) => [east + end, north + lane]))),
  ]),
];

const FEATURES = {
  landuse: [
    patch(-1200, -1350, 480, { class: 'wood' }),
    patch(100, 1250, 600, { class: 'wood' }),
    patch(1300, -120, 260, { class: 'orchard' }),
    ...VILLAGES.map(({ east, north }) => patch(east, north, 230, { class: 'residential' })),
  ],
  water: [polygon([...riverBank(1), ...riverBank(-1).reverse()]), patch(-380, -90, 80)],
  building: HOUSE_OFFSETS.map(([east, north]) => patch(east, north, 10, {}, 4)),
  road: roads,
  place: VILLAGES.map(({ east, north, ...names }) =>
    feature('Point', position([east, north + 170]), names),
  ),
};

export const VALLEY_BOUNDS = boundsAround([placeAt(-REACH, -REACH), placeAt(REACH, REACH)]);
export const VALLEY_LAYERS = Object.keys(FEATURES);
export const HOUSES = HOUSE_OFFSETS.map((offset) => placeAt(...offset));

export const valleyTiler = (maxZoom) =>
  vectorTiler(
    Object.fromEntries(
      VALLEY_LAYERS.map((name) => [name, { type: 'FeatureCollection', features: FEATURES[name] }]),
    ),
    maxZoom,
  );

export const valleyPmtiles = () =>
  makePmtiles({
    bounds: VALLEY_BOUNDS,
    maxZoom: MAX_ZOOM,
    layers: VALLEY_LAYERS,
    makeTile: valleyTiler(MAX_ZOOM),
    attribution: 'A made-up place',
  });
