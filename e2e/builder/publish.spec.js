import household from '../../demo/surveys/household.js';
import { BuilderPage } from '../pages/BuilderPage.js';
import { HomePage } from '../pages/HomePage.js';
import { expectAccessible } from '../support/accessibility.js';
import { goOffline, goOnline, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const { title, definition } = household;

test('publishing is safe to repeat, overwrites nothing unseen and shows its rollout', async ({
  org,
  openPhone,
  openDesktop,
}) => {
  const surveyId = await org.launch(definition, { title });
  const phone = await openPhone(org.enumerator);
  const page = await openDesktop(org.admin, { serviceWorkers: 'block' });
  const builder = await new BuilderPage(page).goto(surveyId);
  await expect(text(page, '1 of 1 devices have version 1')).toBeVisible();
  await goOffline(phone);
  await phone.reload();

  await test.step('an unchanged form makes no version', async () => {
    await expect(builder.changes).toContainText('No changes.');
    await builder.press('Publish');
    await expect(text(page, 'Nothing has changed since version 1.')).toBeVisible();
  });

  await test.step('a press after a lost reply makes no second one', async () => {
    await builder.select('head_name');
    await builder.type({ 'Label (English)': 'Head' });
    await expect(builder.changes).toContainText('+ Head');
    const loseReply = (route) => route.fetch().then(() => route.abort());
    await page.route('**/us-central1/surveys', loseReply, { times: 1 });
    await builder.press('Publish');
    await expect(text(page, 'This needs a connection.')).toBeVisible();
    await builder.publish(2);
  });

  await test.step('a colleague’s version is shown, and a new type is confirmed', async () => {
    await builder.pick('Type', 'Integer');
    await org.publishNext(surveyId, { ...definition, instance_name: '${farms}' });
    await builder.press('Publish');
    await expect(builder.dialog).toContainText('Test designer published version 3');
    await expect(builder.dialog).toContainText('+ ${farms}');
    await builder.press('Publish mine over it');
    await expect(builder.dialog).toContainText(/New type.*head_name.*− Text.*\+ Integer/);
    await builder.press('Publish anyway');
    await builder.expectPublished(4);
  });

  await test.step('the rollout names who is behind, until they catch up', async () => {
    await page.getByRole('tab', { name: 'Versions' }).click();
    await expect(text(page, '0 of 1 devices have version 4')).toBeVisible();
    await expect(builder.part('Test enumerator')).toContainText(/Last seen.*Version 1/);
    await expect(builder.part('Version 3')).toContainText('Test designer');
    await expectAccessible(page);
    await goOnline(phone);
    await expect(text(page, '1 of 1 devices have version 4')).toBeVisible();
  });

  await test.step('compare, preview and restore', async () => {
    await builder.press('Compare', builder.part('Version 4'));
    await builder.pick('From', 'Version 1');
    await builder.pick('To', 'Version 2');
    await expect(builder.dialog).toContainText(/Reworded.*− Name of the head.*\+ Head$/);
    await builder.press('Close');
    await builder.press('Preview', builder.part('Version 1'));
    await expect(text(page, 'Introduce yourself')).toBeVisible();
    await builder.press('Close preview');
    await builder.press('Restore', builder.part('Version 1'));
    await builder.press('Publish');
    await builder.press('Publish anyway');
    await expect(builder.part('Version 5')).toContainText('Current');
    await new HomePage(phone).expectVersion(title, 5);
    await page.getByRole('tab', { name: 'Form' }).click();
    await expect(builder.row('head_name')).toContainText('Name of the head');
  });

  await test.step('a draft can keep both its own changes and a colleague’s', async () => {
    await builder.select('head_name');
    await builder.type({ 'Label (English)': 'Respondent' });
    await org.publishNext(surveyId, { ...definition, children: definition.children.slice(0, 1) });
    await builder.press('See the changes and choose');
    await builder.press('Keep both');
    await expect(builder.row('members')).toBeHidden();
    await expect(builder.row('head_name')).toContainText('Respondent');
    await builder.publish(7);
  });

  await test.step('with nobody assigned, an admin is led to assign', async () => {
    await org.admin.call('team.assign', {
      org_id: org.org_id,
      survey_ids: [surveyId],
      member_ids: [org.enumerator.member_id],
      active: false,
    });
    await builder.press('Assign people');
    await expect(page).toHaveURL(/\/team.*assignments/);
  });
});
