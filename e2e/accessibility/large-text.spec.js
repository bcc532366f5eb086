import { browserOptions } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { expectToFit } from '../support/layout.js';
import { PHONE_AREAS, tour } from '../tour/index.js';

// The browser's own setting, at twice its default.
const { args, ...options } = browserOptions();
test.use({ launchOptions: { ...options, args: [...args, '--blink-settings=defaultFontSize=32'] } });

test("text follows the browser's setting", async ({ openPhone }) => {
  const page = await openPhone();
  await page.goto('/');
  await expect(page.getByText('Create account')).toHaveCSS('font-size', '32px');
});

// In French, whose longer words overflow where English still fits.
for (const area of PHONE_AREAS) {
  test(`${area} screens hold at 200% text on the smallest phone`, ({ org, openPhone }) =>
    tour(area, { org, openPhone }, { language: 'fr', inspect: expectToFit }));
}
