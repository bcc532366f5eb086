import { millisecondsInDay } from 'date-fns/constants';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { VALLEY_BOUNDS, VALLEY_LAYERS, valleyTiler } from '../../../demo/region/valley.js';
import { tilesCovering } from '../../../functions/contract/region.js';
import { packBasemap } from '../../../map/basemaps.js';
import { mapboxApi } from '../../../map/mapboxApi.js';
import { areaPlan, packDownloads } from '../../../map/packs/downloads.js';
import { estimateArea } from '../../../map/packs/fetchArea.js';
import { openMapPacks } from '../../../models/mapPacks.js';
import { fakeClock } from '../../support/device/fakeClock.js';
import { memoryStorage } from '../../support/device/memoryStorage.js';
import { startMapboxStandIn } from '../../support/mapboxStandIn.js';

const areaOf = (style, max_zoom) => ({ bounds: VALLEY_BOUNDS, mapbox: { style, max_zoom } });
const formWith = (area) => ({ survey_id: 'farms', title: 'Farms', region: { area, file: null } });
const STREETS = areaOf('streets', 15);
const TILES = tilesCovering(VALLEY_BOUNDS, 15);

let standIn;
beforeEach(async () => (standIn = await startMapboxStandIn()));
afterEach(() => standIn.stop());

const tilesAsked = () => standIn.asked.filter((path) => !path.endsWith('.json'));

/** An app that has just started on these `files`. */
async function device({ files = memoryStorage().files, token = standIn.token } = {}) {
  const clock = fakeClock();
  const mapbox = mapboxApi({ url: standIn.url, token, clock });
  const step = packDownloads({ mapbox, clock });
  const workspace = { files, folder: 'work' };
  const packs = await openMapPacks(workspace);
  const usual = { workspace, server: {}, form: formWith(STREETS), shouldPause: () => false };
  const run = (name, changes) => step[name]({ ...usual, ...changes });
  return { files, clock, mapbox, packs, run, pack: () => packs.list()[0] };
}

test("a survey's area is fetched once, with progress, and is then read with no network", async () => {
  const { files, run } = await device();
  const onProgress = jest.fn();
  expect(await run('isReady')).toBe(false);
  await run('download', { onProgress });
  await run('download');
  expect(tilesAsked()).toHaveLength(TILES.count);
  expect(onProgress.mock.calls.at(0)).toEqual([6, TILES.count]);
  expect(onProgress.mock.calls.at(-1)).toEqual([TILES.count, TILES.count]);

  standIn.stop();
  const restarted = await device({ files });
  expect(await restarted.run('isReady')).toBe(true);
  const basemap = packBasemap(restarted.packs, restarted.pack());
  expect(basemap).toMatchObject({
    layers: VALLEY_LAYERS,
    max_zoom: 15,
    credit: '© Mapbox © OpenStreetMap',
  });
  const makeTile = valleyTiler(22);
  for (let index = 0; index < TILES.count; index += 1) {
    const tile = makeTile(...TILES.at(index));
    expect(await basemap.readTile(...TILES.at(index))).toEqual(tile.length ? tile : null);
  }
});

test('the size is known first, and an area that is too large is refused unasked', async () => {
  const { mapbox, run, pack } = await device();
  const country = { ...STREETS, bounds: [98, 6, 105, 20] };
  await expect(estimateArea(mapbox, country)).rejects.toMatchObject({
    code: 'region_too_many_tiles',
  });
  expect(standIn.asked).toEqual([]);

  const satellite = areaOf('satellite', 15);
  const estimate = await estimateArea(mapbox, satellite);
  await run('download', { form: formWith(satellite) });
  expect(estimate).toEqual({ tiles: TILES.count, bytes: pack().bytes });
});

test('a download gives way to records, can be paused, and resumes after a restart', async () => {
  const first = await device();
  await first.run('download', { shouldPause: () => tilesAsked().length >= 12 });
  expect(first.pack()).toMatchObject({ done: 12, fetched_at: null });
  await first.packs.update(first.pack().id, { paused: true });

  const { run, packs, pack } = await device({ files: first.files });
  await run('download');
  expect(tilesAsked()).toHaveLength(12);
  await packs.update(pack().id, { paused: false });
  await run('download');
  expect(await run('isReady')).toBe(true);
  expect(tilesAsked()).toHaveLength(TILES.count);
});

