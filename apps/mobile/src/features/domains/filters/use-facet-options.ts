import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { useMemo } from 'react';
import { useCollectionNames } from '@/features/collections/collection-queries';
import { buildFacetOptions, listFacetValues, type Facet, type FilterOption } from './facets';

export interface FilterControlProps {
  /** The replica, from which counts are computed. */
  rows: readonly DomainRow[] | undefined;
  filter: DomainFilter;
  onChange: (filter: DomainFilter) => void;
}

export function useFacetOptions(
  facet: Facet,
  rows: FilterControlProps['rows'],
  filter: DomainFilter,
): FilterOption[] {
  const collectionNames = useCollectionNames();
  const values = useMemo(() => listFacetValues(facet, rows ?? []), [facet, rows]);
  return useMemo(
    () => buildFacetOptions(facet, values, { rows, filter, collectionNames }),
    [facet, values, rows, filter, collectionNames],
  );
}
