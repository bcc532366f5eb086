import { Camera } from 'expo-camera';
import { AppState, Linking } from 'react-native';

const CALLS = {
  camera: { check: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  microphone: {
    check: Camera.getMicrophonePermissionsAsync,
    ask: Camera.requestMicrophonePermissionsAsync,
  },
};

/** 'granted', 'denied' or 'undetermined', for the 'camera' or the 'microphone'. */
export const checkAccess = async (kind) => (await CALLS[kind].check()).status;

/** The same, after asking the user if the system still lets us. */
export async function askAccess(kind) {
  // Android leaves the app for a moment even when there is nothing to ask.
  if ((await checkAccess(kind)) === 'granted') return 'granted';
  return (await CALLS[kind].ask()).status;
}

/** Calls back when access may have changed, as on return from the settings. Returns how to stop. */
export function watchAccess(kind, listener) {
  const watching = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => watching.remove();
}

/** Null where an app cannot open them. */
export const openSettings = async () => Linking.openSettings();
