import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { SetupProblem, toolSucceeds } from './command.js';
import { unlessFresh } from './freshness.js';

const SOURCES = [
  ...['App.js', 'index.js', 'app.config.js', 'firebase.js', 'theme.js', 'npm-shrinkwrap.json'],
  ...['assets', 'components', 'device', 'locales', 'map', 'models', 'navigation', 'public'],
  ...['questions', 'screens', 'stores', 'sync', 'utils', 'functions/engine', 'functions/contract'],
  ...['metro.config.cjs', 'scripts/lib/webBuild.js'],
];

/** Runs `expo export` into an emptied folder, and tells whether it succeeded. */
export function exportApp(folder, args) {
  rmSync(folder, { recursive: true, force: true });
  return toolSucceeds('expo', ['export', '--output-dir', folder, ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

// See device/sharedCode.web.js.
function deferSharedCode(page) {
  const script = /<script src="([^"]*__common[^"]*)" defer><\/script>/;
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace(script, '<meta name="shared-code" content="$1">'),
  );
}

/** Builds the web app with a service worker that keeps all of it for use offline. */
export async function buildWeb(folder) {
  console.log('Building the web app…');
  if (!(await exportApp(folder, ['--platform', 'web']))) {
    throw new SetupProblem('The web build failed: see the message above.');
  }
  deferSharedCode(`${folder}/index.html`);
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // By default Workbox skips node_modules, the folder that Expo names fonts and icons after.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: `${folder}/service-worker.js`,
  });
  if (warnings.length) throw new SetupProblem(`The app would not work offline: ${warnings}`);
}

export const refreshWebBuild = (folder) =>
  unlessFresh(folder, SOURCES, () => buildWeb(folder), process.env.MAPBOX_TOKEN);
