import {
  emailInputSchema,
  passwordChangeSchema,
} from '@domain-manager/core/accounts/credential-schemas';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { EmailField, PasswordField } from '@/features/proof/credential-fields';
import { usePlatform } from '@/platform/platform-context';
import { Card } from '@/ui/card';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import type { SecurityOverview } from './security-queries';
import { useSendVerificationLink } from './use-send-verification-link';

export function CredentialsSection({ security }: { security: SecurityOverview }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'email' | 'password'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <Section title="Sign-in details">
      <Card divided>
        <ListRow
          icon={Mail}
          title="Change e-mail"
          subtitle={security.email}
          requiresNetwork
          onPress={() => setOpenSheet('email')}
        />
        <ListRow
          icon={KeyRound}
          title="Change password"
          subtitle="Signs out your other devices"
          requiresNetwork
          onPress={() => setOpenSheet('password')}
        />
      </Card>
      {security.pendingEmail !== null && (
        <Notice
          message={`Your address changes when you open the link we sent to ${security.pendingEmail}.`}
        />
      )}
      {openSheet === 'email' && <EmailSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </Section>
  );
}

function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const sendLink = useSendVerificationLink();
  const form = useSchemaForm({
    schema: emailInputSchema,
    defaultValues: { email: '' },
    onSubmit: (body) => sendLink.mutateAsync(body).then(onClose),
  });
  return (
    <FormSheet form={form} title="Change e-mail" submitLabel="Send link" onClose={onClose}>
      <Text color="secondary">
        Your address changes when you open the link we send to the new one.
      </Text>
      <EmailField form={form} name="email" label="New e-mail" autoFocus />
    </FormSheet>
  );
}

function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { toasts } = usePlatform();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(body) {
      await api.put('/v1/account/password', { body });
      toasts.showSuccess('Password changed');
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Change password" onClose={onClose}>
      <PasswordField form={form} name="currentPassword" label="Current password" autoFocus />
      <PasswordField form={form} name="password" label="New password" isNew />
    </FormSheet>
  );
}
