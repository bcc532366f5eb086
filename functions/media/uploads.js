import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { HASH_BLOCK_BYTES, hashBlock, joinHashes } from '../contract/fileHash.js';
import { Refusal } from '../contract/refusals/index.js';
import { db, docRef, serverTime } from '../core/database.js';
import {
  CHUNK_BYTES,
  chunkAt,
  commitUnlessOvertaken,
  deleteChunks,
  discard,
  readChunks,
  roundDown,
} from './chunks.js';
import { uploadExpiry } from './expiry.js';

// A file on its way is a document in `uploads`, one for each sender. It enters `media` only
// when it is whole and matches its hash, so nobody can hold an id by starting an upload.
const FORMAT = 1;

export const uploadRef = (id, senderId) => docRef('uploads', `${id}_${senderId}`);

export const newUpload = (file) => ({
  ...file,
  format: FORMAT,
  upload_id: randomUUID(),
  received: 0,
  hashes: [],
});

export const asStoredFile = ({ received, hashes, expires_at, ...file }) => ({
  ...file,
  complete: true,
  created_at: serverTime(),
});

const unchanged = (snapshot) => ({ lastUpdateTime: snapshot.updateTime });

/** The chunk with the piece added, and the upload as it then stands. */
async function extend(upload, piece) {
  const received = upload.received + piece.length;
  const endsBlock = received === upload.bytes || received % HASH_BLOCK_BYTES === 0;
  const start = roundDown(upload.received, endsBlock ? HASH_BLOCK_BYTES : CHUNK_BYTES);
  const tail = Buffer.concat([await readChunks(upload, start, upload.received), piece]);
  const hashes = endsBlock ? [...upload.hashes, await hashBlock(tail)] : upload.hashes;
  return {
    data: tail.subarray(roundDown(upload.received, CHUNK_BYTES) - start),
    extended: { ...upload, received, hashes, expires_at: uploadExpiry() },
  };
}

function replaceRecovered(batch, stored, file) {
  const baseline = stored.get('baseline') === true && stored.get('parent_id') === file.parent_id;
  const changes = { ...file, baseline, recovered_by: FieldValue.delete() };
  batch.update(stored.ref, changes, unchanged(stored));
  deleteChunks(batch, stored.data());
}

/**
 * Adds the next piece in one commit, which for the last piece also stores the file. `stored` and
 * `pending` are the snapshots in `media` and `uploads`. False if either has changed since.
 */
export async function addPiece(file, piece, { stored, pending }) {
  const upload = pending.data() ?? newUpload(file);
  const { data, extended } = await extend(upload, piece);
  const batch = db.batch().set(chunkAt(upload, upload.received), { data });

  if (extended.received < file.bytes) {
    if (pending.exists) batch.update(pending.ref, extended, unchanged(pending));
    else batch.create(pending.ref, extended);
  } else if ((await joinHashes(extended.hashes)) === file.sha256) {
    if (pending.exists) batch.delete(pending.ref, unchanged(pending));
    if (stored.exists) replaceRecovered(batch, stored, asStoredFile(upload));
    else batch.create(stored.ref, asStoredFile(upload));
  } else {
    if (pending.exists) await discard(pending);
    throw new Refusal('file_damaged');
  }
  return commitUnlessOvertaken(batch);
}
