import { generateToken, hashToken } from '@domain-manager/server/infrastructure/secret-tokens';
import { createMarketDriver } from '../support/market';

const TERMS = { method: 'buy_now', currency: 'USD', priceMinor: 480_000, minOfferMinor: 10_000 };
const LEASE_TERMS = { ...TERMS, method: 'lease_to_own', leaseMonthCount: 4 };

async function listName({ owner }, name, terms = TERMS) {
  await owner.put(`/v1/domains/${name}/listing`, terms);
  return { seller: owner, name };
}

async function walkSellerSettings({ server, owner, recordDuration, account: { userId } }) {
  await owner.put('/v1/sale-defaults', { ...TERMS, theme: 'plain', headline: 'For sale' });
  const { id } = (await owner.post('/v1/saved-replies', { title: 'Firm', body: 'It is firm.' }))
    .body;
  await owner.delete(`/v1/saved-replies/${id}`);
  await owner.post('/v1/payout-account/onboarding', { countryCode: 'US', returnUrl: server.url });
  const [{ accountRef }] = await server.queryRows(
    'SELECT account_ref FROM payout_accounts WHERE user_id = $1',
    [userId],
  );
  // The gateway stand-in signs and sends the request.
  await recordDuration('POST /v1/payment-events', () =>
    server.fakes.paymentGateway.completeOnboarding(accountRef),
  );
  await owner.post('/v1/payout-account/sync');
}

async function walkNegotiation(walk, market) {
  const { owner } = walk;
  const { id, path } = await market.makeOffer(await listName(walk, walk.name));
  await owner.get(path);
  await owner.post(`${path}/read`);
  await owner.post(`${path}/messages`, { message: 'Yes, it is.' });
  await owner.post(`${path}/counters`, { amountMinor: 60_000 });
  await owner.post(`${path}/checkout-links`, { amountMinor: 50_000 });
  await owner.get(`${path}/checkout-links/open`);
  await owner.delete(`${path}/checkout-links/open`);
  await owner.post(`${path}/decline`, {});
  await owner.post('/v1/inquiries/batch', { action: 'reply', message: 'Sorry.', items: [{ id }] });
}

async function refundSale({ server, owner }, saleId) {
  await server.queryRows('UPDATE sales SET refund_requested_at = now() WHERE id = $1', [saleId]);
  await owner.post(`/v1/sales/${saleId}/refund`);
}

async function walkSale(walk, market) {
  const { server, owner } = walk;
  const [name] = await walk.addDomains(1);
  const { link } = await market.sendCheckout(await listName(walk, name));
  await createMarketDriver(server).payLink(link);
  const [{ id }] = (await owner.get('/v1/sales')).body.items;
  await owner.get(`/v1/sales/${id}`);
  await refundSale(walk, id);
}

async function walkLease(walk, market) {
  const { server, anonymous } = walk;
  const [name] = await walk.addDomains(1);
  await listName(walk, name, LEASE_TERMS);
  const form = { ...LEASE_TERMS, email: 'lessee@example.com' };
  await market.payHostedPage((await market.submitForm(`/market/${name}/lease`, form)).location);

  async function createClaimToken() {
    const token = generateToken();
    await server.queryRows('UPDATE sales SET claim_token_hash = $2 WHERE name = $1', [
      name,
      hashToken(token),
    ]);
    return { token };
  }

  const buyer = walk.createClient((await server.createAccount()).accessToken);
  await anonymous.post('/v1/claims/preview', await createClaimToken());
  await anonymous.post('/v1/claims/resend', await createClaimToken());
  await buyer.post('/v1/claims', await createClaimToken());
  const [{ id }] = (await buyer.get('/v1/leases')).body.items;
  await buyer.get(`/v1/leases/${id}`);
  const payment = await buyer.post(`/v1/leases/${id}/payments`, {
    scope: 'next',
    returnUrl: server.url,
  });
  await market.payHostedPage(payment.body.url);
  await refundSale(walk, id);
}

/** Leaves `walk.name` listed. */
export async function walkSaleRoutes(walk) {
  const market = createMarketDriver({ ...walk.server, anonymous: walk.anonymous });
  await walkSellerSettings(walk);
  await walkNegotiation(walk, market);
  await walkSale(walk, market);
  await walkLease(walk, market);
}
