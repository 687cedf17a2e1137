import { randomUUID } from 'node:crypto';
import { verifyLedger } from '@domain-manager/server/modules/payments/verify-ledger';
import { createTransport } from 'nodemailer';
import { readBody } from './read-body';

/** Returns functions that act as sellers and buyers on the test `server`. */
export function createMarketDriver(server) {
  const { paymentGateway } = server.fakes;

  /** Lists a new name of a new seller, by default for $4,800 with offers from $100. */
  async function listName({ name = `fern-${randomUUID().slice(0, 8)}.com`, ...overrides } = {}) {
    const seller = await server.createAccount({ names: [name] });
    const terms = {
      method: 'buy_now',
      priceMinor: 480000,
      minOfferMinor: 10000,
      currency: 'USD',
      ...overrides,
    };
    await readBody(seller.put(`/v1/domains/${name}/listing`, terms));
    return { seller, name, terms };
  }

  async function makeOffer({ seller, name }, overrides = {}) {
    const offer = {
      email: `buyer-${randomUUID()}@example.com`,
      offerMinor: 40000,
      message: 'Is it free?',
      ...overrides,
    };
    const { threadUrl } = await readBody(server.anonymous.post(`/v1/market/${name}/offers`, offer));
    const { items } = await readBody(seller.get('/v1/inquiries'));
    const { id } = items.find(({ buyerEmail }) => buyerEmail === offer.email);
    return { id, path: `/v1/inquiries/${id}`, email: offer.email, threadUrl };
  }

  /** Makes an offer and answers it with a checkout link. */
  async function sendCheckout(listing, amountMinor = 50000, offer = {}) {
    const inquiry = await makeOffer(listing, offer);
    const link = await readBody(
      listing.seller.post(`${inquiry.path}/checkout-links`, { amountMinor }),
    );
    return { ...inquiry, link };
  }

  /** Returns the payment's row after all tasks have run. */
  async function payLink(link) {
    const { paymentId } = await readBody(
      server.anonymous.post(`/dev/checkout-links/${link.id}/pay`, {}),
    );
    return (await server.queryRows('SELECT * FROM payments WHERE id = $1', [paymentId]))[0];
  }

  async function submitForm(url, fields = {}) {
    const response = await fetch(new URL(url, server.url), {
      method: 'POST',
      redirect: 'manual',
      body: new URLSearchParams(fields),
    });
    return {
      status: response.status,
      location: response.headers.get('location'),
      body: await response.text(),
    };
  }

  async function payHostedPage(url) {
    await paymentGateway.payCheckout(url.split('/').at(-1));
    await server.waitForTasks();
  }

  async function listMail(email, subjectPattern = /./) {
    await server.waitForTasks();
    return server.sentMail.filter(
      ({ to, subject }) => to === email && subjectPattern.test(subject),
    );
  }

  /** Returns the URL of the button in the latest matching mail. */
  async function getMailedUrl(email, subjectPattern) {
    return (await listMail(email, subjectPattern)).at(-1).text.split(' ').at(-1);
  }

  async function getClaimToken(email) {
    return (await getMailedUrl(email, /^Claim /)).split('/').at(-1);
  }

  /** Returns the new account that claimed the name. */
  async function claimName(email) {
    const buyer = await server.createAccount();
    await readBody(buyer.post('/v1/claims', { token: await getClaimToken(email) }));
    await server.waitForTasks();
    return buyer;
  }

  async function enablePayouts(seller) {
    await readBody(
      seller.post('/v1/payout-account/onboarding', {
        countryCode: 'US',
        returnUrl: server.url,
      }),
    );
    const [{ accountRef }] = await server.queryRows(
      'SELECT account_ref FROM payout_accounts WHERE user_id = $1',
      [seller.userId],
    );
    await paymentGateway.completeOnboarding(accountRef);
    await server.waitForTasks();
  }

  /** Returns the non-zero balances, as debits minus credits, of the payments for `name`. */
  async function getLedgerBalances(name) {
    await server.waitForTasks();
    const discrepancies = await server.context.database.runAsSystem(verifyLedger);
    if (discrepancies.length > 0)
      throw new Error(`Ledger discrepancies: ${JSON.stringify(discrepancies)}`);
    const rows = await server.queryRows(
      `SELECT account, sum(sign * entry.amount_minor)::bigint AS balance
       FROM ledger_entries AS entry JOIN payments ON payments.id = payment_id,
         LATERAL (VALUES (debit_account, 1), (credit_account, -1)) AS side(account, sign)
       WHERE strpos(description, $1) > 0 OR payment_id IN (SELECT payment_id FROM sales WHERE name = $1)
       GROUP BY account`,
      [name],
    );
    return Object.fromEntries(
      rows.filter(({ balance }) => balance !== 0).map(({ account, balance }) => [account, balance]),
    );
  }

  function sendInboundMail(message) {
    return createTransport({ host: '127.0.0.1', port: server.inboundSmtpPort }).sendMail({
      from: 'buyer@example.com',
      ...message,
    });
  }

  return {
    listName,
    makeOffer,
    sendCheckout,
    payLink,
    submitForm,
    payHostedPage,
    listMail,
    getMailedUrl,
    getClaimToken,
    claimName,
    enablePayouts,
    getLedgerBalances,
    sendInboundMail,
  };
}
