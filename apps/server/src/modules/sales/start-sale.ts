import { randomUUID } from 'node:crypto';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { calculateSaleProceeds } from '@domain-manager/core/sales/sale-fee';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import {
  findReservations,
  releaseDomains,
  reserveDomains,
  type Reservation,
} from '../domains/reservations';
import { closeLink, revokeOpenLink } from '../inquiries/checkout-links';
import { expireCompetingInquiries } from '../inquiries/expire-inquiries';
import { getInquiry, type Inquiry } from '../inquiries/inquiry-rows';
import { marketSettings } from '../inquiries/settings';
import { cancelPayments } from '../payments/request-payment';
import { addThreadNotice } from './sale-messages';
import { updateSale, type Sale } from './sale-rows';

type SaleTerms = Pick<Sale, 'domainId' | 'priceMinor' | 'paymentId'> &
  Partial<Pick<Sale, 'leaseMonthCount' | 'checkoutLinkId' | 'orderItemId' | 'buyerUserId'>>;

function getReservation({ id, domainId }: Pick<Sale, 'id' | 'domainId'>): Reservation {
  return { domainId, kind: 'sale', ownerKey: `sale:${id}` };
}

export async function releaseSaleReservation(transaction: Transaction, sale: Sale): Promise<void> {
  await releaseDomains(transaction, [getReservation(sale)]);
}

/** A payment waits while the name is `busy` with a short operation, but not for a transfer out. */
export type Availability = 'free' | 'busy' | 'leaving';

export async function getAvailability(
  transaction: Transaction,
  domainId: string,
): Promise<Availability> {
  const reservation = (await findReservations(transaction, [domainId])).get(domainId);
  if (!reservation) return 'free';
  return reservation.kind === 'transfer' ? 'leaving' : 'busy';
}

/** Reserves the name for one payment. The caller has locked the domain and found it `free`. */
export async function startSale(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  terms: SaleTerms,
): Promise<Sale> {
  const id = randomUUID();
  const reservedIds = await reserveDomains(transaction, [getReservation({ id, ...terms })]);
  if (reservedIds.size === 0) throw new Error(`Domain ${terms.domainId} is already reserved`);
  const { feePolicy } = context.getSettings(marketSettings);
  return transaction
    .insertInto('sales')
    .values({
      ...terms,
      id,
      userId: inquiry.userId,
      inquiryId: inquiry.id,
      name: inquiry.name,
      currency: inquiry.currency,
      buyerEmail: inquiry.buyerEmail,
      feeMinor: calculateSaleProceeds(terms.priceMinor, feePolicy).feeMinor,
      createdAt: context.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Records that the payment was captured, and turns the other buyers away. Delivery is separate. */
export async function confirmSale(
  context: Context,
  transaction: Transaction,
  sale: Sale,
): Promise<Sale> {
  const price = formatAskingPrice(sale.priceMinor, sale.currency);
  const notice = sale.leaseMonthCount
    ? 'The first lease payment was received.'
    : `Payment of ${price} was received.`;
  await addThreadNotice(context, transaction, sale, 'pay', notice);
  if (sale.checkoutLinkId) await closeLink(transaction, sale.checkoutLinkId, 'paid');
  // The seller can have sent a newer link while the payment was being captured.
  await revokeOpenLink(transaction, sale.inquiryId);
  const { listingId } = await getInquiry(transaction, sale.inquiryId);
  await expireCompetingInquiries(context, transaction, listingId);
  return updateSale(transaction, sale, { status: 'paid' });
}

/** Ends an undelivered sale of a checkout link. The seller keeps the name; the buyer pays nothing. */
export async function cancelSale(
  context: Context,
  transaction: Transaction,
  sale: Sale,
): Promise<void> {
  await releaseSaleReservation(transaction, sale);
  await cancelPayments(context, transaction, [sale.paymentId]);
  await updateSale(transaction, sale, { status: 'cancelled' });
}
