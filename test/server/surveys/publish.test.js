import { randomUUID } from 'node:crypto';
import { fileOf, mediaStoreOf } from '../../../demo/media.js';
import { mediaKey } from '../../../functions/contract/media.js';
import { packDefinition, unpackDefinition } from '../../../functions/contract/packedDefinition.js';
import { AUTHORS } from '../../../functions/contract/roles.js';
import { compileForm, openInterview } from '../../../functions/engine/index.js';
import { expectOnlyRoles } from '../../support/callers.js';
import { directMediaFetch } from '../../support/media.js';
import { newOrg } from '../../support/org.js';
import { form, newSurvey, question } from './publishing.js';

const worded = (en) => form(question('name', { label: { en } }));
const repeat = (...children) => ({ type: 'group', key: 'people', repeat: true, children });

let org;
let survey;
beforeAll(async () => {
  org = await newOrg();
});
beforeEach(async () => {
  survey = await newSurvey(org);
});

test('only authors publish, and only in their own org', async () => {
  const definition = Buffer.from(packDefinition(worded('A'))).toString('base64');
  const input = { ...survey.ids, base_version: 0, definition };
  const { admin, org_id } = await newOrg();
  await expect(admin.call('surveys.publish', { ...input, org_id })).rejects.toMatchObject({
    code: 'survey_not_found',
  });
  await expectOnlyRoles(org, AUTHORS, 'surveys.publish', () => input);
});

test('a version holds what was sent, becomes current and never changes', async () => {
  expect(await survey.publish(worded('A'))).toEqual({ version: 1, created: true });
  const [first] = await survey.versions();
  expect(unpackDefinition(first.definition)).toEqual(worded('A'));

  await survey.publish(worded('B'), 1);
  expect(await survey.read()).toMatchObject({ status: 'published', current_version: 2 });
  expect((await survey.versions())[0]).toEqual(first);
});

test('every problem is named at once, and nothing is written', async () => {
  const { code, params } = await survey.publish(
    form(
      question('a', { relevant: '${nowhere} = 1' }),
      question('b', { relevant: '${c} = 1' }),
      question('c', { relevant: '${b} = 1' }),
      question('c'),
      question('d', { type: 'dropdown', choices: [] }),
      question('e', { type: 'dropdown', choices: [{ value: 'x' }, { value: 'x' }] }),
      question('f', { type: 'integer', min: 2, max: 1 }),
    ),
  );
  expect(code).toBe('form_has_problems');
  expect(new Set(params.problems.map((problem) => problem.code))).toEqual(
    new Set([
      'unknown_key',
      'cycle',
      'duplicate_key',
      'no_choices',
      'duplicate_choice',
      'min_above_max',
    ]),
  );
  expect(await survey.read()).toMatchObject({ status: 'draft', current_version: 0 });
  expect(await survey.versions()).toEqual([]);
});

test('presses at the same moment make one version', async () => {
  const results = await Promise.all([1, 2, 3].map(() => survey.publish(worded('A'))));
  expect(results.map(({ version }) => version)).toEqual([1, 1, 1]);
  expect(results.filter(({ created }) => created)).toHaveLength(1);
  expect(await survey.versions()).toHaveLength(1);
});

test('of two colleagues at the same moment, one publishes and the other is told', async () => {
  await survey.publish(worded('A'));
  const authors = [org.admin, org.designer];
  const results = await Promise.all(
    authors.map((author) => survey.publish(worded(author.name), 1, { author })),
  );
  const winner = results.findIndex(({ created }) => created);
  expect(results[1 - winner]).toMatchObject({
    code: 'published_meanwhile',
    params: { version: 2 },
  });
  const versions = await survey.versions();
  expect(versions).toHaveLength(2);
  expect(unpackDefinition(versions[1].definition)).toEqual(worded(authors[winner].name));
});

