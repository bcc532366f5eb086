import { hasExpired, unpackPerson } from '../contract/people.js';
import { invitationsTo } from '../contract/queries/team.js';
import { Refusal } from '../contract/refusals/index.js';
import { audit } from '../core/audit.js';
import { ANY_ACCOUNT } from '../core/callable.js';
import { db, docRef, readDoc, readDocs } from '../core/database.js';
import { id } from '../core/inputs.js';
import { joinRequestRef } from './joinRequests.js';
import { addMember, returningMember } from './members.js';
import { savePerson } from './people.js';

function provenAddress({ email, email_verified }) {
  if (!email_verified) throw new Refusal('email_not_verified');
  return email;
}

export const myInvitations = {
  roles: ANY_ACCOUNT,
  input: {},
  async run(_, { caller }) {
    const invitations = await readDocs(invitationsTo(provenAddress(caller)));
    return Promise.all(
      invitations.map(async (invitation) => ({
        member_id: invitation.id,
        org_id: invitation.org_id,
        org_name: (await readDoc('orgs', invitation.org_id)).name,
        role: invitation.role,
        invited_by: invitation.invited_by,
        expired: hasExpired(invitation, Date.now()),
      })),
    );
  },
};

/** For someone who joined by code while the mail was on its way. Any later promotion stands. */
function mergeInvitation(transaction, member, invitation) {
  const merged = {
    ...member,
    role: member.role === 'enumerator' ? invitation.role : member.role,
    assigned: { ...invitation.assigned, ...member.assigned },
  };
  savePerson(transaction, merged, member);
  return merged;
}

/** Runs `answer(transaction, invitation, caller)` on the caller's own invitation, and ends it. */
const answering = (answer) => ({
  roles: ANY_ACCOUNT,
  input: { member_id: id },
  run: ({ member_id }, { caller }) =>
    db.runTransaction(async (transaction) => {
      const email = provenAddress(caller);
      const stored = await readDoc('invitations', member_id, transaction);
      if (stored?.email !== email) throw new Refusal('invitation_not_found');
      await answer(transaction, unpackPerson(stored), caller);
      transaction.delete(docRef('invitations', member_id));
    }),
});

export const acceptInvitation = answering(async (transaction, invitation, caller) => {
  if (hasExpired(invitation, Date.now())) throw new Refusal('invitation_expired');
  const returning = await returningMember(invitation.org_id, caller.id, transaction);
  const member = returning
    ? mergeInvitation(transaction, returning, invitation)
    : addMember(transaction, invitation, caller);
  transaction.delete(joinRequestRef(member.org_id, caller.id));
  audit(transaction, member, 'joined', { role: member.role });
});

export const declineInvitation = answering((transaction, invitation) =>
  audit(transaction, { ...invitation, name: invitation.email }, 'invitation_declined'),
);
