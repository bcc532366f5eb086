import { BuilderPage } from '../pages/BuilderPage.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { expectAccessible } from '../support/accessibility.js';
import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const title = 'Farm survey';
const named = (Key, en, th) => ({ Key, 'Label (English)': en, 'Label (ไทย)': th });

test('a form built on screen reaches an open Home with one press', async ({
  org,
  openPhone,
  openDesktop,
}) => {
  const phone = await openPhone(org.enumerator);
  const page = await openDesktop(org.admin);
  const builder = new BuilderPage(page);

  await test.step('create the survey, in two languages', async () => {
    await expect(text(page, 'Create your first survey.')).toBeVisible();
    await builder.press('New survey');
    await builder.type({ Title: title });
    await builder.press('Create');
    await builder.type({ 'Add a language': 'thai' });
    await builder.press('ไทย');
    await org.admin.call('team.assign', {
      org_id: org.org_id,
      survey_ids: [page.url().split('/').at(-2)],
      member_ids: [org.enumerator.member_id],
      active: true,
    });
  });

  await test.step('add a repeat, nested skip logic and a constraint', async () => {
    await builder.add('Dropdown', named('farms', 'Do you farm?', 'ทำการเกษตรหรือไม่'));
    await builder.replaceChoices('yes\tYes\tใช่\nno\tNo\tไม่ใช่');
    await builder.add('Repeat', named('plots', 'Plots', 'แปลง'));
    await builder.buildCondition('Show only when', ['farms', 'is', 'Yes']);
    await builder.add('Integer', named('size', 'Size', 'ขนาด'));
    await builder.buildCondition(
      'Constraint',
      ['This answer', 'is more than', 0],
      ['This answer', 'is at most', 120],
    );
    await expect(builder.field('Constraint')).toHaveValue('. > 0 and . <= 120');
    await builder.type({ 'Constraint message (English)': 'From 1 to 120' });
    await builder.add('Text', named('crop', 'Crop', 'พืช'));
    await builder.expectOrder('farms', 'plots', 'size', 'crop');
  });

  await test.step('a problem is pointed at, stops Publish and leads to its question', async () => {
    await builder.type({ 'Show only when': '${size} > 5 && 1' });
    await expect(page.getByTestId('expression-fault')).toHaveText('&&');
    await builder.select('farms');
    await builder.press('Publish');
    await expect(text(page, 'Fix the problems in the form first.')).toBeVisible();
    await builder.press(/^crop/, builder.problems);
    await builder.type({ 'Show only when': '${size} > 5' });
    await expect(builder.problems).toBeHidden();
    await expect(builder.part('Warnings')).toContainText('A translation is missing');
  });

  await test.step('renaming rewrites references, and deleting lists them', async () => {
    await builder.select('size');
    await builder.type({ Key: 'rai' });
    await builder.press('Delete');
    await expect(builder.dialog).toContainText('crop · Show only when');
    await builder.press('Delete', builder.dialog);
    await expect(builder.problems).toContainText('There is no question with the key “rai”.');
    await builder.press('Undo');
    await builder.select('crop');
    await expect(builder.field('Show only when')).toHaveValue('${rai} > 5');
    await builder.press('Logic editor', builder.part('Show only when'));
    await expect(builder.field('Value of rule 1')).toHaveValue('5');
    await expectAccessible(page);
  });

  await test.step('preview it in Thai', async () => {
    await builder.press('Preview');
    await builder.pick('Preview language', 'ไทย');
    const preview = new FillPage(page);
    await preview.choose('ใช่');
    await preview.next();
    await expect(preview.question('แปลง')).toBeVisible();
    await builder.press('Close preview');
  });

  await test.step('publish, last keystroke included', async () => {
    await expect(text(phone, 'No forms assigned yet.')).toBeVisible();
    await builder.type({ 'Label (English)': 'Main crop' });
    await builder.publish(1);
    const home = new HomePage(phone);
    await home.expectVersion(title, 1);
    await expect(text(page, '1 of 1 devices have version 1')).toBeVisible();

    const fill = new FillPage(phone);
    await home.start(title);
    await fill.choose('Yes');
    await fill.next();
    await fill.addEntry();
    await fill.answer('Size', '130');
    await expect(fill.error).toContainText('From 1 to 120');
    await fill.answer('Size', '6');
    await expect(fill.field('Main crop')).toBeVisible();
  });

  await test.step('rename, close, reopen and archive it from the list', async () => {
    await builder.press('Surveys');
    const row = builder.part('Farms 2030');
    const act = (action) =>
      builder.press(/^Actions for/).then(() => builder.press(action, builder.dialog));
    await act('Rename');
    await builder.type({ Title: 'Farms 2030' });
    await builder.press('Save');
    await expect(row).toContainText('0 responses');
    await expectAccessible(page);
    await act('Close survey');
    await builder.press(
      'Close survey',
      page.getByRole('dialog').filter({ hasText: 'refused' }).last(),
    );
    await expect(row).toContainText('Closed');
    await act('Reopen');
    await expect(row).toContainText('Published');
    await act('Archive');
    await expect(row).toBeHidden();
    const archived = page.getByRole('checkbox', { name: 'Archived' });
    await archived.click();
    await act('Unarchive');
    await archived.click();
    await button(row, /Open$/).click();
    await expect(page).toHaveURL(/\/responses$/);
  });
});