test('a retry after a lost reply finds its version, even behind a colleague’s', async () => {
  await survey.publish(worded('A'));
  expect(await survey.publish(worded('A'))).toEqual({ version: 1, created: false });
  await survey.publish(worded('B'), 1, { author: org.admin });
  expect(await survey.publish(worded('A'))).toEqual({ version: 1, created: false });
  expect((await survey.read()).current_version).toBe(2);
});

test('an unchanged form makes no version, but a restored one does', async () => {
  await survey.publish(worded('A'));
  const respelled = form({
    label: { en: 'A' },
    key: 'name',
    type: 'text',
    required: false,
    hint: {},
  });
  expect(await survey.publish(respelled, 1)).toEqual({ version: 1, created: false });
  await survey.publish(worded('B'), 1);
  expect(await survey.publish(worded('A'), 2)).toEqual({ version: 3, created: true });
});

test.each([
  ['changes its type', [question('age', { type: 'integer' })], 'type'],
  ['moves into a repeat', [repeat(question('age'))], 'repeat'],
  ['comes back as another type', [question('other'), question('age', { type: 'date' })], 'type'],
])('a key that %s needs a confirmation', async (_, later, kind) => {
  const forms = [question('age'), ...later].map((node) => form(node));
  const last = forms.pop();
  for (const [base, definition] of forms.entries()) await survey.publish(definition, base);
  expect(await survey.publish(last, forms.length)).toMatchObject({
    code: 'meaning_changes',
    params: { changes: [{ key: 'age', kind }] },
  });
  expect(await survey.publish(last, forms.length, { confirmed: true })).toMatchObject({
    created: true,
  });
});

test('publishing never reopens, and the first version decides about monitoring', async () => {
  await survey.publish(worded('A'));
  await org.admin.call('surveys.close', survey.ids);
  await survey.publish(form(question('name', { baseline: true })), 1);
  expect(await survey.read()).toMatchObject({
    status: 'closed',
    current_version: 2,
    is_monitoring: false,
  });
});

test('an entity can still be visited after its baseline questions change', async () => {
  const known = (key, fields) => question(key, { baseline: true, required: true, ...fields });
  const crop = (value) => known('crop', { type: 'dropdown', choices: [{ value }] });
  await survey.publish(form(known('name'), known('size'), known('gone'), crop('rice')));
  const next = form(
    known('name', { max: 2 }),
    known('size', { type: 'integer' }),
    known('added'),
    crop('maize'),
  );
  await survey.publish(next, 1, { confirmed: true });
  expect(await survey.read()).toMatchObject({ is_monitoring: true, current_version: 2 });

  const baseline = { name: 'North farm', size: 'large', gone: 'x', crop: 'rice' };
  const visit = openInterview(compileForm(next).form, { baseline });
  for (const [key, answer] of Object.entries({ size: '7', added: 'new', crop: 'maize' }))
    if (!visit.isReadOnly([key])) visit.answer([key], answer);
  expect(visit.finalize().answers).toMatchObject({ name: 'North farm', size: 7, added: 'new' });
});

test('a choice image must be wholly stored, for this survey', async () => {
  const store = mediaStoreOf({ token: org.designer.id }, org.org_id, { fetch: directMediaFetch });
  const upload = async ({ survey_id }) =>
    store.put(
      mediaKey(survey_id, randomUUID()),
      await fileOf(Buffer.from('picture'), 'image/png'),
      {
        survey_id,
        kind: 'choice_image',
      },
    );
  const showing = (image_key) =>
    form(question('crop', { type: 'image_choice', choices: [{ value: 'rice', image_key }] }));

  const elsewhere = await upload((await newSurvey(org)).ids);
  for (const id of [randomUUID(), elsewhere.id, 'photos/rice.png']) {
    expect(await survey.publish(showing(id))).toMatchObject({
      code: 'form_image_missing',
      params: { owner: 'crop', value: 'rice' },
    });
  }
  const image = await upload(survey.ids);
  await survey.publish(showing(image.id));
  expect((await survey.versions())[0].media).toEqual([image]);
});
