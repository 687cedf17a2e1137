import { pick } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { ESCROW_USER_ID } from '../../infrastructure/escrow-user';
import type { Domain } from '../domains/domain';
import { moveDomains } from '../domains/move-domains';
import { findDomains } from '../domains/read-domains';
import { syncFreezes } from '../domains/sync-freezes';
import { requireUnreservedDomain, lockDeliveredDomain, updateSale, type Sale } from './sale-rows';

interface BuyerMove
  extends
    Pick<Domain, 'transferHoldUntil' | 'acquisitionPriceMinor'>,
    Partial<Pick<Domain, 'acquiredAt'>> {
  buyerUserId: string | null;
}

/** Moves the name from the seller or from escrow. Without `buyerUserId`, it goes into escrow. */
export async function moveToBuyer(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  { buyerUserId, ...fields }: BuyerMove,
): Promise<Sale> {
  const [domain] = await moveDomains(context, transaction, {
    domainIds: [sale.deliveredDomainId ?? sale.domainId],
    toUserId: buyerUserId ?? ESCROW_USER_ID,
    previousRecord: sale.deliveredDomainId ? 'remove' : 'sold',
    fields: {
      status: sale.status === 'leasing' ? 'leased' : 'active',
      autoRenew: buyerUserId !== null,
      frozen: sale.disputed,
      acquisitionCurrency: sale.currency,
      ...fields,
    },
  });
  return updateSale(transaction, sale, {
    buyerUserId,
    deliveredDomainId: domain?.id,
    claimedAt: buyerUserId ? context.clock.now() : null,
  });
}

/** Gives the name back to the seller. Returns false if the buyer no longer holds it. */
export async function moveToSeller(
  context: Context,
  transaction: Transaction,
  sale: Sale,
): Promise<boolean> {
  const domain = await lockDeliveredDomain(transaction, sale);
  if (!domain) return false;
  await requireUnreservedDomain(transaction, domain);
  const [soldRecord] = await findDomains(transaction, [sale.domainId]);
  const successors = await moveDomains(context, transaction, {
    domainIds: [domain.id],
    toUserId: sale.userId,
    previousRecord: 'remove',
    fields:
      soldRecord &&
      pick(soldRecord, [
        'notes',
        'acquiredAt',
        'acquisitionPriceMinor',
        'acquisitionCurrency',
        'externalRenewalsMinor',
      ]),
  });
  await syncFreezes(
    context,
    transaction,
    successors.map(({ id }) => id),
  );
  return true;
}
