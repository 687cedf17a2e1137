import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { applyExpiryWindow } from '@domain-manager/core/domains/expiry-window';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { areFiltersEqual, type ExpiryWindow, type ListView } from './list-params';

interface Selection {
  /** True while a phone shows checkboxes. */
  isSelecting: boolean;
  /** The selection is the filter itself, which the server resolves. */
  isAllSelected: boolean;
  /** Survives a change of filter, so that a selection can be built from several searches. */
  selectedNames: ReadonlySet<string>;
  /** The start of a shift-click range. */
  anchorName: string | undefined;
}

interface ListActions {
  /** A change of `filter.expiresBefore` clears `expiresWithinDays`, unless `view` sets it. */
  updateView(view: Partial<ListView>): void;
  updateFilter(fields: DomainFilter, expiryWindow?: ExpiryWindow): void;
  /** Recomputes a derived `expiresBefore`, unless the filter is the selection. */
  refreshExpiryBound(): void;
  setActiveName(name: string | undefined): void;
  startSelecting(): void;
  /** With `isRange`, gives every row of `rows` from the anchor to `name` the new state of `name`. */
  toggleRow(name: string, rows: readonly DomainRow[], isRange?: boolean): void;
  selectAll(): void;
  clearSelection(): void;
}

export type ListState = ListView &
  Selection & {
    /** The keyboard cursor. */
    activeName: string | undefined;
    actions: ListActions;
  };

const EMPTY_SELECTION: Selection = {
  isSelecting: false,
  isAllSelected: false,
  selectedNames: new Set(),
  anchorName: undefined,
};

function getRangeNames(
  rows: readonly DomainRow[],
  anchorName: string | undefined,
  name: string,
): string[] {
  const indexes = [anchorName, name].map((endName) =>
    rows.findIndex((row) => row.name === endName),
  );
  if (indexes.includes(-1)) return [name];
  return rows.slice(Math.min(...indexes), Math.max(...indexes) + 1).map((row) => row.name);
}

export function createListStore(initialView: ListView): StoreApi<ListState> {
  return createStore<ListState>((set, get) => ({
    ...initialView,
    ...EMPTY_SELECTION,
    activeName: initialView.openName,
    actions: {
      updateView(view) {
        const state = get();
        const filter = applyExpiryWindow(
          view.filter ?? state.filter,
          view.expiresWithinDays,
          new Date(),
        );
        set({
          ...(filter.expiresBefore !== state.filter.expiresBefore && {
            expiresWithinDays: undefined,
          }),
          ...view,
          filter,
          isAllSelected: state.isAllSelected && areFiltersEqual(state.filter, filter),
        });
      },
      updateFilter: (fields, expiryWindow) =>
        get().actions.updateView({ filter: { ...get().filter, ...fields }, ...expiryWindow }),
      refreshExpiryBound() {
        const state = get();
        const filter = applyExpiryWindow(state.filter, state.expiresWithinDays, new Date());
        if (!state.isAllSelected && !areFiltersEqual(state.filter, filter)) set({ filter });
      },
      setActiveName: (activeName) => set({ activeName }),
      startSelecting: () => set({ isSelecting: true }),
      toggleRow(name, rows, isRange = false) {
        const state = get();
        const selectedNames = new Set(
          state.isAllSelected ? rows.map((row) => row.name) : state.selectedNames,
        );
        const operation = selectedNames.has(name) ? 'delete' : 'add';
        for (const rowName of isRange ? getRangeNames(rows, state.anchorName, name) : [name])
          selectedNames[operation](rowName);
        set({ selectedNames, isSelecting: true, isAllSelected: false, anchorName: name });
      },
      selectAll: () => set({ ...EMPTY_SELECTION, isSelecting: true, isAllSelected: true }),
      clearSelection: () => set(EMPTY_SELECTION),
    },
  }));
}

export function isRowSelected(state: ListState, name: string): boolean {
  return state.isAllSelected || state.selectedNames.has(name);
}

export const ListStoreContext = createContext<StoreApi<ListState> | null>(null);

export function useListStore(): StoreApi<ListState> {
  const store = use(ListStoreContext);
  if (!store) throw new Error('useListStore was called outside ListStoreContext');
  return store;
}

export function useListState<Value>(selector: (state: ListState) => Value): Value {
  return useStore(useListStore(), selector);
}

export function useListActions(): ListActions {
  return useListState((state) => state.actions);
}
