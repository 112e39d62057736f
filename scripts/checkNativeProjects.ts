// Generates the iOS and Android projects in a temporary copy and checks what the config plugins put there.
// Nothing is compiled, so it needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expoOffline } from './run';

const SOURCES = ['package.json', 'tsconfig.json', 'app.config.ts', 'assets', 'plugins', 'public', 'src'];
const ICONS = { Midnight: 'midnight', Fairway: 'fairway', SundayGold: 'sunday_gold' };
const IOS = 'ios/GolfTracker';
const ANDROID = 'android/app/src/main';
const SERVERS = { EXPO_PUBLIC_API_URL: 'https://golf.example.com', APP_LINK_HOSTS: 'trip.example.com' };

/** Each file that must exist, with what it must hold. */
const generated: Record<string, RegExp[]> = {
  [`${IOS}.xcodeproj/project.pbxproj`]: [
    /com\.apple\.product-type\.app-extension/,
    /ExpoWidgetsTarget\.appex/,
    /ALTERNATE_APPICON_NAMES = [^;]*Midnight[^;]*Fairway[^;]*SundayGold/,
  ],
  [`${IOS}/Info.plist`]: [
    /NSContactsUsageDescription<\/key>\s*<string>Lets you pick/,
    /NSSupportsLiveActivities<\/key>\s*<true/,
    // With the next, lets a phone reach a server on plain http on its own network.
    /NSAllowsLocalNetworking<\/key>\s*<true/,
    /NSLocalNetworkUsageDescription/,
    /NSAllowsArbitraryLoads<\/key>\s*<false/,
    /NSCameraUsageDescription<\/key>\s*<string>Lets you scan/,
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    /<string>golftracker</,
  ],
  // The scene starts React Native, so the app must not start it too.
  [`${IOS}/AppDelegate.swift`]: [/ExpoReactNativeFactoryProvider/, /^(?![^]*startReactNative)/],
  [`${IOS}/PrivacyInfo.xcprivacy`]: [/1C8F\.1/, /DataTypeEmailAddress/, /NSPrivacyTracking<\/key>\s*<false/],
  [`${IOS}/GolfTracker.entitlements`]: [
    /com\.apple\.developer\.applesignin/,
    /applinks:golf\.example\.com[^]*applinks:trip\.example\.com/,
    /<string>group\./,
  ],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [/<string>group\./],
  'ios/ExpoWidgetsTarget/index.swift': [/NextRound\(\)/, /WidgetLiveActivity\(\)/],
  'ios/Podfile': [/target ["']ExpoWidgetsTarget["']/],
  'android/gradle.properties': [/AsyncStorage_db_size_in_MB=256/],
  [`${ANDROID}/AndroidManifest.xml`]: [
    /READ_CONTACTS"\/>/,
    /CAMERA"\/>/,
    /RECORD_AUDIO" tools:node="remove"/,
    /usesCleartextTraffic="true"/,
    /autoVerify="true"((?!<\/intent-filter>)[^])*"trip\.example\.com" android:pathPrefix="\/join\/"/,
    /WRITE_CONTACTS" tools:node="remove"/,
    /<receiver android:name="\.widget\.NextRound"/,
    /default_notification_icon/,
    /dataExtractionRules="@xml\/secure_store/,
    ...Object.keys(ICONS).map(
      (name) =>
        new RegExp(
          `"\\.MainActivity${name}"((?!</activity-alias>)[^])*"golftracker"((?!</activity-alias>)[^])*autoVerify`,
        ),
    ),
  ],
  [`${ANDROID}/res/xml/widgetprovider_nextround.xml`]: [/home_screen/],
  [`${ANDROID}/res/values/styles.xml`]: [/windowSplashScreenAnimatedIcon/],
  [`${ANDROID}/res/values-night/colors.xml`]: [/splashscreen_background/],
};
for (const [name, file] of Object.entries(ICONS)) {
  generated[`${IOS}/Images.xcassets/${name}.appiconset/Contents.json`] = [/\.png/];
  generated[`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher_${file}.xml`] = [/<foreground/];
}

const shared = [
  'expo-alternate-app-icons',
  'expo-camera',
  'expo-splash-screen',
  'expo-contacts',
  'expo-notifications',
  'expo-secure-store',
];
/** The app's packages are all devDependencies, which autolinking must still find. */
const linked = {
  'resolve -p apple': [...shared, 'expo-apple-authentication', 'expo-widgets', '@expo/ui'],
  'resolve -p android': shared,
  'react-native-config -p ios': ['react-native-svg'],
  'react-native-config -p android': ['react-native-svg', 'react-native-android-widget'],
};

function node(script: string, command: string, cwd: string): string {
  const env = { ...process.env, ...expoOffline, ...SERVERS, CI: '1' };
  return execFileSync(process.execPath, [require.resolve(script), ...command.split(' ')], {
    cwd,
    env,
  }).toString();
}

function problemsIn(copy: string): string[] {
  const files = Object.entries(generated).flatMap(([file, patterns]) => {
    if (!existsSync(join(copy, file))) return `${file} was not generated.`;
    const text = readFileSync(join(copy, file), 'utf8');
    return patterns.filter((pattern) => !pattern.test(text)).map((pattern) => `${file} lacks ${pattern}.`);
  });
  const modules = Object.entries(linked).flatMap(([command, names]) => {
    const found = node('expo/bin/autolinking', `${command} --json`, copy);
    return names.filter((name) => !found.includes(`"${name}"`)).map((name) => `${command} misses ${name}.`);
  });
  return [...files, ...modules];
}

const copy = mkdtempSync(join(tmpdir(), 'golf-prebuild-'));
try {
  for (const source of SOURCES) cpSync(source, join(copy, source), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  node('expo/bin/cli', 'prebuild --no-install', copy);
  const problems = problemsIn(copy);
  console.log(
    problems.join('\n') || 'The native projects have their targets, icons, permissions and modules.',
  );
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(copy, { recursive: true });
}
