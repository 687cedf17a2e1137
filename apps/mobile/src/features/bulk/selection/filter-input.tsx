import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { filterDomainRows } from '@domain-manager/core/domains/filter-domain-rows';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { ActiveFilterChips } from '@/features/domains/filters/filter-chips';
import { FilterSheet } from '@/features/domains/filters/filter-sheet';
import { useReplica } from '@/features/domains/replica/use-replica';
import { ErrorBanner } from '@/query/query-boundary';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Skeleton } from '@/ui/skeleton';
import { NameSample } from './name-sample';

export function FilterInput({
  filter,
  onChange,
}: {
  filter: DomainFilter;
  onChange: (filter: DomainFilter) => void;
}): ReactNode {
  const { rows, syncQuery } = useReplica();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SearchField
        label="Filter by name"
        value={filter.nameContains ?? ''}
        onChangeText={(nameContains) => onChange({ ...filter, nameContains })}
      />
      <Row wrap>
        <Chip icon={SlidersHorizontal} label="All filters" onPress={() => setIsEditing(true)} />
        <ActiveFilterChips
          filter={filter}
          onChangeFields={(fields) => onChange({ ...filter, ...fields })}
        />
      </Row>
      <ErrorBanner query={syncQuery} />
      {rows && <NameSample names={filterDomainRows(rows, filter).map(({ name }) => name)} />}
      {!rows && syncQuery.isFetching && <Skeleton />}
      {isEditing && (
        <FilterSheet filter={filter} onChange={onChange} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
