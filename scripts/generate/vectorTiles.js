import sliceIntoTiles from 'geojson-vt';
import encoder from 'vt-pbf';

/** Takes GeoJSON by layer name, and gives `makeTile(z, x, y)` → the bytes of a vector tile. */
export function vectorTiler(layers, maxZoom) {
  const indexes = Object.entries(layers).map(([name, data]) => [
    name,
    sliceIntoTiles(data, { maxZoom }),
  ]);
  return (...address) => {
    const parts = indexes
      .map(([name, index]) => [name, index.getTile(...address)])
      .filter(([, part]) => part);
    return Buffer.from(encoder.fromGeojsonVt(Object.fromEntries(parts), { version: 2 }));
  };
}
