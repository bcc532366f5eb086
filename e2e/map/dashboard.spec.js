import { HOUSES, valleyPmtiles } from '../../demo/region/valley.js';
import { LIGHT_BASEMAP } from '../../map/page/palette.js';
import { launchPlaces, submitPlaces } from '../../test/support/places.js';
import { MapPage, PAINT } from '../pages/MapPage.js';
import { expectAccessible } from '../support/accessibility.js';
import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test('a designer attaches a map, and responses appear on it live', async ({ org, openDesktop }) => {
  const survey = await launchPlaces(org);
  const desk = await openDesktop(org.designer);
  const map = new MapPage(desk);
  await desk.goto(`/surveys/${survey.survey_id}/region`);
  for (const part of ['land', 'water'])
    await map.expectPaint(LIGHT_BASEMAP[part], { atLeast: 20_000 });

  async function attach(buffer) {
    const [chooser] = await Promise.all([
      desk.waitForEvent('filechooser'),
      button(desk, 'Attach a file').click(),
    ]);
    await chooser.setFiles({
      name: 'valley.pmtiles',
      mimeType: 'application/octet-stream',
      buffer,
    });
  }
  await attach(valleyPmtiles().subarray(0, 2000));
  await expect(desk.getByRole('alert')).toContainText('The file is cut short');
  await attach(valleyPmtiles());
  await expect(text(desk, /^Vector · .* zoom 0 to 15$/)).toBeVisible();
  await map.drawn();
  await button(desk, 'Use the area in view').click();
  await button(desk, 'Save the area').click();
  await expect(button(desk, 'Remove the area')).toBeVisible();
  await expectAccessible(desk);

  await submitPlaces(org.enumerator, survey, HOUSES.slice(0, 40));
  await desk.getByRole('tab', { name: 'Map', exact: true }).click();
  await expect(text(desk, 'Responses with a location: 40 of 40')).toBeVisible();
  const colleague = await org.add('enumerator', { name: 'Malee' });
  const assignment = {
    survey_ids: [survey.survey_id],
    member_ids: [colleague.member_id],
    active: true,
  };
  await org.admin.call('team.assign', { org_id: org.org_id, ...assignment });
  await submitPlaces(colleague, survey, [
    { name: 'By the river', ...HOUSES.at(-1) },
    { name: 'Nowhere' },
  ]);
  await expect(text(desk, 'Responses with a location: 41 of 42')).toBeVisible();
  await expectAccessible(desk);

  await desk.getByLabel('Enumerator').selectOption({ label: 'Malee' });
  await expect(text(desk, 'Responses with a location: 1 of 2')).toBeVisible();
  await map.expectPaint(LIGHT_BASEMAP.building, { atLeast: 5000 });
  await map.tapPaint(PAINT.synced);
  await expect(desk).toHaveURL(/\/responses\/[\da-f-]{36}/);
  await map.expectPaint(PAINT.pin);
});
