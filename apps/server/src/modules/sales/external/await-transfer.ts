import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import { matchAny } from '../../../infrastructure/match-any';
import type { Domain } from '../../domains/domain';
import { marketSettings } from '../../inquiries/settings';
import { delistDomains } from '../../listings/delist-domains';
import { addThreadNotice, notifyBuyer, notifySeller } from '../sale-messages';
import { updateSale, type Sale } from '../sale-rows';
import { settleExternalSaleTask } from '../tasks';

/** Holds the payment for a name at another registrar, and asks the seller to transfer it in. */
export async function awaitTransfer(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  domain: Domain,
): Promise<void> {
  const { transferDeliveryDays } = context.getSettings(marketSettings);
  const deliveryDueAt = addUtcDays(context.clock.now(), transferDeliveryDays);
  await updateSale(transaction, sale, { deliveryDueAt });
  await delistDomains(context, transaction, [{ domain }]);

  const name = toDisplayName(sale.name);
  const dueDate = formatUtcDate(deliveryDueAt);
  const notice = `The payment is held until the name has been transferred in. The seller has until ${dueDate} to start that.`;
  await addThreadNotice(context, transaction, sale, 'add_notice', notice);
  await notifySeller(context, transaction, sale, {
    title: `${name} has a buyer: transfer it in by ${dueDate}`,
    body: `We are holding the payment. Unlock the name at ${domain.registrar} and transfer it in. If no transfer has started by ${dueDate}, the buyer is refunded.`,
  });
  await notifyBuyer(context, transaction, sale, {
    title: `We are holding your payment for ${name}`,
    body: `The seller now moves the name to us from another registrar, and we e-mail you when it arrives. If that hasn't started by ${dueDate}, we refund you in full.`,
  });
}

/** Enqueues the settlement of the sales that await a transfer, of `names` or of any name. */
export function enqueueExternalSales(
  context: Context,
  { names }: { names?: string[] } = {},
): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const sales = await transaction
      .selectFrom('sales')
      .select('id')
      .where('status', '=', 'paid')
      .where('deliveryDueAt', 'is not', null)
      .$if(names !== undefined, (query) => query.where('name', '=', matchAny(names ?? [])))
      .execute();
    await settleExternalSaleTask.enqueueMany(
      transaction,
      sales.map(({ id }) => ({ payload: { saleId: id }, key: `settle-external-sale:${id}` })),
    );
  });
}
