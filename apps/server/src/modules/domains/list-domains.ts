import {
  toFilterConditions,
  type FilterCondition,
  type DomainFilter,
} from '@domain-manager/core/domains/domain-filter';
import {
  parseDomainSort,
  type DomainSort,
  type DomainSortField,
} from '@domain-manager/core/domains/domain-sort';
import { snakeCase } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { createCachedPlanPlugin } from '../../infrastructure/database/cached-plan';
import type { Database, Transaction } from '../../infrastructure/database/database';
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

type ListQuery = DomainFilter & PageQuery & { sort: DomainSort };

interface PageRow {
  totalCount: number;
  items: (DomainListItem & { sort_key: unknown })[] | null;
}

function selectItemColumn(field: string): string {
  const column = snakeCase(field);
  const value = field.endsWith('At')
    ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
  return `${value} AS "${field}"`;
}

const ITEM_COLUMNS = sql.raw(Object.keys(domainListItemSchema.shape).map(selectItemColumn).join());

/** The query's text varies with the filter and `limit`. */
const CACHED_LIST_PLAN = createCachedPlanPlugin();

const SORT_KEY_SCHEMAS: Record<DomainSortField, z.ZodType> = {
  name: z.string(),
  tld: z.string(),
  status: z.string(),
  registrar: z.string(),
  expiresAt: z.iso.datetime({ offset: true }),
  updatedAt: z.iso.datetime({ offset: true }),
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

/** Tells whether the index `domains_listed_name` holds the columns that `condition` reads. */
function isInNameIndex(condition: FilterCondition): boolean {
  return (
    condition.operator === 'nameContains' || ('field' in condition && condition.field === 'status')
  );
}

/** Selects one row. Its `items` has more than `limit` elements if another page follows. */
function selectPage(
  builder: Transaction,
  userId: string,
  { sort, limit, cursor, ...filter }: ListQuery,
): RawBuilder<PageRow> {
  const { field, descending } = parseDomainSort(sort);
  const direction = descending ? sql`DESC` : sql`ASC`;
  const order =
    field === 'name' ? sql`name ${direction}` : sql`sort_key ${direction} NULLS LAST, name`;
  const matches = selectMatchingDomains(builder, hideFromPlanner(userId), filter).select([
    'name',
    createSortKey(userId, field).as('sortKey'),
  ]);
  const isAfterCursor = cursor ? createCursorCondition(sort, cursor) : sql`true`;
  const conditions = toFilterConditions(filter);
  const isIndexRange = field === 'name' && conditions.every(isInNameIndex);
  // Either way the matches are read once: kept in memory, or as the ranges before, of and after the page.
  const totalCount = isIndexRange
    ? sql`(SELECT count(*) FROM matches WHERE NOT (${isAfterCursor})) + (SELECT count(*) FROM page)
        + (SELECT count(*) FROM matches WHERE name ${descending ? sql`<` : sql`>`}
            (SELECT name FROM page ORDER BY ${order} OFFSET ${sql.lit(limit)}))`
    : sql`(SELECT count(*) FROM matches)`;
  const query = sql<PageRow>`
    WITH matches AS ${isIndexRange ? sql`NOT` : sql``} MATERIALIZED ${matches},
    page AS (
      SELECT * FROM matches WHERE ${isAfterCursor} ORDER BY ${order} LIMIT ${sql.lit(limit + 1)})
    SELECT ${totalCount} AS total_count, json_agg(item ORDER BY ${order}) AS items
    FROM (
      SELECT sort_key, domain.* FROM page, LATERAL (
        SELECT ${ITEM_COLUMNS} FROM domains
        WHERE user_id = ${hideFromPlanner(userId)} AND name = page.name AND NOT hidden LIMIT 1) AS domain
    ) AS item
  `;
  // The best plan for a range of dates or prices depends on its bounds.
  const isPlanShared =
    !cursor &&
    sort === 'name' &&
    !conditions.some(({ operator }) => operator === 'atLeast' || operator === 'atMost');
  return isPlanShared ? query.withPlugin(CACHED_LIST_PLAN) : query;
}

export async function listDomains(
  database: Database,
  userId: string,
  query: ListQuery,
): Promise<Page<DomainListItem>> {
  const { sort, limit } = query;
  const [row] = await database.queryAsUser(userId, (builder) => selectPage(builder, userId, query));
  const items = row?.items ?? [];
  const lastItem = items.length > limit ? items[limit - 1] : undefined;
  const nextCursor = lastItem ? encodeCursor([sort, lastItem.sort_key, lastItem.name]) : null;
  return { items: items.slice(0, limit), totalCount: row?.totalCount ?? 0, nextCursor };
}
