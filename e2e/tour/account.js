import { addDays } from 'date-fns';
import { newAccount } from '../../test/support/org.js';
import { teamOf } from '../../test/support/team.js';
import { goOffline } from '../support/browser.js';

async function tourSignedOut(visitor) {
  const { page } = visitor;
  await page.goto('/');
  await visitor.stop('Sign in', visitor.button('account.signIn'));
  await visitor.press('account.signIn');
  await visitor.stop('Sign in, refused', page.getByRole('alert'));
  await visitor.press('account.forgotPassword');
  await visitor.stop('Reset password', visitor.button('account.sendReset'));
  await page.goto('/sign-up');
  await visitor.stop('Create account', visitor.button('account.signUp'));
  await page.goto('/invitation?oobCode=1');
  await visitor.stop('Invitation, signed out', visitor.button('joining.continue'));
  await page.goto('/join');
  await visitor.stop('Join, signed out', visitor.button('joining.haveAccount'));
}

async function tourWithoutWork(visitor) {
  const { page } = visitor;
  await visitor.stop('Home, empty', visitor.words('field.noForms'));
  await visitor.press('outbox.title');
  await visitor.stop('Outbox, empty', visitor.words('outbox.none'));
  await page.goto('/drafts/1');
  await visitor.stop('Drafts, empty', visitor.words('drafts.none'));
  await page.goto('/fill/1/1');
  await visitor.stop('No such form', visitor.button('fill.toForms'));
  await page.goto('/outbox/1');
  await visitor.stop('No such record', page.getByRole('alert'));
  await page.context().clearPermissions();
  await page.goto('/map');
  await visitor.press('map.follow');
  await visitor.stop('Map, empty and without permission', visitor.words('permission.needed'));
}

/** A newcomer from the first screen into an org, until their sign-in expires offline. */
export async function tourAccount(visitor, org) {
  const { page } = visitor;
  const newcomer = await newAccount();
  await teamOf(org).invite({ email: newcomer.email });
  await tourSignedOut(visitor);

  await visitor.signIn(newcomer);
  await visitor.stop('Organizations', visitor.button('joining.accept'));
  await visitor.stopAtDialog('Sign out', visitor.button('account.signOut'));
  await page.goto('/join');
  await visitor.stop('Join', visitor.button('joining.ask'));
  await page.goto('/no/such/screen');
  await visitor.stop('Unavailable', visitor.button('common.goToStart'));
  await page.goto('/invitation');
  await visitor.stop('Invitation', visitor.button('joining.accept'));

  await visitor.press('joining.accept');
  await tourWithoutWork(visitor);

  await goOffline(page);
  await page.clock.setSystemTime(addDays(Date.now(), 31));
  await page.goto('/');
  await visitor.stop('Expired', visitor.button('account.checkDate'));
}
