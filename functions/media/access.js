import { assignmentDocId, memberDocId } from '../contract/ids.js';
import { Refusal } from '../contract/refusals/index.js';
import { ADMINS, AUTHORS, STAFF } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { readDoc } from '../core/database.js';

const readAssignment = (member, { survey_id }) =>
  readDoc('assignments', assignmentDocId(survey_id, member.id));

function requireRole(member, roles) {
  if (!roles.includes(member.role)) throw new Refusal('role_not_allowed');
}

async function requireRecoverable(member, file) {
  requireRole(member, file.kind === 'answer' ? ADMINS : []);
  if (!(await readDoc('members', memberDocId(file.org_id, file.owner_id))))
    throw new Refusal('member_not_found');
}

// An assignment that has ended still counts: the interview may have been made before it did.
async function requireDeliverable(file, survey, assignment) {
  if (assignment && survey.status !== 'closed') return;
  // The owner of a stored record may always send it again, as after an admin has recovered it.
  const record = await readDoc('submissions', file.parent_id);
  if (record?.owner_id === file.owner_id && record.survey_id === file.survey_id) return;
  throw new Refusal(assignment ? 'survey_closed' : 'file_not_assigned');
}

export async function requireMayUpload(member, file) {
  const [survey, assignment] = await Promise.all([
    requireSurvey(file.org_id, file.survey_id),
    readAssignment(member, file),
  ]);
  if (file.recovered_by) await requireRecoverable(member, file);
  else if (file.kind === 'answer') await requireDeliverable(file, survey, assignment);
  else requireRole(member, AUTHORS);
}

/** The same test as firestore.rules makes for the file's description. */
export async function mayRead(member, file) {
  if (file?.org_id !== member.org_id) return false;
  if (STAFF.includes(member.role)) return true;
  if (file.kind === 'answer' && file.owner_id === member.user_id) return true;
  const isShared = ['choice_image', 'region'].includes(file.kind) || file.baseline === true;
  return isShared && (await readAssignment(member, file))?.active === true;
}
