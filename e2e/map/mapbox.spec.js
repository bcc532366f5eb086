import { placeAt } from '../../demo/region/valley.js';
import { LIGHT_BASEMAP } from '../../map/page/palette.js';
import { startMapboxStandIn } from '../../test/support/mapboxStandIn.js';
import { launchPlaces } from '../../test/support/places.js';
import { TILE_COLOR } from '../../test/support/regions.js';
import { HomePage } from '../pages/HomePage.js';
import { MapPage, moveDevice } from '../pages/MapPage.js';
import { expectAccessible } from '../support/accessibility.js';
import { button, signIn, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test('Mapbox packs come with a survey or by choice', async ({ org, openPhone, openDesktop }) => {
  const standIn = await startMapboxStandIn();
  const survey = await launchPlaces(org);

  // The build has no token. One edit sets both it and the address, so neither goes without the other.
  async function withToken(open, account) {
    const page = await open(null, { serviceWorkers: 'block' });
    await page.route(/\/_expo\/.*\/index-\w+\.js$/, async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace(
        /mapboxToken(\\?"):\\?"\\?",\\?"mapboxUrl\\?":\\?"[^"\\]+/,
        `mapboxToken$1:$1${standIn.token}$1,$1mapboxUrl$1:$1${standIn.url}`,
      );
      await route.fulfill({ response, body });
    });
    await signIn(page, account);
    return page;
  }

  const desk = await withToken(openDesktop, org.designer);
  await desk.goto(`/surveys/${survey.survey_id}/region`);
  await new MapPage(desk).drawn();
  await new MapPage(desk).press('Zoom in');
  await button(desk, 'Use the area in view').click();
  await desk.getByRole('checkbox', { name: /from Mapbox/ }).click();
  await expect(desk.getByRole('alert')).toContainText('the limit is 6000');
  const area = { bounds: [102.59, 16.19, 102.61, 16.21], mapbox: null };
  await org.admin.call('surveys.setRegion', { ...survey, area });
  await expect(button(desk, 'Remove the area')).toBeVisible();
  await desk.getByRole('checkbox', { name: /from Mapbox/ }).click();
  await expect(text(desk, /^About .*B \(\d+ tiles\)$/)).toBeVisible();
  await button(desk, 'Save the area').click();
  await expect(button(desk, 'Remove the area')).toBeVisible();

  const phone = await withToken(openPhone, org.enumerator);
  const [home, map] = [new HomePage(phone), new MapPage(phone)];
  await home.expectReady();
  await moveDevice(phone, placeAt(0, 0));
  await home.openMap();
  await map.press('Follow my position');
  await map.expectPaint(LIGHT_BASEMAP.building, { atLeast: 2000 });
  await expect(text(phone, '© Mapbox © OpenStreetMap')).toBeVisible();
  await expect(phone.frameLocator('iframe').getByLabel('Mapbox logo')).toBeVisible();
  await phone.goBack();

  await home.openSettings();
  await button(phone, 'Download an area').click();
  await map.drawn();
  await button(phone, 'Use the area in view').click();
  await phone.getByLabel('Kind of map').selectOption({ label: 'Satellite' });
  await phone.getByLabel('Detail').selectOption({ label: 'Buildings (zoom 16)' });
  await expect(button(phone, /^Download about/)).toBeEnabled();
  standIn.answerWith((path) => (path.includes('/16/') ? [429, { 'Retry-After': 1 }] : undefined));
  await button(phone, /^Download about/).click();
  await expect(text(phone, /^Downloading, \d\d%$/)).toBeVisible();
  await button(phone, 'Pause').click();
  await expect(text(phone, /^Paused at \d\d%/)).toBeVisible();
  await expectAccessible(phone);
  standIn.answerWith(() => {});
  await button(phone, 'Resume').click();
  await expect(text(phone, /KB · downloaded/)).toHaveCount(2);

  standIn.stop();
  await phone.goto('/map');
  await map.expectPaint(TILE_COLOR, { atLeast: 20_000 });
});
