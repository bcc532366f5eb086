const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build inlines the settings that it reads, so a cached module must not outlive them.
const { webUrl, ...webSettings } = getConfig(__dirname).exp.extra;
config.cacheVersion = JSON.stringify(webSettings);
config.resolver.blockList = [config.resolver.blockList].flat().concat(/\/bench\/peers\//);

// Babel converts the modules, as it does under Jest. Expo's own way gives every export a getter.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
