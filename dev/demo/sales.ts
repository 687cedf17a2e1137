import { subHours } from 'date-fns';
import { sql } from 'kysely';
import { createLeaseSchedule } from '@domain-manager/core/sales/create-lease-schedule';
import type { Context } from '@domain-manager/server/infrastructure/context';
import { findOpenLink } from '@domain-manager/server/modules/inquiries/checkout-links';
import { getInquiry } from '@domain-manager/server/modules/inquiries/inquiry-rows';
import {
  selectListings,
  type Listing,
} from '@domain-manager/server/modules/inquiries/listing-rows';
import { setInquiryUnread } from '@domain-manager/server/modules/inquiries/read-state';
import {
  startPayoutOnboarding,
  syncPayoutAccount,
} from '@domain-manager/server/modules/payments/payout-accounts';
import { requestCharge } from '@domain-manager/server/modules/payments/request-payment';
import { syncPayment } from '@domain-manager/server/modules/payments/sync-payment';
import { deliverSale } from '@domain-manager/server/modules/sales/deliver-sale';
import { releaseDuePayouts } from '@domain-manager/server/modules/sales/release-payouts';
import { recordSalePayment } from '@domain-manager/server/modules/sales/sale-payments';
import { confirmSale, startSale } from '@domain-manager/server/modules/sales/start-sale';
import { waitForTasks } from '../control-tasks';
import type { Fakes } from '../create-fakes';
import { applyDomainAction } from '../seed/apply-domain-action';
import { seedAccount } from '../seed/seed-account';
import { calculateStepAmount, seedConversation, seedDemoInquiries, type Step } from './inquiries';
import { getContextAt, runWithoutNotifications } from './past-events';

const SALE_COUNT = 48;
const AVERAGE_SALE_INTERVAL_HOURS = (2 * 365 * 24) / SALE_COUNT;
/** By sale index. Each of these leases is still running. */
const LEASE_MONTH_COUNTS: Record<number, number> = { 3: 12, 14: 24, 30: 36 };
const BUYER_NAMES = ['amara', 'jonas', 'mei', 'oliver', 'sofia', 'kenji', 'hannah'];
const BUYER_DOMAINS = [
  'example.com',
  'fieldnote.example',
  'example.org',
  'larkspur.example',
  'example.net',
];

interface PastSale {
  listing: Listing;
  index: number;
  buyerUserId: string;
}

function createSteps(index: number, percent: number): Step[] {
  if (index % 3 === 0)
    return [
      ['offer', 'We can pay right away.', percent],
      ['checkout', 'Agreed, thank you.', percent],
    ];
  return [
    ['offer', 'We are renaming our company. Is there room on the price?', percent - 25],
    ['counter', 'A little. This is my best price.', percent],
    ['offer', 'All right, we will take it.', percent],
    ['checkout', '', percent],
  ];
}

/** Charges first and then records the sale in one transaction, so the worker never sees it half done. */
async function seedPastSale(
  context: Context,
  fakes: Fakes,
  { listing, index, buyerUserId }: PastSale,
): Promise<void> {
  const soldAt = subHours(
    context.clock.now(),
    50 + index * AVERAGE_SALE_INTERVAL_HOURS + ((index * index * 53) % 290),
  );
  const percent = 70 + ((index * 7) % 26);
  const priceMinor = calculateStepAmount(listing, percent);
  const leaseMonthCount = LEASE_MONTH_COUNTS[index] ?? null;
  const card = await fakes.paymentGateway.createCard();
  const payments: { paymentId: string; amountMinor: number; dueAt: Date }[] = [];
  for (const { amountMinor, dueAt } of createLeaseSchedule(
    priceMinor,
    leaseMonthCount ?? 1,
    soldAt,
  )) {
    if (dueAt > context.clock.now()) break;
    const charge = {
      purpose: 'demo',
      referenceId: listing.id,
      description: listing.name,
      currency: listing.currency,
    };
    const paymentId = await context.database.runAsSystem((transaction) =>
      requestCharge(getContextAt(context, dueAt), transaction, {
        ...charge,
        amountMinor,
        card,
        userId: null,
        returnUrl: null,
      }),
    );
    await syncPayment(getContextAt(context, dueAt), paymentId);
    payments.push({ paymentId, amountMinor, dueAt });
  }

  await runWithoutNotifications(context, async (transaction) => {
    const inquiry = await seedConversation(context, transaction, listing, {
      email: `${BUYER_NAMES[index % BUYER_NAMES.length]}@${BUYER_DOMAINS[index % BUYER_DOMAINS.length]}`,
      steps: createSteps(index, percent),
      endsAt: subHours(soldAt, 2),
    });
    const link = await findOpenLink(transaction, inquiry.id);
    const [firstPayment, ...laterPayments] = payments;
    if (!link || !firstPayment)
      throw new Error(`The demo sale of ${listing.name} has no link or payment`);
    await sql`UPDATE domains SET acquired_at = least(acquired_at, ${subHours(soldAt, 3000)}) WHERE id = ${listing.domainId}`.execute(
      transaction,
    );
    const saleContext = getContextAt(context, soldAt);
    const sale = await startSale(saleContext, transaction, inquiry, {
      domainId: listing.domainId,
      checkoutLinkId: link.id,
      paymentId: firstPayment.paymentId,
      priceMinor,
      leaseMonthCount,
      buyerUserId,
    });
    await deliverSale(saleContext, transaction, await confirmSale(saleContext, transaction, sale));
    await setInquiryUnread(transaction, await getInquiry(transaction, inquiry.id), false);
    for (const payment of laterPayments) {
      await recordSalePayment(getContextAt(context, payment.dueAt), transaction, sale, payment);
      await sql`UPDATE lease_installments SET paid_at = due_at WHERE sale_id = ${sale.id} AND due_at = ${payment.dueAt}`.execute(
        transaction,
      );
    }
  });
}

