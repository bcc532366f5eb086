import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** A failure that the user can fix. It is printed as one line, with no stack. */
export class SetupProblem extends Error {}

const cleanups = [];
let stopping;

export const onStop = (cleanup) => cleanups.unshift(cleanup);

function stop(exitCode) {
  stopping ??= (async () => {
    for (const cleanup of cleanups) await cleanup();
    process.exit(exitCode);
  })();
}

/** Runs a script's body, then its clean-ups, however it ends. The body returns the exit code. */
export async function runCommand(body, { interruptedCode = 130 } = {}) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => stop(interruptedCode));
  try {
    stop(await body());
  } catch (error) {
    if (!stopping) console.error(error instanceof SetupProblem ? error.message : error);
    stop(1);
  }
}

/** Runs a program on this terminal and tells whether it succeeded. */
export async function succeeds(program, args, options) {
  const child = spawn(program, args, { stdio: 'inherit', ...options });
  onStop(() => child.kill());
  const [code] = await once(child, 'exit');
  return code === 0;
}

export const toolSucceeds = (tool, args, options) =>
  succeeds(`node_modules/.bin/${tool}`, args, options);
