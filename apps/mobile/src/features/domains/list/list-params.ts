import { toFilterQuery, type DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { DOMAIN_SORTS, type DomainSort } from '@domain-manager/core/domains/domain-sort';
import { DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import {
  applyExpiryWindow,
  MAX_EXPIRY_WINDOW_DAYS,
} from '@domain-manager/core/domains/expiry-window';

const DEFAULT_SORT: DomainSort = 'name';

export interface ExpiryWindow {
  /** When set, `filter.expiresBefore` is derived from it and the current date. Otherwise it is fixed. */
  expiresWithinDays?: number;
}

/** The part of the list's state that its URL holds. */
export interface ListView extends ExpiryWindow {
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
  const dayCount = Number(params.expiresWithinDays);
  const expiresWithinDays =
    Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_EXPIRY_WINDOW_DAYS
      ? dayCount
      : undefined;
  const filter = {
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
  } satisfies Record<keyof DomainFilter, unknown>;
  return {
    sort: DOMAIN_SORTS.find((sort) => sort === params.sort) ?? DEFAULT_SORT,
    openName: readText('domain'),
    expiresWithinDays,
    filter: applyExpiryWindow(filter, expiresWithinDays, new Date()),
  };
}

type FilterView = Pick<ListView, 'filter' | 'expiresWithinDays'>;

/** Omits a derived `expiresBefore`, so the result does not depend on the current date. */
function formatFilterParams({ filter, expiresWithinDays }: FilterView): Record<string, string> {
  if (expiresWithinDays === undefined) return toFilterQuery(filter);
  return {
    ...toFilterQuery({ ...filter, expiresBefore: undefined }),
    expiresWithinDays: String(expiresWithinDays),
  };
}

export function areFilterViewsEqual(left: FilterView, right: FilterView): boolean {
  return JSON.stringify(formatFilterParams(left)) === JSON.stringify(formatFilterParams(right));
}

export function formatListParams(view: ListView): Record<string, string> {
  const { sort, openName } = view;
  return {
    ...formatFilterParams(view),
    ...(sort !== DEFAULT_SORT && { sort }),
    ...(openName !== undefined && { domain: openName }),
  };
}

export function areFiltersEqual(left: DomainFilter, right: DomainFilter): boolean {
  return JSON.stringify(toFilterQuery(left)) === JSON.stringify(toFilterQuery(right));
}
