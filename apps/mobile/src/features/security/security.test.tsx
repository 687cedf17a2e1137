import { createFakeBiometrics } from '@test/app/create-fake-biometrics';
import { renderScreen, TEST_USER } from '@test/app/render-screen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiTokensScreen } from '@/features/api-tokens/api-tokens-screen';
import { AuthCodeExportSheet } from '@/features/auth-codes/auth-code-export-sheet';
import { AuthCodeRow } from '@/features/auth-codes/auth-code-row';
import { ReauthenticationSheet } from '@/features/proof/reauthentication-sheet';
import { ResetPasswordScreen } from '@/features/sign-in/reset-password-screen';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { BiometricError } from '@/platform/biometrics-types';
import { DevicesScreen } from './devices-screen';
import { SecurityLogScreen } from './security-log-screen';
import { SecurityScreen } from './security-screen';

const TIMESTAMP = '2027-01-02T10:00:00Z';
const PROOF_OPTIONS = { biometricChallenge: { user: TEST_USER } };
const OVERVIEW = {
  email: TEST_USER.email,
  isEmailVerified: true,
  pendingEmail: null,
  mode: 'none',
  biometricDeviceCount: 0,
  isDeviceEnrolled: false,
  recoveryCodeCount: 0,
  transferHoldUntil: null,
};
const BIOMETRIC_ACCOUNT_API = {
  'GET /v1/security': { ...OVERVIEW, mode: 'biometric' },
  'POST /v1/auth/reauthenticate/options': PROOF_OPTIONS,
};

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('biometric mode is saved only after the keychain credential is enrolled', async () => {
  const { api, platform } = await renderScreen(<SecurityScreen />, {
    api: {
      'GET /v1/security': OVERVIEW,
      'POST /v1/security/biometrics/options': PROOF_OPTIONS,
      'PUT /v1/security/biometrics': {},
      'PUT /v1/security/mode': { recoveryCodes: ['AAAA-BBBB'] },
    },
  });
  platform.biometrics.createCredential.mockRejectedValueOnce(new BiometricError('cancelled'));
  fireEvent.press(await screen.findByText('Biometrics'));
  await pressButton('Continue');
  expect(await screen.findByText(/wasn't completed/)).toBeOnTheScreen();

  await pressButton('Continue');
  expect(await screen.findByText('AAAA-BBBB')).toBeOnTheScreen();
  expect(api.requests.filter(({ route }) => route.startsWith('PUT'))).toMatchObject([
    { body: { kind: 'keychain' } },
    { body: { mode: 'biometric' } },
  ]);
  await pressButton('Close');
  expect(screen.getByText('Have you saved your recovery codes?')).toBeOnTheScreen();
});

test('without a sensor, the biometric modes say why they are unavailable', async () => {
  const biometrics = { ...createFakeBiometrics(), getSensorName: async () => null };
  await renderScreen(<SecurityScreen />, {
    platform: { biometrics },
    api: { 'GET /v1/security': OVERVIEW },
  });
  expect(await screen.findAllByText(/Needs a device with/)).toHaveLength(2);
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(2);
});

test('the password and e-mail sheets submit their fields', async () => {
  const { api, platform } = await renderScreen(<SecurityScreen />, {
    api: {
      'GET /v1/security': OVERVIEW,
      'PUT /v1/account/password': {},
      'POST /v1/account/email': {},
    },
  });
  await pressButton(/Change password/);
  fireEvent.changeText(screen.getByLabelText('Current password'), 'old password');
  fireEvent.changeText(screen.getByLabelText('New password'), 'copper lantern meadow');
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('New password')).toBeNull());
  expect(api.getRequests('PUT /v1/account/password')[0].body).toEqual({
    currentPassword: 'old password',
    password: 'copper lantern meadow',
  });

  await pressButton(/Change e-mail/);
  fireEvent.changeText(screen.getByLabelText('New e-mail'), 'New@example.com ');
  await pressButton('Send link');
  await waitFor(() => expect(screen.queryByLabelText('New e-mail')).toBeNull());
  expect(platform.toasts.showSuccess).toHaveBeenCalledWith('Link sent to new@example.com');
});

test('an auth code is requested with the keychain credential, after the prompt', async () => {
  const route = 'POST /v1/domains/slatewren.com/auth-code/reveal';
  const { api } = await renderScreen(
    <>
      <AuthCodeRow domain={{ name: 'slatewren.com', locked: true }} />
      <ReauthenticationSheet />
    </>,
    { api: { ...BIOMETRIC_ACCOUNT_API, [route]: { authCode: 'Zq7#code' } } },
  );
  await pressButton('Reveal auth code');
  await pressButton('Confirm with Face ID');
  expect(await screen.findByText('Zq7#code')).toBeVisible();
  expect(api.getRequests(route)).toMatchObject([{ body: { biometric: { kind: 'keychain' } } }]);
});

