import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { filterDomainRows } from '@domain-manager/core/domains/filter-domain-rows';
import { parseNameList, type NameListResult } from '@domain-manager/core/names/parse-name-list';
import { useReplica } from '@/features/domains/replica/use-replica';
import type { BulkSelection } from '../open-bulk-update';

/** The input of every source, so that switching between them loses nothing. */
export interface SelectionDraft {
  source: 'selected' | 'list' | 'filter';
  selectedNames: string[];
  text: string;
  /** Replaces `text` while it is set. */
  file?: { name: string; list: NameListResult };
  filter: DomainFilter;
}

export interface ResolvedSelection {
  selection: BulkSelection;
  /** Undefined for a filter until the replica has loaded. */
  domainCount: number | undefined;
  list: NameListResult;
}

export function createSelectionDraft(selection: BulkSelection | undefined): SelectionDraft {
  const draft: SelectionDraft = { source: 'list', selectedNames: [], text: '', filter: {} };
  if (!selection) return draft;
  return 'names' in selection
    ? { ...draft, source: 'selected', selectedNames: selection.names }
    : { ...draft, source: 'filter', filter: selection.filter };
}

export function useResolvedSelection({
  source,
  selectedNames,
  text,
  file,
  filter,
}: SelectionDraft): ResolvedSelection {
  const { rows } = useReplica({ isSyncEnabled: source === 'filter' });
  const list = file?.list ?? parseNameList(text);
  if (source === 'filter') {
    return {
      list,
      selection: { filter },
      domainCount: rows && filterDomainRows(rows, filter).length,
    };
  }
  const listedNames = list.ok ? list.names : [];
  const names = source === 'selected' ? selectedNames : listedNames;
  return { list, selection: { names }, domainCount: names.length };
}
