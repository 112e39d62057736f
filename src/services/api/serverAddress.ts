/** Hosts that only a local network can have, and that iOS lets an app reach without HTTPS. */
const LOCAL_HOSTS = [
  /^(10\.\d+|127\.\d+|169\.254|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$/,
  /^\[(::1|(f[cd][\da-f]{2}|fe80):.*)\]$/,
  /^[\w-]+$/,
  /\.local$/,
];

/** A server's one spelling, from its address or any link to it, as people type them. */
export function parseServer(text: string): { server: string } | { problem: string } {
  const typed = text.trim().toLowerCase();
  const hasScheme = /^https?:/i.test(typed);
  const address = hasScheme ? typed : `https://${typed}`;
  // Look-alike letters, or a name before an @, would pass one server off as another.
  // eslint-disable-next-line no-restricted-properties -- only a phone chooses its server
  const url = URL.canParse(address) && /^[!-~]+$/.test(typed) ? new URL(address) : undefined;
  if (!url || url.username || url.password || (!hasScheme && typed.includes('://'))) {
    return { problem: 'Enter the server’s address, such as golf.example.com.' };
  }
  const isLocal = LOCAL_HOSTS.some((pattern) => pattern.test(url.hostname));
  if (url.protocol === 'http:' && !isLocal) {
    return {
      problem: `${url.host} is not on your own network, so it must use https to keep passwords safe.`,
    };
  }
  return { server: (isLocal && !hasScheme ? new URL(`http://${typed}`) : url).origin };
}

export const serverName = (server: string): string => new URL(server).host;

export const isEncrypted = (server: string): boolean => server.startsWith('https:');
