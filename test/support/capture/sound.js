import { Platform } from 'react-native';
import { hardware, writeCapture } from './hardware';

let allowsRecording = Platform.OS !== 'ios';

class AudioRecorder {
  isRecording = false;

  constructor(settings) {
    this.settings = settings;
    hardware.recorder = this;
  }

  async prepareToRecordAsync() {
    this.isPrepared = true;
  }

  record(options) {
    if (!allowsRecording || !this.isPrepared) throw new Error('Recording not allowed');
    this.settings = { ...this.settings, ...options };
    this.isRecording = true;
  }

  async stop() {
    if (!this.isPrepared) throw new Error('The recorder was already released');
    this.isRecording = false;
    this.uri = writeCapture(this.settings.extension, this.settings);
    return Platform.select({ android: { url: this.uri } });
  }

  release() {
    this.isPrepared = false;
  }
}

class Player {
  currentStatus = { playing: false, currentTime: 0, duration: 65 };

  constructor({ uri }) {
    this.uri = uri;
    hardware.player = this;
  }

  addListener(event, listener) {
    this.listener = listener;
    return { remove() {} };
  }

  play() {
    this.listener({ ...this.currentStatus, playing: true });
  }

  release() {}
}

export const audioModule = {
  AudioRecorder,
  AudioPlayer: Player,
  async setAudioModeAsync(mode) {
    allowsRecording = mode.allowsRecording ?? allowsRecording;
  },
};

export const videoModule = { VideoPlayer: Player };
