import { createHash } from 'node:crypto';
import { mediaStoreOf } from '../../demo/media.js';
import { mediaKey } from '../../functions/contract/media.js';
import { documentsOf } from '../support/emulatorDocuments.js';
import { startProcess } from '../support/phone/process';
import { switchRadio } from '../support/phone/radio';
import { newFieldTeam } from '../support/phone/team';

const FORM = {
  languages: ['en'],
  children: [
    { type: 'text', key: 'head', label: { en: 'Head of the household' }, required: true },
    { type: 'image', key: 'house', label: { en: 'The house' }, required: true },
    { type: 'integer', key: 'rooms', label: { en: 'Rooms' } },
  ],
};

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

test('a form with a photo is filled offline, outlives two kills and syncs once', async () => {
  const { org_id, admin, enumerator, launch } = await newFieldTeam();
  await launch(FORM);

  let app = await startProcess();
  await app.signIn(enumerator);
  await app.screen.findByText('Ready for offline');
  await app.act(async () => switchRadio(false));

  await app.press(/Version 1/);
  await app.type('Head of the household', 'มาลี Srisuk');
  await app.press('Next');
  await app.press(/^Take photo/);
  await app.press('Capture');
  await app.screen.findByRole('button', { name: /^Retake/, disabled: false });
  await app.press('Next');
  await app.type('Rooms', '๔');
  await app.settle();

  app = await startProcess(await app.kill());
  await app.press('1 draft');
  await app.press(/Saved/);
  expect((await app.screen.findByLabelText('Rooms')).props.value).toBe('๔');
  await app.press('Next');
  await app.press('Finalize');
  await app.screen.findAllByText('1 unsent');

  const disk = await app.kill();
  const photos = Object.keys(disk.files).filter((path) => path.includes('/media/'));
  expect(photos).toHaveLength(1);
  const photoHash = sha256(disk.files[photos[0]]);

  app = await startProcess(disk);
  await app.screen.findAllByText('1 unsent');
  expect(app.screen.queryByText('1 draft')).toBeNull();
  await app.press('Outbox');
  await app.screen.findByText('Queued');
  await app.act(async () => switchRadio(true));
  await app.screen.findByText('Synced');
  await app.kill();

  // As if the app had died before it could store the receipt.
  app = await startProcess(disk);
  await app.press('Outbox');
  await app.screen.findByText('Synced');
  await app.kill();

  const [record, ...others] = await documentsOf(org_id, 'submissions');
  expect(others).toEqual([]);
  expect(await documentsOf(org_id, 'counts')).toMatchObject([{ total: { integerValue: '1' } }]);
  expect(record.owner_id.stringValue).toBe(enumerator.id);
  const { house, ...typed } = JSON.parse(record.answers.stringValue);
  expect(typed).toEqual({ head: 'มาลี Srisuk', rooms: 4 });
  expect(house).toMatchObject({ mime: 'image/jpeg', sha256: photoHash });

  const key = mediaKey(record.id.stringValue, house.id);
  expect(sha256(await mediaStoreOf(admin, org_id).read(key, 0, house.bytes))).toBe(photoHash);
}, 300_000);
