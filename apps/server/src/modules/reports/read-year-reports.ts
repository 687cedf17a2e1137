import { CURRENCIES } from '@domain-manager/core/money/currency';
import { partition, sumBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import {
  selectAcquisitions,
  selectMarketExpenses,
  selectOrderedRenewals,
  selectSaleIncome,
} from './cash-flow-relations';
import type { CashFlow, ReportScope, YearReport } from './report-schemas';

interface Subtotal {
  currency: string;
  year: number | null;
  /** Null for the total of the year, and 0 for rows without a date. */
  quarter: number | null;
  amountMinor: number;
  entryCount: number;
}

interface Subtotals {
  purchases: (Subtotal & { leftYear: number | null; domainCount: number })[];
  marketPurchases: Subtotal[];
  renewals: Subtotal[];
  sales: (Subtotal & { soldCount: number })[];
}

const SUBTOTAL_COLUMNS = sql`
  currency, date_part('year', paid_at AT TIME ZONE 'UTC') AS year,
  coalesce(date_part('quarter', paid_at AT TIME ZONE 'UTC'), 0) AS quarter,
  coalesce(sum(amount_minor), 0)::bigint AS amount_minor`;

/** Large relations are aggregated by day first, because calendar arithmetic per row is slow. */
async function readSubtotals(transaction: Transaction, scope: ReportScope): Promise<Subtotals> {
  const purchases = await sql<Subtotals['purchases'][number]>`
    SELECT ${SUBTOTAL_COLUMNS}, left_year,
      sum(entry_count)::bigint AS entry_count, sum(domain_count)::bigint AS domain_count
    FROM (
      SELECT date_bin('1 day', paid_at, 'epoch') AS paid_at, currency,
        date_part('year', left_at AT TIME ZONE 'UTC') AS left_year, sum(amount_minor) AS amount_minor,
        count(*) FILTER (WHERE amount_minor > 0) AS entry_count, count(*) AS domain_count
      FROM ${selectAcquisitions(scope)} AS acquisitions GROUP BY 1, 2, 3) AS days
    GROUP BY currency, year, left_year, ROLLUP (quarter)
  `.execute(transaction);
  const renewals = await sql<Subtotal>`
    SELECT ${SUBTOTAL_COLUMNS}, sum(entry_count)::bigint AS entry_count
    FROM (
      SELECT paid_at, currency, sum(amount_minor) AS amount_minor, count(*) AS entry_count
      FROM ${selectOrderedRenewals(scope)} AS renewals GROUP BY 1, 2) AS orders
    GROUP BY currency, year, ROLLUP (quarter)
  `.execute(transaction);
  const marketExpenses = await sql<Subtotal & { isRenewal: boolean }>`
    SELECT ${SUBTOTAL_COLUMNS}, kind = 'renew' AS is_renewal, count(*) AS entry_count
    FROM ${selectMarketExpenses(scope)} AS expenses
    GROUP BY currency, year, is_renewal, ROLLUP (quarter)
  `.execute(transaction);
  const sales = await sql<Subtotals['sales'][number]>`
    SELECT currency, year, quarter, sum(amount_minor)::bigint AS amount_minor,
      count(*) AS entry_count, count(*) FILTER (WHERE sold_year = year) AS sold_count
    FROM (
      SELECT ${SUBTOTAL_COLUMNS},
        date_part('year', min(sold_at) FILTER (WHERE is_sold) AT TIME ZONE 'UTC') AS sold_year
      FROM ${selectSaleIncome(scope)} AS income
      GROUP BY sale_id, currency, year, ROLLUP (quarter) HAVING sum(gross_minor) <> 0) AS sales
    GROUP BY currency, year, quarter
  `.execute(transaction);
  const [billedRenewals, marketPurchases] = partition(marketExpenses.rows, (row) => row.isRenewal);
  return {
    purchases: purchases.rows,
    marketPurchases,
    renewals: [...renewals.rows, ...billedRenewals],
    sales: sales.rows,
  };
}

function sumCashFlow(
  subtotals: Subtotals,
  currency: string,
  year: number,
  quarter: number | null,
): CashFlow {
  const sumField = (rows: Subtotal[], field: 'amountMinor' | 'entryCount'): number =>
    sumBy(rows, (row) =>
      row.currency === currency && row.year === year && row.quarter === quarter ? row[field] : 0,
    );
  const { renewals, sales } = subtotals;
  const purchases = [...subtotals.purchases, ...subtotals.marketPurchases];
  return {
    purchaseMinor: sumField(purchases, 'amountMinor'),
    renewalMinor: sumField(renewals, 'amountMinor'),
    expenseCount: sumField(purchases, 'entryCount') + sumField(renewals, 'entryCount'),
    salesMinor: sumField(sales, 'amountMinor'),
    saleCount: sumField(sales, 'entryCount'),
  };
}

/** Returns a report for each UTC year and currency with spend or sales, latest year first. */
export async function readYearReports(
  transaction: Transaction,
  scope: ReportScope,
): Promise<YearReport[]> {
  const subtotals = await readSubtotals(transaction, scope);
  const { purchases, marketPurchases, renewals, sales } = subtotals;
  const years = uniq(
    [...purchases, ...marketPurchases, ...renewals, ...sales].flatMap(({ year }) => year ?? []),
  );
  return years
    .sort((left, right) => right - left)
    .flatMap((year) => {
      const soldCount = sumBy(sales, (row) =>
        row.quarter === null && row.year === year ? row.soldCount : 0,
      );
      const heldCount = sumBy(purchases, (row) => {
        // Without an acquisition date, a name counts as held since before the first year.
        const wasHeld = (row.year ?? year) <= year && (row.leftYear ?? year) >= year;
        return wasHeld && row.quarter === null ? row.domainCount : 0;
      });
      return CURRENCIES.map((currency) => ({
        year,
        currency,
        soldCount,
        heldCount,
        ...sumCashFlow(subtotals, currency, year, null),
        quarters: [1, 2, 3, 4].map((quarter) => sumCashFlow(subtotals, currency, year, quarter)),
      }));
    })
    .filter(({ quarters }) =>
      quarters.some(({ expenseCount, saleCount }) => expenseCount + saleCount > 0),
    );
}
