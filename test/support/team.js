import { randomUUID } from 'node:crypto';
import { assignmentDocId, memberDocId } from '../../functions/contract/ids.js';
import { auditLogOf } from '../../functions/contract/queries/team.js';
import { docRef, readDoc, readDocs } from '../../functions/core/database.js';

export const newAddress = () => `${randomUUID()}@example.test`;

/** The code of the refusal that a call ends in, or 'allowed'. */
export const outcomeOf = (call) =>
  call.then(
    () => 'allowed',
    (error) => (error.name === 'Refusal' ? error.code : Promise.reject(error)),
  );

export const expire = (collection, id) =>
  docRef(collection, id).update({ expires_at: new Date(Date.now() - 1) });

/** Short ways to change and read the team of a test org. */
export function teamOf({ org_id, admin }) {
  const call = (action, input, caller = admin) =>
    caller.call(`team.${action}`, { org_id, ...input });
  return {
    call,
    async newSurvey(title = 'Test survey') {
      const survey_id = randomUUID();
      await admin.call('surveys.create', { org_id, survey_id, title });
      return survey_id;
    },
    invite: async (person) =>
      (
        await call('invite', { people: [{ email: newAddress(), role: 'enumerator', ...person }] })
      )[0],
    newCode: async (options) =>
      (await call('createJoinCode', { survey_ids: [], days: 1, max_uses: 10, ...options })).code,
    member: (account) => readDoc('members', memberDocId(org_id, account.id)),
    assignment: (surveyId, { member_id }) =>
      readDoc('assignments', assignmentDocId(surveyId, member_id)),
    logged: async (action) =>
      (await readDocs(auditLogOf(org_id))).filter((entry) => entry.action === action),
  };
}
