import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import MapView from '../../../components/map/MapView';
import PointsMap from '../../../components/map/PointsMap';
import { placeAt, VALLEY_BOUNDS, valleyPmtiles, valleyTiler } from '../../../demo/region/valley.js';
import { files } from '../../../device/files';
import { takeQuietFix } from '../../../device/location';
import { mediaKey } from '../../../functions/contract/media.js';
import { tilesCovering } from '../../../functions/contract/region.js';
import { describeRegionFile } from '../../../functions/contract/regionFile.js';
import { openMapPacks } from '../../../models/mapPacks';
import geopoint from '../../../questions/geopoint';
import mapArea from '../../../questions/map_area';
import { useField } from '../../../stores/field';
import { gps } from '../../support/map/location';

const [HOUSE, WELL] = [placeAt(0, 0), placeAt(30, 0)];

const webView = () => screen.getByTestId('webview', { includeHiddenElements: true }).props;
const posted = (type) => [...webView().posted].filter((message) => message.type === type);
const shown = (name) => posted('set').findLast((message) => message.name === name);
const fromPage = (type, fields) =>
  act(async () =>
    webView().onMessage({ nativeEvent: { data: JSON.stringify({ type, ...fields }) } }),
  );
const killWebView = () =>
  act(async () =>
    webView()[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone'](),
  );

const button = (name) => screen.getByRole('button', { name });
const press = (name) => act(async () => fireEvent.press(button(name)));
const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function sendFix(place, options) {
  await act(async () => gps.send(place, options));
  await pass(1);
}

const onSave = jest.fn();
const saved = () => onSave.mock.lastCall[0];

function Question({ type: { Answer }, question, start = null }) {
  const [value, setValue] = useState(start);
  async function save(raw) {
    setValue(raw);
    return onSave(raw);
  }
  return <Answer question={question} raw={value} value={value} label="Where?" onChange={save} />;
}

async function ask(type, question = {}, start) {
  render(<Question {...{ type, question, start }} />);
  await pass(1);
}

// The clock runs on from test to test, as fixes' times do.
beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  onSave.mockReset().mockReturnValue(true);
  Object.assign(gps, { isSwitchedOn: true, permission: { status: 'granted' } });
  useField.setState({ workspace: null });
});

describe('the bridge', () => {
  test("answers the page's requests from a stored PMTiles file", async () => {
    const workspace = { files, folder: randomUUID() };
    const packs = await openMapPacks(workspace);
    const { id } = await packs.add({ survey_id: 'farms', file: { id: 'valley' } });
    const [store, key] = [packs.fileStore(id), mediaKey('farms', 'valley')];
    await store.put(key, { bytes: new Uint8Array(valleyPmtiles()) });
    const tileset = await describeRegionFile(await store.open(key));
    await packs.update(id, { tileset, fetched_at: new Date().toISOString() });
    useField.setState({ workspace });

    render(<MapView />);
    await pass(1);
    await fromPage('ready');
    expect(posted('fit')).toMatchObject([{ bounds: VALLEY_BOUNDS }]);
    expect(shown('basemaps').value).toMatchObject([{ id, kind: 'vector', max_zoom: 15 }]);
    expect(webView().onShouldStartLoadWithRequest({ url: 'https://example.test/' })).toBe(false);

    const [z, x, y] = tilesCovering(VALLEY_BOUNDS, 15).at(10);
    await fromPage('tile', { request: 1, basemap: id, z, x, y });
    await fromPage('tile', { request: 2, basemap: id, z, x: 0, y: 0 });
    await waitFor(() =>
      expect(posted('tile')).toMatchObject([
        { request: 1, data: valleyTiler(15)(z, x, y).toString('base64') },
        { request: 2, data: null },
      ]),
    );
  });

  test('sends the page no labels, and gives way to a list if the page keeps dying', async () => {
    const label = `<img src=x onerror="alert('O\\'Neil')">`;
    const points = [
      { id: 'far', kind: 'entity', label, ...placeAt(0, 300) },
      { id: 'near', kind: 'draft', label: 'The well', ...WELL },
    ];
    const onOpen = jest.fn();
    render(<PointsMap {...{ points, onOpen }} position={HOUSE} describe={({ id }) => id} />);
    await pass(1);
    await fromPage('ready');
    expect(JSON.stringify([...webView().posted])).not.toMatch(/onerror|well/);
    await fromPage('picked', { indexes: [1], revision: shown('points').revision - 1 });
    await fromPage('picked', { indexes: [0], revision: shown('points').revision });
    expect(onOpen.mock.calls).toEqual([[points[0]]]);

    const logging = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    for (let deaths = 0; deaths < 3; deaths += 1) await killWebView();
    expect(logging).toHaveBeenCalledWith('The map cannot be drawn.', expect.any(Error));
    const [first, second] = screen.getAllByRole('button');
    expect(first).toHaveTextContent('The well30 m east (90°)near');
    expect(second).toHaveTextContent(`${label}300 m north (0°)far`);
  });
});

