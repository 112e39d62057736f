// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';
import { withNativeFeatures } from './plugins/nativeFeatures';
import { lightPalette } from './src/theme/palette';

const appId = 'org.golftracker.app';

const inter = [
  { path: './assets/fonts/Inter-Regular.ttf', weight: 400 },
  { path: './assets/fonts/Inter-Bold.ttf', weight: 700 },
];

const config: ExpoConfig = {
  name: 'Golf Tracker',
  slug: 'golf-tournament-tracker',
  scheme: 'golftracker',
  description,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/classic.png',
  ios: { bundleIdentifier: appId },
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
      'expo-font',
      {
        ios: { fonts: inter.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: inter }] },
      },
    ],
  ],
};

export default withNativeFeatures(config);
