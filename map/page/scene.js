import { basemapStyle } from './basemapStyle.js';
import { overlayLayers } from './overlayStyle.js';

const collection = (features = []) => ({ type: 'FeatureCollection', features });

export const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

/** The map's style. It keeps each overlay's features, since new basemaps replace all sources. */
export function createScene(map, look) {
  const overlays = overlayLayers(look.colors);
  const shown = new Map();
  let isLoaded = false;

  const push = (features, source) => map.getSource(source).setData(collection(features));

  map.on('style.load', () => {
    isLoaded = true;
    shown.forEach(push);
  });

  return {
    setBasemaps(basemaps) {
      const { sources, layers } = basemapStyle(basemaps, look);
      for (const { source } of overlays) sources[source] = { type: 'geojson', data: collection() };
      isLoaded = false;
      map.setStyle(
        { version: 8, sources, layers: [...layers, ...overlays], transition: { duration: 0 } },
        { diff: false, validate: false },
      );
    },

    show(source, features) {
      shown.set(source, features);
      if (isLoaded) push(features, source);
    },
  };
}
