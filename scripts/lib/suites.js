import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { toolSucceeds } from './command.js';
import { localPath } from './environment.js';
import { exportApp } from './webBuild.js';
import { serveWeb } from './webServer.js';

const tally = (outcomes) => ({
  passed: outcomes.filter(Boolean).length,
  failed: outcomes.filter((outcome) => !outcome).length,
});

const reportPath = (name) => localPath('results', `${name}.json`);

/** A runner that fails without naming a failed test, by a crash say, counts as one failure. */
async function countTests(name, tool, args, readCounts) {
  const path = reportPath(name);
  mkdirSync(localPath('results'), { recursive: true });
  rmSync(path, { force: true });
  const succeeded = await toolSucceeds(tool, args.filter(Boolean));
  const [passed, failed] = existsSync(path)
    ? readCounts(JSON.parse(readFileSync(path, 'utf8')))
    : [0, 0];
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

function jest(name, projects = [name]) {
  // The Firebase SDKs keep their connections open, hence --forceExit.
  const args = [
    '--no-color',
    '--forceExit',
    '--json',
    `--outputFile=${reportPath(name)}`,
    '--selectProjects',
    ...projects,
  ];
  return (filter) =>
    countTests(name, 'jest', [filter, ...args], (report) => [
      report.numPassedTests,
      report.numFailedTests + report.numRuntimeErrorTestSuites,
    ]);
}

async function lint() {
  const cache = ['--cache', '--cache-location', localPath('eslint-cache')];
  return tally([
    await toolSucceeds('eslint', ['.', '--max-warnings=0', ...cache]),
    await toolSucceeds('prettier', ['--check', '--log-level=warn', '.']),
  ]);
}

async function exportPhoneBundles() {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const outcomes = [];
  for (const platform of ['android', 'ios']) {
    console.log(`Exporting the ${platform} bundle…`);
    outcomes.push(await exportApp(localPath(platform), ['--platform', platform, ...bytecode]));
  }
  return tally(outcomes);
}

async function browserTests(filter) {
  await serveWeb();
  return countTests('e2e', 'playwright', ['test', filter], ({ stats }) => [
    stats.expected,
    stats.unexpected,
  ]);
}

export const SUITES = {
  lint: { needs: [], run: lint },
  unit: { needs: [], run: jest('unit') },
  server: { needs: ['emulators'], run: jest('server') },
  rules: { needs: ['emulators'], run: jest('rules') },
  faults: { needs: ['emulators'], run: jest('faults') },
  phone: { needs: ['emulators'], run: jest('phone', ['android', 'ios']) },
  bundles: { needs: [], run: exportPhoneBundles },
  e2e: { needs: ['emulators', 'browser'], run: browserTests },
};
