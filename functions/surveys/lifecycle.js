import { Refusal } from '../contract/refusals/index.js';
import { ADMINS, AUTHORS } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { audit } from '../core/audit.js';
import { db, docRef, readDoc, serverTime } from '../core/database.js';
import { id, name } from '../core/inputs.js';

/** The caller chooses the id, so that a retry after a lost reply makes no second survey. */
export const create = {
  roles: AUTHORS,
  input: { survey_id: id, title: name },
  run: ({ org_id, survey_id, title }, { member }) =>
    db.runTransaction(async (transaction) => {
      const existing = await readDoc('surveys', survey_id, transaction);
      if (existing?.created_by === member.id) return;
      if (existing) throw new Refusal('survey_id_taken');
      transaction.create(docRef('surveys', survey_id), {
        format: 1,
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
      audit(transaction, member, 'survey_created', { survey_id, title });
    }),
};

/** An action that sets the fields which `change(survey, input)` gives, if it gives any. */
const changing = ({ roles, input, logAs, change }) => ({
  roles,
  input: { survey_id: id, ...input },
  run: ({ org_id, survey_id, ...rest }, { member }) =>
    db.runTransaction(async (transaction) => {
      const survey = await requireSurvey(org_id, survey_id, transaction);
      const fields = change(survey, rest);
      if (!fields) return;
      transaction.update(docRef('surveys', survey_id), { ...fields, updated_at: serverTime() });
      const titles = fields.title ? { ...fields, previous: survey.title } : { title: survey.title };
      audit(transaction, member, logAs, { survey_id, ...titles });
    }),
});

export const rename = changing({
  roles: AUTHORS,
  input: { title: name },
  logAs: 'survey_renamed',
  change: (survey, { title }) => title !== survey.title && { title },
});

export const close = changing({
  roles: ADMINS,
  logAs: 'closed',
  change({ status }) {
    if (status === 'draft') throw new Refusal('survey_not_published');
    return status === 'published' && { status: 'closed' };
  },
});

export const reopen = changing({
  roles: ADMINS,
  logAs: 'reopened',
  change: ({ status }) => status === 'closed' && { status: 'published' },
});

// Only the survey list reads `archived`: devices go on collecting, and uploads go on arriving.
export const archive = changing({
  roles: AUTHORS,
  logAs: 'archived',
  change: ({ archived }) => !archived && { archived: true },
});

export const unarchive = changing({
  roles: AUTHORS,
  logAs: 'unarchived',
  change: ({ archived }) => archived && { archived: false },
});