async function seedPayouts(
  context: Context,
  fakes: Fakes,
  userId: string,
  email: string,
): Promise<void> {
  await startPayoutOnboarding(context, {
    userId,
    email,
    countryCode: 'US',
    returnUrl: context.configuration.appUrl,
  });
  const account = await syncPayoutAccount(context, userId);
  if (account) await fakes.paymentGateway.completeOnboarding(account.accountRef);
  await syncPayoutAccount(context, userId);
  await releaseDuePayouts(context, userId);
  await waitForTasks(context);
  await context.database.runAsSystem((transaction) =>
    sql`
      UPDATE payouts SET created_at = payout_due_at, paid_at = payout_due_at
      FROM sale_payments WHERE key = sale_payments.id::text AND payouts.user_id = ${userId}
    `.execute(transaction),
  );
}

/** Gives the demo user something to buy in the marketplace. */
async function relistBoughtNames(context: Context, userId: string): Promise<void> {
  const domains = await context.database.runAsUser(userId, (transaction) =>
    transaction
      .selectFrom('domains')
      .select(['id', 'name', sql<number>`acquisition_price_minor * 2`.as('priceMinor')])
      .where('userId', '=', userId)
      .where('status', '=', 'active')
      .where('transferHoldUntil', '<', context.clock.now())
      .limit(15)
      .execute(),
  );
  const prices = Object.fromEntries(domains.map(({ name, priceMinor }) => [name, { priceMinor }]));
  await applyDomainAction(context, userId, domains, 'import_prices', {
    prices,
    listsUnlisted: true,
  });
  await applyDomainAction(context, userId, domains, 'list_for_sale', {
    method: 'lease_to_own',
    currency: 'USD',
    minOfferMinor: 50_000,
    showsLandingPage: 'unless_in_use',
    publishesForSaleRecord: true,
  });
}

/** Adds open inquiries and two years of sales. A second account holds the sold names. */
export async function seedDemoSales(
  context: Context,
  fakes: Fakes,
  userId: string,
  { email, password }: { email: string; password: string },
): Promise<void> {
  const listings = await context.database.runAsUser(userId, (transaction) =>
    selectListings(transaction)
      .where('userId', '=', userId)
      .where('active', '=', true)
      .where(sql<boolean>`price_minor BETWEEN 120000 AND 1000000 AND min_offer_minor <= 30000`)
      .orderBy(sql`md5(name || 'sale')`)
      .limit(SALE_COUNT + 10)
      .execute(),
  );
  const buyer = await seedAccount(context, fakes, { email: 'demo-buyer@example.com', password });
  for (const [index, listing] of listings.splice(0, SALE_COUNT).entries()) {
    await seedPastSale(context, fakes, { listing, index, buyerUserId: buyer.userId });
  }
  await seedPayouts(context, fakes, userId, email);
  await relistBoughtNames(context, buyer.userId);
  await seedDemoInquiries(context, userId, listings);
}
