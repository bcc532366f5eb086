import { test as base, expect } from '@playwright/test';
import { newOrg } from '../../test/support/org.js';
import { DESKTOP, newDevice, signIn } from './browser.js';

export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  org: async ({}, provide) => provide(await newOrg()),

  /** `openPhone(account?, contextOptions?)` gives a page in a new profile, signed in. */
  openPhone: async ({ browser }, provide, testInfo) => {
    const faults = [];
    const pages = [];
    await provide(async (account, options) => {
      const page = await newDevice(browser, faults, options);
      pages.push(page);
      if (account) await signIn(page, account);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
      }
      await page.context().close();
    }
    expect(faults).toEqual([]);
  },

  openDesktop: ({ openPhone }, provide) =>
    provide((account, options) => openPhone(account, { viewport: DESKTOP, ...options })),
});
