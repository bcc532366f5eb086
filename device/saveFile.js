import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { appendTo } from './appendTo';

/** Hands a file to the user. `parts` is any iterable, async or not, of texts or bytes. */
export async function saveFile({ name, mime, parts }) {
  // The receiving app may read after the share sheet closes, so a file stays until the next one.
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  const file = new File(folder, name.replace(/[/\\:*?"<>|%#]/g, '_'));
  file.create({ intermediates: true });
  for await (const part of parts) appendTo(file, part);
  await shareAsync(file.uri, { mimeType: mime });
}
