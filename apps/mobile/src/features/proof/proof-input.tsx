import { router } from 'expo-router';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { useRecoveryHoldText } from './account-policy';
import { PasswordField, TotpCodeField } from './credential-fields';
import type { ProofMethod } from './proof-methods';

export type ProofValues = Record<Exclude<ProofMethod, 'biometric'>, string>;

interface ProofInputProps {
  form: SchemaForm<ProofValues>;
  method: ProofMethod;
  autoFocus: boolean;
  disabled: boolean;
}

export function ProofInput({ method, ...props }: ProofInputProps): ReactNode {
  switch (method) {
    case 'biometric':
      return (
        <Notice
          tone="accent"
          icon={FingerprintPattern}
          message="This device will ask for your face or fingerprint."
        />
      );
    case 'password':
      return <PasswordField {...props} name={method} />;
    case 'totpCode':
      return <TotpCodeField {...props} name={method} />;
    case 'signInCode':
      return (
        <FormTextField
          {...props}
          name={method}
          label="Sign-in code"
          hint="On a device with your biometrics, open Security and choose Sign in on another device."
          inputMode="numeric"
          autoComplete="one-time-code"
          monospace
        />
      );
    case 'recoveryCode':
      return <RecoveryCodeField {...props} name={method} label="Recovery code" />;
    case 'secondRecoveryCode':
      return (
        <>
          <Notice
            title="Reset your password first"
            message="That signs out a lost phone. A recovery code then replaces your authenticator app for an hour."
          >
            <Button label="Reset password" onPress={() => router.push('/forgot-password')} />
          </Notice>
          <RecoveryCodeField {...props} name={method} label="Recovery code for the authenticator" />
        </>
      );
  }
}

function RecoveryCodeField(
  props: Omit<ProofInputProps, 'method'> & { name: keyof ProofValues; label: string },
): ReactNode {
  const recoveryHoldText = useRecoveryHoldText();
  return (
    <FormTextField
      {...props}
      hint={`Each code works once. Afterwards, names can't leave your account for ${recoveryHoldText}.`}
      autoCapitalize="characters"
      autoComplete="off"
      monospace
    />
  );
}
