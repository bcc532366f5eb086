import assert from 'node:assert/strict';
import { entityDocId } from '../../../functions/contract/ids.js';
import { mediaKey } from '../../../functions/contract/media.js';
import { openFile } from '../../../functions/media/files.js';
import { readAll } from './world.js';

const json = (value) => JSON.stringify(value ?? null);
const photosOf = ({ draft }) => Object.values(draft.saved).filter((value) => value.sha256);
const finalized = (interviews) => interviews.filter(({ state }) => state === 'finalized');

async function checkInterview({ phone, photos }, interview) {
  const { drafts, submissions, forms, media } = phone.workspace;
  const { id, saved } = interview.draft;
  const [draft, record] = [await drafts.read(id), await submissions.read(id)];
  if (interview.user !== phone.user) {
    assert(!draft && !record, "one user can read another's work");
    return;
  }
  if (interview.state === 'inDoubt') interview.state = record ? 'finalized' : 'open';
  if (interview.state !== 'finalized') {
    assert(!record, 'an interview was finalized although the user was told that it failed');
    assert(interview.possible.map(json).includes(json(draft?.saved)), 'a saved draft was lost');
    if (draft)
      assert(await forms.hasVersion(draft.survey_id, draft.version), 'a draft lost its form');
    // One whose first save never succeeded ended with the screen that held it.
    else interview.state = 'neverSaved';
    return;
  }
  assert(!draft, 'a finalized interview is still a draft');
  assert.equal(record?.answers, json(saved), 'a finalized record was lost');
  for (const photo of photosOf(interview)) {
    const file = await media.open(mediaKey(id, photo.id));
    const isKept = file && photos.get(photo.id).equals(await file.read(0, file.size));
    assert(isKept || (await submissions.receipt(id)), 'an unsent photo was lost');
  }
}

/** What must hold whenever the app has started, or a user has signed in. */
export async function checkDevice(scene) {
  const { phone, interviews } = scene;
  for (const interview of interviews) await checkInterview(scene, interview);
  const unexpected = phone.errors.find(({ code }) => code !== 'storage_full');
  assert.ifError(unexpected);
}

/** What must hold for a user once sync has had a good link and room on the disk. */
export async function checkSettled({ phone, interviews, world }) {
  const own = finalized(interviews).filter(({ user }) => user === phone.user);
  const listed = await phone.workspace.submissions.list();
  assert.equal(listed.length, own.length, 'the Outbox does not list each record once');
  assert.ifError(phone.state.problem);

  for (const { id, version, isClosed } of world.surveys) {
    const inSurvey = own.filter(({ draft }) => draft.survey_id === id);
    const form = phone.workspace.forms.get(id);
    assert.equal(form.version, version, 'the device lacks the latest version');
    assert.equal(form.collected, inSurvey.length, "Home's tally is wrong");
    for (const interview of inSurvey) {
      const { status, error } = listed.find((item) => item.id === interview.draft.id);
      interview.isSynced = status === 'synced';
      const isRefused = isClosed && error?.code === 'survey_closed';
      assert(interview.isSynced || isRefused, `a record is stuck: ${status} ${json(error)}`);
    }
  }
}

async function checkPhotos({ photos }, synced) {
  const ids = synced.flatMap(photosOf).map(({ id }) => id);
  for (const [index, file] of (await readAll('media', ids)).entries()) {
    const bytes = file && (await openFile(file).read(0, file.bytes));
    assert(bytes && photos.get(ids[index]).equals(bytes), 'a photo on the server is not whole');
  }
}

async function checkEntities({ world }, synced) {
  const survey = world.surveys.find(({ is_monitoring }) => is_monitoring);
  const visits = synced
    .map(({ draft }) => draft)
    .filter(({ survey_id }) => survey_id === survey.id);
  const entityOf = ({ id, entity_id }) => entity_id ?? id;
  const ids = [...new Set(visits.map(entityOf))];
  const docIds = ids.map((id) => entityDocId(survey.id, id));
  for (const [index, entity] of (await readAll('entities', docIds)).entries()) {
    const own = visits.filter((visit) => entityOf(visit) === ids[index]);
    const first = own.find(({ entity_id }) => !entity_id);
    assert.equal(entity?.visit_count, own.length, 'visit_count is wrong');
    assert.equal(
      entity.baseline,
      first && json({ name: first.saved.name }),
      'the baseline is wrong',
    );
  }
}

/** The server holds exactly the records that the device calls synced, each whole and counted once. */
export async function checkServer(scene) {
  const all = finalized(scene.interviews);
  const stored = await readAll(
    'submissions',
    all.map(({ draft }) => draft.id),
  );
  all.forEach(({ draft, user, isSynced }, index) => {
    assert.equal(
      Boolean(stored[index]),
      isSynced,
      'the device and the server disagree on a record',
    );
    if (!isSynced) return;
    const { owner_id, version, answers } = stored[index];
    const expected = [user.id, draft.version, json(draft.saved)];
    assert.equal(json([owner_id, version, answers]), json(expected), 'a stored record is wrong');
  });

  const synced = all.filter(({ isSynced }) => isSynced);
  const total = (await scene.world.readCounts()).reduce((sum, doc) => sum + (doc?.total ?? 0), 0);
  assert.equal(total, synced.length, "the server's count is wrong");
  await checkPhotos(scene, synced);
  await checkEntities(scene, synced);
  return { records: all.length, synced: synced.length, photos: synced.flatMap(photosOf).length };
}
