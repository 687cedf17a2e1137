import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { signOut } from '@/api/session';
import { openPush } from '@/features/transfers/pushes/open-push';
import { openTransferIn } from '@/features/transfers/transfer-in/open-transfer-in';
// Transforms every screen now. With an empty cache that takes longer than one test's timeout.
import '@/features/navigation/deferred-components';
import { listRoutes } from '../../apps/mobile/scripts/list-routes.cjs';
import { API_RESPONSES, PATH_VALUES } from './api-responses.generated';
import { openLink, pressAndroidBack } from './device-events';
import { renderApp, TEST_USER } from './render-screen';
import { ROUTE_CASES } from './route-cases';

const SEARCH_RESULT = {
  name: 'oak.com',
  available: true,
  premium: true,
  source: 'registry',
  currency: 'USD',
  priceMinor: 90_000,
  renewPriceMinor: 7000,
};

const api = {
  ...API_RESPONSES,
  'POST /v1/search/stream': () => new Response(`${JSON.stringify(SEARCH_RESULT)}\n`),
  'POST /v1/auth/verify-email': {},
};

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function createTokens(user) {
  return {
    user,
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    expiresInSeconds: 900,
  };
}

async function submitSignIn({ email }) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'violet-kettle-orbit-93');
  await pressButton('Sign in');
}

/** Returns the strings that React Native refuses to draw. A browser shows them. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(findStringsOutsideText);
  return node.type === 'Text' ? [] : findStringsOutsideText(node.children ?? []);
}

const routeCases = ROUTE_CASES.map((routeCase) => ({
  url: routeCase.route.replace(
    /([\w-]+)\/\[\w+\]/,
    (_, collection) => `${collection}/${PATH_VALUES[collection]}`,
  ),
  ...routeCase,
}));

test('each route file has a case', () => {
  expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(new Set(listRoutes()));
});

test.each(routeCases)('$route shows $text', async ({ url, signedIn, openRoute, text }) => {
  const view = await renderApp(url, { api, signedIn });
  if (openRoute) await act(async () => openRoute());
  expect((await screen.findAllByText(text))[0]).toBeVisible();
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

  const { requests, handlers } = view.api;
  const unrecordedRoutes = requests
    .map(({ route }) => route)
    .filter((route) => !(route in handlers));
  expect(unrecordedRoutes).toEqual([]);
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
  expect(view.platform.monitoring.captureError).not.toHaveBeenCalled();
});

test.each(['cold', 'warm'])('a %s link opens its target after sign-in', async (startKind) => {
  const url = `/domains/${PATH_VALUES.domains}?tab=nameservers`;
  const { getSearchParams } = await renderApp(startKind === 'cold' ? url : '/sign-in', {
    api: { ...api, 'POST /v1/auth/sign-in': createTokens(TEST_USER) },
    signedIn: false,
  });
  if (startKind === 'warm') await openLink(`https://api.test${url}`);
  await waitFor(() => expect(getSearchParams()).toEqual({ next: url }));

  await submitSignIn(TEST_USER);
  expect(await screen.findByText('ns1.domain-manager.example')).toBeVisible();
});

test("names that one user selected do not reach the next user's screens", async () => {
  const nextUser = { id: '00000000-0000-4000-8000-000000000002', email: 'next@example.com' };
  const { getPathname } = await renderApp('/account', {
    api: { ...api, 'POST /v1/auth/sign-in': createTokens(nextUser) },
  });
  await act(async () => openTransferIn(['private-plan.com']));
  expect(await screen.findByLabelText('Domain name')).toHaveDisplayValue('private-plan.com');
  await act(async () => openPush({ names: ['private-gift.com'] }, 1));
  await screen.findAllByText(/private-gift\.com/);

  await act(signOut);
  await submitSignIn(nextUser);
  await waitFor(() => expect(getPathname()).toBe('/domains'));

  await act(async () => router.push('/transfer-in?source=selection'));
  expect(await screen.findByLabelText('Domain name')).toHaveDisplayValue('');
  await act(async () => router.push('/move-to-account'));
  await waitFor(() => expect(getPathname()).toBe('/domains'));
});

test('sign-out deletes the exported files', async () => {
  const { files } = (await renderApp('/groups', { api })).platform;
  await screen.findByText('Brandables');
  expect(files.deleteExports).not.toHaveBeenCalled();
  await act(signOut);
  expect(files.deleteExports).toHaveBeenCalledTimes(1);
});

test('a link opens above the current screen of a signed-in user', async () => {
  const { getPathname, api: stub } = await renderApp('/groups', { api });
  await screen.findByText('Brandables');
  await openLink(`domainmanager://orders/${PATH_VALUES.orders}`);
  expect(await screen.findByText('fail-orchard.com')).toBeVisible();
  expect(stub.getSocketCount()).toBe(1);
  await pressButton('Back');
  expect(getPathname()).toBe('/groups');
});

test("a sheet does not cover a notification's screen, and sign-out clears the icon badge", async () => {
  const { push } = (await renderApp('/api-tokens', { api })).platform;
  await pressButton('New token');
  expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
  await act(async () => push.subscribeToResponses.mock.lastCall[0]('/groups'));
  expect(await screen.findByText('Brandables')).toBeVisible();
  expect(screen.queryAllByLabelText('Close', { includeHiddenElements: true }).length).toBe(0);

  expect(push.setBadgeCount).not.toHaveBeenLastCalledWith(0);
  await act(signOut);
  expect(push.setBadgeCount).toHaveBeenLastCalledWith(0);
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('opens the parent of a screen that a link opened', async () => {
      const { getPathname } = await renderApp(`/orders/${PATH_VALUES.orders}`, { api });
      await screen.findByText('fail-orchard.com');
      await pressAndroidBack();
      expect(getPathname()).toBe('/orders');
    });

    test('ends selection mode', async () => {
      await renderApp('/domains', { api });
      fireEvent(await screen.findByText(/^expired\w+\.com/), 'longPress');
      expect(screen.getByText('1 selected')).toBeVisible();
      await pressAndroidBack();
      expect(screen.getByRole('button', { name: 'Select' })).toBeVisible();
    });

    test('returns one step, then asks before it discards input', async () => {
      const { getPathname } = await renderApp('/bulk-update', { api });
      fireEvent.changeText(await screen.findByLabelText('Domain names'), 'slatewren.com');
      await pressButton(/^Confirm selection/);
      await screen.findByText('Choose an action');
      await pressAndroidBack();
      expect(screen.getByLabelText('Domain names')).toHaveDisplayValue('slatewren.com');
      await pressAndroidBack();
      await pressButton('Discard');
      await waitFor(() => expect(getPathname()).toBe('/domains'));
    });
  });
}
