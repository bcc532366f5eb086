import Supercluster from 'supercluster';
import { MARK_KINDS } from '../marks.js';
import { tellHost } from './host.js';
import { feature } from './scene.js';
import { besideLongitude, featureAt } from './touch.js';

// Points that still overlap at this zoom are a few metres apart: a tap lists them.
const LAST_ZOOM = 19;

const newIndex = () =>
  new Supercluster({
    radius: 44,
    maxZoom: LAST_ZOOM,
    map: ({ kind }) => ({ kindBits: 1 << kind }),
    reduce(cluster, { kindBits }) {
      cluster.kindBits |= kindBits;
    },
  });

const imageOf = ({ cluster, kind, kindBits, point_count_abbreviated }) =>
  cluster ? `cluster:${kindBits}:${point_count_abbreviated}` : `mark:${MARK_KINDS[kind]}`;

/** Clusters the points here, and hands the map only the few in and around the view. */
export function createPoints(map, scene) {
  let index;
  let revision;
  let marks = [];
  let drawnZoom;

  const currentZoom = () => Math.min(Math.floor(map.getZoom()), LAST_ZOOM);

  function draw() {
    if (!index) return;
    const [[west, south], [east, north]] = map.getBounds().toArray();
    const [width, height] = [(east - west) / 2, (north - south) / 2];
    drawnZoom = currentZoom();
    marks = index.getClusters(
      [west - width, south - height, east + width, north + height],
      drawnZoom,
    );
    scene.show(
      'points',
      marks.map(({ geometry, properties }) =>
        feature('Point', geometry.coordinates, { image: imageOf(properties) }),
      ),
    );
  }

  function openCluster({ geometry, properties: { cluster_id } }) {
    const zoom = index.getClusterExpansionZoom(cluster_id);
    if (zoom > LAST_ZOOM) return pick(index.getLeaves(cluster_id, Infinity));
    const [lon, lat] = geometry.coordinates;
    tellHost('dragged');
    return map.easeTo({ center: [besideLongitude(lon, map.getCenter().lng), lat], zoom });
  }

  const pick = (picked) =>
    tellHost('picked', { revision, indexes: picked.map(({ properties }) => properties.index) });

  map.on('moveend', draw);
  map.on('zoom', () => currentZoom() === drawnZoom || draw());

  return {
    /** `values` runs longitude, latitude, kind for each point. */
    set(values, valuesRevision) {
      const features = [];
      for (let at = 0; at < values.length; at += 3) {
        const properties = { index: at / 3, kind: values[at + 2] };
        features.push(feature('Point', [values[at], values[at + 1]], properties));
      }
      index = newIndex().load(features);
      revision = valuesRevision;
      draw();
    },

    /** Tells whether the tap was on a point or a cluster. */
    tap(event) {
      const mark = featureAt(map, marks, event);
      if (mark?.properties.cluster) openCluster(mark);
      else if (mark) pick([mark]);
      return Boolean(mark);
    },
  };
}
