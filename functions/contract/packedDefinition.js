import { Gunzip, gzipSync, strFromU8, strToU8 } from 'fflate';
import { LIMITS } from '../engine/limits.js';
import { Refusal } from './refusals/index.js';

// Deflate grows about a thousand times at most, so a slice overshoots the limit by little.
const SLICE_BYTES = 16_384;

// As a Firestore map, a definition would pass the limits on depth and size.
export const packDefinition = (definition) =>
  gzipSync(strToU8(JSON.stringify(definition)), { mtime: 0 });

export function requireStorable(packed) {
  if (packed.length <= LIMITS.formPackedBytes) return packed;
  throw new Refusal('form_too_large', { limit: LIMITS.formPackedBytes / 1e3 });
}

function gunzipWithinLimit(packed) {
  const parts = [];
  let size = 0;
  const stream = new Gunzip((bytes) => {
    parts.push({ bytes, offset: size });
    size += bytes.length;
  });
  for (let start = 0; start < packed.length; start += SLICE_BYTES) {
    const end = start + SLICE_BYTES;
    stream.push(packed.subarray(start, end), end >= packed.length);
    if (size > LIMITS.formUnpackedBytes)
      throw new Refusal('form_unpacks_too_large', { limit: LIMITS.formUnpackedBytes / 1e6 });
  }
  const whole = new Uint8Array(size);
  for (const { bytes, offset } of parts) whole.set(bytes, offset);
  return whole;
}

export const unpackDefinition = (packed) => JSON.parse(strFromU8(gunzipWithinLimit(packed)));
