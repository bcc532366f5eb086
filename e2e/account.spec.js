import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'node:crypto';
import { button, goOffline, goOnline, submitSignIn, text } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { mailsTo } from './support/mail.js';

async function signOut(page) {
  await page.goto('/orgs');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
}

test('sign up, create an org, sign out, reset the password and sign in', async ({ openPhone }) => {
  const email = `${randomUUID()}@example.test`;
  const page = await openPhone();
  const field = (label) => page.getByLabel(label).filter({ visible: true });
  await page.goto('/');
  await button(page, 'Create account').click();
  await field('Your name').fill('Test founder');
  await field('Email').fill(` ${email.toUpperCase()} `);
  await field('Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('at least 8 characters');
  await field('Password').fill('first password');
  await button(page, 'Create account').click();

  await field('Organization name').fill('River Trust');
  await button(page, 'Create organization').click();
  await expect(page).toHaveURL('/surveys');

  await signOut(page);
  await button(page, 'Forgot your password?').click();
  await field('Email').fill(email);
  await button(page, 'Send the link').click();
  await expect(text(page, 'the link is on its way')).toBeVisible();
  const { oobLink } = (await mailsTo(email)).find(
    ({ requestType }) => requestType === 'PASSWORD_RESET',
  );
  expect((await fetch(`${oobLink}&newPassword=second-password`)).ok).toBe(true);

  await page.goto('/');
  await submitSignIn(page, { email, password: 'first password' });
  await expect(page.getByRole('alert')).toContainText('The email or password is wrong.');
  await submitSignIn(page, { email, password: 'second-password' });
  await expect(page).toHaveURL('/surveys');
});

test('offline, a sign-in lasts 30 days, and a wrong date locks nobody out for good', async ({
  org,
  openPhone,
}) => {
  const page = await openPhone(org.enumerator);
  const lockedOut = text(page, 'Connect once to sign in');
  const working = text(page, 'Offline. Work is saved on this device.');
  async function startOn(date) {
    await page.clock.setSystemTime(date);
    await page.goto('/');
  }
  await goOffline(page);

  for (const date of [addDays(Date.now(), 29), new Date(0)]) {
    await startOn(date);
    await expect(working).toBeVisible();
    await expect(page).toHaveURL('/home');
  }

  await startOn(addDays(Date.now(), 31));
  await expect(lockedOut).toBeVisible();
  await page.clock.setSystemTime(Date.now());
  await button(page, 'Check the date again').click();
  await expect(working).toBeVisible();

  await startOn(addDays(Date.now(), 31));
  await expect(lockedOut).toBeVisible();
  await goOnline(page);
  await expect(lockedOut).toBeHidden();
});

test('a link waits for the sign-in, and a sign-out reaches every tab', async ({
  org,
  openDesktop,
}) => {
  const page = await openDesktop();
  await page.goto('/orgs');
  await submitSignIn(page, org.viewer);
  await expect(page).toHaveURL('/orgs');

  const otherTab = await page.context().newPage();
  await otherTab.goto('/no/such/screen');
  await button(otherTab, 'Go to the start').click();
  await expect(otherTab).toHaveURL('/surveys');
  await signOut(page);
  await expect(otherTab).toHaveURL('/sign-in');
});

test('the app can be installed, and starts offline with its fonts and icons', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await page.goto('/');
  await goOffline(page);
  await page.reload();
  await expect(text(page, 'Connect once to sign in')).toBeVisible();
  const fonts = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).family)),
  );
  expect(fonts.sort()).toEqual(['Body', 'Strong', 'ionicons']);

  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Test profiles are incognito, which is the one thing that may stand in the way.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
