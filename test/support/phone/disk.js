import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesIn(entry)));

/** All that outlasts the app's process: `records` as texts and `files` as bytes, each by path. */
export async function readDisk() {
  const pathOf = ({ uri }) => uri.slice(Paths.document.uri.length);
  const files = filesIn(Paths.document).map((file) => [pathOf(file), file.bytesSync()]);
  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return { records: Object.fromEntries(records), files: Object.fromEntries(files) };
}

export async function writeDisk({ records, files }) {
  for (const [key, text] of Object.entries(records)) await AsyncStorage.setItem(key, text);
  for (const [path, content] of Object.entries(files)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(content);
  }
}

export async function eraseDisk() {
  await AsyncStorage.clear();
  for (const entry of Paths.document.list()) entry.delete();
}
