import { randomUUID } from 'node:crypto';
import { submitAnswers } from '../../../demo/submissions.js';
import * as queries from '../../../functions/contract/queries/surveys.js';
import { auditLogOf } from '../../../functions/contract/queries/team.js';
import { ADMINS, AUTHORS, STAFF } from '../../../functions/contract/roles.js';
import { readDoc, readDocs } from '../../../functions/core/database.js';
import { expectOnlyRoles, outsidersOf } from '../../support/callers.js';
import { isIndexed } from '../../support/indexes.js';
import { newOrg } from '../../support/org.js';

const definition = { languages: ['en'], children: [{ type: 'text', key: 'name' }] };

let org;
beforeAll(async () => {
  org = await newOrg();
});

const act = (action, survey_id, input) =>
  org.admin.call(`surveys.${action}`, { org_id: org.org_id, survey_id, ...input });

const logOf = async (surveyId) =>
  (await readDocs(auditLogOf(org.org_id, 500)))
    .filter(({ details }) => details.survey_id === surveyId && details.title)
    .reverse();

test.each([
  ['rename', AUTHORS],
  ['archive', AUTHORS],
  ['unarchive', AUTHORS],
  ['close', ADMINS],
  ['reopen', ADMINS],
  ['history', STAFF],
])('%s is for %j, in their own org', async (action, roles) => {
  const input = { survey_id: await org.launch(definition), title: 'Renamed' };
  await expectOnlyRoles(org, roles, `surveys.${action}`, () => input);

  const { otherAdmin } = await outsidersOf(org);
  const org_id = randomUUID();
  await otherAdmin.call('team.createOrg', { org_id, name: 'Elsewhere' });
  await expect(otherAdmin.call(`surveys.${action}`, { org_id, ...input })).rejects.toMatchObject({
    code: 'survey_not_found',
  });
});

test('create is for authors', () =>
  expectOnlyRoles(org, AUTHORS, 'surveys.create', () => ({
    survey_id: randomUUID(),
    title: 'New',
  })));

test('a repeated create changes nothing, and nobody else can take the id', async () => {
  const survey_id = await org.launch(definition, { title: 'First' });
  const before = await readDoc('surveys', survey_id);
  await act('create', survey_id, { title: 'First' });
  const other = await newOrg();
  await expect(
    other.admin.call('surveys.create', { org_id: other.org_id, survey_id, title: 'Mine' }),
  ).rejects.toMatchObject({ code: 'survey_id_taken' });
  expect(await readDoc('surveys', survey_id)).toEqual(before);
});

test('each change is logged once, however often it is sent', async () => {
  const survey_id = randomUUID();
  await act('create', survey_id, { title: ' Old ' });
  await expect(act('close', survey_id)).rejects.toMatchObject({ code: 'survey_not_published' });
  await org.publishNext(survey_id, definition);

  const states = [];
  for (const action of ['rename', 'close', 'archive', 'reopen', 'unarchive']) {
    await act(action, survey_id, { title: 'New' });
    await act(action, survey_id, { title: 'New' });
    const { status, archived } = await readDoc('surveys', survey_id);
    states.push(archived ? `${status}, archived` : status);
  }

  expect(states).toEqual([
    'published',
    'closed',
    'closed, archived',
    'published, archived',
    'published',
  ]);
  expect(
    (await logOf(survey_id)).map(({ action, details }) => `${action} ${details.title}`),
  ).toEqual([
    ...['survey_created Old', 'published Old', 'survey_renamed New', 'closed New'],
    ...['archived New', 'reopened New', 'unarchived New'],
  ]);
});

test('an archived survey keeps its responses and takes more', async () => {
  const survey_id = await org.launch(definition);
  const respond = () =>
    submitAnswers(org.enumerator, {
      org_id: org.org_id,
      survey_id,
      definition,
      answers: { name: 'A' },
    });
  await respond();
  await act('archive', survey_id);
  await respond();
  const survey = await readDoc('surveys', survey_id);
  expect(await readDocs(queries.submissionsOfSurvey(survey))).toHaveLength(2);
});

test('history names the author and time of each version, newest first', async () => {
  const survey_id = await org.launch(definition);
  await org.publishNext(survey_id, { ...definition, instance_name: '${name}' });
  const facts = { question_count: 1, published_at: expect.any(Number) };
  expect(await act('history', survey_id)).toEqual([
    { version: 2, published_by_name: 'Test designer', ...facts },
    { version: 1, published_by_name: 'Test admin', ...facts },
  ]);
});

test.each(Object.entries(queries))('%s needs no missing index', (_, query) => {
  expect(isIndexed(query({ org_id: 'org', id: 'survey' }))).toBe(true);
});
