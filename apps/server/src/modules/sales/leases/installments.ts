import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { createLeaseSchedule } from '@domain-manager/core/sales/create-lease-schedule';
import { max } from 'date-fns';
import type { Selectable } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { LeaseInstallments } from '../../../infrastructure/database/schema.generated';
import { marketSettings } from '../../inquiries/settings';
import type { Sale } from '../sale-rows';

export type Installment = Selectable<LeaseInstallments>;

/** Starts the schedule now, with the first installment paid. */
export async function createInstallments(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  monthCount: number,
): Promise<void> {
  const now = context.clock.now();
  const rows = createLeaseSchedule(sale.priceMinor, monthCount, now).map((installment) => ({
    ...installment,
    userId: sale.userId,
    saleId: sale.id,
    paidAt: installment.number === 1 ? now : null,
  }));
  await transaction.insertInto('leaseInstallments').values(rows).execute();
}

export function listInstallments(transaction: Transaction, saleId: string): Promise<Installment[]> {
  return transaction
    .selectFrom('leaseInstallments')
    .selectAll()
    .where('saleId', '=', saleId)
    .orderBy('number')
    .execute();
}

/** Returns what remains to be paid, which is nothing once the lease has ended in any way. */
export async function listPayableInstallments(
  transaction: Transaction,
  sale: Sale,
): Promise<Installment[]> {
  if (sale.status !== 'leasing') return [];
  return (await listInstallments(transaction, sale.id)).filter(({ paidAt }) => paidAt === null);
}

/** Returns when the name goes back to the seller, given that the notice went out at `noticeSentAt`. */
export function getDefaultDeadline(context: Context, dueAt: Date, noticeSentAt: Date): Date {
  const { leaseDefaultDays, leaseNoticeDays } = context.getSettings(marketSettings);
  return max([addUtcDays(dueAt, leaseDefaultDays), addUtcDays(noticeSentAt, leaseNoticeDays)]);
}
