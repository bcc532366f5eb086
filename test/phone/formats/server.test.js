import { waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { openAccount, publishVersion } from '../../../demo/client.js';
import { mediaStoreOf } from '../../../demo/media.js';
import { mediaKey } from '../../../functions/contract/media.js';
import { changedEntities } from '../../../functions/contract/queries/entities.js';
import { countsOfOwner } from '../../../functions/contract/queries/field.js';
import { historyOf } from '../../../functions/contract/queries/responses.js';
import { auditLogOf, devicesOf, membersOf } from '../../../functions/contract/queries/team.js';
import { openMapPacks } from '../../../models/mapPacks';
import { peopleIn, reportsByUser } from '../../../models/roster';
import { signIn } from '../../../stores/account';
import { keeperOf } from '../../../stores/builder/drafts';
import { useField } from '../../../stores/field';
import { useSettings } from '../../../stores/settings';
import { readDocs } from '../../../sync/database';
import { replaceDocuments } from '../../support/emulatorDocuments.js';
import {
  BYTES,
  DRAFTED_QUESTION,
  formWith,
  LANGUAGE,
  photoOf,
} from '../../support/formats/content';
import { documentsOfSample } from '../../support/formats/inventory';
import { readSample, sampleNames, thawedDisk } from '../../support/formats/sampleFiles';
import { eraseDisk, writeDisk } from '../../support/phone/disk';
import { newAccount, phoneFile } from '../../support/phone/team';
import { launchApp } from '../../support/phoneApp';

function unexpired([path, fields]) {
  const expires_at = { timestampValue: new Date(Date.now() + 3_600_000).toISOString() };
  return [path, fields.expires_at?.timestampValue ? { ...fields, expires_at } : fields];
}

describe.each(sampleNames())('a server of %s', (name) => {
  const { about, device, server } = readSample(name);
  const { org_id, survey_id, image_key } = about;
  const as = {};
  const call = (action, input) => as.admin.call(action, { org_id, ...input });

  async function openPhone(disk) {
    await eraseDisk();
    if (disk) await writeDisk(disk);
    await signIn(as.collector.email, as.collector.password);
    launchApp();
    await waitFor(() => expect(useField.getState().sync).toBeTruthy());
    await useField.getState().sync.settled();
    expect(useField.getState().problem).toBeNull();
    return useField.getState().workspace;
  }

  beforeAll(async () => {
    await replaceDocuments(
      Object.keys(await documentsOfSample(about)),
      Object.fromEntries(Object.entries(server).map(unexpired)),
    );
    for (const [who, account] of Object.entries(about.accounts))
      as[who] = await openAccount(account);
  });

  test('gives a new phone the form, entities, map, language and draft', async () => {
    const workspace = await openPhone();
    expect(workspace.forms.list()).toMatchObject([{ title: 'Wells', version: 1, collected: 1 }]);
    expect(await workspace.forms.definition(survey_id, 1)).toEqual(formWith(image_key));
    await waitFor(async () => {
      expect(await workspace.entities.list(survey_id)).toMatchObject([
        { label: 'บ่อ 1', visit_count: 1 },
      ]);
      expect((await openMapPacks(workspace)).list()[0].fetched_at).toBeTruthy();
      expect(useSettings.getState().orgLanguages).toMatchObject([LANGUAGE]);
    });
    expect((await keeperOf(survey_id).open()).definition).toEqual(
      formWith(image_key, DRAFTED_QUESTION),
    );
  });

  test("takes the old phone's queued record, and counts its synced one only once", async () => {
    const { submissions } = await openPhone(thawedDisk(device));
    expect(submissions.unsent()).toEqual([]);

    const record = await submissions.read(about.records.synced);
    const { hash } = await submissions.receipt(record.id);
    const [result] = await as.collector.call('submissions.submit', { org_id, records: [record] });
    expect(result).toMatchObject({ id: record.id, hash });
    expect(await readDocs(countsOfOwner(org_id, as.collector.id))).toMatchObject([{ total: 2 }]);
    expect(await readDocs(changedEntities(org_id, survey_id))).toMatchObject([
      { label: 'บ่อ 1', visit_count: 1 },
      { label: 'บ่อ 2', visit_count: 1 },
    ]);
    expect(await readDocs(historyOf(org_id, record.id))).toMatchObject([
      { label: 'Another label' },
    ]);
    const [{ id, bytes }] = record.media;
    const photo = await mediaStoreOf(as.admin, org_id).read(mediaKey(record.id, id), 0, bytes);
    expect(Buffer.from(photo)).toEqual(photoOf('บ่อ 1'));
  });

  test('exports its records', async () => {
    const { file } = await call('dataExports.create', { survey_id, format: 'csv' });
    const zip = await mediaStoreOf(as.admin, org_id).read(
      mediaKey(survey_id, file.id),
      0,
      file.bytes,
    );
    const rowsOf = (sheet) =>
      Papa.parse(strFromU8(unzipSync(zip)[`${sheet}.csv`]), { header: true }).data;
    expect(rowsOf('responses')[0]).toMatchObject({
      well: 'บ่อ 1',
      taps: '4',
      _enumerator: 'Designer 1',
    });
    expect(rowsOf('users')[0]).toMatchObject({ litres: '2.5' });
  });

  test('goes on with a cut upload', async () => {
    const store = mediaStoreOf(as.collector, org_id);
    const onProgress = jest.fn();
    const file = await phoneFile(BYTES.upload, 'audio/mp4');
    await store.put(about.upload_key, file, { survey_id, kind: 'answer', onProgress });
    expect(onProgress).toHaveBeenNthCalledWith(1, 10, file.size);
    expect(Buffer.from(await store.read(about.upload_key, 0, file.size))).toEqual(BYTES.upload);
  });

  test('knows its published form, and the type that each key had', async () => {
    const publish = (definition) =>
      publishVersion(as.admin, {
        org_id,
        survey_id,
        definition,
        base_version: 1,
        confirmed: false,
      });
    expect(await publish(formWith(image_key))).toEqual({ version: 1, created: false });
    const retyped = formWith(image_key);
    retyped.children[1].type = 'date';
    await expect(publish(retyped)).rejects.toMatchObject({ code: 'meaning_changes' });
  });

  test('knows its team, invitation, join code, devices and log', async () => {
    const [{ member_id }] = await as.invitee.call('team.myInvitations');
    await as.invitee.call('team.acceptInvitation', { member_id });
    await call('team.approveRequests', { user_ids: [as.applicant.id] });
    const latecomer = await newAccount('Enumerator 2');
    await expect(latecomer.call('team.askToJoin', { code: about.code })).rejects.toMatchObject({
      code: 'code_used_up',
    });

    await signIn(as.admin.email, as.admin.password);
    expect(peopleIn(await readDocs(membersOf(org_id)))).toMatchObject([
      { name: 'Admin 1', role: 'admin' },
      { name: 'Designer 1', role: 'designer' },
      { name: 'Enumerator 1', role: 'enumerator' },
      { name: 'Viewer 1', role: 'viewer' },
    ]);
    const reports = reportsByUser(await readDocs(devicesOf(org_id)));
    expect(reports.get(as.collector.id).devices.at(-1).versions).toEqual({ [survey_id]: 1 });
    expect((await readDocs(auditLogOf(org_id))).at(-1)).toMatchObject({
      action: 'org_created',
      actor_name: 'Admin 1',
    });
  });
});
