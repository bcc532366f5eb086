import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { isPicture, requireFileSize } from '../contract/media.js';
import { Refusal } from '../contract/refusals/index.js';
import { ROLES } from '../contract/roles.js';
import { db, docRef } from '../core/database.js';
import { id } from '../core/inputs.js';
import { requireMayUpload } from './access.js';
import { CHUNK_BYTES, discard } from './chunks.js';
import { addPiece, uploadRef } from './uploads.js';

const OWNERSHIP = ['org_id', 'owner_id', 'kind'];
const IDENTITY = [...OWNERSHIP, 'survey_id', 'parent_id', 'bytes', 'sha256'];

const agreeOn = (fields, snapshot, file) =>
  fields.every((field) => snapshot.get(field) === file[field]);

const givesWayTo = (stored, file) =>
  stored.get('recovered_by') && !file.recovered_by && agreeOn(OWNERSHIP, stored, file);

/** How many of the file's bytes the server holds once it has dealt with the piece. */
async function receive(member, file, offset, piece) {
  const [stored, pending] = await db.getAll(
    docRef('media', file.id),
    uploadRef(file.id, member.user_id),
  );
  const isHeld = agreeOn(IDENTITY, stored, file);
  // Its owner is told of a stored file even after the survey closes: the reply may have been lost.
  if (!isHeld || file.recovered_by) await requireMayUpload(member, file);
  if (isHeld) {
    if (givesWayTo(stored, file)) await stored.ref.update({ recovered_by: FieldValue.delete() });
    return file.bytes;
  }
  if (stored.exists && !givesWayTo(stored, file)) throw new Refusal('file_conflict');

  if (pending.exists && !agreeOn([...IDENTITY, 'recovered_by'], pending, file)) {
    await discard(pending);
  } else {
    const received = pending.get('received') ?? 0;
    if (offset !== received || piece.length === 0) return received;
    if (await addPiece(file, piece, { stored, pending })) return received + piece.length;
  }
  return receive(member, file, offset, piece);
}

/** Takes the piece of a file that starts at `offset`. With no bytes it only asks where to go on. */
export const put = {
  roles: ROLES,
  input: {
    id,
    survey_id: id,
    parent_id: id,
    kind: z.enum(['answer', 'choice_image', 'region']),
    mime: z.string().max(100),
    bytes: z.int().min(1),
    sha256: z.hash('sha256'),
    on_behalf_of: z
      .string()
      .regex(/^[\w-]{1,128}$/)
      .optional(),
    offset: z.int().min(0),
    body: z.instanceof(Buffer),
  },
  async run({ on_behalf_of, offset, body, ...described }, { member }) {
    const { kind, mime, bytes, parent_id, survey_id } = described;
    requireFileSize(bytes);
    if (kind === 'choice_image' && !isPicture(mime)) throw new Refusal('file_not_a_picture');
    if (kind !== 'answer' && parent_id !== survey_id)
      throw new Refusal('bad_request', { detail: 'parent_id: expected the survey' });
    if (body.length > Math.min(bytes - offset, CHUNK_BYTES - (offset % CHUNK_BYTES)))
      throw new Refusal('bad_request', { detail: 'body: runs past its chunk or file' });

    const file = {
      ...described,
      owner_id: on_behalf_of ?? member.user_id,
      ...(on_behalf_of && { recovered_by: member.id }),
    };
    return { received: await receive(member, file, offset, body) };
  },
};
