import { formatAddress } from '@domain-manager/core/contacts/format-address';
import { formatContactName } from '@domain-manager/core/contacts/format-contact-name';
import type { PostalAddress } from '@domain-manager/core/contacts/contact';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { EMPTY_ADDRESS } from './address-fields';
import { useContactsQuery } from './contact-queries';
import { ContactSheet } from './contact-sheet';

interface RegistrantSectionProps {
  /** Whether the sheet for the first contact is open. */
  isAdding: boolean;
  onAddingChange: (isAdding: boolean) => void;
  /** Billing details prefill the first contact. */
  billingName?: string | null;
  billingAddress?: PostalAddress | null;
}

/** Shows the contact to which new names are registered, or asks for one. */
export function RegistrantSection({
  isAdding,
  onAddingChange,
  billingName,
  billingAddress,
}: RegistrantSectionProps): ReactNode {
  const query = useContactsQuery();
  const [firstName = '', ...otherNames] = billingName?.split(' ') ?? [];

  return (
    <Section title="Registered owner">
      <QueryBoundary query={query}>
        {([contact]) => (
          <Card divided>
            {contact ? (
              <ListRow
                title={formatContactName(contact)}
                subtitle={formatAddress(contact.address)}
                onPress={() => router.push('/contacts')}
              />
            ) : (
              <ListRow
                icon={UserPlus}
                title="Add owner details"
                subtitle="Every name needs a legal owner. We ask only once."
                requiresNetwork
                onPress={() => onAddingChange(true)}
              />
            )}
          </Card>
        )}
      </QueryBoundary>
      {isAdding && (
        <ContactSheet
          initialValues={{
            firstName,
            lastName: otherNames.join(' '),
            address: billingAddress ?? EMPTY_ADDRESS,
          }}
          onClose={() => onAddingChange(false)}
        />
      )}
    </Section>
  );
}
