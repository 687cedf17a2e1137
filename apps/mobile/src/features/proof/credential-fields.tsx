import { MIN_PASSWORD_LENGTH } from '@domain-manager/core/accounts/credential-schemas';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { FormTextField } from '@/ui/form/form-fields';
import { IconButton } from '@/ui/icon-button';

type CredentialFieldProps<Values> = Omit<ComponentProps<typeof FormTextField<Values>>, 'label'> & {
  label?: string;
};

export function EmailField<Values>(props: CredentialFieldProps<Values>): ReactNode {
  return (
    <FormTextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values>({
  isNew,
  ...props
}: CredentialFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label="Password"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={
        isNew
          ? `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`
          : undefined
      }
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          color="secondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function TotpCodeField<Values>(props: CredentialFieldProps<Values>): ReactNode {
  return (
    <FormTextField
      label="Authenticator code"
      hint="The 6 digits that your authenticator app shows now."
      inputMode="numeric"
      autoComplete="one-time-code"
      monospace
      {...props}
    />
  );
}
