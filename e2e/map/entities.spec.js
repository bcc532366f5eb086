import { launchPlaces, MONITORED_FORM, submitPlaces } from '../../test/support/places.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { MapPage, moveDevice, PAINT } from '../pages/MapPage.js';
import { expectAccessible } from '../support/accessibility.js';
import { button, goOffline, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test('an entity shows the way to it, and starts a visit', async ({ org, openPhone }) => {
  const colleague = await org.add('enumerator');
  const survey = await launchPlaces(org, MONITORED_FORM, { assigned: [org.enumerator, colleague] });
  const name = `<img src=x onerror="alert('hi')">`;
  const records = { ...survey, definition: MONITORED_FORM, is_monitoring: true };
  await submitPlaces(colleague, records, [{ name, lat: 0, lon: 0 }]);
  const phone = await openPhone(org.enumerator);
  const [home, map] = [new HomePage(phone), new MapPage(phone)];
  await home.expectReady();
  await goOffline(phone);
  await moveDevice(phone, { lat: -0.003, lon: -0.004 });

  await home.openMap();
  await map.expectPaint(PAINT.entity, { within: 16 });
  await map.tap([0, 0]);
  await expect(phone.getByRole('heading', { name })).toBeVisible();
  await expect(text(phone, '556 m north-east (53°)')).toBeVisible();
  await moveDevice(phone, { lat: 0.0001, lon: 0 });
  await expect(text(phone, '11 m south (180°)')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Start visit').click();
  await new FillPage(phone).finalize();
  await home.openMap();
  await map.drawn();
  await map.tap([0, 0]);
  await expect(text(phone, /^Visits: 2/)).toBeVisible();
});
