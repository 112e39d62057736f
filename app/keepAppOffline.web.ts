/** Registers the service worker, which only a built app has and only HTTPS or localhost allows. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => void navigator.serviceWorker.register('/sw.js'));
}
