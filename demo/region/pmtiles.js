import { gzipSync } from 'node:zlib';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { tilesCovering } from '../../functions/contract/region.js';

const HEADER_BYTES = 127;
const ENTRIES_A_LEAF = 1000;

const varint = (number) =>
  number < 128 ? [number] : [(number % 128) + 128, ...varint(Math.floor(number / 128))];

/** Lays the parts end to end, noting where each one's `bytes` start. */
function laidOut(parts) {
  let end = 0;
  return parts.map((part) => {
    end += part.bytes.length;
    return { ...part, offset: end - part.bytes.length };
  });
}

function directory(entries, runLength) {
  const numbers = [
    entries.length,
    ...entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0)),
    ...entries.map(() => runLength),
    ...entries.map(({ bytes }) => bytes.length),
    ...entries.map(({ offset }) => offset + 1),
  ];
  return gzipSync(Uint8Array.from(numbers.flatMap(varint)));
}

function header({ sections, tileCount, isVector, bounds, maxZoom }) {
  const bytes = Buffer.alloc(HEADER_BYTES);
  bytes.write('PMTiles\x03');
  const places = laidOut(sections.map((section) => ({ bytes: section }))).flatMap((section) => [
    HEADER_BYTES + section.offset,
    section.bytes.length,
  ]);
  for (const [index, number] of [...places, tileCount, tileCount, tileCount].entries())
    bytes.writeBigUInt64LE(BigInt(number), 8 + 8 * index);
  const tiles = isVector ? [Compression.Gzip, TileType.Mvt] : [Compression.None, TileType.Png];
  bytes.set([1, Compression.Gzip, ...tiles, 0, maxZoom], 96);
  bounds.forEach((degrees, index) =>
    bytes.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * index),
  );
  return bytes;
}

/**
 * A PMTiles file of what `makeTile(z, x, y)` gives for the tiles that cover the bounds: vector
 * tiles if their `layers` are named, and otherwise PNG pictures.
 */
export function makePmtiles({ bounds, maxZoom, makeTile, layers, attribution }) {
  const { count, at } = tilesCovering(bounds, maxZoom);
  const tiles = laidOut(
    Array.from({ length: count }, (_, index) => ({
      id: zxyToTileId(...at(index)),
      bytes: makeTile(...at(index)),
    }))
      .filter(({ bytes }) => bytes)
      .map(({ id, bytes }) => ({ id, bytes: layers ? gzipSync(bytes) : bytes }))
      .sort((a, b) => a.id - b.id),
  );
  const leaves = [];
  for (let start = 0; start < tiles.length; start += ENTRIES_A_LEAF)
    leaves.push({
      id: tiles[start].id,
      bytes: directory(tiles.slice(start, start + ENTRIES_A_LEAF), 1),
    });

  const metadata = { attribution, vector_layers: layers?.map((id) => ({ id, fields: {} })) };
  const sections = [
    directory(laidOut(leaves), 0),
    gzipSync(JSON.stringify(metadata)),
    ...[leaves, tiles].map((parts) => Buffer.concat(parts.map(({ bytes }) => bytes))),
  ];
  const facts = { sections, tileCount: tiles.length, isVector: Boolean(layers), bounds, maxZoom };
  return Buffer.concat([header(facts), ...sections]);
}
