import { lazy, Suspense, type ReactNode } from 'react';
import { useProofRequestStore } from '@/api/proof-request';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';

// Keeps zod and the form library out of the first load.
const ReauthenticationForm = lazy(() => import('./reauthentication-form'));

/** The one prompt for every protected action. `requestProof` opens it. */
export function ReauthenticationSheet(): ReactNode {
  const request = useProofRequestStore((state) => state.request);
  if (!request) return null;
  return (
    <Sheet title="Confirm it's you" onClose={request.cancel}>
      <Text color="secondary">{request.description}</Text>
      <Suspense fallback={<Skeleton rowCount={2} />}>
        <ReauthenticationForm request={request} />
      </Suspense>
    </Sheet>
  );
}
