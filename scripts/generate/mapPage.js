import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { unlessFresh } from '../lib/freshness.js';

const FOLDER = 'map/generated';
const INPUTS = ['map/page', 'map/marks.js', 'scripts/generate', 'npm-shrinkwrap.json'];
const LICENCES = ['mapbox-gl/LICENSE.txt', 'supercluster/LICENSE', 'world-atlas/LICENSE'];

const installed = (path) => readFileSync(`node_modules/${path}`, 'utf8');

async function pageScript() {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    entryPoints: ['map/page/main.js'],
    bundle: true,
    minify: true,
    write: false,
    // A phone that is never online keeps the WebView that it came with.
    target: 'chrome69',
  });
  return outputFiles[0].text;
}

/** Packs the map page, with its library, worker and world outline, into one file. */
export const generateMapPage = () =>
  unlessFresh(FOLDER, INPUTS, async () => {
    const { worldTiles } = await import('./worldTiles.js');
    const worker = installed('mapbox-gl/dist/mapbox-gl-csp-worker.js');
    const parts = [
      `<script type="text/plain" id="licences">${LICENCES.map(installed).join('\n')}</script>`,
      `<style>${installed('mapbox-gl/dist/mapbox-gl.css')}</style>`,
      `<script type="text/plain" id="worker">${worker}</script>`,
      `<script type="application/json" id="world">${JSON.stringify(worldTiles())}</script>`,
      `<script>${await pageScript()}</script>`,
    ];
    const page = readFileSync('map/page/page.html', 'utf8');
    mkdirSync(FOLDER, { recursive: true });
    writeFileSync(
      `${FOLDER}/page.html`,
      page.replace('<!-- generated -->', () => parts.join('\n')),
    );
  });
