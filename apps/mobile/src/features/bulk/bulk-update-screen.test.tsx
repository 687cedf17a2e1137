import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@test/app/render-screen';
import { JobScreen } from '@/features/bulk-jobs/job-screen';
import { JobsScreen } from '@/features/bulk-jobs/jobs-screen';
import { nameserversBulkAction } from './actions/nameservers-action';
import { BulkUpdateScreen } from './bulk-update-screen';
import { PlanItemRow } from './review/plan-item-row';

const PLAN = {
  id: 'plan',
  action: 'set_auto_renew',
  changeCount: 1,
  unchangedCount: 1,
  excludedCount: 0,
  refusedCount: 0,
  inUseCount: 0,
  warningCount: 0,
  uncheckedCount: 0,
  minimumDurationSeconds: 0,
};

const JOB = {
  id: 'job',
  kind: 'update',
  action: 'set_auto_renew',
  params: { autoRenew: true },
  status: 'running',
  totalCount: 9937,
  processedCount: 6200,
  succeededCount: 6199,
  failedCount: 1,
  pendingCount: 0,
  estimatedSecondsLeft: 170,
  retryJobId: null,
  undoJobId: null,
  createdAt: '2027-01-07T09:36:00Z',
  startedAt: '2027-01-07T09:36:00Z',
  finishedAt: null,
};

const createPage = (items) => ({ items, totalCount: items.length, nextCursor: null });
const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('goes from a pasted list through the review to the job', async () => {
  const { getPathname } = await renderScreen(<BulkUpdateScreen />, {
    api: {
      'POST /v1/bulk-plans': PLAN,
      'GET /v1/bulk-plans/plan/items': createPage([
        { name: 'alder.com', before: 'Off', after: 'On' },
      ]),
      'POST /v1/bulk-jobs': JOB,
    },
  });

  fireEvent.changeText(
    await screen.findByLabelText('Domain names'),
    'alder.com\nbirch.com\nALDER.com',
  );
  expect(screen.getByText('1 duplicate removed.')).toBeVisible();
  await pressButton('Confirm selection of 2');
  await pressButton(/Set auto-renew/);
  await pressButton('Review changes');
  expect(await screen.findByLabelText('From Off to On')).toBeVisible();
  await pressButton('Confirm 1 change');

  await waitFor(() => expect(getPathname()).toBe('/bulk-jobs/job'));
});

test('the review shows the values of names in use beside those of other names', async () => {
  const itemsByCategory = {
    change: [{ name: 'alder.com', before: 'Off', after: 'On' }],
    in_use: [{ name: 'birch.com', before: 'Off', after: 'On', usage: '1 MX record' }],
  };
  await renderScreen(<BulkUpdateScreen />, {
    api: {
      'POST /v1/bulk-plans': { ...PLAN, unchangedCount: 0, excludedCount: 1, inUseCount: 1 },
      'GET /v1/bulk-plans/plan/items': ({ query }) => createPage(itemsByCategory[query.category]),
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Domain names'), 'alder.com\nbirch.com');
  await pressButton('Confirm selection of 2');
  await pressButton(/Set auto-renew/);
  await pressButton('Review changes');
  await waitFor(() => expect(screen.getAllByLabelText('From Off to On')).toHaveLength(2));
});

test('the review shows nameservers in full when only a later one changes', async () => {
  const item = { name: 'alder.com', before: 'a.example, b.example', after: 'a.example, c.example' };
  await renderScreen(<PlanItemRow item={item} action={nameserversBulkAction} />);
  expect(screen.getByText(item.before)).toBeVisible();
  expect(screen.getByText(item.after)).toBeVisible();
});

test('shows the progress, time left and failures of a running job', async () => {
  await renderScreen(<JobScreen />, {
    route: 'bulk-jobs/[id]',
    url: '/bulk-jobs/job',
    api: {
      'GET /v1/bulk-jobs/job': JOB,
      'GET /v1/bulk-jobs/job/items': createPage([
        { domainId: '1', name: 'alder.com', error: 'The registry is unavailable.' },
      ]),
    },
  });

  expect(await screen.findByText('The registry is unavailable.')).toBeVisible();
  expect(screen.getByLabelText('6,200 of 9,937 processed')).toBeVisible();
  expect(screen.getByText('About 3 min left')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeEnabled();
});

test('lists past jobs', async () => {
  await renderScreen(<JobsScreen />, { api: { 'GET /v1/bulk-jobs': createPage([JOB]) } });
  expect(await screen.findByText('Set auto-renew')).toBeVisible();
  expect(screen.getByText('Running')).toBeVisible();
});
