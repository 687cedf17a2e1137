import { createDomainHandlers, createDomainRow, createList } from '@test/app/domain-fixtures';
import { renderScreen } from '@test/app/render-screen';
import { pressButton } from '@test/app/user-actions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { DomainsScreen } from '../domains-screen';
import { getExpiryRange } from './expiry-range';

const SAVE_ROUTE = 'POST /v1/saved-filters';
const rows = [
  createDomainRow('soon.com', { expiresAt: addDays(new Date(), 3).toISOString() }),
  createDomainRow('later.com'),
];
const handlers = { ...createDomainHandlers(rows), [SAVE_ROUTE]: {} };

async function saveFilter(api) {
  await pressButton('Save filter');
  fireEvent.changeText(await screen.findByLabelText('Filter name'), 'Due');
  await pressButton('Save');
  await waitFor(() => expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1));
  return api.getRequests(SAVE_ROUTE)[0].body;
}

test.each([7, 30, 90])('saves the preset of %d days as a window', async (dayCount) => {
  const { api } = await renderScreen(<DomainsScreen />, { api: handlers });
  await pressButton('Filters');
  await pressButton(`Within ${dayCount} days 1`);
  await pressButton('Show 1 name');
  expect((await saveFilter(api)).expiresWithinDays).toBe(dayCount);
});

test('saves the Expiring suggestion as a window', async () => {
  const { api } = await renderScreen(<DomainsScreen />, { api: handlers });
  await pressButton('Expiring 1');
  expect((await saveFilter(api)).expiresWithinDays).toBe(30);
});

test('saves a typed date as fixed, even if it equals a preset', async () => {
  const { api } = await renderScreen(<DomainsScreen />, { api: handlers });
  const { expiresBefore } = getExpiryRange(30);
  await pressButton('Filters');
  await pressButton('Within 90 days 1');
  fireEvent.changeText(screen.getByLabelText('Expires by'), expiresBefore);
  await pressButton('Show 1 name');
  expect(await saveFilter(api)).toEqual({ name: 'Due', filter: { expiresBefore }, sort: 'name' });
});

test('opens a window from the current date, whatever date the cached filter has', async () => {
  const fixedFilter = {
    id: '1',
    name: 'Fixed',
    filter: { expiresBefore: '2020-01-01' },
    sort: 'name',
  };
  const rollingFilter = { ...fixedFilter, id: '2', name: 'Rolling', expiresWithinDays: 90 };
  await renderScreen(<DomainsScreen />, {
    api: { ...handlers, 'GET /v1/saved-filters': createList([fixedFilter, rollingFilter]) },
  });
  await screen.findByRole('button', { name: 'Expiring 1' });

  await pressButton('Rolling');
  expect(screen.getByText('Expires within 90 days')).toBeVisible();
  expect(screen.getByText('soon.com')).toBeVisible();
  expect(screen.queryByText('later.com')).toBeNull();

  await pressButton('Fixed');
  expect(screen.getByText('No names match')).toBeVisible();
});
