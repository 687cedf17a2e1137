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
  repricedItems: [],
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
  expect(screen.getByText('−$13.00')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Receipt' }));
  expect(platform.browser.openUrl).toHaveBeenCalledWith('https://api.example/receipt');
});

test('names whose price rose go back into the cart with one press', async () => {
  const repricedItems = [{ name: item.name, kind: 'register', years: 2, newTotalMinor: 9000 }];
  const addItems = jest.fn(() => ({ rejectedItems: [] }));
  const { getPathname } = await renderScreen(<OrderScreen />, {
    route: 'orders/[id]',
    url: '/orders/order',
    api: {
      'GET /v1/orders/order': { ...order, status: 'refunded', repricedItems },
      'POST /v1/cart/items': addItems,
    },
  });
  expect(await screen.findByText(/The new price is \$90\.00/)).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Put back in the cart' }));

  await waitFor(() => expect(getPathname()).toBe('/cart'));
  expect(addItems).toHaveBeenCalledWith(
    expect.objectContaining({ body: { items: repricedItems } }),
  );
});

test('an order whose payment the bank took back opens a payment page', async () => {
  const url = 'https://gateway.example/checkout';
  const { platform } = await renderScreen(<OrderScreen />, {
    route: 'orders/[id]',
    url: '/orders/order',
    api: {
      'GET /v1/orders/order': { ...order, status: 'paid', disputeStatus: 'lost', owedMinor: 1300 },
      'POST /v1/orders/order/repayments': { url },
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Pay $13.00' }));
  await waitFor(() =>
    expect(platform.browser.openHostedPage).toHaveBeenCalledWith(
      url,
      'domainmanager://orders/order',
    ),
  );
});
