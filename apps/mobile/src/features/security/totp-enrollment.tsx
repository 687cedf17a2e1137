import { totpCodeSchema } from '@domain-manager/core/accounts/proof-schema';
import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { z } from 'zod';
import { TotpCodeField } from '@/features/proof/credential-fields';
import { SecretValue } from '@/features/proof/secret-value';
import { FormError, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

const confirmationSchema = z.object({ totpCode: totpCodeSchema });

interface TotpEnrollmentProps {
  secret: string;
  uri: string;
  onSubmit: (totpCode: string) => Promise<unknown>;
}

export function TotpEnrollment({ secret, uri, onSubmit }: TotpEnrollmentProps): ReactNode {
  const form = useSchemaForm({
    schema: confirmationSchema,
    defaultValues: { totpCode: '' },
    onSubmit: ({ totpCode }) => onSubmit(totpCode),
  });
  return (
    <>
      <Text color="secondary">
        Scan this code with your authenticator app, or paste the key into it.
      </Text>
      <Column align="center" accessible role="img" aria-label="QR code for your authenticator app">
        <QRCode value={uri} ecl="L" size={208} quietZone={16} />
      </Column>
      <SecretValue name="key" value={secret.replace(/.{4}(?=.)/g, '$& ')} />
      <TotpCodeField form={form} name="totpCode" />
      <FormError form={form} />
      <SubmitButton form={form} label="Turn on" />
    </>
  );
}
