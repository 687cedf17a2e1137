import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createThreadTokenFields } from './buyer-links';

/** Also replaces the private link and the reply address, which the previous address has received. */
export async function changeBuyerEmail(
  context: Context,
  transaction: Transaction,
  inquiryId: string,
  buyerEmail: string,
): Promise<void> {
  await transaction
    .updateTable('inquiries')
    .set({ buyerEmail, buyerUnsubscribed: false, ...createThreadTokenFields(context) })
    .where('id', '=', inquiryId)
    .execute();
}
