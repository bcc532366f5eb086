import { useEffect, useImperativeHandle, useState } from 'react';
import { Platform } from 'react-native';
import { hardware, writeCapture } from './hardware';

const check = (kind) => async () => ({ status: hardware.access[kind] });

const ask = (kind) => () => {
  if (hardware.access[kind] === 'undetermined') hardware.access[kind] = hardware.replyToPrompt;
  return check(kind)();
};

export const cameraModule = {
  getCameraPermissionsAsync: check('camera'),
  requestCameraPermissionsAsync: ask('camera'),
  getMicrophonePermissionsAsync: check('microphone'),
  requestMicrophonePermissionsAsync: ask('microphone'),
};

function openCamera({ mode, videoQuality, videoBitrate, onCameraReady, onBarcodeScanned }) {
  let finish;
  return {
    start: onCameraReady,
    takePicture: async () => ({ uri: writeCapture('.jpg', { width: 3024, height: 4032 }) }),
    async record(options) {
      if (mode !== 'video') throw new Error('Starting video recording failed');
      await new Promise((resolve) => (finish = resolve));
      const extension = Platform.OS === 'ios' ? '.mov' : '.mp4';
      return { uri: writeCapture(extension, { videoQuality, videoBitrate, ...options }) };
    },
    /** Also what the system does at the time limit. */
    stopRecording: () => finish?.(),
    see(code) {
      const read = Platform.OS === 'ios' ? { data: code } : { data: code.slice(0, 3), raw: code };
      onBarcodeScanned({ nativeEvent: { type: 'qr', ...read } });
    },
  };
}

export function NativeCamera({ ref, ...props }) {
  const [camera] = useState(() => openCamera(props));
  useImperativeHandle(ref, () => camera);
  useEffect(() => {
    hardware.camera = camera;
    camera.start();
    return () => {
      hardware.camera = null;
    };
  }, [camera]);
  return null;
}
