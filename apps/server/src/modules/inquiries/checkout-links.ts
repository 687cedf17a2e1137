import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { formatMoney } from '@domain-manager/core/money/format-money';
import type { Selectable } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { CheckoutLinks } from '../../infrastructure/database/schema.generated';
import { createValidationError } from '../../infrastructure/http/problem';
import { generateToken, hashToken } from '../../infrastructure/secret-tokens';
import { applyInquiryEvent, type NewMessage } from './apply-inquiry-event';
import type { Inquiry } from './inquiry-rows';
import { marketSettings } from './settings';
import { cancelLinkPaymentsTask } from './tasks';

export type CheckoutLink = Selectable<CheckoutLinks>;

type CheckoutTerms = Pick<CheckoutLink, 'amountMinor'> &
  Partial<Pick<CheckoutLink, 'leaseMonthCount' | 'followsListing'>>;

export function isPayableAmount({ paymentGateway }: Context, amountMinor: number): boolean {
  const { minChargeMinor, maxChargeMinor } = paymentGateway.limits;
  return amountMinor >= minChargeMinor && amountMinor <= maxChargeMinor;
}

export function requirePayableAmount(
  context: Context,
  amountMinor: number,
  currency: string,
): void {
  if (isPayableAmount(context, amountMinor)) return;
  const { minChargeMinor, maxChargeMinor } = context.paymentGateway.limits;
  throw createValidationError(
    'amountMinor',
    `A payment must be between ${formatMoney(minChargeMinor, currency)} and ${formatMoney(maxChargeMinor, currency)}.`,
  );
}

/** Returns when a checkout link or a counter that is sent now expires. */
export function getProposalExpiry(context: Context): Date {
  const { checkoutLinkDays } = context.getSettings(marketSettings);
  return addUtcDays(context.clock.now(), checkoutLinkDays);
}

export function findOpenLink(
  transaction: Transaction,
  inquiryId: string,
): Promise<CheckoutLink | undefined> {
  return transaction
    .selectFrom('checkoutLinks')
    .selectAll()
    .where('inquiryId', '=', inquiryId)
    .where('status', '=', 'open')
    .executeTakeFirst();
}

/** Also cancels the link's payments, except one that has already won the name. */
export async function closeLink(
  transaction: Transaction,
  checkoutLinkId: string,
  status: Exclude<CheckoutLink['status'], 'open'>,
): Promise<void> {
  await transaction
    .updateTable('checkoutLinks')
    .set({ status })
    .where('id', '=', checkoutLinkId)
    .execute();
  await cancelLinkPaymentsTask.enqueue(transaction, { checkoutLinkId });
}

export async function revokeOpenLink(transaction: Transaction, inquiryId: string): Promise<void> {
  const link = await findOpenLink(transaction, inquiryId);
  if (link) await closeLink(transaction, link.id, 'revoked');
}

/** Replaces the open link of the locked `inquiry`, and records `message` in its thread. */
export async function createCheckoutLink(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  terms: CheckoutTerms,
  message: NewMessage,
): Promise<CheckoutLink> {
  requirePayableAmount(context, terms.amountMinor, inquiry.currency);
  await applyInquiryEvent(context, transaction, inquiry, {
    event: 'send_checkout',
    message: { ...message, kind: 'checkout', priceMinor: terms.amountMinor },
  });
  await revokeOpenLink(transaction, inquiry.id);
  const token = generateToken();
  return transaction
    .insertInto('checkoutLinks')
    .values({
      ...terms,
      userId: inquiry.userId,
      inquiryId: inquiry.id,
      tokenHash: hashToken(token),
      tokenCiphertext: context.encryption.encrypt(token),
      createdAt: context.clock.now(),
      expiresAt: getProposalExpiry(context),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
