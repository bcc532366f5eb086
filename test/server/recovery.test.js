import { parse } from 'csv-parse/sync';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { mediaStoreOf } from '../../demo/media.js';
import { mediaKey } from '../../functions/contract/media.js';
import { ADMINS } from '../../functions/contract/roles.js';
import { readDoc } from '../../functions/core/database.js';
import { LIMITS } from '../../functions/engine/limits.js';
import { readBackup } from '../../models/backup/readBackup';
import { writeBackup } from '../../models/backup/writeBackup';
import { recoverBackup } from '../../sync/recoverBackup';
import { expectOnlyRoles } from '../support/callers.js';
import { fieldTrip, photoForm } from '../support/device/fieldTrip.js';
import { newAccount } from '../support/org.js';
import { makeRecord } from '../support/submissions.js';

const asFile = (bytes) => ({
  name: 'backup.zip',
  size: bytes.length,
  read: async (start, length) => bytes.slice(start, start + length),
});

async function exportZip({ phone, user }, drafts) {
  const member = { id: user.member_id, name: user.name, org_name: 'Test organization' };
  const { parts } = await writeBackup(
    phone.workspace,
    drafts.map(({ id }) => id),
    member,
    0,
  );
  const chunks = [];
  for await (const part of parts) chunks.push(part);
  return new Uint8Array(Buffer.concat(chunks));
}

async function recoverZip({ org: { admin }, org_id }, bytes) {
  const outcomes = await recoverBackup(await readBackup(asFile(bytes), org_id), {
    media: mediaStoreOf(admin, org_id),
    call: (action, input) => admin.call(action, { org_id, ...input }),
    onProgress() {},
  });
  return outcomes.map(({ created, refusal }) => refusal?.code ?? created);
}

test("a removed member's work enters a closed survey once, and their own upload replaces it", async () => {
  const trip = await fieldTrip();
  const { org, org_id, user } = trip;
  const team = (action) =>
    org.admin.call(`team.${action}`, { org_id, member_ids: [user.member_id] });
  const drafts = [await trip.interview('=สมศรี', { photos: 2 }), await trip.interview('B')];
  const zip = await exportZip(trip, drafts);

  const parts = unzipSync(zip);
  const rows = parse(strFromU8(parts['tables/Test survey/responses.csv']), {
    columns: true,
    bom: true,
  });
  expect(rows.map(({ name }) => name)).toEqual(["'=สมศรี", 'B']);
  expect(parts[rows[0].photo_2]).toHaveLength(500);

  await trip.asAdmin('surveys.close');
  await team('removeMembers');
  expect(await recoverZip(trip, zip)).toEqual([true, true]);
  const rezipped = zipSync({ folder: parts, '__MACOSX/._backup.json': strToU8('junk') });
  expect(await recoverZip(trip, rezipped)).toEqual([false, false]);
  expect(await readDoc('submissions', drafts[0].id)).toMatchObject({
    member_id: user.member_id,
    recovered_by: org.admin.member_id,
  });

  await team('restoreMembers');
  await trip.sync();
  expect(Object.values(await trip.statuses())).toEqual(['synced', 'synced']);
  expect(await readDoc('submissions', drafts[0].id)).not.toHaveProperty('recovered_by');
  expect(await trip.serverTotal()).toBe(2);
});

test('a damaged record and a lost photo hold up none of the others', async () => {
  const trip = await fieldTrip();
  const { workspace, disk } = trip.phone;
  const drafts = [];
  for (const name of ['cut', 'no photo', 'whole'])
    drafts.push(await trip.interview(name, { photos: 1 }));
  const path = `${workspace.folder}/submissions/${drafts[0].id}`;
  const cut = (await disk.files.readText(path)).slice(0, 200);
  await disk.files.write(path, cut);
  await workspace.media.remove(mediaKey(drafts[1].id, drafts[1].saved.photo_1.id));

  const zip = await exportZip(trip, drafts);
  const parts = unzipSync(zip);
  expect(strFromU8(parts[`damaged/${drafts[0].id}/record.txt`])).toBe(cut);
  expect(parts[`damaged/${drafts[0].id}/${drafts[0].saved.photo_1.id}`]).toHaveLength(500);
  expect(await recoverZip(trip, zip)).toEqual(['media_incomplete', true]);
});

test('a bad ZIP is refused by name before anything is sent', async () => {
  const trip = await fieldTrip();
  const zip = await exportZip(trip, [await trip.interview('A', { photos: 1 })]);
  const parts = unzipSync(zip);
  const [record, photo] = Object.keys(parts);
  const edited = strToU8(strFromU8(parts[record]).replace('"name": "A"', '"name": "Z"'));

  for (const [code, file, orgId = trip.org_id] of [
    ['not_a_backup', asFile(strToU8('hello'))],
    ['not_a_backup', asFile(zipSync({ 'other.txt': strToU8('hello') }))],
    ['backup_cut_short', asFile(zip.slice(0, -100))],
    ['backup_broken', asFile(zipSync({ ...parts, [record]: edited }))],
    ['backup_broken', asFile(zipSync({ ...parts, [photo]: parts[photo].slice(1) }))],
    ['backup_too_large', { ...asFile(zip), size: LIMITS.backupBytes + 1 }],
    ['backup_of_other_org', asFile(zip), 'another org'],
  ]) {
    await expect(readBackup(file, orgId)).rejects.toMatchObject({
      code,
      params: { file: 'backup.zip' },
    });
  }
});

test('only an admin recovers, only for a member, and never over a stored record', async () => {
  const { org, org_id, survey_id, user } = await fieldTrip();
  const recordBy = (account, fields) =>
    makeRecord(account, {
      org_id,
      survey_id,
      definition: photoForm(),
      answers: { name: 'A' },
      ...fields,
    });
  const recover = (record) => org.admin.call('submissions.recover', { org_id, record });

  await expectOnlyRoles(org, ADMINS, 'submissions.recover', () => ({ record: recordBy(user) }));
  await expect(recover(recordBy(await newAccount()))).rejects.toMatchObject({
    code: 'unknown_collector',
  });

  const first = recordBy(user);
  await recover(first);
  expect(await recover(recordBy(user, { id: first.id, answers: { name: 'Z' } }))).toEqual({
    created: false,
  });
  await expect(recover(recordBy(org.designer, { id: first.id }))).rejects.toMatchObject({
    code: 'id_taken',
  });
  expect((await readDoc('submissions', first.id)).answers).toBe(first.answers);
});
