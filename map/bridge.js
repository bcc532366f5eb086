import { unwrapBounds } from '../functions/contract/region.js';
import { unwrapLongitudes } from '../functions/engine/geometry.js';
import { toBase64 } from '../utils/base64';
import { boundsOfView, outlineOf } from './geo';
import { MARK_KINDS } from './marks';

const LOSSES_BEFORE_GIVING_UP = 3;
const LOSS_MEMORY_MS = 60_000;
const SLOW_TO_DRAW = ['basemaps', 'points'];

const spot = ({ lat, lon, accuracy_m }) => ({ lat, lon, accuracy_m });

// What the page gets of each thing. No label goes there, nor anything else that users typed.
const ENCODERS = {
  basemaps: (basemaps) => basemaps.map(({ readTile, credit, ...tileset }) => tileset),
  points(points) {
    const values = [];
    for (const { lon, lat, kind } of points) values.push(lon, lat, MARK_KINDS.indexOf(kind));
    return values;
  },
  shape: ({ points, ...look }) => ({
    ...look,
    coordinates: unwrapLongitudes(points).map(({ lon, lat }) => [lon, lat]),
  }),
  area: outlineOf,
  pin: spot,
  position: spot,
  follow: spot,
};

/**
 * The app's side of the map page. It holds all that the page shows, the camera too, so a page that
 * the system kills comes back as it was. `onStatus` gets changes to `{ busy, failure, page }`,
 * and each new `page` number asks for a new frame.
 */
export function createBridge({ settings, onStatus }) {
  const values = {};
  const sent = new Map();
  let listeners = {};
  let post = null;
  let connection = null;
  let camera;
  let fitted = {};
  let isSteered = false;
  let revision = 0;
  let awaitedRevision = 0;
  const losses = [];

  const send = (message) => connection && post(JSON.stringify(message));
  const sendFit = () => send({ type: 'fit', bounds: unwrapBounds(fitted.bounds) });

  /** Moves the camera to the bounds, once for each `key`. */
  function fit(bounds, key) {
    if (!bounds || key === fitted.key) return;
    fitted = { bounds, key };
    isSteered = true;
    camera = undefined;
    sendFit();
  }

  function lose() {
    connection = null;
    losses.push(Date.now());
    const recent = losses.filter((time) => Date.now() - time < LOSS_MEMORY_MS);
    if (recent.length < LOSSES_BEFORE_GIVING_UP) onStatus({ busy: true, page: losses.length });
    else onStatus({ failure: new Error('The system keeps ending the map.') });
  }

  const handlers = {
    ready() {
      connection = {};
      onStatus({ busy: true });
      send({ type: 'start', ...settings, camera });
      if (!camera && fitted.bounds) sendFit();
      for (const { message } of sent.values()) send(message);
    },

    async tile({ request, basemap, z, x, y }) {
      const asking = connection;
      const bytes = await values.basemaps
        .find(({ id }) => id === basemap)
        ?.readTile(z, x, y)
        .catch((error) => void onStatus({ tileError: error }));
      if (connection === asking)
        send({ type: 'tile', request, data: bytes ? toBase64(bytes) : null });
    },

    moved(message) {
      camera = message.camera;
      listeners.onMove?.(boundsOfView(message.bounds));
    },

    picked({ indexes, revision: drawn }) {
      if (drawn === sent.get('points').message.revision)
        listeners.onPick?.(indexes.map((index) => values.points[index]));
    },

    dragged() {
      isSteered = true;
      listeners.onDrag?.();
    },

    drawn: (message) => message.revision >= awaitedRevision && onStatus({ busy: false }),
    tapped: ({ place }) => listeners.onTap?.(place),
    cornerMoved: ({ index, place }) => listeners.onCornerMove?.(index, place),
    failed: ({ reason }) => onStatus({ failure: new Error(reason) }),
    lost: lose,
  };

  return {
    /** Takes a frame's way to post a text to its page. Returns how to let go of it. */
    attach(postToPage) {
      post = postToPage;
      onStatus({ busy: true });
      return () => (connection = null);
    },

    receive(text) {
      const message = JSON.parse(text);
      handlers[message.type](message);
    },

    lose,
    listen: (latest) => void (listeners = latest),
    zoom: (step) => send({ type: 'zoom', step }),

    /** Null removes the thing. Undefined means that it is still loading. */
    show(name, value) {
      if (value === undefined || value === values[name]) return;
      values[name] = value;
      isSteered ||= Boolean(values.follow);
      const encoded = value && ENCODERS[name](value);
      const text = JSON.stringify(encoded);
      if (text === sent.get(name)?.text) return;
      revision += 1;
      const message = { type: 'set', name, value: encoded, revision };
      sent.set(name, { text, message });
      send(message);
      if (!SLOW_TO_DRAW.includes(name)) return;
      awaitedRevision = revision;
      onStatus({ busy: true });
    },

    fit,

    centreOn(center) {
      camera &&= { ...camera, center };
      send({ type: 'centre', center });
    },

    /** Where to look if neither the screen nor the user has chosen. */
    suggest: (bounds) => isSteered || fit(bounds, 'suggested'),
  };
}
