import { saveFile } from '../../device/saveFile';
import { CSV_MIME, csvFile } from '../../functions/contract/csv.js';
import { inGroups } from '../../functions/contract/inGroups.js';
import { LIMITS } from '../../functions/engine/limits.js';
import { rosterRows } from '../../models/roster';
import { AppError } from '../../utils/AppError';
import { callOrg } from '../callOrg';
import { getSession } from '../session';
import { getTranslator } from '../settings';

/** Calls a team action for one commit's worth of `items` after another, and gives all results. */
export async function callInGroups(action, field, items, input, onProgress) {
  // Fixed now, since the user may switch to another org before the last call.
  const shared = { org_id: getSession().org_id, language: getTranslator().language, ...input };
  const results = [];
  let done = 0;
  for (const group of inGroups(items, LIMITS.peoplePerCommit)) {
    onProgress?.({ done, total: items.length });
    results.push(await callOrg(`team.${action}`, { ...shared, [field]: group }));
    done += group.length;
  }
  return results.flat();
}

export function actOnPeople(action, people, input, onProgress) {
  // An admin who is among them goes last: afterwards they may no longer be one.
  const isSelf = ({ user_id }) => user_id === getSession().user.id;
  const ids = [...people].sort((a, b) => isSelf(a) - isSelf(b)).map(({ id }) => id);
  return callInGroups(action, 'member_ids', ids, input, onProgress);
}

/** `answer` is 'approve' or 'decline'. */
export const answerRequests = (answer, requests) =>
  callInGroups(
    `${answer}Requests`,
    'user_ids',
    requests.map(({ user_id }) => user_id),
  );

function readCount(text, most) {
  const count = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  if (count < 1 || count > most) throw new AppError('bad_count', { most });
  return count;
}

export const readTarget = (text) => (text.trim() ? readCount(text, LIMITS.assignmentTarget) : null);

export const createJoinCode = ({ uses, ...options }) =>
  callOrg('team.createJoinCode', { ...options, max_uses: readCount(uses, LIMITS.joinCodeUses) });

export const revokeJoinCode = (code) => callOrg('team.revokeJoinCode', { code });

export const exportPeople = (people, team) =>
  saveFile({ name: 'team.csv', mime: CSV_MIME, parts: [csvFile(rosterRows(people, team))] });
