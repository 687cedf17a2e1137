import type { Context } from '../../../infrastructure/context';
import { findDomains } from '../../domains/read-domains';
import { throwIfRefused } from '../../domains/refusal-problems';
import { recheckProofs } from '../../external-domains/proofs/recheck-proofs';
import { refreshDomains } from '../../external-domains/rdap/refresh-domains';
import {
  findPurchaseRestriction,
  getListing,
  NOT_PURCHASABLE,
  type Listing,
} from '../../inquiries/listing-rows';

/** Throws 409 unless DNS shows the seller's proof now and RDAP shows no obstacle to a transfer. */
export async function confirmOwnership(context: Context, listing: Listing): Promise<void> {
  const { runAsSystem } = context.database;
  const domains = await runAsSystem((transaction) => findDomains(transaction, [listing.domainId]));
  const [check] = await recheckProofs(context, domains);
  if (check?.outcome !== 'verified') throwIfRefused(NOT_PURCHASABLE);
  await refreshDomains(context, domains);
  throwIfRefused(
    await runAsSystem(async (transaction) =>
      findPurchaseRestriction(context, transaction, await getListing(transaction, listing.id)),
    ),
  );
}
