import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { useTrackedSelectionQuery, type SelectionDialogProps } from './tracking-queries';

export function UntrackDialog({
  selection,
  onClose,
  onUntracked,
}: SelectionDialogProps & { onUntracked: () => void }): ReactNode {
  const query = useTrackedSelectionQuery(selection);
  const untrackNames = useApiMutation({
    mutationFn: () => api.post('/v1/external-domains/untrack', { body: { selection } }),
    invalidates: [['domains']],
    successMessage: ({ removedCount, reservedCount }) =>
      `${formatCount(removedCount, 'name')} removed${reservedCount > 0 ? `. ${formatCount(reservedCount)} kept, because a buyer has paid.` : ''}`,
    onSuccess() {
      onClose();
      onUntracked();
    },
  });
  return (
    <ConfirmDialog
      destructive
      title="Stop tracking?"
      confirmLabel="Stop tracking"
      loading={untrackNames.isPending}
      disabled={!query.data}
      onConfirm={() => untrackNames.mutate()}
      onClose={onClose}
    >
      <QueryBoundary query={query} skeleton={<Skeleton rowCount={1} />}>
        {({ names }) => (
          <Text color="secondary">
            {formatCount(
              names.length,
              'name at another registrar leaves',
              'names at other registrars leave',
            )}{' '}
            your list, with any notes, costs and listings. Nothing changes at the registrar, and
            names registered here stay.
          </Text>
        )}
      </QueryBoundary>
    </ConfirmDialog>
  );
}
