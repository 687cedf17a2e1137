import { z } from 'zod';

const bootstrapSchema = z.object({
  services: z.array(z.tuple([z.array(z.string()), z.array(z.url())])),
});

/** Returns base URLs by suffix from an RFC 9224 bootstrap file, preferring HTTPS. */
export function parseBootstrap(body: unknown): Map<string, string> {
  const baseUrlBySuffix = new Map<string, string>();
  for (const [suffixes, urls] of bootstrapSchema.parse(body).services) {
    const url = urls.find((candidate) => candidate.startsWith('https:')) ?? urls[0];
    if (!url) continue;
    for (const suffix of suffixes)
      baseUrlBySuffix.set(suffix.toLowerCase(), url.endsWith('/') ? url : `${url}/`);
  }
  return baseUrlBySuffix;
}

/** Returns the base URL of the longest suffix of `name` that has one (RFC 9224, section 4). */
export function findBaseUrl(
  baseUrlBySuffix: Map<string, string>,
  name: string,
): string | undefined {
  return name
    .split('.')
    .map((_label, index, labels) => baseUrlBySuffix.get(labels.slice(index).join('.')))
    .find((baseUrl) => baseUrl !== undefined);
}
