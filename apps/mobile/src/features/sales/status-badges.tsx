import { PAYOUT_STATUS_LABELS, type PayoutStatus } from '@domain-manager/core/sales/payout-status';
import { SALE_STATUS_LABELS, type SaleStatus } from '@domain-manager/core/sales/sale-status';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/tokens';

const saleTones: Partial<Record<SaleStatus, Tone>> = {
  paid: 'accent',
  leasing: 'accent',
  completed: 'success',
  charged_back: 'danger',
};

const payoutTones: Partial<Record<PayoutStatus, Tone>> = {
  awaiting_account: 'warning',
  frozen: 'danger',
  sending: 'accent',
  scheduled: 'accent',
  paid: 'success',
};

export function SaleStatusBadge({
  sale,
}: {
  sale: { status: SaleStatus; disputed: boolean };
}): ReactNode {
  if (sale.disputed) return <Badge label="Disputed" tone="danger" />;
  return <Badge label={SALE_STATUS_LABELS[sale.status]} tone={saleTones[sale.status]} />;
}

export function PayoutStatusBadge({ status }: { status: PayoutStatus }): ReactNode {
  return <Badge label={PAYOUT_STATUS_LABELS[status]} tone={payoutTones[status]} />;
}
