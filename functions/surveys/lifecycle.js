import { ADMINS, AUTHORS } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { audit } from '../core/audit.js';
import { db, docRef, serverTime } from '../core/database.js';
import { id, name } from '../core/inputs.js';

export const create = {
  roles: AUTHORS,
  input: { survey_id: id, title: name },
  async run({ org_id, survey_id, title }, { member }) {
    await docRef('surveys', survey_id).create({
      id: survey_id,
      org_id,
      title,
      status: 'draft',
      archived: false,
      is_monitoring: false,
      current_version: 0,
      created_by: member.id,
      created_at: serverTime(),
      updated_at: serverTime(),
    });
  },
};

const changeStatus = (from, status, auditAction) => ({
  roles: ADMINS,
  input: { survey_id: id },
  run: ({ org_id, survey_id }, { member }) =>
    db.runTransaction(async (transaction) => {
      const survey = await requireSurvey(org_id, survey_id, transaction);
      if (survey.status !== from) return;
      transaction.update(docRef('surveys', survey_id), { status, updated_at: serverTime() });
      audit(transaction, member, auditAction, { survey_id, title: survey.title });
    }),
});

export const close = changeStatus('published', 'closed', 'closed');
export const reopen = changeStatus('closed', 'published', 'reopened');
