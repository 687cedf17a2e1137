import { randomUUID } from 'node:crypto';

/** Adds `names` to the account's cart and returns the response. */
export function addToCart(account, names, { kind = 'register', years = 1 } = {}) {
  return account.post('/v1/cart/items', { items: names.map((name) => ({ name, kind, years })) });
}

/** Orders the cart at its current total with the default profile, and returns the response. */
export async function submitOrder(account, { idempotencyKey = randomUUID(), ...overrides } = {}) {
  const { body: cart } = await account.get('/v1/cart');
  const { body: profiles } = await account.get('/v1/payment-profiles');
  const body = {
    paymentProfileId: profiles.items[0].id,
    expectedTotalMinor: cart.totalMinor,
    ...overrides,
  };
  return account.post('/v1/orders', body, { 'idempotency-key': idempotencyKey });
}

/** Returns the order after all due tasks have run. */
export async function readOrder(server, account, { id }) {
  await server.waitForTasks();
  return (await account.get(`/v1/orders/${id}`)).body;
}

/** Orders `names` and returns the order after all due tasks have run. */
export async function orderNames(server, account, names, itemOptions) {
  const cartResponse = await addToCart(account, names, itemOptions);
  const { status, body } = cartResponse.status === 200 ? await submitOrder(account) : cartResponse;
  if (status !== 201) throw new Error(`Ordering ${names} returned ${status}: ${body.detail}`);
  return readOrder(server, account, body);
}
