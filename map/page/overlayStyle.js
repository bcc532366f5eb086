const TOP_ZOOM = 22;

const isPoint = ['==', ['geometry-type'], 'Point'];

const images = (source, layout) => ({
  id: source,
  type: 'symbol',
  source,
  layout: {
    'icon-image': ['get', 'image'],
    'icon-allow-overlap': true,
    'icon-ignore-placement': true,
    ...layout,
  },
});

// `radius` is in pixels at zoom 0, and doubles with each zoom.
const accuracyCircle = (source, color) => ({
  id: `${source}-accuracy`,
  type: 'circle',
  source,
  paint: {
    'circle-radius': [
      'interpolate',
      ['exponential', 2],
      ['zoom'],
      ...[0, ['get', 'radius']],
      ...[TOP_ZOOM, ['*', ['get', 'radius'], 2 ** TOP_ZOOM]],
    ],
    'circle-color': color,
    'circle-opacity': 0.14,
    'circle-stroke-color': color,
    'circle-stroke-opacity': 0.5,
    'circle-stroke-width': 1,
  },
});

const dots = (id, source, color, edge) => ({
  id,
  type: 'circle',
  source,
  filter: isPoint,
  paint: {
    'circle-radius': 6,
    'circle-color': color,
    'circle-stroke-color': edge,
    'circle-stroke-width': 2,
  },
});

const outline = (id, source, paint) => ({
  id,
  type: 'line',
  source,
  layout: { 'line-join': 'round' },
  paint,
});

/** What the app draws over the basemaps, from the bottom up. */
export function overlayLayers(colors) {
  const shapeColor = ['case', ['get', 'invalid'], colors.danger, colors.accent];
  return [
    outline('area', 'area', {
      'line-color': colors.link,
      'line-width': 3,
      'line-dasharray': [2, 1],
    }),
    {
      id: 'shape-fill',
      type: 'fill',
      source: 'shape',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': shapeColor, 'fill-opacity': 0.25 },
    },
    outline('shape-edge', 'shape', { 'line-color': colors.onAccent, 'line-width': 5 }),
    outline('shape-line', 'shape', { 'line-color': shapeColor, 'line-width': 3 }),
    accuracyCircle('position', colors.link),
    accuracyCircle('pin', colors.danger),
    dots('corners', 'shape', ['case', ['get', 'isLast'], colors.accent, colors.card], colors.text),
    images('points'),
    images('pin', { 'icon-anchor': 'bottom' }),
    dots('position', 'position', colors.link, colors.card),
  ];
}
