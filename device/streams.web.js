import { AppError } from '../utils/AppError';

export async function openStream(constraints) {
  try {
    return await navigator.mediaDevices.getUserMedia(constraints);
  } catch (cause) {
    throw new AppError(constraints.video ? 'camera_failed' : 'microphone_failed', {}, { cause });
  }
}

export const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

const askBeforeLeaving = (event) => event.preventDefault();

/** Records until the signal, the time limit or the end of the stream, and gives `{ uri, mime }`. */
export async function recordStream(stream, { formats, seconds, signal, ...bitrates }) {
  const mimeType = formats.find((format) => MediaRecorder.isTypeSupported(format));
  const recorder = new MediaRecorder(stream, { mimeType, ...bitrates });
  // A recorder that fails also hands over what it has.
  const recorded = new Promise((resolve) => (recorder.ondataavailable = resolve));
  const stop = () => recorder.stop();

  recorder.start();
  const limit = setTimeout(stop, seconds * 1000);
  signal.addEventListener('abort', stop);
  // A page that is closing gets no time to store anything.
  window.addEventListener('beforeunload', askBeforeLeaving);
  const { data } = await recorded;
  window.removeEventListener('beforeunload', askBeforeLeaving);
  clearTimeout(limit);
  return { uri: URL.createObjectURL(data), mime: mimeType.split(';')[0] };
}
