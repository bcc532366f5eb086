import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ACTIVE, ASSIGNED, CALLERS, memberIdOf, ORG, setUpWorld, STAFF, SURVEY } from './world.js';

const { store, whoCan } = setUpWorld();

const ofOrg = { org_id: ORG };
const ofSurvey = { ...ofOrg, survey_id: SURVEY };
const ofOwner = { ...ofSurvey, owner_id: 'owner' };
const STAFF_AND_OWNER = [...STAFF, 'owner'];
const STAFF_AND_ASSIGNED = [...STAFF, ...ASSIGNED];
const ownerId = memberIdOf('owner');

// `fields` are stored, and pinned by the list query. Nobody writes but `writers`.
const TABLE = [
  { path: `orgs/${ORG}`, fields: { name: 'Org' }, readers: ACTIVE, listers: [] },
  {
    path: `members/${ORG}_owner`,
    fields: { ...ofOrg, id: ownerId, user_id: 'owner', role: 'enumerator', status: 'active' },
    readers: STAFF_AND_OWNER,
  },
  { path: 'invitations/one', fields: ofOrg, readers: ['admin'] },
  { path: 'joinCodes/CODE', fields: ofOrg, readers: ['admin'] },
  { path: 'joinCodes/CODE/seats/1', fields: ofOrg, readers: [] },
  {
    path: `joinRequests/${ORG}_stranger`,
    fields: { ...ofOrg, user_id: 'stranger' },
    readers: ['admin', 'stranger'],
  },
  { path: 'joinGuesses/stranger', fields: ofOrg, readers: [] },
  { path: `formKeys/${SURVEY}`, fields: ofOrg, readers: [] },
  { path: `translations/${ORG}_lo`, fields: ofOrg, readers: ACTIVE },
  { path: 'exports/one', fields: ofOwner, readers: STAFF },
  { path: 'auditLog/one', fields: ofOrg, readers: ['admin'] },
  { path: `surveys/${SURVEY}`, fields: ofOrg, readers: STAFF_AND_ASSIGNED, listers: STAFF },
  { path: `formVersions/${SURVEY}_1`, fields: ofSurvey, readers: STAFF_AND_ASSIGNED },
  { path: `entities/${SURVEY}_one`, fields: ofSurvey, readers: STAFF_AND_ASSIGNED },
  {
    path: `assignments/${SURVEY}_${ownerId}`,
    fields: { ...ofSurvey, member_id: ownerId, active: true },
    readers: STAFF_AND_OWNER,
  },
  { path: 'submissions/one', fields: ofOwner, readers: STAFF_AND_OWNER },
  { path: 'submissions/one/history/hash', fields: ofOwner, readers: STAFF_AND_OWNER },
  { path: `counts/${SURVEY}_${ownerId}`, fields: ofOwner, readers: STAFF_AND_OWNER },
  { path: 'media/answer', fields: { ...ofOwner, kind: 'answer' }, readers: STAFF_AND_OWNER },
  {
    path: 'media/baseline',
    fields: { ...ofOwner, kind: 'answer', baseline: true },
    readers: STAFF_AND_ASSIGNED,
  },
  {
    path: 'media/picture',
    fields: { ...ofSurvey, owner_id: 'designer', kind: 'choice_image' },
    readers: STAFF_AND_ASSIGNED,
  },
  {
    path: 'media/region',
    fields: { ...ofSurvey, owner_id: 'designer', kind: 'region' },
    readers: STAFF_AND_ASSIGNED,
  },
  // Its owner was a viewer when they asked for it, and is an enumerator now.
  { path: 'media/export', fields: { ...ofOwner, kind: 'export' }, readers: STAFF },
  { path: 'media/answer/chunks/0', fields: ofOwner, readers: [] },
  { path: 'uploads/one', fields: ofOwner, readers: [] },
  { path: 'unlisted/one', fields: ofOwner, readers: [] },
  {
    path: `formDrafts/${SURVEY}_designer`,
    fields: { ...ofSurvey, owner_id: 'designer' },
    readers: ['admin', 'designer'],
    writers: ['designer'],
    deleters: ['designer'],
  },
  {
    path: `devices/${ORG}_owner_install`,
    fields: { ...ofOrg, owner_id: 'owner' },
    readers: STAFF_AND_OWNER,
    writers: ['owner'],
  },
];

describe.each(TABLE)(
  '$path',
  ({ path, fields, readers, listers = readers, writers = [], deleters = [] }) => {
    const folder = path.slice(0, path.lastIndexOf('/'));
    const pins = Object.entries(fields).map(([field, value]) => where(field, '==', value));

    beforeEach(() => store(path, fields));

    test('get', async () => {
      expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual(readers);
    });

    test('list', async () => {
      expect(await whoCan((db) => getDocs(query(collection(db, folder), ...pins)))).toEqual(
        listers,
      );
    });

    test("list all of the org's, and all of every org's", async () => {
      const inOrg = (db) => getDocs(query(collection(db, folder), where('org_id', '==', ORG)));
      expect(await whoCan(inOrg)).toEqual(
        pins.length === 1 ? listers : listers.filter((caller) => STAFF.includes(caller)),
      );
      expect(await whoCan((db) => getDocs(collection(db, folder)))).toEqual([]);
    });

    test('create under a new id', async () => {
      expect(await whoCan((db) => setDoc(doc(db, folder, 'new'), fields))).toEqual([]);
    });

    test('update', async () => {
      expect(await whoCan((db) => updateDoc(doc(db, path), { format: 1 }))).toEqual(writers);
    });

    test('give itself a role or a plan', async () => {
      for (const change of [{ role: 'admin' }, { plan: 'paid' }]) {
        expect(await whoCan((db) => updateDoc(doc(db, path), change))).toEqual([]);
      }
    });

    test('delete', async () => {
      async function deleteAndRestore(db) {
        await deleteDoc(doc(db, path));
        await store(path, fields);
      }
      expect(await whoCan(deleteAndRestore)).toEqual(deleters);
    });
  },
);

test('every account lists its own memberships, so a removed member learns of it', async () => {
  const own = (db, caller) =>
    getDocs(query(collection(db, 'members'), where('user_id', '==', caller)));
  expect(await whoCan(own)).toEqual(CALLERS.filter((caller) => caller !== 'signedOut'));
});

test('nobody makes themselves a member', async () => {
  const join = (db, user_id) =>
    setDoc(doc(db, `members/${ORG}_${user_id}`), {
      ...ofOrg,
      user_id,
      role: 'admin',
      status: 'active',
    });
  expect(await whoCan(join)).toEqual([]);
});

test('owning a submission is not enough without an active membership', async () => {
  for (const owner_id of CALLERS) await store(`submissions/${owner_id}`, { ...ofSurvey, owner_id });
  expect(await whoCan((db, caller) => getDoc(doc(db, 'submissions', caller)))).toEqual(ACTIVE);
});
