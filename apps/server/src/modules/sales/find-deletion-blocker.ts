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
    .where(({ eb, or }) => or([isInCustody, eb('status', '=', 'paid')]))
    .executeTakeFirst();
  return (
    sale && 'One of your sales is still being delivered, leased, disputed or claimed by its buyer.'
  );
}
