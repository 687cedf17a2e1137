import { INITIAL_SALE_DEFAULTS } from '@domain-manager/core/listings/listing-schemas';
import { renderScreen } from '@test/app/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';
import { AdjustPriceForm } from './bulk/price-forms';
import { ListingsScreen } from './listings-screen';
import { SaleDefaultsScreen } from './sale-defaults-screen';
import { SaleTab } from './sale-tab';

const listing = {
  id: '1',
  name: 'copperfern.com',
  active: true,
  method: 'buy_now',
  currency: 'USD',
  priceMinor: 480_000,
  minOfferMinor: null,
  viewCount: 1200,
  offerCount: 2,
};
const api = {
  'GET /v1/listings': { items: [listing], totalCount: 1, nextCursor: null },
  'GET /v1/sale-defaults': INITIAL_SALE_DEFAULTS,
  'GET /v1/sale-fee': { feePercent: 5, minFeeMinor: 100 },
  'GET /v1/domains/copperfern.com/sale': {
    listing: null,
    defaults: INITIAL_SALE_DEFAULTS,
    cost: null,
    usesOurNameservers: true,
    usage: '2 MX records',
    unavailableReason: null,
  },
};

test('editing in place asks before it saves a steep cut', async () => {
  await renderScreen(<ListingsScreen />, { api });
  expect(await screen.findByText('Buy now · 1,200 views · 2 offers')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('$4,800'));
  fireEvent.changeText(screen.getByLabelText('Price'), '48');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText(/Cut by more than half/)).toBeOnTheScreen();
});

test('the Sale tab does not preselect the landing page for a name in use', async () => {
  await renderScreen(<SaleTab domain={listing} />, { api });
  fireEvent.press(await screen.findByText('List for sale'));
  expect(screen.getByRole('checkbox', { name: /Show it at copperfern.com/ })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Mark it for sale/ })).toBeChecked();
  fireEvent.press(screen.getByText('Publish listing'));
  expect(await screen.findByText('This sale method needs a price.')).toBeOnTheScreen();
});

test('the preview of Sale Defaults follows the form', async () => {
  await renderScreen(<SaleDefaultsScreen />, { api });
  fireEvent.press(await screen.findByText('Lease to own'));
  fireEvent.press(screen.getByText('Console'));
  expect(await screen.findByLabelText('Example sale page in the Console theme')).toHaveTextContent(
    /\$400\/month/,
  );
});

test('the percentage form shows an example', async () => {
  await renderScreen(<AdjustPriceForm initialParams={{ percent: -10, rounding: 'ending_99' }} />);
  expect(screen.getByText('For example, $2,480 becomes $2,199.')).toBeOnTheScreen();
});
