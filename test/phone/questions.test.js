// The capture and map types have files of their own.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { QUESTION_TYPES } from '../../questions/registry';
import { useField } from '../../stores/field';
import { CAPTURE_FORM } from '../support/capture/form';
import { readCapture } from '../support/capture/hardware';
import { documentsOf } from '../support/emulatorDocuments.js';
import { gps } from '../support/map/location';
import { androidPicker } from '../support/phone/system';
import { attach, phoneFile } from '../support/phone/team';
import { launchApp, newFieldTeam, press, signIn, type } from '../support/phoneApp';

const ask = (type, key, more) => ({ type, key, label: { en: key }, ...more });
const page = (key, ...children) => ask('group', key, { one_page: true, children });
const choicesOf = (...values) => values.map((value) => ({ value, label: { en: value } }));

const METADATA = ['start', 'end', 'today', 'deviceid', 'username', 'start-geopoint'];

const pagesWith = (image_key) => [
  page(
    'typed',
    ask('note', 'welcome'),
    ask('acknowledge', 'consent'),
    ask('monitoring', 'farm', { baseline: true }),
    ask('text', 'story'),
    ask('integer', 'balance'),
    ask('decimal', 'rai', { min: 0, baseline: true }),
    ask('phone', 'phone'),
    ask('email', 'email'),
    ask('calculate', 'hectares', { calculation: '${rai} * 0.16' }),
    ask('hidden', 'round', { default: 'baseline' }),
  ),
  page(
    'picked',
    ask('dropdown', 'owner', { choices: choicesOf('yes', 'no') }),
    ask('dropdown', 'district', { choices: choicesOf('Pua', 'Dansai'), appearance: 'minimal' }),
    ask('multi', 'crops', { choices: choicesOf('rice', 'maize', 'beans') }),
    ask('rank', 'needs', { choices: choicesOf('water', 'seed') }),
    ask('image_choice', 'roof', { choices: [{ ...choicesOf('thatch')[0], image_key }] }),
    ask('scale', 'rating', { min: 1, max: 5 }),
    ask('table', 'harvest', {
      rows: [{ key: 'wet', label: { en: 'wet' } }],
      columns: [ask('integer', 'sacks'), ask('text', 'buyer')],
    }),
  ),
  page('moments', ask('date', 'born'), ask('time', 'call_at')),
  page('visit', ask('datetime', 'next_visit'), ...METADATA.map((t) => ask(t, t.replace('-', '_')))),
];

const field = (label) => screen.getByLabelText(label).props;
const pick = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const nativeView = (name) => screen.root.find(({ type }) => String(type).endsWith(name));

/** Gives the moment at which the system's picker opened. */
async function pickMoment(button, chosen) {
  const timestamp = Date.parse(chosen);
  if (Platform.OS === 'android') {
    androidPicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await press(button);
    await act(async () => {});
    const [{ value, timeZoneName }] = androidPicker.open.mock.lastCall;
    return { at: new Date(value).toISOString(), timeZoneName };
  }
  await press(button);
  const { date, timeZoneName, onChange } = nativeView('RNDateTimePicker').props;
  act(() => onChange({ nativeEvent: { timestamp } }));
  await press('Done');
  return { at: new Date(date).toISOString(), timeZoneName };
}

let team;

async function finalize() {
  await press('Finalize');
  await screen.findByRole('button', { name: /Version 1/ });
  await waitFor(() => expect(useField.getState().unsent).toBe(0));
  const records = await documentsOf(team.org_id, 'submissions');
  return records.map(({ answers }) => JSON.parse(answers.stringValue));
}

beforeAll(async () => {
  team = await newFieldTeam();
  await team.launch(async (survey) => {
    const picture = await phoneFile(Buffer.from('"thatch"'), 'image/png');
    const id = await attach(survey, 'choice_image', picture);
    return { languages: ['en'], children: pagesWith(id) };
  });
});

test('every type has its phone test', () => {
  const asked = [...pagesWith().flatMap(({ children }) => children), ...CAPTURE_FORM.children];
  const tested = new Set([...asked.map(({ type }) => type), 'geopoint', 'map_area']);
  expect(tested).toEqual(new Set(Object.keys(QUESTION_TYPES)));
});

