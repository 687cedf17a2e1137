import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { differenceInHours } from 'date-fns';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { formatUtcTime } from '../../../infrastructure/format-utc';
import type { Payment } from '../../payments/payment-rows';
import { cancelPayments, requestCharge } from '../../payments/request-payment';
import { syncPayment } from '../../payments/sync-payment';
import { hasFailed, isInProgress, listPayments } from '../payment-attempts';
import { moveToSeller } from '../move-sold-name';
import { addThreadNotice, notifyBuyer, notifyLessee, notifySeller } from '../sale-messages';
import { listSalePayments } from '../sale-payments';
import { publishSaleEvent, updateSale, type Sale } from '../sale-rows';
import { collectLeaseTask, LEASE_INSTALLMENT_PURPOSE, type SalePayload } from '../tasks';
import { getDefaultDeadline, listPayableInstallments, type Installment } from './installments';
import { createInstallmentRequest } from './start-lease-payment';
import { lockAndSyncLease } from './terminate-lease';

const CHARGE_INTERVAL_HOURS = 72;

interface Arrears {
  sale: Sale;
  installment: Installment;
  payments: Payment[];
  isPastDeadline: boolean;
}

/** Locks the sale, and returns its oldest installment that is due and unpaid at `now`. */
async function lockArrears(
  context: Context,
  transaction: Transaction,
  saleId: string,
  now: Date,
): Promise<Arrears | undefined> {
  const sale = await lockAndSyncLease(context, transaction, saleId);
  const [installment] = await listPayableInstallments(transaction, sale);
  if (!installment || installment.dueAt > now) return undefined;
  const { id, dueAt, noticeSentAt } = installment;
  return {
    sale,
    installment,
    payments: await listPayments(transaction, LEASE_INSTALLMENT_PURPOSE, id),
    isPastDeadline:
      noticeSentAt !== null && getDefaultDeadline(context, dueAt, noticeSentAt) <= now,
  };
}

async function sendNotice(
  context: Context,
  transaction: Transaction,
  { sale, installment }: Arrears,
): Promise<void> {
  const noticeSentAt = context.clock.now();
  await transaction
    .updateTable('leaseInstallments')
    .set({ noticeSentAt })
    .where('id', '=', installment.id)
    .execute();
  await publishSaleEvent(transaction, sale);
  const name = toDisplayName(sale.name);
  const amount = formatMoney(installment.amountMinor, sale.currency);
  const deadline = formatUtcTime(getDefaultDeadline(context, installment.dueAt, noticeSentAt));
  await notifyBuyer(context, transaction, sale, {
    title: `Your payment for ${name} is due`,
    body: `We haven't received ${amount}. Pay by ${deadline}, or the name goes back to the seller, who keeps what you have paid.`,
    actionLabel: 'Pay now',
  });
  await notifyLessee(context, transaction, sale, {
    title: `Pay ${amount} to keep ${name}`,
    body: `A lease payment is overdue. Unless it arrives by ${deadline}, the name leaves your account.`,
  });
  await notifySeller(context, transaction, sale, {
    title: `A lease payment for ${name} is unpaid`,
    body: `We asked the buyer for ${amount}. Unless it arrives by ${deadline}, the name comes back to you.`,
  });
}

async function endLease(
  context: Context,
  transaction: Transaction,
  { sale, payments }: Arrears,
): Promise<void> {
  await cancelPayments(
    context,
    transaction,
    payments.filter((payment) => !hasFailed(payment)).map(({ id }) => id),
  );
  const isReturned = await moveToSeller(context, transaction, sale);
  await updateSale(transaction, sale, { status: 'defaulted' });
  const title = `The lease of ${toDisplayName(sale.name)} has ended`;
  await addThreadNotice(
    context,
    transaction,
    sale,
    'add_notice',
    'The lease ended because a payment was missed.',
  );
  await notifyBuyer(context, transaction, sale, {
    title,
    body: 'A payment was missed, so the name went back to the seller. You owe nothing more for it.',
  });
  await notifyLessee(context, transaction, sale, {
    title: `${toDisplayName(sale.name)} has left your account`,
    body: 'A lease payment was missed, so it went back to the seller.',
  });
  await notifySeller(context, transaction, sale, {
    title,
    body: `The buyer stopped paying. You keep what was paid${isReturned ? ', and the name is back in your account' : ''}.`,
  });
}

/** Takes the next step for an unpaid installment: charge the card, send the notice, or end the lease. */
export async function collectLease(context: Context, { saleId }: SalePayload): Promise<void> {
  const now = context.clock.now();
  const earlier = await context.database.runAsSystem((transaction) =>
    lockArrears(context, transaction, saleId, now),
  );
  if (!earlier) return;
  // The last check: if the gateway cannot be reached, this throws and the lease continues.
  if (earlier.isPastDeadline) for (const { id } of earlier.payments) await syncPayment(context, id);

  await context.database.runAsSystem(async (transaction) => {
    const arrears = await lockArrears(context, transaction, saleId, now);
    if (!arrears || arrears.payments.some(isInProgress)) return;
    const { sale, installment } = arrears;
    const { lastChargedAt, noticeSentAt } = installment;
    const card = (await listSalePayments(transaction, sale)).findLast(
      (payment) => payment.card,
    )?.card;
    if (
      card &&
      (!lastChargedAt || differenceInHours(now, lastChargedAt) >= CHARGE_INTERVAL_HOURS)
    ) {
      await transaction
        .updateTable('leaseInstallments')
        .set({ lastChargedAt: now })
        .where('id', '=', installment.id)
        .execute();
      await requestCharge(context, transaction, {
        ...createInstallmentRequest(sale, installment),
        userId: null,
        card,
        returnUrl: null,
      });
    } else if (!noticeSentAt) {
      await sendNotice(context, transaction, arrears);
    } else if (arrears.isPastDeadline) {
      await endLease(context, transaction, arrears);
    }
  });
}

export function enqueueDueLeases(context: Context): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const leases = await transaction
      .selectFrom('leaseInstallments')
      .innerJoin('sales', 'sales.id', 'saleId')
      .select('saleId')
      .distinct()
      .where('status', '=', 'leasing')
      .where('paidAt', 'is', null)
      .where('dueAt', '<=', context.clock.now())
      .execute();
    await collectLeaseTask.enqueueMany(
      transaction,
      leases.map((payload) => ({ payload, key: `collect-lease:${payload.saleId}` })),
    );
  });
}
