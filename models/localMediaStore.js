import { hashFile } from '../device/hashFile';
import { harmlessMime, requireFileSize, splitMediaKey } from '../functions/contract/media.js';
import { AppError } from '../utils/AppError';

// An empty file with this ending stands beside a download until it is whole and checked.
const UNFINISHED = '.unfinished';

/** The MediaStore on the device, in a folder of `files` (device/files). A missing file is null. */
export function localMediaStore(files, folder) {
  const pathOf = (key) => `${folder}/${key}`;
  const markOf = (key) => pathOf(key) + UNFINISHED;
  const ifWhole = async (key, read) => ((await files.open(markOf(key))) ? null : read(pathOf(key)));
  const open = (key) => ifWhole(key, (path) => files.open(path));

  async function remove(key) {
    await files.remove(pathOf(key));
    await files.remove(markOf(key));
  }

  return {
    /** Takes `bytes`, or moves in the file at `uri`. Gives the value that an answer holds. */
    async put(key, { uri, bytes, mime }) {
      await (uri ? files.adopt(pathOf(key), uri) : files.write(pathOf(key), bytes));
      try {
        const file = await files.open(pathOf(key));
        if (file.size === 0) throw new AppError('file_empty');
        requireFileSize(file.size);
        return { id: splitMediaKey(key).id, mime, bytes: file.size, sha256: await hashFile(file) };
      } catch (error) {
        await remove(key);
        throw error;
      }
    },

    /** Starts a download or takes it up again. The file stays hidden until `finish` passes it. */
    async receive(key) {
      await files.write(markOf(key), '');
      return {
        size: (await files.open(pathOf(key)))?.size ?? 0,
        append: (bytes) => files.append(pathOf(key), bytes),
        async finish(sha256) {
          const file = await files.open(pathOf(key));
          const isRight = file !== null && (await hashFile(file)) === sha256;
          await (isRight ? files.remove(markOf(key)) : remove(key));
          return isRight;
        },
      };
    },

    getUrl: (key, mime) => ifWhole(key, (path) => files.url(path, harmlessMime(mime))),
    releaseUrl: (url) => files.releaseUrl(url),
    open,
    has: async (key) => (await open(key)) !== null,
    remove,

    /** The ids under a parent, those of unfinished downloads too. */
    list: async (parentId) =>
      (await files.list(pathOf(parentId))).filter((name) => !name.endsWith(UNFINISHED)),
    removeAll: (parentId) => files.removeFolder(pathOf(parentId)),
    bytesUsed: (parentId) => files.folderBytes(parentId ? pathOf(parentId) : folder),
  };
}
