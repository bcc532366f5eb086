import { writeWorkbook } from '../../utils/spreadsheet/index.js';
import { button, goOffline } from '../support/browser.js';
import { addNewcomers, launchDemoSurveys, submitHousehold } from './project.js';

const openTab = ({ page, t }, key) => page.getByRole('tab', { name: t(key), exact: true }).click();

async function tourImport(visitor) {
  const { page } = visitor;
  async function choose(...rows) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      visitor.press('import.pick'),
    ]);
    const buffer = Buffer.from(writeWorkbook({ survey: [['type', 'name', 'label'], ...rows] }));
    await chooser.setFiles({ name: '2027.xlsx', mimeType: 'application/zip', buffer });
  }
  await visitor.press('surveys.import');
  await visitor.stop('Import', visitor.button('import.pick'));
  await choose(['integer', 'age', '1'], ['integer', 'age', '2']);
  await visitor.stop('Import, with errors', visitor.words('import.errorList', { total: 1 }));
  await choose(['integer', 'age', '1']);
  await visitor.stop('Import, clean', visitor.button('common.confirm'));
}

async function tourNewSurvey(visitor) {
  await visitor.press('surveys.new');
  await visitor.type('surveys.title', '2028');
  await visitor.stop('New survey', visitor.dialog);
  await visitor.press('surveys.create');
  await visitor.stop('Form builder, empty', visitor.words('builder.emptyTitle'));
  const empties = {
    responses: 'responses.empty',
    versions: 'versions.emptyTitle',
    export: 'export.empty',
  };
  for (const [tab, key] of Object.entries(empties)) {
    await openTab(visitor, `surveyTabs.${tab}`);
    await visitor.stop(`Unpublished, ${tab}`, visitor.words(key));
  }
  await visitor.page.goto('/surveys/1/responses');
  await visitor.stop('No such survey', visitor.page.getByRole('alert'));
}

async function tourBuilder(visitor) {
  const { page } = visitor;
  await openTab(visitor, 'surveyTabs.form');
  await visitor.stop('Form builder', visitor.button('publish.action'));
  await visitor.stopAtDialog('Type picker', visitor.button('common.add'));
  await button(page, /^water: /).click();
  await visitor.stop('Form builder, choices', visitor.button('builder.paste.title'));
  await visitor.stopAtDialog('Paste choices', visitor.button('builder.paste.title'));
  await visitor.press('builder.logicEditor');
  await visitor.press('builder.rule.add');
  await visitor.stop('Logic editor', visitor.button('builder.rule.remove', { number: 1 }));
  await visitor.press('builder.preview');
  await visitor.stop('Preview', visitor.button('common.next'));
}

async function tourSurveys(visitor, { household, plots }) {
  const { page } = visitor;
  const response = page.getByRole('table').getByRole('link');
  await page.goto(`/surveys/${plots.survey_id}/responses`);
  await visitor.stop('Responses', response);
  await openTab(visitor, 'surveyTabs.map');
  await visitor.stop('Map of responses', visitor.button('map.zoomIn'));
  await openTab(visitor, 'surveyTabs.region');
  await visitor.stop('Offline map', visitor.button('region.replaceFile'));

  await page.goto(`/surveys/${household.survey_id}/responses`);
  await response.first().click();
  await visitor.stop('Response detail', page.getByRole('article').getByRole('img'));
  await openTab(visitor, 'surveyTabs.export');
  await visitor.stop('Export', visitor.button('export.download'));
  await visitor.stopAtDialog('Dates', visitor.words('responses.allDates'));
  await openTab(visitor, 'surveyTabs.versions');
  const compare = visitor.words('versions.compare');
  await visitor.stop('Versions', compare);
  await visitor.stopAtDialog('Compare versions', compare);
  await tourBuilder(visitor);
}

async function tourTeam(visitor) {
  const { page } = visitor;
  await page.goto('/team');
  await page.getByRole('tablist').waitFor();
  for (const [index, tab] of (await page.getByRole('tab').all()).entries()) {
    await tab.click();
    await visitor.stop(
      `Team, tab ${index + 1}`,
      tab.and(page.getByRole('tab', { selected: true })),
    );
  }
  await page.goto('/team/codes');
  await visitor.stopAtDialog('New join code', visitor.button('team.codes.new'));
  await openTab(visitor, 'team.tabs.members');
  await page.getByLabel(visitor.t('team.members.select', { name: 'Test enumerator' })).click();
  for (const action of ['assign', 'changeRole', 'removeMembers'])
    await visitor.stopAtDialog(`Team, ${action}`, visitor.button(`team.actions.${action}.button`));
}

/** An admin, from an org with no surveys to one in the middle of fieldwork. */
export async function tourDashboard(visitor, org, reword) {
  const { page } = visitor;
  await visitor.signIn(org.admin);
  await visitor.stop('Surveys, empty', visitor.words('surveys.emptyTitle'));
  await tourNewSurvey(visitor);

  const surveys = await launchDemoSurveys(org, reword);
  const { household } = surveys;
  await submitHousehold(org.enumerator, household);
  await addNewcomers(org, household);
  await page.goto('/');
  await visitor.stop('Surveys', visitor.words('surveys.responses', { count: 1, number: 1 }));
  await visitor.stopAtDialog('Survey actions', visitor.button('surveys.more', household));
  await tourImport(visitor);
  await tourSurveys(visitor, surveys);
  await tourTeam(visitor);

  await page.goto('/org');
  await visitor.stop('Organization', visitor.words('org.counts.members'));
  await visitor.press('recovery.title');
  await visitor.stop('Recover a backup', visitor.button('recovery.pick'));
  await page.goto('/org/translate');
  await visitor.type('translating.language', 'ລາວ');
  await page.keyboard.press('Enter');
  await visitor.stop('Translate the app', visitor.button('translating.download'));

  await goOffline(page);
  await page.goto('/');
  await visitor.stop('Surveys, offline', visitor.words('errors.offline'));
}
