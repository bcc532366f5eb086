import { fromBase64 } from '../../utils/base64.js';
import { listenToHost, tellHost } from './host.js';

export const WORLD = JSON.parse(document.getElementById('world').textContent);

// For a vector tile 404 would mean "empty". With any other failure its parent is drawn.
export const MISSING_TILE = 503;

export const tileAddress = (basemap) => `tile://${basemap}/{z}/{x}/{y}`;

/** Replaces fetch, so that each tile comes from the page itself or from the app. */
export function serveTiles() {
  const waiting = new Map();
  let requests = 0;

  const askHost = (tile) =>
    new Promise((resolve) => {
      requests += 1;
      waiting.set(requests, resolve);
      tellHost('tile', { request: requests, ...tile });
    });

  listenToHost({
    tile({ request, data }) {
      waiting.get(request)(data);
      waiting.delete(request);
    },
  });

  window.fetch = async ({ url }) => {
    const [basemap, ...address] = url.slice('tile://'.length).split('/');
    const [z, x, y] = address.map(Number);
    const data =
      basemap === 'world' ? WORLD.tiles[address.join('/')] : await askHost({ basemap, z, x, y });
    return data === null
      ? new Response(null, { status: MISSING_TILE })
      : new Response(fromBase64(data));
  };
}
