import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { BUILT_IN_TEMPLATES, planTemplate } from '@domain-manager/core/dns/dns-templates';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { planBulkJob, revertBulkJob, runBulkJob } from '../../../../../test/support/run-bulk-job';
import { requestHost } from '../../../../../test/support/request-host';
import { startTestServer } from '../../../../../test/support/test-server';
import { moveDomains } from '../domains/move-domains';
import { updateDomains } from '../domains/update-domains';

const OTHER_NAMESERVERS = ['ns1.other.example', 'ns2.other.example'];
const THIRD_NAMESERVERS = ['ns1.third.example', 'ns2.third.example'];
const ADDRESS = { type: 'A', host: 'www', value: '192.0.2.1', ttl: 300 };
const CNAME = { type: 'CNAME', host: 'www', value: 'sites.example.org', ttl: 300 };
const MX = { type: 'MX', host: '@', value: 'mx.example.org', ttl: 300, priority: 10 };
const DS_RECORD = { keyTag: 2371, algorithm: 13, digestType: 2, digest: 'AB'.repeat(32) };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => vi.restoreAllMocks());

async function createOwner(domainCount = 1) {
  const names = Array.from({ length: domainCount }, (_, index) => `d${index}-${randomUUID()}.com`);
  const owner = await server.createAccount({ names });
  return {
    ...owner,
    names,
    name: names[0],
    path: `/v1/domains/${names[0]}`,
    addRecord: (record, name = names[0]) => owner.post(`/v1/domains/${name}/dns-records`, record),
    async listRecords(name = names[0]) {
      const { body } = await owner.get(`/v1/domains/${name}/dns-records`);
      return body.items.map(({ type, host, value }) => `${type} ${host} ${value}`);
    },
  };
}

function lookUpName(name) {
  return server.queryRows(
    'SELECT type, content, prio FROM powerdns.records WHERE name = $1 ORDER BY 1, 2',
    [name],
  );
}

async function changeAsSystem(name, operation) {
  const [{ id }] = await server.queryRows('SELECT id FROM domains WHERE name = $1', [name]);
  await server.context.database.runAsSystem((transaction) => operation(transaction, id));
  await server.waitForTasks();
}

