import { PNG } from 'pngjs';
import { makePmtiles } from '../../demo/region/pmtiles.js';
import { VALLEY_BOUNDS } from '../../demo/region/valley.js';

/** A colour that nothing else on a map has. */
export const TILE_COLOR = '#C8A2C8';

export function plainPicture(color = TILE_COLOR) {
  const picture = new PNG({ width: 256, height: 256 });
  picture.data.fill(Buffer.from(`${color.slice(1)}ff`, 'hex'));
  return PNG.sync.write(picture);
}

/** A raster PMTiles file of one colour. The options are those of makePmtiles. */
export function plainRegion(options) {
  const tile = plainPicture();
  return makePmtiles({ bounds: VALLEY_BOUNDS, maxZoom: 14, makeTile: () => tile, ...options });
}
