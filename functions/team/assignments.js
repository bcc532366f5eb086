import { z } from 'zod';
import { assignmentDocId } from '../contract/ids.js';
import { ADMINS } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { db, docRef, serverTime } from '../core/database.js';
import { id } from '../core/inputs.js';

export const assign = {
  roles: ADMINS,
  input: { survey_ids: z.array(id), member_ids: z.array(id), active: z.boolean() },
  async run({ org_id, survey_ids, member_ids, active }) {
    const batch = db.batch();
    for (const survey_id of survey_ids) {
      await requireSurvey(org_id, survey_id);
      for (const member_id of member_ids) {
        const assignment = { org_id, survey_id, member_id, active, updated_at: serverTime() };
        batch.set(docRef('assignments', assignmentDocId(survey_id, member_id)), assignment, {
          merge: true,
        });
      }
    }
    await batch.commit();
  },
};
