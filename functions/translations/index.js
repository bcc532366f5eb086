import { z } from 'zod';
import { translationDocId } from '../contract/ids.js';
import { Refusal } from '../contract/refusals/index.js';
import { ADMINS } from '../contract/roles.js';
import { audit } from '../core/audit.js';
import { callable } from '../core/callable.js';
import { db, docRef, serverTime } from '../core/database.js';
import { name } from '../core/inputs.js';
import { LIMITS } from '../engine/limits.js';

const code = z.string().regex(/^[a-z]{2,3}(-[A-Za-z]{4})?$/);

async function write(member, action, fields) {
  const batch = db.batch();
  batch.set(docRef('translations', translationDocId(fields.org_id, fields.code)), {
    format: 1,
    ...fields,
    updated_at: serverTime(),
  });
  audit(batch, member, action, { title: fields.name ?? fields.code });
  await batch.commit();
}

const upload = {
  roles: ADMINS,
  input: { code, name, rtl: z.boolean(), strings: z.record(z.string(), z.string()) },
  run(input, { member }) {
    const strings = JSON.stringify(input.strings);
    if (Buffer.byteLength(strings) > LIMITS.translationBytes)
      throw new Refusal('translation_too_large', { limit: LIMITS.translationBytes / 1e3 });
    return write(member, 'translation_uploaded', { ...input, strings });
  },
};

// The document stays, emptied, so that devices which ask only for changes learn of it.
const remove = {
  roles: ADMINS,
  input: { code },
  run: (input, { member }) => write(member, 'translation_removed', { ...input, strings: null }),
};

export const translations = callable({ upload, remove });
