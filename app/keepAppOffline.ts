import { Platform } from 'react-native';
import { sessions } from '@/services/session';

/** Registers the service worker, which only a built web app has and only HTTPS or localhost allows. */
export function keepAppOffline(): void {
  if (__DEV__ || Platform.OS !== 'web' || !('serviceWorker' in navigator)) return;
  // The worker fetches the whole app, so it waits for the first screen to be painted.
  const stop = sessions.state.subscribe(() => {
    stop();
    setTimeout(() => void navigator.serviceWorker.register('/sw.js'));
  });
  // Unasked, a browser that is short of space clears a site's storage, unsent scores and all. Not all can be asked.
  sessions.state.subscribe(({ phase }) => phase === 'signedIn' && void navigator.storage?.persist?.());
  sessions.links.kept.state.subscribe(() => void navigator.storage?.persist?.());
}
