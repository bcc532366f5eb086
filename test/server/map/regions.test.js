import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { uploadFile } from '../../../demo/media.js';
import { attachRegion } from '../../../demo/region/attach.js';
import { VALLEY_BOUNDS } from '../../../demo/region/valley.js';
import { REGION_FILE_MIME } from '../../../functions/contract/regionFile.js';
import { AUTHORS } from '../../../functions/contract/roles.js';
import { readDoc, readDocs } from '../../../functions/core/database.js';
import { packBasemap } from '../../../map/basemaps.js';
import { packDownloads } from '../../../map/packs/downloads.js';
import { openMapPacks } from '../../../models/mapPacks.js';
import { expectOnlyRoles } from '../../support/callers.js';
import { fakeClock } from '../../support/device/fakeClock.js';
import { fieldTrip, photoForm } from '../../support/device/fieldTrip.js';
import { newPhotoSurvey } from '../../support/media.js';
import { plainRegion } from '../../support/regions.js';

const area = { bounds: VALLEY_BOUNDS, mapbox: { style: 'streets', max_zoom: 14 } };

describe('setting a region', () => {
  let org;
  let survey;
  beforeEach(async () => {
    org = await newPhotoSurvey();
    survey = { org_id: org.org_id, survey_id: org.survey_id };
  });

  const set = (changes) => org.designer.call('surveys.setRegion', { ...survey, ...changes });
  const attach = (bytes) => attachRegion(org.designer, { ...survey, bytes });
  const region = async () => (await readDoc('surveys', survey.survey_id)).region;
  const codeOf = (attempt) => attempt.catch(({ code }) => code);

  test('is for admins and designers', () =>
    expectOnlyRoles(org, AUTHORS, 'surveys.setRegion', () => ({ ...survey, area })));

  test('changes the area and the file apart, logs it, and removes a replaced file', async () => {
    const first = await attach(plainRegion());
    await set({ area });
    const second = await attach(plainRegion({ maxZoom: 12 }));
    expect(await region()).toMatchObject({
      area,
      file: { id: second, tileset: { kind: 'raster', max_zoom: 12, bounds: VALLEY_BOUNDS } },
    });
    expect(await readDoc('media', first)).toBeUndefined();

    await set({ area: null });
    expect(await readDoc('media', second)).toMatchObject({ kind: 'region' });
    await set({ file: null });
    expect([await region(), await readDoc('media', second)]).toEqual([null, undefined]);
    const log = await readDocs({ collection: 'auditLog', where: [['org_id', '==', org.org_id]] });
    expect(log.filter(({ action }) => action === 'region_set')).toHaveLength(5);
  });

  test("refuses a cut file, another org's file or survey, and a wrong area", async () => {
    const other = await newPhotoSurvey();
    const theirs = { org_id: other.org_id, survey_id: other.survey_id };
    const upload = { kind: 'region', bytes: plainRegion(), mime: REGION_FILE_MIME };
    const { id } = await uploadFile(other.admin, { ...theirs, ...upload });
    expect([
      await codeOf(attach(plainRegion().subarray(0, -1))),
      await codeOf(set({ file: { id, name: 'theirs.pmtiles' } })),
      await codeOf(set({ survey_id: other.survey_id, area })),
      await codeOf(set({ area: { ...area, bounds: [98, 6, 105, 20] } })),
      await codeOf(set({ area: { ...area, bounds: [98, 20, 105, 6] } })),
      await codeOf(set({ area: { ...area, mapbox: { style: 'streets', max_zoom: 18 } } })),
      await codeOf(set({ area: { ...area, mapbox: { style: 'pirate', max_zoom: 10 } } })),
    ]).toEqual([
      ...['region_file_cut', 'region_file_missing', 'survey_not_found', 'region_too_many_tiles'],
      ...['bad_request', 'bad_request', 'bad_request'],
    ]);
    expect(await region()).toBeFalsy();
  });
});

describe('a map file on its way to a device', () => {
  const tile = randomBytes(5e6);
  const isRead = ({ action }) => action === 'read';

  async function tripWithRegion() {
    const steps = [packDownloads({ mapbox: null, clock: fakeClock() })];
    const trip = await fieldTrip(photoForm(), { steps });
    const bytes = plainRegion({ maxZoom: 1, makeTile: () => tile });
    await attachRegion(trip.org.admin, { org_id: trip.org_id, survey_id: trip.survey_id, bytes });
    return { ...trip, part: () => trip.phone.state.parts[trip.survey_id].map };
  }

  test('resumes after a restart, gives way to a record, and goes with the assignment', async () => {
    const { phone, user, sync, interview, assign, part } = await tripWithRegion();
    await sync((request) => isRead(request) && request.input.start > 0 && 'requestLost');
    expect(part()).toMatchObject({ ready: false, error: { code: 'offline' } });

    await interview('Waiting');
    await phone.link.drain(() => 'requestLost');
    await phone.restart();
    const order = [];
    await phone.link.drain((request) => {
      if (request.kind === 'submit' || isRead(request))
        order.push(request.input?.start ?? 'record');
    });
    expect(order).toEqual(['record', 4 * 2 ** 20, 8 * 2 ** 20]);
    // The file's hash is checked on another thread, after its last request.
    while (!part().ready && !part().error) await setTimeout(10);
    expect(part()).toEqual({ ready: true });
    const packs = await openMapPacks(phone.workspace);
    expect(tile.equals(await packBasemap(packs, packs.list()[0]).readTile(0, 0, 0))).toBe(true);

    await assign(user, { active: false });
    await sync();
    expect(packs.list()).toEqual([]);
    expect(await packs.bytesUsed()).toBeLessThan(100);
  });

  test('is not begun if it would take from the last 200 MB', async () => {
    const { phone, sync, part } = await tripWithRegion();
    phone.workspace.files.freeBytes = async () => 209e6;
    const reads = [];
    await sync((request) => void (isRead(request) && reads.push(request)));
    expect([part().error.code, reads]).toEqual(['map_no_room', []]);
  });
});
