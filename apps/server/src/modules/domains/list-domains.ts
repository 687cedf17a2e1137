import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import {
  parseDomainSort,
  type DomainSort,
  type DomainSortField,
} from '@domain-manager/core/domains/domain-sort';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../infrastructure/database/database';
import {
  decodeCursor,
  encodeCursor,
  type Page,
  type PageQuery,
} from '../../infrastructure/http/pagination';
import { GROUPS, PORTFOLIOS } from './collection-kinds';
import { domainSummarySchema, type DomainSummary } from './domain-schemas';
import { selectMatchingDomains } from './select-matching-domains';

const SUMMARY_FIELDS = domainSummarySchema.keyof().options;

const SORT_KEY_SCHEMAS: Record<DomainSortField, z.ZodType> = {
  name: z.string(),
  tld: z.string(),
  status: z.string(),
  registrar: z.string(),
  expiresAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  autoRenew: z.boolean(),
  locked: z.boolean(),
  priceMinor: z.int(),
  groupId: z.int32(),
  portfolioId: z.int32(),
};

function createSortKey(userId: string, field: DomainSortField): RawBuilder<unknown> {
  const kind = [GROUPS, PORTFOLIOS].find((candidate) => candidate.field === field);
  if (!kind) return sql.ref(field);
  return sql`array_position(
    ARRAY(SELECT id FROM ${sql.table(kind.table)} WHERE user_id = ${userId} ORDER BY lower(name)),
    ${sql.ref(field)})`;
}

/** Selects the rows after the cursor. Nulls come last, and ties are in ascending name order. */
function createCursorCondition(
  sortKey: RawBuilder<unknown>,
  sort: DomainSort,
  cursor: string,
): RawBuilder<boolean> {
  const { field, descending } = parseDomainSort(sort);
  const cursorSchema = z.tuple([z.literal(sort), SORT_KEY_SCHEMAS[field].nullable(), z.string()]);
  const [, key, name] = decodeCursor(cursor, cursorSchema);
  if (key === null) return sql`(${sortKey} IS NULL AND name > ${name})`;
  const isAfterKey = descending
    ? sql<boolean>`${sortKey} < ${key}`
    : sql<boolean>`${sortKey} > ${key}`;
  if (field === 'name') return isAfterKey;
  return sql`(${isAfterKey} OR ${sortKey} IS NULL OR (${sortKey} = ${key} AND name > ${name}))`;
}

export async function listDomains(
  transaction: Transaction,
  userId: string,
  { sort, limit, cursor, ...filter }: DomainFilter & PageQuery & { sort: DomainSort },
): Promise<Page<DomainSummary>> {
  const { field, descending } = parseDomainSort(sort);
  const direction = descending ? 'desc' : 'asc';
  const sortKey = createSortKey(userId, field);
  const matches = selectMatchingDomains(transaction, userId, filter);

  let query = matches.select(SUMMARY_FIELDS).select(sortKey.as('sortKey'));
  if (cursor) query = query.where(createCursorCondition(sortKey, sort, cursor));
  query =
    field === 'name'
      ? query.orderBy('name', direction)
      : query.orderBy(sortKey, (order) => order[direction]().nullsLast()).orderBy('name');
  const rows = await query.limit(limit + 1).execute();

  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  if (!cursor && !lastItem) return { items, totalCount: items.length, nextCursor: null };
  const { totalCount } = await matches
    .select((builder) => builder.fn.countAll<number>().as('totalCount'))
    .executeTakeFirstOrThrow();
  const nextCursor = lastItem ? encodeCursor([sort, lastItem.sortKey, lastItem.name]) : null;
  return { items, totalCount, nextCursor };
}
