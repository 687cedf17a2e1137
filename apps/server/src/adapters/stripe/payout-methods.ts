import type Stripe from 'stripe';
import type { PayoutGateway } from '../../interfaces/payment-gateway';
import { createMetadata, findByIdempotencyKey, getExpandedObject } from './convert-objects';
import { throwGatewayError } from './stripe-errors';

/** A payout is a Connect transfer. Stripe then pays the seller's bank on the account's schedule. */
export function createPayoutMethods(stripe: Stripe): PayoutGateway {
  return {
    async createPayoutAccount({ idempotencyKey, email, countryCode }) {
      const account = await stripe.accounts
        .create(
          {
            email,
            country: countryCode,
            capabilities: { transfers: { requested: true } },
            controller: {
              fees: { payer: 'application' },
              losses: { payments: 'application' },
              stripe_dashboard: { type: 'express' },
            },
          },
          { idempotencyKey },
        )
        .catch(throwGatewayError);
      return { accountRef: account.id };
    },

    async createOnboardingLink({ accountRef, returnUrl }) {
      const { url } = await stripe.accountLinks.create({
        account: accountRef,
        type: 'account_onboarding',
        refresh_url: returnUrl,
        return_url: returnUrl,
      });
      return { url };
    },

    async getPayoutAccount(accountRef) {
      const account = await stripe.accounts.retrieve(accountRef);
      return {
        payoutsEnabled: account.capabilities?.transfers === 'active' && account.payouts_enabled,
      };
    },

    async createPayout({ idempotencyKey, accountRef, sourcePaymentRef, amountMinor, description }) {
      const intent = await stripe.paymentIntents.retrieve(sourcePaymentRef, {
        expand: ['latest_charge.balance_transaction'],
      });
      const charge = getExpandedObject(intent.latest_charge, 'latest_charge');
      // A transfer must be in the currency in which its source charge settled.
      const settlement = getExpandedObject(charge.balance_transaction, 'balance_transaction');
      const transfer = await stripe.transfers
        .create(
          {
            amount: Math.round(amountMinor * (settlement.amount / charge.amount)),
            currency: settlement.currency,
            destination: accountRef,
            source_transaction: charge.id,
            description,
            metadata: createMetadata(idempotencyKey),
          },
          { idempotencyKey },
        )
        .catch(throwGatewayError);
      return { payoutRef: transfer.id };
    },

    async findPayout({ idempotencyKey, accountRef }) {
      const transfer = await findByIdempotencyKey(
        stripe.transfers.list({ destination: accountRef, limit: 100 }),
        idempotencyKey,
      );
      return transfer && { payoutRef: transfer.id };
    },

    async reversePayout(payoutRef) {
      // No fixed idempotency key: Stripe would replay a refusal for the seller's empty balance.
      if ((await stripe.transfers.retrieve(payoutRef)).reversed) return;
      await stripe.transfers.createReversal(payoutRef).catch(throwGatewayError);
    },
  };
}
