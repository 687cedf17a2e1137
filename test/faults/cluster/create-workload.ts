import { range } from 'es-toolkit';
import { vi } from 'vitest';
import { seedPaymentProfile } from '../../../dev/seed/seed-payment-profile';
import { createRandom } from '../create-random';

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
const LABEL_PREFIXES = ['new', 'new', 'new', 'new', 'fail', 'timeout', 'premium'];
const SEEDED_NAME_COUNT = 24;

/** A 4xx response, such as the refusal to sell a name that a job has reserved. */
class RefusalError extends Error {}

/** Repeats the request after a 5xx response, with the same headers, and returns the response body. */
async function sendRequest(client, method, ...parameters) {
  const { status, body } = await vi.waitFor(
    async () => {
      const response = await client[method](...parameters);
      // A session expires when the clock moves during its request.
      if (response.status >= 500 || response.status === 401)
        throw new Error(`${method} ${parameters[0]} returned ${response.status}`);
      return response;
    },
    { timeout: 90_000, interval: 100 },
  );
  if (status >= 400) throw new RefusalError(body.code ?? String(status));
  return body;
}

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

/** An operation is one complete user action, of up to seven requests. */
export function createWorkload(cluster) {
  const acknowledged = { orderIds: [], jobIds: [] };
  let mailIndex = 0;

  async function pickNames({ account, random }, maxCount) {
    const { items } = await sendRequest(account, 'get', '/v1/domains?limit=100');
    const names = items.filter(({ status }) => status === 'active').map(({ name }) => name);
    if (names.length === 0) throw new RefusalError('no_active_domain');
    return [...new Set(range(random.getInteger(1, maxCount)).map(() => random.pickItem(names)))];
  }

  async function orderNames({ account, id }, names, kind, years = 1) {
    // Items of a declined order return to the cart.
    await sendRequest(account, 'delete', '/v1/cart/items');
    await sendRequest(account, 'post', '/v1/cart/items', {
      items: names.map((name) => ({ name, kind, years })),
    });
    const cart = await sendRequest(account, 'get', '/v1/cart');
    const body = {
      paymentProfileId: account.paymentProfileId,
      expectedTotalMinor: cart.totalMinor,
    };
    const order = await sendRequest(account, 'post', '/v1/orders', body, {
      'idempotency-key': `operation-${id}`,
    });
    acknowledged.orderIds.push(order.id);
  }

  async function listName({ otherAccount: account, random }) {
    const [name] = await pickNames({ account, random }, 1);
    const terms = {
      method: 'buy_now',
      priceMinor: random.getInteger(200, 900) * 100,
      minOfferMinor: 10_000,
      currency: 'USD',
    };
    await sendRequest(account, 'put', `/v1/domains/${name}/listing`, terms);
    return { name, ...terms };
  }

  /** A buyer without an account submits the Buy Now form, pays, and never returns to our page. */
  async function buyAsGuest({ name, priceMinor, currency }, email) {
    const response = await fetch(`${cluster.url}/market/${name}/buy`, {
      method: 'POST',
      redirect: 'manual',
      body: new URLSearchParams({ email, priceMinor, currency }),
    });
    await response.body?.cancel();
    if (response.status !== 303) throw new RefusalError(String(response.status));
    await cluster.fakes.paymentGateway.payCheckout(
      response.headers.get('location').split('/').at(-1),
    );
  }

  const createNameservers = (id) => [`a${id}.example.net`, `b${id}.example.net`];

  const operations = {
    registerNames(input) {
      const { id, random } = input;
      const names = range(random.getInteger(1, 3)).map(
        (index) => `${random.pickItem(LABEL_PREFIXES)}-${id}-${index}.com`,
      );
      // Concurrent operations compete for this name.
      if (random.getFraction() < 0.3) names.push(`contested-${Math.floor(id / 16)}.com`);
      return orderNames(input, names, 'register', random.getInteger(1, 2));
    },
    async renewNames(input) {
      await orderNames(input, await pickNames(input, 3), 'renew');
    },
    async editDomain(input) {
      const [name] = await pickNames(input, 1);
      await sendRequest(input.account, 'patch', `/v1/domains/${name}`, {
        locked: input.random.pickItem([true, false]),
      });
    },
    async runBulkJob(input) {
      const { account, id, random } = input;
      const change = random.pickItem([
        { action: 'set_nameservers', params: { nameservers: createNameservers(id) } },
        { action: 'set_lock', params: { locked: random.pickItem([true, false]) } },
      ]);
      const selection = { names: await pickNames(input, 20) };
      const plan = await sendRequest(account, 'post', '/v1/bulk-plans', { selection, ...change });
      acknowledged.jobIds.push(
        (await sendRequest(account, 'post', '/v1/bulk-jobs', { planId: plan.id })).id,
      );
    },
    async sellName(input) {
      const listing = await listName(input);
      const buyFromCart = () => orderNames(input, [listing.name], 'market_buy');
      const buyFromPage = (index) => buyAsGuest(listing, `buyer-${input.id}-${index}@example.com`);
      const purchases = input.random.pickItem([
        [buyFromCart],
        [buyFromPage],
        [buyFromPage, buyFromCart],
        [buyFromPage, buyFromPage],
      ]);
      const results = await Promise.allSettled(purchases.map((buyName, index) => buyName(index)));
      await claimMailedNames(input.account);
      for (const { reason } of results) if (reason) throw reason;
    },
  };

  async function claimMailedNames(account) {
    while (mailIndex < cluster.sentMail.length) {
      const { subject, text } = cluster.sentMail[mailIndex++];
      if (subject.startsWith('Claim '))
        await sendRequest(account, 'post', '/v1/claims', {
          token: text.match(/\/claim\/(\S+)/)[1],
        });
    }
  }

  return {
    acknowledged,
    /** Returns the operation's name, followed by the error code if the server refused it. */
    async runOperation(id, account, otherAccount, operationName = undefined) {
      const random = createRandom(`operation ${id}`);
      const name = operationName ?? random.pickItem(Object.keys(operations));
      try {
        await operations[name]({ id, account, otherAccount, random });
        return name;
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        return `${name} refused: ${error.message}`;
      }
    },
  };
}
