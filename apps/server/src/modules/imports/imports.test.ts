import { readFileSync } from 'node:fs';
import { readDelimitedText } from '@domain-manager/core/text/read-delimited-text';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { generatePortfolioFile } from '../../../../../dev/seed/generate-portfolio-file';
import { createWorkbook } from '../../../../../test/support/create-workbook';
import { startTestServer } from '../../../../../test/support/test-server';

const readSample = (name) =>
  readFileSync(new URL(`../../../../../test/samples/${name}`, import.meta.url));
const previewFile = (owner, file, query = '') =>
  owner.post(`/v1/imports/preview?kind=portfolio&${query}`, Buffer.from(file));
const importFile = (owner, file, query = '') =>
  owner.post(`/v1/imports?${query}`, Buffer.from(file));
const getDomain = async (owner, name) => (await owner.get(`/v1/domains/${name}`)).body;

async function getExportRecords(owner, fileName) {
  const [header, ...rows] = readDelimitedText((await owner.get(`/v1/exports/${fileName}`)).body);
  return rows.map(({ cells }) =>
    Object.fromEntries(header.cells.map((title, index) => [title, cells[index]])),
  );
}

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('preview', () => {
  test.each([0, 3, 8000, undefined])(
    'counts every batch of a long file with rowLimit %s',
    async (rowLimit) => {
      const names = Array.from(
        { length: 9000 },
        (_, index) => `a-long-name-in-a-long-file-${index}.com`,
      );
      const query = rowLimit === undefined ? '' : `rowLimit=${rowLimit}`;
      const { body } = await previewFile(
        await server.createAccount(),
        [...names, names[0]].join('\n'),
        query,
      );
      expect(body.rows.map(({ name }) => name)).toEqual(names.slice(0, rowLimit));
      expect(body).toMatchObject({
        kind: 'portfolio',
        newCount: 9000,
        rejectedRows: [{ line: 9001 }],
      });
    },
  );

  test('gives the expected rows of every sample, and each imports once', async () => {
    for (const [fileName, { kind, rows }] of Object.entries(
      JSON.parse(readSample('expected.json')),
    )) {
      if (kind !== 'portfolio') continue;
      const owner = await server.createAccount();
      const file = readSample(fileName);
      expect((await previewFile(owner, file)).body).toMatchObject({
        rows,
        rejectedRows: [],
        newCount: rows.length,
      });
      expect((await importFile(owner, file)).body.addedCount).toBe(rows.length);
      expect((await importFile(owner, file)).body.addedCount).toBe(0);
    }
  });

  test.each([
    'Domain,BIN,Currency\noak.com,€900,USD\nelm.com,€900,EUR',
    'Domain,Currency,BIN\noak.com,USD,€900\nelm.com,EUR,€900',
  ])('rejects a row whose currency symbol contradicts its currency column in %j', async (file) => {
    expect((await previewFile(await server.createAccount(), file)).body).toMatchObject({
      rows: [{ name: 'elm.com', priceMinor: 90_000 }],
      rejectedRows: [
        { line: 2, reason: 'oak.com: This row has two different currencies for one price.' },
      ],
    });
  });

  test('reads a file of many chunks with multi-line cells, and counts unlisted rejections', async () => {
    const lines = Array.from(
      { length: 10_002 },
      (_, index) => `oak.com,"Größe ${index}\r\nand more"`,
    );
    const file = ['Domain,Notes', ...lines, 'elm.com,Last'].join('\r\n');
    const { body } = await previewFile(await server.createAccount(), file);
    expect(body).toMatchObject({
      rows: [
        { name: 'oak.com', notes: 'Größe 0\nand more' },
        { name: 'elm.com', notes: 'Last' },
      ],
      rejectedCount: 10_001,
    });
    expect(body.rejectedRows.at(-1)).toEqual({
      line: 20_002,
      reason: 'oak.com is already on line 2.',
    });
  });

  test('reads typed cells from the longest worksheet, or from the chosen one', async () => {
    const owner = await server.createAccount();
    const file = createWorkbook({
      Summary: [['Total', 3]],
      Sold: [['Domain'], ['elm.com']],
      Names: [
        ['My names'],
        [],
        ['Domain', 'Expires', 'Cost', 'Auto renew'],
        ['oak.com', new Date('2031-07-04'), 12.1 * 3, true],
        ['no name', new Date('2031-07-04')],
      ],
    });
    expect((await previewFile(owner, file)).body).toMatchObject({
      rows: [
        { name: 'oak.com', expiresOn: '2031-07-04', acquisitionPriceMinor: 3630, autoRenew: true },
      ],
      rejectedRows: [{ line: 5 }],
      sheets: ['Sold', 'Names'],
    });
    expect((await previewFile(owner, file, 'sheet=Sold')).body.rows).toEqual([{ name: 'elm.com' }]);
  });

  test.each([
    ['200,001 rows', () => 'oak.com\n'.repeat(200_001), 'limit_exceeded'],
    ['200,001 names on one line', () => 'oak.com '.repeat(200_001), 'limit_exceeded'],
    ['a file of 51 MB', () => Buffer.alloc(51 * 2 ** 20, 'a'), 'limit_exceeded'],
    ['20 MB of blank lines', () => '\n'.repeat(20e6), 'limit_exceeded'],
    [
      '12 million empty cells',
      () => `oak.com${','.repeat(1000)}\n`.repeat(12_000),
      'limit_exceeded',
    ],
    [
      'a workbook that expands to 55 MB',
      () => createWorkbook({ Names: ' '.repeat(55e6) }),
      'limit_exceeded',
    ],
    [
      'a workbook with one distant cell',
      () => createWorkbook({ Names: '<row r="1000000"><c r="XFD1000000"><v>1</v></c></row>' }),
      'limit_exceeded',
    ],
    [
      'a truncated workbook',
      () => createWorkbook({ Names: [['oak.com']] }).subarray(0, 200),
      'validation_failed',
    ],
    [
      'a workbook with malformed XML',
      () => createWorkbook({ Names: '<row r="1"></c>' }),
      'validation_failed',
    ],
    ['UTF-16 text', () => Buffer.from('oak.com', 'utf16le'), 'validation_failed'],
    ['text without names', () => 'Dear Morgan', 'validation_failed'],
  ])('refuses %s', async (_, createFile, code) => {
    const { status, body } = await previewFile(await server.createAccount(), createFile());
    expect([status, body.code]).toEqual([400, code]);
  });
});

