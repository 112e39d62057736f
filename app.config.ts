// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';
import { withLinks } from './plugins/links';
import { withNativeFeatures } from './plugins/nativeFeatures';
import { privacyManifests } from './plugins/privacyManifest';
import { withStorageLimit } from './plugins/storageLimit';
import { darkPalette, lightPalette } from './src/theme/palette';

const appId = 'org.golftracker.app';

const inter = [
  { path: './assets/fonts/Inter-Regular.ttf', weight: 400 },
  { path: './assets/fonts/Inter-Bold.ttf', weight: 700 },
];

const config: ExpoConfig = {
  name: 'Golf Tracker',
  slug: 'golf-tournament-tracker',
  description,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/classic.png',
  ios: { bundleIdentifier: appId, privacyManifests },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: lightPalette.primary,
    },
  },
  web: { output: 'single', lang: 'en-GB', favicon: './assets/icons/favicon.png' },
  plugins: [
    [
      'expo-build-properties',
      {
        // An app built with the iOS 27 SDK stops at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
        // Android cannot allow plain http for a range of addresses, so `parseServer` keeps it to local ones.
        android: { usesCleartextTraffic: true },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './public/icons/512.png',
        imageWidth: 128,
        backgroundColor: lightPalette.background,
        dark: { backgroundColor: darkPalette.background },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: inter.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: inter }] },
      },
    ],
  ],
};

export default withLinks(withNativeFeatures(withStorageLimit(config)));
