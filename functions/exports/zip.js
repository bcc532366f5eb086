import { Zip } from 'fflate';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { constants, crc32, deflateRaw } from 'node:zlib';
import { requireSize } from './sizeLimit.js';

const DEFLATED = 8;
const LARGEST_ENTRY = 2 ** 32 - 1;

const deflate = promisify(deflateRaw);

// Pieces that end on a byte boundary join into one stream, so zlib can take several at a time on
// its own threads while the next rows are read.
async function compress({ name, content, isLast = false }) {
  const bytes = Buffer.from(content);
  const finishFlush = isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
  const chunkSize = Math.max(bytes.length, constants.Z_MIN_CHUNK);
  return {
    name,
    bytes,
    isLast,
    packed: await deflate(bytes, { level: 4, finishFlush, chunkSize }),
  };
}

/**
 * The bytes of a ZIP, from `pieces` of its files: `{ name, content, isLast? }`. Files may take
 * turns; those after the first open one wait in memory, compressed.
 */
export async function* zipped(pieces) {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  const entries = new Map();
  let total = 0;

  const compressed = Readable.from(pieces).map(compress, { concurrency: 4 });
  for await (const { name, bytes, packed, isLast } of compressed) {
    if (!entries.has(name)) {
      entries.set(name, { filename: name, compression: DEFLATED, size: 0, crc: 0 });
      zip.add(entries.get(name));
    }
    const entry = entries.get(name);
    if (bytes.length) entry.crc = crc32(bytes, entry.crc);
    requireSize((entry.size += bytes.length), LARGEST_ENTRY);
    requireSize((total += packed.length));
    // A copy, since `packed` is a view that would keep zlib's larger buffer alive.
    entry.ondata(null, new Uint8Array(packed), isLast);
    yield* ready.splice(0);
  }
  zip.end();
  yield* ready;
}
