import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { LIMITS } from '../functions/engine/limits.js';
import { AppError } from '../utils/AppError';
import { AUDIO_BITS_PER_SECOND } from './recordingQuality';

const CHECK_MS = 250;

// The low-quality preset is 3GP on Android, which no browser plays.
const MONO_AAC = {
  ...RecordingPresets.HIGH_QUALITY[Platform.OS],
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: AUDIO_BITS_PER_SECOND,
};

// A phone call pauses the recorder, and no event tells of it.
async function untilEnded(recorder, signal) {
  let checking;
  await new Promise((resolve) => {
    signal.addEventListener('abort', resolve);
    checking = setInterval(() => recorder.isRecording || resolve(), CHECK_MS);
  });
  clearInterval(checking);
}

/**
 * Records until the signal, the time limit or an interruption, and gives `{ uri, mime }`.
 * Null if the signal came before the recording could start.
 */
export async function recordAudio({ signal, onStart }) {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  // Not useAudioRecorder, which releases the recorder and its recording when the view goes.
  const recorder = new AudioModule.AudioRecorder(MONO_AAC);
  try {
    await recorder.prepareToRecordAsync();
    if (signal.aborted) return null;
    recorder.record({ forDuration: LIMITS.audioSeconds });
    onStart();
    await untilEnded(recorder, signal);
    // Only Android answers, and leaves out the url if it was stopped before it had any sound.
    const outcome = await recorder.stop();
    if (outcome && !outcome.url) throw new AppError('file_empty');
    return { uri: recorder.uri, mime: 'audio/mp4' };
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('microphone_failed', {}, { cause });
  } finally {
    recorder.release();
  }
}
