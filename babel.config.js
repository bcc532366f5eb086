export default {
  presets: ['babel-preset-expo'],
  // Jest runs modules as CommonJS, where import() would need an experimental Node flag.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
