import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { sql, type RawBuilder } from 'kysely';
import { IS_PAID_RENEWAL } from '../domains/domain-costs';
import { matchScope } from './report-conditions';
import type { ReportScope } from './report-schemas';

/**
 * Selects one row per period in which the user owned a name. A hidden row counts only if the name
 * left and was acquired again; after a transfer in or a reversed sale, its successor represents it.
 */
export function selectAcquisitions(scope: ReportScope): RawBuilder<unknown> {
  const columns = sql`
    domains.id, domains.name, domains.acquired_at AS paid_at, domains.left_at,
    domains.acquisition_price_minor AS amount_minor,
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

/** Selects the payments that the user's sales have received and kept, after fees. */
export function selectSaleIncome(scope: ReportScope): RawBuilder<unknown> {
  return sql`(
    SELECT sale_id, domain_id, currency, paid_at, amount_minor - payment.fee_minor AS amount_minor,
      sales.created_at AS sold_at, lease_month_count IS NOT NULL AS is_lease,
      sales.status IN ('paid', 'leasing', 'completed') AS is_sold
    FROM sales, LATERAL (
      SELECT * FROM sale_payments
      WHERE user_id = sales.user_id AND sale_id = sales.id AND status <> 'reversed' OFFSET 0) AS payment
    WHERE sales.user_id = ${scope.userId} AND ${matchPortfolio(scope, sql`id = sales.domain_id`)})`;
}
