import { Directory, File, Paths } from 'expo-file-system';
import { v4 as uuid } from 'uuid';
import { extensionOf } from '../utils/extensionOf';
import { appendTo } from './appendTo';

let folder;

function newFile(mime) {
  if (!folder) {
    folder = new Directory(Paths.cache, 'media');
    // An earlier run may have had no chance to remove its files.
    if (folder.exists) folder.delete();
  }
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, `${uuid()}.${extensionOf(mime)}`);
}

/** Files that are needed only while they are shown or worked on, by uri. */
export const tempFiles = {
  /** `parts` is any iterable, async or not, of bytes. */
  async create(parts, mime) {
    const file = newFile(mime);
    file.create();
    try {
      for await (const part of parts) appendTo(file, part);
    } catch (error) {
      file.delete();
      throw error;
    }
    return file.uri;
  },

  async copy(uri, mime) {
    const file = newFile(mime);
    await new File(uri).copy(file);
    return file.uri;
  },

  remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
