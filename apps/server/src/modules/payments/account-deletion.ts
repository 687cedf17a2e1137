import { formatMoney } from '@domain-manager/core/money/format-money';
import { accountDeletionHooks } from '../accounts/delete-account';
import { getAccountBalances } from './ledger';
import { listPaymentProfiles } from './read-profiles';
import { deleteGatewayCards } from './write-profiles';

export const paymentsDeletionHook = accountDeletionHooks.provide({
  async findBlocker(transaction, userId) {
    const balances = [
      ...(await getAccountBalances(transaction, 'seller_payable', userId)),
      ...(await getAccountBalances(transaction, 'refunds_payable', userId)),
    ];
    if (balances.length === 0) return undefined;
    const amounts = balances.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency));
    return `Your balance from sales or refunds (${amounts.join(', ')}) has to be settled first.`;
  },

  async eraseData(_context, transaction, userId) {
    await deleteGatewayCards(transaction, await listPaymentProfiles(transaction, userId));
  },
});
