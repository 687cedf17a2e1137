import { MAX_UNPAID_DAYS } from '@domain-manager/core/transfers/transfer-status';
import { formatDate } from '@/ui/format-date';
import type { Tone } from '@/ui/tokens';
import type { Transfer } from './transfer-queries';

const STATUS_BADGES: Record<Transfer['status'], { label: string; tone: Tone }> = {
  awaiting_payment: { label: 'Not paid', tone: 'warning' },
  requested: { label: 'Requested', tone: 'accent' },
  pending_approval: { label: 'Pending approval', tone: 'accent' },
  completed: { label: 'Completed', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getTransferBadge({ direction, status }: Transfer): { label: string; tone: Tone } {
  return direction === 'out' && status === 'pending_approval'
    ? { label: 'Needs your answer', tone: 'warning' }
    : STATUS_BADGES[status];
}

function describePendingTransfer({ direction, otherRegistrar, autoApprovesAt }: Transfer): string {
  const deadline = autoApprovesAt ? `by ${formatDate(autoApprovesAt)}` : 'within about 5 days';
  return direction === 'in'
    ? `Waiting for ${otherRegistrar ?? 'the current registrar'}. It should arrive ${deadline}.`
    : `${otherRegistrar ?? 'Another registrar'} asked for it. It leaves unless you reject ${deadline}.`;
}

export function describeTransfer(transfer: Transfer): string {
  const date = formatDate(transfer.statusChangedAt);
  switch (transfer.status) {
    case 'awaiting_payment':
      return `The transfer starts when you pay for it. It is cancelled after ${MAX_UNPAID_DAYS} days unpaid.`;
    case 'requested':
      return "We've asked the registry and are waiting for its answer.";
    case 'pending_approval':
      return describePendingTransfer(transfer);
    case 'completed':
      return transfer.direction === 'in'
        ? `Arrived on ${date}.`
        : `Left for ${transfer.otherRegistrar ?? 'another registrar'} on ${date}.`;
    default:
      return transfer.reason ?? `Ended on ${date}.`;
  }
}
