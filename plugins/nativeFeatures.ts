import type { ExpoConfig } from 'expo/config';
import { WIDGET_NAME } from '../src/services/device/widgetName';
import { lightPalette } from '../src/theme/palette';

const widget = {
  name: WIDGET_NAME,
  title: 'Next round',
  description: 'Your next round and the top three of the season.',
};

const alternateIcons = { Midnight: 'midnight', Fairway: 'fairway', SundayGold: 'sunday-gold' };

/** The project's template and the libraries would ask for these. */
const unusedPermissions = ['WRITE_CONTACTS', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'];

/** Adds Apple sign-in, contacts, the camera, reminders, the other icons, the widgets and the live activity. */
export function withNativeFeatures(config: ExpoConfig): ExpoConfig {
  const { ios = {}, android = {}, plugins = [] } = config;
  const { monochromeImage, backgroundColor } = android.adaptiveIcon ?? {};
  return {
    ...config,
    ios: {
      ...ios,
      usesAppleSignIn: true,
      infoPlist: {
        ...ios.infoPlist,
        NSLocalNetworkUsageDescription: 'Lets the app reach a scoring server on your own network.',
      },
    },
    android: {
      ...android,
      blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`),
    },
    plugins: [
      ...plugins,
      'expo-apple-authentication',
      // Keeps the token out of Android's backups: another phone could not decrypt it.
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-contacts', { contactsPermission: 'Lets you pick a contact to send an invite link to.' }],
      [
        'expo-camera',
        {
          cameraPermission: 'Lets you scan the QR code of an invite or a scoring link.',
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      ['expo-notifications', { icon: monochromeImage, color: lightPalette.fairway }],
      [
        'expo-alternate-app-icons',
        Object.entries(alternateIcons).map(([name, file]) => ({
          name,
          ios: `./assets/icons/${file}.png`,
          android: {
            foregroundImage: `./assets/icons/${file}-adaptive.png`,
            monochromeImage,
            backgroundColor,
          },
        })),
      ],
      [
        'expo-widgets',
        {
          bundleIdentifier: `${ios.bundleIdentifier}.widgets`,
          groupIdentifier: `group.${ios.bundleIdentifier}`,
          widgets: [
            {
              name: widget.name,
              displayName: widget.title,
              description: widget.description,
              ios: { supportedFamilies: ['systemMedium'] },
            },
          ],
        },
      ],
      [
        'react-native-android-widget',
        {
          widgets: [
            {
              name: widget.name,
              label: widget.title,
              description: widget.description,
              minWidth: '250dp',
              minHeight: '110dp',
              targetCellWidth: 4,
              targetCellHeight: 2,
              resizeMode: 'horizontal|vertical',
              updatePeriodMillis: 60 * 60 * 1000,
            },
          ],
        },
      ],
    ],
  };
}
