const { transformSync } = require('esbuild');

exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    format: 'cjs',
    sourcemap: true,
    supported: { 'dynamic-import': false },
  });
