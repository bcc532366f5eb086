import { getDocumentAsync } from 'expo-document-picker';
import { openUri } from './files';

/** Lets the user choose files, each `{ name, uri, size, read(start, length) }`. None if cancelled. */
export async function pickFiles({ type, multiple = false } = {}) {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return Promise.all(
    (assets ?? []).map(async ({ name, uri }) => ({ name, ...(await openUri(uri)) })),
  );
}
