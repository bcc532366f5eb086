import { attachRegion } from '../../demo/region/attach.js';
import { placeAt } from '../../demo/region/valley.js';
import { responsesIn } from '../../functions/contract/queries/responses.js';
import { readDocs } from '../../functions/core/database.js';
import { LIGHT_BASEMAP } from '../../map/page/palette.js';
import { launchPlaces } from '../../test/support/places.js';
import { plainRegion, TILE_COLOR } from '../../test/support/regions.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { MapPage, PAINT, recordLocation } from '../pages/MapPage.js';
import { button, goOffline, goOnline, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const MOST_OF_THE_MAP = { atLeast: 70_000 };
const AT_THE_CENTRE = { within: 16 };

test('a point captured offline is drawn on the cached basemap', async ({ org, openPhone }) => {
  const survey = await launchPlaces(org);
  await attachRegion(org.designer, { ...survey, bytes: plainRegion() });
  const phone = await openPhone(org.enumerator);
  const [home, fill, map] = [new HomePage(phone), new FillPage(phone), new MapPage(phone)];
  await home.expectReady('Test survey');
  await goOffline(phone);
  await phone.reload();

  const house = placeAt(120, -80);
  await home.start('Test survey');
  await fill.answer('name', 'Somchai');
  await recordLocation(phone, house, 8);
  await expect(text(phone, 'Accuracy 8 m')).toBeVisible();
  await map.expectPaint(PAINT.pin);
  await map.expectPaint(TILE_COLOR);
  await fill.finalize();

  // The dot of the user's own position would cover the point.
  await phone.context().setGeolocation(null);
  await phone.reload();
  await home.openMap();
  await map.expectPaint(TILE_COLOR, MOST_OF_THE_MAP);
  await map.expectPaint(PAINT.queued, AT_THE_CENTRE);

  await test.step('without the pack the basemap is gone and the point stays', async () => {
    await phone.goto('/settings');
    await button(phone, 'Delete the map of Test survey').click();
    await button(phone, 'Delete').click();
    await expect(text(phone, 'Not on this device')).toBeVisible();
    await phone.goto('/map');
    await map.drawn();
    await map.expectPaint(LIGHT_BASEMAP.land, MOST_OF_THE_MAP);
    await map.expectPaint(PAINT.queued, AT_THE_CENTRE);
    await map.expectNoPaint(TILE_COLOR);
  });

  await goOnline(phone);
  await map.expectPaint(PAINT.synced, AT_THE_CENTRE);
  expect(await readDocs(responsesIn(survey))).toMatchObject([{ ...house, accuracy_m: 8 }]);
});
