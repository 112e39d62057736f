import type { ExpoConfig } from 'expo/config';
import { APP_SCHEME, SHARED_LINKS } from '../src/contract/appLinks';
import { isEncrypted, parseServer } from '../src/services/api/serverAddress';

function serversIn(variable: string): string[] {
  const addresses: string = process.env[variable] ?? '';
  return (addresses.match(/[^\s,]+/g) ?? []).map((address) => {
    const parsed = parseServer(address);
    if ('problem' in parsed) throw new Error(`${variable}: ${parsed.problem}`);
    return parsed.server;
  });
}

/** Adds the app's own links, and verified web links for the HTTPS servers that the build is told of. */
export function withLinks(config: ExpoConfig): ExpoConfig {
  const servers = ['EXPO_PUBLIC_API_URL', 'APP_LINK_HOSTS'].flatMap(serversIn).filter(isEncrypted);
  const hosts = [...new Set(servers.map((server) => new URL(server).hostname))];
  const opening = { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'] };
  return {
    ...config,
    scheme: APP_SCHEME,
    ios: { ...config.ios, ...(hosts[0] && { associatedDomains: hosts.map((host) => `applinks:${host}`) }) },
    android: {
      ...config.android,
      intentFilters: [
        // Another icon switches the main activity off, and its stand-in gets only the links listed here.
        { ...opening, data: [{ scheme: APP_SCHEME }] },
        ...hosts.map((host) => ({
          ...opening,
          autoVerify: true,
          data: SHARED_LINKS.map((link) => ({ scheme: 'https', host, pathPrefix: `/${link}/` })),
        })),
      ],
    },
  };
}
