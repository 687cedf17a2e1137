import { createDomainHandlers, createDomainRow, createList } from '@test/app/domain-fixtures';
import { renderApp, renderScreen } from '@test/app/render-screen';
import { createProblemResponse } from '@test/app/stub-api';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { CollectionsScreen } from '@/features/collections/collections-screen';
import { pressButton } from '../../../../../test/app/user-actions';
import { DomainsScreen } from './domains-screen';
import { encodeSnapshot } from './replica/encode-snapshot';

const rows = [
  createDomainRow('copperfern.com', { forSale: true, priceMinor: 480000, currency: 'USD' }),
  createDomainRow('kilnstack.io', { registrar: 'Porkbun', expiresAt: null, locked: false }),
  createDomainRow('soldwren.com', { status: 'sold' }),
];
const handlers = { ...createDomainHandlers(rows), 'GET /v1/domains': createList(rows.slice(0, 2)) };

test('lists current names with price, registrar and unknown expiry, and filters them', async () => {
  await renderScreen(<DomainsScreen />, { api: handlers });
  expect(await screen.findByText('$4,800')).toBeVisible();
  expect(screen.getByText('Expiry unknown · Porkbun')).toBeVisible();

  await pressButton('Filters');
  await pressButton('Sold 1');
  await pressButton('Show 1 name');
  expect(screen.getByText('soldwren.com')).toBeVisible();
  expect(screen.queryByText('copperfern.com')).toBeNull();
});

test('ignores malformed filters in a link', async () => {
  const { api } = await renderScreen(<DomainsScreen />, {
    api: handlers,
    url: '/?expiresBefore=Tomorrow&status=lost&locked=maybe&sort=size',
  });
  expect(await screen.findAllByTestId('domain-row')).toHaveLength(2);
  expect(api.getRequests('GET /v1/domains')[0].query).toEqual({ sort: 'name', limit: '100' });
});

test('syncs when the API disagrees with the replica', async () => {
  const { api } = await renderScreen(<DomainsScreen />, { api: handlers });
  await screen.findByRole('button', { name: 'For sale 1' });
  const missedRow = createDomainRow('missed.net');
  api.handlers['GET /v1/domains'] = createList([missedRow]);
  api.handlers['GET /v1/domain-replica'] = {
    ...encodeSnapshot([missedRow], 'cursor-2'),
    isSnapshot: false,
  };

  fireEvent.changeText(screen.getByLabelText('Filter by name'), 'missed');
  expect(screen.getByText('No names match')).toBeVisible();
  expect(await screen.findByText('missed.net')).toBeVisible();
  expect(api.getRequests('GET /v1/domain-replica').at(-1).query).toEqual({ cursor: 'cursor-1' });
});

test('keeps the rows below the error banner and reports the failure', async () => {
  const { api, platform } = await renderScreen(<DomainsScreen />, { api: handlers });
  await screen.findByText('copperfern.com');
  api.handlers['GET /v1/domains'] = createProblemResponse(500, 'internal');
  api.emitEvent({ type: 'domains' });
  expect(await screen.findByText("Couldn't load this data")).toBeVisible();
  expect(screen.getByText('copperfern.com')).toBeVisible();
  expect(platform.monitoring.captureError).toHaveBeenCalledWith(
    expect.objectContaining({ status: 500 }),
    { source: 'error-banner' },
  );
});

test('Groups & Portfolios creates a group', async () => {
  const { api } = await renderScreen(<CollectionsScreen />, {
    api: { ...handlers, 'POST /v1/groups': {} },
  });

  await pressButton('New group');
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Parked');
  api.handlers['GET /v1/groups'] = createList([{ id: '1', name: 'Parked', domainCount: 0 }]);
  await pressButton('Create');
  expect(await screen.findByText('0 domains')).toBeVisible();
  expect(api.getRequests('POST /v1/groups')).toMatchObject([{ body: { name: 'Parked' } }]);
});

test('opens a name at another registrar, whose registrar settings are disabled with the reason', async () => {
  const reason = 'This name is at Porkbun.';
  const domain = {
    ...rows[1],
    notes: '',
    restrictions: { nameservers: reason, locked: reason, autoRenew: null },
  };
  const { getPathname } = await renderApp('/domains', {
    api: {
      ...handlers,
      'GET /v1/domains/kilnstack.io': domain,
      'GET /v1/domains/kilnstack.io/history': createList([]),
    },
  });
  await userEvent.press(await screen.findByText('kilnstack.io'));
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Registrar lock' })).toBeDisabled(),
  );
  await userEvent.press(screen.getByRole('tab', { name: 'Nameservers' }));
  expect(await screen.findByRole('button', { name: 'Change nameservers' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeVisible();
  await pressButton('Back');
  expect(getPathname()).toBe('/domains');
});
