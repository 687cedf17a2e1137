import {
  GatewayRejectionError,
  type PayoutGateway,
} from '@domain-manager/server/interfaces/payment-gateway';
import type { GatewayState } from './gateway-state';

export function createPayoutMethods({ store, pageUrl }: GatewayState): PayoutGateway {
  return {
    async createPayoutAccount({ idempotencyKey }) {
      const account = await store.insert(
        'payout_account',
        { status: 'onboarding' },
        idempotencyKey,
      );
      return { accountRef: account.ref };
    },
    async createOnboardingLink({ accountRef, returnUrl }) {
      await store.update('payout_account', accountRef, {}, { returnUrl });
      return { url: `${pageUrl}/onboarding/${accountRef}` };
    },
    async getPayoutAccount(accountRef) {
      const account = await store.get('payout_account', accountRef);
      return { payoutsEnabled: account.status === 'enabled' };
    },
    async createPayout({ idempotencyKey, accountRef, sourcePaymentRef, amountMinor, currency }) {
      const account = await store.get('payout_account', accountRef);
      if (account.status !== 'enabled') {
        throw new GatewayRejectionError(`Account ${accountRef} has not completed onboarding`);
      }
      const payment = await store.get('payment', sourcePaymentRef);
      if (
        payment.status !== 'succeeded' ||
        payment.currency !== currency ||
        amountMinor > payment.amountMinor
      ) {
        throw new GatewayRejectionError(
          `Payment ${sourcePaymentRef} cannot fund ${amountMinor} ${currency}`,
        );
      }
      const payout = { accountRef, sourcePaymentRef, amountMinor, currency };
      return { payoutRef: (await store.insert('payout', payout, idempotencyKey)).ref };
    },
    async findPayout({ idempotencyKey }) {
      const payout = await store.findByKey('payout', idempotencyKey);
      return payout && { payoutRef: payout.ref };
    },
    async reversePayout(payoutRef) {
      const { amountMinor, currency } = await store.get('payout', payoutRef);
      await store.insert('reversal', { payoutRef, amountMinor, currency }, payoutRef);
    },
  };
}

export async function completeOnboarding(state: GatewayState, accountRef: string): Promise<void> {
  await state.store.update('payout_account', accountRef, {}, { status: 'enabled' });
  await state.events.send('payout_account', accountRef);
}
