import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName, toUnicodeName } from '@domain-manager/core/names/display-name';
import { router, useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { CartButton } from '@/features/cart/cart-button';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { DomainName } from '@/ui/domain-name';
import { EmptyState } from '@/ui/empty-state';
import { formatDate } from '@/ui/format-date';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useMarketListingQuery, type MarketListing } from './market-queries';
import { PurchaseOptions } from './purchase-options';

function ListingDetails({ listing }: { listing: MarketListing }): ReactNode {
  const { name, headline, expiresAt, renewPriceMinor, purchaseRestriction } = listing;
  return (
    <>
      <Column gap={4}>
        <DomainName variant="display" name={name} />
        {toUnicodeName(name) && (
          <Text variant="mono" color="secondary">
            {name}
          </Text>
        )}
        {headline ? <Text color="secondary">{headline}</Text> : null}
      </Column>
      {listing.own && (
        <Notice
          title="This is your listing"
          action={<Button label="Edit" onPress={() => router.push(`/domains/${name}?tab=sale`)} />}
        />
      )}
      {purchaseRestriction && <Notice tone="warning" message={purchaseRestriction} />}
      <PurchaseOptions listing={listing} />
      <Column>
        {expiresAt && <KeyValueRow label="Registered until" value={formatDate(expiresAt)} />}
        {renewPriceMinor !== null && (
          <KeyValueRow
            label="Renews at"
            value={`${formatMoney(renewPriceMinor, DEFAULT_CURRENCY)}/yr`}
          />
        )}
      </Column>
      <Text variant="base" color="secondary">
        We take the payment and deliver the name at once. A name bought by card can&apos;t leave
        your account for {listing.cardTransferHoldDays} days.
      </Text>
    </>
  );
}

export function MarketListingScreen(): ReactNode {
  const { name } = useLocalSearchParams<{ name: string }>();
  const query = useMarketListingQuery(name);
  return (
    <Screen title="For sale" backHref="/marketplace" actions={<CartButton />}>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          icon={Store}
          title={`${toDisplayName(name)} isn't for sale`}
          message="It was sold or taken off the market."
        >
          <Button label="Browse the marketplace" onPress={() => router.dismissTo('/marketplace')} />
        </EmptyState>
      ) : (
        <QueryBoundary query={query}>
          {(listing) => <ListingDetails listing={listing} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
