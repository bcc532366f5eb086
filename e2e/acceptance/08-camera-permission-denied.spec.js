import { CapturePage } from '../pages/CapturePage.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const FORM = {
  languages: ['en'],
  children: [{ type: 'image', key: 'house', label: { en: 'The house' }, required: true }],
};

test('a required photo blocks Finalize while the camera is denied', async ({ org, openPhone }) => {
  await org.launch(FORM);
  const page = await openPhone(org.enumerator, { permissions: ['geolocation'] });
  const [home, fill] = [new HomePage(page), new FillPage(page)];
  await home.start();

  await expect(text(page, 'Permission needed')).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(text(page, 'the icon beside the address')).toBeVisible();
  await fill.next();
  await expect(fill.error).toBeVisible();

  await fill.review();
  await expect(fill.finalizeButton).toBeDisabled();

  await fill.back();
  await expect(text(page, 'Permission needed')).toBeVisible();
  await page.context().grantPermissions(['camera']);
  await expect(text(page, 'Permission needed')).toBeHidden();
  await new CapturePage(page).takePhoto();
  await fill.finalize();
  await (await home.openOutbox()).expectStates('Synced');
});