test.each([
  [{ 'Retry-After': '20' }, 20],
  [{ 'X-Rate-Limit-Interval': '30' }, 30],
  [{}, 60],
])('after a 429 with %j nothing is asked for %i seconds', async (headers, seconds) => {
  const { clock, run } = await device();
  const times = [];
  standIn.answerWith(() => (times.push(clock.now()) === 1 ? [429, headers] : undefined));
  // Time passes only while the download sleeps.
  const { after } = clock;
  clock.after = (ms, callback) => {
    if (ms < 1000) nextTurn().then(() => clock.advance(ms));
    return after(ms, callback);
  };
  await run('download');
  expect(times[1] - times[0]).toBe(seconds * 1000);
  expect(await run('isReady')).toBe(true);
});

test.each([
  [[403], 'mapbox_restricted'],
  [[422], 'mapbox_zoom'],
  [[503], 'mapbox_failed'],
  [[200, { 'Content-Type': 'text/html' }, 'Welcome to the hotel'], 'offline'],
])(
  'the reply %j stops a download with its cause, and the next sync finishes it',
  async (reply, code) => {
    const { run, pack } = await device();
    standIn.answerWith((path) => (path.includes('/15/') ? reply : undefined));
    await expect(run('download')).rejects.toMatchObject({ code });
    expect(pack()).toMatchObject({ fetched_at: null, error: { code } });
    standIn.answerWith(() => {});
    await run('download');
    expect(await run('isReady')).toBe(true);
    expect(tilesAsked().filter((path) => path.endsWith('/0/0/0.mvt'))).toHaveLength(1);
  },
);

test('a wrong token is named', async () => {
  const { run } = await device({ token: 'pk.wrong' });
  await expect(run('download')).rejects.toMatchObject({ code: 'mapbox_token' });
});

test('a download stops short of the last 200 MB', async () => {
  const { files, run } = await device();
  files.freeBytes = async () => 205e6 - (await files.folderBytes('work'));
  standIn.answerWith((path) =>
    path.endsWith('.mvt') ? [200, {}, Buffer.alloc(300_000)] : undefined,
  );
  await expect(run('download')).rejects.toMatchObject({ code: 'map_no_room' });
  expect(tilesAsked().length).toBeGreaterThan(0);
  expect(await files.freeBytes()).toBeGreaterThanOrEqual(200e6);
});

test('a pack is refreshed after 30 days, and stays whole if that fails', async () => {
  const { clock, run, packs, pack } = await device();
  await run('download');
  clock.advance(29 * millisecondsInDay);
  await run('download');
  expect(tilesAsked()).toHaveLength(TILES.count);

  clock.advance(millisecondsInDay);
  standIn.answerWith((path) => (path.includes('/15/') ? [503] : undefined));
  await expect(run('download')).rejects.toMatchObject({ code: 'mapbox_failed' });
  expect(await run('isReady')).toBe(true);

  standIn.answerWith(() => [200, {}, 'newer']);
  await run('download');
  expect(String(await packs.readTile(pack().id, TILES.at(TILES.count - 1)))).toBe('newer');
  expect(Date.parse(pack().fetched_at)).toBe(clock.now());
});

test("a survey's old map stays until the new one is whole, and goes with the assignment", async () => {
  const { run, packs } = await device();
  await packs.add({ name: 'My village', ...areaPlan(areaOf('streets', 10)) });
  await run('finish');
  await run('download');
  const whole = () =>
    packs.list().flatMap(({ fetched_at, area }) => (fetched_at ? [area.mapbox.max_zoom] : []));

  const form = formWith(areaOf('satellite', 12));
  await run('download', { form, shouldPause: () => true });
  expect([whole(), await run('isReady', { form })]).toEqual([[10, 15], false]);
  await run('download', { form });
  expect(whole()).toEqual([10, 12]);
  await run('drop', { form });
  expect(packs.list()).toMatchObject([{ name: 'My village' }]);
});

test('deleting a pack in mid-download leaves nothing, and sync does not bring it back', async () => {
  const { run, packs, pack } = await device();
  let deleting;
  await run('download', { onProgress: () => (deleting ??= packs.empty(pack().id)) });
  await deleting;
  await run('download');
  expect(await packs.bytesUsed(pack().id)).toBe(0);
  expect(pack()).toMatchObject({ done: 0, tileset: null, paused: true });
});
