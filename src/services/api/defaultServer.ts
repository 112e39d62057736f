import { parseServer } from './serverAddress';

const builtIn = parseServer(process.env.EXPO_PUBLIC_API_URL ?? '');

/** Set, and checked, when the phone app is built. Without it, the app asks for a server. */
export const defaultServer: string | undefined = 'server' in builtIn ? builtIn.server : undefined;
