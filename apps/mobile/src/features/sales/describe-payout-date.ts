import { formatDate } from '@/ui/format-date';
import type { Payout } from './sale-queries';

export function describePayoutDate({ paidAt, dueAt, status }: Payout): string {
  if (paidAt) return `Sent ${formatDate(paidAt)}`;
  return `${status === 'reversed' ? 'Was due' : 'Due'} ${formatDate(dueAt)}`;
}
