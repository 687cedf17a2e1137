import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { formatAskingPrice, SALE_METHOD_LABELS } from '@domain-manager/core/listings/listing';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { calculateFirstInstallment } from '@domain-manager/core/sales/lease-schedule';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { api } from '@/api/client';
import { VerifyOwnershipSheet } from '@/features/external-domains/verify-ownership-sheet';
import { VerifyEmailNotice } from '@/features/security/verify-email-notice';
import { usePlatform } from '@/platform/platform-context';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { useCopyText } from '@/query/use-copy-text';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { EmptyState } from '@/ui/empty-state';
import { SCROLLER_TAB_INDEX } from '@/ui/focus-management';
import { formatTime } from '@/ui/format-date';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column, Divider } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { StatTiles } from '@/ui/stat-tiles';
import { Text } from '@/ui/text';
import { useDomainSaleQuery, type Listing } from './listing-queries';
import { ListingSheet } from './listing-sheet';
import { MonthlyViewsSection } from './monthly-views-section';
import { SaleHoldNotice } from './sale-hold-notice';
import { AskingPriceRow } from './sale-summary-section';

function DelistButton({ name }: { name: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const delistName = useApiMutation({
    mutationFn: () => api.delete('/v1/domains/{name}/listing', { params: { path: { name } } }),
    invalidates: [['domains']],
    successMessage: 'No longer for sale',
  });
  return (
    <>
      <ButtonRow>
        <Button
          variant="danger"
          label="Stop selling"
          requiresNetwork
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <ConfirmDialog
        visible={isConfirming}
        title={`Stop selling ${toDisplayName(name)}?`}
        message="Its sale page closes, and checkout links that you sent stop working."
        confirmLabel="Stop selling"
        destructive
        loading={delistName.isPending}
        onConfirm={() => delistName.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ListingDetails({ listing, onEdit }: { listing: Listing; onEdit: () => void }): ReactNode {
  const { browser } = usePlatform();
  const copyLink = useCopyText('Link copied');
  const { priceMinor, leaseMonthCount, purchasableAt, pageUrl } = listing;
  const formatAmount = (amountMinor: number | null): string =>
    amountMinor === null ? 'None' : formatAskingPrice(amountMinor, listing.currency);

  return (
    <>
      {purchasableAt && (
        <Notice
          tone="warning"
          title={`On hold until ${formatTime(purchasableAt)}`}
          message="This price is unusually low, so nobody can buy the name yet. Edit the listing if it is a mistake."
        />
      )}
      <StatTiles
        tiles={[
          {
            label: listing.viewCount === 1 ? 'view' : 'views',
            value: formatCount(listing.viewCount),
          },
          {
            label: listing.offerCount === 1 ? 'offer' : 'offers',
            value: formatCount(listing.offerCount),
            onPress: () => router.dismissTo(`/inquiries?name=${listing.name}`),
          },
        ]}
      />
      <Section title="Listing" gap={0}>
        <KeyValueRow label="Sale method" value={SALE_METHOD_LABELS[listing.method]} />
        <KeyValueRow label="Price" value={formatAmount(priceMinor)} />
        {listing.method === 'lease_to_own' && priceMinor !== null && (
          <KeyValueRow
            label="Lease"
            value={`${formatAmount(calculateFirstInstallment(priceMinor, leaseMonthCount))} a month, ${leaseMonthCount} months`}
          />
        )}
        <KeyValueRow label="Minimum offer" value={formatAmount(listing.minOfferMinor)} />
        {listing.highestOfferMinor !== null && (
          <KeyValueRow label="Highest offer" value={formatAmount(listing.highestOfferMinor)} />
        )}
        {listing.floorPriceMinor !== null && (
          <KeyValueRow
            label={listing.autoAccept ? 'Accepts automatically from' : 'Private floor price'}
            value={formatAmount(listing.floorPriceMinor)}
          />
        )}
        {listing.autoCounterMinor !== null && (
          <KeyValueRow
            label="Counters lower offers with"
            value={formatAmount(listing.autoCounterMinor)}
          />
        )}
      </Section>
      <ButtonRow>
        <Button variant="primary" label="Edit listing" requiresNetwork onPress={onEdit} />
      </ButtonRow>
      <Divider />
      <Section
        title="Sale page"
        description={
          listing.showsLandingPage ? `Also shown at ${toDisplayName(listing.name)}.` : undefined
        }
      >
        <Text variant="mono" color="secondary" selectable>
          {pageUrl}
        </Text>
        <ButtonRow>
          <Button
            icon={ExternalLink}
            label="Open page"
            requiresNetwork
            onPress={() => void browser.openUrl(pageUrl)}
          />
          <Button icon={Copy} label="Copy link" onPress={() => copyLink(pageUrl)} />
        </ButtonRow>
      </Section>
      <Divider />
      {listing.viewCount > 0 && <MonthlyViewsSection name={listing.name} />}
      <DelistButton name={listing.name} />
    </>
  );
}

export function SaleTab({ domain }: { domain: DomainRow }): ReactNode {
  const { name } = domain;
  const query = useDomainSaleQuery(name);
  const [isEditing, setIsEditing] = useState(false);
  const [isVerifying, setIsVerifying] = useState(false);
  const startEditing = (): void => setIsEditing(true);
  return (
    <ScrollView tabIndex={SCROLLER_TAB_INDEX} keyboardShouldPersistTaps="handled">
      <Column padding={16} gap={16}>
        <QueryBoundary
          query={query}
          offlineState={
            <>
              <AskingPriceRow domain={domain} />
              {domain.forSale && (
                <Text color="secondary">
                  The other terms, views and offers load when you are connected again.
                </Text>
              )}
            </>
          }
        >
          {(sale) => (
            <>
              {!sale.listing?.active && <VerifyEmailNotice />}
              {sale.listing?.active && domain.registrar === null && <SaleHoldNotice name={name} />}
              {sale.listing?.active ? (
                <ListingDetails listing={sale.listing} onEdit={startEditing} />
              ) : (
                <EmptyState
                  icon={Tag}
                  title="Not for sale"
                  message={
                    sale.unavailableReason ??
                    'List it to get a sale page where buyers can pay or make an offer.'
                  }
                >
                  {sale.requiresOwnershipProof && (
                    <Button
                      variant="primary"
                      label="Verify ownership"
                      requiresNetwork
                      onPress={() => setIsVerifying(true)}
                    />
                  )}
                  {sale.unavailableReason === null && (
                    <Button
                      variant="primary"
                      label="List for sale"
                      requiresNetwork
                      onPress={startEditing}
                    />
                  )}
                </EmptyState>
              )}
              {isVerifying && (
                <VerifyOwnershipSheet
                  selection={{ names: [name] }}
                  onClose={() => setIsVerifying(false)}
                />
              )}
              {isEditing && (
                <ListingSheet name={name} sale={sale} onClose={() => setIsEditing(false)} />
              )}
            </>
          )}
        </QueryBoundary>
      </Column>
    </ScrollView>
  );
}
