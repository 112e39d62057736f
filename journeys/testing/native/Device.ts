import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { androidDisk } from '../../../integration/testing/androidDisk';

/** All of a phone that outlives a run of the app. Journeys set it up and look into it. */
export class Device extends EventEmitter {
  /** The build's EXPO_PUBLIC_API_URL. */
  defaultServer;
  servers = [];
  online = true;
  networkType = 'WIFI';
  appState = 'active';
  launchLink = null;
  uses24hourClock = true;
  /** Each request as it left the phone: `{ method, url, headers, body }`. */
  requests = [];

  /** iOS keeps a manifest and files, with no limit (async-storage's ios/RNCAsyncStorage.mm). */
  disk = Platform.OS === 'android' ? androidDisk() : new Map();
  keychain = new Map();
  /** Buffers, by address. */
  files = new Map();

  /** The permissions that the user says no to when asked: `camera`, `contacts` or `notifications`. */
  refuses = [];
  timesAsked = { camera: 0, contacts: 0, notifications: 0 };
  /** Whom the user picks from their contacts: `{ phones, emails }`. */
  contact = null;
  /** The file that the user picks: `{ name, content }`. */
  document = null;
  /** Makes Apple's credential from the app's request. Without it the user cancels. */
  appleAccount;

  clipboard = '';
  /** The texts and file addresses given to the share sheet. */
  shared = [];
  /** The pages given to the print dialog, as HTML. */
  printed = [];
  /** The links handed to other apps. */
  opened = [];
  notices = [];
  tappedNotice = null;
  widget = null;
  liveActivities = [];
  icon = null;

  constructor(features) {
    super();
    Object.assign(this, features).setMaxListeners(0);
  }

  /** Sets a value, and tells the app if it is running. */
  change(name, value) {
    this[name] = value;
    this.emit(name, value);
  }

  /** Follows expo-modules-core's PermissionsService.kt and EXPermissionsService.m. Android asks twice, iOS once. */
  permission(name, { ask = false } = {}) {
    if (ask) this.timesAsked[name]++;
    const answer = this.refuses.includes(name) ? 'denied' : 'granted';
    const status = this.timesAsked[name] > 0 ? answer : 'undetermined';
    const canAskAgain = status !== 'denied' || (Platform.OS === 'android' && this.timesAsked[name] < 2);
    return { status, granted: status === 'granted', canAskAgain, expires: 'never' };
  }
}
