import { concatBytes } from '@noble/hashes/utils.js';
import { harmlessMime, splitMediaKey } from '../functions/contract/media.js';
import { LIMITS } from '../functions/engine/limits.js';
import { AppError } from '../utils/AppError.js';
import { mediaCaller } from './mediaCall.js';
import { mediaUploader } from './mediaUpload.js';

/**
 * The MediaStore on the server. `getToken({ refresh })` gives the user's ID token, and `tempFiles`
 * (device/tempFiles) holds what `getUrl` fetches. A transfer makes one request at a time.
 */
export function remoteMediaStore({ tempFiles, ...connection }) {
  const call = mediaCaller(connection);

  /**
   * Yields the bytes from `start` up to `end` or the file's end, a range at a time. What arrived
   * of a range that was cut is yielded too. `onArrival(position)` returns false to stop.
   */
  async function* ranges(key, start, end, onArrival) {
    const { id } = splitMediaKey(key);
    let position = start;
    let last = end;
    while (position < last) {
      const parts = [];
      const onBytes = (part) => {
        parts.push(part);
        position += part.length;
        if (onArrival?.(position) !== false) return true;
        last = position;
        return false;
      };
      const length = Math.min(last - position, LIMITS.fileRangeBytes);
      try {
        const { size } = await call('read', { id, start: position, length }, { onBytes });
        last = Math.min(last, size);
      } finally {
        if (parts.length) yield concatBytes(...parts);
      }
    }
  }

  return {
    /** (key, { size, read, mime, sha256 }, { survey_id, kind, on_behalf_of, onProgress }) */
    put: mediaUploader(call),

    async read(key, start, length) {
      const parts = [];
      for await (const part of ranges(key, start, start + length)) parts.push(part);
      return concatBytes(...parts);
    },

    /** The whole file as an async iterable of bytes, as saveFile takes it. */
    stream: (key) => ranges(key, 0, Infinity),

    /** Copies a file to the local store, going on from any earlier try. False if it was paused. */
    async download(key, media, localStore, { onProgress, shouldPause } = {}) {
      if (await localStore.has(key)) return true;
      const copy = await localStore.receive(key);
      let paused = false;
      const onArrival = (position) => {
        onProgress?.(position, media.bytes);
        paused = position < media.bytes && Boolean(shouldPause?.());
        return !paused;
      };
      if (onArrival(copy.size))
        for await (const part of ranges(key, copy.size, media.bytes, onArrival))
          await copy.append(part);
      if (paused) return false;
      if (!(await copy.finish(media.sha256))) throw new AppError('download_damaged');
      return true;
    },

    getUrl: (key, mime) => tempFiles.create(ranges(key, 0, Infinity), harmlessMime(mime)),

    releaseUrl: (url) => tempFiles.remove(url),

    async remove(key) {
      await call('remove', { id: splitMediaKey(key).id });
    },
  };
}
