import { act } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { connectEventChannel } from '@/api/event-channel';
import { setReachable } from '@/api/reachability';
import { restoreSession, useSession } from '@/api/session';
import { AppProviders } from '@/features/navigation/app-providers';
import { PlatformContext } from '@/platform/platform-context';
import { AccountQueryProvider } from '@/query/account-query-provider';
import { ROUTES_DIRECTORY } from '../../apps/mobile/scripts/list-routes.cjs';
import { createFakeKeychain } from './create-fake-keychain';
import { createFakePlatform } from './create-fake-platform';
import { stubApi } from './stub-api';

export const TEST_USER = { id: '00000000-0000-4000-8000-000000000001', email: 'owner@example.com' };

const STORED_SESSION = { user: TEST_USER, refreshToken: 'refresh-token' };

function createEnvironment({ api = {}, platform: overrides, signedIn = true, offline = false }) {
  const keychain = createFakeKeychain(signedIn ? STORED_SESSION : null);
  const platform = createFakePlatform({ keychain, ...overrides });
  const tokens = { ...STORED_SESSION, accessToken: 'access-token', expiresInSeconds: 900 };
  platform.network.setConnected(!offline);
  setReachable(true);
  useSession.setState(useSession.getInitialState());
  return { platform, api: stubApi({ 'POST /v1/auth/refresh': tokens, ...api }) };
}

async function renderRoutes(routes, environment, initialUrl) {
  const view = renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => (
      <PlatformContext value={environment.platform}>{children}</PlatformContext>
    ),
  });
  // renderRouter installs fake timers, which would stall the stubbed responses.
  await act(async () => {
    jest.runAllTicks();
    jest.advanceTimersByTime(0);
    jest.useRealTimers();
  });
  const { getPathname, getSearchParams, unmount } = view;
  return { ...environment, getPathname, getSearchParams, unmount };
}

function AccountLayout() {
  useEffect(() => connectEventChannel(), []);
  return (
    <AccountQueryProvider userId={TEST_USER.id}>
      <Slot />
    </AccountQueryProvider>
  );
}

/**
 * Renders one element with the app's providers, fake platform services and a stubbed API.
 * Options: `api` (see `stubApi`), `platform` overrides, `signedIn`, `offline`, and, for a screen
 * that reads route parameters, `route` ("orders/[id]") with `url` ("/orders/1").
 */
export async function renderScreen(element, options = {}) {
  const { route = 'index', url = '/', signedIn = true } = options;
  const environment = createEnvironment(options);
  await restoreSession(environment.platform);
  const routes = {
    _layout: () => <AppProviders>{signedIn ? <AccountLayout /> : <Slot />}</AppProviders>,
    '[...other]': () => null,
    [route]: () => element,
  };
  return renderRoutes(routes, environment, url);
}

/**
 * Renders the whole app at `url`, with its real routes. Takes the options of `renderScreen`.
 */
export async function renderApp(url, options = {}) {
  const environment = createEnvironment(options);
  await restoreSession(environment.platform);
  return renderRoutes(ROUTES_DIRECTORY, environment, url);
}
