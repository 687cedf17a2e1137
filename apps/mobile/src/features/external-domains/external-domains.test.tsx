import { renderScreen } from '@test/app/render-screen';
import { createProblemResponse } from '@test/app/stub-api';
import { screen, userEvent } from '@testing-library/react-native';
import { WatchListScreen } from '@/features/watch-list/watch-list-screen';
import { TrackingSection } from './tracking-section';
import { TransferCostSheet } from './transfer-cost-sheet';
import { UntrackDialog } from './untrack-dialog';

const names = ['heron.com', 'heron.be'];
const resolveStub = { 'POST /v1/external-domains/resolve': { names, proofValue: 'proof=1' } };

test('shows a failed look-up, and the result of a verification for each name', async () => {
  await renderScreen(<TrackingSection name="heron.com" />, {
    api: {
      ...resolveStub,
      'GET /v1/domains/heron.com/tracking': {
        lookupOutcome: 'failed',
        refreshedAt: null,
        ownershipVerified: false,
        saleRestriction: null,
        undeliveredSaleId: null,
      },
      'POST /v1/external-domains/verify': {
        items: [
          { name: 'heron.com', outcome: 'verified' },
          { name: 'heron.be', outcome: 'missing' },
        ],
      },
    },
  });
  expect(await screen.findByText(/The registry didn't answer/)).toBeVisible();
  await userEvent.press(screen.getByRole('button', { name: 'Verify ownership' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Check now' }));
  expect(await screen.findByText('1 name verified.')).toBeOnTheScreen();
  expect(screen.getByText(/Record not found/)).toBeOnTheScreen();
});

test('totals the transferable names and explains the others', async () => {
  const items = [
    { name: 'heron.com', totalMinor: 1217, unavailableReason: null },
    { name: 'heron.be', totalMinor: null, unavailableReason: 'Unsupported extension.' },
  ];
  await renderScreen(<TransferCostSheet selection={{ names }} onClose={jest.fn()} />, {
    api: { ...resolveStub, 'POST /v1/transfers/quotes': { currency: 'USD', items } },
  });
  expect(await screen.findByText('$12.17')).toBeOnTheScreen();
  expect(screen.getByText('Unsupported extension.')).toBeOnTheScreen();
});

test('tracking cannot be stopped before the number of names is shown', async () => {
  const { api } = await renderScreen(
    <UntrackDialog selection={{ names }} onClose={jest.fn()} onUntracked={jest.fn()} />,
    {
      api: {
        'POST /v1/external-domains/resolve': createProblemResponse(500, 'internal', 'Failed'),
      },
    },
  );
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Stop tracking' })).toBeDisabled();
  Object.assign(api.handlers, resolveStub);
  await userEvent.press(retryButton);
  expect(await screen.findByText(/^2 names at other registrars/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Stop tracking' })).toBeEnabled();
});

test('the watch list offers registration only for an available name', async () => {
  const items = [true, false, null].map((available, index) => ({
    name: `heron-${index}.com`,
    available,
    checkedAt: available === null ? null : '2027-01-05T10:00:00Z',
  }));
  await renderScreen(<WatchListScreen />, {
    api: { 'GET /v1/watched-names': { items }, 'GET /v1/cart': { items: [] } },
  });
  expect(await screen.findAllByRole('button', { name: 'Register' })).toHaveLength(1);
  expect(screen.getByText('Not known yet')).toBeVisible();
});
