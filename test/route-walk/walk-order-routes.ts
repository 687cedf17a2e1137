import { reconcileNames } from '@domain-manager/server/modules/renewals/reconciliation/reconciliation-tasks';
import { PAYMENT_PROFILE_DETAILS } from '../../dev/seed/seed-payment-profile';
import { addToCart, orderNames, submitOrder } from '../support/orders';

/** Adds a card whose charges await the bank's confirmation, and cancels an order on it. */
async function walkPaymentProfiles({ server, owner, anonymous, generateNames }) {
  const details = { ...PAYMENT_PROFILE_DETAILS, returnUrl: server.url };
  const { id, url } = (await owner.post('/v1/payment-profile-setups', details)).body;
  await server.fakes.paymentGateway.completeProfileSetup(url.split('/').at(-1), {
    behavior: 'require_action',
  });
  await anonymous.get('/v1/payment-return?url=domainmanager://cart');
  await owner.post(`/v1/payment-profile-setups/${id}/complete`);
  await owner.patch(`/v1/payment-profiles/${id}`, { label: 'Work' });
  await addToCart(owner, generateNames(1));
  const { body: order } = await submitOrder(owner, { paymentProfileId: id, returnUrl: server.url });
  await owner.post(`/v1/orders/${order.id}/cancel`);
  await owner.delete(`/v1/payment-profiles/${id}`);
  await owner.delete(`/v1/cart/items/${(await owner.get('/v1/cart')).body.items[0].id}`);
}

async function walkRenewalOrder({ owner, anonymous, selection }, names) {
  await owner.post('/v1/renewal-items', { selection });
  await owner.delete('/v1/cart/items');
  await addToCart(owner, names, { kind: 'renew' });
  const { id } = (await submitOrder(owner)).body;
  await anonymous.get((await owner.get(`/v1/orders/${id}`)).body.receiptUrl);
}

async function walkRepayment({ server, owner, generateNames }) {
  const { paymentGateway } = server.fakes;
  const { id } = await orderNames(server, owner, generateNames(1));
  const [{ paymentRef }] = await server.queryRows(
    'SELECT payment_ref FROM payments WHERE reference_id = $1',
    [id],
  );
  await paymentGateway.closeDispute(await paymentGateway.openDispute(paymentRef), 'lost');
  await server.waitForTasks();
  const { url } = (await owner.post(`/v1/orders/${id}/repayments`, { returnUrl: server.url })).body;
  await paymentGateway.payCheckout(url.split('/').at(-1));
}

async function walkPushes({ server, owner, createClient }, names) {
  const { email: recipientEmail, accessToken } = await server.createAccount();
  const recipient = createClient(accessToken);
  for (const [client, answer] of [
    [owner, 'cancel'],
    [recipient, 'decline'],
    [recipient, 'accept'],
  ]) {
    const { id } = (await owner.post('/v1/domain-pushes', { recipientEmail, selection: { names } }))
      .body;
    await client.get(`/v1/domain-pushes/${id}/names`);
    await client.post(`/v1/domain-pushes/${id}/${answer}`);
  }
}

async function walkTransfers({ server, owner, addDomains, generateNames, nameCount }) {
  const findTransferPath = async (status) =>
    `/v1/transfers/${(await owner.get(`/v1/transfers?status=${status}`)).body.items[0].id}`;

  const names = generateNames(nameCount).map((name) => `taken-${name}`);
  await owner.post('/v1/search/stream', { names: names.slice(0, 1) });
  await owner.post('/v1/transfers/quotes', { names });
  await owner.post('/v1/transfers', {
    items: names.map((name) => ({ name, authCode: 'k4#Tq9!vLm2x' })),
  });
  const path = await findTransferPath('awaiting_payment');
  await owner.patch(path, { switchNameservers: true });
  await owner.post(`${path}/cancel`);
  const { items } = (await owner.get('/v1/transfers?limit=1')).body;
  await owner.post('/v1/transfers/batch', { action: 'cancel', items });

  for (const answer of ['reject', 'approve']) {
    const [name] = await addDomains(1, { locked: false });
    await server.fakes.registry.startTransferOut(name);
    await reconcileNames(server.context, { names: [name] });
    await owner.post(`${await findTransferPath('pending_approval')}/${answer}`);
  }
}

export async function walkOrderRoutes(walk) {
  const names = await walk.addDomains(walk.nameCount);
  await walkPaymentProfiles(walk);
  await walkRenewalOrder(walk, names);
  await walkRepayment(walk);
  await walkPushes(walk, names);
  await walkTransfers(walk);
}