test('each type is answered with its own control, and reaches the server', async () => {
  launchApp();
  await signIn(team.enumerator);
  await screen.findByText('Ready for offline');
  await press(/Version 1/);
  await press('New entity');

  await pick('checkbox', 'Confirmed');
  expect(screen.getByText('welcome')).toBeTruthy();
  await waitFor(() => expect(gps.watches.size).toBe(1));
  act(() => gps.send({ lat: 18.8, lon: 100.8 }));
  await type('farm', 'Hill farm');
  await type('story', 'ปีนี้ฝนดี');
  await type('balance', '๔๒');
  await press('Change the sign');
  await type('rai', '2,5');
  await type('phone', '0812345678');
  await type('email', 'farm@example.test');
  const keyboards = ['story', 'balance', 'rai', 'phone', 'email'].map((at) => field(at).inputMode);
  expect(keyboards).toEqual(['text', 'numeric', 'decimal', 'tel', 'email']);
  await press('Next');

  await pick('radio', 'yes');
  await press(/^district: /);
  fireEvent(screen.getByTestId('modal'), 'requestClose');
  expect(screen.queryByLabelText('Search')).toBeNull();
  await press(/^district: /);
  await type('Search', 'dan');
  await waitFor(() => expect(screen.queryByText('Pua')).toBeNull());
  await pick('radio', 'Dansai');
  for (const name of ['rice', 'beans', 'seed', 'water']) await pick('checkbox', name);
  await waitFor(() =>
    expect(readCapture(nativeView('ExpoImage').props.source[0].uri)).toBe('thatch'),
  );
  await pick('radio', 'thatch');
  act(() => nativeView('RNCSlider').props.onChange({ nativeEvent: { value: 2 } }));
  await press('Higher');
  await type('wet: sacks', '12');
  await type('wet: buyer', 'The mill');
  await press('Next');

  await type('Day', '4');
  await type('Month', '5');
  await type('Year', '1990');
  expect(await pickMoment('Pick from a calendar', '1990-05-31T12:00Z')).toEqual({
    at: '1990-05-04T12:00:00.000Z',
    timeZoneName: 'UTC',
  });
  await pickMoment('Pick from a clock', '2000-01-01T06:05Z');
  expect(['Day', 'Hour', 'Minute'].map((at) => Number(field(at).value))).toEqual([31, 6, 5]);
  await press('Next');

  await pickMoment('Pick from a calendar', '2026-03-01T12:00Z');
  await pickMoment('Pick from a clock', '2000-01-01T23:30Z');
  await press('Next');

  const aMoment = expect.stringMatching(/^\d{4}-\d\d-\d\dT/);
  expect(await finalize()).toEqual([
    {
      ...{ consent: 'OK', farm: 'Hill farm', story: 'ปีนี้ฝนดี', balance: -42, rai: 2.5 },
      ...{ phone: '0812345678', email: 'farm@example.test', hectares: 0.4, round: 'baseline' },
      ...{ owner: 'yes', district: 'Dansai', crops: ['rice', 'beans'], needs: ['seed', 'water'] },
      ...{ roof: 'thatch', rating: 4, harvest: { wet: { sacks: 12, buyer: 'The mill' } } },
      ...{ born: '1990-05-31', call_at: '06:05', start: aMoment, end: aMoment },
      next_visit: expect.stringMatching(/^2026-03-01T23:30/),
      today: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
      deviceid: useField.getState().workspace.installId,
      username: team.enumerator.email,
      start_geopoint: expect.objectContaining({ lat: 18.8, lon: 100.8 }),
    },
  ]);
});

test("a follow-up shows its baseline read-only, and the system's Back keeps it", async () => {
  launchApp();
  await press(/Version 1/);
  await press(/^Hill farm/);
  await type('story', 'A dry year');
  expect(field('farm')).toMatchObject({ value: 'Hill farm', readOnly: true });
  expect(field('rai')).toMatchObject({ value: '2.5', readOnly: true });

  await act(async () => {
    if (Platform.OS === 'android') return DeviceEventEmitter.emit('hardwareBackPress');
    const top = screen.root.findAll(({ type }) => type === 'RNSScreen').at(-1);
    return top.props.onDismissed({ nativeEvent: { dismissCount: 1 } });
  });
  expect(screen.queryByLabelText('story')).toBeNull();

  await press(/^Hill farm/);
  await screen.findByDisplayValue('A dry year');
  for (let left = pagesWith().length; left > 0; left--) await press('Next');
  expect(await finalize()).toContainEqual(
    expect.objectContaining({ farm: 'Hill farm', rai: 2.5, story: 'A dry year' }),
  );
  expect(await documentsOf(team.org_id, 'entities')).toMatchObject([
    { visit_count: { integerValue: '2' } },
  ]);
});
