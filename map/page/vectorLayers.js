import { rolesOf } from './layerRoles.js';

const CLASS = ['coalesce', ['get', 'class'], ['get', 'kind'], ''];
const isOneOf = (names, value = CLASS) => ['match', value, names.split(' '), true, false];
const isGeometry = (type) => ['==', ['geometry-type'], type];

const IS_GREEN = isOneOf(
  'agriculture farmland forest grass grassland meadow national_park orchard park scrub wetland wood',
);
const IS_MAIN_ROAD = isOneOf('highway major_road motorway primary secondary trunk');
const IS_TRACK = isOneOf('aerialway ferry footway major_rail minor_rail path rail track transit');
const IS_LANDMARK = isOneOf(
  'clinic education fuel hospital marketplace medical place_of_worship police religion school',
);

const fill = (color, opacity = 1) => ({
  type: 'fill',
  filter: isGeometry('Polygon'),
  paint: { 'fill-color': color, 'fill-opacity': opacity },
});

const line = (filter, color, width, dashes) => ({
  type: 'line',
  filter,
  layout: { 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': width, ...(dashes && { 'line-dasharray': dashes }) },
});

function road(color, edge) {
  const at = (main, minor) => ['case', IS_MAIN_ROAD, main + edge, minor + edge];
  const width = ['interpolate', ['exponential', 1.5], ['zoom'], 9, at(1, 0), 19, at(24, 14)];
  return line(['all', isGeometry('LineString'), ['!', IS_TRACK]], color, width);
}

function names(language, rank, filter, layout) {
  const name = [
    'coalesce',
    ['get', `name:${language}`],
    ['get', `name_${language}`],
    ['get', 'name'],
  ];
  return {
    type: 'symbol',
    filter: ['all', ['has', 'name'], filter],
    layout: { 'icon-image': ['concat', `label:${rank}:`, name], ...layout },
  };
}

const ALONG_THE_LINE = { 'symbol-placement': 'line', 'icon-keep-upright': true };

const LOOKS = {
  ground: (colors) => [fill(colors.land)],
  landUse: (colors) => [fill(['case', IS_GREEN, colors.green, colors.builtUp], 0.8)],
  water: (colors) => [fill(colors.water), line(isGeometry('LineString'), colors.water, 2)],
  buildings: (colors) => [fill(colors.building)],
  roads: (colors) => [
    line(IS_TRACK, colors.outline, 0.8, [3, 3]),
    road(colors.roadEdge, 1.2),
    road(['case', IS_MAIN_ROAD, colors.mainRoad, colors.road], 0),
  ],
  borders: (colors) => [line(['all'], colors.border, 1, [4, 2])],
  roadNames: (colors, language) => [
    { ...names(language, 'detail', isGeometry('LineString'), ALONG_THE_LINE), minzoom: 15 },
  ],
  landmarks: (colors, language) => [{ ...names(language, 'detail', IS_LANDMARK), minzoom: 15 }],
  places: (colors, language) => [
    names(language, 'place', isGeometry('Point'), { 'icon-padding': 12 }),
  ],
  own: (colors, language) => [
    fill(colors.ownData, 0.08),
    line(['!', isGeometry('Point')], colors.ownData, 2),
    {
      type: 'circle',
      filter: isGeometry('Point'),
      paint: { 'circle-color': colors.ownData, 'circle-radius': 3 },
    },
    names(language, 'detail', true, { 'icon-anchor': 'top' }),
  ],
};

/** One look for every vector source, so that none needs a style, sprites or glyphs of its own. */
export const vectorLayers = ({ id, layers }, { colors, language }) =>
  rolesOf(layers)
    .flatMap(([role, name]) =>
      LOOKS[role](colors, language).map((layer) => ({ ...layer, 'source-layer': name })),
    )
    .map((layer, index) => ({ ...layer, id: `${id}-${index}`, source: id }));
