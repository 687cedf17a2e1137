import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RadioList } from '@/ui/radio-list';
import { Section } from '@/ui/section';
import { describeCard, usePaymentProfilesQuery } from './payment-profile-queries';
import { ProfileBadges } from './profile-badges';

interface PaymentProfilePickerProps {
  selectedId: string | undefined;
  onSelect: (profileId: string) => void;
  onAddCard: () => void;
}

export function PaymentProfilePicker({
  selectedId,
  onSelect,
  onAddCard,
}: PaymentProfilePickerProps): ReactNode {
  const query = usePaymentProfilesQuery();
  return (
    <Section
      title="Payment profile"
      action={
        query.data?.[0] && (
          <Button variant="link" label="Add a card" requiresNetwork onPress={onAddCard} />
        )
      }
    >
      <QueryBoundary query={query}>
        {(profiles) =>
          profiles.length === 0 ? (
            <Card divided>
              <ListRow
                icon={CreditCard}
                title="Add a card"
                subtitle="Saved for this order and for renewals."
                requiresNetwork
                onPress={onAddCard}
              />
            </Card>
          ) : (
            <RadioList
              label="Payment profile"
              hideLabel
              value={selectedId}
              onChange={onSelect}
              options={profiles.map((profile) => ({
                value: profile.id,
                label: profile.label,
                description: describeCard(profile),
                disabled: profile.cardExpiryState === 'expired',
                trailing: (
                  <Column gap={4} align="flex-end">
                    <ProfileBadges profile={profile} />
                  </Column>
                ),
              }))}
            />
          )
        }
      </QueryBoundary>
    </Section>
  );
}
