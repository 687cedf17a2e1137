import type { ReactNode } from 'react';
import { SaleStatusBadge } from '@/features/sales/status-badges';
import { Badge } from '@/ui/badge';
import type { Lease } from './lease-queries';

export function describeLeaseProgress({ installments }: Lease): string {
  return `${installments.filter(({ paidAt }) => paidAt).length} of ${installments.length} paid`;
}

export function LeaseStatusBadge({ lease }: { lease: Lease }): ReactNode {
  if (lease.defaultsAt) return <Badge label="Overdue" tone="warning" />;
  if (lease.status === 'completed' && !lease.disputed)
    return <Badge label="Paid in full" tone="success" />;
  return <SaleStatusBadge sale={lease} />;
}
