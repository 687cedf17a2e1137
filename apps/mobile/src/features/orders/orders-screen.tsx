import { formatMoney } from '@domain-manager/core/money/format-money';
import { describeNames } from '@domain-manager/core/orders/describe-names';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useCsvExport } from '@/features/exports/use-csv-export';
import { PagedList } from '@/query/paged-list';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatDate } from '@/ui/format-date';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TrailingColumn } from '@/ui/trailing-column';
import { useOrdersQuery, type OrderSummary } from './order-queries';
import { OrderStatusBadge } from './order-status-badge';

function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  return (
    <ListRow
      bordered
      title={describeNames(order.firstItemName, order.itemCount)}
      subtitle={`${order.source === 'auto_renew' ? 'Auto-renewal' : 'Order'} ${order.number} · ${formatDate(order.createdAt)}`}
      trailing={
        <TrailingColumn>
          <Text weight="medium">{formatMoney(order.totalMinor, order.currency)}</Text>
          <Row>
            <OrderStatusBadge order={order} />
          </Row>
        </TrailingColumn>
      }
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}

export function OrdersScreen(): ReactNode {
  const query = useOrdersQuery();
  const exportOrders = useCsvExport('orders.csv', (options) =>
    api.get('/v1/exports/orders.csv', options),
  );
  return (
    <Screen
      title="Orders"
      backHref="/account"
      scroll={false}
      actions={
        <IconButton
          icon={Download}
          label="Export orders as CSV"
          requiresNetwork
          disabled={!query.data?.totalCount || exportOrders.isPending}
          onPress={() => exportOrders.mutate()}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(order) => <OrderRow order={order} />}
        emptyState={
          <EmptyState
            icon={Receipt}
            title="No orders yet"
            message="Purchases, renewals and their receipts will appear here."
          >
            <Button
              variant="primary"
              label="Search a name"
              onPress={() => router.dismissTo('/search')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
