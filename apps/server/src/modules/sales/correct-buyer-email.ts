import { toDisplayName } from '@domain-manager/core/names/display-name';
import { isDelivered } from '@domain-manager/core/sales/sale-status';
import type { Context } from '../../infrastructure/context';
import { ProblemError } from '../../infrastructure/http/problem';
import { enqueueMail } from '../../infrastructure/mail/outbox';
import { changeBuyerEmail } from '../inquiries/change-buyer-email';
import { sendClaimLink } from './claim-links';
import { addThreadNotice, notifyBuyer } from './sale-messages';
import { updateSale } from './sale-rows';

interface Correction {
  /** In punycode. */
  name: string;
  /** The gateway's id of the sale's first payment. It ties the correction to the payer. */
  paymentRef: string;
  buyerEmail: string;
}

/** For an operator: sends an unclaimed purchase's links to another address, and revokes the old ones. */
export function correctBuyerEmail(
  context: Context,
  { name, paymentRef, buyerEmail }: Correction,
): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const previous = await transaction
      .selectFrom('sales')
      .innerJoin('payments', 'payments.id', 'paymentId')
      .selectAll('sales')
      .where((builder) => builder.and({ name, paymentRef }))
      .where('sales.status', 'in', ['paid', 'completed', 'leasing'])
      .forNoKeyUpdate('sales')
      .executeTakeFirst();
    if (!previous)
      throw new ProblemError(404, 'not_found', `Payment ${paymentRef} has not bought ${name}.`);
    if (previous.claimedAt) {
      const detail = `${name} has been claimed. If the wrong person claimed it, refund the sale.`;
      throw new ProblemError(409, 'claim_claimed', detail);
    }

    const sale = await updateSale(transaction, previous, { buyerEmail, refundRequestedAt: null });
    await changeBuyerEmail(context, transaction, sale.inquiryId, buyerEmail);
    const notice = "Support corrected the buyer's e-mail address.";
    await addThreadNotice(context, transaction, sale, 'add_notice', notice);
    const title = `The e-mail address for the purchase of ${toDisplayName(name)} was changed`;
    await enqueueMail(context, transaction, {
      to: previous.buyerEmail,
      subject: title,
      paragraphs: [
        'The payer told us that this address was entered by mistake, so the links in our earlier e-mails no longer work.',
        "If you paid for this name and didn't ask for the change, contact support now.",
      ],
    });
    await notifyBuyer(context, transaction, sale, {
      title,
      body: 'We now write to this address. Keep this e-mail: its link is private to you.',
    });
    if (isDelivered(sale.status)) await sendClaimLink(context, transaction, sale);
  });
}
