const reservedUrls = new Set<string>();

/**
 * Keeps the router from opening `returnUrl` until the returned function is called. Android delivers
 * a hosted page's redirect to the router as well as to the caller that awaits it.
 */
export function reserveReturnUrl(returnUrl: string): () => void {
  reservedUrls.add(returnUrl);
  return () => void reservedUrls.delete(returnUrl);
}

/** expo-router's hook for each link that the system delivers. Null leaves the current route open. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return [...reservedUrls].some((url) => path.startsWith(url)) ? null : path;
}
