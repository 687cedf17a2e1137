import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createThreadTokenFields } from './buyer-links';
import type { Inquiry } from './inquiry-rows';
import type { Listing } from './listing-rows';

/** Never reuses an inquiry of the same address: typing an address does not prove owning it. */
export function createInquiry(
  context: Context,
  transaction: Transaction,
  listing: Listing,
  fields: Pick<Inquiry, 'kind' | 'buyerEmail' | 'offerMinor'>,
): Promise<Inquiry> {
  const now = context.clock.now();
  return transaction
    .insertInto('inquiries')
    .values({
      ...fields,
      userId: listing.userId,
      listingId: listing.id,
      name: listing.name,
      currency: listing.currency,
      ...createThreadTokenFields(context),
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
