import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { groupBy, sumBy } from 'es-toolkit';
import { generatePortfolioFile } from '../../dev/seed/generate-portfolio-file';
import { DESKTOP_VIEWPORT, expect, openAs, test } from '../support/browser-test';
import { expectNoAccessibilityViolations } from '../support/expect-no-accessibility-violations';
import { getButton } from '../support/locators';

function formatTotal(rows, field) {
  return `$${Math.round(sumBy(rows, (row) => row[field]) / 100).toLocaleString('en-US')}`;
}

test('a new account imports 10,000 rows, and Insights shows their totals', async ({
  page,
  server,
}) => {
  const { rows, file } = generatePortfolioFile(10_000);
  const email = `${randomUUID()}@example.com`;
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto('/sign-up');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('violet-kettle-orbit-93');
  await getButton(page, 'Create account').click();

  await getButton(page, 'Import names').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ name: 'portfolio.csv', mimeType: 'text/csv', buffer: file });
  await getButton(page, 'Import 10,000 names').click();
  await page.getByText('See Insights').click();

  const renewalTotals = [
    ['names-by-extension', 'Total', rows],
    ['names-by-extension', '.co.uk', rows.filter(({ name }) => name.endsWith('.co.uk'))],
    ['names-by-registrar', 'GoDaddy', rows.filter(({ registrar }) => registrar === 'GoDaddy')],
  ];
  for (const [cardId, label, matches] of renewalTotals) {
    const name = `${label}: ${matches.length.toLocaleString('en-US')} names, ${formatTotal(matches, 'renewalPriceMinor')} a year`;
    await expect(getButton(page.getByTestId(cardId), name)).toBeVisible();
  }
  for (const [year, purchases] of Object.entries(
    groupBy(rows, ({ acquiredOn }) => acquiredOn.slice(0, 4)),
  ))
    await expect(
      getButton(page, `Spend in ${year}: ${formatTotal(purchases, 'acquisitionPriceMinor')}`),
    ).toBeVisible();

  // Later tests on this server would otherwise wait for 10,000 RDAP look-ups.
  await server.queryRows('DELETE FROM users WHERE email = $1', [email]);
});

test('a pasted list is corrected in the preview, imported and exported', async ({
  page,
  server,
}) => {
  await openAs(page, await server.createAccount(), '/import');
  await page
    .getByLabel('Or paste a list')
    .fill('Name\tExpires\tWhat I gave\noak.com\t4/7/2031\t250\nno name\t\t\nelm.net\t1/2/2031\t');
  await getButton(page, 'Preview').click();
  await expect(getButton(page, 'Import')).toBeDisabled();
  await page.getByRole('radio', { name: /4 Jul 2031/ }).click();
  await expect(page.getByText('Line 3')).toBeVisible();

  await page.getByLabel(/Import What I gave as/).click();
  await page.getByText('Purchase price').click();
  await expect(page.getByText('Expires 4 Jul 2031 · bought for $250.00')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Import 2 names').click();
  await getButton(page, 'See your names').click();

  await page.getByPlaceholder('Filter by name').fill('oak');
  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  const csv = await text(await (await download).createReadStream());
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^oak\.com,.*,2031-07-04,.*,250\.00,USD,/),
  ]);
});

test('the calendar link serves expiry dates until it is turned off', async ({ page, server }) => {
  await openAs(page, await server.createAccount({ names: ['calendar-oak.com'] }), '/calendar-feed');
  await getButton(page, 'Create link').click();
  const url = await page.getByTestId('secret-value').textContent();
  expect((await server.anonymous.get(url)).body).toContain('calendar-oak.com expires');
  await getButton(page, 'Turn off').click();
  await getButton(page, 'Turn off feed').click();
  await expect(getButton(page, 'Create link')).toBeVisible();
  expect((await server.anonymous.get(url)).status).toBe(404);
});