describe('import', () => {
  test('updates tracked names, and a blank cell erases nothing', async () => {
    const owner = await server.createAccount();
    await owner.post('/v1/groups', { name: 'Brands' });
    const header = 'Domain,Expires,Renewal price,Cost,Group,Portfolio';
    await importFile(
      owner,
      `${header}\nmöwenkrug.com,2020-01-05,12,€300,BRANDS,Short\noak.be,,€9,,,`,
      'registrar=Gandi',
    );
    expect(await getDomain(owner, 'oak.be')).toMatchObject({ expiresAt: null, status: 'active' });
    expect((await getDomain(owner, 'möwenkrug.com')).status).toBe('expired');

    const { body } = await importFile(owner, `${header}\nxn--mwenkrug-n4a.com,2035-01-05,14.5,,,`);
    expect(body).toMatchObject({ addedCount: 0, updatedCount: 1 });
    expect(await getExportRecords(owner, 'domains.csv')).toMatchObject([
      { 'Domain name': 'oak.be', 'Renewal price': '' },
      {
        'Domain name': 'xn--mwenkrug-n4a.com',
        Status: 'active',
        Registrar: 'Gandi',
        'Expiry date': '2035-01-05',
        'Renewal price': '14.50',
        'Purchase price': '300.00',
        'Purchase currency': 'EUR',
        Group: 'Brands',
        Portfolio: 'Short',
      },
    ]);
    for (const text of ['möwen', 'xn--mwen'])
      expect(await getExportRecords(owner, `domains.csv?nameContains=${text}`)).toHaveLength(1);
  });

  test('never overwrites the registry facts or the listing of a name registered here', async () => {
    const owner = await server.createAccount({ names: ['held-here.com'] });
    await owner.put('/v1/domains/held-here.com/listing', {
      method: 'buy_now',
      priceMinor: 500_000,
      currency: 'USD',
    });
    const [before] = await getExportRecords(owner, 'domains.csv');
    await importFile(
      owner,
      'Domain,Expires,Registrar,Locked,Auto renew,Nameservers,Renewal price,Price,Notes\nheld-here.com,2020-01-20,Gandi,no,no,ns.example.org,0.01,5,Keep',
    );
    expect(await getExportRecords(owner, 'domains.csv')).toEqual([
      { ...before, 'Asking price': '5000.00', Notes: 'Keep' },
    ]);
  });

  test('starts an RDAP look-up, whose facts a repeated import keeps', async () => {
    const reply = {
      expiresAt: '2035-06-01T08:00:00.000Z',
      nameservers: ['ns.example.net'],
      registrar: 'Gandi SAS',
    };
    await server.fakes.rdapClient.setReply('looked-up.com', reply);
    const owner = await server.createAccount();
    const file =
      'Domain,Expires,Nameservers,Registrar\nlooked-up.com,2020-01-20,ns.example.org,Gandi';
    await importFile(owner, file);
    await server.waitForTasks();
    expect((await importFile(owner, file)).body.unchangedCount).toBe(1);
    expect(await getDomain(owner, 'looked-up.com')).toMatchObject(reply);
  });

  test('stores asking prices without putting a name on sale', async () => {
    const owner = await server.createAccount();
    await importFile(owner, readSample('afternic-upload.csv'));
    expect((await owner.get('/v1/domains/quillmarrow.com/sale')).body.listing).toMatchObject({
      active: false,
      method: 'lease_to_own',
      priceMinor: 480_000,
      leaseMonthCount: 36,
    });
    expect(await getExportRecords(owner, 'afternic.csv')).toEqual([]);
  });

  test('a repeated import keeps the sale terms that it omits, unless the currency changes', async () => {
    const owner = await server.createAccount();
    async function importTerms(file) {
      await importFile(owner, file);
      return (await owner.get('/v1/domains/terms.com/sale')).body.listing;
    }
    await importTerms('Domain,Price,Floor,Lease to own,Lease months\nterms.com,900,500,Y,24');
    const expected = { method: 'lease_to_own', floorPriceMinor: 50_000, leaseMonthCount: 24 };
    expect(await importTerms('Domain,Min offer\nterms.com,100')).toMatchObject({
      ...expected,
      priceMinor: 90_000,
    });
    expect(await importTerms('Domain,Price,Floor\nterms.com,800,')).toMatchObject({
      ...expected,
      priceMinor: 80_000,
      minOfferMinor: 10_000,
    });
    expect(await importTerms('Domain,Price\nterms.com,€700')).toMatchObject({
      method: 'buy_now',
      currency: 'EUR',
      floorPriceMinor: null,
    });
  });

  test('skips names that the file marks as sold, or that were sold here', async () => {
    const owner = await server.createAccount({ names: ['sold-here.com'] });
    await server.queryRows(
      `UPDATE domains SET status = 'sold', left_at = now() WHERE name = 'sold-here.com'`,
    );
    const { body } = await importFile(owner, 'Domain,Status\nsold-here.com,Active\noak.com,Sold');
    expect(body).toMatchObject({ addedCount: 0, skippedCount: 2 });
  });

  test('stores nothing while the date order is unknown or the groups exceed their limit', async () => {
    const owner = await server.createAccount();
    expect((await importFile(owner, 'oak.com,4/7/2031\nelm.com,')).body.errors[0].path).toBe(
      'dateOrder',
    );
    const lines = Array.from({ length: 1001 }, (_, index) => `oak${index}.com,Group ${index}`);
    expect((await importFile(owner, `Domain,Group\n${lines.join('\n')}`)).body.code).toBe(
      'limit_exceeded',
    );
    expect((await owner.get('/v1/domains')).body.totalCount).toBe(0);
  });

  test.each(['America/Los_Angeles', 'Europe/Tallinn'])(
    'stores the same expiry with TZ=%s',
    async (timeZone) => {
      const owner = await server.createAccount();
      vi.stubEnv('TZ', timeZone);
      await importFile(owner, 'dunnockvale.co.uk,2027-03-01T00:30:00Z').finally(() =>
        vi.unstubAllEnvs(),
      );
      expect(await getDomain(owner, 'dunnockvale.co.uk')).toMatchObject({
        tld: 'co.uk',
        expiresAt: '2027-03-01T12:00:00.000Z',
      });
    },
  );
});

