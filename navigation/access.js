import { STAFF } from '../functions/contract/roles.js';
import { memberOf } from '../stores/session';

/** Whether the route exists at this stage: signed out, signed in, or in an org. */
export function isReachable({ access }, session) {
  if (access === 'anyone') return true;
  if (access === 'signedOut') return !session;
  return Boolean(access === 'signedIn' ? session : memberOf(session));
}

/** A removed member keeps the field screens, which hold their unsent work. */
export function isAllowed({ access, dashboard }, member) {
  if (!Array.isArray(access)) return true;
  return access.includes(member.role) && (member.status === 'active' || !dashboard);
}

export function firstRouteName(session) {
  const member = memberOf(session);
  if (!member) return session ? 'Orgs' : 'SignIn';
  return member.status === 'active' && STAFF.includes(member.role) ? 'Surveys' : 'Home';
}
