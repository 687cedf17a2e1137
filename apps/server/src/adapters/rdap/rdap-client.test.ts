import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createRdapClient } from './create-rdap-client';

const DOMAIN_REPLY = {
  objectClassName: 'domain',
  status: ['Client Transfer Prohibited'],
  events: [{ eventAction: 'expiration', eventDate: '2028-03-01T02:30:00+02:00' }],
  nameservers: [{ ldhName: 'NS2.EXAMPLE.NET.' }, { ldhName: 'NS1.EXAMPLE.NET' }],
  entities: [
    { roles: ['registrant'], vcardArray: ['vcard', [['fn', {}, 'text', 'Private Person']]] },
    { roles: ['registrar'], vcardArray: ['vcard', [['fn', {}, 'text', 'Example Registrar']]] },
  ],
};

/** `getReply` returns `[status, body, headers]`, or nothing to leave the request unanswered. */
async function startLoopbackServer(getReply) {
  const paths = [];
  const server = createServer(({ url }, response) => {
    paths.push(url);
    const [status, body, headers] = getReply(url) ?? [];
    if (status) response.writeHead(status, headers).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, paths };
}

async function startClient(services, options = {}) {
  const bootstrap = await startLoopbackServer(() => [200, { services }]);
  const client = createRdapClient({
    bootstrapUrl: bootstrap.url,
    requestIntervalMs: 1,
    ...options,
  });
  return { ...client, bootstrap };
}

test('routes by the longest suffix and fetches the bootstrap file once', async () => {
  const server = await startLoopbackServer(() => [200, DOMAIN_REPLY]);
  const { lookUpDomain, bootstrap } = await startClient([
    [['uk'], [`${server.url}/uk/`]],
    [['co.uk'], [`${server.url}/co`]],
  ]);
  const results = await Promise.all(['heron.co.uk', 'heron.de'].map(lookUpDomain));
  expect(results).toEqual([
    {
      outcome: 'found',
      registration: {
        registrar: 'Example Registrar',
        nameservers: ['ns1.example.net', 'ns2.example.net'],
        statuses: ['client transfer prohibited'],
        registeredAt: null,
        transferredAt: null,
        expiresAt: new Date('2028-03-01T00:30:00Z'),
      },
    },
    { outcome: 'unsupported' },
  ]);
  expect(server.paths).toEqual(['/co/domain/heron.co.uk']);
  expect(bootstrap.paths).toHaveLength(1);
});

test.each([
  [[404, {}], 'not_found'],
  [[500, {}], 'failed'],
  [[200, { errorCode: 400 }], 'failed'],
  [[200], 'failed'],
  [[200, { objectClassName: 'domain' }], 'found'],
])('maps reply %j to outcome %s', async (reply, outcome) => {
  const server = await startLoopbackServer(() => reply);
  const { lookUpDomain } = await startClient([[['com'], [server.url]]]);
  expect(await lookUpDomain('heron.com')).toMatchObject({ outcome });
});

test('fails after timeoutMs without a reply', async () => {
  const server = await startLoopbackServer(() => undefined);
  const { lookUpDomain } = await startClient([[['com'], [server.url]]], { timeoutMs: 100 });
  expect(await lookUpDomain('heron.com')).toEqual({
    outcome: 'failed',
    reason: expect.stringContaining('Timeout'),
  });
});

test.each([
  ['600', 600],
  ['Fri, 01 Jan 2100 00:00:00 GMT', 86_400],
  ['soon', 60],
])(
  'status 429 with Retry-After "%s" pauses only that server',
  async (header, retryAfterSeconds) => {
    const limited = await startLoopbackServer(() => [429, {}, { 'retry-after': header }]);
    const healthy = await startLoopbackServer(() => [200, DOMAIN_REPLY]);
    const { lookUpDomain } = await startClient([
      [['com', 'net'], [limited.url]],
      [['org'], [healthy.url]],
    ]);
    expect(await lookUpDomain('heron.com')).toEqual({ outcome: 'rate_limited', retryAfterSeconds });
    expect(await lookUpDomain('heron.net')).toMatchObject({ outcome: 'rate_limited' });
    expect(await lookUpDomain('heron.org')).toMatchObject({ outcome: 'found' });
    expect(limited.paths).toHaveLength(1);
  },
);

test('retries the bootstrap file after a failure', async () => {
  const replies = [
    [503, {}],
    [200, { services: [] }],
  ];
  const bootstrap = await startLoopbackServer(() => replies.shift());
  const { lookUpDomain } = createRdapClient({ bootstrapUrl: bootstrap.url });
  expect(await lookUpDomain('heron.com')).toMatchObject({ outcome: 'failed' });
  expect(await lookUpDomain('heron.com')).toEqual({ outcome: 'unsupported' });
});
