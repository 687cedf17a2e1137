import type { ApiResponse } from '@/api/api-response';
import { formatDate } from '@/ui/format-date';
import type { Tone } from '@/ui/tokens';

export type DomainPush = ApiResponse<'get', '/v1/domain-pushes'>['items'][number];

const STATUS_BADGES: Record<DomainPush['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Waiting', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export function getPushBadge({ direction, status }: DomainPush): { label: string; tone: Tone } {
  return direction === 'in' && status === 'pending'
    ? { label: 'Needs your answer', tone: 'warning' }
    : STATUS_BADGES[status];
}

export function describePush(push: DomainPush): string {
  const party = push.direction === 'in' ? `From ${push.senderEmail}` : `To ${push.recipientEmail}`;
  return push.status === 'pending'
    ? `${party}, open until ${formatDate(push.expiresAt)}`
    : `${party}, offered on ${formatDate(push.createdAt)}`;
}
