import { PNG } from 'pngjs';
import { readDocs } from '../functions/core/database.js';
import { CAPTURE_FORM } from '../test/support/capture/form.js';
import { CapturePage } from './pages/CapturePage.js';
import { FillPage } from './pages/FillPage.js';
import { HomePage } from './pages/HomePage.js';
import { ResponsesPage } from './pages/ResponsesPage.js';
import { button, goOffline, goOnline, text } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { showBarcode } from './support/showBarcode.js';

async function startOffline(page) {
  const home = new HomePage(page);
  await home.expectReady();
  await goOffline(page);
  await home.start();
  return { home, fill: new FillPage(page), capture: new CapturePage(page) };
}

const picture = (page, name) => page.getByAltText(name, { exact: true });

async function expectPlays(player) {
  await player.evaluate((media) => media.play());
  await expect.poll(() => player.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
  expect(await player.evaluate(({ duration }) => Number.isFinite(duration))).toBe(true);
}

async function expectDrawnAcrossTheMiddle(signature) {
  const bytes = await signature.evaluate(async ({ src }) => [
    ...(await (await fetch(src)).bytes()),
  ]);
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  const redAt = (x, y) => data[4 * (Math.round(y * height) * width + Math.round(x * width))];
  expect(redAt(0.5, 0.5)).toBeLessThan(128);
  expect(redAt(0.2, 0.2)).toBe(255);
}

test('each type is captured offline, and plays on the dashboard', async ({
  org,
  openPhone,
  openDesktop,
}) => {
  const survey_id = await org.launch(CAPTURE_FORM);
  const page = await openPhone(org.enumerator);
  const { home, fill, capture } = await startOffline(page);

  await capture.takePhoto();
  await capture.takePhoto();
  await expect(picture(page, 'Photo')).toHaveJSProperty('naturalWidth', 1600);
  await fill.next();
  await capture.recordAudio();
  await expectPlays(page.locator('audio'));
  await fill.next();
  await capture.recordVideo();
  await expect(page.locator('video')).toHaveJSProperty('videoHeight', 720);
  await fill.next();
  await capture.sign();
  await fill.next();
  const codes = {
    UPCA: '036000291452',
    UPCE: '04252614',
    EAN13: '8850999320014',
    QRCode: 'บ้าน 7',
    Code128: '007-A',
  };
  for (const [format, code] of Object.entries(codes)) {
    await showBarcode(page, format, code);
    await capture.action('Scan code').click();
    await expect(fill.field('Card')).toHaveValue(code);
  }
  await fill.finalize();
  await goOnline(page);
  await (await home.openOutbox()).expectStates('Synced');

  const stored = await readDocs({ collection: 'media', where: [['survey_id', '==', survey_id]] });
  expect(stored).toHaveLength(4);
  const desk = await openDesktop(org.viewer);
  await (await new ResponsesPage(desk).goto(survey_id)).openResponse();
  const players = [desk.locator('audio'), desk.locator('video')];
  for (const element of [picture(desk, 'Photo'), picture(desk, 'Signature'), ...players])
    expect(stored).toContainEqual(expect.objectContaining(await CapturePage.fileShownBy(element)));
  for (const player of players) await expectPlays(player);
  await expectDrawnAcrossTheMiddle(picture(desk, 'Signature'));
  await expect(text(desk, '007-A').last()).toBeVisible();
});

test('a recording is kept however it ends', async ({ org, openPhone }) => {
  await org.launch(CAPTURE_FORM);
  const page = await openPhone(org.enumerator);
  const { fill, capture } = await startOffline(page);

  await test.step('the app dies with the camera open, on a nearly full disk', async () => {
    await capture.takePhoto();
    await fill.jumpTo('The well');
    await capture.action('Record video').click();
    await expect(button(page, 'Start recording')).toBeEnabled();
    await page.addInitScript(() => {
      navigator.storage.estimate = async () => ({ quota: 250e6, usage: 100e6 });
    });
    await page.clock.install();
    await page.reload();
    await expect(fill.question('The well')).toBeVisible();
    await expect(text(page, 'Storage is low: 150 MB free')).toBeVisible();
  });

  async function expectKept(player) {
    await capture.saved('Record again');
    await expectPlays(page.locator(player));
    await capture.action('Remove').click();
    await button(fill.dialog, 'Remove').click();
    await expect(page.locator(player)).toBeHidden();
  }

  await test.step('at the time limit', async () => {
    await capture.startVideo();
    await page.clock.fastForward('02:00');
    await expectKept('video');
    await fill.back();
    await capture.startAudio();
    await page.clock.fastForward('09:00');
    await expect(page.getByRole('timer')).toHaveText(/^9:\d\d \/ 10:00$/);
    await page.clock.fastForward('01:00');
    await expectKept('audio');
  });

  await test.step('on leaving the page', async () => {
    await capture.startAudio();
    await fill.back();
    await expect(picture(page, 'Photo')).toBeVisible();
    await fill.next();
    await expectKept('audio');
  });

  await test.step('on closing the camera, and in the background', async () => {
    await fill.next();
    await capture.startVideo();
    await button(page, 'Close').click();
    await expectKept('video');
    await capture.startVideo();
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expectKept('video');
  });
});
