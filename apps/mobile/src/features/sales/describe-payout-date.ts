import { formatDate } from '@/ui/format-date';
import type { Payout } from './sale-queries';

export function describePayoutDate({ paidAt, dueAt }: Payout): string {
  return paidAt ? `Sent ${formatDate(paidAt)}` : `Due ${formatDate(dueAt)}`;
}
