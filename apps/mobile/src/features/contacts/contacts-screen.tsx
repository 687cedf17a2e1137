import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useContactsQuery } from './contact-queries';
import { ContactRow } from './contact-row';
import { ContactSheet } from './contact-sheet';

export function ContactsScreen(): ReactNode {
  const query = useContactsQuery();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title="Contacts"
      backHref="/account"
      actions={
        <Button
          variant="link"
          label="Add contact"
          requiresNetwork
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryBoundary query={query}>
        {(contacts) =>
          contacts.length === 0 ? (
            <EmptyState
              icon={UserRound}
              title="No contacts yet"
              message="A contact is the person or company that legally owns a name. You need one to register or transfer a name."
            >
              <Button
                variant="primary"
                label="Add your details"
                requiresNetwork
                onPress={() => setIsAdding(true)}
              />
            </EmptyState>
          ) : (
            <>
              <Card divided>
                {contacts.map((contact) => (
                  <ContactRow key={contact.id} contact={contact} />
                ))}
              </Card>
              <Text variant="base" color="secondary">
                New names are registered to the default contact. To change the owner of a name you
                hold, open the name, or select many and use Bulk update.
              </Text>
            </>
          )
        }
      </QueryBoundary>
      {isAdding && <ContactSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
