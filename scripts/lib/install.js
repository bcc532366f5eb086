import { existsSync, readFileSync } from 'node:fs';
import { SetupProblem, succeeds } from './command.js';

// npm writes this when an install ends, so one that the user ran counts too.
const INSTALLED = 'node_modules/.package-lock.json';

const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

function areInstalled() {
  const installed = existsSync(INSTALLED) ? packagesIn(INSTALLED) : {};
  return Object.entries(packagesIn('npm-shrinkwrap.json')).every(([path, { version, optional }]) =>
    installed[path] ? installed[path].version === version : optional || path === '',
  );
}

export async function installPackages() {
  if (areInstalled()) return;
  console.error('Installing packages…');
  const args = ['ci', '--include=dev', '--ignore-scripts', '--loglevel=error'];
  // Standard output is left to the script itself, whose output may be piped.
  if (!(await succeeds('npm', args, { stdio: ['ignore', 2, 2] })))
    throw new SetupProblem('The packages could not be installed: see the message from npm above.');
}

/** Takes a fresh clone to the point where the app can be built. */
export async function prepareProject() {
  await installPackages();
  const { generateAssets } = await import('../generate/index.js');
  await generateAssets();
}
