import type { ReactNode } from 'react';
import { useProofRequestStore } from '@/api/proof-request';
import { deferComponent } from '@/features/navigation/defer-component';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const ReauthenticationForm = deferComponent('ReauthenticationForm');

/** The one prompt for every protected action. `requestProof` opens it. */
export function ReauthenticationSheet(): ReactNode {
  const request = useProofRequestStore((state) => state.request);
  if (!request) return null;
  return (
    <Sheet title="Confirm it's you" onClose={request.cancel}>
      <Text color="secondary">{request.description}</Text>
      <ReauthenticationForm request={request} />
    </Sheet>
  );
}
