import { Platform } from 'react-native';
import { parseServer } from './serverAddress';

/** Set, and checked, when the phone app is built. Without it, the app asks for a server. */
function builtInServer(): string | undefined {
  const parsed = parseServer(process.env.EXPO_PUBLIC_API_URL ?? '');
  return 'server' in parsed ? parsed.server : undefined;
}

export const defaultServer = Platform.OS === 'web' ? location.origin : builtInServer();
