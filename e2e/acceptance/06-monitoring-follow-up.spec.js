import waterPoints from '../../demo/surveys/waterPoints.js';
import { changedEntities } from '../../functions/contract/queries/entities.js';
import { readDocs } from '../../functions/core/database.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { expectAccessible } from '../support/accessibility.js';
import { button, goOffline, goOnline, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const BASELINE = { 'Name of the site': 'School well', 'How many taps does it have?': '4' };

test('an entity is registered and revisited offline, and reaches a colleague', async ({
  org,
  openPhone,
}) => {
  const colleague = await org.add('enumerator');
  const surveyId = await org.launch(waterPoints.definition, {
    assigned: [org.enumerator, colleague],
  });
  const page = await openPhone(org.enumerator);
  const [home, fill] = [new HomePage(page), new FillPage(page)];
  await home.expectReady();
  await goOffline(page);

  await home.start();
  await button(page, 'New entity').click();
  await fill.typeAll(BASELINE);
  await fill.jumpTo('This visit');
  await fill.type('How many of the 4 taps work today?', '4');
  await fill.finalize();
  await page.reload();

  await home.start();
  await button(page, /^School well 1 visit/).click();
  for (const [label, typed] of Object.entries(BASELINE)) {
    await expect(fill.field(label)).toHaveValue(typed);
    await expect(fill.field(label)).not.toBeEditable();
  }
  await fill.jumpTo('This visit');
  await fill.answer('How many of the 4 taps work today?', '5');
  await expect(fill.error).toContainText('It has only 4 taps.');
  await fill.type('How many of the 4 taps work today?', '3');
  await fill.finalize();
  await home.start();
  await expect(button(page, /^School well 2 visits/)).toContainText('Not sent yet');
  await expectAccessible(page);

  await goOnline(page);
  await expect(button(page, /^School well 2 visits/)).not.toContainText('Not sent yet');
  expect(await readDocs(changedEntities(org.org_id, surveyId))).toMatchObject([
    { label: 'School well', visit_count: 2 },
  ]);

  const other = await openPhone(colleague);
  await new HomePage(other).expectReady();
  await other.reload();
  await new HomePage(other).start();
  await other.getByRole('searchbox').fill('clinic');
  await expect(text(other, 'Nothing matches')).toBeVisible();
  await other.getByRole('searchbox').fill('scool');
  await expect(button(other, /^School well 2 visits/)).toBeVisible();
});
