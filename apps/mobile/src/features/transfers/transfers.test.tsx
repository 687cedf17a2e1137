import { renderScreen } from '@test/app/render-screen';
import { createProblemResponse } from '@test/app/stub-api';
import { screen, waitFor } from '@testing-library/react-native';
import { useSession } from '@/api/session';
import { enterText, pressButton } from '../../../../../test/app/user-actions';
import { CreatePushScreen } from './pushes/create-push-screen';
import { usePushRequest } from './pushes/open-push';
import { PushSheet } from './pushes/push-sheet';
import { TransferInScreen } from './transfer-in/transfer-in-screen';
import { TransfersScreen } from './transfers-screen';

const createPage = (items) => ({ items, totalCount: items.length, nextCursor: null });

test('Transfer in validates, previews and submits the auth code unchanged', async () => {
  const { api } = await renderScreen(<TransferInScreen />, {
    api: {
      'POST /v1/transfers/quotes': {
        currency: 'USD',
        items: [{ totalMinor: 25_000, premium: true }],
      },
      'POST /v1/transfers': { names: ['tea.com'], rejectedItems: [] },
      'GET /v1/transfers': createPage([{ id: '1', domainName: 'tea.com', recordCount: 0 }]),
      'GET /v1/transfers/summary': { unpaidNames: ['tea.com'] },
    },
  });
  enterText('Domain name', 'Tea.com');
  await pressButton('Review transfer');
  expect(await screen.findByText('Enter the auth code.')).toBeVisible();

  enterText('Auth code', 'Zq7"fake\'`04');
  await pressButton('Review transfer');
  expect(await screen.findAllByText('$250.00')).toHaveLength(2);
  await pressButton('Continue with 1 name');
  expect(await screen.findByText('Import DNS records')).toBeOnTheScreen();
  expect(api.getRequests('POST /v1/transfers')[0].body.items).toEqual([
    { name: 'tea.com', authCode: 'Zq7"fake\'`04' },
  ]);
});

test('Transfers asks before approving a transfer out', async () => {
  const transfer = {
    id: '1',
    domainName: 'tea.com',
    direction: 'out',
    status: 'pending_approval',
    supportsApproval: true,
  };
  const { api } = await renderScreen(<TransfersScreen />, {
    api: { 'GET /v1/transfers': createPage([transfer]), 'POST /v1/transfers/1/approve': {} },
  });
  await pressButton(/Needs your answer/);
  await pressButton('Approve transfer');
  expect(api.getRequests('POST /v1/transfers/1/approve')).toHaveLength(0);
  await pressButton('Yes, approve');
  await waitFor(() => expect(screen.queryByText('Approve transfer')).toBeNull());
  expect(api.getRequests('POST /v1/transfers/1/approve')).toHaveLength(1);
});

test('a move to another account lists the names that were left out', async () => {
  // Ends the previous test's session first, which resets the store.
  useSession.setState({ user: null });
  usePushRequest.setState({ selection: { filter: {} }, domainCount: 2 });
  const rejectedItems = [{ name: 'tea.com', message: 'This name is leased.' }];
  await renderScreen(<CreatePushScreen />, {
    api: { 'POST /v1/domain-pushes': ({ body }) => ({ ...body, domainCount: 1, rejectedItems }) },
  });
  enterText("Recipient's e-mail", 'Friend@example.com');
  await pressButton('Offer 2 names');
  expect(await screen.findByText('1 name offered to friend@example.com')).toBeVisible();
  expect(await screen.findByText('This name is leased.')).toBeOnTheScreen();
});

test('a move cannot be accepted before its names are shown', async () => {
  const route = 'GET /v1/domain-pushes/1/names';
  const push = {
    id: '1',
    direction: 'in',
    status: 'pending',
    domainCount: 1,
    expiresAt: '2027-01-17T10:00:00Z',
  };
  const { api } = await renderScreen(<PushSheet push={push} onClose={jest.fn()} />, {
    api: {
      'GET /v1/contacts': createPage([{ id: '1' }]),
      [route]: createProblemResponse(500, 'internal'),
    },
  });
  await screen.findByText("Couldn't load this data");
  expect(screen.getByRole('button', { name: 'Accept 1 name' })).toBeDisabled();
  api.handlers[route] = { names: ['tea.com'] };
  await pressButton('Retry');
  await screen.findByText('tea.com');
  expect(screen.getByRole('button', { name: 'Accept 1 name' })).toBeEnabled();
});
