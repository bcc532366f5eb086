import { placeAt } from '../../demo/region/valley.js';
import { launchPlaces, PLACE_FORM } from '../../test/support/places.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { MapPage, moveDevice, PAINT, recordLocation } from '../pages/MapPage.js';
import { expectAccessible } from '../support/accessibility.js';
import { button, goOffline, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test("the Map screen shows and opens the user's work, with or without WebGL", async ({
  org,
  openPhone,
}) => {
  await launchPlaces(org, PLACE_FORM, { title: 'Homes' });
  await launchPlaces(org, PLACE_FORM, { title: 'Shops' });
  const phone = await openPhone(org.enumerator);
  const [home, fill, map] = [new HomePage(phone), new FillPage(phone), new MapPage(phone)];
  const markup = `<b onclick="x">O'Neil</b>`;

  async function interview(title, name, place, end = 'finalize') {
    await home.start(title);
    await fill.answer('name', name);
    await recordLocation(phone, place);
    await fill[end]();
  }
  await interview('Homes', markup, placeAt(-30, 0));
  await interview('Homes', 'Upstairs', placeAt(-30, 0));
  await home.expectUnsent(0);
  await goOffline(phone);
  await interview('Shops', 'Noodles', placeAt(30, 0));
  await interview('Homes', 'Unfinished', placeAt(0, 80), 'saveDraft');
  await moveDevice(phone, placeAt(30, -40));

  await home.openMap();
  for (const kind of ['draft', 'queued', 'synced', 'position']) await map.expectPaint(PAINT[kind]);
  await expect(phone.frameLocator('iframe').getByText(/^\d+\sm$/)).toBeVisible();
  await expectAccessible(phone);
  await map.press('Follow my position');
  await moveDevice(phone, placeAt(30, -50));
  await map.expectPaint(PAINT.position, { within: 8 });

  await phone.getByLabel('Survey', { exact: true }).selectOption({ label: 'Homes' });
  await map.expectNoPaint(PAINT.queued);
  await map.tapPaint(PAINT.synced);
  const together = phone.getByRole('dialog', { name: '2 points here' });
  await expect(text(together, 'Upstairs')).toBeVisible();
  await text(together, markup).click();
  await expect(phone).toHaveURL(/\/outbox\/[\da-f-]{36}/);
  await button(phone, 'Show on the map').click();
  await map.expectPaint(PAINT.pin);

  await phone.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await phone.goto('/map');
  await expect(text(phone, 'This device cannot draw the map.')).toBeVisible();
  await expect(button(phone, /°/)).toHaveText([
    /^Noodles50 m north/,
    /78 m/,
    /78 m/,
    /^Unfinished133 m/,
  ]);
  await button(phone, /Unfinished/).click();
  await expect(button(phone, 'Record again')).toBeVisible();
});
