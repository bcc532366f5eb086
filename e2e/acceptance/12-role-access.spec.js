import { teamOf } from '../../test/support/team.js';
import { TeamPage } from '../pages/TeamPage.js';
import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const UNAVAILABLE = 'This screen is not available';

test('Team is not available to anyone but an admin, by menu or by URL', async ({
  org,
  openDesktop,
}) => {
  for (const role of ['enumerator', 'designer', 'viewer']) {
    const page = await openDesktop(org[role]);
    await expect(button(page, 'Settings')).toBeVisible();
    await expect(button(page, 'Team')).toBeHidden();
    for (const path of ['/team', '/team/codes']) {
      await page.goto(path);
      await expect(text(page, UNAVAILABLE)).toBeVisible();
      await expect(page.getByText(org.admin.email)).toHaveCount(0);
    }
    await page.close();
  }
});

test('a new role or a removal takes effect on a Team screen that is open', async ({
  org,
  openDesktop,
}) => {
  const page = await openDesktop(org.enumerator);
  const change = (action, role) =>
    teamOf(org).call(action, { member_ids: [org.enumerator.member_id], role });
  await page.goto('/team');
  await expect(text(page, UNAVAILABLE)).toBeVisible();

  for (const ending of [['changeRole', 'enumerator'], ['removeMembers']]) {
    await change('changeRole', 'admin');
    await expect(new TeamPage(page).rows()).toHaveCount(4);
    await change(...ending);
    await expect(text(page, UNAVAILABLE)).toBeVisible();
    await expect(page.getByText(org.admin.email)).toHaveCount(0);
  }
});
