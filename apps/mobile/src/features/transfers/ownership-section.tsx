import { formatContactName } from '@domain-manager/core/contacts/format-contact-name';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useContactsQuery, type ContactProfile } from '@/features/contacts/contact-queries';
import type { Domain } from '@/features/domains/domain-queries';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { KeyValueRow } from '@/ui/key-value-row';
import { Section } from '@/ui/section';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { openPush } from './pushes/open-push';
import { TransferOutSheet } from './transfer-out-sheet';
import { useTransferRestrictionsQuery } from './transfer-queries';

function RegistrantRow({ domain }: { domain: Domain }): ReactNode {
  const { data: contacts } = useContactsQuery();
  const [chosenContact, setChosenContact] = useState<ContactProfile>();
  const closeDialog = (): void => setChosenContact(undefined);
  const setRegistrant = useApiMutation({
    mutationFn: (contactId: string) =>
      api.put('/v1/domains/{name}/registrant', {
        params: { path: { name: domain.name } },
        body: { contactId },
      }),
    invalidates: [['domains'], ['contacts']],
    successMessage: ({ outcome }) =>
      outcome === 'pending' ? 'Waiting for the registry' : 'Owner changed',
    onSuccess: closeDialog,
  });
  if (!contacts) return null;

  return (
    <KeyValueRow label="Registered owner">
      {contacts.length === 0 ? (
        <Button variant="link" label="Add your details" onPress={() => router.push('/contacts')} />
      ) : (
        <Select
          variant="inline"
          label="Registered owner"
          placeholder="Not set"
          requiresNetwork
          value={domain.contactId}
          options={contacts.map((contact) => ({
            value: contact.id,
            label: formatContactName(contact),
            description: contact.email,
          }))}
          onChange={(contactId) =>
            setChosenContact(contacts.find(({ id }) => id === contactId && id !== domain.contactId))
          }
        />
      )}
      {chosenContact && (
        <ConfirmDialog
          title="Change the registered owner?"
          message={`${formatContactName(chosenContact)} becomes the legal owner of ${toDisplayName(domain.name)}. The name stays in this account.`}
          confirmLabel="Change owner"
          loading={setRegistrant.isPending}
          onConfirm={() => setRegistrant.mutate(chosenContact.id)}
          onClose={closeDialog}
        />
      )}
    </KeyValueRow>
  );
}

/** The Overview section for the registrant of a name that is registered here, and its ways to leave. */
export function OwnershipSection({ domain }: { domain: Domain }): ReactNode {
  const { name } = domain;
  const { data: restrictions } = useTransferRestrictionsQuery(name);
  const [isTransferring, setIsTransferring] = useState(false);
  const isTransferRequested = domain.pendingOperation === 'transfer';
  // Unlocking is the first step of the sheet.
  const transferRestriction =
    restrictions?.registrarCode === 'domain_locked' ? null : restrictions?.registrar;
  const hint = restrictions?.account ?? transferRestriction;

  return (
    <Section title="Ownership" gap={0}>
      <RegistrantRow domain={domain} />
      <KeyValueRow label="Give away">
        <Button
          variant="link"
          label="Move to another account"
          requiresNetwork
          disabled={Boolean(restrictions?.account)}
          onPress={() => openPush({ names: [name] }, 1)}
        />
      </KeyValueRow>
      {isTransferRequested ? (
        <KeyValueRow label="Transfer out" value="Requested" />
      ) : (
        <>
          <KeyValueRow label="Transfer out">
            <Button
              variant="link"
              label="Move to another registrar"
              requiresNetwork
              disabled={Boolean(transferRestriction)}
              onPress={() => setIsTransferring(true)}
            />
          </KeyValueRow>
          {hint ? (
            <Text variant="caption" color="secondary">
              {hint}
            </Text>
          ) : null}
        </>
      )}
      {isTransferring && (
        <TransferOutSheet domain={domain} onClose={() => setIsTransferring(false)} />
      )}
    </Section>
  );
}
