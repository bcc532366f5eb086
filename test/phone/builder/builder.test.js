import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { deviceDraft } from '../../../models/formDraft';
import { readDocs } from '../../../sync/database';
import { surveysOf } from '../../../functions/contract/queries/surveys.js';
// Loaded ahead, since compiling it on demand would use up the time of a step.
import '../../../screens/dashboard/FormBuilder';
import { readVersion } from '../../../stores/versions';
import { launchApp, newFieldTeam, press, signIn, type } from '../../support/phoneApp';

const KEYBOARD = { endCoordinates: { screenY: 380, height: 260 } };

const openTab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));

async function addQuestion(typeName, key, label) {
  await openTab('Questions');
  await press('Add');
  await press(typeName);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD));
  expect(screen.queryByText('Publish')).toBeNull();
  await type('Key', key);
  await type('Label (English)', label);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD));
}

test('an author builds, reorders, previews and publishes a form on a phone', async () => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } });
  const { org_id, admin } = await newFieldTeam();
  launchApp();
  await signIn(admin);
  await press('New survey');
  await type('Title', 'Market prices');
  await press('Create');

  await addQuestion('Integer', 'price', 'Price');
  await addQuestion('Text', 'goods', 'Goods');
  await openTab('Questions');
  const drag = [
    { state: State.BEGAN, y: 80 },
    { state: State.ACTIVE, y: 70 },
    { y: 5 },
    { state: State.END },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('tree-drag'), drag));
  await screen.findByText('Saved on the server');

  const definition = {
    languages: ['en'],
    children: [
      { type: 'text', key: 'goods', label: { en: 'Goods' } },
      { type: 'integer', key: 'price', label: { en: 'Price' } },
    ],
  };
  const [{ id: survey_id }] = await readDocs(surveysOf(org_id));
  expect((await deviceDraft({ org_id, survey_id, owner_id: admin.id }).read()).definition).toEqual(
    definition,
  );

  await press('Preview');
  await type('Goods', 'Rice');
  await press('Close preview');
  await press('Publish');
  await screen.findByText('Version 1 is published.');
  expect((await readVersion(survey_id, 1)).definition).toEqual(definition);

  await openTab('Versions');
  await screen.findByText('0 responses · 2 questions');
  await screen.findByRole('button', { name: 'Assign people' });
});
