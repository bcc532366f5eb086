import { ONE_QUESTION } from '../../test/support/oneQuestion.js';
import { newAccount } from '../../test/support/org.js';
import { newAddress, teamOf } from '../../test/support/team.js';
import { HomePage } from '../pages/HomePage.js';
import { JoiningPage } from '../pages/JoiningPage.js';
import { TeamPage } from '../pages/TeamPage.js';
import { expectAccessible } from '../support/accessibility.js';
import { button, goOffline, goOnline, submitSignIn, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { showBarcode } from '../support/showBarcode.js';

test('a training room joins by code and is approved at once', async ({
  org,
  openDesktop,
  openPhone,
}) => {
  const wells = await org.launch(ONE_QUESTION, { title: 'Wells', assigned: [] });
  await org.launch(ONE_QUESTION, { title: 'Crops', assigned: [] });
  const desk = await openDesktop(org.admin);
  const team = new TeamPage(desk);
  const [first, second] = [new JoiningPage(await openPhone()), new JoiningPage(await openPhone())];
  const waiting = 'You have asked to join Test organization.';

  const link = await test.step('the admin prepares the surveys and a code', async () => {
    await team.open();
    await team.openTab('Assignments');
    await team.checkbox('Crops for All enumerators, future ones included').click();
    await expect(team.checkbox('Crops for Test enumerator')).toBeChecked();
    await team.expectSaved();
    await team.openTab('Join codes');
    await button(desk, 'New join code').click();
    await team.checkbox('Wells').click();
    await desk.getByLabel('Number of uses').fill('3');
    await team.finish('Create code');
    return text(desk, '/join/').textContent();
  });

  await test.step('a newcomer opens the link and makes an account', async () => {
    await first.page.goto(link);
    await expectAccessible(first.page);
    const account = { name: 'Trainee one', email: newAddress(), password: 'a new password' };
    await first.submitAccount(account, 'Create account');
    await first.askToJoin();
    await expect(text(first.page, waiting)).toBeVisible();
    await expect(team.rows()).toHaveText([/Trainee one.*Email not confirmed/]);
    await expectAccessible(desk);
  });

  await test.step('another signs in, mistypes, is declined and scans to ask again', async () => {
    await second.page.goto('/join');
    await button(second.page, 'I already have an account').click();
    await second.field('Your name').waitFor({ state: 'detached' });
    await submitSignIn(second.page, await newAccount({ name: 'Trainee two' }));
    await second.askToJoin('2222-2222');
    await expect(text(second.page, 'There is no such code.')).toBeVisible();
    await second.askToJoin(link.split('/').at(-1).toLowerCase());
    await button(desk, 'Decline Trainee two').click();
    await expect(text(second.page, 'declined your request')).toBeVisible();
    await showBarcode(second.page, 'QRCode', link);
    await second.field('Join code').clear();
    await button(second.page, 'Scan the QR code').click();
    await expect(text(desk, 'Used up')).toBeVisible();
  });

  await test.step('approval takes both to their forms', async () => {
    await button(desk, 'Approve all (2)').click();
    for (const { page } of [first, second]) {
      await new HomePage(page).expectReady('Wells');
      await new HomePage(page).expectReady('Crops');
    }
  });

  await test.step('offline, a change is refused and not sent later', async () => {
    await team.openTab('Assignments');
    await goOffline(desk);
    await team.checkbox('Wells for Test designer').click();
    await expect(text(desk, 'This needs a connection.')).toBeVisible();
    await expect(team.checkbox('Wells for Test designer')).not.toBeChecked();
    await goOnline(desk);
    await expect(text(desk, /^Offline/)).toBeHidden();
  });

  await test.step('a whole row and a whole column change at a stroke', async () => {
    await team.checkbox('Every survey for Trainee one').click();
    await expect(text(first.page, 'No forms assigned yet.')).toBeVisible();
    await team.checkbox('Crops for everyone listed').click();
    await new HomePage(first.page).expectReady('Crops');
    await team.expectSaved();
    await desk.reload();
    await expect(team.checkbox('Crops for Test designer')).toBeChecked();
    expect(await teamOf(org).assignment(wells, org.designer)).toBeUndefined();
  });
});
