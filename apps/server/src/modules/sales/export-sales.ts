import { formatIsoDate } from '@domain-manager/core/lifecycle/format-iso-date';
import { MINOR_UNITS_PER_MAJOR_UNIT } from '@domain-manager/core/money/currency';
import { formatMajorUnits } from '@domain-manager/core/money/format-money';
import { CASH_FLOW_LABELS } from '@domain-manager/core/reports/cash-flow-kind';
import { SALE_STATUS_LABELS } from '@domain-manager/core/sales/sale-status';
import { formatCsv } from '@domain-manager/core/text/format-csv';
import { groupBy, sumBy } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { SaleCashFlows } from '../../infrastructure/database/schema.generated';
import { selectSales } from './read-sales';

function listIncome(
  transaction: Transaction,
  userId: string,
): Promise<Selectable<SaleCashFlows>[]> {
  return transaction
    .selectFrom('saleCashFlows')
    .selectAll()
    .where((builder) => builder.and({ userId, direction: 'income' }))
    .orderBy('paidAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** One row per sale. Price is what was agreed; Paid, Fee and Net are what has moved so far. */
export async function exportSales(transaction: Transaction, userId: string): Promise<string> {
  const sales = await selectSales(transaction, userId).execute();
  const incomeBySaleId = groupBy(await listIncome(transaction, userId), ({ saleId }) => saleId);
  return formatCsv(
    [
      'Date',
      'Domain',
      'Status',
      'Buyer',
      'Currency',
      'Price',
      'Fee',
      'Net',
      'Lease months',
      'Paid',
    ],
    sales.map((sale) => {
      const income = incomeBySaleId[sale.id] ?? [];
      const paidMinor = sumBy(income, (entry) => entry.amountMinor);
      const feeMinor = sumBy(income, (entry) => entry.feeMinor);
      return [
        formatIsoDate(sale.createdAt),
        sale.name,
        SALE_STATUS_LABELS[sale.status],
        sale.buyerEmail,
        sale.currency,
        formatMajorUnits(sale.priceMinor),
        formatMajorUnits(feeMinor),
        formatMajorUnits(paidMinor - feeMinor),
        sale.leaseMonthCount,
        formatMajorUnits(paidMinor),
      ];
    }),
  );
}

/** One row per payment or reversal of the user's sales. */
export async function exportSalePayments(
  transaction: Transaction,
  userId: string,
): Promise<string> {
  const income = await listIncome(transaction, userId);
  return formatCsv(
    ['Date', 'Domain', 'Type', 'Currency', 'Paid', 'Fee', 'Net'],
    income.map(({ paidAt, name, kind, currency, amountMinor, feeMinor }) => [
      formatIsoDate(paidAt),
      name,
      CASH_FLOW_LABELS[kind],
      currency,
      ...[amountMinor, feeMinor, amountMinor - feeMinor].map(
        (cellMinor) => cellMinor / MINOR_UNITS_PER_MAJOR_UNIT,
      ),
    ]),
  );
}
