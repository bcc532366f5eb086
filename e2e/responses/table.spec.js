import { ask, form, surveyOf } from '../../test/support/responses.js';
import { submitRecords } from '../../test/support/submissions.js';
import { ResponsesPage } from '../pages/ResponsesPage.js';
import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test('the table is live, holds still under its reader, and loads a page at a time', async ({
  org,
  openDesktop,
}) => {
  const survey = await surveyOf(org, form(ask('text', 'village')));
  await survey.submit({ village: 'Oldest' });
  const many = Array.from({ length: 60 }, () => survey.record({ village: 'Hill' }));
  await submitRecords(org.enumerator, many);
  const page = await openDesktop(org.viewer);
  const responses = await new ResponsesPage(page).goto(survey.survey_id);
  await expect(responses.total).toHaveText('61 responses');

  await survey.submit({ village: 'Watched' });
  await expect(responses.rows.first()).toContainText('Watched');
  await expect(responses.total).toHaveText('62 responses');

  await responses.body.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(responses.row('Oldest')).toBeInViewport({ ratio: 0.3, timeout: 500 });
  }).toPass({ intervals: [100], timeout: 45_000 });
  await responses.row('Oldest').hover();
  const place = await responses.row('Oldest').boundingBox();

  await survey.submit({ village: 'Unseen' });
  await expect(button(page, '1 new response')).toBeVisible();
  await expect(responses.total).toHaveText('63 responses');
  expect(await responses.row('Oldest').boundingBox()).toEqual(place);

  await button(page, '1 new response').click();
  await expect(responses.row('Unseen')).toBeInViewport();
});

test('filters work together, count alike in the chart, and live in the URL', async ({
  org,
  openDesktop,
}) => {
  const survey = await surveyOf(org, form(ask('integer', 'goats')), form(ask('integer', 'cattle')));
  const other = await org.add('enumerator', { name: 'Other enumerator' });
  await survey.assign(other);
  const wanted = { version: 2, received: '2026-03-02T12:00Z' };
  await survey.submit({}, { ...wanted, label: 'Wanted' });
  await survey.submit({}, { ...wanted, label: 'Old form', version: 1 });
  await survey.submit({}, { ...wanted, label: 'Too late', received: '2026-03-03T00:00Z' });
  await survey.submit({}, { ...wanted, label: 'By another' }, other);

  const page = await openDesktop(org.viewer, { timezoneId: 'UTC' });
  const responses = await new ResponsesPage(page).goto(survey.survey_id);
  const secondOfMarch = responses.chart.getByRole('img', { name: /\b2\b.*2026/ });
  await expect(secondOfMarch).toHaveAccessibleName(/: 3$/);

  await responses.choose('Enumerator', 'Test enumerator');
  await expect(responses.total).toHaveText('3 responses');
  await responses.choose('Version', '2');
  await expect(responses.total).toHaveText('2 responses');
  await responses.chooseDates('2026-03-01', '2026-03-02');
  await expect(responses.total).toHaveText('1 response');

  await page.reload();
  await expect(responses.rows).toHaveText([/^Wanted/]);
  await expect(secondOfMarch).toHaveAccessibleName(/: 1$/);

  await responses.chooseDates('2026-02-01', '2026-02-28');
  await expect(text(page, 'No responses match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(responses.total).toHaveText('4 responses');
  await expect(page).toHaveURL(`/surveys/${survey.survey_id}/responses`);
});
