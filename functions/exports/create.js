import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { Refusal } from '../contract/refusals/index.js';
import { STAFF } from '../contract/roles.js';
import { requireSurvey } from '../core/access.js';
import { audit } from '../core/audit.js';
import { id } from '../core/inputs.js';
import { storeFile } from '../media/files.js';
import { progressOf } from './progress.js';

const version = z.int().min(1);
const moment = z.int().min(Date.UTC(999, 0)).max(Date.UTC(9999, 0));

async function run({ export_id, format, with_codebook, ...asked }, { caller, member }) {
  const { org_id, survey_id } = asked;
  const { title, current_version } = await requireSurvey(org_id, survey_id);
  const to_version = Math.min(asked.to_version ?? Infinity, current_version);
  if (asked.from_version > to_version) throw new Refusal('export_no_versions');

  const owned = { org_id, survey_id, owner_id: caller.id };
  const progress = progressOf({ id: export_id, ...owned });
  // Every function's cold start loads this file, and only this one needs the writers.
  const { exportFile } = await import('./exportFile.js');
  const { extension, mime, parts } = await exportFile(
    { ...asked, to_version },
    { format, with_codebook, onRead: (count) => progress.add(count) },
  );

  const file = await storeFile(
    { id: randomUUID(), ...owned, kind: 'export', parent_id: survey_id, mime },
    parts,
    (batch) => audit(batch, member, 'exported', { survey_id, title, count: progress.done }),
  );
  return { file, extension, count: progress.done };
}

/** Builds a file and stores it for a day. The app finds its progress by `export_id`. */
export const create = {
  roles: STAFF,
  input: {
    survey_id: id,
    export_id: id.default(randomUUID),
    format: z.enum(['csv', 'xlsx']),
    with_codebook: z.boolean().default(false),
    from_version: version.default(1),
    to_version: version.optional(),
    since: moment.optional(),
    before: moment.optional(),
  },
  run,
};
