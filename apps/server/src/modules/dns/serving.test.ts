import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  ADDRESS,
  changeAsSystem,
  CNAME,
  createZoneOwner,
  DS_RECORD,
  lookUpName,
  MX,
  OTHER_NAMESERVERS,
} from '../../../../../test/support/dns';
import { requestHost } from '../../../../../test/support/request-host';
import { startTestServer } from '../../../../../test/support/test-server';
import { moveDomains } from '../domains/move-domains';
import { updateDomains } from '../domains/update-domains';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('forwarding', () => {
  test('replaces the website records, keeps mail, and is served for the apex and www', async () => {
    const owner = await createZoneOwner(server);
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
    const [owner, otherAccount] = await Promise.all([
      createZoneOwner(server, 2),
      createZoneOwner(server),
    ]);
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
    await otherAccount.patch(otherAccount.path, { forwardingUrl: owner.name });
    await owner.patch(owner.path, { forwardingUrl: otherAccount.name });
    expect((await requestHost(server, owner.name)).status).toBe(508);
  });
});

describe('PowerDNS views', () => {
  test('expose presentation formats, empty non-terminals and a rising serial', async () => {
    const owner = await createZoneOwner(server);
    const readSerial = async () =>
      Number(
        (await lookUpName(server, owner.name))
          .find(({ type }) => type === 'SOA')
          .content.split(' ')[2],
      );
    expect((await lookUpName(server, owner.name)).map(({ type }) => type)).toEqual([
      'NS',
      'NS',
      'SOA',
    ]);
    const initialSerial = await readSerial();

    await owner.addRecord(MX);
    const { body } = await owner.addRecord({
      type: 'TXT',
      host: 'a.b.c',
      value: `"é\\${'x'.repeat(253)}`,
    });
    expect(await lookUpName(server, owner.name)).toContainEqual({
      type: 'MX',
      content: 'mx.example.org.',
      prio: 10,
    });
    expect((await lookUpName(server, `a.b.c.${owner.name}`))[0].content).toBe(
      `"\\"\\195\\169\\\\${'x'.repeat(251)}" "xx"`,
    );
    for (const host of ['b.c', 'c'])
      expect(await lookUpName(server, `${host}.${owner.name}`)).toMatchObject([{ type: null }]);

    await owner.delete(`${owner.path}/dns-records/${body.id}`);
    expect(await lookUpName(server, `c.${owner.name}`)).toEqual([]);
    expect(await readSerial()).toBe(initialSerial + 3);
  });

  test.each([
    [true, ['MX @ mx.example.org'], [DS_RECORD]],
    [false, [], []],
  ])(
    'follow a move to another account with keepSettings %s',
    async (keepSettings, expectedRecords, expectedDsRecords) => {
      const [seller, buyer] = await Promise.all([createZoneOwner(server), createZoneOwner(server)]);
      await seller.addRecord(MX);
      await seller.patch(seller.path, { nameservers: OTHER_NAMESERVERS });
      await seller.put(`${seller.path}/ds-records`, { records: [DS_RECORD] });
      await changeAsSystem(server, seller.name, (transaction, id) =>
        moveDomains(server.context, transaction, {
          domainIds: [id],
          toUserId: buyer.userId,
          previousRecord: 'sold',
          keepSettings,
        }),
      );
      expect(await seller.listRecords()).toEqual([]);
      expect(await buyer.listRecords(seller.name)).toEqual(expectedRecords);
      expect(await lookUpName(server, seller.name)).toHaveLength(3 + expectedRecords.length);
      expect((await server.fakes.registry.getDsRecords(seller.name)).records).toEqual(
        expectedDsRecords,
      );
    },
  );

  test('serve a zone for 30 days after its name was transferred out', async () => {
    const owner = await createZoneOwner(server);
    await owner.patch(owner.path, { forwardingUrl: 'a.example' });
    await changeAsSystem(server, owner.name, (transaction, id) =>
      updateDomains(server.context, transaction, [{ id, status: 'transferred_out' }]),
    );
    await server.advanceClock({ days: 29 });
    expect(await lookUpName(server, `www.${owner.name}`)).toHaveLength(1);
    expect((await requestHost(server, owner.name)).status).toBe(302);
    await server.advanceClock({ days: 2 });
    expect(await lookUpName(server, owner.name)).toEqual([]);
    await expect.poll(() => requestHost(server, owner.name)).toMatchObject({ status: 404 });
  });
});