describe('a geopoint', () => {
  async function startCapture(question) {
    await ask(geopoint, question);
    await press('Record location');
  }

  test('keeps the best fresh fix, and runs the GPS only while it is taken', async () => {
    await ask(geopoint);
    expect(gps.watches.size).toBe(0);
    await press('Record location');
    expect([...gps.watches.values()]).toMatchObject([
      { distanceInterval: 0, mayShowUserSettingsDialog: false },
    ]);
    await sendFix(placeAt(-100, 0), { accuracy: 2 });
    await sendFix({ lat: 0, lon: 0.0001 }, { accuracy: 30 });
    const time = new Date().toISOString();
    await sendFix({ lat: 0, lon: 0 }, { accuracy: 4, mocked: true });
    await sendFix({ lat: 0.0001, lon: 0 }, { accuracy: 12 });
    await press('Use this location');
    expect(saved()).toEqual({
      lat: 0,
      lon: 0,
      accuracy_m: 4,
      altitude_m: 150,
      time,
      mocked: true,
      placed: false,
    });
    expect(screen.getByText('0.000000, 0.000000')).toBeOnTheScreen();
    expect(gps.watches.size).toBe(0);
  });

  test.each([
    ['right', 0],
    ['a year slow', 3e10],
    ['an hour fast', -3.6e6],
  ])("ignores a replayed fix when the phone's clock is %s", async (_, offset) => {
    const taken = (secondsAgo) => Date.now() + offset - secondsAgo * 1000;
    await startCapture();
    await sendFix(HOUSE, { accuracy: 3, timestamp: taken(25) });
    expect(button('Use this location')).toBeDisabled();
    for (let fixes = 0; fixes < 2; fixes += 1)
      await sendFix(WELL, { accuracy: 40, timestamp: taken(0) });
    await press('Use this location');
    expect(saved()).toMatchObject(WELL);
  });

  test('worse than 50 m warns and still saves', async () => {
    await startCapture();
    await sendFix(HOUSE, { accuracy: 51 });
    await press('Use this location');
    expect(screen.getByText(/worse than 50 m/)).toBeOnTheScreen();
    expect(saved().accuracy_m).toBe(51);
  });

  test.each([false, true])('can be placed on the map: %s', async (allow_placing) => {
    await startCapture({ allow_placing });
    await sendFix(HOUSE);
    await fromPage('tapped', { place: WELL });
    await press('Use this location');
    const expected = allow_placing ? { ...WELL, accuracy_m: null } : HOUSE;
    expect(saved()).toMatchObject({ ...expected, placed: allow_placing });
  });

  test('drops a stale fix, says so after two minutes without one, and can retry', async () => {
    await startCapture();
    await sendFix(HOUSE);
    await pass(117);
    expect(button('Use this location')).toBeDisabled();
    expect(screen.queryByText(/two minutes/)).toBeNull();
    await pass(3);
    expect(screen.getByText(/two minutes/)).toBeOnTheScreen();
    await press('Retry');
    expect(screen.getByText(/Finding your position/)).toBeOnTheScreen();
    await pass(120);
    expect(screen.getByText(/two minutes/)).toBeOnTheScreen();
    await press('Close');
    expect([gps.watches.size, onSave.mock.calls]).toEqual([0, []]);
  });

  const approximate = Platform.select({
    android: { android: { accuracy: 'coarse' } },
    ios: { ios: { accuracy: 'reduced' } },
  });

  test.each([
    [/approximate location/, { permission: { status: 'granted', ...approximate } }],
    [/switched off/, { isSwitchedOn: false }],
    [/Permission needed/, { permission: { status: 'denied' } }],
  ])('explains %s, offers the settings and sees the change', async (words, state) => {
    const opener =
      Platform.OS === 'android' && state.isSwitchedOn === false ? 'sendIntent' : 'openSettings';
    const opening = jest.spyOn(Linking, opener).mockClear().mockResolvedValue();
    Object.assign(gps, state);
    await ask(geopoint);
    expect(screen.getByText(words)).toBeOnTheScreen();
    await press('Open settings');
    expect(opening).toHaveBeenCalledTimes(1);

    Object.assign(gps, { isSwitchedOn: true, permission: { status: 'granted' } });
    await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
    expect(screen.queryByText(words)).toBeNull();
  });

  test('that is taken unasked stops the GPS at the first good fix', async () => {
    takeQuietFix(onSave, onSave);
    await pass(1);
    for (const accuracy of [200, 300, 20, 3]) await sendFix(HOUSE, { accuracy });
    expect(onSave.mock.calls.map(([{ accuracy_m }]) => accuracy_m)).toEqual([200, 20]);
    expect(gps.watches.size).toBe(0);
  });
});

