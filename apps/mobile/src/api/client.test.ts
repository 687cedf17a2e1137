import { createFakeKeychain } from '@test/app/create-fake-keychain';
import { changeAppState } from '@test/app/device-events';
import { createProblemResponse, stubApi } from '@test/app/stub-api';
import { waitFor } from '@testing-library/react-native';
import { api } from './client';
import { connectEventChannel } from './event-channel';
import { useProofRequestStore } from './proof-request';
import { useReachabilityStore } from './reachability';
import { restoreSession, signOut, useSession } from './session';

const user = { id: 'user-id', email: 'owner@example.com' };
const REFRESH_ROUTE = 'POST /v1/auth/refresh';

function createTokens(suffix) {
  return {
    user,
    accessToken: `access-${suffix}`,
    refreshToken: `refresh-${suffix}`,
    expiresInSeconds: 1800,
  };
}

function failConnection() {
  throw new TypeError('Network request failed');
}

function requireAccessToken(accessToken, refusal) {
  return ({ headers }) =>
    headers.get('authorization') === `Bearer ${accessToken}` ? { items: [] } : refusal;
}

async function startSession(handlers) {
  let refreshCount = 0;
  const stub = stubApi({ [REFRESH_ROUTE]: () => createTokens(++refreshCount), ...handlers });
  const keychain = createFakeKeychain({ user, refreshToken: 'refresh-0' });
  await restoreSession({ keychain });
  return { stub, keychain };
}

afterEach(() => jest.useRealTimers());

test('concurrent requests share each refresh, and the keychain gets the rotated token', async () => {
  const { stub, keychain } = await startSession({
    'GET /v1/groups': requireAccessToken(
      'access-2',
      createProblemResponse(401, 'invalid_credentials'),
    ),
  });
  await Promise.all([api.get('/v1/groups'), api.get('/v1/groups')]);
  expect(stub.getRequests(REFRESH_ROUTE).map(({ body }) => body.refreshToken)).toEqual([
    'refresh-0',
    'refresh-1',
  ]);
  expect(await keychain.loadSession()).toEqual({ user, refreshToken: 'refresh-2' });
});

test('a wrong proof is sent once', async () => {
  const route = 'POST /v1/auth/reauthenticate';
  const errors = [{ path: 'totpCode', message: 'Wrong code' }];
  const { stub } = await startSession({
    [route]: createProblemResponse(401, 'invalid_credentials', 'Wrong code', { errors }),
  });
  await expect(api.post('/v1/auth/reauthenticate', { body: {} })).rejects.toMatchObject({
    fieldErrors: { totpCode: 'Wrong code' },
  });
  expect(stub.getRequests(route)).toHaveLength(1);
});

test('one proof resumes every request that needed it', async () => {
  await startSession({
    'GET /v1/groups': requireAccessToken(
      'access-recent',
      createProblemResponse(403, 'reauthentication_required'),
    ),
    'POST /v1/auth/reauthenticate': createTokens('recent'),
  });
  const responses = Promise.all([api.get('/v1/groups'), api.get('/v1/groups')]);
  await waitFor(() => expect(useProofRequestStore.getState().request).not.toBeNull());
  await useProofRequestStore.getState().request.submitProof({ password: 'password' });
  expect(await responses).toEqual([{ items: [] }, { items: [] }]);
});

test('an unreachable API keeps the session, and a refusal ends it', async () => {
  const { stub, keychain } = await startSession({ [REFRESH_ROUTE]: failConnection });
  await expect(api.get('/v1/groups')).rejects.toMatchObject({ code: 'unreachable' });
  expect(useReachabilityStore.getState().isReachable).toBe(false);
  expect(useSession.getState().status).toBe('signed-in');

  stub.handlers[REFRESH_ROUTE] = createProblemResponse(401, 'invalid_credentials');
  await expect(api.get('/v1/groups')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().status).toBe('signed-out');
  expect(await keychain.loadSession()).toBeNull();
});

test('a retryToken is repeated, also after a restart, until a response arrives', async () => {
  const { stub, keychain } = await startSession({
    [REFRESH_ROUTE]: failConnection,
    'GET /v1/groups': { items: [] },
  });
  await expect(api.get('/v1/groups')).rejects.toMatchObject({ code: 'unreachable' });
  for (const suffix of [1, 2]) {
    stub.handlers[REFRESH_ROUTE] = createTokens(suffix);
    await restoreSession({ keychain });
    await api.get('/v1/groups');
  }
  expect(stub.getRequests(REFRESH_ROUTE).map(({ body }) => body)).toEqual([
    { refreshToken: 'refresh-0', retryToken: 'secret-1' },
    { refreshToken: 'refresh-0', retryToken: 'secret-1' },
    { refreshToken: 'refresh-1', retryToken: 'secret-2' },
  ]);
});

test('an offline sign-out stays signed out and reaches the API at the next start', async () => {
  const route = 'POST /v1/auth/sign-out';
  const { stub, keychain } = await startSession({ [route]: failConnection });
  await signOut();
  stub.handlers[route] = {};
  await restoreSession({ keychain });
  expect(useSession.getState().status).toBe('signed-out');
  expect(stub.getRequests(route)[1].body).toEqual({ refreshToken: 'refresh-0' });
  expect(await keychain.loadSession()).toBeNull();
});

test('a refresh that ends after a sign-out does not restore the session', async () => {
  const { keychain } = await startSession({
    'POST /v1/auth/sign-out': {},
    [REFRESH_ROUTE]: () => signOut().then(() => createTokens('late')),
  });
  await expect(api.get('/v1/groups')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().status).toBe('signed-out');
  expect(await keychain.loadSession()).toBeNull();
});

test('a request times out after 15 seconds', async () => {
  await startSession();
  jest.useFakeTimers();
  globalThis.fetch = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const handleError = jest.fn();
  api.get('/v1/groups').catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('the event channel closes in the background, and reconnects on resume with a new token', async () => {
  const { stub } = await startSession({});
  const disconnect = connectEventChannel();
  await waitFor(() => expect(stub.getSocketCount()).toBe(1));
  await changeAppState('inactive');
  expect(stub.getSocketCount()).toBe(1);
  await changeAppState('background');
  expect(stub.getSocketCount()).toBe(0);

  useSession.setState({ accessToken: { value: 'access-1', refreshAt: 0 } });
  useReachabilityStore.setState({ isReachable: false });
  await changeAppState('active');
  await waitFor(() => expect(stub.getSocketCount()).toBe(1));
  expect(useSession.getState().accessToken.value).toBe('access-2');
  expect(useReachabilityStore.getState().isReachable).toBe(true);
  disconnect();
});
