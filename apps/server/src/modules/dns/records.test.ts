import { BUILT_IN_TEMPLATES } from '@domain-manager/core/dns/built-in-templates';
import { planTemplate } from '@domain-manager/core/dns/dns-templates';
import { readFile } from 'node:fs/promises';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  ADDRESS,
  CNAME,
  createZoneOwner,
  DS_RECORD,
  MX,
  OTHER_NAMESERVERS,
  THIRD_NAMESERVERS,
} from '../../../../../test/support/dns';
import { createHttpClient, startTestServer } from '../../../../../test/support/test-server';
import { revertBulkJob, runBulkJob } from '../../../../../test/support/run-bulk-job';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => vi.restoreAllMocks());

describe('records', () => {
  test('are added, replaced and deleted by their owner only', async () => {
    const [owner, otherAccount] = await Promise.all([
      createZoneOwner(server),
      createZoneOwner(server),
    ]);
    const { status, body } = await owner.addRecord({ ...MX, value: 'MX.Example.org.' });
    expect([status, body]).toEqual([201, { ...MX, id: expect.any(String), managedBy: null }]);

    const recordPath = `${owner.path}/dns-records/${body.id}`;
    expect((await otherAccount.delete(recordPath)).status).toBe(404);
    expect((await otherAccount.put(`${otherAccount.path}/dns-records/${body.id}`, MX)).status).toBe(
      404,
    );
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
    const owner = await createZoneOwner(server);
    const record = { ...CNAME, host: '_dmarc', value: '_dmarc.example.org' };
    expect((await owner.addRecord({ ...CNAME, host: '@' })).body.code).toBe('validation_failed');
    expect((await owner.addRecord(record)).status).toBe(201);
    expect((await owner.addRecord(record)).body.code).toBe('dns_conflict');
  });

  test('admit one of several concurrent conflicting writes', async () => {
    const owner = await createZoneOwner(server);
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
    const { body } = await (await createZoneOwner(server)).addRecord(record);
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
    const owner = await createZoneOwner(server);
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

describe('DS records', () => {
  test('need signing nameservers and block a nameserver change until they are deleted', async () => {
    const owner = await createZoneOwner(server);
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

  test('are removed, but never added, by a bulk job, and restored by its undo', async () => {
    const owner = await createZoneOwner(server);
    const readRegistryRecords = async () =>
      (await server.fakes.registry.getDsRecords(owner.name)).records;
    await owner.patch(owner.path, { nameservers: OTHER_NAMESERVERS });
    const params = { records: [DS_RECORD] };
    const plan = { selection: { names: [owner.name] }, action: 'set_ds_records', params };
    expect((await owner.post('/v1/bulk-plans', plan)).status).toBe(400);

    await owner.put(`${owner.path}/ds-records`, params);
    const job = await runBulkJob(owner, [owner.name], 'set_ds_records', { records: [] });
    expect(await readRegistryRecords()).toEqual([]);
    await revertBulkJob(owner, job);
    expect(await readRegistryRecords()).toEqual([DS_RECORD]);
  });

  test('are read from the registry', async () => {
    const owner = await createZoneOwner(server);
    await server.fakes.registry.setDsRecords(owner.name, [DS_RECORD]);
    expect((await owner.get(`${owner.path}/ds-records`)).body.records).toEqual([DS_RECORD]);
  });
});

describe('zone files and templates', () => {
  test("a selection's export joins its zone files, and other entries appear only as comments", async () => {
    const owner = await createZoneOwner(server, 2);
    const otherOwner = await createZoneOwner(server);
    await owner.addRecord(ADDRESS);
    await owner.addRecord(MX, owner.names[1]);
    await otherOwner.addRecord(CNAME);
    const zoneFiles = await Promise.all(
      owner.names.map(async (name) => (await owner.get(`/v1/domains/${name}/zone/export`)).body),
    );
    const names = [otherOwner.name, 'a\n@ IN A 192.0.2.9', ...owner.names];
    const { body } = await owner.post('/v1/exports/zones', { selection: { names } });
    const [firstLine, secondLine, ...zoneLines] = body.split('\n');
    expect([firstLine, secondLine]).toEqual([
      expect.stringMatching(/^; .*192\.0\.2\.9/),
      expect.stringMatching(`^; .*${otherOwner.name}`),
    ]);
    expect(zoneLines.join('\n')).toBe(`${zoneFiles.join('\n')}\n`);
  });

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
    const owner = await createZoneOwner(server);
    await owner.addRecord(CNAME);
    const records = [MX, ADDRESS];
    expect((await owner.post(`${owner.path}/zone/import`, { records })).status).toBe(409);
    expect(await owner.listRecords()).toEqual(['CNAME www sites.example.org']);
    await owner.post(`${owner.path}/zone/import`, { records, replacesExisting: true });
    expect(await owner.listRecords()).toEqual(['A www 192.0.2.1', 'MX @ mx.example.org']);
  });

  test("a saved template applies to the owner's other domains", async () => {
    const [owner, otherAccount] = await Promise.all([
      createZoneOwner(server, 2),
      createZoneOwner(server),
    ]);
    await owner.addRecord({ ...CNAME, value: '@' });
    const { body } = await owner.post('/v1/dns-templates', {
      name: 'Site',
      domainName: owner.name,
    });
    await owner.post(`/v1/domains/${owner.names[1]}/zone/template`, { templateId: body.id });
    expect(await owner.listRecords(owner.names[1])).toEqual([`CNAME www ${owner.names[1]}`]);
    expect(
      (await otherAccount.post(`${otherAccount.path}/zone/template`, { templateId: body.id }))
        .status,
    ).toBe(404);
  });

  test('a token needs the dns scope to delete a template', async () => {
    const owner = await createZoneOwner(server);
    await owner.addRecord(MX);
    const template = await owner.post('/v1/dns-templates', {
      name: 'Mail',
      domainName: owner.name,
    });
    for (const [scope, expectedStatus] of [
      ['domains', 403],
      ['dns', 204],
    ]) {
      const { body } = await owner.post('/v1/api-tokens', {
        name: scope,
        scopes: [scope],
        expiresInDays: 7,
      });
      const client = createHttpClient(server.url, () => body.token);
      expect((await client.delete(`/v1/dns-templates/${template.body.id}`)).status).toBe(
        expectedStatus,
      );
    }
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
    const owner = await createZoneOwner(server);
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
    const owner = await createZoneOwner(server);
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
