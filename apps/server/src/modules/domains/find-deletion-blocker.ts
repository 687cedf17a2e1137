import { FILTER_NONE } from '@domain-manager/core/domains/domain-filter';
import type { Transaction } from '../../infrastructure/database/database';
import { selectMatchingDomains } from './select-matching-domains';

export async function findDeletionBlocker(
  transaction: Transaction,
  userId: string,
): Promise<string | undefined> {
  const heldDomain = await selectMatchingDomains(transaction, userId, { registrar: FILTER_NONE })
    .select('id')
    // Without an order, the planner would search the whole table for a large account's first row.
    .orderBy('name')
    .limit(1)
    .executeTakeFirst();
  return heldDomain && 'You still hold domains. Transfer or sell them, or let them expire.';
}
