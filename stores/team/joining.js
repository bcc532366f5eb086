import { useCallback, useEffect, useMemo, useRef } from 'react';
import { CODE_LENGTH, readJoinCode } from '../../functions/contract/joinCode.js';
import { joinRequestsBy } from '../../functions/contract/queries/team.js';
import * as links from '../../sync/emailLinks';
import { AppError } from '../../utils/AppError';
import { beginSession, checkedAccount, chooseOrg, required } from '../account';
import { callOrg } from '../callOrg';
import { reportError } from '../feedback';
import { getSession, refreshMemberships, useSession, useUser } from '../session';
import { getTranslator } from '../settings';
import { useLiveDocs } from '../useLive';
import { useLoad } from '../useLoad';

export const signInWithLink = async (account, oobCode) =>
  beginSession(await links.signInWithLink(checkedAccount(account), oobCode));

export const sendSignInLink = (email) =>
  links.sendSignInLink(required(email, 'invalid_email'), getTranslator().language);

export const sendConfirmationLink = () =>
  links.sendConfirmationLink(getSession().user.id, getTranslator().language);

export async function requireConfirmedAddress() {
  if (!(await links.isAddressConfirmed(getSession().user.id))) throw new AppError('not_confirmed');
}

/** The user's invitations, or null while their address is not confirmed. */
export function useMyInvitations() {
  const { id } = useUser();
  return useLoad(
    useCallback(
      async () => ((await links.isAddressConfirmed(id)) ? callOrg('team.myInvitations') : null),
      [id],
    ),
  );
}

export async function acceptInvitation({ member_id }) {
  await callOrg('team.acceptInvitation', { member_id });
  await refreshMemberships();
}

export const declineInvitation = ({ member_id }) =>
  callOrg('team.declineInvitation', { member_id });

/** Asks to join by a typed or scanned code. Gives the user's membership if they have one already. */
export async function askToJoin(text) {
  const code = readJoinCode(text);
  if (!code) throw new AppError('not_a_join_code', { length: CODE_LENGTH });
  const { org_id } = await callOrg('team.askToJoin', { code });
  return getSession().memberships.find((membership) => membership.org_id === org_id);
}

/** The user's requests to join, live. When one is approved, its org opens. */
export function useMyJoinRequests() {
  const { id } = useUser();
  const memberships = useSession(({ session }) => session?.memberships);
  const requests = useLiveDocs(useMemo(() => joinRequestsBy(id), [id]));
  const askedOrgs = useRef(new Set());

  useEffect(() => {
    for (const { org_id } of requests.data ?? []) askedOrgs.current.add(org_id);
    const approved = memberships.find(({ org_id }) => askedOrgs.current.delete(org_id));
    if (approved) chooseOrg(approved.org_id).catch(reportError);
  }, [requests.data, memberships]);

  return requests;
}
