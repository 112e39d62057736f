import { createHash, getRandomValues } from 'node:crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';

/** Follows React Native's AppStateModule.kt and RCTAppState.mm. Only iOS passes through `inactive`. */
export const appState = (app) => ({
  get currentState() {
    return app.device.appState;
  },
  addEventListener: (event, listener) => app.on(event === 'change' ? 'appState' : event, listener),
});

/** Follows React Native's BackHandler.android.js: the newest listener is asked first. */
export const backHandler = (app) => ({ addEventListener: (event, listener) => app.on(event, listener) });

/** Follows expo-network's NetworkModule.kt and NetworkModule.swift. */
export function network(app) {
  function state() {
    const { online, networkType } = app.device;
    const isConnected = online && (Platform.OS === 'ios' || networkType !== 'UNKNOWN');
    return { type: online ? networkType : 'NONE', isConnected, isInternetReachable: online };
  }
  return {
    NetworkStateType: { NONE: 'NONE' },
    getNetworkStateAsync: app.method(state),
    addNetworkStateListener: (listener) => app.on('online', () => listener(state())),
  };
}

/** Follows React Native's IntentModule.kt and RCTLinkingManager.mm: the first link is given for as long as the app runs. */
export const linking = (app) => ({
  getInitialURL: app.method(() => app.device.launchLink),
  addEventListener: (event, listener) => app.on(event, listener),
  openURL: app.method((url) => void app.device.opened.push(url)),
  openSettings: app.method(() => void app.device.opened.push('app-settings:')),
});

/**
 * Follows expo-linking's LinkingReactActivityLifecycleListener.kt and LinkingAppDelegateSubscriber.swift. They keep the
 * latest link until it is cleared, except that on iOS a web link replaces none.
 */
export function expoLinking(app) {
  let latest = app.device.launchLink;
  app.on('url', ({ url }) => {
    if (!latest || Platform.OS === 'android' || !url.startsWith('http')) latest = url;
  });
  return {
    ...jest.requireActual('expo-linking'),
    ...linking(app),
    getLinkingURL: () => latest,
    clearInitialURL: () => void (latest = null),
  };
}

/** Follows expo-crypto's CryptoModule.kt and CryptoModule.swift. */
export const crypto = (app) => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  getRandomValues,
  digestStringAsync: app.method((algorithm, text) => createHash(algorithm).update(text).digest('hex')),
});

/** Follows expo-apple-authentication's AppleAuthenticationRequest.swift and AppleAuthenticationExceptions.swift. */
export const appleAuthentication = ({ device, method }) => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: (props) =>
    createElement('AppleButton', { ...props, 'aria-label': 'Continue with Apple' }),
  signInAsync: method((request) => {
    if (device.appleAccount) return device.appleAccount(request);
    throw Object.assign(new Error('The user canceled the authorization attempt'), {
      code: 'ERR_REQUEST_CANCELED',
    });
  }),
});
