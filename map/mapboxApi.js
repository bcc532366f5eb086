import { MAPBOX_STYLES, plainCredit, WORLD_BOUNDS } from '../functions/contract/region.js';
import { AppError } from '../utils/AppError';

const TIMEOUT_MS = 60_000;
const USUAL_WAIT_SECONDS = 60;
const NO_TILE = 404;
const TOO_MANY_REQUESTS = 429;
const ERROR_CODES = {
  401: 'mapbox_token',
  403: 'mapbox_restricted',
  422: 'mapbox_zoom',
  [TOO_MANY_REQUESTS]: 'mapbox_busy',
};

const waitSeconds = (headers) =>
  Number(headers.get('Retry-After') ?? headers.get('X-Rate-Limit-Interval')) || USUAL_WAIT_SECONDS;

/** The only code that talks to Mapbox. After a 429 it sends nothing for as long as it was told. */
export function mapboxApi({ url, token, clock }) {
  let waits = 0;

  async function exchange(path) {
    const connection = new AbortController();
    const cancelTimeout = clock.after(TIMEOUT_MS, () => connection.abort());
    try {
      const address = `${url}/v4/${path}?access_token=${encodeURIComponent(token)}`;
      const response = await fetch(address, { signal: connection.signal });
      return { response, bytes: new Uint8Array(await response.arrayBuffer()) };
    } catch (cause) {
      throw new AppError('offline', {}, { cause });
    } finally {
      cancelTimeout();
    }
  }

  async function get(path) {
    if (waits) throw new AppError('mapbox_busy');
    const { response, bytes } = await exchange(path);
    const { ok, status, headers } = response;
    if (status === TOO_MANY_REQUESTS) {
      waits += 1;
      clock.after(waitSeconds(headers) * 1000, () => (waits -= 1));
    }
    if (!ok && status !== NO_TILE)
      throw new AppError(ERROR_CODES[status] ?? 'mapbox_failed', { status });
    // A web page in place of a tile comes from a captive portal.
    if (headers.get('Content-Type')?.includes('html')) throw new AppError('offline');
    return ok ? bytes : null;
  }

  return {
    isBusy: () => waits > 0,

    /** The tile's bytes, or null where there is none. */
    tile(style, z, x, y) {
      const { tileset, ending } = MAPBOX_STYLES[style];
      return get(`${tileset}/${z}/${x}/${y}${ending}`);
    },

    async tileset(style) {
      const { tileset, kind, max_zoom } = MAPBOX_STYLES[style];
      const bytes = await get(`${tileset}.json`);
      if (!bytes) throw new AppError('mapbox_failed', { status: NO_TILE });
      const { vector_layers, attribution } = JSON.parse(new TextDecoder().decode(bytes));
      return {
        ...{ kind, min_zoom: 0, max_zoom, bounds: WORLD_BOUNDS, is_mapbox: true },
        ...(kind === 'vector' ? { layers: vector_layers.map(({ id }) => id) } : { tile_size: 512 }),
        credit: plainCredit(attribution),
      };
    },
  };
}
