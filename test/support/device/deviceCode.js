import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { compileFunction } from 'node:vm';

const ENTRY = `
  export * from './models/finalize';
  export * from './models/storageUse';
  export * from './models/workspace';
  export * from './sync/outbox';
  export * from './sync/startSync';`;

// Web Crypto answers from another thread, which would make the order of events vary between runs.
const HASH_FILE = `
  import { createHash } from 'node:crypto';
  import * as contract from '../functions/contract/fileHash.js';
  const digest = (bytes) => createHash('sha256').update(bytes).digest();
  export const hashFile = (file) => contract.hashFile(file, digest);`;

async function withBug(path, { from, to }) {
  const source = await readFile(path, 'utf8');
  if (!source.includes(from)) throw new Error(`${path} no longer has "${from}".`);
  return source.replace(from, () => to);
}

/** The app's storage and sync code, loaded into Node. `bug` is a `{ file, from, to }` to plant. */
export async function loadDeviceCode(bug) {
  async function load({ path }) {
    if (path === resolve('device/hashFile.js')) return { contents: HASH_FILE };
    return bug && path === resolve(bug.file) ? { contents: await withBug(path, bug) } : undefined;
  }
  const { outputFiles } = await build({
    stdin: { contents: ENTRY, resolveDir: resolve() },
    bundle: true,
    write: false,
    platform: 'node',
    plugins: [{ name: 'replace', setup: ({ onLoad }) => onLoad({ filter: /\.js$/ }, load) }],
  });
  const loaded = { exports: {} };
  const run = compileFunction(outputFiles[0].text, ['module', 'require']);
  run(loaded, createRequire(resolve('package.json')));
  return loaded.exports;
}
