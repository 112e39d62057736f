import { Dimensions } from 'react-native';
import safeArea from 'react-native-safe-area-context/jest/mock';
import { androidWidgets, appIcons, iosWidgets, notifications } from './homeScreen';
import { clipboard, contacts, fileSharing, printing, share, viewShot } from './sharing';
import { asyncStorage, documentPicker, fileSystem, secureStore } from './storage';
import { appleAuthentication, appState, backHandler, crypto, expoLinking, linking, network } from './system';
import { camera, dateTimePicker, modal } from './views';

// What a release build holds of app.config.ts.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'golftracker' } },
}));

const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: size, screen: size });

/** React Native loads each of its parts on first use, and warns of some, so it cannot be spread. */
const reactNativeWith = (parts) =>
  Object.defineProperties(
    {},
    {
      ...Object.getOwnPropertyDescriptors(jest.requireActual('react-native')),
      ...Object.getOwnPropertyDescriptors(parts),
    },
  );

/** The stand-ins for one run of the app, by package. Each names the native source that it follows. */
export const nativePackages = (app) => ({
  'react-native': reactNativeWith({
    AppState: appState(app),
    BackHandler: backHandler(app),
    Linking: linking(app),
    Modal: modal(),
    Share: share(app),
  }),
  '@react-native-async-storage/async-storage': asyncStorage(app),
  '@react-native-community/datetimepicker': dateTimePicker(app),
  // Widget layouts run in the widget's own process.
  '@expo/ui/swift-ui': {},
  '@expo/ui/swift-ui/modifiers': {},
  'expo-alternate-app-icons': appIcons(app),
  'expo-apple-authentication': appleAuthentication(app),
  'expo-application': { applicationId: 'org.golftracker.app' },
  'expo-camera': camera(app),
  'expo-clipboard': clipboard(app),
  'expo-contacts': contacts(app),
  'expo-crypto': crypto(app),
  'expo-document-picker': documentPicker(app),
  'expo-file-system': fileSystem(app),
  'expo-haptics': { selectionAsync: app.method(() => undefined) },
  'expo-keep-awake': { useKeepAwake() {} },
  'expo-linking': expoLinking(app),
  // Follows LocalizationModule.kt and LocalizationModule.swift.
  'expo-localization': {
    getLocales: () => [{ regionCode: 'GB' }],
    getCalendars: () => [{ uses24hourClock: app.device.uses24hourClock }],
  },
  'expo-network': network(app),
  'expo-notifications': notifications(app),
  'expo-print': printing(app),
  'expo-secure-store': secureStore(app),
  'expo-sharing': fileSharing(app),
  'expo-widgets': iosWidgets(app),
  'react-native-android-widget': androidWidgets(app),
  'react-native-safe-area-context': safeArea,
  'react-native-view-shot': viewShot(app),
});
