import { readFileSync } from 'node:fs';
import { submissionsOfOrg } from '../../functions/contract/queries/team.js';
import { readDocs } from '../../functions/core/database.js';
import { ONE_QUESTION } from '../../test/support/oneQuestion.js';
import { newAccount, newOrg } from '../../test/support/org.js';
import { newAddress, teamOf } from '../../test/support/team.js';
import { FillPage } from '../pages/FillPage.js';
import { HomePage } from '../pages/HomePage.js';
import { JoiningPage } from '../pages/JoiningPage.js';
import { TeamPage } from '../pages/TeamPage.js';
import { expectAccessible } from '../support/accessibility.js';
import { button, goOffline, goOnline, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { mailsTo } from '../support/mail.js';

test('from an invitation to a synced interview, through removal and back', async ({
  org,
  openDesktop,
  openPhone,
}) => {
  await org.launch(ONE_QUESTION, { title: 'Wells', assigned: [] });
  const recruit = { name: 'New recruit', email: newAddress(), password: 'a new password' };
  const received = () => readDocs(submissionsOfOrg(org.org_id));
  const desk = await openDesktop(org.admin);
  const team = new TeamPage(desk);
  const phone = await openPhone();
  const home = new HomePage(phone);

  await test.step('the admin previews a list and sends it', async () => {
    await team.open();
    await team.paste(`${recruit.email.toUpperCase()}\nno address here\n${org.viewer.email}`);
    await expect(team.rows()).toHaveText([
      /^2“no address here” is not an email/,
      /^1.*Enumerator/,
      /^3.*Already a member/,
    ]);
    await expectAccessible(desk);
    await team.sendInvitations();
    await expect(text(desk, '1 person invited.')).toBeVisible();
    await expect(team.rows(recruit.email)).toContainText('Already invited');
  });

  const [{ oobLink }] = await mailsTo(recruit.email);

  await test.step('the invitee opens the mail and accepts', async () => {
    const joining = new JoiningPage(phone);
    await phone.goto(oobLink);
    await joining.submitAccount({ ...recruit, email: newAddress() }, 'Continue');
    await expect(text(phone, 'The link was sent to another address')).toBeVisible();
    await joining.submitAccount(recruit, 'Continue');
    await expect(text(phone, 'Test admin invites you to join as Enumerator.')).toBeVisible();
    await expectAccessible(phone);
    await button(phone, 'Accept').click();
    await expect(text(phone, 'No forms assigned yet.')).toBeVisible();
  });

  await test.step('the admin assigns a survey with a target', async () => {
    await team.openTab('Assignments');
    await team.checkbox('Wells for New recruit').click();
    await team.setTarget('Wells for New recruit', 40);
    await expectAccessible(desk);
    await home.expectReady('Wells');
    await expect(home.form('Wells')).toContainText('0 of 40');
  });

  await test.step('the enumerator fills it offline', async () => {
    await team.openTab('Field status');
    await expect(team.status('New recruit')).toContainText('Wells: version 1');
    await goOffline(phone);
    await home.start('Wells');
    await new FillPage(phone).type('Village', 'Hill');
    await new FillPage(phone).finalize();
    await expect(home.form('Wells')).toContainText('1 of 40');
  });

  await test.step('once removed, they keep their work and cannot send it', async () => {
    await team.begin('Remove', 'New recruit');
    await expect(team.dialog).toContainText('New recruit: 0 unsent on');
    await team.finish('Remove');
    await goOnline(phone);
    await expect(text(phone, 'You are no longer in this team.')).toBeVisible();
    await home.expectUnsent(1);
    expect(await received()).toEqual([]);
  });

  await test.step('once restored, their work syncs', async () => {
    await team.begin('Restore', 'New recruit');
    await team.finish('Restore');
    await home.expectUnsent(0);
    expect(await received()).toMatchObject([{ answers: '{"village":"Hill"}' }]);
    await team.openTab('Field status');
    await expect(team.status('New recruit')).toContainText('1 of 40 received');
    await expectAccessible(desk);
  });

  await test.step('the list and the log tell the story', async () => {
    await team.openTab('Members');
    await desk.getByLabel('Search by name or email').fill('RECRUIT');
    await expectAccessible(desk);
    const [file] = await Promise.all([
      desk.waitForEvent('download'),
      button(desk, 'Export CSV').click(),
    ]);
    expect(
      readFileSync(await file.path(), 'utf8')
        .trim()
        .split('\r\n'),
    ).toEqual([
      'name,email,role,status,surveys,last_sync,unsent',
      expect.stringContaining(`New recruit,${recruit.email},enumerator,active,Wells,20`),
    ]);
    await team.openTab('Audit log');
    await expect(team.rows()).toContainText([
      'Restored New recruit',
      'Removed New recruit',
      'Assigned Wells to New recruit, with a target of 40',
      'Joined as Enumerator',
      `Invited ${recruit.email} as Enumerator`,
      'Published version 1 of Wells',
    ]);
    await expectAccessible(desk);
  });

  await test.step('the spent link offers a new one, which signs them in', async () => {
    const joining = new JoiningPage(await openPhone());
    await joining.page.goto(oobLink);
    await joining.submitAccount(recruit, 'Continue');
    await button(joining.page, 'Send me a new link').click();
    await expect(text(joining.page, 'Open the link that we have sent')).toBeVisible();
    await joining.openLastMail(recruit.email);
    await joining.submitAccount(recruit, 'Continue');
    await expect(button(joining.page, /^Test organization/)).toBeVisible();
  });
});

test('an account confirms its address, joins two orgs, switches and leaves one', async ({
  org,
  openPhone,
}) => {
  const account = await newAccount({ verified: false });
  await teamOf(org).invite({ email: account.email });
  const phone = await openPhone(account);

  await button(phone, 'Confirm my address').click();
  await button(phone, 'I have opened the link').click();
  await expect(text(phone, 'The address is not confirmed yet.')).toBeVisible();
  await new JoiningPage(await openPhone()).openLastMail(account.email);
  await button(phone, 'I have opened the link').click();
  await button(phone, 'Accept').click();
  await expect(phone).toHaveURL('/home');

  await teamOf(await newOrg('River trust')).invite({ email: account.email, role: 'viewer' });
  await new JoiningPage(phone).openLastMail(account.email);
  await button(phone, 'Accept').click();
  await phone.getByRole('tab', { name: 'Organization' }).click();
  await expect(phone.getByRole('main')).toContainText('River trust5Active members');
  await button(phone, 'Switch or join an organization').click();
  await button(phone, /^Test organization/).click();
  await expect(phone).toHaveURL('/home');

  await phone.goto('/org');
  await phone.getByLabel('Your name').fill('Chosen name');
  await button(phone, 'Save').click();
  await expect(text(phone, 'Name saved')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Leave the organization').click();
  await button(phone.getByRole('dialog').last(), 'Leave the organization').click();
  await expect(button(phone, /^Test organization/)).toContainText('Removed');
  expect(await teamOf(org).member(account)).toMatchObject({ name: 'Chosen name' });
});
