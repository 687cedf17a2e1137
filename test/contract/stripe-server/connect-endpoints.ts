import { sumBy } from 'es-toolkit';
import { getUnixTime, StripeApiError } from './stripe-state';

function createAccountLink(state, { account, return_url: returnUrl }) {
  if (!/^https?:/.test(returnUrl))
    throw new StripeApiError('Not a valid URL', { code: 'url_invalid' });
  const { id } = state.get('account', account);
  return {
    object: 'account_link',
    created: getUnixTime(),
    expires_at: getUnixTime() + 300,
    url: `${state.url}/hosted/${id}`,
  };
}

function createTransfer(state, { amount, currency, destination, source_transaction, metadata }) {
  if (state.get('account', destination).capabilities.transfers !== 'active') {
    throw new StripeApiError(`${destination} lacks the transfers capability`, {
      code: 'insufficient_capabilities_for_transfer',
    });
  }
  const settlement = state.get(
    'balance_transaction',
    state.get('charge', source_transaction).balance_transaction,
  );
  const transferredAmount = sumBy(
    state.filter('transfer', { source_transaction }),
    (transfer) => transfer.amount,
  );
  if (currency !== settlement.currency || Number(amount) > settlement.amount - transferredAmount) {
    throw new StripeApiError(`${source_transaction} cannot fund ${amount} ${currency}`);
  }
  return state.insert('tr', 'transfer', {
    amount: Number(amount),
    currency,
    destination,
    source_transaction,
    metadata,
    amount_reversed: 0,
    reversed: false,
    reversals: { object: 'list', data: [], has_more: false, url: '' },
  });
}

function createReversal(state, _parameters, id) {
  const transfer = state.get('transfer', id);
  if (transfer.reversed) throw new StripeApiError(`${id} is already fully reversed`);
  Object.assign(transfer, { reversed: true, amount_reversed: transfer.amount });
  return state.insert('trr', 'transfer_reversal', {
    transfer: id,
    amount: transfer.amount,
    currency: transfer.currency,
  });
}

export const connectEndpoints = {
  'POST /v1/accounts': (state, { email, country }) =>
    state.insert('acct', 'account', {
      email,
      country,
      payouts_enabled: false,
      capabilities: { transfers: 'inactive' },
    }),
  'GET /v1/accounts/{account}': (state, _parameters, id) => state.get('account', id),
  'POST /v1/account_links': createAccountLink,
  'POST /v1/transfers': createTransfer,
  'GET /v1/transfers': (state, parameters) => state.list('transfer', parameters),
  'GET /v1/transfers/{transfer}': (state, _parameters, id) => state.get('transfer', id),
  'POST /v1/transfers/{id}/reversals': createReversal,
};
