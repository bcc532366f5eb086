// The map page. It runs in a WebView or an iframe, keeps nothing and reaches no network.
// map/bridge.js is the other side of its messages.
import mapboxgl from 'mapbox-gl/dist/mapbox-gl-csp.js';
import { listenToHost, tellHost } from './host.js';
import { paintImages } from './images.js';
import { DARK_BASEMAP, LIGHT_BASEMAP } from './palette.js';
import { createPoints } from './points.js';
import { createScene, feature } from './scene.js';
import { createShape } from './shape.js';
import { MISSING_TILE, serveTiles } from './tiles.js';
import { placeOf } from './touch.js';
import { onWorkerFailure, workerUrl } from './worker.js';

const CLOSE_ZOOM = 17;
const STREET_ZOOM = 14;
const CLEAR_OF_BUTTONS = { top: 40, bottom: 40, left: 76, right: 76 };
const METRES_A_PIXEL_AT_ZOOM_0 = 40_075_017 / 512;

const fail = (error) => tellHost('failed', { reason: error.message });

function createMap({ camera, interactive, words }) {
  const map = new mapboxgl.Map({
    container: 'map',
    center: [20, 15],
    zoom: 1,
    ...camera,
    maxZoom: 20,
    interactive,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    maxTileCacheSize: 20,
    attributionControl: false,
    logoPosition: 'top-left',
    locale: { 'ScaleControl.Meters': words.metres, 'ScaleControl.Kilometers': words.kilometres },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new mapboxgl.ScaleControl());
  map.getCanvas().setAttribute('aria-label', words.canvas);
  map.getCanvas().tabIndex = interactive ? 0 : -1;
  map.on('error', ({ error }) => {
    // The map looks for a missing tile's parent only on its next update, which this brings on.
    if (error.status === MISSING_TILE) map.setRenderWorldCopies(true);
    else console.error(error);
  });
  return map;
}

function spot(place, image) {
  if (!place) return [];
  const metresAPixel = METRES_A_PIXEL_AT_ZOOM_0 * Math.cos((place.lat * Math.PI) / 180);
  const radius = (place.accuracy_m ?? 0) / metresAPixel;
  return [feature('Point', [place.lon, place.lat], { image, radius })];
}

function onTap(map, handle) {
  map.on('click', handle);
  map.getCanvas().addEventListener('keydown', ({ key }) => {
    if (key === 'Enter') handle({ lngLat: map.getCenter(), point: map.project(map.getCenter()) });
  });
}

function run(map, { colors, isDark, language }) {
  const look = { language, colors: { ...colors, ...(isDark ? DARK_BASEMAP : LIGHT_BASEMAP) } };
  const scene = createScene(map, look);
  const points = createPoints(map, scene);
  const shape = createShape(map, scene);
  let latestRevision = 0;
  let wasFollowing = false;

  const setters = {
    basemaps: scene.setBasemaps,
    points: points.set,
    shape: shape.set,
    area: (ring) => scene.show('area', ring ? [feature('LineString', ring)] : []),
    pin: (place) => scene.show('pin', spot(place, 'pin')),
    position: (place) => scene.show('position', spot(place)),
    follow(place) {
      const zoomsIn = !wasFollowing && map.getZoom() < STREET_ZOOM;
      // A jump would cut short the user's pinch.
      if (place && !map.isMoving())
        map.jumpTo({ center: [place.lon, place.lat], ...(zoomsIn && { zoom: CLOSE_ZOOM }) });
      wasFollowing = Boolean(place);
    },
  };

  listenToHost({
    set({ name, value, revision }) {
      setters[name](value, revision);
      latestRevision = Math.max(latestRevision, revision);
    },
    fit: ({ bounds }) =>
      map.fitBounds(bounds, { padding: CLEAR_OF_BUTTONS, maxZoom: CLOSE_ZOOM, animate: false }),
    centre: ({ center }) => map.setCenter(center),
    zoom: ({ step }) => map.zoomTo(Math.round(map.getZoom()) + step, { duration: 200 }),
  });

  paintImages(map, look.colors);
  onTap(map, (event) => {
    if (points.tap(event) || shape.isOnCorner(event)) return;
    tellHost('tapped', { place: placeOf(event.lngLat) });
  });
  map.on('dragstart', () => tellHost('dragged'));
  map.on('idle', () => tellHost('drawn', { revision: latestRevision }));
  map.on('moveend', () =>
    tellHost('moved', {
      camera: { center: map.getCenter().toArray(), zoom: map.getZoom() },
      bounds: map.getBounds().toArray().flat(),
    }),
  );
}

serveTiles();
onWorkerFailure(fail);
mapboxgl.workerUrl = workerUrl();
mapboxgl.workerCount = 1;
listenToHost({
  start(settings) {
    try {
      // Otherwise each change of basemaps would end the worker and start another.
      mapboxgl.prewarm();
      const map = createMap(settings);
      map.on('webglcontextlost', () => tellHost('lost'));
      run(map, settings);
    } catch (error) {
      fail(error);
    }
  },
});
tellHost('ready');
