import { chromium } from '@playwright/test';
import { webUrl } from '../scripts/lib/environment.js';
import { FillPage } from './pages/FillPage.js';
import { HomePage } from './pages/HomePage.js';
import { browserOptions, goOffline, PHONE, signIn } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

const definition = {
  languages: ['en'],
  instance_name: '${place}',
  children: [{ type: 'text', key: 'place', label: { en: 'Place' } }],
};

/** Gives a function that ends the page's browser and its helpers as a flat battery would. */
async function killerOf(page) {
  const session = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser');
  // Playwright starts each browser as the leader of a process group.
  return () => Promise.all([page.context().waitForEvent('close'), process.kill(-id, 'SIGKILL')]);
}

test('a browser that is killed keeps what was saved and what was finalized', async ({
  org,
}, info) => {
  async function launch() {
    const options = { ...browserOptions(), baseURL: webUrl, viewport: PHONE, locale: 'en-US' };
    return (await chromium.launchPersistentContext(info.outputPath('profile'), options)).newPage();
  }
  await org.launch(definition);
  const first = await launch();
  await signIn(first, org.enumerator);
  await new HomePage(first).expectReady();
  await goOffline(first);
  await first.context().close();

  const doomed = await launch();
  const kill = await killerOf(doomed);
  const fill = new FillPage(doomed);
  await doomed.goto('/');
  await goOffline(doomed);
  await new HomePage(doomed).start();
  await fill.answer('Place', 'Well 6');
  await fill.finalize();
  await new HomePage(doomed).start();
  await fill.type('Place', 'Well 7');
  await fill.saved();
  await kill();

  const revived = await launch();
  const home = new HomePage(revived);
  await revived.goto('/');
  await home.resumeDraft();
  await expect(new FillPage(revived).field('Place')).toHaveValue('Well 7');
  await revived.goto('/');
  await (await home.openOutbox()).expectStates('Well 6[^]*Synced');
  await revived.context().close();
});
