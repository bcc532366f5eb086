import { uploadFile } from '../../demo/media.js';
import { docRef, readDoc } from '../../functions/core/database.js';
import { ENGINE_VERSION } from '../../functions/engine/version.js';
import { AppError } from '../../utils/AppError.js';
import { fieldTrip, photoForm } from '../support/device/fieldTrip.js';
import { simulatedPhone } from '../support/device/simulatedPhone.js';

const formOn = ({ workspace }) => workspace.forms.list()[0];

async function pictureForm({ author, org_id, survey_id }) {
  const bytes = Buffer.from('a picture of a goat');
  const file = { org_id, survey_id, kind: 'choice_image', bytes, mime: 'image/png' };
  const { id } = await uploadFile(author, file);
  const choices = [{ value: 'goat', label: { en: 'Goat' }, image_key: id }];
  const form = photoForm();
  form.children.push({ type: 'image_choice', key: 'animal', label: { en: 'Animal' }, choices });
  return form;
}

test('a device switches only when the new version is whole, and then reports it', async () => {
  const { org, org_id, survey_id, phone, sync } = await fieldTrip();
  await org.publishNext(survey_id, await pictureForm({ author: org.designer, org_id, survey_id }));
  await sync(({ kind }) => kind === 'media' && 'requestLost');
  expect(formOn(phone)).toMatchObject({ version: 1, latest_version: 2, can_start: true });

  const reports = [];
  await sync(({ figures }) => void (figures && reports.push(figures)));
  expect(await phone.workspace.media.list(survey_id)).toHaveLength(1);
  expect(phone.switches).toEqual([
    [null, 1],
    [1, 2],
  ]);
  expect(reports.at(-1).versions).toEqual({ [survey_id]: 2 });
});

test('an old version and its pictures stay for as long as a local record needs them', async () => {
  const { org, survey_id, phone, draft, interview, sync } = await fieldTrip(pictureForm);
  const unfinished = await draft('On version 1');
  for (const extra of ['second', 'third', 'fourth']) {
    await org.publishNext(survey_id, photoForm({ extra }));
    await sync();
    if (extra === 'second') await interview('On version 2');
  }
  async function heldAfterRestart() {
    await phone.restart();
    await phone.link.drain();
    const { files, folder, media } = phone.workspace;
    return [await files.list(`${folder}/forms/${survey_id}`), (await media.list(survey_id)).length];
  }
  expect(await heldAfterRestart()).toEqual([['1', '2', '4'], 1]);
  await phone.workspace.drafts.remove(unfinished.id);
  expect(await heldAfterRestart()).toEqual([['2', '4'], 0]);
});

test('an app that is too old for a version keeps the one before, and fetches it once', async () => {
  const { org, survey_id, phone, sync } = await fieldTrip();
  await org.publishNext(survey_id, photoForm({ extra: 'second' }));
  await docRef('formVersions', `${survey_id}_2`).update({ format: ENGINE_VERSION + 1 });
  const kinds = [];
  for (let round = 0; round < 2; round += 1) await sync(({ kind }) => void kinds.push(kind));
  expect(formOn(phone)).toMatchObject({ version: 1, can_start: true, too_new: { version: 2 } });
  expect(kinds.filter((kind) => kind === 'formVersions')).toHaveLength(1);
});

test('a damaged version stops counting as ready, and is downloaded again', async () => {
  const { phone, survey_id, sync } = await fieldTrip();
  const { forms, folder } = phone.workspace;
  await phone.disk.files.write(`${folder}/forms/${survey_id}/1`, '{"defin');
  await expect(forms.definition(survey_id, 1)).rejects.toMatchObject({
    code: 'form_not_on_device',
  });
  expect(formOn(phone).can_start).toBe(false);
  await sync();
  expect([formOn(phone).can_start, await forms.definition(survey_id, 1)]).toEqual([
    true,
    photoForm(),
  ]);
});

