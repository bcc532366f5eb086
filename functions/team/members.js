import { memberDocId } from '../contract/ids.js';
import { unpackPerson } from '../contract/people.js';
import { activeAdminsOf } from '../contract/queries/team.js';
import { Refusal } from '../contract/refusals/index.js';
import { ADMINS, ROLES } from '../contract/roles.js';
import { requireMember } from '../core/access.js';
import { audit } from '../core/audit.js';
import { db, readDoc, readDocs, serverTime } from '../core/database.js';
import * as inputs from '../core/inputs.js';
import { LIMITS } from '../engine/limits.js';
import { memberIds, role } from './inputs.js';
import { auditPeople, changePeople, savePerson } from './people.js';
import { readSurveysForAll } from './surveys.js';

export const accountName = ({ name, email }) => name?.trim().slice(0, LIMITS.nameLength) || email;

export function addMember(commit, { id, org_id, role, name, assigned = {} }, account) {
  const member = {
    id,
    org_id,
    user_id: account.id,
    email: account.email,
    name: name ?? accountName(account),
    role,
    status: 'active',
    assigned,
    joined_at: serverTime(),
  };
  savePerson(commit, member);
  return member;
}

/** The member whom a newcomer turns out to be already, if any. A removed one is refused. */
export async function returningMember(orgId, userId, transaction) {
  const stored = await readDoc('members', memberDocId(orgId, userId), transaction);
  if (stored?.status === 'removed') throw new Refusal('was_removed');
  return stored && unpackPerson(stored);
}

// The transaction locks the admins that it reads, so two cannot each count on the other staying.
async function requireAnotherAdmin(transaction, orgId, going) {
  const admins = await readDocs(activeAdminsOf(orgId), transaction);
  if (admins.every((admin) => going.some(({ id }) => id === admin.id)))
    throw new Refusal('last_admin');
}

/** Gives `fields` to those of the people for whom `applies` holds. */
function changeMembers(admin, ids, { action, applies, fields }) {
  return changePeople(admin, ids, async (transaction, people) => {
    const changing = people.filter(applies);
    if (changing.some(({ id }) => id === admin.id))
      await requireAnotherAdmin(transaction, admin.org_id, changing);
    const welcome = await readSurveysForAll(admin.org_id, transaction);
    for (const person of changing)
      savePerson(transaction, welcome({ ...person, ...fields }, person), person);
    auditPeople(transaction, admin, action, changing, fields);
    return changing.map(({ id }) => id);
  });
}

export const changeRole = {
  roles: ADMINS,
  input: { member_ids: memberIds, role },
  run: ({ member_ids, role }, { member }) =>
    changeMembers(member, member_ids, {
      action: 'role_changed',
      applies: (person) => person.role !== role,
      fields: { role },
    }),
};

const changeStatus = (from, status, action) => ({
  roles: ADMINS,
  input: { member_ids: memberIds },
  run: ({ member_ids }, { member }) =>
    changeMembers(member, member_ids, {
      action,
      applies: (person) => person.status === from,
      fields: { status },
    }),
});

export const removeMembers = changeStatus('active', 'removed', 'removed');
export const restoreMembers = changeStatus('removed', 'active', 'restored');

const changeSelf = ({ org_id, user_id }, change) =>
  db.runTransaction(async (transaction) =>
    change(transaction, unpackPerson(await requireMember(org_id, user_id, ROLES, transaction))),
  );

export const leave = {
  roles: ROLES,
  input: {},
  run: ({ org_id }, { member }) =>
    changeSelf(member, async (transaction, self) => {
      if (self.role === 'admin') await requireAnotherAdmin(transaction, org_id, [self]);
      savePerson(transaction, { ...self, status: 'removed' }, self);
      audit(transaction, self, 'left');
    }),
};

export const renameSelf = {
  roles: ROLES,
  input: { name: inputs.name },
  run: ({ name }, { member }) =>
    changeSelf(member, (transaction, self) => {
      if (self.name === name) return;
      savePerson(transaction, { ...self, name }, self);
      audit(transaction, self, 'member_renamed', { name });
    }),
};
