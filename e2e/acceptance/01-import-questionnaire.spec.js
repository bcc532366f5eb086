import { readFileSync } from 'node:fs';
import { surveysOf } from '../../functions/contract/queries/surveys.js';
import { readDocs } from '../../functions/core/database.js';
import { writeWorkbook } from '../../utils/spreadsheet/writeWorkbook.js';
import { ImportPage } from '../pages/ImportPage.js';
import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const HEADER = ['type', 'name', 'label'];
const QUESTIONS = [
  ['text', 'village', 'Which village?'],
  ['integer', 'wells', 'How many wells?'],
  ['select_one yes_no', 'working', 'Do they all work?'],
  ['date', 'checked', 'When were they checked?'],
  ['geopoint', 'place', 'Where is the largest?'],
];
const choices = [
  ['list_name', 'name', 'label'],
  ['yes_no', 'yes', 'Yes'],
  ['yes_no', 'no', 'No'],
];

test('a clean workbook becomes a draft, and one with a duplicate key creates nothing', async ({
  org,
  openDesktop,
}) => {
  const page = await openDesktop(org.designer);
  const screen = new ImportPage(page);
  await button(page, 'Import').click();

  await screen.choose({
    'wells.xlsx': writeWorkbook({ survey: [HEADER, ...QUESTIONS, QUESTIONS[1]], choices }),
  });
  await expect(text(page, 'row 7: The key “wells” is used more than once.')).toBeVisible();
  await expect(screen.confirmButton).toBeHidden();
  expect(await readDocs(surveysOf(org.org_id))).toEqual([]);

  await screen.choose({ 'wells.xlsx': writeWorkbook({ survey: [HEADER, ...QUESTIONS], choices }) });
  await expect(text(page, 'Questions (5)')).toBeVisible();
  await screen.confirm();
  for (const [, , label] of QUESTIONS) await expect(text(page, label).first()).toBeVisible();
  expect(await readDocs(surveysOf(org.org_id))).toMatchObject([
    { title: 'wells', status: 'draft' },
  ]);
});

test('a dropped list completes a workbook, as a new draft of a survey', async ({
  org,
  openDesktop,
}) => {
  await org.launch(
    { languages: ['en'], children: [{ type: 'text', key: 'old', label: { en: 'Old' } }] },
    { title: 'Towns' },
  );
  const page = await openDesktop(org.designer);
  const screen = new ImportPage(page);
  await page.goto('/surveys/import');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download a template').click(),
  ]);
  const template = readFileSync(await download.path());
  await screen.choose({ 'half.xlsx': template.subarray(0, template.length / 2) });
  await expect(text(page, 'half.xlsx is cut short')).toBeVisible();

  const chooseAsking = (label) =>
    screen.choose({
      'form.xlsx': writeWorkbook({
        survey: [HEADER, ['select_one_from_file towns.csv', 'town', label]],
      }),
    });
  await chooseAsking('Wich town?');
  await expect(text(page, 'row 2: The list towns.csv is missing.')).toBeVisible();
  await screen.drop('towns.csv', 'name,label\nhill,Hill\n');
  await screen.confirmButton.waitFor();
  // The corrected workbook keeps its list.
  await chooseAsking('Which town?');
  await text(page, 'Which town?').waitFor();
  await page.getByLabel('Import as').selectOption({ label: 'A new draft of Towns' });
  await screen.confirmButton.click();
  await button(page, 'Replace').click();
  await expect(page).toHaveURL(/\/form$/);
  await expect(text(page, 'Which town?').first()).toBeVisible();
  expect(await readDocs(surveysOf(org.org_id))).toMatchObject([
    { title: 'Towns', current_version: 1 },
  ]);
});
