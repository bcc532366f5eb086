import household from '../../demo/surveys/household.js';
import { CapturePage } from '../pages/CapturePage.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { ResponsesPage } from '../pages/ResponsesPage.js';
import { goOffline, goOnline, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const { title, definition } = household;
const HEAD = 'Name of the head of the household';

const photoOn = (page) => CapturePage.fileShownBy(page.getByRole('img', { name: 'Photo' }));

test('a form with a photo is filled offline, and syncs on reconnecting', async ({
  org,
  openPhone,
  openDesktop,
}) => {
  const surveyId = await org.launch(definition, { title });
  const phone = await openPhone(org.enumerator);
  const [home, fill] = [new HomePage(phone), new FillPage(phone)];
  await home.expectReady(title);
  await goOffline(phone);

  await home.start(title);
  await fill.next();
  await fill.type(HEAD, 'มาลี Srisuk');
  await fill.saved();
  await phone.reload();
  await expect(fill.field(HEAD)).toHaveValue('มาลี Srisuk');

  await fill.jumpTo('Farming');
  await fill.choose('No');
  await fill.next();
  await new CapturePage(phone).takePhoto();
  const taken = await photoOn(phone);
  await fill.finalize();
  await phone.reload();
  await home.expectUnsent(1);
  const outbox = await home.openOutbox();
  await outbox.expectStates('Queued');

  const desktop = await openDesktop(org.viewer);
  const responses = await new ResponsesPage(desktop).goto(surveyId);
  await expect(responses.rows).toHaveCount(0);
  await goOnline(phone);
  await outbox.expectStates('Synced');
  await expect(responses.rows).toHaveCount(1, { timeout: 5000 });

  await responses.openResponse();
  await expect(text(desktop, 'มาลี Srisuk').first()).toBeVisible();
  expect(await photoOn(desktop)).toEqual({ ...taken, mime: 'image/jpeg' });
});
