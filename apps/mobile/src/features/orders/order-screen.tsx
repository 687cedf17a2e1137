import { formatMoney } from '@domain-manager/core/money/format-money';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router, useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { usePlatform } from '@/platform/platform-context';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { formatDateTime, formatShortDate } from '@/ui/format-date';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column, Divider, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { OrderItemRow } from './order-item-row';
import { OrderNotice } from './order-notice';
import { useOrderQuery, type Order } from './order-queries';
import { OrderStatusBadge } from './order-status-badge';
import { PriceRiseNotice } from './price-rise-notice';

const INITIAL_ITEM_COUNT = 20;
const PAGE_SIZE = 200;

const REFUND_LABELS = {
  requested: 'Refund on its way',
  pending: 'Refund on its way',
  succeeded: 'Refunded',
  failed: 'Refund failed, still owed to you',
};

function PaymentSummary({ order }: { order: Order }): ReactNode {
  const { billing, currency, totalMinor, refundedMinor } = order;
  return (
    <Column gap={8}>
      <Column gap={0}>
        <KeyValueRow
          label={order.source === 'auto_renew' ? 'Renewed automatically' : 'Ordered'}
          value={formatDateTime(order.createdAt)}
        />
        <KeyValueRow label="Payment profile" value={`${billing.label} · ${billing.cardLast4}`} />
        {refundedMinor > 0 && (
          <KeyValueRow label="Charged" value={formatMoney(totalMinor, currency)} />
        )}
        {order.refunds.map(({ id, status, createdAt, amountMinor }) => (
          <KeyValueRow
            key={id}
            label={`${REFUND_LABELS[status]} (${formatShortDate(createdAt)})`}
            value={`−${formatMoney(amountMinor, currency)}`}
            color={status === 'failed' ? 'danger' : 'success'}
          />
        ))}
      </Column>
      <Divider />
      <KeyValueRow
        emphasized
        label={refundedMinor > 0 ? 'Total after refunds' : `Total in ${currency}`}
        value={formatMoney(totalMinor - refundedMinor, currency)}
      />
    </Column>
  );
}

function OrderActions({ order: { receiptUrl, deliveredCount } }: { order: Order }): ReactNode {
  const { browser } = usePlatform();
  if (receiptUrl === null) return null;
  return (
    <ButtonRow>
      <Button
        icon={Printer}
        label="Receipt"
        requiresNetwork
        onPress={() => void browser.openUrl(receiptUrl)}
      />
      {deliveredCount > 0 && (
        <Button
          variant="primary"
          label="Go to domains"
          onPress={() => router.dismissTo('/domains')}
        />
      )}
    </ButtonRow>
  );
}

export function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_COUNT);
  const query = useOrderQuery(id, itemLimit);
  return (
    <Screen
      title={query.data ? `Order ${query.data.number}` : 'Order'}
      backHref="/orders"
      actions={
        query.data && (
          <Row>
            <OrderStatusBadge order={query.data} />
          </Row>
        )
      }
    >
      <QueryBoundary query={query}>
        {(order) => (
          <>
            <OrderNotice order={order} />
            <PriceRiseNotice order={order} />
            <Card divided>
              {order.items.map((item) => (
                <OrderItemRow key={item.id} item={item} currency={order.currency} />
              ))}
            </Card>
            {order.itemCount > order.items.length && (
              <Button
                label={`Show more (${formatCount(order.itemCount - order.items.length)} left)`}
                requiresNetwork
                loading={query.isPlaceholderData}
                onPress={() => setItemLimit(itemLimit + PAGE_SIZE)}
              />
            )}
            <PaymentSummary order={order} />
            <OrderActions order={order} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
