import { mediaKey } from '../../../functions/contract/media.js';
import { STAFF } from '../../../functions/contract/roles.js';
import { memberDocId } from '../../../functions/contract/ids.js';
import { docRef } from '../../../functions/core/database.js';
import { expectOnlyRoles, outsidersOf } from '../../support/callers.js';
import { newOrg } from '../../support/org.js';
import { ask, form, storeOf, surveyOf } from '../../support/responses.js';

let org, other, survey;
beforeAll(async () => {
  [org, other] = await Promise.all([newOrg(), newOrg()]);
  survey = await surveyOf(org, form(ask('text', 'name')));
  await survey.submit({ name: 'Private' });
});

const fetchAs = (account, org_id, file) =>
  storeOf(account, org_id)
    .read(mediaKey(survey.survey_id, file.id), 0, file.bytes)
    .then(
      () => 'allowed',
      ({ code }) => code,
    );

test('only staff start an export', () =>
  expectOnlyRoles(org, STAFF, 'dataExports.create', () => ({
    survey_id: survey.survey_id,
    format: 'csv',
  })));

test('another org cannot export the survey as its own', () => {
  const input = { org_id: other.org_id, survey_id: survey.survey_id, format: 'csv' };
  return expect(other.admin.call('dataExports.create', input)).rejects.toMatchObject({
    code: 'survey_not_found',
  });
});

test('only staff fetch an export', async () => {
  const { file } = await survey.create({ format: 'csv' });
  const { invited, removed } = await outsidersOf(org);
  expect({
    viewer: await fetchAs(org.viewer, org.org_id, file),
    enumerator: await fetchAs(org.enumerator, org.org_id, file),
    invited: await fetchAs(invited, org.org_id, file),
    removed: await fetchAs(removed, org.org_id, file),
    strangerHere: await fetchAs(other.admin, org.org_id, file),
    strangerAtHome: await fetchAs(other.admin, other.org_id, file),
    signedOut: await fetchAs({ id: '' }, org.org_id, file),
  }).toEqual({
    viewer: 'allowed',
    enumerator: 'file_not_found',
    invited: 'not_a_member',
    removed: 'not_a_member',
    strangerHere: 'not_a_member',
    strangerAtHome: 'file_not_found',
    signedOut: 'signed_out',
  });
});

test('whoever is made an enumerator loses the export that they made', async () => {
  const demoted = await org.add('viewer');
  const { org_id, survey_id } = survey;
  const { file } = await demoted.call('dataExports.create', { org_id, survey_id, format: 'csv' });
  await docRef('members', memberDocId(org_id, demoted.id)).update({ role: 'enumerator' });
  expect(await fetchAs(demoted, org_id, file)).toBe('file_not_found');
});
