import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { isDelivered } from '@domain-manager/core/sales/sale-status';
import { secondsInDay } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { formatUtcDate } from '../../infrastructure/format-utc';
import { ProblemError } from '../../infrastructure/http/problem';
import { enqueueMail } from '../../infrastructure/mail/outbox';
import { consumeRateLimit } from '../../infrastructure/rate-limit';
import { generateToken, hashToken } from '../../infrastructure/secret-tokens';
import { marketSettings } from '../inquiries/settings';
import { moveToBuyer } from './move-sold-name';
import { assignCashFlows } from './record-cash-flow';
import {
  requireUnreservedDomain,
  lockDeliveredDomain,
  lockSale,
  updateSale,
  type Sale,
} from './sale-rows';

const RESEND_LIMIT = { name: 'claim-link', maxCount: 5, windowSeconds: secondsInDay };

export const CLAIM_STATUSES = ['open', 'expired', 'claimed', 'cancelled'] as const;

type ClaimStatus = (typeof CLAIM_STATUSES)[number];

const REFUSAL_MESSAGES: Record<Exclude<ClaimStatus, 'open'>, string> = {
  expired: 'This claim link has expired. We can e-mail you a new one.',
  claimed: 'This name has already been claimed.',
  cancelled: 'This purchase was reversed, so there is nothing to claim.',
};

function createClaimError(status: keyof typeof REFUSAL_MESSAGES): ProblemError {
  return new ProblemError(409, `claim_${status}`, REFUSAL_MESSAGES[status]);
}

export function getClaimStatus(sale: Sale, now: Date): ClaimStatus {
  if (!isDelivered(sale.status)) return 'cancelled';
  if (sale.claimedAt) return 'claimed';
  return sale.claimExpiresAt && sale.claimExpiresAt > now ? 'open' : 'expired';
}

export function getSaleByClaimToken(transaction: Transaction, token: string): Promise<Sale> {
  const detail = "This claim link isn't valid. Use the link in the latest e-mail we sent you.";
  return transaction
    .selectFrom('sales')
    .selectAll()
    .where('claimTokenHash', '=', hashToken(token))
    .executeTakeFirstOrThrow(() => new ProblemError(404, 'not_found', detail));
}

/** Replaces any earlier link. It is only ever mailed, because the seller knows the checkout URL. */
export async function sendClaimLink(
  context: Context,
  transaction: Transaction,
  sale: Sale,
): Promise<void> {
  const token = generateToken();
  const name = toDisplayName(sale.name);
  const claimExpiresAt = addUtcDays(
    context.clock.now(),
    context.getSettings(marketSettings).claimLinkDays,
  );
  await updateSale(transaction, sale, { claimTokenHash: hashToken(token), claimExpiresAt });
  await enqueueMail(context, transaction, {
    to: sale.buyerEmail,
    subject: `Claim ${name}`,
    paragraphs: [
      `${name} is waiting for you. Put it into your Domain Manager account, or create one for free.`,
      `Don't forward this e-mail: anyone with the link can claim the name. The link works until ${formatUtcDate(claimExpiresAt)}. After that we keep the name safe, and you can ask for a new link.`,
    ],
    action: { label: 'Claim your name', url: `${context.configuration.appUrl}/claim/${token}` },
  });
}

export async function resendClaimLink(context: Context, saleId: string): Promise<void> {
  await consumeRateLimit(context, RESEND_LIMIT, saleId);
  await context.database.runAsSystem(async (transaction) => {
    const sale = await lockSale(transaction, saleId);
    const status = getClaimStatus(sale, context.clock.now());
    if (status === 'claimed' || status === 'cancelled') throw createClaimError(status);
    await sendClaimLink(context, transaction, sale);
  });
}

/** Moves the name from escrow into the account of `userId`. Repeating it has no effect. */
export function claimName(context: Context, userId: string, token: string): Promise<Sale> {
  return context.database.runAsSystem(async (transaction) => {
    const sale = await lockSale(transaction, (await getSaleByClaimToken(transaction, token)).id);
    const status = getClaimStatus(sale, context.clock.now());
    if (status === 'claimed' && sale.buyerUserId === userId) return sale;
    if (status !== 'open') throw createClaimError(status);
    const domain = await lockDeliveredDomain(transaction, sale);
    if (!domain) {
      const detail = 'The registry has removed this name. Contact support for a full refund.';
      throw new ProblemError(409, 'name_removed', detail);
    }
    await requireUnreservedDomain(transaction, domain);
    const claimedSale = await moveToBuyer(context, transaction, sale, {
      ...pick(domain, ['transferHoldUntil', 'acquisitionPriceMinor', 'acquiredAt']),
      buyerUserId: userId,
    });
    await assignCashFlows(transaction, claimedSale, userId);
    return claimedSale;
  });
}