test.each(['assignments', 'surveys', 'counts'])(
  'a failed read of %s replaces nothing',
  async (read) => {
    const { phone, sync } = await fieldTrip();
    const before = formOn(phone);
    await sync(({ kind }) => kind === read && 'serverError');
    expect([formOn(phone), phone.state.problem.code]).toEqual([before, 'server_failed']);
  },
);

test('an open interview can be finalized and sent after its form is withdrawn', async () => {
  const { phone, user, survey_id, assign, sync, statuses } = await fieldTrip();
  const open = phone.newDraft(survey_id, { label: 'Mali', saved: { name: 'Mali' } });
  await phone.workspace.forms.definition(survey_id, 1);
  await assign(user, { active: false });
  await sync();
  expect(formOn(phone)).toMatchObject({ status: 'withdrawn', can_start: false });

  await phone.finalize(open);
  expect(await statuses()).toEqual({ Mali: 'queued' });
  await phone.link.drain();
  expect(await readDoc('submissions', open.id)).toMatchObject({ answers: '{"name":"Mali"}' });
});

test("the tally has unsent work and the member's other phones, and nothing twice", async () => {
  const { code, org_id, survey_id, phone, user, assign, interview, sync } = await fieldTrip();
  await assign(user, { target: 40 });
  const other = simulatedPhone(code, org_id);
  await other.open(user);
  await other.link.drain();
  await other.finalize(other.newDraft(survey_id));
  await other.link.drain();

  await interview('Synced');
  await sync();
  await interview('Stored, but with no receipt');
  await sync(({ kind }) => kind === 'submit' && 'replyLost');
  await interview('Never sent');
  await sync(({ kind }) => kind === 'submit' && 'requestLost');
  expect(formOn(phone)).toMatchObject({ collected: 4, target: 40 });
  await sync();
  await sync();
  expect(formOn(phone).collected).toBe(4);
});

describe('a download step', () => {
  function testStep() {
    const step = {
      name: 'test',
      isHeld: false,
      appliesTo: () => true,
      isReady: async () => step.isHeld,
      async download({ shouldPause }) {
        if (step.error) throw step.error;
        step.isHeld ||= !shouldPause();
      },
      drop: async () => void (step.isHeld = false),
    };
    return step;
  }

  test('gives way to unsent records, and shows why it failed', async () => {
    const step = testStep();
    const { survey_id, phone, interview, sync } = await fieldTrip(photoForm(), { steps: [step] });
    const part = () => phone.state.parts[survey_id].test;
    Object.assign(step, { isHeld: false, error: new AppError('storage_full') });
    await sync();
    expect(part()).toEqual({ ready: false, error: step.error });

    step.error = null;
    await interview('Mali');
    phone.sync.requestSteps();
    await phone.link.drain(() => 'held');
    expect(part()).toEqual({ ready: false });
    await phone.link.drain();
    expect(part()).toEqual({ ready: true });
  });

  test('is dropped for a removed member, whose work waits until they are restored', async () => {
    const step = testStep();
    const trip = await fieldTrip(photoForm(), { steps: [step] });
    const { org, org_id, phone, user, interview, statuses } = trip;
    const change = (action) => org.admin.call(action, { org_id, member_ids: [user.member_id] });
    await change('team.removeMembers');
    await interview('Mali', { photos: 1 });
    await phone.link.drain();
    expect(phone.state.problem).toMatchObject({ code: 'not_a_member' });

    await phone.open(user, { status: 'removed' });
    await phone.link.drain(() => 'held');
    expect(phone.link.waiting).toEqual([]);
    expect([step.isHeld, formOn(phone).can_start]).toEqual([false, false]);
    expect(await statuses()).toEqual({ Mali: 'queued' });

    await change('team.restoreMembers');
    await phone.open(user);
    await phone.link.drain();
    expect([step.isHeld, formOn(phone).can_start]).toEqual([true, true]);
    expect(await statuses()).toEqual({ Mali: 'synced' });
  });
});
