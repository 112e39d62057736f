import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { APP_SCHEME } from '@/contract/appLinks';
import { appLinkFor, sharedPathIn } from './sharedLinks';

export type LinkSource = Pick<LinkingOptions<object>, 'prefixes' | 'getInitialURL' | 'subscribe'>;

/** The phone keeps its last link for as long as the process lives, and would open it again with each new window. */
function taken(url: string): string {
  clearInitialURL();
  const mayBeShared = /^https?:/i.test(url) || url.startsWith(APP_SCHEME);
  return mayBeShared && sharedPathIn(url) ? appLinkFor(url) : url;
}

/** The links that open the app: its own, and a server's verified web links, which are turned into its own. */
export const incomingLinks: LinkSource = {
  // Expo Go has an address of its own.
  prefixes: [createURL('/'), `${APP_SCHEME}://`],
  // Unlike React Native's call, this one answers at once, and knows of a link that came while the app was loading.
  getInitialURL() {
    const url = getLinkingURL();
    return url && taken(url);
  },
  subscribe(open) {
    const links = addEventListener('url', ({ url }) => open(taken(url)));
    return () => links.remove();
  },
};
