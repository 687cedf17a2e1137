import { defineTask } from '@domain-manager/server/infrastructure/queue/tasks';
import { range, uniq } from 'es-toolkit';
import { RefusalError, sendRequest } from './send-request';

// The registry stand-in derives a name's behavior from its prefix, and a transfer's from its code.
const LABEL_PREFIXES = ['new', 'new', 'new', 'new', 'fail', 'timeout', 'premium'];
const AUTH_CODES = ['approve-code', 'approve-code', 'pending-code', 'reject-code', 'wrong-code'];
const POLL_SCHEDULE_NAME = 'poll-registry-messages';

export async function pickNames({ cluster, account, random }, maxCount) {
  const rows = await cluster.queryRows(
    `SELECT name FROM domains WHERE user_id = $1 AND NOT hidden AND status = 'active' ORDER BY name`,
    [account.userId],
  );
  if (rows.length === 0) throw new RefusalError('no_active_domain');
  return uniq(range(random.getInteger(1, maxCount)).map(() => random.pickItem(rows).name));
}

export async function orderNames({ account, id, acknowledged }, names, kind, years = 1) {
  // Items of a declined order return to the cart.
  await sendRequest(account, 'delete', '/v1/cart/items');
  const cart = await sendRequest(account, 'post', '/v1/cart/items', {
    items: names.map((name) => ({ name, kind, years })),
  });
  const body = { paymentProfileId: account.paymentProfileId, expectedTotalMinor: cart.totalMinor };
  const order = await sendRequest(account, 'post', '/v1/orders', body, {
    'idempotency-key': `operation-${id}`,
  });
  acknowledged.orderIds.push(order.id);
}

export function registerNames(input) {
  const { id, random } = input;
  const names = range(random.getInteger(1, 3)).map(
    (index) => `${random.pickItem(LABEL_PREFIXES)}-${id}-${index}.com`,
  );
  // Concurrent operations compete for this name.
  if (random.getFraction() < 0.3) names.push(`contested-${Math.floor(id / 16)}.com`);
  return orderNames(input, names, 'register', random.getInteger(1, 2));
}

export async function renewNames(input) {
  await orderNames(input, await pickNames(input, 3), 'renew');
}

export async function editDomain(input) {
  const [name] = await pickNames(input, 1);
  await sendRequest(input.account, 'patch', `/v1/domains/${name}`, {
    locked: input.random.pickItem([true, false]),
  });
}

export async function runBulkJob(input) {
  const { account, id, random, acknowledged } = input;
  const nameservers = [`a${id}.example.net`, `b${id}.example.net`];
  const change = random.pickItem([
    { action: 'set_nameservers', params: { nameservers } },
    { action: 'set_lock', params: { locked: random.pickItem([true, false]) } },
  ]);
  const selection = { names: await pickNames(input, 20) };
  const plan = await sendRequest(account, 'post', '/v1/bulk-plans', { selection, ...change });
  const job = await sendRequest(account, 'post', '/v1/bulk-jobs', { planId: plan.id });
  acknowledged.jobIds.push(job.id);
}

export async function transferNamesIn(input) {
  const { account, id, random } = input;
  const items = range(random.getInteger(1, 2)).map((index) => ({
    name: `incoming-${id}-${index}.com`,
    authCode: random.pickItem(AUTH_CODES),
  }));
  const { names } = await sendRequest(account, 'post', '/v1/transfers', { items });
  await orderNames(input, names, 'transfer');
}

/** Answers a transfer out that the server has noticed, or else lets another registrar start one. */
export async function transferNameOut(input) {
  const { cluster, account, random } = input;
  const path = '/v1/transfers?direction=out&status=pending_approval';
  const [transfer] = (await sendRequest(account, 'get', path)).items;
  if (transfer) {
    const answer = random.pickItem(['approve', 'reject']);
    return sendRequest(account, 'post', `/v1/transfers/${transfer.id}/${answer}`);
  }
  const [name] = await pickNames(input, 1);
  await sendRequest(account, 'patch', `/v1/domains/${name}`, { locked: false });
  const { error } = await cluster.fakes.registry.startTransferOut(name);
  if (error) throw new RefusalError(error.code);
  // The schedule runs once a minute, which a short run would not wait for.
  await cluster.context.database.runAsSystem((transaction) =>
    defineTask(POLL_SCHEDULE_NAME).enqueue(transaction, {}, { queueName: POLL_SCHEDULE_NAME }),
  );
}
