import { resolve } from 'node:path';
import { DEFAULT_WEB_PORT, localPorts } from '../../utils/localPorts.js';

export const PROJECT_ID = 'demo-offline-data';
export const HOST = '127.0.0.1';
const REGION = 'us-central1';

export const ports = localPorts(process.env.PORT ?? DEFAULT_WEB_PORT);
export const webUrl = `http://localhost:${ports.web}`;
export const authUrl = `http://${HOST}:${ports.auth}`;
export const functionsUrl = `http://${HOST}:${ports.functions}/${PROJECT_ID}/${REGION}`;

/** A path in the git-ignored folder for builds, logs and emulator data. */
export const localPath = (...parts) => resolve('.local', ...parts);

// Whatever the shell or .env says, these scripts reach only the emulators.
Object.assign(process.env, {
  FIREBASE_PROJECT_ID: PROJECT_ID,
  GCLOUD_PROJECT: PROJECT_ID,
  FUNCTIONS_REGION: REGION,
  WEB_URL: webUrl,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  NO_UPDATE_NOTIFIER: '1',
});
