import { auditLogOf } from '../../../functions/contract/queries/team.js';
import { docRef, readDocs } from '../../../functions/core/database.js';
import { LIMITS } from '../../../functions/engine/limits.js';
import { exportFile } from '../../../functions/exports/exportFile.js';
import { readSheets } from '../../support/readSheets.js';
import { newOrg } from '../../support/org.js';
import { submitRecords } from '../../support/submissions.js';
import { ask, form, FORMATS, surveyOf } from '../../support/responses.js';

let org;
beforeAll(async () => {
  org = await newOrg();
});
afterEach(() => jest.restoreAllMocks());

const idsIn = ({ responses }) => responses.rows.map(({ _submission_id }) => _submission_id);

async function tracesOf({ org_id, survey_id }) {
  const log = await readDocs(auditLogOf(org_id));
  return {
    files: await readDocs({ collection: 'media', where: [['survey_id', '==', survey_id]] }),
    log: log.filter(
      ({ action, details }) => action === 'exported' && details.survey_id === survey_id,
    ),
  };
}

test('a version range chooses both the rows and the columns', async () => {
  const keys = ['first', 'second', 'third'];
  const survey = await surveyOf(org, ...keys.map((key) => form(ask('text', key))));
  for (const [at, key] of keys.entries()) await survey.submit({ [key]: key }, { version: at + 1 });

  const { responses } = (await survey.exportAs('csv', { from_version: 2, to_version: 2 })).sheets;
  expect(responses.columns.filter((name) => keys.includes(name))).toEqual(['second']);
  expect(responses.rows).toMatchObject([{ second: 'second' }]);
  expect((await tracesOf(survey)).log).toMatchObject([
    { actor_id: org.viewer.member_id, details: { title: 'Test survey', count: 1 } },
  ]);
  await expect(survey.create({ format: 'csv', from_version: 4 })).rejects.toMatchObject({
    code: 'export_no_versions',
  });
});

test('a date range takes its first and last millisecond, and an empty one gives the header', async () => {
  const survey = await surveyOf(org, form(ask('text', 'name')));
  const [since, before] = ['2026-03-01T00:00+07:00', '2026-03-03T00:00+07:00'].map(Date.parse);
  const ids = [];
  for (const received of [since - 1, since, before - 1, before])
    ids.push(await survey.submit({}, { received }));
  expect(idsIn((await survey.exportAs('csv', { since, before })).sheets)).toEqual(ids.slice(1, 3));

  const { responses } = (await survey.exportAs('xlsx', { before: since - 1 })).sheets;
  expect(responses).toEqual({ columns: expect.arrayContaining(['name']), rows: [] });
});

test('records that arrive during an export neither double a row nor push one out', async () => {
  const survey = await surveyOf(org, form(ask('text', 'story')));
  const records = Array.from({ length: 60 }, () => survey.record({ story: 'x'.repeat(40_000) }));
  await submitRecords(org.enumerator, records);
  const { org_id, survey_id } = survey;

  const arrivals = [];
  const { parts } = await exportFile(
    { org_id, survey_id, from_version: 1, to_version: 1 },
    { format: 'csv', onRead: async () => arrivals.push(await survey.submit({ story: 'late' })) },
  );
  const bytes = [];
  for await (const part of parts) bytes.push(part);

  expect(arrivals.length).toBeGreaterThan(3);
  const exported = idsIn(await readSheets('csv', Buffer.concat(bytes)));
  expect(exported.sort()).toEqual(records.map(({ id }) => id).sort());
});

test('an answer too long for Excel is named, leaves no file, and is whole in CSV', async () => {
  const survey = await surveyOf(org, form(ask('text', 'story')));
  await survey.submit({ story: 'ก'.repeat(32_767) });
  await survey.submit({ story: 'ก'.repeat(32_768) });

  await expect(survey.create({ format: 'xlsx' })).rejects.toMatchObject({
    code: 'excel_cell',
    params: { sheet: 'responses', column: 'story', limit: 32_767 },
  });
  expect(await tracesOf(survey)).toEqual({ files: [], log: [] });
  const { rows } = (await survey.exportAs('csv')).sheets.responses;
  expect(rows.map(({ story }) => story.length)).toEqual([32_767, 32_768]);
});

test.each(FORMATS)('a %s past the size limit is refused, and leaves no file', async (format) => {
  const survey = await surveyOf(org, form(ask('text', 'story')));
  await survey.submit({ story: 'x'.repeat(2000) });
  jest.replaceProperty(LIMITS, 'exportBytes', 1000);
  await expect(survey.create({ format })).rejects.toMatchObject({ code: 'export_too_large' });
  expect(await tracesOf(survey)).toEqual({ files: [], log: [] });
});

test.each(FORMATS)('a read that fails part-way leaves no short %s', async (format) => {
  const survey = await surveyOf(org, form(ask('text', 'story')));
  await survey.submit({ story: 'fine' });
  await docRef('submissions', await survey.submit({})).update({ answers: '{"cut' });
  await expect(survey.create({ format })).rejects.toThrow(/JSON/);
  expect(await tracesOf(survey)).toEqual({ files: [], log: [] });
});
