import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { makePmtiles } from '../../../demo/region/pmtiles.js';
import {
  VALLEY_BOUNDS,
  VALLEY_LAYERS,
  valleyPmtiles,
  valleyTiler,
} from '../../../demo/region/valley.js';
import { tilesCovering, WORLD_BOUNDS } from '../../../functions/contract/region.js';
import { describeRegionFile, tileReader } from '../../../functions/contract/regionFile.js';
import { rolesOf } from '../../../map/page/layerRoles.js';
import { plainRegion } from '../../support/regions.js';

const raster = plainRegion();

const asFile = (bytes, size = bytes.length) => ({
  size,
  read: jest.fn(async (start, length) => bytes.subarray(start, start + length)),
});

function patched(offset, ...values) {
  const copy = Buffer.from(raster);
  copy.set(values, offset);
  return copy;
}

const refusalOf = (file) => describeRegionFile(file).catch(({ code }) => code);

test('a vector file is described, and gives back each tile unpacked', async () => {
  const file = asFile(valleyPmtiles());
  expect(await describeRegionFile(file)).toEqual({
    ...{ kind: 'vector', layers: VALLEY_LAYERS, min_zoom: 0, max_zoom: 15 },
    ...{ bounds: VALLEY_BOUNDS, credit: 'A made-up place' },
  });
  const [readTile, makeTile] = [tileReader(file), valleyTiler(15)];
  const { count, at } = tilesCovering(VALLEY_BOUNDS, 15);
  for (let index = 0; index < count; index += 1)
    expect(Buffer.from(await readTile(...at(index)))).toEqual(makeTile(...at(index)));
  expect(await readTile(15, 0, 0)).toBeNull();
});

test('a tile of a large file costs a few small reads', async () => {
  const makeTile = (...address) => Buffer.from(String(address).padEnd(1000));
  const file = asFile(makePmtiles({ bounds: WORLD_BOUNDS, maxZoom: 6, makeTile }));
  expect(Buffer.from(await tileReader(file)(6, 63, 40))).toEqual(makeTile(6, 63, 40));
  expect(file.size).toBeGreaterThan(5e6);
  expect(file.read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(25_000);
});

test('a credit is kept as words, not as HTML', async () => {
  const attribution = '<a href="https://example.test">&copy; Roads &amp; Rivers</a><img src=x>';
  const { credit } = await describeRegionFile(asFile(plainRegion({ attribution })));
  expect(credit).toBe('© Roads & Rivers');
});

test('a file whose bounds were left at zero covers the world', async () => {
  const { bounds } = await describeRegionFile(asFile(patched(102, ...Array(16).fill(0))));
  expect(bounds).toEqual(WORLD_BOUNDS);
});

test.each([
  ['an empty file', Buffer.alloc(0), 'region_file_not_pmtiles'],
  ['a saved web page', Buffer.from('<!doctype html>'), 'region_file_not_pmtiles'],
  ['MBTiles', Buffer.from('SQLite format 3\0'), 'region_file_mbtiles'],
  ['a gzipped file', gzipSync(raster), 'region_file_archive'],
  ['a ZIP', Buffer.from('PK\x03\x04'), 'region_file_archive'],
  ['version 2', Buffer.from('PM\x02\x00'), 'region_file_version'],
  ['version 4', patched(7, 4), 'region_file_version'],
  ['Brotli tiles', patched(98, 3), 'region_file_compression'],
  ['an unknown kind of tile', patched(99, 0), 'region_file_tile_type'],
  ['a garbled index', patched(127, 0, 0, 0), 'region_file_damaged'],
  ['no tiles', plainRegion({ makeTile: () => null }), 'region_file_empty'],
  ['vector tiles with no layers named', plainRegion({ layers: [] }), 'region_file_no_layers'],
])('%s is refused with its cause', async (_, bytes, code) => {
  expect(await refusalOf(asFile(bytes))).toBe(code);
});

test('a file past the limit is refused', async () => {
  expect(await refusalOf(asFile(raster, 100_000_001))).toBe('region_file_too_large');
});

test('a file that is cut anywhere is refused as cut', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 8, max: raster.length - 1 }), async (length) => {
      expect(await refusalOf(asFile(raster.subarray(0, length)))).toBe('region_file_cut');
    }),
    { seed: 7 },
  ));

test("layers outside a street map's schema are drawn as the organization's own", () => {
  expect(rolesOf(['wards', 'transportation', 'housenumber', 'water'])).toEqual([
    ['water', 'water'],
    ['roads', 'transportation'],
    ['own', 'wards'],
  ]);
  expect(rolesOf(['sites'])).toEqual([['own', 'sites']]);
});
