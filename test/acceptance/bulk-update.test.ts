import { readFile } from 'node:fs/promises';
import { DESKTOP_VIEWPORT, downloadFile, expect, openAs, test } from '../support/browser-test';
import { expectNoAccessibilityViolations } from '../support/expect-no-accessibility-violations';
import { getButton } from '../support/locators';

const NAMESERVERS = ['ns1.example.net', 'ns2.example.net'];
const LARGE_JOB_TIMEOUT_MS = 60_000;

const getFigure = (page, name) => page.getByLabel(name, { exact: true });

async function reviewNameservers(page) {
  await getButton(page, /^Set nameservers/).click();
  await page.getByLabel('Nameserver 1').fill(NAMESERVERS[0]);
  await page.getByLabel('Nameserver 2').fill(NAMESERVERS[1]);
  await getButton(page, 'Review changes').click();
}

async function countChangedDomains(account) {
  return (await account.get(`/v1/domains?nameserver=${NAMESERVERS[0]}`)).body.totalCount;
}

test('acceptance check 4: three selected domains get new nameservers', async ({ page, server }) => {
  const names = ['bulk-alder.com', 'bulk-birch.net', 'bulk-cedar.org'];
  const account = await server.createAccount({ names: [...names, 'bulk-unselected.com'] });
  await openAs(page, account);

  await getButton(page, 'Select').click();
  for (const name of names) await page.getByTestId('domain-row').filter({ hasText: name }).click();
  await getButton(page, 'Bulk update').click();
  await reviewNameservers(page);
  await getButton(page, 'Confirm 3 changes').click();

  await expect(getFigure(page, '3 of 3 processed')).toBeVisible();
  await expect(page.getByText('Finished')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page).toHaveURL('/domains');
  for (const name of names) {
    await page.goto(`/domains/${name}?tab=nameservers`);
    for (const hostname of NAMESERVERS) await expect(page.getByText(hostname)).toBeVisible();
  }
  expect(await countChangedDomains(account)).toBe(3);
});

test('acceptance check 5: a list of 10,001 names cannot be confirmed', async ({ page, server }) => {
  await openAs(page, await server.createAccount(), '/bulk-update');
  const confirmButton = getButton(page, /^Confirm/);
  async function importNames(length) {
    const lines = ['Domain Name', ...Array.from({ length }, (_, index) => `name-${index}.com`)];
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      getButton(page, /^Import/).click(),
    ]);
    await chooser.setFiles({
      name: 'names.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\r\n')),
    });
  }

  await importNames(10_001);
  await expect(page.getByRole('alert')).toContainText('at most 10,000 domains');
  await expect(confirmButton).toBeDisabled();

  await importNames(10_000);
  await expect(confirmButton).toBeEnabled();
});

test('a change to 10,000 domains finishes and is undone', async ({ page, server }) => {
  const account = await server.createAccount({ domainCount: 10_000 });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openAs(page, account);

  await getButton(page, 'Bulk update 10,000').click();
  await reviewNameservers(page);
  await getButton(page, 'Confirm 10,000 changes').click();
  await expect(getFigure(page, '10,000 succeeded')).toBeVisible({ timeout: LARGE_JOB_TIMEOUT_MS });
  expect(await countChangedDomains(account)).toBe(10_000);

  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo update').click();
  await expect(page.getByRole('heading', { name: 'Undo: Set nameservers' })).toBeVisible();
  await expect(getFigure(page, '10,000 succeeded')).toBeVisible({ timeout: LARGE_JOB_TIMEOUT_MS });
  expect(await countChangedDomains(account)).toBe(0);
});

test('a running job is cancelled, and undo restores the part that ran', async ({
  page,
  server,
}) => {
  const account = await server.createAccount({ domainCount: 1000 });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openAs(page, account);
  await getButton(page, 'Bulk update 1,000').click();
  await reviewNameservers(page);

  // The lock holds the job's first four batches until the cancellation is recorded.
  await server.context.database.runAsUser(account.userId, async (transaction) => {
    await transaction.selectFrom('domains').select('id').forNoKeyUpdate().execute();
    await getButton(page, 'Confirm 1,000 changes').click();
    await expect(page.getByText('Running', { exact: true })).toBeVisible();
    await getButton(page, 'Cancel').click();
    await expect(page.getByText('Stopping', { exact: true })).toBeVisible();
  });
  await expect(getFigure(page, '600 not started')).toBeVisible();
  expect(await countChangedDomains(account)).toBe(400);

  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo update').click();
  await expect.poll(() => countChangedDomains(account)).toBe(0);
});

