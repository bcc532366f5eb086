const REACH = 22;

export const placeOf = (lngLat) => {
  const { lat, lng } = lngLat.wrap();
  return { lat: Number(lat.toFixed(7)), lon: Number(lng.toFixed(7)) };
};

/** The same longitude in the copy of the world that is nearest to `near`. */
export const besideLongitude = (lon, near) => lon + 360 * Math.round((near - lon) / 360);

/** The point feature nearest to a touch, if one is within a finger's reach. */
export function featureAt(map, features, { point, lngLat }) {
  let nearest;
  let reach = REACH;
  for (const candidate of features) {
    const [lon, lat] = candidate.geometry.coordinates;
    const distance = map.project([besideLongitude(lon, lngLat.lng), lat]).dist(point);
    if (distance > reach) continue;
    nearest = candidate;
    reach = distance;
  }
  return nearest;
}
