import type { ReactNode } from 'react';
import { useSelectionActions } from '@/features/bulk/use-selection-actions';
import { deferComponent } from '@/features/navigation/defer-component';
import { Menu } from '@/ui/menu';
import { useListActions } from './list-store';
import { useSelection } from './use-selection';

const SelectionDialog = deferComponent('SelectionDialog');

/** The less common actions for the selection. */
export function SelectionMenu({ matchCount }: { matchCount: number }): ReactNode {
  const { selection, selectedCount } = useSelection(matchCount);
  const { clearSelection } = useListActions();
  const { items, dialogProps } = useSelectionActions(selection, selectedCount);
  if (selectedCount === 0) return null;
  return (
    <>
      <Menu label="More actions for the selection" items={items} />
      {dialogProps && <SelectionDialog {...dialogProps} onUntracked={clearSelection} />}
    </>
  );
}