describe('exports', () => {
  test('the domain export is safe in a spreadsheet and imports back unchanged', async () => {
    const [owner, otherOwner] = [await server.createAccount(), await server.createAccount()];
    await importFile(owner, generatePortfolioFile(20).file);
    await importFile(
      owner,
      'Domain,Notes,Group,Cost\noak.be,"=1+1, ""quoted""\nsecond line",@home;x,£5',
    );
    const { body: csv } = await owner.get('/v1/exports/domains.csv');
    expect(csv).toContain(`"'=1+1, ""quoted""\nsecond line"`);
    expect((await importFile(owner, csv)).body).toMatchObject({
      unchangedCount: 21,
      rejectedRows: [],
    });
    await importFile(otherOwner, csv);
    expect((await otherOwner.get('/v1/exports/domains.csv')).body).toBe(csv);
  });

  test('the domain export continues past its first page', async () => {
    const owner = await server.createAccount();
    await importFile(owner, generatePortfolioFile(10_001).file);
    const names = (await getExportRecords(owner, 'domains.csv')).map(
      (record) => record['Domain name'],
    );
    expect([names.length, new Set(names).size]).toEqual([10_001, 10_001]);
    await server.queryRows('DELETE FROM users WHERE id = $1', [owner.userId]);
  });

  test('orders have one row per item', async () => {
    const owner = await server.createAccount();
    const items = ['export-one.com', 'export-two.com'].map((name) => ({
      name,
      kind: 'register',
      years: 2,
    }));
    const { totalMinor } = (await owner.post('/v1/cart/items', { items })).body;
    const [profile] = (await owner.get('/v1/payment-profiles')).body.items;
    await owner.post(
      '/v1/orders',
      { paymentProfileId: profile.id, expectedTotalMinor: totalMinor },
      { 'idempotency-key': 'export-order' },
    );
    const records = await getExportRecords(owner, 'orders.csv');
    expect(records.map(({ Domain }) => Domain).sort()).toEqual(items.map(({ name }) => name));
    expect(records[0]).toMatchObject({
      Years: '2',
      Amount: (totalMinor / 200).toFixed(2),
      Currency: 'USD',
    });
  });

  test("listings use Afternic's columns and omit amounts in other currencies", async () => {
    const owner = await server.createAccount({ names: ['dollar-price.com', 'euro-price.com'] });
    const terms = { method: 'lease_to_own', priceMinor: 480_000 };
    await owner.put('/v1/domains/dollar-price.com/listing', { ...terms, currency: 'USD' });
    await owner.put('/v1/domains/euro-price.com/listing', { ...terms, currency: 'EUR' });
    const records = await getExportRecords(owner, 'afternic.csv');
    expect(Object.keys(records[0])).toEqual(
      readDelimitedText(String(readSample('afternic-upload.csv')))[0].cells,
    );
    expect(records).toMatchObject([
      { 'Buy Now Price': '4800', 'Lease to Own': 'Y', 'Max Lease Period': '12' },
      { 'Buy Now Price': '', 'Lease to Own': 'N' },
    ]);
  });

  test('a calendar link works until it is replaced or revoked', async () => {
    const owner = await server.createAccount();
    await importFile(
      owner,
      'oak.com,2031-03-14\nelm.com,2031-03-14\nmöwenkrug.com,2031-05-20\nash.be,',
    );
    const { url: firstUrl } = (await owner.post('/v1/calendar-feed')).body;
    const { body: calendar } = await server.anonymous.get(firstUrl);
    expect(calendar.match(/^(?:DTSTART|SUMMARY).*/gm)).toEqual([
      'DTSTART;VALUE=DATE:20310314',
      'SUMMARY:2 domains expire',
      'DTSTART;VALUE=DATE:20310520',
      'SUMMARY:möwenkrug.com expires',
    ]);

    const { url: secondUrl } = (await owner.post('/v1/calendar-feed')).body;
    expect((await server.anonymous.get(firstUrl)).status).toBe(404);
    expect((await server.anonymous.get(secondUrl)).status).toBe(200);
    await owner.delete('/v1/calendar-feed');
    expect((await server.anonymous.get(secondUrl)).status).toBe(404);
  });
});

test('a compressed export that fails before its first byte is a readable problem', async () => {
  const owner = await server.createAccount();
  const { status, headers, body } = await owner.get('/v1/exports/domains.csv?registrar=a%00');
  expect([status, body.code]).toEqual([400, 'validation_failed']);
  expect(body.detail).toContain('control character');
  expect(headers.get('content-disposition')).toBeNull();
});
