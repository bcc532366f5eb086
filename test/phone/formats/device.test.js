import { files } from '../../../device/files';
import { records } from '../../../device/records';
import { mediaKey } from '../../../functions/contract/media.js';
import { tileReader } from '../../../functions/contract/regionFile.js';
import { hashRecord } from '../../../functions/contract/submissionRecord.js';
import { readBackup } from '../../../models/backup/readBackup';
import { deviceDraft } from '../../../models/formDraft';
import { openMapPacks } from '../../../models/mapPacks';
import { openWorkspace } from '../../../models/workspace';
import { openDraft } from '../../../stores/fill/openDraft';
import { restoreOrgLanguages } from '../../../stores/orgLanguages';
import { getSession, memberOf, restoreSession } from '../../../stores/session';
import { getTranslator, restoreSettings, useSettings } from '../../../stores/settings';
import { BYTES, DRAFTED_QUESTION, formWith, photoOf } from '../../support/formats/content';
import { declaredFormats } from '../../support/formats/inventory';
import { readSample, sampleNames, thawedDisk } from '../../support/formats/sampleFiles';
import { formatsThatRead } from '../../support/formats/watchedFormat';
import { writeDisk } from '../../support/phone/disk';
import { phoneFile } from '../../support/phone/team';

jest.mock('../../../models/storedFormat', () => require('../../support/formats/watchedFormat'));

const ANSWERS = { taps: 4, pump: 'hand', users: [{ litres: 2.5 }] };

describe.each(sampleNames())('a device of %s', (name) => {
  const { about, device, backup } = readSample(name);
  const { org_id, survey_id, image_key } = about;
  const { synced, queued, draft } = about.records;
  const { collector } = about.accounts;
  let workspace;

  async function mediaBytes(parentId, id) {
    const file = await workspace.media.open(mediaKey(parentId, id));
    return Buffer.from(await file.read(0, file.size));
  }

  beforeAll(async () => {
    await writeDisk(thawedDisk(device));
    await Promise.all([restoreSettings(), restoreSession()]).then(restoreOrgLanguages);
    workspace = await openWorkspace({
      ...{ storage: { files, records }, userId: collector.id, orgId: org_id },
      clock: { now: Date.now, after() {} },
      onChange() {},
      onError: (error) => Promise.reject(error),
    });
  });

  test('has its sign-in, settings and language', () => {
    expect(getSession().user).toEqual({ id: collector.id, email: collector.email });
    expect(memberOf(getSession())).toMatchObject({
      org_name: 'Sample organization',
      role: 'designer',
    });
    expect(useSettings.getState().form_lang).toBe('en');
    expect(getTranslator().t('common.next')).toBe('ຕໍ່ໄປ');
    expect(device.files.install).toContain(workspace.installId);
  });

  test('has its form, with the choice image and the count', async () => {
    expect(workspace.forms.list()).toMatchObject([
      { title: 'Wells', version: 1, can_start: true, collected: 2 },
    ]);
    expect(await workspace.forms.definition(survey_id, 1)).toEqual(formWith(image_key));
    expect(await mediaBytes(survey_id, image_key)).toEqual(BYTES.choiceImage);
  });

  test('resumes its draft', async () => {
    expect(workspace.drafts.list()).toMatchObject([{ id: draft }]);
    const { store } = await openDraft(workspace, { surveyId: survey_id, draftId: draft });
    const answers = await store.getState().finish();
    expect(answers).toMatchObject({ well: 'บ่อ 3', ...ANSWERS });
    expect(await mediaBytes(draft, answers.photo.id)).toEqual(photoOf('บ่อ 3'));
  });

  test('has one record queued and one synced, whose hashes still hold', async () => {
    expect(await workspace.submissions.list()).toMatchObject([
      { id: queued, label: 'บ่อ 2', status: 'queued' },
      { id: synced, label: 'บ่อ 1', status: 'synced' },
    ]);
    const record = await workspace.submissions.read(synced);
    expect(JSON.parse(record.answers)).toMatchObject(ANSWERS);
    expect(await workspace.submissions.receipt(synced)).toMatchObject({ hash: hashRecord(record) });
    expect(workspace.damaged.list()).toEqual([]);
  });

  test('has its entities', async () => {
    const { entities } = workspace;
    expect(await entities.progress(survey_id)).toMatchObject({ complete: true });
    expect(await entities.list(survey_id)).toMatchObject([
      { label: 'บ่อ 1', visit_count: 1, unsent: false },
      { label: 'บ่อ 2', visit_count: 1, unsent: true },
    ]);
    expect((await entities.read(survey_id, synced)).baseline).toEqual({ well: 'บ่อ 1' });
  });

  test('reads a tile from each kind of map', async () => {
    const packs = await openMapPacks(workspace);
    const [region, area] = packs.list();
    const file = await packs.fileStore(region.id).open(mediaKey(survey_id, region.file.id));
    expect(Buffer.from(await tileReader(file)(0, 0, 0))).toEqual(BYTES.tile);
    expect(Buffer.from(await packs.readTile(area.id, [0, 0, 0]))).toEqual(BYTES.tile);
  });

  test("has the designer's draft", async () => {
    expect(await deviceDraft({ org_id, survey_id, owner_id: collector.id }).read()).toMatchObject({
      definition: formWith(image_key, DRAFTED_QUESTION),
      base_version: 1,
    });
  });

  test('made a backup that passes its checks', async () => {
    const opened = await readBackup(await phoneFile(new Uint8Array(backup)), org_id);
    expect(opened.records).toMatchObject([{ id: queued, label: 'บ่อ 2' }]);
    const photo = await opened.openMedia(opened.records[0].media[0], opened.records[0]);
    expect(Buffer.from(await photo.read(0, photo.size))).toEqual(photoOf('บ่อ 2'));
  });
});

test('every format that the app declares has read a sample above', () => {
  expect(formatsThatRead()).toEqual(declaredFormats());
});
