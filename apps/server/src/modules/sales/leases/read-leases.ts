import { groupBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { fetchPage, type Page, type PageQuery } from '../../../infrastructure/http/pagination';
import { createNotFoundError } from '../../../infrastructure/http/problem';
import { matchAny } from '../../../infrastructure/match-any';
import type { Lease, LeaseProgress } from '../response-schemas';
import type { Sale } from '../sale-rows';
import { getDefaultDeadline, type Installment } from './installments';

export function getLeaseProgress(
  context: Context,
  sale: Sale,
  installments: Installment[],
): LeaseProgress {
  const next = sale.status === 'leasing' ? installments.find(({ paidAt }) => !paidAt) : undefined;
  return {
    installments,
    paidMinor: sumBy(installments, ({ paidAt, amountMinor }) => (paidAt ? amountMinor : 0)),
    nextInstallment: next ?? null,
    defaultsAt: next?.noticeSentAt
      ? getDefaultDeadline(context, next.dueAt, next.noticeSentAt)
      : null,
  };
}

export function formatLease(
  context: Context,
  userId: string,
  sale: Sale,
  installments: Installment[],
): Lease {
  return {
    ...sale,
    ...getLeaseProgress(context, sale, installments),
    role: sale.buyerUserId === userId ? 'buyer' : 'seller',
  };
}

/** In a user's scope, finds a lease of which the user is the seller or the buyer. */
export function getLeasedSale(transaction: Transaction, saleId: string): Promise<Sale> {
  return transaction
    .selectFrom('sales')
    .selectAll()
    .where('id', '=', saleId)
    .where('leaseMonthCount', 'is not', null)
    .where('deliveredAt', 'is not', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('lease'));
}

export async function listLeases(
  context: Context,
  transaction: Transaction,
  userId: string,
  { name, ...pageQuery }: PageQuery & { name?: string },
): Promise<Page<Lease>> {
  const query = transaction
    .selectFrom('sales')
    .selectAll()
    .where((builder) => builder.or({ userId, buyerUserId: userId }))
    .where((builder) => builder.and({ name }))
    .where('leaseMonthCount', 'is not', null)
    .where('deliveredAt', 'is not', null)
    .orderBy(sql`status <> 'leasing'`)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  const page = await fetchPage(transaction, query, pageQuery);
  const installments = await transaction
    .selectFrom('leaseInstallments')
    .selectAll()
    .where('saleId', '=', matchAny(page.items.map(({ id }) => id)))
    .orderBy('number')
    .execute();
  const installmentsBySaleId = groupBy(installments, ({ saleId }) => saleId);
  return {
    ...page,
    items: page.items.map((sale) =>
      formatLease(context, userId, sale, installmentsBySaleId[sale.id] ?? []),
    ),
  };
}
