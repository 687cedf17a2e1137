import { PERSONAL_PROFILE, WORK_PROFILE } from '@test/app/payment-fixtures';
import { renderScreen } from '@test/app/render-screen';
import { createProblemResponse } from '@test/app/stub-api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CartScreen } from './cart-screen';

function createCart(overrides = {}) {
  const item = {
    id: 'item',
    name: 'xn--mwenkrug-n4a.de',
    kind: 'register',
    years: 1,
    minYears: 1,
    maxYears: 3,
    priceMinor: 1500,
    surchargeMinor: 88_500,
    renewPriceMinor: 7000,
    premium: true,
    supportsPrivacy: false,
    unavailableReason: null,
    ...overrides,
  };
  const totalMinor = item.priceMinor * item.years + item.surchargeMinor;
  return {
    items: [{ ...item, totalMinor }],
    totalMinor,
    currency: 'USD',
    requiresContact: false,
    rejectedItems: [],
  };
}

function renderCart(handlers) {
  return renderScreen(<CartScreen />, {
    api: {
      'GET /v1/cart': createCart(),
      'GET /v1/contacts': { items: [] },
      'GET /v1/payment-profiles': { items: [WORK_PROFILE, PERSONAL_PROFILE] },
      ...handlers,
    },
  });
}

test('shows the premium renewal price, the punycode and the missing privacy before payment', async () => {
  await renderCart();
  expect(await screen.findByText('Renews at $70.00/yr')).toBeVisible();
  expect(screen.getByText('1 × $15.00 + $885.00')).toBeVisible();
  expect(screen.getByText('(xn--mwenkrug-n4a.de)')).toBeVisible();
  expect(screen.getByText(/\.de has no contact privacy/)).toBeVisible();
});

test('saves the last of several quick term changes, up to the maximum', async () => {
  let cart = createCart();
  await renderCart({
    'GET /v1/cart': () => cart,
    'POST /v1/cart/items': ({ body }) => (cart = createCart({ years: body.items[0].years })),
  });
  await screen.findByText('1 year');
  for (let pressCount = 0; pressCount < 4; pressCount++)
    fireEvent.press(screen.getByLabelText(/^Increase years/));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Pay $930.00 with Work' })).toBeEnabled(),
  );
  expect(screen.getByText('3 years')).toBeVisible();
});

test('asks again after a price change, and retries with the same idempotency key', async () => {
  const { api, getPathname } = await renderCart({
    'POST /v1/orders': createProblemResponse(409, 'price_changed', 'Your total is now $901.00.'),
  });
  fireEvent.press(await screen.findByRole('radio', { name: /Personal/ }));
  api.handlers['GET /v1/cart'] = createCart({ priceMinor: 1600 });
  fireEvent.press(screen.getByRole('button', { name: 'Pay $900.00 with Personal' }));
  expect(await screen.findByText('Your total is now $901.00.')).toBeVisible();

  api.handlers['POST /v1/orders'] = { id: 'order', status: 'pending' };
  fireEvent.press(await screen.findByRole('button', { name: 'Pay $901.00 with Personal' }));
  await waitFor(() => expect(getPathname()).toBe('/orders/order'));
  const [first, second] = api.getRequests('POST /v1/orders');
  expect(second.body).toMatchObject({ paymentProfileId: 'personal', expectedTotalMinor: 90_100 });
  expect(first.headers.get('idempotency-key')).toEqual(expect.any(String));
  expect(second.headers.get('idempotency-key')).toBe(first.headers.get('idempotency-key'));
});
