/** Set when the phone app is built. */
export const serverAddress: string = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';
