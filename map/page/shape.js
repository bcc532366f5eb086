import { tellHost } from './host.js';
import { feature } from './scene.js';
import { besideLongitude, featureAt, placeOf } from './touch.js';

const DRAG_STARTS_AT_PIXELS = 5;

/** A boundary or a line, whose corners can be dragged when it is `editable`. */
export function createShape(map, scene) {
  let shape = null;
  let corners = [];
  let drag = null;

  function draw() {
    const { coordinates = [], isLine, invalid = false } = shape ?? {};
    corners = coordinates.map((corner, index) =>
      feature('Point', corner, { index, isLast: index === coordinates.length - 1, invalid }),
    );
    const sides =
      isLine || coordinates.length < 3
        ? feature('LineString', coordinates, { invalid })
        : feature('Polygon', [[...coordinates, coordinates[0]]], { invalid });
    scene.show('shape', coordinates.length > 1 ? [sides, ...corners] : corners);
  }

  function grab(event) {
    const corner = shape?.editable && !(event.points?.length > 1) && featureAt(map, corners, event);
    if (!corner) return;
    event.preventDefault();
    drag = { index: corner.properties.index, from: event.point };
  }

  function move({ point, lngLat }) {
    if (!drag || (!drag.to && point.dist(drag.from) < DRAG_STARTS_AT_PIXELS)) return;
    const [lon] = shape.coordinates[drag.index];
    shape.coordinates[drag.index] = [besideLongitude(lngLat.lng, lon), lngLat.lat];
    drag.to = lngLat;
    draw();
  }

  function drop() {
    if (drag?.to) tellHost('cornerMoved', { index: drag.index, place: placeOf(drag.to) });
    drag = null;
  }

  for (const type of ['mousedown', 'touchstart']) map.on(type, grab);
  for (const type of ['mousemove', 'touchmove']) map.on(type, move);
  // The button may come up outside the map.
  for (const type of ['mouseup', 'touchend', 'touchcancel']) window.addEventListener(type, drop);

  return {
    set(value) {
      shape = value;
      drag = null;
      // Two quick taps are two corners.
      map.doubleClickZoom[shape?.editable ? 'disable' : 'enable']();
      draw();
    },

    isOnCorner: (event) => Boolean(featureAt(map, corners, event)),
  };
}
