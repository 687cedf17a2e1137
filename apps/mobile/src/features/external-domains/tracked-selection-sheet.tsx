import type { ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import {
  useTrackedSelectionQuery,
  type SelectionDialogProps,
  type TrackedSelection,
} from './tracking-queries';

interface TrackedSelectionSheetProps extends SelectionDialogProps {
  title: string;
  children: (trackedSelection: TrackedSelection) => ReactNode;
}

/** A sheet for an action on the selected names that are at other registrars. */
export function TrackedSelectionSheet({
  title,
  selection,
  onClose,
  children,
}: TrackedSelectionSheetProps): ReactNode {
  const query = useTrackedSelectionQuery(selection);
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryBoundary query={query}>
        {(trackedSelection) =>
          trackedSelection.names.length > 0 ? (
            children(trackedSelection)
          ) : (
            <Notice message="None of the selected names is at another registrar." />
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
