import type { ReactNode } from 'react';
import type { BulkSelection } from '@/features/bulk/open-bulk-update';
import { Button, type ButtonProps } from '@/ui/button';
import { useRenewSelection } from './use-renew-selection';

export function RenewButton({
  selection,
  ...props
}: Omit<ButtonProps, 'onPress'> & { selection: BulkSelection }): ReactNode {
  const renewSelection = useRenewSelection(selection);
  return (
    <Button
      {...props}
      requiresNetwork
      loading={renewSelection.isPending}
      onPress={() => renewSelection.mutate()}
    />
  );
}
