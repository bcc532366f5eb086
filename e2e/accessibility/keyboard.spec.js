import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { button } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { ask, choices, formOf, receivedAnswers } from '../support/interviews.js';

const MOST_TABS = 30;

const FORM = formOf(
  ask('text', 'site', 'Site'),
  ask('dropdown', 'source', 'Source', { choices: choices('Tap', 'Well') }),
  ask('dropdown', 'crop', 'Crop', { appearance: 'minimal', choices: choices('Rice', 'Maize') }),
  ask('multi', 'uses', 'Uses', { choices: choices('Drinking', 'Washing', 'Cattle') }),
  ask('scale', 'taste', 'Taste', { min: 1, max: 5 }),
  ask('rank', 'needs', 'Needs', { choices: choices('Pump', 'Fence') }),
  ask('date', 'dug', 'Dug on'),
);

test('an interview goes from sign-in to Finalize by keyboard alone', async ({ org, openPhone }) => {
  const surveyId = await org.launch(FORM);
  const page = await openPhone();
  const { keyboard } = page;
  const fill = new FillPage(page);

  async function tabTo(control, ...keys) {
    const hasFocus = () => control.evaluate((element) => element === document.activeElement);
    for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs += 1)
      await keyboard.press('Tab');
    await expect(control).toBeFocused();
    await expect(control).not.toHaveCSS('outline-style', 'none');
    for (const key of keys) await keyboard.press(key);
  }
  const next = () => tabTo(fill.nextButton, 'Enter');

  await page.goto('/');
  await tabTo(page.getByLabel('Email'));
  await keyboard.insertText(org.enumerator.email);
  await tabTo(fill.field('Password'), ...org.enumerator.password, 'Enter');
  await new HomePage(page).expectReady();
  await tabTo(button(page, /New interview/), 'Enter');

  await tabTo(fill.field('Site'), ...'Well', 'Enter');
  await tabTo(fill.choice('Well'), 'Space');
  await next();

  const dropdown = button(page, /^Crop: /);
  await tabTo(dropdown, 'Enter');
  await tabTo(fill.field('Search'), 'Escape');
  await expect(dropdown).toBeFocused();
  await tabTo(dropdown, 'Space');
  await tabTo(fill.field('Search'), ...'mai');
  await expect(fill.choice('Rice')).toBeHidden();
  await tabTo(fill.choice('Maize'), 'Space');
  await expect(dropdown).toHaveAccessibleName('Crop: Maize');
  await next();

  await tabTo(fill.choice('Drinking'), 'Space');
  await tabTo(fill.choice('Cattle'), 'Space');
  await next();

  const slider = page.getByRole('slider', { name: 'Taste' });
  await tabTo(slider, 'End', 'ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', '4');
  await next();

  await tabTo(fill.choice('Fence'), 'Space');
  await tabTo(fill.choice('Pump'), 'Space');
  await next();

  await tabTo(fill.field('Day'), ...'04051990', 'Enter');
  await tabTo(fill.finalizeButton, 'Enter');

  expect(await receivedAnswers(surveyId)).toEqual({
    site: 'Well',
    source: 'well',
    crop: 'maize',
    uses: ['drinking', 'cattle'],
    taste: 4,
    needs: ['fence', 'pump'],
    dug: '1990-05-04',
  });
});
