import { describeListingTerms } from '@domain-manager/core/listings/listing';
import { formatMajorUnits } from '@domain-manager/core/money/format-money';
import { splitName, toDisplayName } from '@domain-manager/core/names/display-name';
import { getLandingStyles } from './landing-styles';
import { renderPage } from './page-frame';
import { PurchaseOptions } from './purchase-options';
import type { PublicListing } from './read-public-domain';

/** Returns schema.org data as JSON that cannot close its script element. */
function formatStructuredData(listing: PublicListing, pageUrl: string): string {
  const offers = listing.priceMinor !== null && {
    '@type': 'Offer',
    price: formatMajorUnits(listing.priceMinor),
    priceCurrency: listing.currency,
    availability: 'https://schema.org/InStock',
    url: pageUrl,
  };
  return JSON.stringify({
    '@context': 'https://schema.org',
    '@type': 'Product',
    name: toDisplayName(listing.name),
    category: 'Domain name',
    ...(offers && { offers }),
  }).replaceAll('<', '\\u003c');
}

export function renderLandingPage(listing: PublicListing, pageUrl: string): string {
  const displayName = toDisplayName(listing.name);
  const { label, tld } = splitName(displayName);
  const title = `${displayName} is for sale`;
  const description = listing.headline ?? describeListingTerms(listing);

  return renderPage({
    title,
    theme: listing.theme,
    css: `h1{--length:${displayName.length}}${getLandingStyles(listing.theme)}`,
    indexable: true,
    head: (
      <>
        <meta name="description" content={description} />
        <link rel="canonical" href={pageUrl} />
        <meta property="og:type" content="website" />
        <meta property="og:title" content={title} />
        <meta property="og:description" content={description} />
        <meta property="og:url" content={pageUrl} />
        <script
          type="application/ld+json"
          dangerouslySetInnerHTML={{ __html: formatStructuredData(listing, pageUrl) }}
        />
      </>
    ),
    children: (
      <>
        <main>
          <header>
            <p className="eyebrow">This domain is for sale</p>
            <h1>
              {label}
              <span>{`.${tld}`}</span>
            </h1>
            {displayName !== listing.name && <p>{listing.name}</p>}
            {listing.headline && <p className="secondary">{listing.headline}</p>}
          </header>
          <PurchaseOptions listing={listing} pageUrl={pageUrl} />
        </main>
        <footer className="secondary">
          {`Prices in ${listing.currency}. The name is transferred once paid in full.`}
        </footer>
      </>
    ),
  });
}
