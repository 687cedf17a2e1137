import { formatMoney } from '@domain-manager/core/money/format-money';
import { splitName, toDisplayName } from '@domain-manager/core/names/display-name';
import { formatYears, ITEM_KIND_LABELS } from '@domain-manager/core/orders/order-types';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { DomainName } from '@/ui/domain-name';
import { IconButton } from '@/ui/icon-button';
import { AdaptiveRow, Column, Row } from '@/ui/layout';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { useAddToCart, useRemoveFromCart, type CartItem } from './cart-queries';
import { useCartStore } from './cart-store';
import { useChangeYears } from './use-change-years';

interface CartItemProps {
  item: CartItem;
  currency: string;
}

function TermControls({ item, currency }: CartItemProps): ReactNode {
  const draftYears = useCartStore((state) => state.draftYears[item.name]);
  const changeYears = useChangeYears(item);
  const hasChoice = item.maxYears > item.minYears;
  const surcharge =
    item.surchargeMinor > 0 ? ` + ${formatMoney(item.surchargeMinor, currency)}` : '';
  return (
    <AdaptiveRow fill gap={12}>
      {hasChoice && (
        <Stepper
          label={`years for ${toDisplayName(item.name)}`}
          value={draftYears ?? item.years}
          min={item.minYears}
          max={item.maxYears}
          formatValue={formatYears}
          requiresNetwork
          onChange={changeYears}
        />
      )}
      <Column fill gap={0}>
        <Text variant="caption" color="secondary">
          {item.kind === 'market_buy'
            ? 'Paid once'
            : `${hasChoice ? item.years : formatYears(item.years)} × ${formatMoney(item.priceMinor, currency)}${surcharge}`}
        </Text>
        <Text
          variant="caption"
          color={item.renewPriceMinor > item.priceMinor ? 'warning' : 'secondary'}
        >
          Renews at {formatMoney(item.renewPriceMinor, currency)}/yr
        </Text>
      </Column>
    </AdaptiveRow>
  );
}

function UnavailableControls({
  item: { name, kind, years, unavailableReason },
}: CartItemProps): ReactNode {
  const addToCart = useAddToCart();
  return (
    <AdaptiveRow fill>
      <Column fill>
        <Text variant="base" color="danger">
          {unavailableReason}
        </Text>
      </Column>
      <Button
        label="Check again"
        requiresNetwork
        loading={addToCart.isPending}
        onPress={() => addToCart.mutate([{ name, kind, years }])}
      />
    </AdaptiveRow>
  );
}

export function CartItemRow({ item, currency }: CartItemProps): ReactNode {
  const removeItem = useRemoveFromCart();
  const displayName = toDisplayName(item.name);
  const isAvailable = item.unavailableReason === null;
  const changesOwner = item.kind !== 'renew' && item.kind !== 'restore';
  const Controls = isAvailable ? TermControls : UnavailableControls;
  return (
    <Column padding={12} gap={8}>
      <AdaptiveRow align="flex-start" gap={12}>
        <Row fill wrap>
          <DomainName name={item.name} showPunycode style={styles.name} />
          {item.premium && <Badge label="Premium" tone="warning" />}
          {item.kind !== 'register' && <Badge label={ITEM_KIND_LABELS[item.kind]} />}
        </Row>
        {isAvailable ? (
          <Text weight="semibold">{formatMoney(item.totalMinor, currency)}</Text>
        ) : (
          <Badge label="Not included" tone="danger" />
        )}
      </AdaptiveRow>
      <Row gap={0} style={styles.controls}>
        <Controls item={item} currency={currency} />
        <IconButton
          icon={Trash}
          color="secondary"
          label={`Remove ${displayName}`}
          requiresNetwork
          disabled={removeItem.isPending}
          onPress={() => removeItem.mutate(item.id)}
        />
      </Row>
      {isAvailable && changesOwner && !item.supportsPrivacy && (
        <Text variant="caption" color="warning">
          {`.${splitName(displayName).tld} has no contact privacy: the owner's details may be public.`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  // Aligns the remove icon, rather than its touch target, with the price.
  controls: { marginRight: -8 },
});
