import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { usePaymentProfilesQuery, type PaymentProfile } from './payment-profile-queries';
import { PaymentProfileRow } from './payment-profile-row';
import { useAddCardFlow } from './use-add-card-flow';

function ProfileList({ profiles }: { profiles: PaymentProfile[] }): ReactNode {
  const defaultExpiryState = profiles[0]?.cardExpiryState;
  const newestOtherProfile = profiles.slice(1).at(-1);
  return (
    <>
      {defaultExpiryState !== 'valid' && (
        <Notice
          tone={defaultExpiryState === 'expired' ? 'danger' : 'warning'}
          title={
            defaultExpiryState === 'expired'
              ? 'Your default card has expired'
              : 'Your default card expires soon'
          }
          message="Make another card the default, so that your domains keep renewing."
        />
      )}
      <Card divided>
        {profiles.map((profile) => (
          <PaymentProfileRow
            key={profile.id}
            profile={profile}
            successor={profile.isDefault ? newestOtherProfile : undefined}
          />
        ))}
      </Card>
      <Text variant="base" color="secondary">
        Auto-renew charges your default profile 30 days before a domain expires. At checkout you can
        pick any profile.
      </Text>
    </>
  );
}

export function PaymentProfilesScreen(): ReactNode {
  const { isDesktop } = useTheme();
  const query = usePaymentProfilesQuery();
  const addCardFlow = useAddCardFlow('/payment-profiles');
  const hasProfiles = Boolean(query.data?.length);
  const addButton = (
    <Button
      variant="primary"
      icon={Plus}
      label="Add a card"
      requiresNetwork
      onPress={addCardFlow.openSheet}
    />
  );
  return (
    <Screen
      title="Payment profiles"
      backHref="/account"
      actions={hasProfiles && isDesktop && addButton}
      footer={hasProfiles && !isDesktop && addButton}
    >
      <QueryBoundary query={query}>
        {(profiles) =>
          hasProfiles ? (
            <ProfileList profiles={profiles} />
          ) : (
            <EmptyState
              icon={CreditCard}
              title="No cards yet"
              message="Keep one card for work and another for personal names, and pick one at checkout."
            >
              {addButton}
            </EmptyState>
          )
        }
      </QueryBoundary>
      {addCardFlow.sheet}
    </Screen>
  );
}
