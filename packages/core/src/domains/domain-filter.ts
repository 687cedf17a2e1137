import { extractHost } from '../names/extract-host';
import type { DomainRow } from './domain-row';
import { CURRENT_DOMAIN_STATUSES, type DomainStatus } from './domain-status';

/** As `groupId`, `portfolioId` or `registrar`, selects the rows in which that field is null. */
export const FILTER_NONE = 'none';
/** As `groupId`, `portfolioId` or `registrar`, selects the rows in which that field is set. */
export const FILTER_ANY = 'any';

export interface DomainFilter {
  nameContains?: string;
  tld?: string[];
  status?: DomainStatus[];
  groupId?: string;
  portfolioId?: string;
  /** An inclusive bound: a timestamp, or a date that stands for the whole UTC day. */
  expiresAfter?: string;
  expiresBefore?: string;
  autoRenew?: boolean;
  forSale?: boolean;
  locked?: boolean;
  registrar?: string;
  nameserver?: string;
}

/** The server compiles conditions to SQL, and the app evaluates them on the replica. */
export type FilterCondition =
  | { operator: 'nameContains'; value: string }
  | { operator: 'hasNameserver'; value: string }
  | { operator: 'equals'; field: keyof DomainRow; value: string | boolean }
  | { operator: 'isNull'; field: keyof DomainRow; value: boolean }
  | { operator: 'oneOf'; field: 'tld' | 'status'; value: readonly string[] }
  | { operator: 'atLeast' | 'atMost'; field: 'expiresAt'; value: string };

function normalizeSearchText(text: string): string {
  const host = text.includes('/') ? extractHost(text) : text.trim();
  return host
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('\0', '')
    .replace(/^www\.(?=[^.]+\.)/, '');
}

function createNullableCondition(field: keyof DomainRow, value: string): FilterCondition {
  return value === FILTER_NONE || value === FILTER_ANY
    ? { operator: 'isNull', field, value: value === FILTER_NONE }
    : { operator: 'equals', field, value };
}

function createExpiryCondition(operator: 'atLeast' | 'atMost', bound: string): FilterCondition {
  const timeOfDay = operator === 'atLeast' ? '00:00:00.000' : '23:59:59.999';
  const value = bound.includes('T') ? new Date(bound).toISOString() : `${bound}T${timeOfDay}Z`;
  return { operator, field: 'expiresAt', value };
}

type FilterValues = Required<DomainFilter>;

const FILTER_FIELDS: {
  [Key in keyof FilterValues]: (value: FilterValues[Key]) => FilterCondition;
} = {
  tld: (value) => ({ operator: 'oneOf', field: 'tld', value }),
  groupId: (value) => createNullableCondition('groupId', value),
  portfolioId: (value) => createNullableCondition('portfolioId', value),
  registrar: (value) => createNullableCondition('registrar', value),
  expiresAfter: (value) => createExpiryCondition('atLeast', value),
  expiresBefore: (value) => createExpiryCondition('atMost', value),
  autoRenew: (value) => ({ operator: 'equals', field: 'autoRenew', value }),
  forSale: (value) => ({ operator: 'equals', field: 'forSale', value }),
  locked: (value) => ({ operator: 'equals', field: 'locked', value }),
  nameserver: (value) => ({ operator: 'hasNameserver', value: value.trim().toLowerCase() }),
  nameContains: (value) => ({ operator: 'nameContains', value: normalizeSearchText(value) }),
  status: (value) => ({ operator: 'oneOf', field: 'status', value }),
};

const DOMAIN_FILTER_KEYS = Object.keys(FILTER_FIELDS) as (keyof DomainFilter)[];

function createConditions<Key extends keyof FilterValues>(
  key: Key,
  value: FilterValues[Key] | undefined,
): FilterCondition[] {
  if (value === undefined || value === '') return [];
  return Array.isArray(value) && value.length === 0 ? [] : [FILTER_FIELDS[key](value)];
}

/** Returns the conditions that a row must all meet. An empty string or array is no condition. */
export function toFilterConditions(filter: DomainFilter): FilterCondition[] {
  const status = filter.status?.length ? filter.status : [...CURRENT_DOMAIN_STATUSES];
  const values = { ...filter, status };
  return DOMAIN_FILTER_KEYS.flatMap((key) => createConditions(key, values[key]));
}

/** Serializes a filter as the query parameters of `GET /v1/domains`. */
export function toFilterQuery(filter: DomainFilter): Partial<Record<keyof DomainFilter, string>> {
  const entries = DOMAIN_FILTER_KEYS.map((key) => [key, String(filter[key] ?? '')] as const);
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}
