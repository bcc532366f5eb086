// A short spell of real work that leaves one of everything on the device and on the server.
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { joinOrg, launchSurvey } from '../../../demo/client.js';
import { mediaStoreOf } from '../../../demo/media.js';
import { makePmtiles } from '../../../demo/region/pmtiles.js';
import { submitRecords } from '../../../demo/submissions.js';
import { clock } from '../../../device/clock';
import { mediaKey } from '../../../functions/contract/media.js';
import { hashRecord } from '../../../functions/contract/submissionRecord.js';
import { areaPlan } from '../../../map/packs/downloads';
import { fetchArea } from '../../../map/packs/fetchArea';
import { openMapPacks } from '../../../models/mapPacks';
import { receiptFiles } from '../../../models/receipts';
import { saveAsDraft } from '../../../stores/builder/saveAsDraft';
import { exportBackup } from '../../../stores/exportBackup';
import { useField } from '../../../stores/field';
import { openDraft } from '../../../stores/fill/openDraft';
import { changeSettings, useSettings } from '../../../stores/settings';
import { readDisk } from '../phone/disk';
import { switchRadio } from '../phone/radio';
import { shared } from '../phone/system';
import { attach, newAccount, phoneFile } from '../phone/team';
import { launchApp, signIn } from '../phoneApp';
import { BYTES, DRAFTED_QUESTION, formWith, LANGUAGE, photoOf } from './content';
import { documentsOfSample } from './inventory';
import { frozenDisk } from './sampleFiles';

const BOUNDS = [100.7, 18.7, 100.8, 18.8];

async function setUpSurvey(org_id, { admin, collector }) {
  let image_key;
  const survey_id = await launchSurvey(admin, {
    ...{ org_id, title: 'Wells', member_ids: [collector.member_id] },
    async definition(survey) {
      image_key = await attach(
        survey,
        'choice_image',
        await phoneFile(BYTES.choiceImage, 'image/png'),
      );
      return formWith(image_key);
    },
  });
  const region = makePmtiles({ bounds: BOUNDS, maxZoom: 0, makeTile: () => BYTES.tile });
  const file = await phoneFile(region, 'application/vnd.pmtiles');
  const id = await attach({ author: admin, org_id, survey_id }, 'region', file);
  await admin.call('surveys.setRegion', { org_id, survey_id, file: { id, name: 'wells.pmtiles' } });
  return { survey_id, image_key };
}

async function setUpTeam(org_id) {
  const [admin, designer, invitee, applicant] = await Promise.all(
    ['Admin 1', 'Designer 1', 'Viewer 1', 'Enumerator 1'].map(newAccount),
  );
  const call = (action, input) => admin.call(action, { org_id, ...input });
  await call('team.createOrg', { name: 'Sample organization' });
  await call('translations.upload', LANGUAGE);
  await call('team.invite', { people: [{ email: invitee.email, role: 'viewer' }] });
  const { code } = await call('team.createJoinCode', { survey_ids: [], days: 1, max_uses: 1 });
  await applicant.call('team.askToJoin', { code });
  const collector = await joinOrg(admin, org_id, designer, 'designer');
  return { code, accounts: { admin, collector, invitee, applicant } };
}

async function cutAnUpload(account, { org_id, survey_id }) {
  const key = mediaKey(randomUUID(), randomUUID());
  const read = async (start) => BYTES.upload.subarray(start, 10);
  const file = { ...(await phoneFile(BYTES.upload, 'audio/mp4')), read };
  await expect(
    mediaStoreOf(account, org_id).put(key, file, { survey_id, kind: 'answer' }),
  ).rejects.toMatchObject({ code: 'file_cut_short' });
  return key;
}

async function interview(workspace, surveyId, well, { finalize }) {
  const draftId = randomUUID();
  const opened = await openDraft(workspace, { surveyId, draftId });
  const fill = opened.store.getState();
  const photo = { bytes: photoOf(well), mime: 'image/jpeg' };
  fill.answer(['photo'], await workspace.media.put(mediaKey(draftId, randomUUID()), photo));
  fill.answer(['well'], well);
  fill.answer(['taps'], '๔');
  fill.answer(['pump'], 'hand');
  await fill.addInstance(['users']);
  fill.answer(['users', 0, 'litres'], '2,5');
  await fill.saveNow();
  if (finalize) await opened.finalize(await fill.finish());
  return draftId;
}

// The index is written only for many receipts, so the one receipt is listed many times.
const indexReceipts = ({ files, folder }, id) =>
  receiptFiles({ folder, files: { ...files, list: async () => Array(50).fill(id) } }).load();

async function downloadArea(workspace) {
  const packs = await openMapPacks(workspace);
  const plan = areaPlan({ bounds: BOUNDS, mapbox: { style: 'satellite', max_zoom: 0 } });
  const mapbox = {
    isBusy: () => false,
    tileset: async () => ({ kind: 'raster', tile_size: 512 }),
    tile: async () => BYTES.tile,
  };
  const pack = await packs.add({ name: 'North', ...plan });
  await fetchArea(pack, { packs, mapbox, clock, shouldPause: () => false, onProgress() {} });
}

/** Gives `{ about, device, server, backup }`. `about` has the ids by which a test finds things. */
export async function makeSample() {
  const org_id = randomUUID();
  const { code, accounts } = await setUpTeam(org_id);
  const { survey_id, image_key } = await setUpSurvey(org_id, accounts);
  const upload_key = await cutAnUpload(accounts.collector, { org_id, survey_id });

  launchApp();
  await signIn(accounts.collector);
  await screen.findByText('Wells');
  const { workspace, sync } = useField.getState();
  await waitFor(async () => {
    expect((await openMapPacks(workspace)).list()[0].fetched_at).toBeTruthy();
    expect(useSettings.getState().orgLanguages).toHaveLength(1);
  });

  const synced = await interview(workspace, survey_id, 'บ่อ 1', { finalize: true });
  await sync.settled();
  sync.request();
  await waitFor(async () =>
    expect((await workspace.entities.progress(survey_id)).cursor).toBeTruthy(),
  );
  await sync.settled();
  const changed = { ...(await workspace.submissions.read(synced)), label: 'Another label' };
  await submitRecords(accounts.collector, [{ ...changed, hash: hashRecord(changed) }]);
  await saveAsDraft({ surveyId: survey_id, definition: formWith(image_key, DRAFTED_QUESTION) });

  switchRadio(false);
  const queued = await interview(workspace, survey_id, 'บ่อ 2', { finalize: true });
  const draft = await interview(workspace, survey_id, 'บ่อ 3', { finalize: false });
  await indexReceipts(workspace, synced);
  await downloadArea(workspace);
  await changeSettings({ ui_lang: LANGUAGE.code, form_lang: 'en' });
  await exportBackup();
  const device = frozenDisk(await readDisk());
  screen.unmount();
  await sync.settled();
  switchRadio(true);

  const named = Object.entries(accounts).map(([who, { id, email, name }]) => [
    who,
    { id, email, name },
  ]);
  const about = {
    ...{ org_id, survey_id, image_key, upload_key, code },
    accounts: Object.fromEntries(named),
    records: { synced, queued, draft },
  };
  return { about, device, server: await documentsOfSample(about), backup: shared.pop().bytes };
}
