import { z } from 'zod';
import { memberDocId } from '../contract/ids.js';
import { Refusal } from '../contract/refusals/index.js';
import { ADMINS } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { audit } from '../core/audit.js';
import { readDoc } from '../core/database.js';
import { id } from '../core/inputs.js';
import { storeRecords } from './storeRecords.js';

// A recovered record is only ever created, and even a closed survey takes it.
function decide(record, { stored }) {
  if (!stored) return 'create';
  if (stored.owner_id !== record.owner_id || stored.survey_id !== record.survey_id)
    throw new Refusal('id_taken');
  return null;
}

/** Stores a record from a device's backup, under the name of the member who collected it. */
export const recover = {
  roles: ADMINS,
  input: {
    record: z.looseObject({
      org_id: id,
      survey_id: id,
      owner_id: z.string().regex(/^[\w-]{1,128}$/),
    }),
  },
  async run({ org_id, record }, { member }) {
    const { survey_id, owner_id } = record;
    const { title } = await requireSurvey(org_id, survey_id);
    const collector = await readDoc('members', memberDocId(org_id, owner_id));
    if (!collector || record.org_id !== org_id) throw new Refusal('unknown_collector');

    const [{ refusal, failed, created }] = await storeRecords([record], {
      credit: () => ({ member_id: collector.id, recovered_by: member.id }),
      decide,
      alsoWrite: (batch) =>
        audit(batch, member, 'recovered', { survey_id, title, count: 1, submission_id: record.id }),
    });
    if (refusal) throw Refusal.fromJSON(refusal);
    if (failed) throw new Error(`Record ${record.id} could not be recovered.`);
    return { created };
  },
};
