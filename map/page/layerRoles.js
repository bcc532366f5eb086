// What the layers of the OpenMapTiles, Protomaps, Shortbread and Mapbox Streets schemas hold.
const NAMES_BY_ROLE = {
  ground: 'earth',
  landUse: 'land landcover landuse landuse_overlay natural',
  water: 'ocean water water_lines water_polygons waterway',
  buildings: 'building buildings',
  roads: 'road roads streets transportation',
  borders: 'admin boundaries boundary',
  roadNames: 'road roads street_labels transportation_name',
  landmarks: 'poi poi_label pois',
  places: 'place place_label place_labels places',
  unused: `addresses aerialways aerodrome_label aeroway airport_label boundary_labels bridges
    dam_lines dam_polygons ferries housenum_label housenumber motorway_junction mountain_peak
    natural_label park physical_line physical_point pier_lines pier_polygons public_transport sites
    street_labels_points street_polygons streets_polygons_labels structure transit
    transit_stop_label water_lines_labels water_name water_polygons_labels`,
};

const ROLES = Object.entries(NAMES_BY_ROLE).map(([role, names]) => [role, names.split(/\s+/)]);

/**
 * `[role, layer name]` pairs in drawing order. A street map is known by having both water and
 * roads. All other layers are the organization's own, whatever they are called.
 */
export function rolesOf(layers) {
  const known = ROLES.flatMap(([role, names]) =>
    layers.filter((name) => names.includes(name)).map((name) => [role, name]),
  );
  const has = (wanted) => known.some(([role]) => role === wanted);
  const streetMap = has('water') && has('roads') ? known : [];
  const own = layers.filter((layer) => !streetMap.some(([, name]) => name === layer));
  return [...streetMap, ...own.map((name) => ['own', name])].filter(([role]) => role !== 'unused');
}
