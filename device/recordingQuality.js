// At their time limits these make 5 MB of audio and about 25 MB of 720p video.
export const AUDIO_BITS_PER_SECOND = 64_000;
export const VIDEO_BITS_PER_SECOND = 1_500_000;
