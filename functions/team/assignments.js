import { z } from 'zod';
import { inGroups } from '../contract/inGroups.js';
import { canBeAssigned, isEnumerator, nameOf, reassign } from '../contract/people.js';
import { Refusal } from '../contract/refusals/index.js';
import { ADMINS } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { audit } from '../core/audit.js';
import { docRef, serverTime } from '../core/database.js';
import { id } from '../core/inputs.js';
import { LIMITS } from '../engine/limits.js';
import { memberIds, surveyIds, target } from './inputs.js';
import {
  auditPeople,
  changePeople,
  findPeople,
  lockPeople,
  savePerson,
  whileAdmin,
} from './people.js';
import { requireSurveys } from './surveys.js';

const SURVEYS_A_COMMIT = 20;

function loggedAs({ active, target }) {
  if (!active) return 'unassigned';
  if (target === undefined) return 'assigned';
  return target ? 'assigned_with_target' : 'assigned_without_target';
}

function reassignPeople(commit, admin, people, surveys, { active, target }) {
  const change = { survey_ids: surveys.map((survey) => survey.id), active, target };
  const changed = [];
  for (const person of people) {
    const assigned = reassign(person.assigned, change);
    if (assigned === person.assigned) continue;
    savePerson(commit, { ...person, assigned }, person);
    changed.push(person);
  }
  const titles = surveys.map(({ title }) => title);
  auditPeople(commit, admin, loggedAs(change), changed, { titles, target: target ?? null });
}

/** Gives `began_at`: a person stamped later than that has the change. */
export const assign = {
  roles: ADMINS,
  input: { survey_ids: surveyIds, member_ids: memberIds, active: z.boolean(), target },
  async run({ org_id, survey_ids, member_ids, ...change }, { member }) {
    const began_at = Date.now();
    for (const surveys of inGroups(await requireSurveys(org_id, survey_ids), SURVEYS_A_COMMIT)) {
      await changePeople(member, member_ids, (transaction, people) => {
        const unfit = change.active && people.find((person) => !canBeAssigned(person));
        if (unfit) throw new Refusal('cannot_collect', { name: nameOf(unfit) });
        reassignPeople(transaction, member, people, surveys, change);
      });
    }
    return { began_at };
  },
};

function markForAll(admin, { survey_id, active, target }) {
  return whileAdmin(admin, async (transaction) => {
    const survey = await requireSurvey(admin.org_id, survey_id, transaction);
    const wanted = target === undefined ? survey.assign_all_target : target;
    const assign_all_target = active ? (wanted ?? null) : null;
    transaction.update(docRef('surveys', survey_id), {
      assign_all: active,
      assign_all_target,
      assign_all_at: serverTime(),
    });
    audit(transaction, admin, active ? 'assigned_to_all' : 'unassigned_from_all', {
      survey_id,
      title: survey.title,
    });
    return survey;
  });
}

/** "All enumerators, future ones included". Turning it off takes the survey from nobody. */
export const assignToAll = {
  roles: ADMINS,
  input: { survey_id: id, active: z.boolean(), target },
  async run({ org_id, ...change }, { member }) {
    const began_at = Date.now();
    // Marked first: whoever becomes an enumerator meanwhile either sees the mark or is listed.
    const survey = await markForAll(member, change);
    const listed = change.active ? await findPeople(org_id, 'role', ['enumerator']) : [];
    for (const group of inGroups(listed, LIMITS.peoplePerCommit)) {
      const ids = group.map((person) => person.id);
      await whileAdmin(member, async (transaction) => {
        const people = await lockPeople(transaction, org_id, ids);
        reassignPeople(transaction, member, people.filter(isEnumerator), [survey], change);
      });
    }
    return { began_at };
  },
};
