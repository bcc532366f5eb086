import { Bytes, doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { ACTIVE, ORG, setUpWorld, SURVEY } from './world.js';

const { store, whoCan } = setUpWorld();

const KINDS = [
  {
    folder: 'formDrafts',
    writers: ['admin', 'designer'],
    idOf: (user) => `${SURVEY}_${user}`,
    fields: {
      survey_id: SURVEY,
      definition: Bytes.fromBase64String('AAAA'),
      base_version: 0,
      updated_at: serverTimestamp(),
    },
    wrongValues: [
      { survey_id: 'otherSurvey' },
      { definition: { role: 'admin' } },
      { base_version: -1 },
      { updated_at: Timestamp.fromMillis(0) },
    ],
  },
  {
    folder: 'devices',
    writers: ACTIVE,
    idOf: (user) => `${ORG}_${user}_install`,
    fields: { versions: { [SURVEY]: 2 }, unsent: 3, reported_at: serverTimestamp() },
    wrongValues: [{ unsent: 'many' }, { versions: 2 }, { reported_at: Timestamp.fromMillis(0) }],
  },
];

describe.each(KINDS)('$folder', ({ folder, writers, idOf, fields, wrongValues }) => {
  const write = (db, idUser, changes) =>
    setDoc(doc(db, folder, idOf(idUser)), { org_id: ORG, owner_id: idUser, ...fields, ...changes });

  test('nobody creates one for somebody else', async () => {
    expect(await whoCan((db) => write(db, 'absent'))).toEqual([]);
    expect(await whoCan((db, caller) => write(db, 'absent', { owner_id: caller }))).toEqual([]);
    expect(await whoCan((db, caller) => write(db, caller, { owner_id: 'absent' }))).toEqual([]);
  });

  test.each([{ role: 'admin' }, { plan: 'paid' }, { org_id: 'otherOrg' }, ...wrongValues])(
    'nobody creates one with %j',
    async (changes) => {
      expect(await whoCan((db, caller) => write(db, caller, changes))).toEqual([]);
    },
  );

  test('those with the role create their own, and replace it', async () => {
    expect(await whoCan(write)).toEqual(writers);
    expect(await whoCan((db, caller) => write(db, caller, { format: 1 }))).toEqual(writers);
  });
});

test("an admin cannot attach a draft to another org's survey", async () => {
  const attach = (db, owner_id) =>
    setDoc(doc(db, `formDrafts/otherSurvey_${owner_id}`), {
      org_id: ORG,
      survey_id: 'otherSurvey',
      owner_id,
    });
  expect(await whoCan(attach)).toEqual([]);
});

test('a designer who becomes a viewer loses their draft at once', async () => {
  const save = (db, owner_id) =>
    setDoc(doc(db, `formDrafts/${SURVEY}_${owner_id}`), {
      org_id: ORG,
      survey_id: SURVEY,
      owner_id,
    });
  expect(await whoCan(save, ['designer'])).toEqual(['designer']);
  await store(`members/${ORG}_designer`, {
    org_id: ORG,
    user_id: 'designer',
    role: 'viewer',
    status: 'active',
  });
  expect(await whoCan(save, ['designer'])).toEqual([]);
});