describe('a boundary', () => {
  test('is walked without the noise, and is as it was after the WebView is killed', async () => {
    await ask(mapArea);
    await press('Map the boundary');
    await fromPage('ready');
    await press('Walk');
    for (const [east, north, accuracy] of [
      [0, 0, 4],
      [2, 1, 4],
      [100, 0, 4],
      [300, 300, 45],
      [100, 50, 4],
    ])
      await sendFix(placeAt(east, north), { accuracy });
    const corners = [placeAt(0, 0), placeAt(100, 0), placeAt(100, 50)];
    expect(saved().points).toMatchObject(corners);
    expect(screen.getByText('Area 2,500 m² (0.25 ha)')).toBeOnTheScreen();

    const camera = { center: [102.6, 16.2], zoom: 18.5 };
    await fromPage('moved', { camera, bounds: VALLEY_BOUNDS });
    await killWebView();
    await sendFix(placeAt(0, 50), { accuracy: 4 });
    expect(posted('set')).toEqual([]);
    await fromPage('ready');
    expect(posted('start')).toMatchObject([{ camera }]);
    expect(shown('shape').value.coordinates).toEqual(
      [...corners, placeAt(0, 50)].map(({ lon, lat }) => [lon, lat]),
    );
  });

  test('may not cross itself, though a line may, and a failed save is shown', async () => {
    const bowTie = { points: [placeAt(0, 0), placeAt(40, 30), placeAt(40, 0), placeAt(0, 30)] };
    await ask(mapArea, { shape: 'line' }, bowTie);
    expect(screen.getByText('Length 130 m')).toBeOnTheScreen();

    await ask(mapArea, {}, bowTie);
    await press('Continue or change');
    expect(button('Done')).toBeDisabled();
    onSave.mockReturnValue(false);
    await press('Undo');
    expect(button('Done')).toBeEnabled();
    expect(screen.getByText(/was not saved/)).toBeOnTheScreen();
  });
});
