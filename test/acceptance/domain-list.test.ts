import { addDays } from 'date-fns';
import { DESKTOP_VIEWPORT, expect, openAs, test } from '../support/browser-test';
import { expectNoAccessibilityViolations } from '../support/expect-no-accessibility-violations';
import { getButton } from '../support/locators';

test('acceptance check 1: a new account sees the empty state', async ({ page }) => {
  await page.goto('/sign-up');
  await page.getByLabel('E-mail').fill('first-visit@example.com');
  await page.getByLabel('Password', { exact: true }).fill('violet-kettle-orbit-93');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No domains yet')).toBeVisible();
  await expect(getButton(page, 'Transfer in')).toBeVisible();
  await getButton(page, 'Search a name').click();
  await expect(page).toHaveURL('/search');
});

test('acceptance check 12: a group and an extension filter the list and its count', async ({
  page,
  server,
}) => {
  const namesByGroup = { A: ['alder.net', 'aspen.net', 'ash.com'], B: ['beech.net', 'birch.com'] };
  const account = await server.createAccount({ names: Object.values(namesByGroup).flat() });
  for (const [name, names] of Object.entries(namesByGroup)) {
    const groupId = (await account.post('/v1/groups', { name })).body.id;
    for (const domainName of names) await account.patch(`/v1/domains/${domainName}`, { groupId });
  }
  await openAs(page, account);
  const rows = page.getByTestId('domain-row');
  await expect(rows).toHaveCount(5);
  await expectNoAccessibilityViolations(page);

  await getButton(page, 'Filters').click();
  await getButton(page, 'A 3').click();
  await getButton(page, '.net 2').click();
  await getButton(page, 'Show 2 names').click();
  await expect(rows).toHaveText([/^alder\.net/, /^aspen\.net/]);
  await expect(page.getByText('2 names', { exact: true })).toBeVisible();

  await getButton(page, 'Save filter').click();
  await page.getByLabel('Filter name').fill('Networks');
  await page.keyboard.press('Enter');
  await getButton(page, 'Remove filter Group: A').click();
  await expect(rows).toHaveCount(3);
  await expect(page).toHaveURL('/domains?tld=net');
  await page.reload();
  await expect(rows).toHaveCount(3);
  await getButton(page, 'Networks').click();
  await expect(rows).toHaveCount(2);

  await getButton(page, 'Filters').click();
  await getButton(page, 'Within 90 days 0').click();
  await getButton(page, 'Show 0 names').click();
  await getButton(page, 'Save filter').click();
  await page.getByLabel('Filter name').fill('Due soon');
  await page.keyboard.press('Enter');
  await getButton(page, 'Due soon').click();
  await expect(rows).toHaveCount(5);
  await page.clock.setSystemTime(addDays(server.context.clock.now(), 300));
  await getButton(page, 'Due soon').click();
  await expect(getButton(page, 'Remove filter Expires within 90 days')).toBeVisible();
  await expect(rows).toHaveCount(2);
});

