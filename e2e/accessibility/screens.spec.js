import { expectAccessible, expectOperable } from '../support/accessibility.js';
import { test } from '../support/fixtures.js';
import { expectToFit } from '../support/layout.js';
import { AREAS, PHONE_AREAS, tour } from '../tour/index.js';

for (const area of AREAS) {
  test(`${area} screens are accessible`, ({ org, openPhone }) => {
    async function inspect(page, name) {
      await expectAccessible(page, name);
      await expectOperable(page, name);
      if (PHONE_AREAS.includes(area)) await expectToFit(page, name);
    }
    return tour(area, { org, openPhone }, { inspect });
  });

  test(`${area} screens are accessible in dark mode`, ({ org, openPhone }) =>
    tour(area, { org, openPhone }, { device: { colorScheme: 'dark' }, inspect: expectAccessible }));
}
