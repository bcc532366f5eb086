// Stands in for the native halves of the system's own dialogs.
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

/** Android's calendar and clock. A test gives `open` the user's reply. */
export const androidPicker = { open: jest.fn() };

/** Each file that was handed to another app, as `{ name, mime, bytes }`. */
export const shared = [];

export const sharingModule = {
  async shareAsync(uri, { mimeType }) {
    const file = new File(uri);
    shared.push({ name: file.name, mime: mimeType, bytes: file.bytesSync() });
  },
};

let chosen = null;

/** What the user will choose in the document picker. Otherwise they cancel it. */
export function willPick(...files) {
  chosen = files.map(({ name, bytes }) => {
    const copy = new File(Paths.cache, randomUUID());
    copy.write(bytes);
    return { name, uri: copy.uri };
  });
}

export const documentPickerModule = {
  async getDocumentAsync() {
    const assets = chosen;
    chosen = null;
    return { canceled: !assets, assets };
  },
};
