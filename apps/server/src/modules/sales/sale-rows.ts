import { isPastStatus } from '@domain-manager/core/domains/domain-status';
import {
  SALE_TRANSITIONS,
  UNCONFIRMED_SALE_STATUSES,
} from '@domain-manager/core/sales/sale-status';
import { compact } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { Sales } from '../../infrastructure/database/schema.generated';
import { publishUserEvent } from '../../infrastructure/events';
import { createNotFoundError, ProblemError } from '../../infrastructure/http/problem';
import type { Domain } from '../domains/domain';
import { lockDomains } from '../domains/read-domains';
import { findReservations } from '../domains/reservations';

export type Sale = Selectable<Sales>;

/** Selects delivered sales whose name is leased, unclaimed or frozen. */
export const isInCustody = sql<boolean>`(sales.status = 'leasing'
  OR (sales.status = 'completed' AND (claimed_at IS NULL OR disputed)))`;

/** Every change to a sale, its payments or its installments holds this lock. */
export function lockSale(transaction: Transaction, saleId: string): Promise<Sale> {
  return transaction
    .selectFrom('sales')
    .selectAll()
    .where('id', '=', saleId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('sale'));
}

export function findConfirmedSale(
  transaction: Transaction,
  inquiryId: string,
): Promise<Sale | undefined> {
  return transaction
    .selectFrom('sales')
    .selectAll()
    .where('inquiryId', '=', inquiryId)
    .where('status', 'not in', UNCONFIRMED_SALE_STATUSES)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
}

/** Checks the status transition, writes `fields` and tells both sides' apps. */
export async function updateSale(
  transaction: Transaction,
  sale: Sale,
  fields: Partial<Sale>,
): Promise<Sale> {
  if (fields.status && !SALE_TRANSITIONS[sale.status].includes(fields.status)) {
    throw new Error(`Sale ${sale.id} cannot go from status "${sale.status}" to "${fields.status}"`);
  }
  const updatedSale = await transaction
    .updateTable('sales')
    .set(fields)
    .where('id', '=', sale.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishSaleEvent(transaction, updatedSale);
  return updatedSale;
}

export function publishSaleEvent(transaction: Transaction, sale: Sale): Promise<void> {
  return publishUserEvent(transaction, compact([sale.userId, sale.buyerUserId]), {
    type: 'sales',
    id: sale.id,
  });
}

/** Returns the buyer's or the escrow account's row, unless the name has since left it. */
export async function lockDeliveredDomain(
  transaction: Transaction,
  sale: Sale,
): Promise<Domain | undefined> {
  const [domain] = await lockDomains(transaction, compact([sale.deliveredDomainId]));
  return domain && !isPastStatus(domain.status) ? domain : undefined;
}

/** A move during a renewal or another registry call would lose that call's result. */
export async function requireUnreservedDomain(
  transaction: Transaction,
  domain: Domain,
): Promise<void> {
  if ((await findReservations(transaction, [domain.id])).size === 0) return;
  throw new ProblemError(409, 'domain_busy', 'This name is being updated. Try again in a minute.');
}
