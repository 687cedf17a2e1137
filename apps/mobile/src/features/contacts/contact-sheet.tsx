import type { Contact } from '@domain-manager/core/contacts/contact';
import { contactSchema } from '@domain-manager/core/contacts/contact-schema';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useSession } from '@/api/session';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { AdaptiveRow } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { AddressFields, EMPTY_ADDRESS } from './address-fields';
import type { ContactProfile } from './contact-queries';

interface ContactSheetProps {
  /** The contact to edit. Without it the sheet creates one. */
  contact?: ContactProfile;
  initialValues?: Partial<Contact>;
  onClose: () => void;
}

export function ContactSheet({ contact, initialValues, onClose }: ContactSheetProps): ReactNode {
  const accountEmail = useSession((session) => session.user?.email ?? '');
  const saveContact = useApiMutation({
    mutationFn: (body: Contact) =>
      contact
        ? api.put('/v1/contacts/{id}', { params: { path: { id: contact.id } }, body })
        : api.post('/v1/contacts', { body }),
    invalidates: [['contacts'], ['cart']],
    successMessage: 'Contact saved',
    onSuccess: onClose,
  });
  const defaultValues: Contact = contact ?? {
    firstName: '',
    lastName: '',
    organization: null,
    email: accountEmail,
    phone: '',
    address: EMPTY_ADDRESS,
    ...initialValues,
  };
  const form = useSchemaForm({
    schema: contactSchema,
    defaultValues,
    onSubmit: (body) => saveContact.mutateAsync(body),
  });

  return (
    <FormSheet
      form={form}
      title={contact ? 'Edit contact' : 'New contact'}
      submitLabel="Save contact"
      onClose={onClose}
    >
      {contact && contact.domainCount > 0 && (
        <Notice
          tone="warning"
          message={`Saving changes the registered owner's details on ${formatCount(contact.domainCount, 'name')}.`}
        />
      )}
      <AdaptiveRow align="flex-start" gap={12}>
        <FormTextField
          fill
          form={form}
          name="firstName"
          label="First name"
          autoComplete="given-name"
        />
        <FormTextField
          fill
          form={form}
          name="lastName"
          label="Last name"
          autoComplete="family-name"
        />
      </AdaptiveRow>
      <FormTextField
        form={form}
        name="organization"
        label="Company (optional)"
        hint="If you enter a company, it is the legal owner."
        autoComplete="organization"
      />
      <FormTextField
        form={form}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
      />
      <FormTextField form={form} name="phone" label="Phone" inputMode="tel" autoComplete="tel" />
      <AddressFields form={form} name="address" />
    </FormSheet>
  );
}
