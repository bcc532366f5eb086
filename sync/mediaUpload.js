import { splitMediaKey } from '../functions/contract/media.js';
import { LIMITS } from '../functions/engine/limits.js';
import { AppError } from '../utils/AppError.js';

const LARGEST_PIECE = LIMITS.fileChunkBytes;
const SMALLEST_PIECE = LARGEST_PIECE / 32;
const QUICK_MS = 5000;
const SLOW_MS = 20_000;

/**
 * Gives the remote store's `put`. A cut loses the piece under way, so pieces shrink on a link
 * that is slow or keeps dropping, and grow again on a good one.
 */
export function mediaUploader(call) {
  let pieceBytes = LARGEST_PIECE;
  const resize = (factor) => {
    pieceBytes = Math.min(Math.max(pieceBytes * factor, SMALLEST_PIECE), LARGEST_PIECE);
  };

  async function sendPiece(described, offset, body) {
    const start = performance.now();
    try {
      const reply = await call('put', { ...described, offset }, { body });
      const took = performance.now() - start;
      if (took < QUICK_MS) resize(2);
      if (took > SLOW_MS) resize(1 / 2);
      return reply;
    } catch (error) {
      if (error.code !== 'offline') throw error;
      const mayBeJustSlow = error.params?.timedOut && pieceBytes > SMALLEST_PIECE;
      resize(1 / 4);
      if (!mayBeJustSlow) throw error;
      return call('put', { ...described, offset });
    }
  }

  return async function put(key, file, { survey_id, kind, on_behalf_of, onProgress }) {
    const { size, mime, sha256 } = file;
    const described = {
      ...splitMediaKey(key),
      survey_id,
      kind,
      on_behalf_of,
      mime,
      sha256,
      bytes: size,
    };
    let { received } = await call('put', { ...described, offset: 0 });
    while (received < size) {
      onProgress?.(received, size);
      const restOfChunk = LARGEST_PIECE - (received % LARGEST_PIECE);
      const piece = await file.read(received, Math.min(pieceBytes, restOfChunk, size - received));
      if (piece.length === 0) throw new AppError('file_cut_short');
      ({ received } = await sendPiece(described, received, piece));
    }
    onProgress?.(size, size);
    return { id: described.id, mime, bytes: size, sha256 };
  };
}
