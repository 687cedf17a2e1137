import { renderScreen } from '@test/app/render-screen';
import { createProblemResponse } from '@test/app/stub-api';
import { fireEvent, screen } from '@testing-library/react-native';
import { SearchScreen } from './search-screen';

const STREAM_ROUTE = 'POST /v1/search/stream';

function createResultStream(results) {
  const defaults = { source: 'registry', currency: 'USD', renewPriceMinor: 1500, priceMinor: null };
  return new Response(
    results.map((result) => `${JSON.stringify({ ...defaults, ...result })}\n`).join(''),
  );
}

async function renderSearch(text, streamHandler) {
  const view = await renderScreen(<SearchScreen />, {
    api: {
      'GET /v1/tlds': { items: [] },
      'GET /v1/cart': { items: [], totalMinor: 0, currency: 'USD' },
      [STREAM_ROUTE]: streamHandler,
    },
  });
  fireEvent.changeText(screen.getByLabelText('Name or keyword'), text);
  fireEvent(screen.getByLabelText('Name or keyword'), 'submitEditing');
  return view;
}

test('an invalid name is explained without a request', async () => {
  const { api } = await renderSearch('-bad-.com');
  expect(await screen.findByText("A name can't start or end with a hyphen.")).toBeVisible();
  expect(api.getRequests(STREAM_ROUTE)).toEqual([]);
});

test('a premium name shows its own renewal price, and a failed check cannot be bought', async () => {
  await renderSearch('oak.com elm.com', () =>
    createResultStream([
      { name: 'elm.com', available: null },
      {
        name: 'oak.com',
        available: true,
        premium: true,
        priceMinor: 90_000,
        renewPriceMinor: 7000,
      },
    ]),
  );
  expect(await screen.findByText('Premium')).toBeOnTheScreen();
  expect(screen.getByText('$70.00')).toBeOnTheScreen();
  expect(await screen.findByText('Unknown')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add to cart: elm.com')).toBeNull();
});

test('a failed search shows the error banner', async () => {
  await renderSearch('oak.com elm.com', createProblemResponse(500, 'internal_error'));
  expect(await screen.findByText("Couldn't load this data")).toBeVisible();
});
