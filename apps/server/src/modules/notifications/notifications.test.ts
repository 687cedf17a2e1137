import { chunk, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { takeMail, takeSubjects } from '../../../../../test/support/lifecycle';
import { startTestServer } from '../../../../../test/support/test-server';
import { createNotifications } from './create-notifications';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function sendEvents({ userId }, events) {
  const defaults = {
    userId,
    category: 'inquiries',
    title: 'Offer',
    body: 'Body',
    link: '/inquiries',
  };
  await server.context.database.runAsUser(userId, (transaction) =>
    createNotifications(
      server.context,
      transaction,
      events.map((event) => ({ ...defaults, ...event })),
    ),
  );
  await server.waitForTasks();
}

async function createDevice(name) {
  const account = await server.createAccount();
  const token = `ExponentPushToken[${name}]`;
  expect((await account.put('/v1/push-token', { token })).status).toBe(204);
  const listPushes = async () =>
    (await server.fakes.pushSender.listMessages()).filter((message) => message.token === token);
  return { account, token, listPushes };
}

test('an event reaches the list, mail and push with its link, and can be marked read', async () => {
  const { account, listPushes } = await createDevice('single');
  await sendEvents(account, [{ title: 'Offer for <b>tea.com', link: '/inquiries/7' }]);

  const [mail] = takeMail(server, account);
  expect(mail.text).toContain(`${server.url}/inquiries/7`);
  expect(mail.html).toContain('&lt;b&gt;tea.com');
  expect(await listPushes()).toMatchObject([{ path: '/inquiries/7', badgeCount: 1 }]);

  const [{ id, unread }] = (await account.get('/v1/notifications')).body.items;
  const otherAccount = await server.createAccount();
  await otherAccount.post('/v1/notifications/read', { ids: [id] });
  expect((await otherAccount.get(`/v1/notifications/${id}/events`)).status).toBe(404);
  expect({ unread, ...(await account.get('/v1/notifications/unread-count')).body }).toEqual({
    unread: true,
    unreadCount: 1,
  });
  expect((await account.post('/v1/notifications/read', { ids: [id] })).body.unreadCount).toBe(0);
});

test('a digest names a domain once', async () => {
  const account = await server.createAccount();
  const digest = { title: '{count} offers', link: '/inquiries' };
  await sendEvents(
    account,
    ['a.com', 'b.com', 'a.com'].map((domainName) => ({ domainName, digest })),
  );
  expect((await account.get('/v1/notifications')).body.items).toMatchObject([
    { title: '3 offers', body: 'a.com and b.com' },
  ]);
});

test('10,000 events from concurrent batches make one digest that names domains', async () => {
  const { account, listPushes } = await createDevice('digest');
  const events = range(10_000).map((index) => ({
    title: `name-${index}.com was delisted`,
    domainName: `name-${index}.com`,
    digest: { title: '{count} names were delisted', link: '/sell' },
  }));
  await Promise.all(chunk(events, 1000).map((batch) => sendEvents(account, batch)));
  await server.advanceClock({ minutes: 1 });

  const title = '10,000 names were delisted';
  const { items } = (await account.get('/v1/notifications')).body;
  expect(items).toMatchObject([
    { title, link: '/sell', body: expect.stringMatching(/^name-\d+\.com, .* and 9,997 more$/) },
  ]);
  expect(takeMail(server, account)).toMatchObject([
    { subject: title, text: expect.stringContaining('.com was delisted') },
  ]);
  expect(await listPushes()).toMatchObject([{ title, badgeCount: 1 }]);
  expect((await account.get(`/v1/notifications/${items[0].id}/events`)).body.totalCount).toBe(
    10_000,
  );

  await sendEvents(account, events.slice(0, 1));
  expect((await account.get('/v1/notifications')).body.items[0].title).toBe(
    'name-0.com was delisted',
  );
});

test('a burst of separate events makes one summary, beside any security mail', async () => {
  const account = await server.createAccount();
  await sendEvents(account, [...Array(40).fill({}), { category: 'security', title: 'New device' }]);
  expect(takeSubjects(server, account)).toEqual(['40 new notifications', 'New device']);
});

test('preferences turn off mail and push, but not the list or protective mail', async () => {
  const { account, listPushes } = await createDevice('preferences');
  const channels = { mailEnabled: false, pushEnabled: false };
  expect((await account.put('/v1/notification-preferences/security', channels)).status).toBe(400);
  await account.put('/v1/notification-preferences/inquiries', channels);
  await sendEvents(account, [{}, { category: 'sales', title: 'Sold' }]);

  expect(takeSubjects(server, account)).toEqual(['Sold']);
  expect(await listPushes()).toMatchObject([{ title: 'Sold', badgeCount: 2 }]);
});

test('a receipt for an unregistered device deletes its token', async () => {
  const { account, token, listPushes } = await createDevice('unregistered');
  await sendEvents(account, [{}]);
  await server.advanceClock({ minutes: 16 });
  await sendEvents(account, [{}]);
  expect(await listPushes()).toHaveLength(1);
  expect(await server.queryRows('SELECT FROM push_tickets WHERE token = $1', [token])).toEqual([]);
});

test('a device gets push only for the session that last registered it', async () => {
  const { account, token, listPushes } = await createDevice('shared');
  const nextAccount = await server.createAccount();
  await nextAccount.put('/v1/push-token', { token });
  await sendEvents(account, [{}]);
  await server.queryRows('DELETE FROM sessions WHERE user_id = $1', [nextAccount.userId]);
  await sendEvents(nextAccount, [{}]);
  expect(await listPushes()).toEqual([]);
});
