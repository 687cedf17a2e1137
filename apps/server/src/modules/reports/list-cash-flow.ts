import {
  calculateLifetimeCost,
  getComparableCost,
  type CostComponents,
} from '@domain-manager/core/reports/domain-cost';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import { fetchPage, type Page, type PageQuery } from '../../infrastructure/http/pagination';
import { COST_COMPONENT_COLUMNS } from '../domains/domain-costs';
import {
  selectAcquisitions,
  selectMarketExpenses,
  selectOrderedRenewals,
  selectSaleIncome,
} from './cash-flow-relations';
import { matchCurrency, matchPeriod } from './report-conditions';
import type { Expense, PeriodQuery, SaleProfit } from './report-schemas';

export function listExpenses(
  transaction: Transaction,
  userId: string,
  query: PeriodQuery & PageQuery,
): Promise<Page<Expense>> {
  const scope = { userId, portfolioId: query.portfolioId };
  const expenses = sql<Expense>`(
    SELECT * FROM (
      SELECT id, name, 'purchase' AS kind, paid_at, amount_minor, currency
      FROM ${selectAcquisitions(scope)} AS acquisitions WHERE amount_minor > 0
      UNION ALL ${selectMarketExpenses(scope)}
      UNION ALL ${selectOrderedRenewals(scope)}) AS expenses
    WHERE ${matchPeriod('paid_at', query)} AND ${matchCurrency(query)})`;
  return fetchPage(
    transaction,
    transaction
      .selectFrom(expenses.as('expenses'))
      .selectAll()
      .orderBy('paidAt', 'desc')
      .orderBy('id'),
    query,
  );
}

type SaleRow = Omit<SaleProfit, 'lifetimeCost' | 'profitMinor'> &
  CostComponents & { incomeMinor: number };

/**
 * Lists the sales whose payments and reversals in the period do not cancel out. `soldOnly` omits
 * earlier and defaulted leases.
 */
export async function listSaleProfits(
  transaction: Transaction,
  userId: string,
  query: PeriodQuery & PageQuery & { soldOnly?: boolean },
): Promise<Page<SaleProfit>> {
  const isPaidInPeriod = matchPeriod('paid_at', query);
  const sales = sql<SaleRow>`(
    SELECT totals.*, domains.name, ${COST_COMPONENT_COLUMNS}
    FROM (
      SELECT sale_id AS id, domain_id, currency, sold_at, is_lease, sum(amount_minor)::bigint AS income_minor,
        sum(gross_minor) = 0 AS is_reversed,
        (sum(amount_minor) FILTER (WHERE ${isPaidInPeriod}))::bigint AS received_minor
      FROM ${selectSaleIncome({ userId, portfolioId: query.portfolioId })} AS income
      WHERE ${matchCurrency(query)} AND ${query.soldOnly ? sql`is_sold AND ${matchPeriod('sold_at', query)}` : sql`true`}
      GROUP BY 1, 2, 3, 4, 5 HAVING sum(gross_minor) FILTER (WHERE ${isPaidInPeriod}) <> 0) AS totals
    JOIN domains ON domains.id = domain_id)`;
  const page = await fetchPage(
    transaction,
    transaction.selectFrom(sales.as('profits')).selectAll().orderBy('soldAt', 'desc').orderBy('id'),
    query,
  );
  const items = page.items.map((sale) => {
    const lifetimeCost = calculateLifetimeCost(sale);
    const costMinor = getComparableCost(lifetimeCost, sale.currency);
    return {
      ...sale,
      lifetimeCost,
      profitMinor: costMinor === null || sale.isReversed ? null : sale.incomeMinor - costMinor,
    };
  });
  return { ...page, items };
}
