/**
 * Returns the headers of a server-rendered page, which can run no script and load nothing.
 * `formActionSources` is the source list of the policy's `form-action` directive.
 */
export function getPageHeaders(formActionSources: string): Record<string, string> {
  return {
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
    'content-security-policy': `default-src 'none';style-src 'unsafe-inline';img-src data:;base-uri 'none';frame-ancestors 'none';form-action ${formActionSources}`,
    'x-content-type-options': 'nosniff',
  };
}
