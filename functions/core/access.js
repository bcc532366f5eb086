import { memberDocId } from '../contract/ids.js';
import { Refusal } from '../contract/refusals/index.js';
import { readDoc } from './database.js';

/** The user's member document, if they are active in the org with one of `roles`. */
export async function requireMember(orgId, userId, roles, transaction) {
  const member = await readDoc('members', memberDocId(orgId, userId), transaction);
  if (member?.status !== 'active') throw new Refusal('not_a_member');
  if (!roles.includes(member.role)) throw new Refusal('role_not_allowed');
  return member;
}

/** Another org's survey is refused in the same words as one that does not exist. */
export async function requireSurvey(orgId, surveyId, transaction) {
  const survey = await readDoc('surveys', surveyId, transaction);
  if (survey?.org_id !== orgId) throw new Refusal('survey_not_found');
  return survey;
}
