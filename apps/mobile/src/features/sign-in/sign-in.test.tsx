import { createFakeBiometrics } from '@test/app/create-fake-biometrics';
import { renderScreen, TEST_USER } from '@test/app/render-screen';
import { createProblemResponse } from '@test/app/stub-api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BiometricError } from '@/platform/biometrics-types';
import { ForgotPasswordScreen } from './forgot-password-screen';
import { ResetPasswordScreen } from './reset-password-screen';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';
import { VerifyEmailScreen } from './verify-email-screen';

const PASSWORD = 'copper lantern meadow';
const STORED_SESSION = { user: TEST_USER, refreshToken: 'new-refresh-token' };
const TOKENS = { ...STORED_SESSION, accessToken: 'access-token', expiresInSeconds: 1800 };
const SECOND_FACTOR_ROUTE = 'POST /v1/auth/second-factor';

async function submitForm(fields, buttonName) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
}

async function openSecondFactor(mode, biometrics = createFakeBiometrics()) {
  const view = await renderScreen(<SignInScreen />, {
    signedIn: false,
    platform: { biometrics },
    api: {
      'POST /v1/auth/sign-in': { challengeToken: 'challenge' },
      'POST /v1/auth/second-factor/options': { mode, biometricChallenge: { user: TEST_USER } },
      [SECOND_FACTOR_ROUTE]: TOKENS,
    },
  });
  await submitForm({ 'E-mail': TEST_USER.email, Password: PASSWORD }, 'Sign in');
  return view;
}

function waitForStoredSession({ keychain }) {
  return waitFor(async () => expect(await keychain.loadSession()).toEqual(STORED_SESSION));
}

test('sign-up validates, then stores the refresh token in the keychain', async () => {
  const { api, platform } = await renderScreen(<SignUpScreen />, {
    signedIn: false,
    api: { 'POST /v1/auth/sign-up': TOKENS },
  });
  await submitForm({ 'E-mail': TEST_USER.email, Password: 'short' }, 'Create account');
  expect(await screen.findByText('Use at least 10 characters.')).toBeVisible();
  await submitForm({ Password: PASSWORD }, 'Create account');
  await waitForStoredSession(platform);
  expect(api.requests).toMatchObject([
    { body: { refreshTokenTransport: 'body', deviceName: 'Test phone' } },
  ]);
});

test('mode both sends the code with the keychain credential, and nothing after a cancelled prompt', async () => {
  const { api, platform } = await openSecondFactor('both');
  platform.biometrics.getProof.mockRejectedValueOnce(new BiometricError('cancelled'));
  await submitForm({ 'Authenticator code': '123 456' }, 'Verify with Face ID');
  expect(await screen.findByText(/wasn't completed/)).toBeVisible();

  await submitForm({}, 'Verify with Face ID');
  await waitForStoredSession(platform);
  expect(api.getRequests(SECOND_FACTOR_ROUTE)).toMatchObject([
    { body: { challengeToken: 'challenge', totpCode: '123456', biometric: { kind: 'keychain' } } },
  ]);
});

test('a changed biometric enrollment is explained, and a recovery code replaces it', async () => {
  const { api, platform } = await openSecondFactor('biometric');
  platform.biometrics.getProof.mockRejectedValue(new BiometricError('not_enrolled'));
  await submitForm({}, 'Verify with Face ID');
  expect(await screen.findByText(/fingerprints changed/)).toBeVisible();

  await submitForm({}, 'Use a recovery code');
  await submitForm({ 'Recovery code': 'a018-'.repeat(6) }, 'Verify');
  await waitForStoredSession(platform);
  expect(api.getRequests(SECOND_FACTOR_ROUTE)[0].body.recoveryCode).toBe('AOIB'.repeat(6));
});

test('a phone without a sensor asks for a sign-in code, and a lockout shows the time left', async () => {
  const { api } = await openSecondFactor('biometric', { getSensorName: async () => null });
  api.handlers[SECOND_FACTOR_ROUTE] = createProblemResponse(429, 'sign_in_locked', 'Locked', {
    retryAfterSeconds: 899,
  });
  await submitForm({ 'Sign-in code': '1234 5678' }, 'Verify');
  expect(await screen.findByText(/Try again in 14:\d\d/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
});

test('a reset request does not say whether the account exists', async () => {
  await renderScreen(<ForgotPasswordScreen />, {
    signedIn: false,
    api: { 'POST /v1/auth/forgot-password': {} },
  });
  await submitForm({ 'E-mail': TEST_USER.email }, 'Send link');
  expect(await screen.findByText(/If owner@example.com has an account/)).toBeVisible();
});

test("a reset sends the link's token and returns to Sign in", async () => {
  const { api, getPathname } = await renderScreen(<ResetPasswordScreen />, {
    signedIn: false,
    route: 'reset-password',
    url: '/reset-password#link-token',
    api: { 'POST /v1/auth/reset-password': {} },
  });
  await submitForm({ 'New password': PASSWORD }, 'Save password');
  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
  expect(api.getRequests('POST /v1/auth/reset-password')[0].body).toEqual({
    token: 'link-token',
    password: PASSWORD,
  });
});

test('an expired verification link says so', async () => {
  await renderScreen(<VerifyEmailScreen />, {
    signedIn: false,
    api: {
      'POST /v1/auth/verify-email': createProblemResponse(
        410,
        'link_expired',
        'This link has expired.',
      ),
    },
  });
  await submitForm({}, 'Confirm address');
  expect(await screen.findByText('This link has expired.')).toBeVisible();
});
