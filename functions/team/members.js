import { memberDocId } from '../contract/ids.js';
import { docRef, serverTime } from '../core/database.js';

export function addMember(commit, { id, org_id, role }, caller) {
  const member = {
    id,
    org_id,
    user_id: caller.id,
    email: caller.email,
    name: caller.name ?? caller.email,
    role,
    status: 'active',
    updated_at: serverTime(),
  };
  commit.create(docRef('members', memberDocId(org_id, caller.id)), member);
  return member;
}
