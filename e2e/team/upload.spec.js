import { docRef } from '../../functions/core/database.js';
import { newAddress, teamOf } from '../../test/support/team.js';
import { writeWorkbook } from '../../utils/spreadsheet/writeWorkbook.js';
import { TeamPage } from '../pages/TeamPage.js';
import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { mailsTo } from '../support/mail.js';

test('a workbook invites its people once, and mail that the quota held back goes later', async ({
  org,
  openDesktop,
}) => {
  const [held, fresh] = [newAddress(), newAddress()];
  await teamOf(org).newSurvey('Wells');
  const { member_id } = await teamOf(org).invite({ email: held });
  // The Auth emulator has no quota to reach.
  await docRef('invitations', member_id).update({ mail: 'quota' });
  const page = await openDesktop(org.admin);
  const team = new TeamPage(page);
  await team.open();

  await team.openTab('Invite');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Upload CSV or XLSX').click();
  const people = [['Email', 'Role', 'Surveys'], [fresh, 'Designer', 'Wells'], [held]];
  const buffer = Buffer.from(writeWorkbook({ people }));
  await (await choosing).setFiles({ name: 'team.xlsx', mimeType: 'application/zip', buffer });
  await expect(team.rows()).toHaveText([/Designer · Wells$/, /Already invited$/]);
  await team.sendInvitations();
  await expect(text(page, '1 person invited.')).toBeVisible();

  await team.openTab('Members');
  await expect(team.rows(fresh)).toContainText('DesignerInvitedWells');
  await expect(team.rows(held)).toContainText('Not mailed');
  await expect(text(page, /1 invitation is open.*mail quota is used up/)).toBeVisible();
  await button(page, 'Send again').click();
  await team.finish('Resend');
  await expect(team.rows(held)).toContainText('Invited');
  expect(await mailsTo(held)).toHaveLength(2);
  expect(await mailsTo(fresh)).toHaveLength(1);
});
