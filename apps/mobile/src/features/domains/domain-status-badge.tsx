import {
  DOMAIN_STATUS_LABELS,
  type DomainStatus,
} from '@domain-manager/core/domains/domain-status';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/tokens';

const STATUS_TONES: Record<DomainStatus, Tone> = {
  pending: 'warning',
  active: 'neutral',
  transfer_in: 'accent',
  leased: 'accent',
  expired: 'danger',
  redemption: 'danger',
  sold: 'success',
  transferred_out: 'neutral',
  released: 'neutral',
};

export function DomainStatusBadge({ status }: { status: DomainStatus }): ReactNode {
  return <Badge label={DOMAIN_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
