import { DESKTOP_VIEWPORT, expect, openAs, test } from '../support/browser-test';

const getByRole = (page, role, name) => page.getByRole(role, { name, exact: true });

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test('Tab visits recycled rows in their visual order, and focus returns to an opened row', async ({
  page,
  server,
}) => {
  const names = Array.from({ length: 40 }, (_, index) => `tab-order-${index + 10}.com`);
  await openAs(page, await server.createAccount({ names }));
  const focusedElement = page.locator(':focus');
  await page.getByTestId('domain-row').first().focus();
  for (const name of names.slice(1)) {
    await pressKeys(page, 'Tab');
    await expect(focusedElement).toContainText(name);
    // The list renders further rows on the scroll event of the next frame.
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve));
    });
  }

  await pressKeys(page, 'Enter');
  await expect(getByRole(page, 'heading', names.at(-1))).toBeVisible();
  await pressKeys(page, 'Tab');
  await expect(getByRole(page, 'button', 'Back')).toBeFocused();
  await pressKeys(page, 'Enter');
  await expect(page.getByTestId('domain-row').filter({ hasText: names.at(-1) })).toBeFocused();
});

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('arrow keys move focus in the table, Tab leaves it, and Enter follows a link', async ({
    page,
    server,
  }) => {
    const names = ['cursor-a.com', 'cursor-b.com', 'cursor-c.com'];
    await openAs(page, await server.createAccount({ names }));
    await getByRole(page, 'checkbox', 'Select cursor-a.com').press('ArrowDown');
    await expect(getByRole(page, 'checkbox', 'Select cursor-b.com')).toBeFocused();
    await pressKeys(page, 'Tab');
    await expect(getByRole(page, 'button', 'Select all 3')).toBeFocused();
    await expect(page.locator(':focus')).toHaveCSS('outline-width', '2px');

    await getByRole(page, 'link', 'Search').press('Enter');
    await expect(page.getByLabel('Name or keyword')).toBeFocused();
  });

  test('menus and dialogs take focus, keep it, and return it', async ({ page, server }) => {
    const account = await server.createAccount();
    await account.post('/v1/groups', { name: 'Parked' });
    await openAs(page, account, '/groups');
    const menuButton = getByRole(page, 'button', /^Actions for /);
    const nameField = page.getByRole('dialog').getByRole('textbox');

    await menuButton.press('Enter');
    await expect(getByRole(page, 'menuitem', 'Rename')).toBeFocused();
    await pressKeys(page, 'ArrowUp');
    await expect(getByRole(page, 'menuitem', 'Delete')).toBeFocused();
    await pressKeys(page, 'Escape');
    await expect(menuButton).toBeFocused();

    await pressKeys(page, 'Enter');
    await getByRole(page, 'menuitem', 'Delete').press('r');
    await pressKeys(page, 'Space');
    await expect(nameField).toBeFocused();
    await pressKeys(page, 'Tab', 'Tab', 'Tab', 'Tab');
    await expect(nameField).toBeFocused();

    await pressKeys(page, 'x', 'Escape');
    await expect(getByRole(page, 'button', 'Keep editing')).toBeFocused();
    await pressKeys(page, 'Enter');
    await expect(nameField).toBeFocused();
    await pressKeys(page, 'Enter');
    await expect(getByRole(page, 'button', 'Actions for x')).toBeFocused();
  });

  test('a button that is disabled during its request gets focus back', async ({ page, server }) => {
    await openAs(page, await server.createAccount(), '/search?query=keyboard-only.com');
    await page.route('**/v1/cart/items', async (route) => {
      await page.waitForFunction(() => document.activeElement === document.body);
      await route.continue();
    });
    await getByRole(page, 'button', 'Add to cart: keyboard-only.com').press('Enter');
    await expect(getByRole(page, 'button', 'Remove from cart: keyboard-only.com')).toBeFocused();
  });

  test('tabs, radio lists and selects follow arrow keys, and an invalid field takes focus', async ({
    page,
    server,
  }) => {
    const account = await server.createAccount({ names: ['arrow-keys.com'] });
    await openAs(page, account, '/domains/arrow-keys.com');
    await getByRole(page, 'tab', 'Overview').press('End');
    await pressKeys(page, 'ArrowLeft');
    await expect(page.getByRole('tab', { name: 'Forwarding', selected: true })).toBeFocused();
    await page.getByLabel('Forward to').press('Tab');
    await expect(page.getByRole('radio', { name: 'Temporary', checked: true })).toBeFocused();
    await pressKeys(page, 'ArrowUp');
    await expect(page.getByRole('radio', { name: 'Permanent', checked: true })).toBeFocused();

    await page.goto('/contacts');
    await getByRole(page, 'button', 'Add contact').press('Enter');
    await expect(page.getByLabel('First name')).toBeFocused();
    await getByRole(page, 'button', /^Country/).press('Enter');
    await expect(getByRole(page, 'textbox', 'Find')).toBeFocused();
    await page.keyboard.type('austr');
    await pressKeys(page, 'ArrowDown', 'ArrowDown', 'Enter');
    await expect(getByRole(page, 'button', 'Country: Austria')).toBeFocused();
    await pressKeys(page, 'Enter');
    await getByRole(page, 'textbox', 'Find').fill('norw');
    await pressKeys(page, 'Enter');
    await expect(getByRole(page, 'button', 'Country: Norway')).toBeFocused();

    await getByRole(page, 'button', 'Save contact').press('Enter');
    await expect(page.getByLabel('First name')).toBeFocused();
  });
});
