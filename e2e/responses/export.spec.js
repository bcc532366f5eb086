import { ask, form, surveyOf } from '../../test/support/responses.js';
import { ExportPage } from '../pages/ExportPage.js';
import { ResponsesPage } from '../pages/ResponsesPage.js';
import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test('a date and a time are the same in every zone, while the range follows the user’s', async ({
  org,
  openDesktop,
}) => {
  const survey = await surveyOf(org, form(ask('date', 'sown'), ask('time', 'woke')));
  const answers = { sown: '2026-03-01', woke: '06:00' };
  await survey.submit(answers, { label: 'Asia/Bangkok', received: '2026-03-01T00:00+07:00' });
  await survey.submit(answers, { label: 'America/Vancouver', received: '2026-03-01T23:59-08:00' });

  for (const timezoneId of ['Asia/Bangkok', 'America/Vancouver']) {
    const page = await openDesktop(org.viewer, { timezoneId });
    const oneDay = '?from=2026-03-01&to=2026-03-01';
    const responses = await new ResponsesPage(page).goto(survey.survey_id, oneDay);
    await expect(responses.rows).toHaveText([/1 March 202606:00$/]);

    await page.getByRole('tab', { name: 'Export' }).click();
    for (const format of ['xlsx', 'csv']) {
      const { sheets } = await new ExportPage(page).download(format);
      expect(sheets.responses.rows).toMatchObject([{ _label: timezoneId, ...answers }]);
    }
  }
});

test('a failed export says why and saves nothing', async ({ org, openDesktop }) => {
  const survey = await surveyOf(org, form(ask('text', 'story')));
  const story = 'x'.repeat(40_000);
  await survey.submit({ story });
  const page = await openDesktop(org.viewer, { serviceWorkers: 'block' });
  const saved = [];
  page.on('download', (file) => saved.push(file));
  const exporting = await new ExportPage(page).goto(survey.survey_id);

  await button(page, 'Download').click();
  await expect(page.getByRole('alert')).toContainText(/“story”.* 32767 characters/);

  await page.route('**/media', async (route) => {
    const response = await route.fetch();
    await page.route('**/media', (next) => next.abort());
    await route.fulfill({ response, body: (await response.body()).subarray(0, 20_000) });
  });
  await button(page, 'Download as CSV').click();
  await expect(page.getByRole('alert')).toContainText('No file was saved. This needs a connection');
  expect(saved).toEqual([]);

  await page.unrouteAll();
  expect((await exporting.save('Download')).sheets.responses.rows).toMatchObject([{ story }]);
  await expect(text(page, /^Exported 1 response to “Test survey .*\.csv”/)).toBeVisible();
});
