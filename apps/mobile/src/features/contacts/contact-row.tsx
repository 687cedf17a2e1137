import { formatAddress } from '@domain-manager/core/contacts/format-address';
import { formatContactName } from '@domain-manager/core/contacts/format-contact-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { Badge } from '@/ui/badge';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import type { ContactProfile } from './contact-queries';
import { ContactSheet } from './contact-sheet';

export function ContactRow({ contact }: { contact: ContactProfile }): ReactNode {
  const [dialog, setDialog] = useState<'edit' | 'delete'>();
  const closeDialog = (): void => setDialog(undefined);
  const params = { path: { id: contact.id } };
  const makeDefault = useApiMutation({
    mutationFn: () => api.post('/v1/contacts/{id}/default', { params }),
    invalidates: [['contacts']],
    successMessage: 'New names will use this contact',
  });
  const deleteContact = useApiMutation({
    mutationFn: () => api.delete('/v1/contacts/{id}', { params }),
    invalidates: [['contacts']],
    successMessage: 'Contact deleted',
    onSuccess: closeDialog,
  });
  const name = formatContactName(contact);
  const isInUse = contact.domainCount > 0;

  return (
    <>
      <ListRow
        title={
          <Row wrap gap={6}>
            <Text weight="medium">{name}</Text>
            {contact.isDefault && <Badge tone="accent" label="Default" />}
            {isInUse && <Badge label={formatCount(contact.domainCount, 'name')} />}
          </Row>
        }
        subtitle={`${contact.email}\n${formatAddress(contact.address)}`}
        requiresNetwork
        onPress={() => setDialog('edit')}
        actions={
          <Menu
            label={`Actions for ${name}`}
            items={[
              { label: 'Edit', requiresNetwork: true, onPress: () => setDialog('edit') },
              {
                label: 'Make default',
                disabled: contact.isDefault,
                requiresNetwork: true,
                onPress: () => makeDefault.mutate(),
              },
              {
                label: 'Delete',
                description: isInUse ? 'Give its names another owner first' : undefined,
                destructive: true,
                disabled: isInUse,
                requiresNetwork: true,
                onPress: () => setDialog('delete'),
              },
            ]}
          />
        }
      />
      {dialog === 'edit' && <ContactSheet contact={contact} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <ConfirmDialog
          destructive
          title={`Delete ${name}?`}
          confirmLabel="Delete contact"
          loading={deleteContact.isPending}
          onConfirm={() => deleteContact.mutate()}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
