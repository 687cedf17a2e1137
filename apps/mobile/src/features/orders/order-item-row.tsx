import { formatMoney } from '@domain-manager/core/money/format-money';
import {
  describeItem,
  type CartItemKind,
  type OrderItemStatus,
} from '@domain-manager/core/orders/order-types';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { DomainName } from '@/ui/domain-name';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { TrailingColumn } from '@/ui/trailing-column';
import type { Order } from './order-queries';

const DELIVERED_LABELS: Record<CartItemKind, string> = {
  register: 'Registered',
  renew: 'Renewed',
  restore: 'Restored',
  transfer: 'Transfer started',
  market_buy: 'Bought',
};

const UNDELIVERED_BADGES: Record<
  Exclude<OrderItemStatus, 'delivered'>,
  ComponentProps<typeof Badge>
> = {
  pending: { label: 'Pending', tone: 'accent' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded' },
  cancelled: { label: 'Not charged' },
};

export function OrderItemRow({
  item,
  currency,
}: {
  item: Order['items'][number];
  currency: string;
}): ReactNode {
  const href = item.kind === 'transfer' ? '/transfers' : (`/domains/${item.name}` as const);
  return (
    <ListRow
      title={<DomainName name={item.name} showPunycode />}
      subtitle={
        <Column gap={2}>
          <Text variant="base" color="secondary">
            {describeItem(item)}
          </Text>
          {item.error !== null && (
            <Text variant="base" color={item.status === 'failed' ? 'danger' : 'secondary'}>
              {item.error}
            </Text>
          )}
        </Column>
      }
      trailing={
        <TrailingColumn>
          <Text weight="medium">{formatMoney(item.totalMinor, currency)}</Text>
          <Row>
            {item.status === 'delivered' ? (
              <Badge label={DELIVERED_LABELS[item.kind]} tone="success" />
            ) : (
              <Badge {...UNDELIVERED_BADGES[item.status]} />
            )}
          </Row>
        </TrailingColumn>
      }
      onPress={item.status === 'delivered' ? () => router.push(href) : undefined}
    />
  );
}