test('an auth code export reports its failures and saves the file', async () => {
  const { platform } = await renderScreen(
    <>
      <AuthCodeExportSheet selection={{ filter: {} }} domainCount={3} onClose={jest.fn()} />
      <ReauthenticationSheet />
    </>,
    {
      api: {
        ...BIOMETRIC_ACCOUNT_API,
        'POST /v1/auth-code-exports': { id: '1', downloadToken: 'token' },
        'GET /v1/auth-code-exports/1': { totalCount: 3, processedCount: 3, failedCount: 1 },
        'POST /v1/auth-code-exports/1/download': new Response('csv'),
      },
    },
  );
  await pressButton('Continue');
  await pressButton('Confirm with Face ID');
  expect(await screen.findByText('2 of 3 codes ready')).toBeOnTheScreen();
  await pressButton('Download CSV');
  await waitFor(() =>
    expect(platform.files.saveFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'auth-codes.csv' }),
    ),
  );
});

test('removing a device warns about its biometrics', async () => {
  const device = {
    id: '1',
    name: 'Pixel 9',
    lastAddress: '192.0.2.1',
    lastUsedAt: TIMESTAMP,
    isSignedIn: true,
    hasBiometrics: true,
  };
  const { platform } = await renderScreen(<DevicesScreen />, {
    api: { 'GET /v1/security/devices': { items: [device] }, 'DELETE /v1/security/devices/1': {} },
  });
  await pressButton('Remove Pixel 9');
  expect(screen.getByText(/biometrics stop working/)).toBeOnTheScreen();
  fireEvent.press(screen.getAllByText('Remove').at(-1));
  await waitFor(() => expect(platform.toasts.showSuccess).toHaveBeenCalledWith('Device removed'));
});

test('the security log names the domain of an event', async () => {
  const items = [
    { id: 1, title: 'Domain unlocked', detail: 'slatewren.com', createdAt: TIMESTAMP },
  ];
  await renderScreen(<SecurityLogScreen />, {
    api: { 'GET /v1/security/events': { items, totalCount: 1, nextCursor: null } },
  });
  expect(await screen.findByText('Domain unlocked: slatewren.com')).toBeOnTheScreen();
});

test('a new API token has the chosen scopes and is shown', async () => {
  const { api } = await renderScreen(<ApiTokensScreen />, {
    api: {
      'GET /v1/api-tokens': { items: [] },
      'POST /v1/api-tokens': { token: 'dm_pat_example' },
    },
  });
  await pressButton('New token');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Zone script');
  fireEvent.press(screen.getByText('DNS'));
  await pressButton('Create token');
  expect(await screen.findByText('dm_pat_example')).toBeOnTheScreen();
  expect(api.getRequests('POST /v1/api-tokens')[0].body).toEqual({
    name: 'Zone script',
    scopes: ['read', 'dns'],
    expiresInDays: 90,
  });
  await pressButton('Close');
  expect(screen.getByText('Have you saved your token?')).toBeOnTheScreen();
});

test('new recovery codes are dismissed only after a confirmation', async () => {
  await renderScreen(<SecurityScreen />, {
    api: {
      ...BIOMETRIC_ACCOUNT_API,
      'POST /v1/security/recovery-codes': { recoveryCodes: ['AAAA-BBBB'] },
    },
  });
  fireEvent.press(await screen.findByText('Recovery codes'));
  await pressButton('Create new codes');
  await screen.findByText('AAAA-BBBB');
  for (const label of ['Close', 'Go back']) await pressButton(label);
  expect(screen.getByText('AAAA-BBBB')).toBeOnTheScreen();
  for (const label of ['Close', 'Close anyway']) await pressButton(label);
  expect(screen.queryByText('AAAA-BBBB')).toBeNull();
});

test("the sign-in screens follow the server's policy", async () => {
  await renderScreen(
    <>
      <SignInScreen />
      <ResetPasswordScreen />
    </>,
    {
      api: { 'GET /v1/auth/policy': { isSignUpEnabled: false, recoveryHoldHours: 24 } },
    },
  );
  expect(await screen.findByText(/for 24 hours afterwards/)).toBeOnTheScreen();
  expect(screen.queryByText('Create an account')).toBeNull();
});
