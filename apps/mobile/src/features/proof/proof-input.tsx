import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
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
  const recoveryHoldText = useRecoveryHoldText();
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
    case 'secondRecoveryCode':
      return (
        <FormTextField
          {...props}
          name={method}
          label={
            method === 'recoveryCode' ? 'Recovery code' : 'Recovery code for the authenticator'
          }
          hint={`Each code works once. Afterwards, names can't leave your account for ${recoveryHoldText}.`}
          autoCapitalize="characters"
          autoComplete="off"
          monospace
        />
      );
  }
}
