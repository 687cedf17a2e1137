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

/** Selects the renewals, restores and transfers that the user paid for here. */
export function selectOrderedRenewals(scope: ReportScope): RawBuilder<unknown> {
  const isInPortfolio = scope.portfolioId
    ? sql`order_items.name IN (SELECT name FROM domains WHERE ${matchScope(scope)} AND NOT hidden)`
    : sql`true`;
  return sql`(
    SELECT order_items.id, name, kind, created_at AS paid_at, order_items.total_minor AS amount_minor, currency
    FROM order_items JOIN orders ON orders.id = order_id
    WHERE order_items.user_id = ${scope.userId} AND orders.user_id = ${scope.userId}
      AND ${IS_PAID_RENEWAL} AND ${isInPortfolio})`;
}

/** Selects the payments that the user's sales have received and kept, after fees. */
export function selectSaleIncome(scope: ReportScope): RawBuilder<unknown> {
  const isInPortfolio = scope.portfolioId
    ? sql`EXISTS (SELECT FROM domains WHERE domains.id = sales.domain_id AND ${matchScope(scope)})`
    : sql`true`;
  return sql`(
    SELECT sale_id, domain_id, currency, paid_at, amount_minor - sale_payments.fee_minor AS amount_minor,
      sales.created_at AS sold_at, lease_month_count IS NOT NULL AS is_lease,
      sales.status IN ('paid', 'leasing', 'completed') AS is_sold
    FROM sale_payments JOIN sales ON sales.id = sale_id
    WHERE sale_payments.user_id = ${scope.userId} AND sales.user_id = ${scope.userId}
      AND sale_payments.status <> 'reversed' AND ${isInPortfolio})`;
}
