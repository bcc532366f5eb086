import { randomUUID } from 'node:crypto';
import { ADMINS } from '../contract/roles.js';
import { requireMember } from '../core/access.js';
import { audit } from '../core/audit.js';
import { ANY_ACCOUNT } from '../core/callable.js';
import { db, docRef, readDoc, serverTime } from '../core/database.js';
import * as inputs from '../core/inputs.js';
import { addMember } from './members.js';
import { TEAM_FORMAT, whileAdmin } from './people.js';

/** The caller chooses the id, so that a retry after a lost reply makes no second org. */
export const createOrg = {
  roles: ANY_ACCOUNT,
  input: { org_id: inputs.id, name: inputs.name },
  run: ({ org_id, name }, { caller }) =>
    db.runTransaction(async (transaction) => {
      if (await readDoc('orgs', org_id, transaction)) {
        await requireMember(org_id, caller.id, ADMINS, transaction);
        return;
      }
      const org = { format: TEAM_FORMAT, id: org_id, name, created_at: serverTime() };
      transaction.create(docRef('orgs', org_id), org);
      const member = addMember(transaction, { id: randomUUID(), org_id, role: 'admin' }, caller);
      audit(transaction, member, 'org_created', { name });
    }),
};

export const renameOrg = {
  roles: ADMINS,
  input: { name: inputs.name },
  run: ({ org_id, name }, { member }) =>
    whileAdmin(member, (transaction) => {
      transaction.update(docRef('orgs', org_id), { name });
      audit(transaction, member, 'org_renamed', { name });
    }),
};
