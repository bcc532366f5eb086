// Reads a PMTiles file by range. A file is `{ size, read(start, length) }`.
import { gunzipSync, strFromU8 } from 'fflate';
import { bytesToHeader, Compression, PMTiles, ResolvedValueCache, TileType } from 'pmtiles';
import { LIMITS } from '../engine/limits.js';
import { Refusal } from './refusals/index.js';
import { MAX_LATITUDE, plainCredit, WORLD_BOUNDS } from './region.js';

export const REGION_FILE_MIME = 'application/vnd.pmtiles';

const HEADER_BYTES = 127;
const HEADER_AND_ROOT_BYTES = 16_384;
const DIRECTORIES_KEPT = 16;
const MOST_LAYERS = 200;
const PICTURES = [TileType.Png, TileType.Jpeg, TileType.Webp];
const LOOKALIKES = [
  ['SQLite format', 'region_file_mbtiles'],
  ['PK\x03\x04', 'region_file_archive'],
  ['\x1f\x8b', 'region_file_archive'],
  ['PM\x02\x00', 'region_file_version', { version: 2 }],
];

const ownBuffer = (bytes) => new Uint8Array(bytes).buffer;

const unpack = (bytes, compression) =>
  compression === Compression.Gzip ? gunzipSync(new Uint8Array(bytes)) : new Uint8Array(bytes);

function openArchive({ read }) {
  const source = {
    getKey: () => 'region',
    getBytes: async (start, length) => ({ data: ownBuffer(await read(start, length)) }),
  };
  return new PMTiles(source, new ResolvedValueCache(DIRECTORIES_KEPT, true, unpack), unpack);
}

/** Gives `readTile(z, x, y)`, which resolves to the tile's bytes, or to null if there is none. */
export function tileReader(file) {
  const archive = openArchive(file);
  return async (z, x, y) => (await archive.getZxy(z, x, y))?.data ?? null;
}

function checkedHeader(start, size) {
  const signature = strFromU8(start.subarray(0, 16), true);
  if (!signature.startsWith('PMTiles')) {
    const [, code, params] = LOOKALIKES.find(([magic]) => signature.startsWith(magic)) ?? [];
    throw new Refusal(code ?? 'region_file_not_pmtiles', params);
  }
  if (size < HEADER_BYTES)
    throw new Refusal('region_file_cut', { bytes: size, expected: HEADER_BYTES });
  if (start[7] !== 3) throw new Refusal('region_file_version', { version: start[7] });

  const header = bytesToHeader(ownBuffer(start));
  const expected = Math.max(
    ...['rootDirectory', 'jsonMetadata', 'leafDirectory', 'tileData'].map(
      (section) => header[`${section}Offset`] + header[`${section}Length`],
    ),
  );
  if (size < expected) throw new Refusal('region_file_cut', { bytes: size, expected });
  if (Math.max(header.internalCompression, header.tileCompression) > Compression.Gzip)
    throw new Refusal('region_file_compression');
  if (![TileType.Mvt, ...PICTURES].includes(header.tileType))
    throw new Refusal('region_file_tile_type');
  if (header.tileDataLength === 0) throw new Refusal('region_file_empty');
  return header;
}

async function readMetadata(file, start, header) {
  const packed = await file.read(header.jsonMetadataOffset, header.jsonMetadataLength);
  try {
    await openArchive({ read: () => start }).getHeader();
    const text = packed.length ? strFromU8(unpack(packed, header.internalCompression)) : '{}';
    const { vector_layers, attribution } = JSON.parse(text);
    const layers = (vector_layers ?? []).slice(0, MOST_LAYERS).map(({ id }) => String(id));
    return { layers, credit: plainCredit(attribution) };
  } catch {
    throw new Refusal('region_file_damaged');
  }
}

// Some tools leave the bounds at zero.
const boundsOf = ({ minLon, minLat, maxLon, maxLat }) =>
  minLat < maxLat
    ? [minLon, Math.max(minLat, -MAX_LATITUDE), maxLon, Math.min(maxLat, MAX_LATITUDE)]
    : WORLD_BOUNDS;

/** The file's tileset, as the map needs it described. A wrong file is refused with its cause. */
export async function describeRegionFile(file) {
  const start = await file.read(0, HEADER_AND_ROOT_BYTES);
  const header = checkedHeader(start, file.size);
  if (file.size > LIMITS.fileBytes)
    throw new Refusal('region_file_too_large', { limit: LIMITS.fileBytes / 1e6 });
  const { layers, credit } = await readMetadata(file, start, header);
  const isVector = header.tileType === TileType.Mvt;
  if (isVector && layers.length === 0) throw new Refusal('region_file_no_layers');
  return {
    ...(isVector ? { kind: 'vector', layers } : { kind: 'raster', tile_size: 256 }),
    min_zoom: header.minZoom,
    max_zoom: header.maxZoom,
    bounds: boundsOf(header),
    credit,
  };
}
