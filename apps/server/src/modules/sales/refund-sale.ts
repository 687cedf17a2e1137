import type { Money } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { isDelivered } from '@domain-manager/core/sales/sale-status';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createNotFoundError, ProblemError } from '../../infrastructure/http/problem';
import { cancelPayments } from '../payments/request-payment';
import { requestRefund } from '../payments/request-refund';
import { refundOrderItemsTask } from '../payments/tasks';
import { waiveCustodyRenewals } from './custody/bill-custody-renewals';
import { hasLostName } from './lost-names';
import { moveToSeller } from './move-sold-name';
import { recordCashFlow } from './record-cash-flow';
import { addThreadNotice, notifyBuyer, notifySeller } from './sale-messages';
import {
  hasUnresolvedDispute,
  listSalePayments,
  reverseSalePayment,
  type SalePayment,
} from './sale-payments';
import { lockSale, updateSale, type Sale } from './sale-rows';

function createRefusal(detail: string): ProblemError {
  return new ProblemError(409, 'not_refundable', detail);
}

/** Buyer and seller can undo a sale themselves only while we still hold all of its money. */
export function isRefundableByAgreement(sale: Sale, salePayments: SalePayment[]): boolean {
  return (
    isDelivered(sale.status) &&
    !sale.disputed &&
    salePayments.every(({ status }) => status === 'held')
  );
}

/** Refunds all of a sale payment. A cart purchase shares its payment, so its order makes the refund. */
export function refundBuyer(
  context: Context,
  transaction: Transaction,
  { orderItemId }: Sale,
  { paymentId, reason }: { paymentId: string; reason: string },
): Promise<void> {
  return orderItemId
    ? refundOrderItemsTask.enqueue(transaction, { orderItemIds: [orderItemId], reason })
    : cancelPayments(context, transaction, [paymentId]);
}

/**
 * Returns every payment, with our fee, to the buyer, and the name to the seller unless the registry
 * has taken it away.
 */
async function refundSale(context: Context, transaction: Transaction, sale: Sale): Promise<Money> {
  // A terminated lease keeps its status after a lost dispute, whose money the buyer already has.
  const salePayments = (await listSalePayments(transaction, sale)).filter(
    ({ status }) => status !== 'reversed',
  );
  if (salePayments.some(hasUnresolvedDispute))
    throw createRefusal("A disputed sale can't be refunded.");
  const isNameRemoved = await hasLostName(transaction, sale);
  // The renewals of a refunded sale are billed to the seller, who does not get a removed name back.
  if (isNameRemoved) await waiveCustodyRenewals(transaction, sale.id);
  else if (!(await moveToSeller(context, transaction, sale)))
    throw createRefusal('The buyer no longer has the name.');

  const nameOutcome = isNameRemoved
    ? 'The registry had removed the name.'
    : 'The name went back to the seller.';
  const notice = `The sale was refunded. ${nameOutcome}`;
  for (const salePayment of salePayments) {
    const { id, paymentId, amountMinor, chargedBackMinor } = salePayment;
    const refund = { key: `sale-refund:${id}`, paymentId, amountMinor, reason: notice };
    await reverseSalePayment(context, transaction, sale, salePayment, 'customer_prepayments');
    await recordCashFlow(context, transaction, sale, { ...salePayment, kind: 'refund' });
    if (chargedBackMinor > 0) await requestRefund(context, transaction, refund);
    else await refundBuyer(context, transaction, sale, refund);
  }
  // The seller no longer has a claim to what a dispute took, also from a `reversed` payment.
  await transaction
    .updateTable('salePayments')
    .set({ appealBeneficiary: 'buyer' })
    .where((builder) => builder.and({ userId: sale.userId, saleId: sale.id }))
    .where('chargedBackMinor', '>', 0)
    .execute();
  await updateSale(transaction, sale, { status: 'refunded', refundRequestedAt: null });

  const amountMinor = sumBy(salePayments, (salePayment) => salePayment.amountMinor);
  const title = `The sale of ${toDisplayName(sale.name)} was refunded`;
  await addThreadNotice(context, transaction, sale, 'add_notice', notice);
  await notifySeller(context, transaction, sale, {
    title,
    body: isNameRemoved ? nameOutcome : 'The name is back in your account.',
  });
  await notifyBuyer(context, transaction, sale, {
    title,
    body: `We are returning ${formatMoney(amountMinor, sale.currency)} the way you paid. ${nameOutcome}`,
  });
  return { amountMinor, currency: sale.currency };
}

/** Records or withdraws the buyer's consent to give the name back. */
export async function setRefundRequested(
  context: Context,
  transaction: Transaction,
  saleId: string,
  isRequested: boolean,
): Promise<void> {
  const sale = await lockSale(transaction, saleId);
  if (isRequested === (sale.refundRequestedAt !== null)) return;
  if (isRequested && !isRefundableByAgreement(sale, await listSalePayments(transaction, sale))) {
    throw createRefusal('This purchase can no longer be refunded here.');
  }
  await updateSale(transaction, sale, {
    refundRequestedAt: isRequested ? context.clock.now() : null,
  });
  const notice = isRequested
    ? 'The buyer asked for a refund.'
    : 'The buyer withdrew the refund request.';
  await addThreadNotice(context, transaction, sale, 'add_notice', notice);
  if (!isRequested) return;
  await notifySeller(context, transaction, sale, {
    title: `The buyer of ${toDisplayName(sale.name)} asked for a refund`,
    body: 'If you agree before the payout, you get the name back. Otherwise the sale stands.',
  });
}

/** Needs the buyer's request, so that a seller cannot take a sold name back. */
export function approveRefund(context: Context, userId: string, saleId: string): Promise<Money> {
  return context.database.runAsSystem(async (transaction) => {
    const sale = await lockSale(transaction, saleId);
    if (sale.userId !== userId) throw createNotFoundError('sale');
    if (!sale.refundRequestedAt) throw createRefusal("The buyer hasn't asked for a refund.");
    if (!isRefundableByAgreement(sale, await listSalePayments(transaction, sale))) {
      throw createRefusal(
        'This sale is disputed or has been paid out. Contact support to refund it.',
      );
    }
    return refundSale(context, transaction, sale);
  });
}

/** For an operator: refunds the latest sale of `name`, in punycode, and reverses its payouts. */
export function refundSaleByName(context: Context, name: string): Promise<Money> {
  return context.database.runAsSystem(async (transaction) => {
    const sale = await transaction
      .selectFrom('sales')
      .selectAll()
      .where('name', '=', name)
      .where('status', 'in', ['completed', 'leasing', 'terminated'])
      .orderBy('createdAt', 'desc')
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('sale'));
    return refundSale(context, transaction, sale);
  });
}
