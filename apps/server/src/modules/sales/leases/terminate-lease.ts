import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { matchAny } from '../../../infrastructure/match-any';
import type { DomainTransition } from '../../domains/domain-transitions';
import { addThreadNotice, notifyBuyer, notifySeller } from '../sale-messages';
import { lockDeliveredDomain, lockSale, updateSale, type Sale } from '../sale-rows';
import { collectLeaseTask } from '../tasks';

async function terminateLease(
  context: Context,
  transaction: Transaction,
  sale: Sale,
): Promise<Sale> {
  const title = `The lease of ${toDisplayName(sale.name)} has ended`;
  const notice = 'The registry removed the name, so the lease ended and nothing more is owed.';
  await addThreadNotice(context, transaction, sale, 'add_notice', notice);
  await notifySeller(context, transaction, sale, { title, body: notice });
  await notifyBuyer(context, transaction, sale, {
    title,
    body: `${notice} Contact support about the payments you have made.`,
  });
  return updateSale(transaction, sale, { status: 'terminated' });
}

/** Locks the sale, and terminates its lease if the registry has removed the name. */
export async function lockAndSyncLease(
  context: Context,
  transaction: Transaction,
  saleId: string,
): Promise<Sale> {
  const sale = await lockSale(transaction, saleId);
  if (sale.status !== 'leasing' || (await lockDeliveredDomain(transaction, sale))) return sale;
  return terminateLease(context, transaction, sale);
}

/** Defers to a task because a sale must be locked before its domain, which the caller has locked. */
export async function enqueueLeaseTerminations(
  _context: Context,
  transaction: Transaction,
  transitions: DomainTransition[],
): Promise<void> {
  const domainIds = transitions
    .filter(({ domain, hasLeft, successor }) => domain.underLease && hasLeft && !successor)
    .map(({ domain }) => domain.id);
  if (domainIds.length === 0) return;
  const leases = await transaction
    .selectFrom('sales')
    .select('id as saleId')
    .where('status', '=', 'leasing')
    .where('deliveredDomainId', '=', matchAny(domainIds))
    .execute();
  await collectLeaseTask.enqueueMany(
    transaction,
    leases.map((payload) => ({ payload })),
  );
}
