import { closeStream, openStream } from './streams.web';

const TRACKS = { camera: 'video', microphone: 'audio' };

const query = (name) => navigator.permissions.query({ name });

export async function checkAccess(kind) {
  const { state } = await query(kind);
  return state === 'prompt' ? 'undetermined' : state;
}

export async function askAccess(kind) {
  if ((await checkAccess(kind)) === 'granted') return 'granted';
  try {
    closeStream(await openStream({ [TRACKS[kind]]: true }));
    return 'granted';
  } catch (error) {
    if (error.cause?.name === 'NotAllowedError') return 'denied';
    throw error;
  }
}

export function watchAccess(kind, listener) {
  const status = query(kind);
  const listen = (onchange) => status.then((access) => Object.assign(access, { onchange }));
  listen(listener);
  return () => listen(null);
}

export const openSettings = null;
