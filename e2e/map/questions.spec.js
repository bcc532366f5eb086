import { attachRegion } from '../../demo/region/attach.js';
import { responsesIn } from '../../functions/contract/queries/responses.js';
import { readDocs } from '../../functions/core/database.js';
import { launchPlaces, question } from '../../test/support/places.js';
import { plainRegion, TILE_COLOR } from '../../test/support/regions.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { MapPage, moveDevice, PAINT, recordLocation } from '../pages/MapPage.js';
import { expectAccessible } from '../support/accessibility.js';
import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test('points and a boundary on the equator at 180°', async ({ org, openPhone }) => {
  const children = [
    question('geopoint', 'house'),
    question('geopoint', 'well'),
    question('map_area', 'plot'),
  ];
  const survey = await launchPlaces(org, { languages: ['en'], children });
  await attachRegion(org.admin, {
    ...survey,
    bytes: plainRegion({ bounds: [179.9, -0.1, -179.9, 0.1] }),
  });
  const phone = await openPhone(org.enumerator);
  const [home, fill, map] = [new HomePage(phone), new FillPage(phone), new MapPage(phone)];
  await home.expectReady();
  await home.start();

  const [house, well] = [179.9998, -179.9999].map((lon) => ({ lat: 0, lon }));
  await recordLocation(phone, house);
  await fill.next();
  await test.step("the browser's replay of the house's fix is ignored", async () => {
    await button(phone, 'Record location').click();
    await map.drawn();
    await expect(button(phone, 'Use this location')).toBeDisabled();
    await moveDevice(phone, well, 60);
    await expect(text(phone, /worse than 50 m/)).toBeVisible();
    await map.expectPaint(PAINT.position, { within: 8 });
    await expectAccessible(phone);
    await button(phone, 'Use this location').click();
  });
  await fill.next();

  const corners = [179.9997, -179.9997, -179.9997, 179.9997].map((lon, at) => ({
    lat: at < 2 ? 0 : 0.0004,
    lon,
  }));
  async function walk(...indexes) {
    await moveDevice(phone, corners[indexes[0]]);
    await button(phone, 'Walk').click();
    for (const index of indexes) {
      await moveDevice(phone, corners[index]);
      await expect(text(phone, `Corners: ${index + 1}`)).toBeVisible();
    }
  }
  await button(phone, 'Map the boundary').click();
  await walk(0, 1);
  await fill.saved();
  await phone.reload();
  await button(phone, 'Continue or change').click();
  await map.drawn();

  await test.step('corners are tapped, dragged and undone', async () => {
    await map.tap([-60, -60]);
    await expect(text(phone, 'Corners: 3')).toBeVisible();
    await map.tap([60, -60]);
    await expect(text(fill.dialog, /Sides cross/)).toBeVisible();
    await expect(button(phone, 'Done')).toBeDisabled();
    await map.expectPaint(PAINT.pin);
    await map.drag([60, -60], [-110, -30]);
    await expect(button(phone, 'Done')).toBeEnabled();
    for (let changes = 0; changes < 3; changes += 1) await button(phone, 'Undo').click();
  });
  await walk(2, 3);
  await expect(text(phone, 'Area 2,967 m² (0.3 ha)')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Done').click();
  await map.expectPaint(PAINT.queued, { atLeast: 400, within: 80 });
  await map.expectPaint(TILE_COLOR, { atLeast: 20_000 });
  await fill.finalize();

  await expect.poll(() => readDocs(responsesIn(survey))).toMatchObject([house]);
  const [{ answers }] = await readDocs(responsesIn(survey));
  expect(JSON.parse(answers)).toMatchObject({
    well,
    plot: { points: corners, area_m2: expect.closeTo(2967, -1) },
  });
});
