import { isEnumerator } from '../contract/people.js';
import { surveysForAllOf } from '../contract/queries/team.js';
import { requireSurvey } from '../core/access.js';
import { readDocs } from '../core/database.js';

export const requireSurveys = (orgId, surveyIds) =>
  Promise.all(surveyIds.map((surveyId) => requireSurvey(orgId, surveyId)));

/**
 * Gives `welcome(person, before)`, which adds the surveys meant for all enumerators to a person
 * who is just becoming one.
 */
export async function readSurveysForAll(orgId, transaction) {
  const surveys = await readDocs(surveysForAllOf(orgId), transaction);
  return function welcome(person, before) {
    if (!isEnumerator(person) || (before && isEnumerator(before))) return person;
    const assigned = { ...person.assigned };
    for (const { id, assign_all_target } of surveys) assigned[id] ??= assign_all_target;
    return { ...person, assigned };
  };
}
