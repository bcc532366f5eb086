import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { unpackDefinition } from '../../functions/contract/packedDefinition.js';
// Loaded ahead, since compiling them on demand would use up the time of a step.
import '../../screens/dashboard/FormBuilder';
import { signOut } from '../../stores/account';
import '../../utils/xlsform';
import { documentsOf } from '../support/emulatorDocuments.js';
import { switchRadio } from '../support/phone/radio';
import { shared, willPick } from '../support/phone/system';
import { launchApp, newFieldTeam, press, signIn, type } from '../support/phoneApp';

const FORM = {
  languages: ['en'],
  children: [
    { type: 'text', key: 'site', label: { en: 'Site' } },
    { type: 'image', key: 'photo', label: { en: 'Photo' } },
  ],
};

async function share(button) {
  await press(button);
  await waitFor(() => expect(shared).toHaveLength(1));
  return shared.pop();
}

let team;
beforeAll(async () => {
  team = await newFieldTeam();
  await team.launch(FORM);
});

test('a backup goes out by the share sheet, and comes in by the document picker', async () => {
  launchApp();
  await signIn(team.enumerator);
  await screen.findByText('Ready for offline');
  switchRadio(false);
  await press(/Version 1/);
  await type('Site', 'บ่อ 7');
  await press('Next');
  await press(/^Take photo/);
  await press('Capture');
  await screen.findByRole('button', { name: /^Retake/, disabled: false });
  await press('Next');
  await press('Finalize');
  await press('Outbox');

  const backup = await share('Export all as ZIP');
  expect(backup).toMatchObject({ name: expect.stringMatching(/\.zip$/), mime: 'application/zip' });
  const folders = Object.keys(unzipSync(backup.bytes)).map((path) => path.split('/')[0]);
  expect(folders.sort()).toEqual(['backup.json', 'media', 'submissions', 'tables']);

  await signOut();
  switchRadio(true);
  await signIn(team.admin);
  fireEvent.press(await screen.findByRole('tab', { name: 'Organization' }));
  await press('Recover a backup');
  await press('Choose a ZIP');
  willPick(backup);
  await press('Choose a ZIP');
  await press('Recover');
  await screen.findByText('Recovered: 1. Already on the server: 0.');

  const [record] = await documentsOf(team.org_id, 'submissions');
  const { site, photo } = JSON.parse(record.answers.stringValue);
  expect(site).toBe('บ่อ 7');
  expect(await documentsOf(team.org_id, 'media')).toMatchObject([
    { sha256: { stringValue: photo.sha256 } },
  ]);
});

test('the template goes out as a workbook, and is imported with its Thai', async () => {
  launchApp();
  await press('Import');
  const template = await share(/template/);
  expect(template.name).toMatch(/\.xlsx$/);

  willPick(template);
  await press('Choose files');
  await press('Confirm');
  await screen.findByRole('button', { name: 'Publish' });

  const [draft] = await documentsOf(team.org_id, 'formDrafts');
  const { children } = unpackDefinition(Buffer.from(draft.definition.bytesValue, 'base64'));
  expect(children[0].label).toEqual({ en: 'What is your name?', th: 'คุณชื่ออะไร' });
});
