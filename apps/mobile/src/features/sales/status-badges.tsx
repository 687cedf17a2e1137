import { PAYOUT_STATUS_LABELS, type PayoutStatus } from '@domain-manager/core/sales/payout-status';
import { SALE_STATUS_LABELS, type SaleStatus } from '@domain-manager/core/sales/sale-status';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/tokens';

const SALE_TONES: Partial<Record<SaleStatus, Tone>> = {
  paid: 'accent',
  leasing: 'accent',
  completed: 'success',
  charged_back: 'danger',
};

const PAYOUT_TONES: Partial<Record<PayoutStatus, Tone>> = {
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
  return <Badge label={SALE_STATUS_LABELS[sale.status]} tone={SALE_TONES[sale.status]} />;
}

export function PayoutStatusBadge({ status }: { status: PayoutStatus }): ReactNode {
  return <Badge label={PAYOUT_STATUS_LABELS[status]} tone={PAYOUT_TONES[status]} />;
}
