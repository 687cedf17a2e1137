/** Installation downloads every chunk, so it waits until the first screen has loaded its own. */
const REGISTRATION_DELAY_MS = 2000;

/** Lets the exported app start offline. Metro's development server has no service worker. */
export function registerServiceWorker(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    navigator.serviceWorker
      .register('/service-worker.js')
      .catch((error: unknown) => console.warn('Failed to register the service worker', error));
  }, REGISTRATION_DELAY_MS);
}
