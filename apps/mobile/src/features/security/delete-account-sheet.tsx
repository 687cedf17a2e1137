import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api, proofApi } from '@/api/client';
import { requestProof } from '@/api/proof-request';
import { signOut } from '@/api/session';
import { usePlatform } from '@/platform/platform-context';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { SECURITY_KEY } from './security-queries';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { toasts } = usePlatform();
  const query = useQuery({
    queryKey: [...SECURITY_KEY, 'deletion-blockers'],
    queryFn: ({ signal }) => api.get('/v1/account/deletion-blockers', { signal }),
    gcTime: 0,
  });
  const deleteAccount = useApiMutation({
    mutationFn: () =>
      requestProof({
        description: 'This is the last step. Your account is deleted when you confirm.',
        async submitProof(body) {
          await proofApi.post('/v1/account/delete', { body });
          toasts.showSuccess('Your account was deleted');
          await signOut();
        },
      }),
  });
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text color="secondary">
        This erases your contacts, cards, history and settings for good. Export your data first if
        you want a copy.
      </Text>
      <QueryBoundary query={query} skeleton={<Skeleton rowCount={1} />}>
        {({ blockers }) => (
          <>
            {blockers.length > 0 && (
              <Notice
                tone="warning"
                title="You can't delete it yet"
                message={blockers.join('\n\n')}
              />
            )}
            <Button
              variant="danger"
              label="Delete account"
              requiresNetwork
              disabled={blockers.length > 0}
              onPress={() => deleteAccount.mutate()}
            />
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
