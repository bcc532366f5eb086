import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

// SHA-256 in JavaScript is far too slow on Hermes, and the system's own takes its input whole.
// So a file is hashed block by block. A file of one block, such as a photo, has its plain SHA-256.
export const HASH_BLOCK_BYTES = 4 * 2 ** 20;

const webDigest = (bytes) => crypto.subtle.digest('SHA-256', bytes);

export const hashBlock = async (bytes, digest = webDigest) =>
  bytesToHex(new Uint8Array(await digest(bytes)));

export const joinHashes = async (hashes, digest) =>
  hashes.length === 1 ? hashes[0] : hashBlock(utf8ToBytes(hashes.join('')), digest);

/** The `sha256` of a `{ size, read }`. The app calls it through device/hashFile. */
export async function hashFile({ size, read }, digest) {
  const hashes = [];
  for (let start = 0; start < size; start += HASH_BLOCK_BYTES)
    hashes.push(
      await hashBlock(await read(start, Math.min(HASH_BLOCK_BYTES, size - start)), digest),
    );
  return joinHashes(hashes, digest);
}
