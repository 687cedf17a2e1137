import { gunzipSync } from 'node:zlib';

import { MockAgent } from 'undici';
import { expect, test } from 'vitest';

import { createExpoPushSender } from './expo-push';

function createSender(path, createData) {
  const requests = [];
  const httpAgent = new MockAgent();
  httpAgent.disableNetConnect();
  httpAgent
    .get('https://exp.host')
    .intercept({ path, method: 'POST', headers: { authorization: 'Bearer secret' } })
    .reply(200, ({ body }) => {
      const request = JSON.parse(typeof body === 'string' ? body : gunzipSync(body).toString());
      requests.push(request);
      return { data: createData(request) };
    })
    .persist();
  return { requests, sender: createExpoPushSender({ httpAgent, accessToken: 'secret' }) };
}

const unregistered = { status: 'error', message: '', details: { error: 'DeviceNotRegistered' } };

test('sends messages in chunks of 100 and returns tickets in input order', async () => {
  const { sender, requests } = createSender('/--/api/v2/push/send', (messages) =>
    messages.map(({ to }) =>
      to === 'token-120' ? unregistered : { status: 'ok', id: `for-${to}` },
    ),
  );
  const content = { title: 'Title', body: 'Body', path: '/transfers', badgeCount: 3 };

  const tickets = await sender.sendMessages(
    Array.from({ length: 150 }, (_, index) => ({ token: `token-${index}`, ...content })),
  );

  expect(requests.map((messages) => messages.length)).toEqual([100, 50]);
  expect(requests[0][0]).toMatchObject({
    to: 'token-0',
    data: { path: '/transfers' },
    badge: 3,
    channelId: 'default',
    priority: 'high',
  });
  expect(tickets[120]).toEqual({ status: 'token_invalid', reason: 'DeviceNotRegistered' });
  expect(tickets[149]).toEqual({ status: 'accepted', receiptId: 'for-token-149' });
});

test('maps receipts and omits those that are not ready', async () => {
  const { sender } = createSender('/--/api/v2/push/getReceipts', () => ({
    first: { status: 'ok' },
    second: unregistered,
    third: { status: 'error', message: '', details: { error: 'InvalidCredentials' } },
  }));

  const receipts = await sender.getReceipts(['first', 'second', 'third', 'fourth']);

  expect(Object.fromEntries(receipts)).toEqual({
    first: { status: 'delivered' },
    second: { status: 'token_invalid', reason: 'DeviceNotRegistered' },
    third: { status: 'failed', reason: 'InvalidCredentials' },
  });
});
