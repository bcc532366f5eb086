import { AppError } from '../utils/AppError';
import { warnBeforeClosing } from './closing.web';

export async function openStream(constraints) {
  try {
    return await navigator.mediaDevices.getUserMedia(constraints);
  } catch (cause) {
    throw new AppError(constraints.video ? 'camera_failed' : 'microphone_failed', {}, { cause });
  }
}

export const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

/**
 * Records until the signal, the time limit or the end of the stream, and gives `{ uri, mime }`.
 * Null if the signal came before `onStart`.
 */
export async function recordStream(stream, { formats, seconds, signal, onStart, ...bitrates }) {
  if (signal.aborted) return null;
  const mimeType = formats.find((format) => MediaRecorder.isTypeSupported(format));
  const recorder = new MediaRecorder(stream, { mimeType, ...bitrates });
  // A recorder that fails also hands over what it has.
  const recorded = new Promise((resolve) => (recorder.ondataavailable = resolve));
  const stop = () => recorder.stop();

  // A slow device takes a second to encode its first frame. Stopped sooner, its file cannot play.
  let hasStarted = false;
  recorder.onstart = () => {
    hasStarted = recorder.state === 'recording';
    if (hasStarted) onStart();
  };

  recorder.start();
  const limit = setTimeout(stop, seconds * 1000);
  signal.addEventListener('abort', stop);
  const stopWarning = warnBeforeClosing(() => true);
  const { data } = await recorded;
  stopWarning();
  clearTimeout(limit);
  if (hasStarted) return { uri: URL.createObjectURL(data), mime: mimeType.split(';')[0] };
  if (signal.aborted) return null;
  throw new AppError('file_empty');
}
