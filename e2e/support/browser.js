import { webUrl } from '../../scripts/lib/environment.js';
import { requireChromium } from '../../scripts/lib/requirements.js';

export const PHONE = { width: 320, height: 568 };
export const DESKTOP = { width: 1280, height: 800 };

const LOOPBACK = ['localhost', '127.0.0.1'];

export const browserOptions = () => ({
  executablePath: requireChromium(),
  args: [
    // No name but loopback resolves, so a stray request fails before it leaves the browser.
    `--host-resolver-rules=MAP * ~NOTFOUND, ${LOOPBACK.map((host) => `EXCLUDE ${host}`).join(', ')}`,
    '--use-fake-device-for-media-stream',
    '--enable-unsafe-swiftshader',
  ],
});

/** A browser profile of its own. `faults` gathers uncaught errors and requests beyond loopback. */
export async function newDevice(browser, faults, options) {
  const context = await browser.newContext({
    baseURL: webUrl,
    viewport: PHONE,
    locale: 'en-US',
    permissions: ['camera', 'microphone', 'geolocation'],
    ...options,
  });
  context.on('weberror', (event) => faults.push(`Uncaught: ${event.error().stack}`));
  context.on('requestfailed', (request) => {
    // The page's own content policy stops a request before it is made.
    if (request.failure().errorText === 'csp') return;
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK.includes(hostname))
      faults.push(`Request to ${request.url()}`);
  });
  return context.newPage();
}

export async function submitSignIn(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signIn(page, account) {
  await page.goto('/');
  await submitSignIn(page, account);
  await page.getByLabel('Password').waitFor({ state: 'detached' });
}

/** Cuts the network once the app is stored for use offline. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens lower in the stack stay in the page, hidden, so text is looked for among the visible. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });
