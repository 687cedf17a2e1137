import {
  FILTER_ANY,
  FILTER_NONE,
  type DomainFilter,
} from '@domain-manager/core/domains/domain-filter';
import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { DOMAIN_STATUS_LABELS, DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { filterDomainRows } from '@domain-manager/core/domains/filter-domain-rows';
import { toDisplayName } from '@domain-manager/core/names/display-name';

/** A filter field whose options are the values that the rows have. Values are in query string form. */
export interface Facet {
  key: Exclude<keyof DomainFilter, 'nameContains' | 'expiresAfter' | 'expiresBefore'>;
  title: string;
  type: 'list' | 'text' | 'boolean' | 'collection';
  labels?: Partial<Record<string, string>>;
}

export interface FilterOption {
  label: string;
  /** The number of matches with this option alone in its field. Undefined until the replica is complete. */
  count: number | undefined;
  isSelected: boolean;
  /** The filter after the option is pressed. */
  toggledFilter: DomainFilter;
}

type CollectionNames = ReadonlyMap<string | null, string>;

export const FACETS: Facet[] = [
  { key: 'tld', title: 'Extension', type: 'list' },
  {
    key: 'groupId',
    title: 'Group',
    type: 'collection',
    labels: { [FILTER_NONE]: 'No group', [FILTER_ANY]: 'Any group' },
  },
  {
    key: 'portfolioId',
    title: 'Portfolio',
    type: 'collection',
    labels: { [FILTER_NONE]: 'No portfolio', [FILTER_ANY]: 'Any portfolio' },
  },
  { key: 'status', title: 'Status', type: 'list', labels: DOMAIN_STATUS_LABELS },
  {
    key: 'autoRenew',
    title: 'Auto-renew',
    type: 'boolean',
    labels: { true: 'Auto-renew on', false: 'Auto-renew off' },
  },
  {
    key: 'forSale',
    title: 'Sale',
    type: 'boolean',
    labels: { true: 'For sale', false: 'Not for sale' },
  },
  { key: 'locked', title: 'Lock', type: 'boolean', labels: { true: 'Locked', false: 'Unlocked' } },
  {
    key: 'registrar',
    title: 'Registrar',
    type: 'text',
    labels: { [FILTER_NONE]: 'Registered here', [FILTER_ANY]: 'Any other' },
  },
  { key: 'nameserver', title: 'Nameserver', type: 'text' },
];

export function getSelectedValues(facet: Facet, filter: DomainFilter): string[] {
  return [filter[facet.key] ?? []].flat().map(String);
}

export function getValueLabel(
  facet: Facet,
  value: string,
  collectionNames: CollectionNames,
): string {
  if (facet.labels && Object.hasOwn(facet.labels, value)) return facet.labels[value] ?? value;
  if (facet.type === 'collection') return collectionNames.get(value) ?? 'Unknown';
  return facet.key === 'tld' ? `.${toDisplayName(value)}` : value;
}

function toggleValue(facet: Facet, filter: DomainFilter, value: string): DomainFilter {
  const selectedValues = getSelectedValues(facet, filter);
  const isSelected = selectedValues.includes(value);
  if (facet.type === 'list') {
    return {
      ...filter,
      [facet.key]: isSelected
        ? selectedValues.filter((other) => other !== value)
        : [...selectedValues, value],
    };
  }
  const fieldValue = facet.type === 'boolean' ? value === 'true' : value;
  return { ...filter, [facet.key]: isSelected ? undefined : fieldValue };
}

function countValues({ key }: Facet, rows: readonly DomainRow[]): Map<string, number> {
  const counts = new Map<string, number>();
  const addValue = (value: string): void => void counts.set(value, (counts.get(value) ?? 0) + 1);
  for (const row of rows) {
    if (key === 'nameserver') row.nameservers.forEach(addValue);
    else addValue(String(row[key] ?? FILTER_NONE));
  }
  return counts;
}

/** The values of `facet` in `rows`, most frequent first. The order does not depend on the filter. */
export function listFacetValues(facet: Facet, rows: readonly DomainRow[]): string[] {
  if (facet.type === 'boolean') return ['true', 'false'];
  return [...countValues(facet, rows)]
    .sort(
      ([leftValue, leftCount], [rightValue, rightCount]) =>
        rightCount - leftCount || (leftValue < rightValue ? -1 : 1),
    )
    .map(([value]) => value);
}

export function buildFacetOptions(
  facet: Facet,
  values: readonly string[],
  {
    rows,
    filter,
    collectionNames,
  }: {
    rows: readonly DomainRow[] | undefined;
    filter: DomainFilter;
    collectionNames: CollectionNames;
  },
): FilterOption[] {
  const otherFields = {
    ...filter,
    [facet.key]: facet.key === 'status' ? [...DOMAIN_STATUSES] : undefined,
  };
  const counts = rows && countValues(facet, filterDomainRows(rows, otherFields));
  const selectedValues = getSelectedValues(facet, filter);
  return [...new Set([...values, ...selectedValues])].map((value) => ({
    label: getValueLabel(facet, value, collectionNames),
    count: counts && (counts.get(value) ?? 0),
    isSelected: selectedValues.includes(value),
    toggledFilter: toggleValue(facet, filter, value),
  }));
}
