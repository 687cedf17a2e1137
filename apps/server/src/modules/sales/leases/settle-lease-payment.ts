import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import { updateDomains } from '../../domains/update-domains';
import { getPayment, type Payment } from '../../payments/payment-rows';
import { cancelPayments, requestCapture } from '../../payments/request-payment';
import { cancelOrphanedPayment, isConfirmed } from '../payment-attempts';
import { addThreadNotice, notifyBuyer, notifySeller } from '../sale-messages';
import { calculateCardHoldEnd, listSalePayments, recordSalePayment } from '../sale-payments';
import { lockDeliveredDomain, updateSale, type Sale } from '../sale-rows';
import { collectLeaseTask, type PaymentPayload } from '../tasks';
import { listPayableInstallments, type Installment } from './installments';
import { lockAndSyncLease } from './terminate-lease';

/** Returns none if the payment came too late or another payment covered its installment first. */
function selectCoveredInstallments(payable: Installment[], payment: Payment): Installment[] {
  const [next] = payable;
  if (next?.id !== payment.referenceId) return [];
  if (payment.amountMinor === next.amountMinor) return [next];
  return payment.amountMinor === sumBy(payable, ({ amountMinor }) => amountMinor) ? payable : [];
}

async function updateLeasedDomain(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  payment: Payment,
  isPaidOff: boolean,
): Promise<void> {
  const domain = await lockDeliveredDomain(transaction, sale);
  if (!domain) return;
  await updateDomains(context, transaction, [
    {
      id: domain.id,
      transferHoldUntil: calculateCardHoldEnd(context, payment.method) ?? domain.transferHoldUntil,
      ...(isPaidOff && {
        underLease: false,
        status: domain.status === 'leased' ? 'active' : domain.status,
      }),
    },
  ]);
}

async function recordInstallments(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  payment: Payment,
  covered: Installment[],
): Promise<void> {
  await transaction
    .updateTable('leaseInstallments')
    .set({ paidAt: context.clock.now() })
    .where(
      'id',
      'in',
      covered.map(({ id }) => id),
    )
    .execute();
  await recordSalePayment(context, transaction, sale, {
    paymentId: payment.id,
    amountMinor: payment.amountMinor,
  });
  const [next] = await listPayableInstallments(transaction, sale);
  await updateLeasedDomain(context, transaction, sale, payment, !next);

  const name = toDisplayName(sale.name);
  const receipt = `We received your payment of ${formatMoney(payment.amountMinor, sale.currency)}.`;
  if (next) {
    return notifyBuyer(context, transaction, sale, {
      title: `Payment received for ${name}`,
      body: `${receipt} The next one, ${formatMoney(next.amountMinor, sale.currency)}, is due on ${formatUtcDate(next.dueAt)}.`,
    });
  }
  await updateSale(transaction, sale, { status: 'completed' });
  await addThreadNotice(context, transaction, sale, 'add_notice', 'The lease is paid in full.');
  await notifyBuyer(context, transaction, sale, {
    title: `${name} is now yours`,
    body: `${receipt} Your lease is paid in full.`,
  });
  await notifySeller(context, transaction, sale, {
    title: `The lease of ${name} is paid in full`,
    body: 'The buyer now owns the name.',
  });
}

/** Runs whenever a payment of an installment changes status. */
export function settleLeasePayment(context: Context, { paymentId }: PaymentPayload): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const payment = await getPayment(transaction, paymentId);
    const installment = await transaction
      .selectFrom('leaseInstallments')
      .select('saleId')
      .where('id', '=', payment.referenceId)
      .executeTakeFirst();
    if (!installment) return cancelOrphanedPayment(context, transaction, paymentId);
    const sale = await lockAndSyncLease(context, transaction, installment.saleId);
    // After a decline this sends the notice; after downtime it charges the next overdue installment.
    await collectLeaseTask.enqueue(transaction, { saleId: sale.id });

    const recorded = await listSalePayments(transaction, sale);
    if (!isConfirmed(payment) || recorded.some((entry) => entry.paymentId === paymentId)) return;
    const covered = selectCoveredInstallments(
      await listPayableInstallments(transaction, sale),
      payment,
    );
    if (covered.length === 0) return cancelPayments(context, transaction, [paymentId]);
    if (payment.status === 'authorized') return requestCapture(transaction, paymentId);
    await recordInstallments(context, transaction, sale, payment, covered);
  });
}
