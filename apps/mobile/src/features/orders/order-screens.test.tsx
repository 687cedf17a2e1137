import { renderScreen } from '@test/app/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { OrderScreen } from './order-screen';
import { OrdersScreen } from './orders-screen';

const createdAt = '2027-01-07T12:00:00Z';
const item = {
  id: '1',
  name: 'wickertea.net',
  kind: 'register',
  years: 1,
  totalMinor: 1300,
  status: 'pending',
  error: null,
};
const order = {
  id: 'order',
  number: 10_001,
  status: 'pending',
  source: 'cart',
  totalMinor: 1300,
  refundedMinor: 0,
  currency: 'USD',
  itemCount: 1,
  pendingCount: 1,
  deliveredCount: 0,
  firstItemName: item.name,
  billing: { label: 'Work', cardLast4: '4242' },
  createdAt,
  paidAt: null,
  actionUrl: 'https://bank.example/confirm',
  receiptUrl: null,
  items: [item],
  refunds: [],
};

test('the history opens an order', async () => {
  const { getPathname } = await renderScreen(<OrdersScreen />, {
    api: { 'GET /v1/orders': { items: [order], totalCount: 1, nextCursor: null } },
  });
  fireEvent.press(await screen.findByText('wickertea.net'));
  await waitFor(() => expect(getPathname()).toBe('/orders/order'));
});

test("an order opens the bank's page, then shows the item's result, the refund and the receipt", async () => {
  const { api, platform } = await renderScreen(<OrderScreen />, {
    route: 'orders/[id]',
    url: '/orders/order',
    api: { 'GET /v1/orders/order': order },
  });
  const confirmButton = await screen.findByRole('button', { name: 'Confirm payment' });
  api.handlers['GET /v1/orders/order'] = {
    ...order,
    status: 'refunded',
    actionUrl: null,
    refundedMinor: 1300,
    receiptUrl: 'https://api.example/receipt',
    items: [{ ...item, status: 'failed', error: 'The registry refused this name.' }],
    refunds: [{ id: 'refund', status: 'pending', amountMinor: 1300, createdAt }],
  };
  fireEvent.press(confirmButton);

  expect(await screen.findByText('The registry refused this name.')).toBeVisible();
  expect(platform.browser.openHostedPage).toHaveBeenCalledWith(
    order.actionUrl,
    'domainmanager://orders/order',
  );
  expect(screen.getByText('-$13.00')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Receipt' }));
  expect(platform.browser.openUrl).toHaveBeenCalledWith('https://api.example/receipt');
});
