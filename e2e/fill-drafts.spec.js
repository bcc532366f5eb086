import { webUrl } from '../scripts/lib/environment.js';
import { CapturePage } from './pages/CapturePage.js';
import { FillPage } from './pages/FillPage.js';
import { HomePage } from './pages/HomePage.js';
import { button, goOffline, text } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { ask, formOf, receivedAnswers, startInterview, TITLE } from './support/interviews.js';
import { showBarcode } from './support/showBarcode.js';

/** Ends the tab with no chance to clean up, then opens its draft from Home in a new one. */
async function killAndResume(page) {
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto('/');
  await new HomePage(reopened).resumeDraft(TITLE);
  return new FillPage(reopened);
}

test('a killed app reopens at its question, with its text', async ({ org, openPhone }) => {
  const form = formOf(
    ask('text', 'village', 'Village'),
    ask('text', 'source', 'Source'),
    ask('image', 'photo', 'Picture'),
  );
  const first = await startInterview({ org, openPhone }, form);
  await goOffline(first.page);
  await first.fill.answer('Village', 'Hill');
  await first.fill.field('Source').pressSequentially('Well 7');

  const second = await killAndResume(first.page);
  await expect(second.field('Source')).toHaveValue('Well 7');
  await second.next();
  await new CapturePage(second.page).action('Take photo').click();
  await button(second.page, 'Capture').waitFor();

  const third = await killAndResume(second.page);
  await expect(third.question('Picture')).toBeVisible();
  await third.review();
  await expect(text(third.page, /^(Hill|Well 7)$/)).toHaveCount(2);
});

test('only an answer makes a draft, and Finalize ends it for good', async ({ org, openPhone }) => {
  const form = formOf(
    ask('note', 'hello', 'Hello'),
    ask('text', 'village', 'Village', { default: '${last-saved#village}' }),
  );
  const { page, home, fill, surveyId } = await startInterview({ org, openPhone }, form);
  await fill.next();
  await page.goBack();
  await home.expectReady(TITLE);
  await expect(home.form(TITLE)).not.toContainText(/[1-9] draft/);

  await home.start(TITLE);
  await fill.next();
  await fill.type('Village', 'Hill');
  const address = page.url();
  await fill.saveDraft();
  await home.resumeDraft(TITLE);
  await expect(fill.field('Village')).toHaveValue('Hill');
  await fill.finalize();
  expect(await receivedAnswers(surveyId)).toEqual({ village: 'Hill' });

  await page.goto(address);
  await expect(text(page, 'This interview is finalized')).toBeVisible();
  await button(page, 'Back to the forms').click();
  await home.start(TITLE);
  await fill.next();
  await expect(fill.field('Village')).toHaveValue('Hill');
});

test('a failed save is shown at once, and holds the interview open', async ({ org, openPhone }) => {
  const { page, fill } = await startInterview({ org, openPhone }, formOf(ask('text', 'a', 'Name')));
  await fill.type('Name', 'An');
  await fill.saved();

  const devTools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: webUrl, quotaSize });
  await setQuota(1);
  // Chromium remembers its free room for half a minute.
  await expect(async () => {
    await fill.type('Name', 'Ana');
    await fill.type('Name', 'Anan');
    await expect(fill.error).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(fill.error).toContainText('Not saved. This device is out of storage.');
  await expect(text(page, /^Saved$/)).toHaveCount(0);

  await fill.saveDraft();
  await page.getByLabel(/, back$/).click();
  await expect(fill.dialog).toContainText('Leave without saving?');
  await button(fill.dialog, 'Cancel').click();
  await expect(text(page, 'Draft saved')).toHaveCount(0);

  await setQuota(undefined);
  await button(page, 'Retry').click();
  await fill.saved();
  await page.reload();
  await expect(fill.field('Name')).toHaveValue('Anan');
});

test('removing B from a roster leaves A and C their own photos', async ({ org, openPhone }) => {
  const children = [ask('text', 'name', 'Name'), ask('image', 'face', 'Picture of ${name}')];
  const form = formOf(ask('group', 'people', 'People', { repeat: true, max_repeats: 3, children }));
  const { page, fill, surveyId } = await startInterview({ org, openPhone }, form);
  const shownPhoto = () => CapturePage.fileShownBy(page.getByRole('img', { name: 'Photo' }));

  const photos = {};
  for (const name of ['A', 'B', 'C']) {
    await fill.addEntry();
    await fill.answer('Name', name);
    await showBarcode(page, 'QRCode', name);
    await new CapturePage(page).takePhoto(`Picture of ${name}`);
    photos[name] = await shownPhoto();
    await fill.next();
  }
  expect(photos.B.sha256).not.toBe(photos.C.sha256);
  await expect(fill.addButton).toHaveCount(0);

  await fill.removeEntry('2. B');
  await fill.entry('2. C').click();
  await fill.next();
  expect(await shownPhoto()).toEqual(photos.C);
  await fill.finalize();
  expect((await receivedAnswers(surveyId)).people).toMatchObject([
    { name: 'A', face: photos.A },
    { name: 'C', face: photos.C },
  ]);
});
