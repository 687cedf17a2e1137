import { renderScreen } from '@test/app/render-screen';
import { createProblemResponse } from '@test/app/stub-api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { InquiriesScreen } from './inquiries-screen';
import { InquiryThreadScreen } from './inquiry-thread-screen';

const sentAt = '2027-01-05T14:12:00Z';
const thread = {
  id: '1',
  name: 'copperfern.com',
  status: 'new',
  unread: false,
  buyerEmail: 'studio@example.com',
  offerMinor: 380000,
  currency: 'USD',
  updatedAt: sentAt,
  listing: { priceMinor: 480000, minOfferMinor: 200000, currency: 'USD' },
  messages: [
    {
      id: 1,
      from: 'buyer',
      kind: 'offer',
      body: 'Our limit.',
      priceMinor: 380000,
      mailText: null,
      sentAt,
    },
  ],
  checkoutLink: null,
  otherOffers: [],
  costMinor: 4400,
  feePolicy: { feePercent: 5, minFeeMinor: 100 },
  checkoutLinkDays: 7,
};

function renderThread(api) {
  return renderScreen(<InquiryThreadScreen />, {
    route: 'inquiries/[id]',
    url: '/inquiries/1',
    api: { 'GET /v1/inquiries/1': thread, ...api },
  });
}

test('lists inquiries with their unread state, and filters by status', async () => {
  await renderScreen(<InquiriesScreen />, {
    api: {
      'GET /v1/inquiries': ({ query }) => ({
        items: query.status ? [] : [{ ...thread, unread: true }],
        totalCount: query.status ? 0 : 1,
        nextCursor: null,
      }),
    },
  });
  expect(await screen.findByLabelText(/^Unread, copperfern.com, \$3,800/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Declined'));
  expect(await screen.findByText('No inquiries match')).toBeVisible();
});

test.each([
  ['Decline', 'decline'],
  ['Counter with asking price', 'counter_with_asking_price'],
])('%s sends the selected offers in one request, and retries a refusal', async (label, action) => {
  const route = 'POST /v1/inquiries/batch';
  const items = ['1', '2', '3'].map((id) => ({ ...thread, id }));
  const message = 'The buyer now offers $4,000.';
  const current = { offerMinor: 400000, status: 'new' };
  const { api } = await renderScreen(<InquiriesScreen />, {
    api: {
      'GET /v1/inquiries': { items, totalCount: items.length, nextCursor: null },
      [route]: { succeededIds: ['1', '2'], failures: [{ id: '3', message, current }] },
    },
  });
  for (const text of ['Select', 'Select all 3']) fireEvent.press(await screen.findByText(text));
  await screen.findByText('3 selected');
  for (const text of ['Actions', label, 'Confirm for 3 inquiries'])
    fireEvent.press(await screen.findByText(text));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  for (const text of ['Back to the list', 'Actions', label])
    fireEvent.press(await screen.findByText(text));
  expect(await screen.findByText('$4,000 from studio@example.com')).toBeOnTheScreen();
  api.handlers[route] = { succeededIds: ['3'], failures: [] };
  fireEvent.press(screen.getByText('Confirm for 1 inquiry'));
  await screen.findByText('Select');

  const expected = { offerMinor: 380000, status: 'new' };
  expect(api.getRequests(route)).toMatchObject([
    { body: { action, items: items.map(({ id }) => ({ id, expected })) } },
    { body: { action, items: [{ id: '3', expected: current }] } },
  ]);
});

test('a failed reply to a selection keeps its message for a retry', async () => {
  const route = 'POST /v1/inquiries/batch';
  const items = ['1', '2'].map((id) => ({ ...thread, id }));
  const { api } = await renderScreen(<InquiriesScreen />, {
    api: {
      'GET /v1/inquiries': { items, totalCount: items.length, nextCursor: null },
      [route]: { succeededIds: ['1'], failures: [{ id: '2', message: 'Try again later.' }] },
    },
  });
  for (const text of ['Select', 'Select all 2']) fireEvent.press(await screen.findByText(text));
  await screen.findByText('2 selected');
  for (const text of ['Actions', 'Reply']) fireEvent.press(await screen.findByText(text));
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Back on Monday.');
  for (const text of ['Confirm for 2 inquiries', 'Try again'])
    fireEvent.press(await screen.findByText(text));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Back on Monday.');
  api.handlers[route] = { succeededIds: ['2'], failures: [] };
  fireEvent.press(screen.getByText('Confirm for 1 inquiry'));
  await screen.findByText('Select');
  const [firstRequest, retryRequest] = api.getRequests(route);
  expect(retryRequest.body).toEqual({ ...firstRequest.body, items: [firstRequest.body.items[1]] });
});

test('an answer refers to a newer offer only after its refusal has been shown', async () => {
  const route = 'POST /v1/inquiries/1/decline';
  const current = { offerMinor: 500000, status: 'new' };
  const detail = 'The buyer now offers $5,000.';
  const { api } = await renderThread({
    [route]: ({ body }) =>
      body.expected.offerMinor === current.offerMinor
        ? {}
        : createProblemResponse(409, 'offer_changed', detail, { current }),
  });
  fireEvent.press(await screen.findByLabelText('More actions'));
  for (const text of ['Decline offer', 'Decline']) fireEvent.press(await screen.findByText(text));
  await screen.findByText(detail);
  fireEvent.press(screen.getByText('Decline'));
  await waitFor(() => expect(screen.queryByText('Decline')).toBeNull());
  expect(api.getRequests(route).map(({ body }) => body.expected.offerMinor)).toEqual([
    380000, 500000,
  ]);
});

test('shows the net proceeds before an offer is accepted', async () => {
  const route = 'POST /v1/inquiries/1/checkout-links';
  const { api } = await renderThread({ [route]: {} });
  expect(await screen.findByText('$3,610.00')).toBeVisible();
  expect(screen.getByText('Latest offer, 79% of asking')).toBeVisible();
  fireEvent.press(screen.getByText('Send checkout · $3,800'));
  fireEvent.press(await screen.findByText('Accept and send checkout'));
  await waitFor(() => expect(screen.queryByText('Accept and send checkout')).toBeNull());
  expect(api.getRequests(route)).toMatchObject([{ body: { amountMinor: 380000 } }]);
});

test('inserts a saved reply, and keeps the text when sending fails', async () => {
  await renderThread({
    'GET /v1/saved-replies': { items: [{ id: '1', title: 'Firm', body: 'The price is firm.' }] },
    'POST /v1/inquiries/1/messages': createProblemResponse(
      429,
      'rate_limited',
      'Too many attempts.',
    ),
  });
  fireEvent.press(await screen.findByLabelText('Saved replies'));
  fireEvent.press(await screen.findByText('Firm'));
  fireEvent.press(screen.getByLabelText('Send reply'));
  expect(await screen.findByText('Too many attempts.')).toBeVisible();
  expect(screen.getByDisplayValue('The price is firm.')).toBeVisible();
});
