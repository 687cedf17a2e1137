import { UNCONFIRMED_SALE_STATUSES } from '@domain-manager/core/sales/sale-status';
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
