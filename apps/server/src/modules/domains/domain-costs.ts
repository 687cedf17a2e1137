import type { Money } from '@domain-manager/core/money/currency';
import {
  calculateLifetimeCost,
  type CostComponents,
} from '@domain-manager/core/reports/domain-cost';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import { hideFromPlanner } from '../../infrastructure/database/hide-from-planner';
import type { Domain } from './domain';

/** Matches the `order_items` that paid for keeping a name. A refunded item is not `delivered`. */
export const IS_PAID_RENEWAL = sql<boolean>`
  order_items.status = 'delivered' AND order_items.kind IN ('renew', 'restore', 'transfer')`;

const WITHIN_OWNERSHIP = sql`
  BETWEEN coalesce(domains.acquired_at, '-infinity') AND coalesce(domains.left_at, 'infinity')`;

/**
 * Sums the paid renewals of a row of `domains`: those ordered, and those billed during a sale. Both
 * are matched by name and period of ownership, which can span several rows. The collation is that
 * of the index on `order_items`.
 */
export const ORDERED_RENEWALS_MINOR = sql<number>`
  ((SELECT coalesce(sum(order_items.total_minor), 0)::bigint FROM order_items
    WHERE order_items.user_id = domains.user_id AND order_items.name = domains.name COLLATE "default"
      AND ${IS_PAID_RENEWAL}
      AND (SELECT created_at ${WITHIN_OWNERSHIP} FROM orders WHERE orders.id = order_items.order_id)
  ) + (SELECT coalesce(sum(flow.amount_minor), 0)::bigint FROM sale_cash_flows AS flow
    WHERE flow.user_id = domains.user_id AND flow.name = domains.name AND flow.kind = 'renew'
      AND flow.paid_at ${WITHIN_OWNERSHIP}))`;

/** Returns the columns that ORDERED_RENEWALS_MINOR reads, for rows that are already in memory. */
export function createOwnershipRelation(
  userId: string,
  domains: readonly Domain[],
): RawBuilder<unknown> {
  const createArray = (
    getValue: (domain: Domain) => string | number | undefined,
  ): RawBuilder<unknown> => sql`string_to_array(${domains.map(getValue).join()}, ',', '')`;
  return sql`(
    SELECT ${hideFromPlanner(userId)} AS user_id, name COLLATE "C" AS name,
      to_timestamp(acquired_ms::float8 / 1000) AS acquired_at, to_timestamp(left_ms::float8 / 1000) AS left_at
    FROM unnest(
      ${createArray(({ name }) => name)},
      ${createArray(({ acquiredAt }) => acquiredAt?.getTime())},
      ${createArray(({ leftAt }) => leftAt?.getTime())}) AS source(name, acquired_ms, left_ms))`;
}

/** Selects the CostComponents of a row of `domains`. */
export const COST_COMPONENT_COLUMNS = sql`
  domains.acquisition_currency, domains.acquisition_price_minor, domains.external_renewals_minor,
  ${ORDERED_RENEWALS_MINOR} AS ordered_renewals_minor`;

/** Returns lifetime costs by domain id. Listings, inquiries and reports all use this definition. */
export async function readLifetimeCosts(
  transaction: Transaction,
  domainIds: readonly string[],
): Promise<Map<string, Money[]>> {
  const { rows } = await sql<CostComponents & { id: string }>`
    SELECT id, ${COST_COMPONENT_COLUMNS} FROM domains WHERE id = ANY(${domainIds}::uuid[])
  `.execute(transaction);
  return new Map(rows.map((row) => [row.id, calculateLifetimeCost(row)]));
}