test('a pasted list protects names in use, and failures are exported and retried', async ({
  page,
  server,
}) => {
  const mailNames = ['bulk-mail-kept.com', 'bulk-mail-moved.com'];
  const account = await server.createAccount({
    names: [...mailNames, 'bulk-refused.com', 'bulk-möwe.com'],
  });
  for (const name of mailNames) {
    await account.post(`/v1/domains/${name}/dns-records`, {
      type: 'MX',
      host: '@',
      value: 'mx.example.com',
      ttl: 3600,
      priority: 10,
    });
  }
  await server.fakes.registry.injectFault({ name: 'bulk-refused.com', kind: 'refusal', count: 1 });
  await openAs(page, account, '/bulk-jobs');

  await getButton(page, 'Start a bulk update').click();
  await page
    .getByLabel('Domain names')
    .fill(
      `${mailNames.join(', ')}\nhttps://www.Bulk-Refused.com/\nbulk-möwe.com\nnot-owned.com\n-bad-.com`,
    );
  await expect(page.getByText('1 entry is left out')).toBeVisible();
  await getButton(page, 'Confirm selection of 5').click();
  await reviewNameservers(page);

  await expect(getButton(page, 'Confirm 2 changes')).toBeVisible();
  await page.getByRole('checkbox', { name: 'bulk-mail-moved.com' }).click();
  await getButton(page, '1 cannot change').click();
  await expect(page.getByText("This name isn't in your account.")).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Confirm 3 changes').click();

  await expect(getButton(page, 'Retry 1')).toBeEnabled();
  await expectNoAccessibilityViolations(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export failures').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('bulk-refused.com,');
  await getButton(page, 'Retry 1').click();
  await expect(getFigure(page, '1 succeeded')).toBeVisible();
  expect(await countChangedDomains(account)).toBe(3);

  await getButton(page, 'Done').click();
  await expect(getButton(page, /Set nameservers/)).toHaveText([/^Retry.*Finished/, /1 failed/]);
});

test('the DNS, forwarding, group, notes and costs actions change the selected names', async ({
  page,
  server,
}) => {
  const names = ['bulk-zone-one.com', 'bulk-zone-two.net'];
  const account = await server.createAccount({ names });
  const { body: group } = await account.post('/v1/groups', { name: 'Auction wins' });
  await openAs(page, account, '/bulk-update');
  const getField = (label) => page.getByLabel(label, { exact: true });
  async function selectRecordType(type) {
    await getButton(page, /^Type/).click();
    await page.getByText(type, { exact: true }).click();
  }
  async function runAction(title, fillForm) {
    await page.goto('/bulk-update');
    await getField('Domain names').fill(names.join('\n'));
    await getButton(page, 'Confirm selection of 2').click();
    await getButton(page, title).click();
    await fillForm();
    await getButton(page, 'Review changes').click();
    await getButton(page, 'Confirm 2 changes').click();
    await expect(getFigure(page, '2 succeeded')).toBeVisible();
  }

  await runAction(/^Apply a DNS template/, () => page.getByText('Sends no mail').click());
  await runAction(/^Add a DNS record/, async () => {
    await selectRecordType('TXT');
    await getField('Text').fill('verification=1');
  });
  await runAction(/^Replace a DNS record/, async () => {
    await selectRecordType('TXT');
    await getField('Text').fill('v=spf1 mx -all');
  });
  await runAction(/^Delete DNS records/, () => selectRecordType('MX'));
  await runAction(/^Set forwarding/, () => getField('Forward to').fill('example.org/shop'));
  await runAction(/^Assign group/, () => page.getByRole('radio', { name: group.name }).click());
  await runAction(/^Set notes/, () => getField('Notes').fill('Auction lot 12'));
  await runAction(/^Set costs/, () => getField('Purchase price').fill('40'));
  await runAction(/^Set costs/, () => getField('Purchase date').fill('2024-03-14'));

  for (const name of names) {
    const { items } = (await account.get(`/v1/domains/${name}/dns-records`)).body;
    const apexRecords = items.filter(({ host, managedBy }) => host === '@' && !managedBy);
    expect(apexRecords.map(({ value }) => value).sort()).toEqual([
      'v=spf1 mx -all',
      'verification=1',
    ]);
    expect((await account.get(`/v1/domains/${name}`)).body).toMatchObject({
      forwardingUrl: 'https://example.org/shop',
      groupId: group.id,
      notes: 'Auction lot 12',
    });
    expect((await account.get(`/v1/domains/${name}/costs`)).body).toMatchObject({
      acquisitionPriceMinor: 4000,
      acquiredOn: '2024-03-14',
    });
  }
});

test('a typed and ticked list is exported and renewed, and a foreign name is reported', async ({
  page,
  server,
}) => {
  const account = await server.createAccount({
    names: ['typed-elm.com', 'ticked-elm.com', 'other-elm.com'],
  });
  await openAs(page, account, '/bulk-update');
  await page.getByLabel('Domain names', { exact: true }).fill('typed-elm.com, foreign-elm.com');
  await page.getByRole('checkbox', { name: 'ticked-elm.com' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await getButton(page, 'Confirm selection of 3').click();

  await expect(getButton(page, 'Auth codes')).toBeEnabled();
  const zones = await downloadFile(page, getButton(page, 'Export zone files'));
  expect(zones.match(/^\$ORIGIN .*/gm)).toEqual([
    '$ORIGIN ticked-elm.com.',
    '$ORIGIN typed-elm.com.',
  ]);
  await getButton(page, 'Renew now').click();
  await expect(page.getByText(/^foreign-elm\.com: /)).toBeVisible();
  const { items } = (await account.get('/v1/cart')).body;
  expect(items.map(({ name }) => name).sort()).toEqual(['ticked-elm.com', 'typed-elm.com']);
});
