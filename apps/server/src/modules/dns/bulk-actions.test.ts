import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  ADDRESS,
  CNAME,
  createZoneOwner,
  MX,
  OTHER_NAMESERVERS,
  THIRD_NAMESERVERS,
} from '../../../../../test/support/dns';
import { planBulkJob, revertBulkJob, runBulkJob } from '../../../../../test/support/run-bulk-job';
import { startTestServer } from '../../../../../test/support/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('bulk actions', () => {
  test('replacing SPF keeps other TXT records, and an undo skips a record changed since', async () => {
    const owner = await createZoneOwner(server, 2);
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
      const owner = await createZoneOwner(server, 3);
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
    const owner = await createZoneOwner(server, 3);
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
      fc.asyncProperty(job, job, async (preservedJob, undoneJob) => {
        await runBulkJob(owner, ...preservedJob, { includeInUse: 'all' });
        const expected = await readState();
        const finishedJob = await runBulkJob(owner, ...undoneJob, { includeInUse: 'all' });
        if (finishedJob) await revertBulkJob(owner, finishedJob);
        expect(await readState()).toEqual(expected);
      }),
      { seed: 53, numRuns: 15, endOnFailure: true },
    );
  });

  test('a domain with its own mail, website or forwarding is left out of a change that would cut it off', async () => {
    const owner = await createZoneOwner(server, 4);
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
    const owner = await createZoneOwner(server, 4);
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
