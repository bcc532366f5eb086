import { FillPage } from './pages/FillPage.js';
import { HomePage } from './pages/HomePage.js';
import { expectAccessible } from './support/accessibility.js';
import { button, goOffline, text } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

test('a ZIP exported with no signal is recovered by an admin', async ({
  org,
  openPhone,
  openDesktop,
}) => {
  const surveyId = await org.launch({
    languages: ['en'],
    children: [{ type: 'text', key: 'site', label: { en: 'Site' } }],
  });
  const phone = await openPhone(org.enumerator);
  const [home, fill] = [new HomePage(phone), new FillPage(phone)];
  await home.expectReady();
  await goOffline(phone);
  await home.start();
  await fill.type('Site', 'Well 7');
  await fill.finalize();
  await home.openOutbox();
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    button(phone, 'Export all as ZIP').click(),
  ]);

  const desk = await openDesktop(org.admin);
  await button(desk, 'Organization').click();
  await button(desk, 'Recover a backup').click();
  const [chooser] = await Promise.all([
    desk.waitForEvent('filechooser'),
    button(desk, 'Choose a ZIP').click(),
  ]);
  await chooser.setFiles(await download.path());
  await expect(text(desk, '1 record collected by Test enumerator')).toBeVisible();
  await button(desk, 'Recover').click();
  await expect(text(desk, 'Recovered: 1. Already on the server: 0.')).toBeVisible();
  await expectAccessible(desk);

  await desk.goto(`/surveys/${surveyId}/responses`);
  await expect(desk.getByRole('row', { name: /Well 7/ })).toContainText('Test enumerator');
});
