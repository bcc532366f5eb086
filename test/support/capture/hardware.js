import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

/** The stand-in phone, for a test to set and inspect. The last three are the latest of each made. */
export const hardware = {
  access: { camera: 'undetermined', microphone: 'undetermined' },
  replyToPrompt: 'granted',
  camera: null,
  recorder: null,
  player: null,
};

/** A captured file holds, as JSON, the settings that it was made with. */
export function writeCapture(extension, settings) {
  const file = new File(Paths.cache, randomUUID() + extension);
  file.create({ intermediates: true });
  file.write(JSON.stringify({ name: file.name, ...settings }));
  return file.uri;
}

export const readCapture = (uri) => JSON.parse(new File(uri).textSync());
