import { toDisplayName } from '@domain-manager/core/names/display-name';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { api } from '@/api/client';
import { signOut, useSession } from '@/api/session';
import { publicApi } from '@/api/transport';
import { AuthFrame } from '@/features/sign-in/auth-frame';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';

function ClaimActions({ token }: { token: string }): ReactNode {
  const { status, user } = useSession();
  const claimName = useApiMutation({
    mutationFn: () => api.post('/v1/claims', { body: { token } }),
    successMessage: ({ name }) => `${toDisplayName(name)} is in your account`,
    onSuccess: ({ name }) => router.dismissTo(`/domains/${name}`),
  });
  const switchAccount = useApiMutation({ mutationFn: signOut });

  if (status === 'restoring') return null;
  if (!user) {
    const params = { next: `/claim/${token}` };
    return (
      <>
        <Button
          variant="primary"
          label="Create a free account"
          onPress={() => router.replace({ pathname: '/sign-up', params })}
        />
        <Button
          label="Sign in to my account"
          onPress={() => router.replace({ pathname: '/sign-in', params })}
        />
      </>
    );
  }
  return (
    <>
      <Text>
        It goes into the account of <Text weight="semibold">{user.email}</Text>.
      </Text>
      <Button
        variant="primary"
        label="Claim this name"
        requiresNetwork
        loading={claimName.isPending}
        onPress={() => claimName.mutate()}
      />
      <Button variant="link" label="Use another account" onPress={() => switchAccount.mutate()} />
    </>
  );
}

function ResendAction({ token }: { token: string }): ReactNode {
  const resendLink = useApiMutation({
    mutationFn: () => publicApi.post('/v1/claims/resend', { body: { token } }),
  });
  if (resendLink.isSuccess)
    return <Notice tone="success" message="We sent a new link to the address you paid with." />;
  return (
    <Button
      variant="primary"
      label="E-mail me a new link"
      requiresNetwork
      loading={resendLink.isPending}
      onPress={() => resendLink.mutate()}
    />
  );
}

const STATUS_DESCRIPTIONS = {
  open: 'Put it into an account to use it for a website or e-mail.',
  expired: 'This link has expired, but the name is still kept for you.',
  claimed: 'This name has already been claimed.',
  cancelled: 'This purchase was reversed, so there is nothing to claim.',
};

/** Opens with or without a session. It waits for a press, so a mail scanner claims nothing. */
export function ClaimScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useQuery({
    queryKey: ['claim', token],
    queryFn: ({ signal }) => publicApi.post('/v1/claims/preview', { body: { token }, signal }),
  });
  const claim = query.data;
  const domainsButton = (
    <Button label="Go to my domains" onPress={() => router.dismissTo('/domains')} />
  );

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <AuthFrame title="Claim your name" description={query.error?.message}>
        {domainsButton}
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title={`Claim ${claim ? toDisplayName(claim.name) : 'your name'}`}
      description={claim && STATUS_DESCRIPTIONS[claim.status]}
    >
      <QueryBoundary
        query={query}
        skeleton={<Skeleton rowCount={2} />}
        offlineState="You are offline. Your name loads when you are connected again."
      >
        {({ status, leased }) => (
          <>
            {status === 'open' && leased && (
              <Notice message="You can use the name now, and own it after the last lease payment." />
            )}
            {status === 'open' && <ClaimActions token={token} />}
            {status === 'expired' && <ResendAction token={token} />}
            {(status === 'claimed' || status === 'cancelled') && domainsButton}
          </>
        )}
      </QueryBoundary>
    </AuthFrame>
  );
}
