import type { OrderStatus } from '@domain-manager/core/orders/order-types';
import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '@/ui/badge';

const BADGES: Record<OrderStatus, ComponentProps<typeof Badge>> = {
  pending: { label: 'Pending', tone: 'accent' },
  paid: { label: 'Paid', tone: 'success' },
  partial: { label: 'Partly refunded', tone: 'warning' },
  refunded: { label: 'Refunded' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactNode {
  return <Badge {...BADGES[status]} />;
}
