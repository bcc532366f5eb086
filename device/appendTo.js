import { FileMode } from 'expo-file-system';

/**
 * Adds a text or bytes to an expo-file-system File. Its own `write` is no good for that on a full
 * disk: Android stores what fits and reports nothing, and iOS raises an exception that Swift
 * cannot catch.
 */
export function appendTo(file, content) {
  if (!file.exists) file.write('');
  if (content.length === 0) return;
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}
