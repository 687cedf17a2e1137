/** Lets the exported app start offline. Metro's development server has no service worker. */
export async function registerServiceWorker(): Promise<void> {
  if (!__DEV__ && 'serviceWorker' in navigator)
    await navigator.serviceWorker.register('/service-worker.js');
}
