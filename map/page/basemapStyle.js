import { rolesOf } from './layerRoles.js';
import { tileAddress, WORLD } from './tiles.js';
import { vectorLayers } from './vectorLayers.js';

// Closer in, the outline's coarse coast would put villages in the sea. It fades to a blank base.
const OUTLINE_FADES = 7;
const OUTLINE_ENDS = 9;

function worldLayers({ land, water, border }) {
  const fading = (color) => [
    'interpolate',
    ['linear'],
    ['zoom'],
    ...[OUTLINE_FADES, color, OUTLINE_ENDS, land],
  ];
  const outline = (name) => ({
    id: name,
    source: 'world',
    'source-layer': name,
    maxzoom: OUTLINE_ENDS,
  });
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': fading(water) } },
    { ...outline('land'), type: 'fill', paint: { 'fill-color': land } },
    { ...outline('borders'), type: 'line', paint: { 'line-color': fading(border) } },
  ];
}

function sourceOf({ id, kind, min_zoom, max_zoom, bounds, tile_size, is_mapbox }) {
  return {
    type: kind,
    tiles: [tileAddress(id)],
    minzoom: min_zoom,
    maxzoom: max_zoom,
    // The library cannot hold bounds that lie across 180°.
    ...(bounds[0] < bounds[2] && { bounds }),
    ...(kind === 'raster' && { tileSize: tile_size }),
    ...(is_mapbox && { mapbox_logo: true }),
  };
}

const layersOf = (basemap, look) =>
  basemap.kind === 'vector'
    ? vectorLayers(basemap, look)
    : [
        {
          id: basemap.id,
          type: 'raster',
          source: basemap.id,
          paint: { 'raster-fade-duration': 0 },
        },
      ];

const isSeeThrough = ({ kind, layers }) =>
  kind === 'vector' && rolesOf(layers).every(([role]) => role === 'own');

/** The world outline, with the basemaps above it in order of detail. */
export function basemapStyle(basemaps, look) {
  const stacked = [...basemaps].sort(
    (a, b) => isSeeThrough(a) - isSeeThrough(b) || a.max_zoom - b.max_zoom,
  );
  const sources = {
    world: { type: 'vector', tiles: [tileAddress('world')], maxzoom: WORLD.maxZoom },
  };
  for (const basemap of stacked) sources[basemap.id] = sourceOf(basemap);
  return {
    sources,
    layers: [...worldLayers(look.colors), ...stacked.flatMap((basemap) => layersOf(basemap, look))],
  };
}
