import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { calculateFirstInstallment } from '@domain-manager/core/sales/lease-schedule';
import { getPurchaseOptions } from '@domain-manager/core/sales/purchase-options';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAddToCart } from '@/features/cart/cart-queries';
import { usePlatform } from '@/platform/platform-context';
import { Button, type ButtonProps } from '@/ui/button';
import { Card } from '@/ui/card';
import { AdaptiveRow, Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { MarketListing } from './market-queries';
import { OfferSheet } from './offer-sheet';

interface OptionRowProps extends ButtonProps {
  title: string;
  detail: string;
}

function OptionRow({ title, detail, ...buttonProps }: OptionRowProps): ReactNode {
  return (
    <AdaptiveRow padding={16} gap={12}>
      <Column fill gap={2}>
        <Text variant="heading">{title}</Text>
        <Text variant="base" color="secondary">
          {detail}
        </Text>
      </Column>
      <Button requiresNetwork {...buttonProps} />
    </AdaptiveRow>
  );
}

export function PurchaseOptions({ listing }: { listing: MarketListing }): ReactNode {
  const { browser } = usePlatform();
  const addToCart = useAddToCart();
  const [isOffering, setIsOffering] = useState(false);
  const [threadUrl, setThreadUrl] = useState<string>();
  const { name, priceMinor, minOfferMinor, leaseMonthCount, pageUrl, own, canAddToCart } = listing;
  const { canBuy, canLease, canOffer } = getPurchaseOptions(listing);
  const isRestricted = own || listing.purchaseRestriction !== null;
  const formatPrice = (amountMinor: number): string =>
    formatAskingPrice(amountMinor, listing.currency);

  function buyName(): void {
    if (canAddToCart)
      addToCart.mutate([{ name, kind: 'market_buy' }], { onSuccess: () => router.push('/cart') });
    else void browser.openUrl(`${pageUrl}/buy`);
  }

  return (
    <>
      {threadUrl && (
        <Notice
          tone="success"
          title="Offer sent"
          message="We will e-mail you when the seller answers."
          action={
            <Button
              label="Open"
              accessibilityLabel="Open the conversation"
              onPress={() => void browser.openUrl(threadUrl)}
            />
          }
        />
      )}
      <Card divided>
        {canBuy && priceMinor !== null && (
          <OptionRow
            title={formatPrice(priceMinor)}
            detail="One payment"
            variant="primary"
            label={canAddToCart ? 'Add to cart' : 'Buy now'}
            disabled={isRestricted}
            loading={addToCart.isPending}
            onPress={buyName}
          />
        )}
        {canLease && priceMinor !== null && (
          <OptionRow
            title={`${formatPrice(calculateFirstInstallment(priceMinor, leaseMonthCount))}/month`}
            detail={`${leaseMonthCount} payments, ${formatPrice(priceMinor)} in all`}
            label="Start lease"
            disabled={isRestricted}
            onPress={() => void browser.openUrl(`${pageUrl}/lease`)}
          />
        )}
        {canOffer && (
          <OptionRow
            title={
              !canBuy && priceMinor !== null
                ? `Asking ${formatPrice(priceMinor)}`
                : 'Name your price'
            }
            detail={
              minOfferMinor === null
                ? 'Nothing to pay until you agree'
                : `Offers from ${formatPrice(minOfferMinor)}`
            }
            variant={canBuy ? 'secondary' : 'primary'}
            label="Make offer"
            disabled={own}
            onPress={() => setIsOffering(true)}
          />
        )}
      </Card>
      {isOffering && (
        <OfferSheet listing={listing} onSent={setThreadUrl} onClose={() => setIsOffering(false)} />
      )}
    </>
  );
}
