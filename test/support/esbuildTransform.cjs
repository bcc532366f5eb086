const { transformSync } = require('esbuild');
const { pathToFileURL } = require('node:url');

exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    format: 'cjs',
    sourcemap: true,
    define: { 'import.meta.url': JSON.stringify(pathToFileURL(sourcefile)) },
    supported: { 'dynamic-import': false },
  });
