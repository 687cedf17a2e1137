import { gzipSync } from 'node:zlib';
import type { Context } from '../../infrastructure/context';
import { getListingPageUrl } from '../listings/listing';
import { createNameCache, type NameCache } from './create-name-cache';
import { getPageHeaders } from './page-headers';
import {
  readPublicForwarding,
  readPublicListing,
  type PublicForwarding,
} from './read-public-domain';
import { renderLandingPage } from './render-landing-page';

const MEBIBYTE = 2 ** 20;

interface LandingPage {
  listingId: string;
  sellerId: string;
  /** Alternating names and values, the form that `writeHead` sends fastest. */
  headers: string[];
  body: Buffer;
}

interface PageCaches {
  forwardings: NameCache<PublicForwarding>;
  gzipPages: NameCache<LandingPage>;
  /** For the few clients that do not accept gzip. */
  identityPages: NameCache<LandingPage>;
}

function createLandingPageCache(
  context: Context,
  isCompressed: boolean,
  maxByteCount: number,
): NameCache<LandingPage> {
  const headers = Object.entries({
    ...getPageHeaders(context.configuration.publicUrl),
    ...(isCompressed && { 'content-encoding': 'gzip' }),
  }).flat();

  return createNameCache({
    maxByteCount,
    countBytes: (page) => page.body.length,
    async loadValue(name): Promise<LandingPage | undefined> {
      const listing = await context.database.runAsSystem((transaction) =>
        readPublicListing(transaction, name),
      );
      if (!listing) return undefined;
      const html = renderLandingPage(listing, getListingPageUrl(context, name));
      // The copy lets go of the larger pooled buffer that these functions return a view of.
      const copy = new Uint8Array(isCompressed ? gzipSync(html) : Buffer.from(html));
      const body = Buffer.from(copy.buffer);
      return {
        listingId: listing.id,
        sellerId: listing.userId,
        headers: [...headers, 'content-length', String(body.length)],
        body,
      };
    },
  });
}

export function createPageCaches(context: Context): PageCaches {
  return {
    forwardings: createNameCache<PublicForwarding>({
      maxByteCount: 48 * MEBIBYTE,
      countBytes: ({ url }) => url.length,
      loadValue: (name) =>
        context.database.runAsSystem((transaction) => readPublicForwarding(transaction, name)),
    }),
    gzipPages: createLandingPageCache(context, true, 64 * MEBIBYTE),
    identityPages: createLandingPageCache(context, false, 16 * MEBIBYTE),
  };
}

/** Applies the messages of the `invalidate_*` triggers. Returns the function that unsubscribes. */
export function subscribeToInvalidations(context: Context): () => void {
  const { forwardings, gzipPages, identityPages } = context.getService(createPageCaches);
  const unsubscribeFromNames = context.messageBus.subscribe<string[]>('public-pages', (names) => {
    for (const cache of [forwardings, gzipPages, identityPages]) {
      if (names === null) cache.invalidateMatching(() => true);
      else for (const name of names) cache.invalidateName(name);
    }
  });
  const unsubscribeFromSellers = context.messageBus.subscribe<string>('seller-pages', (userId) => {
    for (const cache of [gzipPages, identityPages])
      cache.invalidateMatching((page) => !page || page.sellerId === userId);
  });
  return () => {
    unsubscribeFromNames();
    unsubscribeFromSellers();
  };
}
