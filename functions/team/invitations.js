import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { Refusal } from '../contract/refusals/index.js';
import { ADMINS, ROLES } from '../contract/roles.js';
import { audit } from '../core/audit.js';
import { ANY_ACCOUNT } from '../core/callable.js';
import { db, docRef, readDoc, serverTime } from '../core/database.js';
import { id } from '../core/inputs.js';
import { addMember } from './members.js';

export const invite = {
  roles: ADMINS,
  input: {
    people: z.array(z.object({ email: z.email().toLowerCase(), role: z.enum(ROLES) })).max(100),
  },
  async run({ org_id, people }, { member }) {
    const batch = db.batch();
    const invited = people.map((person) => ({ ...person, member_id: randomUUID() }));
    for (const { member_id, ...person } of invited) {
      const invitation = { ...person, id: member_id, org_id, created_at: serverTime() };
      batch.create(docRef('invitations', member_id), invitation);
      audit(batch, member, 'invited', person);
    }
    await batch.commit();
    return invited;
  },
};

export const acceptInvitation = {
  roles: ANY_ACCOUNT,
  input: { member_id: id },
  run: ({ member_id }, { caller }) =>
    db.runTransaction(async (transaction) => {
      if (!caller.email_verified) throw new Refusal('email_not_verified');
      const invitation = await readDoc('invitations', member_id, transaction);
      if (invitation?.email !== caller.email) throw new Refusal('invitation_not_found');
      transaction.delete(docRef('invitations', member_id));
      audit(transaction, addMember(transaction, invitation, caller), 'joined');
    }),
};
