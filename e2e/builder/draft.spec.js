import { readDoc } from '../../functions/core/database.js';
import { BuilderPage } from '../pages/BuilderPage.js';
import { expectAccessible } from '../support/accessibility.js';
import { goOffline, goOnline, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const question = (key) => ({ type: 'text', key, label: { en: key } });
const definition = {
  languages: ['en'],
  children: [question('a'), { type: 'group', key: 'g', children: [question('b')] }, question('c')],
};

/** Points from the middle of a row's handle, to `rows` rows further down. */
async function dragPath(handle, rows) {
  const { x, y, width, height } = await handle.boundingBox();
  return [0, 0.2, 0.5, 0.9, 1].map((part) => ({
    x: x + width / 2,
    y: y + height * (0.5 + rows * part),
  }));
}

async function dragWithMouse({ mouse }, [start, ...rest]) {
  await mouse.move(start.x, start.y);
  await mouse.down();
  for (const { x, y } of rest) await mouse.move(x, y);
  await mouse.up();
}

async function dragWithFinger(page, [start, ...rest]) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', start);
  for (const point of rest) await touch('touchMove', point);
  await touch('touchEnd');
}

test('a draft is rearranged, saves itself and is never overwritten unseen', async ({
  org,
  openDesktop,
}) => {
  const surveyId = await org.launch(definition);
  const page = await openDesktop(org.designer, { hasTouch: true });
  const builder = await new BuilderPage(page).goto(surveyId);

  await test.step('reorder by mouse, finger and keyboard, then undo and redo', async () => {
    await dragWithMouse(page, await dragPath(builder.handle('a'), 1.4));
    await builder.expectOrder('g', 'a', 'b', 'c');
    await dragWithFinger(page, await dragPath(builder.handle('c'), -3.3));
    await builder.expectOrder('c', 'g', 'a', 'b');
    await builder.handle('c').press('ArrowDown');
    await page.keyboard.press('ArrowDown');
    await builder.expectOrder('g', 'a', 'c', 'b');
    await page.keyboard.press('Control+z');
    await builder.expectOrder('g', 'c', 'a', 'b');
    await builder.press('Redo');
    await builder.expectSaved();
  });

  await test.step('offline it stays on the device, and goes up later', async () => {
    await goOffline(page);
    await builder.press('Duplicate');
    await builder.expectSaved('on this device only');
    await page.reload();
    await goOnline(page);
    await builder.expectOrder('g', 'a', 'c', 'c_2', 'b');
    await builder.expectSaved();
  });

  await test.step('a second tab has to choose', async () => {
    const second = await new BuilderPage(await page.context().newPage()).goto(surveyId);
    await second.select('a');
    await second.type({ 'Label (English)': 'From the second tab' });
    await second.expectSaved();
    await second.page.close();

    await builder.select('a');
    await builder.type({ 'Label (English)': 'From the first tab' });
    await expect(builder.dialog).toContainText('+ From the second tab');
    await builder.press('Use the other draft');
    await expect(builder.row('a')).toContainText('From the second tab');
    await builder.press('Undo');
    await expect(builder.row('a')).toContainText('From the first tab');
  });

  await test.step('choices take images, and a table’s column shares them', async () => {
    await builder.add('Image choice', { 'Choice 1 (English)': 'Rice' });
    const addImage = async (file) => {
      const chooser = page.waitForEvent('filechooser');
      await builder.press('Add an image to Choice 1');
      await (await chooser).setFiles(file);
    };
    await addImage('package.json');
    await expect(text(page, '“package.json” is not an image')).toBeVisible();
    await addImage('assets/logo.png');
    await expect(builder.part('Options').locator('img')).toBeVisible();
    await builder.pick('Choices', 'Make a shared list');
    await builder.type({ 'List name': 'crops' });
    await builder.press('Save');

    await builder.add('Table', { 'Row 1 (English)': 'Last year' });
    await builder.pick('Column type', 'Dropdown');
    await builder.pick('Choices', 'Shared list crops');
    await expect(builder.field('Choice 1 (English)')).toHaveValue('Rice');
    await builder.expectSaved();
    await expectAccessible(page);
  });

  await test.step('a colleague starts from it and publishes', async () => {
    const colleague = await new BuilderPage(await openDesktop(org.admin)).goto(surveyId);
    await colleague.expectOrder('a', 'g', 'b', 'c');
    await colleague.press('Start again from…');
    await colleague.press('Draft of Test designer');
    await colleague.publish(2);
    expect(await readDoc('formVersions', `${surveyId}_2`)).toMatchObject({
      question_count: 6,
      media: [{ mime: 'image/jpeg' }],
    });
  });
});
