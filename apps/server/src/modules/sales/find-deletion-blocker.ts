import type { Transaction } from '../../infrastructure/database/database';
import { isInCustody } from './sale-rows';

/** Deleting the seller would delete the sale, on which the buyer's claim or lease depends. */
export async function findDeletionBlocker(
  transaction: Transaction,
  userId: string,
): Promise<string | undefined> {
  const sale = await transaction
    .selectFrom('sales')
    .select('id')
    .where('userId', '=', userId)
    .where(isInCustody)
    .executeTakeFirst();
  return sale && 'One of your sales is still being leased, disputed or claimed by its buyer.';
}
