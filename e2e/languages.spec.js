import { readFileSync } from 'node:fs';
import { readSheets, writeWorkbook } from '../utils/spreadsheet/index.js';
import { button, goOffline, text } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

test("an admin's own translation reaches a phone and works offline", async ({
  org,
  openPhone,
  openDesktop,
}) => {
  const phone = await openPhone(org.enumerator);
  const desk = await openDesktop(org.admin);
  await button(desk, 'Organization').click();
  await button(desk, 'Translate the app').click();
  await desk.getByLabel('Language to translate into').fill('Lao');
  await desk.keyboard.press('Enter');
  const [download] = await Promise.all([
    desk.waitForEvent('download'),
    button(desk, 'Download the strings').click(),
  ]);
  const rows = readSheets(readFileSync(await download.path()), 'lo.xlsx')[0].rows.map(
    ({ cells }) => cells,
  );
  const position = rows.findIndex(([key]) => key === 'menu.settings');

  async function upload(translation) {
    rows[position][2] = translation;
    const [chooser] = await Promise.all([
      desk.waitForEvent('filechooser'),
      button(desk, 'Upload the translation').click(),
    ]);
    await chooser.setFiles({
      name: 'lo.xlsx',
      mimeType: 'application/zip',
      buffer: Buffer.from(writeWorkbook({ rows })),
    });
  }
  await upload('%{ການຕັ້ງຄ່າ}');
  await expect(text(desk, `row ${position + 1}: This string has no placeholder.`)).toBeVisible();
  await upload('ການຕັ້ງຄ່າ');
  await expect(text(desk, 'Uploaded 1 of')).toBeVisible();

  await button(phone, 'Settings').click();
  await phone.getByLabel('Interface language').selectOption({ label: 'ລາວ' });
  await expect(text(phone, 'Translated by your organization.')).toBeVisible();
  await goOffline(phone);
  await phone.goto('/');
  await expect(button(phone, 'ການຕັ້ງຄ່າ')).toBeVisible();
  await expect(button(phone, 'Outbox')).toBeVisible();
});

test('Arabic mirrors the layout', async ({ org, openPhone }) => {
  const page = await openPhone(org.enumerator);
  const lastLinkAt = async () => (await page.getByRole('button').last().boundingBox()).x;
  await expect(text(page, 'No forms assigned yet.')).toBeVisible();
  expect(await lastLinkAt()).toBeGreaterThan(160);

  await button(page, 'Settings').click();
  await page.getByLabel('Interface language').selectOption({ label: 'العربية' });
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await page.goBack();
  await expect(page).toHaveURL('/home');
  await expect.poll(lastLinkAt).toBeLessThan(100);
});

test("the first start is in the device's language, and a choice at Sign in lasts", async ({
  openPhone,
}) => {
  const page = await openPhone(null, { locale: 'fr-SN' });
  await page.goto('/');
  await expect(button(page, 'Se connecter')).toBeVisible();
  await expect(text(page, 'Traduit par un modèle d’IA.')).toBeVisible();

  await page.getByLabel('Langue de l’appli').selectOption({ label: 'Kiswahili' });
  await expect(button(page, 'Ingia')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Ingia')).toBeVisible();
});
