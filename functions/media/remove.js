import { Refusal } from '../contract/refusals/index.js';
import { ROLES } from '../contract/roles.js';
import { db, docRef } from '../core/database.js';
import { id } from '../core/inputs.js';
import { discard } from './chunks.js';
import { uploadRef } from './uploads.js';

/** Drops the caller's unfinished upload or export. A record or form may need any other file. */
export const remove = {
  roles: ROLES,
  input: { id },
  async run({ id, org_id }, { caller }) {
    const [stored, pending] = await db.getAll(docRef('media', id), uploadRef(id, caller.id));
    if (pending.get('org_id') === org_id) return discard(pending);
    if (stored.get('org_id') !== org_id) return;
    if (stored.get('kind') !== 'export' || stored.get('owner_id') !== caller.id)
      throw new Refusal('file_kept');
    return discard(stored);
  },
};
