import type { OrderStatus } from '@domain-manager/core/orders/order-types';
import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import type { OrderSummary } from './order-queries';

const BADGES: Record<OrderStatus, ComponentProps<typeof Badge>> = {
  pending: { label: 'Pending', tone: 'accent' },
  paid: { label: 'Paid', tone: 'success' },
  partial: { label: 'Partly refunded', tone: 'warning' },
  refunded: { label: 'Refunded' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function OrderStatusBadge({ order }: { order: OrderSummary }): ReactNode {
  if (order.disputeStatus === 'open') return <Badge label="Disputed" tone="warning" />;
  if (order.disputeStatus === 'lost') return <Badge label="Payment reversed" tone="danger" />;
  return <Badge {...BADGES[order.status]} />;
}
