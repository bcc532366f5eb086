import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { config } from './device/config';
import { signInPersistence } from './sync/signInPersistence';
import { localPorts } from './utils/localPorts';

const { projectId } = config.firebase;
const webAddress = new URL(config.webUrl);

/** Set for a `demo-` project, which exists only in the emulators beside the web server. */
export const emulators = projectId.startsWith('demo-')
  ? { host: webAddress.hostname.replace('localhost', '127.0.0.1'), ...localPorts(webAddress.port) }
  : null;

export const app = initializeApp(config.firebase);
export const auth = initializeAuth(app, { persistence: signInPersistence });
export const functions = getFunctions(app, config.region);

export const functionsUrl = emulators
  ? `http://${emulators.host}:${emulators.functions}/${projectId}/${config.region}`
  : `https://${config.region}-${projectId}.cloudfunctions.net`;

if (emulators) {
  connectAuthEmulator(auth, `http://${emulators.host}:${emulators.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(functions, emulators.host, emulators.functions);
}
