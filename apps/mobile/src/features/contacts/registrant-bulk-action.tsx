import { formatContactName } from '@domain-manager/core/contacts/format-contact-name';
import { registrantChoiceSchema } from '@domain-manager/core/contacts/registrant-choice-schema';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { ActionForm } from '@/features/bulk/action-form';
import { defineBulkAction, type BulkActionFormProps } from '@/features/bulk/bulk-action';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { FormRadioList } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Row } from '@/ui/layout';
import { useContactsQuery } from './contact-queries';
import { ContactSheet } from './contact-sheet';

function RegistrantForm({
  initialParams,
  onSubmit,
}: BulkActionFormProps<{ contactId: string }>): ReactNode {
  const query = useContactsQuery();
  const [isAdding, setIsAdding] = useState(false);
  const form = useSchemaForm({
    schema: registrantChoiceSchema,
    defaultValues: initialParams ?? { contactId: '' },
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <QueryBoundary query={query}>
        {(contacts) => (
          <FormRadioList
            form={form}
            name="contactId"
            label="New registered owner"
            options={contacts.map((contact) => ({
              value: contact.id,
              label: formatContactName(contact),
              description: contact.email,
            }))}
          />
        )}
      </QueryBoundary>
      <Row>
        <Button label="Add contact" requiresNetwork onPress={() => setIsAdding(true)} />
      </Row>
      {isAdding && <ContactSheet onClose={() => setIsAdding(false)} />}
    </ActionForm>
  );
}

export const registrantBulkAction = defineBulkAction({
  name: 'set_registrant',
  category: 'Settings',
  icon: UserRound,
  title: 'Change registered owner',
  description: 'Register the names to another of your contacts',
  Form: RegistrantForm,
  describeParams: () => 'The names stay in this account',
});
