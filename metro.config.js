const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays only for the first screen. On the web, screens, their parts
// and the rules run all their imports at once instead, so that loading a screen ahead loads all of it. What start-up runs is excepted.
const runAtStartUp =
  /(App|HomeScreen)\.tsx$|app.navigation|components.(account|common.(?!Sheet|Layer\.|Backdrop))/;
const loadedWhole = ['app', 'src/components', 'src/hooks', 'src/golf']
  .map((folder) => join(__dirname, folder))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
  .filter((file) => !runAtStartUp.test(file));
const exceptThose = { blockList: Object.fromEntries(loadedWhole.map((file) => [file, true])) };

config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' ? exceptThose : true },
});

// These are written into the transformed files, so a cached file made with other values is wrong.
config.cacheVersion = JSON.stringify([
  require('@mdi/js/package.json').version,
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
]);

module.exports = config;
