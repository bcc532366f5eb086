// What other functions may do with stored files. The caller checks who is asking.
import { HASH_BLOCK_BYTES, hashBlock, joinHashes } from '../contract/fileHash.js';
import { db, docRef } from '../core/database.js';
import { CHUNK_BYTES, chunkAt, discard, readChunks } from './chunks.js';
import { exportExpiry } from './expiry.js';
import { asStoredFile, newUpload, uploadRef } from './uploads.js';

/** The `{ id, mime, bytes, sha256 }` by which answers and forms name a file. */
export const mediaValue = ({ id, mime, bytes, sha256 }) => ({ id, mime, bytes, sha256 });

/** For each id its stored file, or undefined unless there is one with the `expected` fields. */
export async function findFiles(ids, expected) {
  const found = ids.length ? await db.getAll(...ids.map((id) => docRef('media', id))) : [];
  const fields = Object.entries(expected);
  return found.map((file) =>
    fields.every(([field, value]) => file.get(field) === value) ? file.data() : undefined,
  );
}

/** Those of the media values that are not stored with that size, hash and the `expected` fields. */
export async function incompleteFiles(media, expected) {
  const files = await findFiles(
    media.map(({ id }) => id),
    expected,
  );
  return media.filter(
    ({ bytes, sha256 }, at) =>
      !files[at] || files[at].bytes !== bytes || files[at].sha256 !== sha256,
  );
}

/** A stored file as `{ size, read(start, length) }`. */
export const openFile = (file) => ({
  size: file.bytes,
  read: (start, length) => readChunks(file, start, Math.min(start + length, file.bytes)),
});

export async function removeFile(id) {
  const stored = await docRef('media', id).get();
  if (stored.exists) await discard(stored);
}

async function* inBlocks(parts) {
  let block = Buffer.alloc(HASH_BLOCK_BYTES);
  let filled = 0;
  for await (const bytes of parts) {
    for (let taken = 0; taken < bytes.length;) {
      const fitting = bytes.subarray(taken, taken + block.length - filled);
      block.set(fitting, filled);
      taken += fitting.length;
      filled += fitting.length;
      if (filled < block.length) continue;
      yield block;
      block = Buffer.alloc(HASH_BLOCK_BYTES);
      filled = 0;
    }
  }
  if (filled) yield block.subarray(0, filled);
}

async function writeBlock(pending, upload, block) {
  const start = upload.received;
  upload.received += block.length;
  upload.hashes.push(await hashBlock(block));
  // Written before its chunks, so that they are found and removed if the file is never finished.
  await pending.set(upload);
  const writes = [];
  for (let at = 0; at < block.length; at += CHUNK_BYTES)
    writes.push(chunkAt(upload, start + at).set({ data: block.subarray(at, at + CHUNK_BYTES) }));
  await Promise.all(writes);
}

/**
 * Stores an iterable, async or not, of bytes as a file that lasts a day, and gives its media
 * value. `described` is `{ id, org_id, survey_id, owner_id, kind, parent_id, mime }`.
 * `alsoWrite(batch)` adds to the commit that completes it.
 */
export async function storeFile(described, parts, alsoWrite) {
  const upload = { ...newUpload(described), expires_at: exportExpiry() };
  const pending = uploadRef(upload.id, upload.owner_id);

  // The next block is made while the last is being written.
  const blocks = inBlocks(parts);
  try {
    let next = await blocks.next();
    while (!next.done)
      [, next] = await Promise.all([writeBlock(pending, upload, next.value), blocks.next()]);
  } finally {
    await blocks.return();
  }

  const file = {
    ...asStoredFile(upload),
    bytes: upload.received,
    sha256: await joinHashes(upload.hashes),
    expires_at: exportExpiry(),
  };
  const batch = db.batch().create(docRef('media', file.id), file).delete(pending);
  alsoWrite?.(batch);
  await batch.commit();
  return mediaValue(file);
}
