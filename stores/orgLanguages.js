import { files } from '../device/files';
import { openOrgLanguages } from '../models/orgLanguages';
import { watchTranslations } from '../sync/watchTranslations';
import { reportError } from './feedback';
import { followSession } from './followSession';
import { getSession, memberOf } from './session';
import { offerOrgLanguages } from './settings';

const offer = (file) => offerOrgLanguages(Object.values(file.get().languages));

/** Lets the first screen open in an org's own language. */
export async function restoreOrgLanguages() {
  const member = memberOf(getSession());
  if (member) offer(await openOrgLanguages(files, member.org_id));
}

function follow({ session, needsPassword }) {
  const { org_id, status } = memberOf(session);
  let stopped = false;
  let stopWatching;

  // Being shut out means a removal or a lost sign-in, and the session tells the user of those.
  const onError = (error) => ['denied', 'signed_out'].includes(error.code) || reportError(error);

  openOrgLanguages(files, org_id).then((file) => {
    if (stopped) return;
    offer(file);
    if (status === 'active' && !needsPassword)
      stopWatching = watchTranslations(org_id, file, () => stopped || offer(file), onError);
  }, reportError);

  return () => {
    stopped = true;
    stopWatching?.();
  };
}

function standingOf({ session, needsPassword }) {
  const member = memberOf(session);
  return member ? `${member.id} ${member.status} ${needsPassword}` : null;
}

/** Offers the chosen org's own languages, and keeps them current. Returns how to stop. */
export const watchOrgLanguages = () => followSession(standingOf, follow);
