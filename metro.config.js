const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// These are written into the transformed files, so a cached file made with other values is wrong.
config.cacheVersion = JSON.stringify([
  require('@mdi/js/package.json').version,
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
]);

module.exports = config;
