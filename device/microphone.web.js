import { LIMITS } from '../functions/engine/limits.js';
import { AUDIO_BITS_PER_SECOND } from './recordingQuality';
import { closeStream, openStream, recordStream } from './streams.web';

export async function recordAudio(control) {
  const stream = await openStream({ audio: { channelCount: 1 } });
  try {
    return await recordStream(stream, {
      formats: ['audio/webm;codecs=opus', 'audio/mp4'],
      audioBitsPerSecond: AUDIO_BITS_PER_SECOND,
      seconds: LIMITS.audioSeconds,
      ...control,
    });
  } finally {
    closeStream(stream);
  }
}
