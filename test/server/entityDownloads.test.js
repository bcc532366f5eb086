import { Timestamp } from 'firebase-admin/firestore';
import { readDoc } from '../../functions/core/database.js';
import { entitiesStep } from '../../sync/entitiesStep';
import { byLabel } from '../../utils/entityOrder.js';
import { fieldTrip, photoForm } from '../support/device/fieldTrip.js';
import { emulatorDatabase, simulatedPhone } from '../support/device/simulatedPhone.js';

/** Two enumerators on one monitoring survey. `downloaded` lists the entity documents they read. */
async function twoPhones() {
  const downloaded = [];
  async function readDocs({ startAfter: cursor, ...query }) {
    const startAfter = cursor && [
      new Timestamp(cursor[0].seconds, cursor[0].nanoseconds),
      cursor[1],
    ];
    const documents = await emulatorDatabase.readDocs({ ...query, startAfter });
    if (query.collection === 'entities') downloaded.push(...documents.map(({ label }) => label));
    return documents;
  }
  const options = { steps: [entitiesStep], database: { ...emulatorDatabase, readDocs } };
  const trip = await fieldTrip(photoForm({ baseline: true }), options);
  const colleague = await trip.org.add('enumerator');
  await trip.assign(colleague);
  const other = simulatedPhone(trip.code, trip.org_id, options);
  await other.open(colleague);

  async function syncOther() {
    other.sync.request();
    await other.link.drain();
  }
  const visitsOn = async ({ workspace }) =>
    (await workspace.entities.list(trip.survey_id))
      .sort(byLabel)
      .map((entity) => `${entity.label}: ${entity.visit_count}`);
  return { ...trip, colleague, other, syncOther, visitsOn, downloaded };
}

test('a visit counts once on every device, before, during and after its upload', async () => {
  const { phone, other, interview, sync, syncOther, visitsOn, survey_id, downloaded } =
    await twoPhones();
  const { id } = await interview('House 10');
  await interview('House 9');
  await interview('House 10', { entity_id: id });
  const expected = ['House 9: 1', 'House 10: 2'];
  const entity = { id, label: 'House 10', baseline: { name: 'House 10' } };
  expect(await visitsOn(phone)).toEqual(expected);
  expect(await phone.workspace.entities.read(survey_id, id)).toEqual(entity);

  const loseReceipts = ({ kind }) => kind === 'submit' && 'replyLost';
  await sync(loseReceipts);
  await sync(loseReceipts);
  expect(downloaded).toContain('House 10');
  expect(await visitsOn(phone)).toEqual(expected);

  await sync();
  await syncOther();
  expect([await visitsOn(phone), await visitsOn(other)]).toEqual([expected, expected]);
  expect(await other.workspace.entities.read(survey_id, id)).toEqual(entity);
  expect((await readDoc('entities', `${survey_id}_${id}`)).visit_count).toBe(2);
});

test('one change costs one document, a failed read replaces nothing, and unassigning drops all', async () => {
  const { other, colleague, assign, interview, sync, syncOther, visitsOn, downloaded } =
    await twoPhones();
  const { id } = await interview('A');
  await interview('B');
  await sync();
  await syncOther();
  await interview('A', { entity_id: id });
  await sync();

  await other.restart();
  await other.link.drain(({ kind }) => kind === 'entities' && 'serverError');
  expect(await visitsOn(other)).toEqual(['A: 1', 'B: 1']);

  downloaded.length = 0;
  await syncOther();
  expect(downloaded).toEqual(['A']);
  expect(await visitsOn(other)).toEqual(['A: 2', 'B: 1']);

  await assign(colleague, { active: false });
  await syncOther();
  expect([await visitsOn(other), await other.workspace.entities.bytesUsed()]).toEqual([[], 0]);
});