test('Domain Detail changes settings, and a second device follows without a refresh', async ({
  page,
  server,
  browser,
}) => {
  const account = await server.createAccount({ names: ['xn--mwenkrug-n4a.org', 'quillon.org'] });
  const otherPage = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
  await openAs(otherPage, account, '/domains?autoRenew=false');
  await expect(otherPage.getByText('No names match')).toBeVisible();

  await openAs(page, account);
  await page.getByLabel('Filter by name').fill('MÖWEN');
  await expect(page.getByTestId('domain-row')).toHaveCount(1);
  await page.getByTestId('domain-row').click();
  await page.getByRole('switch', { name: 'Auto-renew' }).click();
  await expect(otherPage.getByTestId('domain-row')).toContainText('möwenkrug.org');

  await getButton(page, 'Group: None').click();
  await page.getByRole('menuitem', { name: 'New group' }).click();
  await page.getByLabel('Group name').fill('Coast');
  await page.keyboard.press('Enter');
  await expect(otherPage.getByRole('link', { name: 'Coast 1' })).toBeVisible();
  await otherPage.close();

  await page.getByRole('tab', { name: 'Nameservers' }).click();
  await getButton(page, 'New set').click();
  await page.getByLabel('Set name').fill('Host');
  await page.getByLabel('Nameserver 1').fill('NS1.host.example, ns2.host.example');
  await getButton(page, 'Save').click();
  await getButton(page, 'Use Host').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('ns2.host.example', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(page.getByText(/→ ns1\.host\.example/)).toBeVisible();
  await expect(page.getByText('On → Off')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('Filter by name')).toHaveValue('MÖWEN');
});

test('a change made before the event channel is ready appears without a refresh', async ({
  page,
  server,
}) => {
  const account = await server.createAccount({ names: ['early-change.com'] });
  let releaseMessages;
  const changeApplied = new Promise((resolve) => (releaseMessages = resolve));
  await page.routeWebSocket('**/v1/events', (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((message) => changeApplied.then(() => serverSocket.send(message)));
  });
  await openAs(page, account, '/domains/early-change.com');
  const autoRenewSwitch = page.getByRole('switch', { name: 'Auto-renew' });
  await expect(autoRenewSwitch).toBeChecked();
  await page.waitForLoadState('networkidle');

  await account.patch('/v1/domains/early-change.com', { autoRenew: false });
  releaseMessages();
  await expect(autoRenewSwitch).not.toBeChecked();
});

test('Groups & Portfolios renames, opens and deletes a group', async ({ page, server }) => {
  const account = await server.createAccount({ names: ['cedarlot.com', 'larchlot.com'] });
  const groupId = (await account.post('/v1/groups', { name: 'Old' })).body.id;
  await account.patch('/v1/domains/cedarlot.com', { groupId });
  await openAs(page, account);
  async function chooseGroupAction(name, action) {
    await page.getByRole('tab', { name: 'Account' }).click();
    await getButton(page, 'Groups & Portfolios').click();
    await getButton(page, `Actions for ${name}`).click();
    await page.getByRole('menuitem', { name: action }).click();
  }

  await chooseGroupAction('Old', 'Rename');
  await page.getByLabel('Group name').fill('Parked');
  await page.keyboard.press('Enter');
  await getButton(page, 'Parked 1 domain').click();
  await expect(page.getByTestId('domain-row')).toHaveText([/^cedarlot\.com/]);
  await getButton(page, 'Remove filter Group: Parked').click();
  await expect(page).toHaveURL('/domains');

  await chooseGroupAction('Parked', 'Delete');
  await getButton(page, 'Delete group').click();
  await expect(page.getByText('No groups yet')).toBeVisible();
  expect((await account.get('/v1/domains?groupId=none')).body.totalCount).toBe(2);
});

test('the desktop table sorts, selects ranges and follows the keyboard', async ({
  page,
  server,
}) => {
  const account = await server.createAccount({ domainCount: 300 });
  const names = (await account.get('/v1/domains?sort=-name&limit=300')).body.items.map(
    ({ name, unicodeName }) => unicodeName ?? name,
  );
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openAs(page, account);
  await expect(page.getByRole('link', { name: 'Domains 300' })).toBeVisible();
  await getButton(page, 'Sort by Name').click();
  await expect(page).toHaveURL('/domains?sort=-name');

  const getCheckbox = (index) =>
    page.getByRole('checkbox', { name: `Select ${names[index]}`, exact: true });
  await getCheckbox(1).click();
  await getCheckbox(5).click({ modifiers: ['Shift'] });
  await expect(page.getByText('5 selected')).toBeVisible();
  await page.keyboard.press('Shift+ArrowDown');
  await expect(page.getByText('6 selected')).toBeVisible();

  const pane = page.getByRole('region', { name: 'Domain details' });
  await page.keyboard.press('Enter');
  await expect(pane.getByRole('heading', { name: names[6] })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.keyboard.press('End');
  await expect(pane.getByRole('heading', { name: names[299] })).toBeVisible();
  await expect(getCheckbox(299)).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(pane).toBeHidden();

  await page.keyboard.press('ControlOrMeta+a');
  await expect(page.getByText('300 selected')).toBeVisible();
  await page.keyboard.press('/');
  await page.keyboard.type(names[0]);
  await expect(getCheckbox(0)).toBeInViewport();
  await expect(getCheckbox(0)).not.toBeChecked();
});

test('a covered list stays virtualised and keeps its scroll position', async ({ page, server }) => {
  const account = await server.createAccount({ domainCount: 1000 });
  const { name } = (await account.get('/v1/domains?limit=505')).body.items.at(-1);
  await openAs(page, account);
  await expect(page.getByRole('button', { name: 'Extension' })).toBeVisible();
  const list = page.getByTestId('domain-list');
  const rows = page.getByTestId('domain-row');
  const row = rows.filter({ hasText: name });
  await list.evaluate((element) => (element.scrollTop = 30_000));
  await expect(row).toBeInViewport();
  await row.click();
  await page.getByRole('switch', { name: 'Auto-renew' }).click();
  await expect(page.getByText(/On → Off|Off → On/)).toBeVisible();
  expect(await rows.count()).toBeLessThan(50);
  await page.goBack();
  await expect(row).toBeInViewport();
  await expect(list).toHaveJSProperty('scrollTop', 30_000);
});

test('the first page is requested once, and a change before the socket connects still appears', async ({
  page,
  server,
}) => {
  const account = await server.createAccount({ names: ['first-page.com', 'first-page.net'] });
  let pageRequestCount = 0;
  page.on('request', (request) => {
    if (new URL(request.url()).pathname === '/v1/domains') pageRequestCount += 1;
  });
  let sendReadyEvent;
  await page.routeWebSocket('**/v1/events', (socket) =>
    socket.connectToServer().onMessage((message) => {
      sendReadyEvent ??= () => socket.send(message);
    }),
  );
  const replicaResponse = page.waitForResponse('**/v1/domain-replica');
  await openAs(page, account, '/domains?autoRenew=true');
  const rows = page.getByTestId('domain-row');
  await expect(rows).toHaveCount(2);
  await replicaResponse;

  await account.patch('/v1/domains/first-page.net', { autoRenew: false });
  await expect.poll(() => sendReadyEvent).toBeDefined();
  sendReadyEvent();
  await expect(rows).toHaveCount(1);
  expect(pageRequestCount).toBe(1);
});

test('the first load omits zod', async ({ request }) => {
  const html = await (await request.get('/')).text();
  const scriptPaths = [...html.matchAll(/<script src="([^"]+)"/g)].map((match) => match[1]);
  expect(scriptPaths).not.toHaveLength(0);
  for (const path of scriptPaths) {
    const hasZod = (await (await request.get(path)).text()).includes('ZodError');
    expect(hasZod, `${path} contains zod; load screens and forms with deferComponent`).toBe(false);
  }
});
