import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { mediaKey } from '../../../functions/contract/media.js';
import { useField } from '../../../stores/field';
import { serverMedia } from '../../../sync/serverMedia';
import { CAPTURE_FORM } from '../../support/capture/form';
import { hardware, readCapture } from '../../support/capture/hardware';
import { launchApp, newFieldTeam, press, signIn } from '../../support/phoneApp';

const workspace = () => useField.getState().workspace;
const shows = (name) => screen.findByRole('button', { name, disabled: false });

const appGoes = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

/** What each file of the only draft was captured with. */
async function draftFiles() {
  const { drafts, media } = workspace();
  const [{ id }] = await drafts.list();
  const urls = await Promise.all(
    (await media.list(id)).map((name) => media.getUrl(mediaKey(id, name))),
  );
  return urls.map(readCapture);
}

async function takePhoto(action) {
  await press(action);
  fireEvent.press(await shows('Capture'));
  await waitFor(() => expect(hardware.camera).toBeNull());
}

let team;
beforeAll(async () => {
  team = await newFieldTeam();
  await team.launch(CAPTURE_FORM);
});

async function resumeDraft() {
  launchApp();
  await press('1 draft');
  await press(/Saved/);
}

// The tests follow one interview. Between them the app is taken down, as if the system killed it.
test('a photo needs the camera, is shrunk, and replaces the old one only once saved', async () => {
  launchApp();
  await signIn(team.enumerator);
  await screen.findByText('Ready for offline');
  await press(/Version 1/);

  hardware.replyToPrompt = 'denied';
  await press(/^Take photo/);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  Object.assign(hardware, { replyToPrompt: 'granted' }).access.camera = 'granted';
  await appGoes('active');
  expect(screen.queryByText('Permission needed')).toBeNull();

  await takePhoto(/^Take photo/);
  const [first] = await draftFiles();
  expect(first).toMatchObject({ width: 1200, height: 1600, format: 'jpeg', compress: 0.7 });
  await takePhoto(/^Retake/);
  const afterRetake = await draftFiles();
  expect(afterRetake).toEqual([expect.not.objectContaining({ name: first.name })]);

  AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
  await takePhoto(/^Retake/);
  expect(await draftFiles()).toHaveLength(2);
  expect(await draftFiles()).toContainEqual(afterRetake[0]);

  await press('Next');
  await press('Next');
  await press(/^Record video/);
  await shows('Start recording');
});

test('after a death with the camera open, a video is recorded at that question', async () => {
  await resumeDraft();
  await press(/^Record video/);
  fireEvent.press(await shows('Start recording'));
  await screen.findByText('0:00 / 2:00');
  await act(async () => hardware.camera.stopRecording());

  await screen.findByLabelText('Video');
  expect(readCapture(hardware.player.uri)).toMatchObject({
    videoQuality: '720p',
    maxDuration: 120,
  });
  expect(hardware.player.uri.endsWith('.mov')).toBe(Platform.OS === 'ios');
});

test('audio is kept after a phone call, in the background and on leaving the page', async () => {
  await resumeDraft();
  await press('Back');
  const interruptions = [
    () => (hardware.recorder.isRecording = false),
    () => appGoes('background'),
    () => press('Next').then(() => press('Back')),
  ];
  for (const interrupt of interruptions) {
    fireEvent.press(await shows(/^Record (audio|again): Their story/));
    await screen.findByText('0:00 / 10:00');
    const before = (await draftFiles()).map(({ name }) => name);
    await interrupt();
    await screen.findByText('0:00 / 1:05');
    await waitFor(() => expect(before).not.toContain(readCapture(hardware.player.uri).name));
  }
  expect(readCapture(hardware.player.uri)).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    forDuration: 600,
  });
  await press('Play');
  await shows('Pause');
});

test('a signature and a barcode follow, and the server gets the four files', async () => {
  await resumeDraft();
  await press('Next');
  await press('Next');
  await press(/^Sign: /);
  const pad = await screen.findByLabelText('Signature pad');
  fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
  fireEvent(pad, 'responderGrant', {
    nativeEvent: { pageX: 20, pageY: 110, locationX: 10, locationY: 10 },
  });
  fireEvent(pad, 'responderMove', { nativeEvent: { pageX: 110, pageY: 150 } });
  expect(pad.findAll(({ props }) => props.d)[0].props.d).toBe('M20.0,20.0l0.1,0L200.0,100.0');
  await press('Done');
  await shows(/^Sign again/);

  await press('Next');
  await press(/^Scan code/);
  await shows('Turn the light on');
  await act(async () => hardware.camera.see('007-ABC'));
  expect(screen.getByDisplayValue('007-ABC')).toBeTruthy();
  await press('Next');
  await press('Finalize');

  const { submissions, media } = workspace();
  await waitFor(async () => expect(await submissions.list()).toMatchObject([{ status: 'synced' }]));
  const [{ id }] = await submissions.list();
  const keys = (await media.list(id)).map((name) => mediaKey(id, name));
  expect(keys).toHaveLength(4);
  const server = serverMedia(team.enumerator.id, team.org_id);
  for (const key of keys)
    expect(readCapture(await server.getUrl(key))).toEqual(readCapture(await media.getUrl(key)));
});
