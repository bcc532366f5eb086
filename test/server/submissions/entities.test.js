import { randomUUID } from 'node:crypto';
import { mediaStoreOf, uploadFile } from '../../../demo/media.js';
import { mediaKey } from '../../../functions/contract/media.js';
import { readDoc } from '../../../functions/core/database.js';
import { newOrg } from '../../support/org.js';
import { makeRecord, submitRecords } from '../../support/submissions.js';

const question = (type, key, baseline) => ({ type, key, label: { en: key }, baseline });
const definition = {
  languages: ['en'],
  children: [
    question('text', 'head', true),
    question('text', 'village', true),
    question('image', 'door', true),
    question('image', 'meter', false),
    question('geopoint', 'place', false),
  ],
};
let org, survey_id, colleague;

beforeAll(async () => {
  org = await newOrg();
  colleague = await org.add('enumerator');
  survey_id = await org.launch(definition, { assigned: [org.enumerator, colleague] });
});

const visit = (answers, fields, account = org.enumerator) =>
  makeRecord(account, {
    ...{ org_id: org.org_id, survey_id, definition, is_monitoring: true },
    ...{ answers, ...fields },
  });
const send = (...records) => submitRecords(org.enumerator, records);
const entity = ({ id }) => readDoc('entities', `${survey_id}_${id}`);

test('a baseline and its revisit make one entity in either order, or in one call', async () => {
  const orders = [
    (first, second) => send(first).then(() => send(second)),
    (first, second) => send(second, first),
    async (first, second) => {
      await send(second);
      expect(await entity(first)).not.toHaveProperty('baseline');
      await send(first);
    },
  ];
  for (const sendBoth of orders) {
    const first = visit({ head: 'Mali', place: { lat: 18.8, lon: 98.9, accuracy_m: 5 } });
    const finalized_at = new Date(Date.now() + 60_000).toISOString();
    await sendBoth(
      first,
      visit({ head: 'Other', village: 'Hill' }, { entity_id: first.id, finalized_at }),
    );

    const { baseline, ...fields } = await entity(first);
    expect(JSON.parse(baseline)).toEqual({ head: 'Mali', village: 'Hill' });
    expect(fields).toMatchObject({
      ...{ id: first.id, label: 'Mali', lat: 18.8, lon: 98.9 },
      ...{ visit_count: 2, last_visit_at: finalized_at },
    });
  }
});

test('a visit that is sent again while its first request runs counts once', async () => {
  const first = visit({ head: 'Mali' });
  await send(first);
  const again = visit({ head: 'Mali' }, { entity_id: first.id });
  await Promise.all([send(again), send(again), send(again)]);
  expect((await entity(first)).visit_count).toBe(2);
});

test('a baseline and twenty visits that arrive at once all count', async () => {
  const first = visit({ head: 'Mali' });
  const visits = Array.from({ length: 20 }, () =>
    visit({ head: 'Mali', village: 'Hill' }, { entity_id: first.id }),
  );
  await Promise.all([...visits, first].map((record) => send(record)));
  const { visit_count, baseline } = await entity(first);
  expect([visit_count, JSON.parse(baseline)]).toEqual([21, { head: 'Mali', village: 'Hill' }]);
});

test("a colleague can see and copy a baseline's photo, and no other of that visit", async () => {
  const id = randomUUID();
  const upload = () =>
    uploadFile(org.enumerator, {
      ...{ org_id: org.org_id, survey_id, parent_id: id },
      ...{ kind: 'answer', bytes: Buffer.from('photo'), mime: 'image/jpeg' },
    });
  const [door, meter] = [await upload(), await upload()];
  await send(visit({ head: 'Mali', door, meter }, { id }));

  const read = (file) => mediaStoreOf(colleague, org.org_id).read(mediaKey(id, file.id), 0, 5);
  expect(await read(door)).toHaveLength(5);
  await expect(read(meter)).rejects.toMatchObject({ code: 'file_not_found' });

  const baseline = JSON.parse((await entity({ id })).baseline);
  await submitRecords(colleague, [visit(baseline, { entity_id: id, baseline }, colleague)]);
  expect((await entity({ id })).visit_count).toBe(2);
});
