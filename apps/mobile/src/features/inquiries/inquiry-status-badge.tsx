import {
  INQUIRY_STATUS_LABELS,
  type InquiryStatus,
} from '@domain-manager/core/inquiries/inquiry-status';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/tokens';

const STATUS_TONES: Record<InquiryStatus, Tone> = {
  new: 'accent',
  replied: 'neutral',
  countered: 'accent',
  checkout_sent: 'warning',
  paid: 'success',
  completed: 'success',
  declined: 'neutral',
  expired: 'neutral',
};

export function InquiryStatusBadge({ status }: { status: InquiryStatus }): ReactNode {
  return <Badge label={INQUIRY_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
