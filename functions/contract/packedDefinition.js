import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';

// As a Firestore map, a definition would pass the limits on depth and size.
export const packDefinition = (definition) =>
  gzipSync(strToU8(JSON.stringify(definition)), { mtime: 0 });

export const unpackDefinition = (bytes) => JSON.parse(strFromU8(gunzipSync(bytes)));
