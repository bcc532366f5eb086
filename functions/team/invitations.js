import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { obstaclesByEmail, reassign } from '../contract/people.js';
import { ADMINS, ROLES } from '../contract/roles.js';
import { docRef } from '../core/database.js';
import { name } from '../core/inputs.js';
import { LIMITS } from '../engine/limits.js';
import { daysFromNow } from './expiry.js';
import { email, mailLanguage, memberIds, role, surveyIds } from './inputs.js';
import { mailInvitations } from './mail.js';
import { auditPeople, changePeople, findPeople, savePerson, whileAdmin } from './people.js';
import { readSurveysForAll, requireSurveys } from './surveys.js';

const invitee = z.object({ email, role, name: name.nullish(), survey_ids: surveyIds.default([]) });

const isInvitation = ({ status }) => status === 'invited';

const sentAfresh = (admin) => ({
  invited_by: admin.name,
  expires_at: daysFromNow(LIMITS.invitationDays),
  mail: 'sending',
});

async function createInvitations(transaction, admin, people) {
  const { org_id } = admin;
  const emails = people.map((person) => person.email);
  const known = await findPeople(org_id, 'email', emails, transaction);
  const welcome = await readSurveysForAll(org_id, transaction);
  const obstacles = obstaclesByEmail(known, Date.now());

  const created = new Map();
  for (const { email, role, name = null, survey_ids } of people) {
    if (obstacles.has(email) || created.has(email)) continue;
    const expired = known.find((person) => person.email === email);
    const assigned = reassign({}, { survey_ids, active: true });
    const invitation = { id: expired?.id ?? randomUUID(), org_id, email, name, role, assigned };
    savePerson(transaction, welcome({ ...invitation, status: 'invited', ...sentAfresh(admin) }));
    created.set(email, invitation);
  }
  for (const role of ROLES) {
    const invited = [...created.values()].filter((invitation) => invitation.role === role);
    auditPeople(transaction, admin, 'invited', invited, { role });
  }
  return { created, obstacles };
}

/**
 * Gives `{ email, member_id }` for each address, with `mail` if it is newly invited, or else with
 * `skipped`: the status of the person who has that address.
 */
export const invite = {
  roles: ADMINS,
  input: { people: z.array(invitee).max(LIMITS.peoplePerCommit), language: mailLanguage },
  async run({ org_id, people, language }, { member }) {
    await requireSurveys(org_id, [...new Set(people.flatMap(({ survey_ids }) => survey_ids))]);
    const { created, obstacles } = await whileAdmin(member, (transaction) =>
      createInvitations(transaction, member, people),
    );
    const mail = await mailInvitations([...created.values()], language);
    return [...new Set(people.map((person) => person.email))].map((email) => {
      const { id, status } = obstacles.get(email) ?? created.get(email);
      const outcome = obstacles.has(email) ? { skipped: status } : { mail: mail.get(id) };
      return { email, member_id: id, ...outcome };
    });
  },
};

/** Mails the invitations again, and starts their days afresh. */
export const resendInvitations = {
  roles: ADMINS,
  input: { member_ids: memberIds, language: mailLanguage },
  async run({ member_ids, language }, { member }) {
    const renewed = await changePeople(member, member_ids, (transaction, people) => {
      const invitations = people.filter(isInvitation);
      for (const invitation of invitations)
        savePerson(transaction, { ...invitation, ...sentAfresh(member) });
      auditPeople(transaction, member, 'invitation_resent', invitations);
      return invitations;
    });
    const outcomes = await mailInvitations(renewed, language);
    return renewed.map(({ id, email }) => ({ email, member_id: id, mail: outcomes.get(id) }));
  },
};

export const revokeInvitations = {
  roles: ADMINS,
  input: { member_ids: memberIds },
  run: ({ member_ids }, { member }) =>
    changePeople(member, member_ids, (transaction, people) => {
      const invitations = people.filter(isInvitation);
      for (const { id } of invitations) transaction.delete(docRef('invitations', id));
      auditPeople(transaction, member, 'invitation_revoked', invitations);
      return invitations.map(({ id }) => id);
    }),
};
