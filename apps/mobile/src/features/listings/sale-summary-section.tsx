import { formatAskingPrice, SALE_METHOD_LABELS } from '@domain-manager/core/listings/listing';
import type { ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { formatCount } from '@/ui/format-count';
import { KeyValueRow } from '@/ui/key-value-row';
import { Section } from '@/ui/section';
import { Skeleton } from '@/ui/skeleton';
import { useDomainSaleQuery } from './listing-queries';

function ListingSummary({ name }: { name: string }): ReactNode {
  return (
    <QueryBoundary query={useDomainSaleQuery(name)} skeleton={<Skeleton rowCount={1} />}>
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
  domain: { name: string; forSale: boolean };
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
      {domain.forSale ? (
        <ListingSummary name={domain.name} />
      ) : (
        <KeyValueRow label="Listing" value="Not for sale" />
      )}
    </Section>
  );
}
