import type { BulkSelection } from '@/features/bulk/open-bulk-update';
import { useListState } from './list-store';

export function useSelection(matchCount: number): {
  selection: BulkSelection;
  selectedCount: number;
} {
  const filter = useListState((state) => (state.isAllSelected ? state.filter : undefined));
  const selectedNames = useListState((state) => state.selectedNames);
  return filter
    ? { selection: { filter }, selectedCount: matchCount }
    : { selection: { names: [...selectedNames] }, selectedCount: selectedNames.size };
}
