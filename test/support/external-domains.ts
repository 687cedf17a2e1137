import { createOwner } from './lifecycle';
import { orderNames } from './orders';

/** Creates an account that tracks `names`, which the registry has at another registrar. */
export async function createTracker(server, names) {
  const fields = { registrar: 'Porkbun', nameservers: ['ns1.example.net'] };
  const account = await createOwner(
    server,
    Object.fromEntries(names.map((name) => [name, fields])),
  );
  for (const name of names)
    await server.fakes.registry.updateDomain(name, { sponsored: false, locked: false });
  return account;
}

export async function publishProof(server, account, name) {
  const { body } = await account.post('/v1/external-domains/resolve', { selection: { names: [] } });
  await server.fakes.dnsResolver.setAnswers(name, { txt: ['v=spf1 -all', body.proofValue] });
}

/** Returns the outcomes by name. */
export async function verifyNames(account, names) {
  const { body } = await account.post('/v1/external-domains/verify', { names });
  return Object.fromEntries(body.items.map(({ name, outcome }) => [name, outcome]));
}

export function putListing(account, name) {
  const terms = { method: 'buy_now', priceMinor: 480000, minOfferMinor: 10000, currency: 'USD' };
  return account.put(`/v1/domains/${name}/listing`, terms);
}

export async function listTrackedName(server, name) {
  const seller = await createTracker(server, [name]);
  await publishProof(server, seller, name);
  await verifyNames(seller, [name]);
  const { status, body } = await putListing(seller, name);
  if (status !== 200) throw new Error(`Listing ${name} returned ${status}: ${body.detail}`);
  return { seller, name };
}

/** The default `authCode` makes the registry stand-in complete the transfer at once. */
export async function transferIn(server, account, name, authCode = 'approve-now') {
  await account.post('/v1/transfers', { items: [{ name, authCode }] });
  await orderNames(server, account, [name], { kind: 'transfer' });
  await server.advanceClock({ minutes: 1 });
}
