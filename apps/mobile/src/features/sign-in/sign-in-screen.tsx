import { signInSchema } from '@domain-manager/core/accounts/credential-schemas';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getClientOptions, saveSessionTokens, useSession } from '@/api/session';
import { publicApi } from '@/api/transport';
import { accountPolicyQuery } from '@/features/proof/account-policy';
import { EmailField, PasswordField } from '@/features/proof/credential-fields';
import { LockoutNotice, useLockout } from '@/features/proof/lockout';
import { Button } from '@/ui/button';
import { FormError, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { AuthFrame } from './auth-frame';
import { SecondFactorScreen, type SignInChallenge } from './second-factor-screen';

export function SignInScreen(): ReactNode {
  const params = useLocalSearchParams<{ next?: string }>();
  const [challenge, setChallenge] = useState<SignInChallenge>();
  const { remainingTime, catchLockout } = useLockout();
  const wasRefused = useSession((session) => session.wasRefused);
  const isSignUpEnabled = useQuery(accountPolicyQuery).data?.isSignUpEnabled ?? true;

  async function signIn(credentials: { email: string; password: string }): Promise<void> {
    const result = await publicApi.post('/v1/auth/sign-in', {
      body: { ...credentials, ...getClientOptions() },
    });
    if ('accessToken' in result) return saveSessionTokens(result);
    const { mode } = await publicApi.post('/v1/auth/second-factor/options', { body: result });
    setChallenge({ ...result, mode });
  }

  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signIn(credentials).catch(catchLockout),
  });

  if (challenge) {
    return <SecondFactorScreen challenge={challenge} onRestart={() => setChallenge(undefined)} />;
  }
  return (
    <AuthFrame title="Sign in" description="Find, manage and sell your domain names.">
      {wasRefused && <Notice message="Your session has ended. Sign in again to carry on." />}
      <LockoutNotice remainingTime={remainingTime} />
      <EmailField form={form} name="email" />
      <PasswordField form={form} name="password" returnKeyType="go" />
      <FormError form={form} />
      <SubmitButton form={form} label="Sign in" requiresNetwork={false} />
      <Row justify="space-between" wrap>
        {isSignUpEnabled && (
          <Button
            variant="link"
            label="Create an account"
            onPress={() => router.replace({ pathname: '/sign-up', params })}
          />
        )}
        <Button
          variant="link"
          label="Forgot password?"
          onPress={() => router.push('/forgot-password')}
        />
      </Row>
    </AuthFrame>
  );
}
