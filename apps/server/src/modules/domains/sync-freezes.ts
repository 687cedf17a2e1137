import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Domain } from './domain';
import { lockDomains } from './read-domains';
import { updateDomains } from './update-domains';

/** Matches the domains that a sale delivered whose payment has an open dispute. */
export const hasDisputedSale = sql<boolean>`EXISTS (
  SELECT FROM sales
  WHERE delivered_domain_id = domains.id AND disputed AND sales.status IN ('completed', 'leasing'))`;

const hasDisputedOrder = sql<boolean>`EXISTS (
  SELECT FROM order_items AS item JOIN orders ON orders.id = item.order_id
  WHERE item.user_id = domains.user_id AND item.name = domains.name COLLATE "default"
    AND item.status = 'delivered' AND item.kind <> 'market_buy' AND dispute_status IN ('open', 'lost'))`;

/** Freezes each domain for which any payment is disputed, and unfreezes the others. */
export async function syncFreezes(
  context: Context,
  transaction: Transaction,
  domainIds: readonly string[],
): Promise<void> {
  // After the lock, the query sees a concurrent change to another dispute over the same domain.
  await lockDomains(transaction, domainIds);
  const { rows } = await sql<Pick<Domain, 'id' | 'frozen'>>`
    SELECT id, NOT frozen AS frozen FROM domains
    WHERE id = ANY(${domainIds}::uuid[]) AND left_at IS NULL AND registrar IS NULL
      AND frozen <> (${hasDisputedSale} OR ${hasDisputedOrder})
  `.execute(transaction);
  await updateDomains(context, transaction, rows);
}
