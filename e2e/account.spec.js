import { goOffline } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

test('the role decides the first screen, offline too', async ({ org, openPhone, openDesktop }) => {
  await expect(await openDesktop(org.admin)).toHaveURL('/surveys');
  const phone = await openPhone(org.enumerator);
  await goOffline(phone);
  await phone.goto('/');
  await expect(phone).toHaveURL('/home');
});
