import { GrpcStatus } from 'firebase-admin/firestore';
import { db, docRef } from '../core/database.js';
import { LIMITS } from '../engine/limits.js';

export const CHUNK_BYTES = LIMITS.fileChunkBytes;

export const roundDown = (offset, unit) => offset - (offset % unit);

/** Each upload has chunks of its own, so none can touch the bytes of a stored file. */
export const chunkAt = ({ id, upload_id }, offset) =>
  docRef('media', id)
    .collection('chunks')
    .doc(`${upload_id}_${Math.floor(offset / CHUNK_BYTES)}`);

function chunksBetween(file, start, end) {
  const chunks = [];
  for (let offset = roundDown(start, CHUNK_BYTES); offset < end; offset += CHUNK_BYTES)
    chunks.push(chunkAt(file, offset));
  return chunks;
}

/** The bytes from `start` up to `end`, all of which the file or upload must hold. */
export async function readChunks(file, start, end) {
  if (start >= end) return Buffer.alloc(0);
  const chunks = await db.getAll(...chunksBetween(file, start, end));
  const skipped = start % CHUNK_BYTES;
  const bytes = Buffer.concat(chunks.map((chunk) => chunk.get('data')));
  return bytes.subarray(skipped, skipped + end - start);
}

export function deleteChunks(batch, file) {
  for (const chunk of chunksBetween(file, 0, file.received ?? file.bytes)) batch.delete(chunk);
}

/** Deletes the snapshot's file or upload with its bytes, unless it has changed since. */
export async function discard(snapshot) {
  const batch = db.batch().delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
  deleteChunks(batch, snapshot.data());
  await commitUnlessOvertaken(batch);
}

const OVERTAKEN = [GrpcStatus.NOT_FOUND, GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

/** False if another request changed a document first, in which case nothing is written. */
export async function commitUnlessOvertaken(batch) {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (OVERTAKEN.includes(error.code)) return false;
    throw error;
  }
}
