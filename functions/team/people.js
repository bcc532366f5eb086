import { assignmentDocId, memberDocId } from '../contract/ids.js';
import { inGroups } from '../contract/inGroups.js';
import { canBeAssigned, nameOf, packPerson, unpackPerson } from '../contract/people.js';
import { peopleWith } from '../contract/queries/team.js';
import { Refusal } from '../contract/refusals/index.js';
import { ADMINS } from '../contract/roles.js';
import { requireMember } from '../core/access.js';
import { audit } from '../core/audit.js';
import { db, docRef, readDocs, serverTime } from '../core/database.js';
import { LIMITS } from '../engine/limits.js';

export const TEAM_FORMAT = 1;
const VALUES_A_QUERY = 30;

const refOf = ({ id, org_id, user_id }) =>
  user_id ? docRef('members', memberDocId(org_id, user_id)) : docRef('invitations', id);

async function search(collection, orgId, field, values, transaction) {
  const read = (group) => readDocs(peopleWith(collection, orgId, field, group), transaction);
  return (await Promise.all(inGroups(values, VALUES_A_QUERY).map(read))).flat();
}

/** The org's invitations and members whose `field` is one of `values`. */
export async function findPeople(orgId, field, values, transaction) {
  // In this order, someone who accepts in between is still found.
  const invitations = await search('invitations', orgId, field, values, transaction);
  const members = await search('members', orgId, field, values, transaction);
  return [...invitations, ...members].map(unpackPerson);
}

/** Reads people by id in a transaction, which then holds their documents and no others. */
export async function lockPeople(transaction, orgId, ids) {
  const lock = async (refs) =>
    (refs.length ? await transaction.getAll(...refs) : [])
      .filter((snapshot) => snapshot.get('org_id') === orgId)
      .map((snapshot) => unpackPerson(snapshot.data()));
  const invitations = await lock(ids.map((id) => refOf({ id })));
  const members = await search('members', orgId, 'id', ids);
  return [...invitations, ...(await lock(members.map(refOf)))];
}

// An invitee, a viewer and a removed member keep their surveys for later, with no access to them.
const surveysInForce = (person) =>
  person?.status === 'active' && canBeAssigned(person) ? person.assigned : {};

/** Writes a member or an invitation, and the assignment documents that differ from `before`. */
export function savePerson(commit, person, before) {
  const { id: member_id, org_id } = person;
  const stamp = { format: TEAM_FORMAT, updated_at: serverTime() };
  commit.set(refOf(person), { ...packPerson(person), ...stamp });

  const [had, has] = [before, person].map(surveysInForce);
  for (const survey_id of Object.keys({ ...had, ...has })) {
    if (had[survey_id] === has[survey_id]) continue;
    commit.set(docRef('assignments', assignmentDocId(survey_id, member_id)), {
      org_id,
      survey_id,
      member_id,
      active: survey_id in has,
      target: has[survey_id] ?? null,
      ...stamp,
    });
  }
}

/** One log entry for all the people whom a commit changes, if it changes any. */
export function auditPeople(commit, actor, action, people, details) {
  if (!people.length) return;
  const named = people.map((person) => ({ id: person.id, name: nameOf(person) }));
  audit(commit, actor, action, { people: named, ...details });
}

/** A transaction that commits only if the member is still an admin at that moment. */
export const whileAdmin = ({ org_id, user_id }, change) =>
  db.runTransaction(async (transaction) => {
    await requireMember(org_id, user_id, ADMINS, transaction);
    return change(transaction);
  });

/** Runs `change(transaction, people)` on as many at a time as fit a commit. Gives all results. */
export async function changePeople(admin, memberIds, change) {
  const results = [];
  for (const ids of inGroups(memberIds, LIMITS.peoplePerCommit)) {
    const result = await whileAdmin(admin, async (transaction) => {
      const people = await lockPeople(transaction, admin.org_id, ids);
      if (people.length < ids.length) throw new Refusal('member_not_found');
      return change(transaction, people);
    });
    results.push(result);
  }
  return results.flat();
}
