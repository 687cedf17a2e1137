import { formatIsoDate } from '@domain-manager/core/lifecycle/format-iso-date';
import { formatMajorUnits } from '@domain-manager/core/money/format-money';
import {
  SALE_STATUS_LABELS,
  UNCONFIRMED_SALE_STATUSES,
} from '@domain-manager/core/sales/sale-status';
import { formatCsv } from '@domain-manager/core/text/format-csv';
import { type SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema.generated';
import type { Sale } from './sale-rows';

/** Selects the seller's sales, newest first. */
export function selectSales(
  transaction: Transaction,
  userId: string,
): SelectQueryBuilder<DB, 'sales', Sale> {
  return transaction
    .selectFrom('sales')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', 'not in', UNCONFIRMED_SALE_STATUSES)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
}

export function formatSalesCsv(sales: Sale[]): string {
  return formatCsv(
    ['Date', 'Domain', 'Status', 'Buyer', 'Currency', 'Price', 'Fee', 'Net', 'Lease months'],
    sales.map((sale) => [
      formatIsoDate(sale.createdAt),
      sale.name,
      SALE_STATUS_LABELS[sale.status],
      sale.buyerEmail,
      sale.currency,
      formatMajorUnits(sale.priceMinor),
      formatMajorUnits(sale.feeMinor),
      formatMajorUnits(sale.priceMinor - sale.feeMinor),
      sale.leaseMonthCount,
    ]),
  );
}
