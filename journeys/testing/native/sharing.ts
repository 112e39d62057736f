import { Platform } from 'react-native';

/** Follows React Native's ShareModule.kt and RCTActionSheetManager.mm. */
export const share = ({ device, method }) => ({
  share: method(({ message }) => {
    device.shared.push(message);
    return { action: 'sharedAction' };
  }),
});

/** Follows expo-sharing's SharingModule.kt and SharingModule.swift. */
export const fileSharing = ({ device, method }) => ({
  shareAsync: method((url) => {
    if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported.');
    device.shared.push(url);
  }),
});

/** Follows expo-print's PrintModule.kt and ExpoPrintWithPrinter.swift, as when the user closes the dialog. */
export const printing = ({ device, method }) => ({
  printAsync: method(({ html }) => {
    device.printed.push(html);
    if (Platform.OS === 'ios')
      throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  }),
});

/** Follows view-shot's ViewShot.java, which answers with an address, and RNViewShot.mm, with a bare path. */
export const viewShot = ({ method }) => ({
  captureRef: method((view) => {
    if (!view) throw new Error('findNodeHandle failed to resolve view');
    return `${Platform.OS === 'android' ? 'file://' : ''}/cache/snapshot.png`;
  }),
});

/** Follows expo-clipboard's ClipboardModule.kt and ClipboardModule.swift. */
export const clipboard = ({ device, method }) => ({
  getStringAsync: method(() => device.clipboard),
});

/** Follows expo-contacts' ContactsNextModule.swift and ContactsNextModule.kt. */
export const contacts = ({ device, method }) => ({
  getPermissionsAsync: method(() => device.permission('contacts')),
  requestPermissionsAsync: method(() => device.permission('contacts', { ask: true })),
  Contact: {
    presentPicker: method(
      () =>
        device.contact && {
          getPhones: method(() => device.contact.phones.map((number) => ({ number }))),
          getEmails: method(() => device.contact.emails.map((address) => ({ address }))),
        },
    ),
  },
});
