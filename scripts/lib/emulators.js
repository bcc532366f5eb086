import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { onStop, SetupProblem } from './command.js';
import { localPath, ports, PROJECT_ID } from './environment.js';
import { findOnPath, requireFreePorts, requireJava } from './requirements.js';

const { web, ...emulatorPorts } = ports;

function writeConfig() {
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'));
  const { websocket, ...services } = emulatorPorts;
  for (const [service, port] of Object.entries(services)) config.emulators[service].port = port;
  config.emulators.firestore.websocketPort = websocket;
  // The Firebase CLI reads only paths below its configuration file.
  const path = resolve(`firebase.${web}.local.json`);
  writeFileSync(path, JSON.stringify(config));
  onStop(() => rmSync(path));
  return path;
}

/**
 * Starts Auth, Firestore and Functions until the command ends. With `dataFolder` their data is
 * kept there between runs. `stayRunning()` waits, and fails should they stop by themselves.
 */
export async function startEmulators({ dataFolder } = {}) {
  requireJava();
  await requireFreePorts(Object.values(emulatorPorts));
  console.log('Starting the Firebase emulators…');

  const folder = localPath(`emulators-${web}`);
  const logPath = resolve(folder, 'output.log');
  for (const path of [folder, dataFolder].filter(Boolean)) mkdirSync(path, { recursive: true });
  const log = openSync(logPath, 'w');
  const [program, ...args] = [
    ...(findOnPath('firebase') ? ['firebase'] : ['npx', '--yes', 'firebase-tools@14.27.0']),
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${writeConfig()}`,
    ...(dataFolder ? [`--import=${dataFolder}`, '--export-on-exit'] : []),
  ];
  // In a process group of their own they get one SIGINT. A second would cut the export short.
  const child = spawn(program, args, {
    cwd: folder,
    detached: true,
    stdio: ['ignore', log, log],
    // The CLI finds its hub through a file in TMPDIR, which two sets of emulators must not share.
    env: { ...process.env, TMPDIR: folder, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
  });
  const exit = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  onStop(async () => {
    if (isRunning()) process.kill(-child.pid, 'SIGINT');
    await exit;
  });

  const failure = new SetupProblem(`The emulators failed: see ${logPath}`);
  const hasLogged = (text) => readFileSync(logPath, 'utf8').includes(text);
  while (!hasLogged('All emulators ready')) {
    if (!isRunning()) throw failure;
    await setTimeout(200);
  }
  if (hasLogged('Failed to load function definition')) throw failure;
  return { stayRunning: () => exit.then(() => Promise.reject(failure)) };
}

/** Emulators for tests and benchmarks: new and empty, or those of `npm run emulators`. */
export async function provideTestEmulators() {
  if (!process.env.REUSE_EMULATORS) await startEmulators();
}
