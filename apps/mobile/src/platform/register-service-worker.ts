/** A phone app contains its own code, so it starts offline without a cache. */
export async function registerServiceWorker(): Promise<void> {}
