import { compact } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { ESCROW_USER_ID } from '../../infrastructure/escrow-user';
import { lockDomains } from '../domains/read-domains';
import { writeDomainFields } from '../domains/write-domain-fields';
import type { Sale } from './sale-rows';

const SIGNS = { purchase: 1, installment: 1, refund: -1, chargeback: -1, appeal: 1 };

interface SaleCashFlow {
  kind: keyof typeof SIGNS;
  /** Positive, also for a reversal. */
  amountMinor: number;
  feeMinor: number;
  /** Precedes the seller's credit if the payment was held until delivery. */
  buyerPaidAt?: Date | null;
}

/** Records the seller's income and the buyer's expense, which also changes the name's purchase price. */
export async function recordCashFlow(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  { kind, amountMinor, feeMinor, buyerPaidAt }: SaleCashFlow,
): Promise<void> {
  const { id: saleId, name, currency } = sale;
  const now = context.clock.now();
  const entry = { saleId, name, kind, currency, amountMinor: SIGNS[kind] * amountMinor };
  await transaction
    .insertInto('saleCashFlows')
    .values({
      ...entry,
      direction: 'income',
      userId: sale.userId,
      domainId: sale.domainId,
      feeMinor: SIGNS[kind] * feeMinor,
      paidAt: now,
    })
    .execute();

  // The row is absent if the buyer has deleted their account.
  const [domain] = await lockDomains(transaction, compact([sale.deliveredDomainId]));
  if (!domain) return;
  await transaction
    .insertInto('saleCashFlows')
    .values({
      ...entry,
      direction: 'expense',
      userId: domain.userId,
      domainId: domain.id,
      paidAt: buyerPaidAt ?? now,
    })
    .execute();
  // The buyer can have cleared the price, or entered it in another currency.
  if (domain.acquisitionPriceMinor === null || domain.acquisitionCurrency !== currency) return;
  const acquisitionPriceMinor = Math.max(domain.acquisitionPriceMinor + entry.amountMinor, 0);
  await writeDomainFields({ context, transaction }, [{ id: domain.id, acquisitionPriceMinor }]);
}

/** Gives the expenses of a sale that was just claimed to its buyer. */
export async function assignCashFlows(
  transaction: Transaction,
  sale: Sale,
  buyerUserId: string,
): Promise<void> {
  await transaction
    .updateTable('saleCashFlows')
    .set({ userId: buyerUserId, domainId: sale.deliveredDomainId ?? undefined })
    .where((builder) => builder.and({ userId: ESCROW_USER_ID, name: sale.name, saleId: sale.id }))
    .execute();
}
