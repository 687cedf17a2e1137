import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { formatAskingPrice, SALE_METHOD_LABELS } from '@domain-manager/core/listings/listing';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { describePrice } from '@/features/domains/describe-domain';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { KeyValueRow } from '@/ui/key-value-row';
import { Section } from '@/ui/section';
import { Skeleton } from '@/ui/skeleton';
import { useDomainSaleQuery } from './listing-queries';

/** The part of a listing that the replica's row holds. */
export function AskingPriceRow({ domain }: { domain: DomainRow }): ReactNode {
  return domain.forSale ? (
    <KeyValueRow label="For sale" value={describePrice(domain) ?? undefined} />
  ) : (
    <KeyValueRow label="Listing" value="Not for sale" />
  );
}

function ListingSummary({ domain }: { domain: DomainRow }): ReactNode {
  return (
    <QueryBoundary
      query={useDomainSaleQuery(domain.name)}
      offlineState={<AskingPriceRow domain={domain} />}
      skeleton={<Skeleton rowCount={1} />}
    >
      {({ listing }) =>
        listing && (
          <>
            <KeyValueRow
              label={SALE_METHOD_LABELS[listing.method]}
              value={
                listing.priceMinor === null
                  ? 'No asking price'
                  : formatAskingPrice(listing.priceMinor, listing.currency)
              }
            />
            <KeyValueRow
              label="Interest"
              value={`${formatCount(listing.viewCount, 'view')} · ${formatCount(listing.offerCount, 'offer')}`}
            />
          </>
        )
      }
    </QueryBoundary>
  );
}

interface SaleSummarySectionProps {
  domain: DomainRow;
  onOpenSaleTab: () => void;
}

export function SaleSummarySection({ domain, onOpenSaleTab }: SaleSummarySectionProps): ReactNode {
  return (
    <Section
      title="Sale"
      gap={0}
      action={
        <Button
          variant="link"
          label={domain.forSale ? 'Manage listing' : 'Sell this name'}
          onPress={onOpenSaleTab}
        />
      }
    >
      {domain.forSale ? <ListingSummary domain={domain} /> : <AskingPriceRow domain={domain} />}
    </Section>
  );
}
