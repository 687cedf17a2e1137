import { toFilterQuery, type DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { DOMAIN_SORTS, type DomainSort } from '@domain-manager/core/domains/domain-sort';
import { DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';

const DEFAULT_SORT: DomainSort = 'name';

/** The part of the list's state that its URL holds. */
export interface ListView {
  filter: DomainFilter;
  sort: DomainSort;
  /** The domain in the desktop's detail pane. */
  openName?: string;
}

export type RouteParams = Partial<Record<string, string | string[]>>;

/** Ignores malformed values. `domainFilterSchema` would add zod and tr46 to the first load. */
export function parseListParams(params: RouteParams): ListView {
  const readText = (key: string): string | undefined => String(params[key] ?? '') || undefined;
  const readBoolean = (key: string): boolean | undefined =>
    [true, false].find((value) => String(value) === params[key]);
  function readDate(key: string): string | undefined {
    const text = readText(key) ?? '';
    return /^\d{4}-\d\d-\d\d(T.+)?$/.test(text) && !Number.isNaN(Date.parse(text))
      ? text
      : undefined;
  }
  const statuses = DOMAIN_STATUSES.filter((status) =>
    readText('status')?.split(',').includes(status),
  );
  return {
    sort: DOMAIN_SORTS.find((sort) => sort === params.sort) ?? DEFAULT_SORT,
    openName: readText('domain'),
    filter: {
      nameContains: readText('nameContains'),
      tld: readText('tld')?.split(','),
      status: statuses.length > 0 ? statuses : undefined,
      groupId: readText('groupId'),
      portfolioId: readText('portfolioId'),
      expiresAfter: readDate('expiresAfter'),
      expiresBefore: readDate('expiresBefore'),
      autoRenew: readBoolean('autoRenew'),
      forSale: readBoolean('forSale'),
      locked: readBoolean('locked'),
      registrar: readText('registrar'),
      nameserver: readText('nameserver'),
    } satisfies Record<keyof DomainFilter, unknown>,
  };
}

export function formatListParams({ filter, sort, openName }: ListView): Record<string, string> {
  return {
    ...toFilterQuery(filter),
    ...(sort !== DEFAULT_SORT && { sort }),
    ...(openName !== undefined && { domain: openName }),
  };
}

export function areFiltersEqual(left: DomainFilter, right: DomainFilter): boolean {
  return JSON.stringify(toFilterQuery(left)) === JSON.stringify(toFilterQuery(right));
}
