import { toFilterConditions, type DomainFilter } from '@domain-manager/core/domains/domain-filter';
import {
  parseDomainSort,
  type DomainSort,
  type DomainSortField,
} from '@domain-manager/core/domains/domain-sort';
import { snakeCase } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../infrastructure/database/database';
import {
  decodeCursor,
  encodeCursor,
  type Page,
  type PageQuery,
} from '../../infrastructure/http/pagination';
import { hideFromPlanner } from '../../infrastructure/database/hide-from-planner';
import { GROUPS, PORTFOLIOS } from './collection-kinds';
import { domainListItemSchema, type DomainListItem } from './domain-schemas';
import { selectMatchingDomains } from './select-matching-domains';

function selectItemColumn(field: string): string {
  const column = snakeCase(field);
  return field.endsWith('At')
    ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${column}`
    : column;
}

const ITEM_COLUMNS = sql.raw(Object.keys(domainListItemSchema.shape).map(selectItemColumn).join());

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
function createCursorCondition(sort: DomainSort, cursor: string): RawBuilder<unknown> {
  const { field, descending } = parseDomainSort(sort);
  const cursorSchema = z.tuple([z.literal(sort), SORT_KEY_SCHEMAS[field].nullable(), z.string()]);
  const [, key, name] = decodeCursor(cursor, cursorSchema);
  if (key === null) return sql`sort_key IS NULL AND name > ${name}`;
  const isAfterKey = descending ? sql`sort_key < ${key}` : sql`sort_key > ${key}`;
  if (field === 'name') return isAfterKey;
  return sql`${isAfterKey} OR sort_key IS NULL OR (sort_key = ${key} AND name > ${name})`;
}

export async function listDomains(
  transaction: Transaction,
  userId: string,
  { sort, limit, cursor, ...filter }: DomainFilter & PageQuery & { sort: DomainSort },
): Promise<Page<DomainListItem>> {
  const { field, descending } = parseDomainSort(sort);
  const direction = descending ? sql`DESC` : sql`ASC`;
  const order =
    field === 'name' ? sql`name ${direction}` : sql`sort_key ${direction} NULLS LAST, name`;
  const matches = selectMatchingDomains(transaction, userId, filter).select([
    'name',
    createSortKey(userId, field).as('sortKey'),
  ]);
  // Page and count share one scan, unless the page is simply a range of the name index.
  const isIndexRange = field === 'name' && toFilterConditions(filter).length === 1;

  // The outer join yields the count even when the page is empty.
  const { rows } = await sql<DomainListItem & { sortKey: unknown; totalCount: number }>`
    WITH matches AS ${isIndexRange ? sql`NOT` : sql``} MATERIALIZED ${matches},
    page AS (
      SELECT * FROM matches WHERE ${cursor ? createCursorCondition(sort, cursor) : true}
      ORDER BY ${order} LIMIT ${limit + 1})
    SELECT * FROM (SELECT count(*) AS total_count FROM matches) AS total
    LEFT JOIN (
      SELECT sort_key, domain.* FROM page, LATERAL (
        SELECT ${ITEM_COLUMNS} FROM domains
        WHERE user_id = ${hideFromPlanner(userId)} AND name = page.name AND NOT hidden LIMIT 1) AS domain
    ) AS items ON true
    ORDER BY ${order}
  `.execute(transaction);

  const items = rows.slice(0, limit).filter(({ id }) => id !== null);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = lastItem ? encodeCursor([sort, lastItem.sortKey, lastItem.name]) : null;
  return { items, totalCount: rows[0]?.totalCount ?? 0, nextCursor };
}
