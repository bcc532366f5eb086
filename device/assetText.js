import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The text of a file that ships with the app. */
export async function assetText(imported) {
  const { localUri } = await Asset.fromModule(imported).downloadAsync();
  return new File(localUri).text();
}
