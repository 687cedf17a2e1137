import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import type { PaymentProfile } from './payment-profile-queries';

export function ProfileBadges({ profile }: { profile: PaymentProfile }): ReactNode {
  return (
    <>
      {profile.isDefault && <Badge label="Default" tone="accent" />}
      {profile.cardExpiryState === 'expiring' && <Badge label="Expires soon" tone="warning" />}
      {profile.cardExpiryState === 'expired' && <Badge label="Expired" tone="danger" />}
    </>
  );
}
