const builtIn = process.env.EXPO_PUBLIC_API_URL;

/** Set when the phone app is built. Without it, the app asks for a server. */
export const defaultServer: string | undefined = builtIn
  ? new URL(builtIn).href.replace(/\/$/, '')
  : undefined;
