import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startPowerDns } from '../../dev/start-powerdns';
import { startTestServer } from '../support/test-server';
import { startCaddy } from './start-caddy';

const SERVICE_HOST = 'app.operator-site.com';

let server;
let owner;
let powerDns;
let caddy;

async function addRecord(name, record) {
  const response = await owner.post(`/v1/domains/${name}/dns-records`, { ttl: 300, ...record });
  expect(response.body).toMatchObject({ type: record.type });
}

function pollDig(...digArguments) {
  return expect.poll(() => powerDns.runDig(...digArguments), { interval: 200 });
}

/** Requests `url` from Caddy on loopback, trusting only pebble's root. Returns headers and body. */
async function fetchThroughCaddy(url) {
  const port = url.startsWith('https:') ? caddy.httpsPort : caddy.httpPort;
  const { stdout } = await promisify(execFile)('curl', [
    ...['--silent', '--show-error', '--include', '--noproxy', '*'],
    ...['--connect-to', `::127.0.0.1:${port}`, '--cacert', caddy.rootCertificatePath, url],
  ]);
  return stdout;
}

beforeAll(async () => {
  server = await startTestServer({ environment: { PUBLIC_URL: `https://${SERVICE_HOST}` } });
  owner = await server.createAccount({
    names: ['operator-site.com', 'slatewren.com', 'copperfern.com', 'larchnotes.org'],
  });
  await addRecord('operator-site.com', { type: 'A', host: 'app', value: '127.0.0.1' });
  const { databaseUrl, port } = server.context.configuration;
  powerDns = await startPowerDns(databaseUrl);
  caddy = await startCaddy({ serviceHost: SERVICE_HOST, apiPort: port, dnsPort: powerDns.port });
});
afterAll(async () => {
  await caddy?.stop();
  await powerDns?.stop();
  await server?.stop();
});

describe('PowerDNS', () => {
  test.each([
    ['A', '@', '192.0.2.24', undefined, '192.0.2.24'],
    ['AAAA', '@', '2001:db8::24', undefined, '2001:db8::24'],
    ['CNAME', 'www', 'sites.example.com', undefined, 'sites.example.com.'],
    ['MX', '@', 'mx1.example.com', 10, '10 mx1.example.com.'],
    ['MX', 'no-mail', '.', 0, '0 .'],
    ['TXT', 'quoted', 'say "hi" \\ é;', undefined, '"say \\"hi\\" \\\\ \\195\\169;"'],
    ['TXT', 'long', 'k'.repeat(300), undefined, `"${'k'.repeat(255)}" "${'k'.repeat(45)}"`],
    ['NS', 'child', 'ns1.example.net', undefined, 'ns1.example.net.'],
    ['SRV', '_sip._tcp', '5 5060 sip.example.com', 20, '20 5 5060 sip.example.com.'],
    ['CAA', '@', '0 issue "ca.example.com"', undefined, '0 issue "ca.example.com"'],
  ])('answers %s at %s', async (type, host, value, priority, expectedData) => {
    await addRecord('slatewren.com', { type, host, value, priority });
    const name = host === '@' ? 'slatewren.com' : `${host}.slatewren.com`;
    await pollDig('+noall', '+answer', '+authority', name, type).toContain(expectedData);
  });

  test('answers for the apex with our nameservers and a serial that rises', async () => {
    const getSerial = async () =>
      Number((await powerDns.runDig('+short', 'slatewren.com', 'SOA')).split(' ')[2]);
    await pollDig('+short', 'slatewren.com', 'NS').toContain('ns1.domain-manager.example.');
    const previousSerial = await getSerial();
    await addRecord('slatewren.com', { type: 'A', host: 'new', value: '192.0.2.1' });
    await expect.poll(getSerial).toBeGreaterThan(previousSerial);
  });

  test('distinguishes an empty non-terminal, a missing name and a foreign zone', async () => {
    await addRecord('slatewren.com', { type: 'A', host: '*.parent', value: '192.0.2.2' });
    await pollDig('+short', 'any.parent.slatewren.com').toBe('192.0.2.2');
    await pollDig('parent.slatewren.com').toMatch(/status: NOERROR[^]*ANSWER: 0/);
    await pollDig('missing.slatewren.com').toContain('status: NXDOMAIN');
    await pollDig('example.com').toContain('status: REFUSED');
  });
});

describe('Caddy', () => {
  test('serves a landing page over HTTPS and plain HTTP', async () => {
    await owner.put('/v1/domains/copperfern.com/listing', {
      method: 'buy_now',
      priceMinor: 480_000,
      currency: 'USD',
      showsLandingPage: true,
    });
    await pollDig('+short', 'copperfern.com').toBe('127.0.0.1');
    expect(await fetchThroughCaddy('https://copperfern.com/')).toContain('$4,800');
    expect(await fetchThroughCaddy('http://copperfern.com/')).toContain('$4,800');
  });

  test('serves a forward over HTTPS, and never the API on that host', async () => {
    await owner.patch('/v1/domains/larchnotes.org', {
      forwardingUrl: 'https://example.com/notes',
      forwardingType: '301',
    });
    await pollDig('+short', 'www.larchnotes.org').toContain('127.0.0.1');
    expect(await fetchThroughCaddy('https://www.larchnotes.org/health')).toContain(
      'location: https://example.com/notes',
    );
  });

  test('orders no certificate for a name without a page or a forward', async () => {
    await addRecord('operator-site.com', { type: 'A', host: '@', value: '127.0.0.1' });
    await pollDig('+short', 'operator-site.com').toBe('127.0.0.1');
    await expect(fetchThroughCaddy('https://operator-site.com/')).rejects.toThrow('alert');
  });

  test("serves the API on the service's host, over HTTPS only", async () => {
    await expect
      .poll(() => fetchThroughCaddy(`https://${SERVICE_HOST}/health`), { interval: 200 })
      .toContain('"ok"');
    expect(await fetchThroughCaddy(`http://${SERVICE_HOST}/health`)).toContain(
      `Location: https://${SERVICE_HOST}/health`,
    );
  });
});