describe('records', () => {
  test('are added, replaced and deleted by their owner only', async () => {
    const [owner, stranger] = await Promise.all([createOwner(), createOwner()]);
    const { status, body } = await owner.addRecord({ ...MX, value: 'MX.Example.org.' });
    expect([status, body]).toEqual([201, { ...MX, id: expect.any(String), managedBy: null }]);

    const recordPath = `${owner.path}/dns-records/${body.id}`;
    expect((await stranger.delete(recordPath)).status).toBe(404);
    expect((await stranger.put(`${stranger.path}/dns-records/${body.id}`, MX)).status).toBe(404);
    for (const record of [{ ...MX, ttl: 600 }, CNAME]) {
      await owner.put(recordPath, record);
      expect((await owner.get(`${owner.path}/dns-records`)).body.items).toMatchObject([
        { ...record, id: body.id },
      ]);
    }
    expect((await owner.delete(recordPath)).status).toBe(204);
    expect(await owner.listRecords()).toEqual([]);
  });

  test('accept underscores, and refuse a duplicate and a CNAME at the apex', async () => {
    const owner = await createOwner();
    const record = { ...CNAME, host: '_dmarc', value: '_dmarc.example.org' };
    expect((await owner.addRecord({ ...CNAME, host: '@' })).body.code).toBe('validation_failed');
    expect((await owner.addRecord(record)).status).toBe(201);
    expect((await owner.addRecord(record)).body.code).toBe('dns_conflict');
  });

  test('admit one of several concurrent conflicting writes', async () => {
    const owner = await createOwner();
    const records = [ADDRESS, CNAME, { ...CNAME, value: 'other.example.org' }];
    const responses = await Promise.all(records.map((record) => owner.addRecord(record)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect(await owner.listRecords()).toHaveLength(1);
  });

  test.each([
    [CNAME, 'A'],
    [ADDRESS, 'CNAME'],
    [CNAME, 'CNAME'],
  ])('are exclusive in PostgreSQL too: %j, then %s', async (record, type) => {
    const { body } = await (await createOwner()).addRecord(record);
    const insertion = server.queryRows(
      `INSERT INTO dns_records (user_id, domain_id, type, host, name, value, content, ttl)
       SELECT user_id, domain_id, $2, host, name, 'x', 'x', ttl FROM dns_records WHERE id = $1`,
      [body.id, type],
    );
    await expect(insertion).rejects.toThrow('dns_records_cname_exclusivity');
  });

  test('reach a provider that hosts the zone without losing a concurrent update', async () => {
    const { registry } = server.fakes;
    const hostedDns = { nameserverSuffix: '.other.example', recordTypes: ['A', 'MX', 'TXT'] };
    const capabilities = { ...registry.getCapabilities('com'), hostedDns };
    vi.spyOn(registry, 'getCapabilities').mockReturnValue(capabilities);
    const upsertDns = vi
      .spyOn(registry, 'upsertDns')
      .mockResolvedValue({ ok: true, registryId: '1' });
    const owner = await createOwner();
    await owner.addRecord(MX);
    expect(upsertDns).not.toHaveBeenCalled();
    await owner.patch(owner.path, { nameservers: OTHER_NAMESERVERS });
    await server.waitForTasks();
    expect(upsertDns.mock.lastCall[1]).toEqual([MX]);

    await Promise.all(
      ['a', 'b'].map((host) =>
        runBulkJob(owner, owner.names, 'add_dns_record', { record: { ...ADDRESS, host } }),
      ),
    );
    expect(upsertDns.mock.lastCall[1].map(({ host }) => host).sort()).toEqual(['@', 'a', 'b']);

    expect((await owner.addRecord(CNAME)).body.code).toBe('unsupported');
    upsertDns.mockResolvedValue({ ok: false, error: { code: 'rejected', message: 'Refused.' } });
    expect((await owner.addRecord(ADDRESS)).status).toBe(409);
    expect(await owner.listRecords()).toHaveLength(3);
  });
});

describe('zone files and templates', () => {
  test('a sample is previewed, imported, exported and read back', async () => {
    const { origin, rows } = JSON.parse(await readFile('test/samples/expected.json'))[
      'godaddy-legacy.zone'
    ];
    const owner = await server.createAccount({ names: [origin] });
    const previewZone = async (file) =>
      (await owner.post(`/v1/imports/preview?kind=zone&origin=${origin}`, file)).body;
    const selectRecords = (zoneRows) => zoneRows.filter(({ type }) => type !== 'NS');

    const preview = await previewZone(await readFile('test/samples/godaddy-legacy.zone'));
    expect(preview.rows).toEqual(rows);
    expect(preview.warnings).toContainEqual({
      line: 21,
      message: expect.stringMatching(/read as mx1.example.org$/),
    });
    await owner.post(`/v1/domains/${origin}/zone/import`, { records: selectRecords(rows) });
    const exported = await owner.get(`/v1/domains/${origin}/zone/export`);
    expect(new Set(selectRecords((await previewZone(Buffer.from(exported.body))).rows))).toEqual(
      new Set(selectRecords(rows)),
    );

    expect((await previewZone(Buffer.from('a A 192.0.2.1\n'.repeat(300_000)))).code).toBe(
      'limit_exceeded',
    );
  });

  test('an import with a conflict adds nothing unless it replaces the zone', async () => {
    const owner = await createOwner();
    await owner.addRecord(CNAME);
    const records = [MX, ADDRESS];
    expect((await owner.post(`${owner.path}/zone/import`, { records })).status).toBe(409);
    expect(await owner.listRecords()).toEqual(['CNAME www sites.example.org']);
    await owner.post(`${owner.path}/zone/import`, { records, replacesExisting: true });
    expect(await owner.listRecords()).toEqual(['A www 192.0.2.1', 'MX @ mx.example.org']);
  });

  test("a saved template applies to the owner's other domains", async () => {
    const [owner, stranger] = await Promise.all([createOwner(2), createOwner()]);
    await owner.addRecord({ ...CNAME, value: '@' });
    const { body } = await owner.post('/v1/dns-templates', {
      name: 'Site',
      domainName: owner.name,
    });
    await owner.post(`/v1/domains/${owner.names[1]}/zone/template`, { templateId: body.id });
    expect(await owner.listRecords(owner.names[1])).toEqual([`CNAME www ${owner.names[1]}`]);
    expect(
      (await stranger.post(`${stranger.path}/zone/template`, { templateId: body.id })).status,
    ).toBe(404);
  });
});

describe('a template applied after no-mail', () => {
  const parameter = 'tenant.example';
  const applyTemplate = (owner, templateId) =>
    owner.post(`${owner.path}/zone/template`, { templateId, parameter });
  const getZone = async (owner) => (await owner.get(`${owner.path}/zone`)).body;

  test.each([
    ['google-workspace', 4],
    ['microsoft-365', 4],
    ['fastmail', 4],
    ['github-pages', 0],
  ])('%s previews and removes %i of its records', async (templateId, expectedCount) => {
    const owner = await createOwner();
    await applyTemplate(owner, 'no-mail');
    const noMailRecords = await owner.listRecords();
    const template = BUILT_IN_TEMPLATES.find(({ id }) => id === templateId);
    expect(planTemplate(await getZone(owner), template, parameter).removed).toHaveLength(
      expectedCount,
    );

    expect((await applyTemplate(owner, templateId)).status).toBe(204);
    const records = await owner.listRecords();
    expect(noMailRecords.filter((record) => !records.includes(record))).toHaveLength(expectedCount);
  });

  test("keeps the owner's DMARC record", async () => {
    const owner = await createOwner();
    await applyTemplate(owner, 'no-mail');
    const { id, type, host, ttl } = (await getZone(owner)).records.find(
      ({ host }) => host === '_dmarc',
    );
    const value = 'v=DMARC1; p=reject; rua=mailto:reports@example.org';
    await owner.put(`${owner.path}/dns-records/${id}`, { type, host, ttl, value });
    await applyTemplate(owner, 'google-workspace');
    expect(await owner.listRecords()).toEqual([
      'MX @ smtp.google.com',
      'TXT @ v=spf1 include:_spf.google.com ~all',
      `TXT _dmarc ${value}`,
    ]);
  });
});

describe('forwarding', () => {
  test('replaces the website records, keeps mail, and is served for the apex and www', async () => {
    const owner = await createOwner();
    await Promise.all([owner.addRecord(CNAME), owner.addRecord(MX)]);
    await owner.patch(owner.path, {
      forwardingUrl: 'https://example.org/a',
      forwardingType: '301',
    });
    expect(await owner.listRecords()).toEqual([
      'A @ 127.0.0.1',
      'A www 127.0.0.1',
      'MX @ mx.example.org',
    ]);
    expect((await owner.addRecord(ADDRESS)).body.detail).toContain('forwarding');
    for (const host of [owner.name, `WWW.${owner.name}:80`]) {
      expect(await requestHost(server, host, '/v1/domains')).toMatchObject({
        status: 301,
        headers: { location: 'https://example.org/a' },
      });
    }

    const pollResponse = () => expect.poll(() => requestHost(server, owner.name, '/b?c=1&d="'));
    await owner.patch(owner.path, { forwardingType: '302', forwardingKeepsPath: true });
    await pollResponse().toMatchObject({
      status: 302,
      headers: { location: 'https://example.org/a/b?c=1&d=%22' },
    });
    await owner.patch(owner.path, { forwardingType: 'masked' });
    await pollResponse().toMatchObject({
      status: 200,
      body: expect.stringContaining('src="https://example.org/a/b?c=1&amp;d=%22"'),
    });
    await owner.patch(owner.path, { forwardingUrl: null });
    await pollResponse().toMatchObject({ status: 404 });
    expect(await owner.listRecords()).toEqual(['MX @ mx.example.org']);
  });

  test('refuses other schemes and loops, and does not serve a loop between accounts', async () => {
    const [owner, stranger] = await Promise.all([createOwner(2), createOwner()]);
    await owner.patch(`/v1/domains/${owner.names[1]}`, {
      forwardingUrl: `https://www.${owner.name}/`,
    });
    for (const forwardingUrl of [
      'javascript:alert(1)',
      `http://${owner.name}./a`,
      owner.names[1],
    ]) {
      expect((await owner.patch(owner.path, { forwardingUrl })).status).toBe(400);
    }
    await stranger.patch(stranger.path, { forwardingUrl: owner.name });
    await owner.patch(owner.path, { forwardingUrl: stranger.name });
    expect((await requestHost(server, owner.name)).status).toBe(508);
  });
});

describe('bulk actions', () => {
  test('replacing SPF keeps other TXT records, and an undo skips a record changed since', async () => {
    const owner = await createOwner(2);
    const createTxt = (value) => ({ type: 'TXT', host: '@', value });
    await owner.addRecord(createTxt('site-verification=1'));
    await owner.addRecord(createTxt('v=spf1 mx -all'));
    const replaceSpf = (names, value) =>
      runBulkJob(owner, names, 'replace_dns_record', {
        record: createTxt(value),
        valuePrefix: 'v=spf1',
      });

    const job = await replaceSpf(owner.names, 'v=spf1 -all');
    expect(await owner.listRecords()).toEqual(['TXT @ site-verification=1', 'TXT @ v=spf1 -all']);
    await replaceSpf([owner.names[1]], 'v=spf1 a -all');
    expect(await revertBulkJob(owner, job)).toMatchObject({ succeededCount: 1, failedCount: 1 });
    expect(await owner.listRecords()).toContain('TXT @ v=spf1 mx -all');
    expect(await owner.listRecords(owner.names[1])).toEqual(['TXT @ v=spf1 a -all']);
  });

  test.each([1, 2])(
    'an undo of %i forwards skips the one that would close a loop',
    async (forwardCount) => {
      const owner = await createOwner(3);
      const setForward = (index) =>
        owner.patch(`/v1/domains/${owner.names[index]}`, {
          forwardingUrl: owner.names[(index + 1) % 3],
        });
      await setForward(0);
      await setForward(1);
      const job = await runBulkJob(
        owner,
        owner.names.slice(0, forwardCount),
        'set_forwarding',
        { forwardingUrl: null },
        { includeInUse: 'all' },
      );
      expect((await setForward(2)).status).toBe(200);

      expect(await revertBulkJob(owner, job)).toMatchObject({
        succeededCount: forwardCount - 1,
        failedCount: 1,
      });
      const forwards = await server.queryRows(
        'SELECT name FROM domains WHERE name = ANY($1) AND forwarding_url IS NOT NULL',
        [owner.names],
      );
      expect(forwards).toHaveLength(2);
    },
  );

  test('a job followed by its undo restores records and forwarding', async () => {
    const owner = await createOwner(3);
    const readState = () =>
      server.queryRows(
        `SELECT domains.name, forwarding_url, forwarding_type, type, host, value, content, ttl, priority, managed_by
         FROM domains LEFT JOIN dns_records ON domain_id = domains.id
         WHERE domains.user_id = $1 ORDER BY 1, 4, 5, 6`,
        [owner.userId],
      );
    const record = fc.constantFrom(ADDRESS, CNAME, MX, {
      ...ADDRESS,
      value: '192.0.2.2',
      ttl: 900,
    });
    const createJob = (action, params) =>
      fc.tuple(fc.subarray(owner.names, { minLength: 1 }), fc.constant(action), params);
    const job = fc.oneof(
      createJob('add_dns_record', fc.record({ record })),
      createJob('replace_dns_record', fc.record({ record })),
      createJob('delete_dns_record', record),
      createJob(
        'apply_dns_template',
        fc.record({ templateId: fc.constantFrom('fastmail', 'no-mail') }),
      ),
      createJob(
        'set_forwarding',
        fc.record({ forwardingUrl: fc.constantFrom(null, 'a.example', 'b.example') }),
      ),
    );
    await fc.assert(
      fc.asyncProperty(job, job, async (keptJob, undoneJob) => {
        await runBulkJob(owner, ...keptJob, { includeInUse: 'all' });
        const expected = await readState();
        const finishedJob = await runBulkJob(owner, ...undoneJob, { includeInUse: 'all' });
        if (finishedJob) await revertBulkJob(owner, finishedJob);
        expect(await readState()).toEqual(expected);
      }),
      { seed: 53, numRuns: 15, endOnFailure: true },
    );
  });

  test('a domain with its own mail, website or forwarding is left out of a change that would cut it off', async () => {
    const owner = await createOwner(4);
    const [mail, website, forwarded, unused] = owner.names;
    await owner.addRecord(MX, mail);
    await owner.addRecord(CNAME, website);
    await owner.patch(`/v1/domains/${forwarded}`, { forwardingUrl: 'a.example' });
    await owner.post(`/v1/domains/${unused}/zone/template`, { templateId: 'no-mail' });
    const countChanges = async (...request) =>
      (await planBulkJob(owner, owner.names, ...request)).changeCount;
    expect(await countChanges('set_nameservers', { nameservers: OTHER_NAMESERVERS })).toBe(1);
    expect(await countChanges('set_forwarding', { forwardingUrl: 'b.example' })).toBe(3);
    expect(await countChanges('apply_dns_template', { templateId: 'fastmail' })).toBe(3);
  });

  test('on other nameservers, a job queries public DNS and the next preview uses its answers', async () => {
    const owner = await createOwner(4);
    const [mail, failing, parked] = owner.names;
    await runBulkJob(owner, owner.names, 'set_nameservers', { nameservers: OTHER_NAMESERVERS });
    await owner.patch(`/v1/domains/${parked}`, {
      nameservers: ['ns1.afternic.com', 'ns2.afternic.com'],
    });
    const { dnsResolver } = server.fakes;
    await dnsResolver.setAnswers(mail, { mx: [{ exchange: 'mx.example.org', priority: 1 }] });
    await dnsResolver.setAnswers(failing, { fails: true });
    await dnsResolver.setAnswers(parked, { addresses: ['192.0.2.1'] });

    const request = [owner, owner.names, 'set_nameservers', { nameservers: THIRD_NAMESERVERS }];
    expect(await runBulkJob(...request)).toMatchObject({ succeededCount: 2, failedCount: 2 });
    expect(await planBulkJob(...request)).toMatchObject({
      changeCount: 0,
      unchangedCount: 2,
      excludedCount: 2,
    });
  });
});

describe('DS records', () => {
  test('need signing nameservers and block a nameserver change until they are deleted', async () => {
    const owner = await createOwner();
    const setRecords = (...records) => owner.put(`${owner.path}/ds-records`, { records });
    const setNameservers = (nameservers) => owner.patch(owner.path, { nameservers });
    expect((await setRecords(DS_RECORD)).body.code).toBe('zone_unsigned');
    await setNameservers(OTHER_NAMESERVERS);
    await setRecords(DS_RECORD);
    expect((await server.fakes.registry.getDsRecords(owner.name)).records).toEqual([DS_RECORD]);
    expect((await setNameservers(THIRD_NAMESERVERS)).body.code).toBe('dnssec_enabled');

    await setRecords();
    const protectedChange = await owner.patch(owner.path, {
      nameservers: THIRD_NAMESERVERS,
      protectInUse: true,
    });
    expect(protectedChange.body.detail).toContain('DNSSEC was on');
    expect((await setNameservers(THIRD_NAMESERVERS)).status).toBe(200);
  });

  test('are read from the registry', async () => {
    const owner = await createOwner();
    await server.fakes.registry.setDsRecords(owner.name, [DS_RECORD]);
    expect((await owner.get(`${owner.path}/ds-records`)).body.records).toEqual([DS_RECORD]);
  });
});

describe('PowerDNS views', () => {
  test('expose presentation formats, empty non-terminals and a rising serial', async () => {
    const owner = await createOwner();
    const readSerial = async () =>
      Number(
        (await lookUpName(owner.name)).find(({ type }) => type === 'SOA').content.split(' ')[2],
      );
    expect((await lookUpName(owner.name)).map(({ type }) => type)).toEqual(['NS', 'NS', 'SOA']);
    const initialSerial = await readSerial();

    await owner.addRecord(MX);
    const { body } = await owner.addRecord({
      type: 'TXT',
      host: 'a.b.c',
      value: `"é\\${'x'.repeat(253)}`,
    });
    expect(await lookUpName(owner.name)).toContainEqual({
      type: 'MX',
      content: 'mx.example.org.',
      prio: 10,
    });
    expect((await lookUpName(`a.b.c.${owner.name}`))[0].content).toBe(
      `"\\"\\195\\169\\\\${'x'.repeat(251)}" "xx"`,
    );
    for (const host of ['b.c', 'c'])
      expect(await lookUpName(`${host}.${owner.name}`)).toMatchObject([{ type: null }]);

    await owner.delete(`${owner.path}/dns-records/${body.id}`);
    expect(await lookUpName(`c.${owner.name}`)).toEqual([]);
    expect(await readSerial()).toBe(initialSerial + 3);
  });

  test.each([
    [true, ['MX @ mx.example.org'], [DS_RECORD]],
    [false, [], []],
  ])(
    'follow a move to another account with keepSettings %s',
    async (keepSettings, expectedRecords, expectedDsRecords) => {
      const [seller, buyer] = await Promise.all([createOwner(), createOwner()]);
      await seller.addRecord(MX);
      await seller.patch(seller.path, { nameservers: OTHER_NAMESERVERS });
      await seller.put(`${seller.path}/ds-records`, { records: [DS_RECORD] });
      await changeAsSystem(seller.name, (transaction, id) =>
        moveDomains(server.context, transaction, {
          domainIds: [id],
          toUserId: buyer.userId,
          previousRecord: 'sold',
          keepSettings,
        }),
      );
      expect(await seller.listRecords()).toEqual([]);
      expect(await buyer.listRecords(seller.name)).toEqual(expectedRecords);
      expect(await lookUpName(seller.name)).toHaveLength(3 + expectedRecords.length);
      expect((await server.fakes.registry.getDsRecords(seller.name)).records).toEqual(
        expectedDsRecords,
      );
    },
  );

  test('serve a zone for 30 days after its name was transferred out', async () => {
    const owner = await createOwner();
    await owner.patch(owner.path, { forwardingUrl: 'a.example' });
    await changeAsSystem(owner.name, (transaction, id) =>
      updateDomains(server.context, transaction, [{ id, status: 'transferred_out' }]),
    );
    await server.advanceClock({ days: 29 });
    expect(await lookUpName(`www.${owner.name}`)).toHaveLength(1);
    expect((await requestHost(server, owner.name)).status).toBe(302);
    await server.advanceClock({ days: 2 });
    expect(await lookUpName(owner.name)).toEqual([]);
    await expect.poll(() => requestHost(server, owner.name)).toMatchObject({ status: 404 });
  });
});
