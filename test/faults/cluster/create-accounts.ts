import { range } from 'es-toolkit';
import { seedPaymentProfile } from '../../../dev/seed/seed-payment-profile';

const CARD_BEHAVIORS = [
  'approve',
  'approve',
  'delay_refund',
  'approve',
  'delay',
  'approve',
  'approve',
  'decline',
];
const SEEDED_NAME_COUNT = 24;

export function createAccounts(cluster, accountCount) {
  return Promise.all(
    range(accountCount).map(async (accountIndex) => {
      const seededNames = range(SEEDED_NAME_COUNT).map(
        (index) => `owned-${accountIndex}-${index}.com`,
      );
      const account = await cluster.createAccount({ names: seededNames });
      await seedPaymentProfile(cluster.context, cluster.fakes, account.userId, {
        behavior: CARD_BEHAVIORS[accountIndex % CARD_BEHAVIORS.length],
        isDefault: true,
        expiryYear: 2999,
      });
      const [{ id: paymentProfileId }] = await cluster.queryRows(
        'SELECT id FROM payment_profiles WHERE user_id = $1 AND is_default',
        [account.userId],
      );
      return { ...account, seededNames, paymentProfileId };
    }),
  );
}
