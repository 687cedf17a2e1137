import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { sql, type RawBuilder } from 'kysely';
import { hideFromPlanner } from '../../infrastructure/database/hide-from-planner';
import { IS_PAID_RENEWAL } from '../domains/domain-costs';
import { matchScope } from './report-conditions';
import type { ReportScope } from './report-schemas';

/**
 * Selects the ids of the rows of `domains` whose purchase was paid here: the row that a sale
 * delivered, and any successor that continues its period of ownership.
 */
function selectMarketPurchaseIds(userId: string): RawBuilder<unknown> {
  return sql`(
    SELECT owned.id
    FROM (
      SELECT DISTINCT domain_id, name FROM sale_cash_flows
      WHERE user_id = ${userId} AND direction = 'expense' AND kind <> 'renew') AS purchase,
    LATERAL (SELECT left_at FROM domains WHERE id = purchase.domain_id OFFSET 0) AS delivered,
    LATERAL (
      SELECT id, acquired_at, left_at FROM domains
      WHERE name = purchase.name AND user_id = ${hideFromPlanner(userId)} OFFSET 0) AS owned
    WHERE owned.id = purchase.domain_id
      OR (owned.acquired_at < delivered.left_at AND coalesce(owned.left_at, 'infinity') > delivered.left_at))`;
}

/**
 * Selects one row per period in which the user owned a name. A hidden row counts only if the name
 * left and was acquired again; after a transfer in or a reversed sale, its successor represents it.
 * A marketplace purchase has no amount here, because `selectMarketExpenses` has its payments.
 */
export function selectAcquisitions(scope: ReportScope): RawBuilder<unknown> {
  const columns = sql`
    domains.id, domains.name, domains.acquired_at AS paid_at, domains.left_at,
    CASE WHEN domains.id NOT IN ${selectMarketPurchaseIds(scope.userId)}
      THEN domains.acquisition_price_minor END AS amount_minor,
    coalesce(domains.acquisition_currency, ${sql.lit(DEFAULT_CURRENCY)}) AS currency`;
  return sql`(
    SELECT ${columns} FROM domains WHERE ${matchScope(scope)} AND NOT hidden
    UNION ALL
    SELECT ${columns} FROM domains
    WHERE ${matchScope(scope)} AND hidden AND id = ANY(ARRAY(
      SELECT predecessor_id FROM domains AS successor
      WHERE user_id = ${scope.userId} AND predecessor_id IS NOT NULL
        AND coalesce(acquired_at, 'infinity') >= (SELECT left_at FROM domains WHERE id = successor.predecessor_id))))`;
}

/** Looks up the one row of `domains` that satisfies `key`, for each row of the outer query. */
function matchPortfolio(scope: ReportScope, key: RawBuilder<unknown>): RawBuilder<unknown> {
  return scope.portfolioId
    ? sql`(SELECT ${matchScope(scope)} FROM domains WHERE ${key})`
    : sql`true`;
}

/** Selects the renewals, restores and transfers that the user paid for here. */
export function selectOrderedRenewals(scope: ReportScope): RawBuilder<unknown> {
  const domainKey = sql`user_id = order_items.user_id AND name = order_items.name AND NOT hidden`;
  return sql`(
    SELECT item.id, name, kind, created_at AS paid_at, item.total_minor AS amount_minor, currency
    FROM orders, LATERAL (
      SELECT id, name, kind, total_minor FROM order_items
      WHERE order_id = orders.id AND ${IS_PAID_RENEWAL} AND ${matchPortfolio(scope, domainKey)}
      OFFSET 0) AS item
    WHERE orders.user_id = ${scope.userId})`;
}

/** Selects the user's payments to sellers, their reversals, and renewals billed during a sale. */
export function selectMarketExpenses(scope: ReportScope): RawBuilder<unknown> {
  return sql`(
    SELECT id, name, kind, paid_at, amount_minor, currency FROM sale_cash_flows AS flow
    WHERE user_id = ${scope.userId} AND direction = 'expense'
      AND ${matchPortfolio(scope, sql`id = flow.domain_id`)})`;
}

/** Selects the payments that the user's sales have received, and their reversals, after fees. */
export function selectSaleIncome(scope: ReportScope): RawBuilder<unknown> {
  return sql`(
    SELECT sale_id, domain_id, currency, paid_at, amount_minor AS gross_minor,
      amount_minor - fee_minor AS amount_minor, sale.*
    FROM sale_cash_flows AS flow, LATERAL (
      SELECT created_at AS sold_at, lease_month_count IS NOT NULL AS is_lease,
        status IN ('paid', 'leasing', 'completed') AS is_sold
      FROM sales WHERE id = flow.sale_id OFFSET 0) AS sale
    WHERE user_id = ${scope.userId} AND direction = 'income'
      AND ${matchPortfolio(scope, sql`id = flow.domain_id`)})`;
}
