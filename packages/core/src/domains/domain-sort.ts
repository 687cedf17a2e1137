import type { DomainRow } from './domain-row';

export const DOMAIN_SORT_FIELDS = [
  'name',
  'tld',
  'status',
  'expiresAt',
  'updatedAt',
  'autoRenew',
  'locked',
  'priceMinor',
  'registrar',
  'groupId',
  'portfolioId',
] as const;

export type DomainSortField = (typeof DOMAIN_SORT_FIELDS)[number];
export type DomainSort = DomainSortField | `-${DomainSortField}`;

export const DOMAIN_SORTS = DOMAIN_SORT_FIELDS.flatMap((field): DomainSort[] => [
  field,
  `-${field}`,
]);

export function parseDomainSort(sort: DomainSort): { field: DomainSortField; descending: boolean } {
  return { field: sort.replace(/^-/, '') as DomainSortField, descending: sort.startsWith('-') };
}

/**
 * Sorts as `GET /v1/domains` does: nulls last in both directions, ties by ascending name.
 * `groupId` and `portfolioId` sort by their index in `collectionIds`, which lists the groups and
 * portfolios in the API's order.
 */
export function sortDomainRows(
  rows: readonly DomainRow[],
  sort: DomainSort,
  collectionIds: readonly string[] = [],
): DomainRow[] {
  const { field, descending } = parseDomainSort(sort);
  const direction = descending ? -1 : 1;
  const indexById = new Map<string | null, number>(collectionIds.map((id, index) => [id, index]));
  const getKey: (row: DomainRow) => string | number | boolean | null =
    field === 'groupId' || field === 'portfolioId'
      ? (row) => indexById.get(row[field]) ?? null
      : (row) => row[field];

  return [...rows].sort((left, right) => {
    const leftKey = getKey(left);
    const rightKey = getKey(right);
    if (leftKey === rightKey) return left.name < right.name ? -1 : 1;
    if (leftKey === null) return 1;
    if (rightKey === null) return -1;
    return leftKey < rightKey ? -direction : direction;
  });
}
