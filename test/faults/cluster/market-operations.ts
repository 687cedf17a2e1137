import { orderNames, pickNames } from './domain-operations';
import { RefusalError, sendRequest } from './send-request';

async function listName(input, overrides) {
  const { otherAccount: account, random } = input;
  const [name] = await pickNames({ ...input, account }, 1);
  const terms = {
    method: 'buy_now',
    priceMinor: random.getInteger(200, 900) * 100,
    minOfferMinor: 10_000,
    currency: 'USD',
    ...overrides,
  };
  await sendRequest(account, 'put', `/v1/domains/${name}/listing`, terms);
  return { name, ...terms };
}

/** Pays and never returns to our page. Returns the gateway's record of the checkout. */
async function payHostedPage({ paymentGateway }, url) {
  const checkoutRef = url.split('/').at(-1);
  await paymentGateway.payCheckout(checkoutRef);
  return paymentGateway.getCheckout(checkoutRef);
}

/** A buyer without an account submits the form of Buy now or Start lease, and pays. */
async function buyAsGuest(cluster, { name, priceMinor, currency, leaseMonthCount }, email) {
  const fields = { email, priceMinor, currency, ...(leaseMonthCount && { leaseMonthCount }) };
  const url = `${cluster.url}/market/${name}/${leaseMonthCount ? 'lease' : 'buy'}`;
  const response = await fetch(url, {
    method: 'POST',
    redirect: 'manual',
    body: new URLSearchParams(fields),
  });
  await response.body?.cancel();
  if (response.status !== 303) throw new RefusalError(String(response.status));
  return payHostedPage(cluster.fakes, response.headers.get('location'));
}

async function claimMailedNames({ cluster, account }) {
  for (const token of cluster.claimTokens.splice(0))
    await sendRequest(account, 'post', '/v1/claims', { token });
}

export async function sellName(input) {
  const listing = await listName(input);
  const buyFromCart = () => orderNames(input, [listing.name], 'market_buy');
  const buyFromPage = (index) =>
    buyAsGuest(input.cluster, listing, `buyer-${input.id}-${index}@example.com`);
  const purchases = input.random.pickItem([
    [buyFromCart],
    [buyFromPage],
    [buyFromPage, buyFromCart],
    [buyFromPage, buyFromPage],
  ]);
  const results = await Promise.allSettled(purchases.map((buyName, index) => buyName(index)));
  await claimMailedNames(input);
  for (const { reason } of results) if (reason) throw reason;
}

/** Pays towards one of the account's leases, or starts one, whose card may decline from then on. */
export async function leaseName(input) {
  const { cluster, account, id, random } = input;
  const { items } = await sendRequest(account, 'get', '/v1/leases');
  const lease = items.find(({ role, status }) => role === 'buyer' && status === 'leasing');
  if (lease && random.getFraction() < 0.5) {
    const body = { scope: random.pickItem(['next', 'payoff']), returnUrl: cluster.url };
    const { url } = await sendRequest(account, 'post', `/v1/leases/${lease.id}/payments`, body);
    return payHostedPage(cluster.fakes, url);
  }
  const terms = { method: 'lease_to_own', leaseMonthCount: random.getInteger(2, 3) };
  const listing = await listName(input, terms);
  const { card } = await buyAsGuest(cluster, listing, `lessee-${id}@example.com`);
  if (card && random.getFraction() < 0.4)
    await cluster.fakes.paymentGateway.setCardBehavior(card.paymentMethodRef, 'decline');
  await claimMailedNames(input);
}

/** A bank decides the oldest open dispute, or disputes all or part of a recent payment. */
export async function disputePayment({ cluster, random, disputes }) {
  const { paymentGateway } = cluster.fakes;
  if (disputes.openRefs.length > 0 && random.getFraction() < 0.45)
    return paymentGateway.closeDispute(disputes.openRefs.shift(), random.pickItem(['won', 'lost']));
  const payments = await cluster.queryRows(
    `SELECT payment_ref, amount_minor FROM payments WHERE status = 'succeeded' AND (purpose = 'order') = $1
     ORDER BY succeeded_at DESC LIMIT 20`,
    [random.getFraction() < 0.4],
  );
  const { paymentRef, amountMinor } = random.pickItem(payments) ?? {};
  if (!paymentRef || disputes.paymentRefs.has(paymentRef))
    throw new RefusalError('no_undisputed_payment');
  disputes.paymentRefs.add(paymentRef);
  const disputedMinor = random.pickItem([amountMinor, random.getInteger(1, amountMinor - 1)]);
  disputes.openRefs.push(await paymentGateway.openDispute(paymentRef, disputedMinor));
}
