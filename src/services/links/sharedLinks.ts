import { APP_SCHEME, SHARED_LINKS } from '@/contract/appLinks';

const SERVER = String.raw`(?:https?://)?[^\s/<>()*"“”‘’]{1,300}/`;
const LINK = new RegExp(
  String.raw`(?:^|[^\w/.-])(${APP_SCHEME}:/+|${SERVER})((?:${SHARED_LINKS.join('|')})(?:/[\w-]+)+)/?(\?[\w%=&.:/-]*\w)?(?:#(\w+))?`,
  'i',
);

/**
 * The screen that a shared link opens in the phone app, as a path whose query names the link's server. The link may
 * stand in a longer message. The server is as it was written, and is still to be checked.
 */
export function sharedPathIn(text: string): string | undefined {
  const [, start, path, search, token] = LINK.exec(text) ?? [];
  if (!path) return undefined;
  const query = new URLSearchParams(search);
  if (!start.toLowerCase().startsWith(`${APP_SCHEME}:/`)) query.set('server', start.slice(0, -1));
  if (token) query.set('token', token);
  return `${path}?${query}`;
}

/** The link that opens this shared web page in the phone app. */
export const appLinkFor = (webLink: string): string => `${APP_SCHEME}://${sharedPathIn(webLink) ?? ''}`;
