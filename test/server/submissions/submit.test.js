import { randomUUID } from 'node:crypto';
import { uploadFile } from '../../../demo/media.js';
import { assignmentsOfMember, countsOfOwner } from '../../../functions/contract/queries/field.js';
import { COLLECTORS } from '../../../functions/contract/roles.js';
import { hashRecord } from '../../../functions/contract/submissionRecord.js';
import { docRef, readDoc, readDocs } from '../../../functions/core/database.js';
import { LIMITS } from '../../../functions/engine/limits.js';
import { expectOnlyRoles } from '../../support/callers.js';
import { photoForm } from '../../support/device/fieldTrip.js';
import { isIndexed } from '../../support/indexes.js';
import { newOrg } from '../../support/org.js';
import { makeRecord } from '../../support/submissions.js';

const definition = photoForm();
let org, org_id, survey_id;

beforeAll(async () => {
  org = await newOrg();
  org_id = org.org_id;
});
beforeEach(async () => {
  survey_id = await org.launch(definition, { assigned: [org.enumerator, org.admin] });
});

const record = (fields, account = org.enumerator) =>
  makeRecord(account, { org_id, survey_id, definition, answers: { name: 'Mali' }, ...fields });
const rehashed = (made) => ({ ...made, hash: hashRecord(made) });
const send = (records, account = org.enumerator) =>
  account.call('submissions.submit', { org_id, records });
const outcomes = async (...args) =>
  (await send(...args)).map(({ refusal, failed }) => refusal?.code ?? (failed ? 'failed' : 'ok'));
const counts = () => readDoc('counts', `${survey_id}_${org.enumerator.member_id}`);
const history = (id) => readDocs({ collection: `submissions/${id}/history` });

test('only those who collect may submit', () =>
  expectOnlyRoles(org, COLLECTORS, 'submissions.submit', (account) => ({
    records: [record({}, account)],
  })));

test('a record is stored under its own id and sender, and counted by version', async () => {
  await org.publishNext(survey_id, photoForm({ extra: 'age' }));
  const sent = [record(), record(), record({ version: 2 })];
  const forged = { member_id: org.admin.member_id, flags: ['x'], recovered_by: 'x', role: 'admin' };
  expect(await send(sent.map((each) => ({ ...each, ...forged })))).toMatchObject(
    sent.map(({ id, hash }) => ({ id, hash })),
  );

  const { bytes, ledger_id, location, ...fields } = sent[0];
  expect(await readDoc('submissions', sent[0].id)).toEqual({
    ...fields,
    ...{ format: 1, lat: null, lon: null, accuracy_m: null, flags: [] },
    member_id: org.enumerator.member_id,
    synced_at: expect.anything(),
  });
  expect(await counts()).toMatchObject({ total: 3, versions: { 1: 2, 2: 1 } });
});

test('repeats, in one call or in several at once, leave one record and one count', async () => {
  const [a, b, c] = [record(), record(), record()];
  const replies = await Promise.all(
    [[a, b], [b, a, c], [c, c], [a]].map((batch) => outcomes(batch)),
  );
  expect(new Set(replies.flat())).toEqual(new Set(['ok']));
  expect([(await counts()).total, await history(a.id)]).toEqual([3, []]);
});

test("other content under an id goes to the owner's history, and anyone else is refused", async () => {
  const first = record();
  const changed = record({ id: first.id, answers: { name: 'Changed' } });
  await send([first]);
  const stored = await readDoc('submissions', first.id);
  expect(await send([changed, changed])).toMatchObject(Array(2).fill({ hash: changed.hash }));
  expect(await outcomes([record({ id: first.id }, org.admin), first], org.admin)).toEqual([
    'id_taken',
    'wrong_sender',
  ]);
  expect(await readDoc('submissions', first.id)).toEqual(stored);
  expect(await history(first.id)).toMatchObject([{ hash: changed.hash, answers: changed.answers }]);
  expect((await counts()).total).toBe(1);
});

test("the collector's upload replaces a recovered record without counting again", async () => {
  const recovered = record();
  await send([recovered]);
  await docRef('submissions', recovered.id).update({ recovered_by: org.admin.member_id });
  await org.admin.call('surveys.close', { org_id, survey_id });
  const own = record({ id: recovered.id, answers: { name: 'As collected' } });
  expect(await outcomes([own])).toEqual(['ok']);

  const stored = await readDoc('submissions', own.id);
  expect([stored.answers, stored.recovered_by]).toEqual([own.answers, undefined]);
  expect(await history(own.id)).toMatchObject([{ hash: recovered.hash }]);
  expect((await counts()).total).toBe(1);
});

test('each bad record gets its own answer, and its neighbours are stored', async () => {
  const silenced = jest.spyOn(console, 'error').mockImplementation(() => {});
  const unassigned = await org.launch(definition, { assigned: [org.admin] });
  const foreign = await (await newOrg()).launch(definition);
  const id = randomUUID();
  const upload = { org_id, survey_id, kind: 'answer', bytes: Buffer.from('x'), mime: 'image/png' };
  const file = await uploadFile(org.enumerator, { ...upload, parent_id: id });
  const cases = [
    ['ok', record({ answers: { name: 7, unknown: [{ constructor: null }] } })],
    ['bad_request', null],
    ['bad_request', rehashed({ ...record(), answers: '[' })],
    ['bad_request', record({ answers: { name: 'ก'.repeat(LIMITS.answerBytes / 3) } })],
    ['record_altered', { ...record(), answers: '{}' }],
    ['unknown_version', record({ version: 2 })],
    ['never_assigned', record({ survey_id: unassigned })],
    ['survey_not_found', record({ survey_id: foreign })],
    // Firestore itself rejects this one, and with it the commit that it shares.
    [
      'failed',
      rehashed({ ...record({ id }), media: [{ ...file, question_key: 'k'.repeat(1.1e6) }] }),
    ],
    ['ok', record()],
  ];
  expect(await outcomes(cases.map(([, each]) => each))).toEqual(cases.map(([outcome]) => outcome));
  expect((await counts()).total).toBe(2);
  silenced.mockRestore();

  const tooMany = Array.from({ length: LIMITS.batchRecords + 1 }, () => record());
  await expect(send(tooMany)).rejects.toMatchObject({ code: 'bad_request' });
});

test('a record needs its media complete, its own, and under its own id', async () => {
  const id = randomUUID();
  const upload = (account, parent_id) =>
    uploadFile(account, {
      ...{ org_id, survey_id, parent_id },
      ...{ kind: 'answer', bytes: Buffer.from('photo'), mime: 'image/jpeg' },
    });
  const own = await upload(org.enumerator, id);
  const wrong = [
    { ...own, id: randomUUID() },
    await upload(org.admin, id),
    await upload(org.enumerator, randomUUID()),
  ];
  expect(
    await outcomes([...wrong, own].map((photo_1) => record({ id, answers: { photo_1 } }))),
  ).toEqual([...Array(3).fill('media_incomplete'), 'ok']);
});

test("the device's queries have their indexes", () => {
  expect([assignmentsOfMember('o', 'm'), countsOfOwner('o', 'u')].every(isIndexed)).toBe(true);
});
