import { randomUUID } from 'node:crypto';
import { docRef, serverTime } from './database.js';

/** Adds a log entry to the batch or transaction that makes the change. */
export function audit(commit, member, action, details = {}) {
  const id = randomUUID();
  commit.create(docRef('auditLog', id), {
    format: 1,
    id,
    org_id: member.org_id,
    actor_id: member.id,
    actor_name: member.name,
    action,
    details,
    created_at: serverTime(),
  });
}
