import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { appendTo } from './appendTo';
import { tempFiles } from './tempFiles';

// A move that overwrites deletes its target first. So a new file is written as PARTIAL and
// renamed to WHOLE before it replaces the old one, and the next reader finishes a cut-off move.
const PARTIAL = '.partial';
const WHOLE = '.whole';

const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

function settled(path) {
  const replacement = fileAt(path + WHOLE);
  if (replacement.exists) replacement.moveSync(fileAt(path), { overwrite: true });
  return fileAt(path);
}

function withFolder(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** A file outside our storage, such as a capture or a picked document, read by range. */
export async function openUri(uri) {
  const file = new File(uri);
  return {
    uri,
    size: file.size,
    async read(start, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(Math.max(0, Math.min(length, handle.size - start)));
      } finally {
        handle.close();
      }
    },
  };
}

/** Lasting files, by relative path: iOS moves the app's folder on update. A missing one is null. */
export const files = {
  /** Replaces the file with a text or bytes, wholly or not at all. */
  async write(path, content) {
    const partial = withFolder(fileAt(path + PARTIAL));
    const isText = typeof content === 'string';
    partial.write(isText ? content : '');
    if (!isText) appendTo(partial, content);
    partial.moveSync(fileAt(path + WHOLE), { overwrite: true });
    settled(path);
  },

  async append(path, bytes) {
    appendTo(withFolder(settled(path)), bytes);
  },

  /** Moves a capture in from the cache folder, which the system may empty. */
  adopt: async (path, uri) => new File(uri).move(withFolder(settled(path)), { overwrite: true }),

  async readText(path) {
    const file = settled(path);
    return file.exists ? file.textSync() : null;
  },

  async readBytes(path) {
    const file = settled(path);
    return file.exists ? file.bytesSync() : null;
  },

  /** `{ size, read(start, length) }`, for a file that should never be whole in memory. */
  async open(path) {
    const file = settled(path);
    return file.exists ? openUri(file.uri) : null;
  },

  /** An address that an image or player can show. Pass it to `releaseUrl` afterwards. */
  async url(path, mime) {
    const file = settled(path);
    if (!file.exists) return null;
    // iOS plays a file only under a name with the right ending. There a copy takes no space.
    const needsEnding = Platform.OS === 'ios' && /^(audio|video)\//.test(mime);
    return needsEnding ? tempFiles.copy(file.uri, mime) : file.uri;
  },

  releaseUrl(url) {
    if (url.startsWith(Paths.cache.uri)) tempFiles.remove(url);
  },

  /** The names in a folder that holds only files. */
  async list(path) {
    const folder = folderAt(path);
    // Not `list()`, which parses a URL and makes a native object for each of thousands.
    const names = (folder.exists ? folder.info().files : [])
      .filter((name) => !name.endsWith(PARTIAL))
      .map((name) => (name.endsWith(WHOLE) ? name.slice(0, -WHOLE.length) : name));
    return [...new Set(names)];
  },

  async remove(path) {
    const file = settled(path);
    if (file.exists) file.delete();
  },

  async removeFolder(path) {
    const folder = folderAt(path);
    if (folder.exists) folder.delete();
  },

  async folderBytes(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.size : 0;
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
