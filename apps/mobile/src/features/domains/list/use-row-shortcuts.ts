import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { useKeyboardShortcuts } from '@/platform/use-keyboard-shortcuts';
import { isRowSelected, useListStore } from './list-store';
import type { RowHandlers } from './phone-row';

export function useRowShortcuts(
  rows: readonly DomainRow[],
  handlers: RowHandlers,
  revealRow: (index: number) => void,
): void {
  const store = useListStore();

  /** The detail pane, if open, follows the cursor. */
  function moveCursor(offset: number): void {
    const { activeName, openName, actions } = store.getState();
    const activeIndex = rows.findIndex((row) => row.name === activeName);
    const index = Math.max(0, Math.min(activeIndex + offset, rows.length - 1));
    const name = rows[index]?.name;
    if (name === undefined) return;
    actions.setActiveName(name);
    if (openName !== undefined) handlers.openRow(name);
    revealRow(index);
  }

  function callWithActiveName(callback: (name: string) => void): void {
    const { activeName } = store.getState();
    if (activeName !== undefined && rows.some((row) => row.name === activeName))
      callback(activeName);
  }

  function selectRow(name: string): void {
    if (!isRowSelected(store.getState(), name)) handlers.toggleRow(name);
  }

  function extendSelection(offset: number): void {
    callWithActiveName(selectRow);
    moveCursor(offset);
    callWithActiveName(selectRow);
  }

  useKeyboardShortcuts({
    ArrowDown: () => moveCursor(1),
    ArrowUp: () => moveCursor(-1),
    j: () => moveCursor(1),
    k: () => moveCursor(-1),
    Home: () => moveCursor(-Infinity),
    End: () => moveCursor(Infinity),
    'Shift+ArrowDown': () => extendSelection(1),
    'Shift+ArrowUp': () => extendSelection(-1),
    Enter: () => callWithActiveName(handlers.openRow),
    ' ': () => callWithActiveName(handlers.toggleRow),
    x: () => callWithActiveName(handlers.toggleRow),
    'Mod+a': () => store.getState().actions.selectAll(),
    Escape() {
      const { openName, actions } = store.getState();
      if (openName === undefined) actions.clearSelection();
      else actions.updateView({ openName: undefined });
    },
  });
}
