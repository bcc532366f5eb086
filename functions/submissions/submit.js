import { z } from 'zod';
import { Refusal } from '../contract/refusals/index.js';
import { COLLECTORS } from '../contract/roles.js';
import { LIMITS } from '../engine/limits.js';
import { storeRecords } from './storeRecords.js';

function decideRepeat(record, stored) {
  if (stored.owner_id !== record.owner_id || stored.survey_id !== record.survey_id)
    throw new Refusal('id_taken');
  if (stored.recovered_by) return 'replace';
  return stored.hash === record.hash ? null : 'addToHistory';
}

function decideNew({ survey, assignment }) {
  if (!survey) throw new Refusal('survey_not_found');
  // An assignment that has ended still lets the work that was done under it in.
  if (!assignment) throw new Refusal('never_assigned');
  if (survey.status === 'closed') throw new Refusal('survey_closed');
  return 'create';
}

export const submit = {
  roles: COLLECTORS,
  input: { records: z.array(z.unknown()).max(LIMITS.batchRecords) },
  run: ({ org_id, records }, { member }) =>
    storeRecords(records, {
      credit(record) {
        if (record.owner_id !== member.user_id || record.org_id !== org_id)
          throw new Refusal('wrong_sender');
        return { member_id: member.id };
      },
      // The id comes first, so that a record whose reply was lost succeeds even after closing.
      decide: (record, facts) =>
        facts.stored ? decideRepeat(record, facts.stored) : decideNew(facts),
    }),
};
