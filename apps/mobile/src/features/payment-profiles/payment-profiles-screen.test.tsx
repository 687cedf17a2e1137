import { PERSONAL_PROFILE, WORK_PROFILE } from '@test/app/payment-fixtures';
import { renderScreen } from '@test/app/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PaymentProfilesScreen } from './payment-profiles-screen';

test('warns about an expiring default card, and adds another after a cancelled attempt', async () => {
  const { api, platform } = await renderScreen(<PaymentProfilesScreen />, {
    api: {
      'GET /v1/payment-profiles': { items: [{ ...WORK_PROFILE, cardExpiryState: 'expiring' }] },
      'POST /v1/payment-profile-setups': { id: 'personal', url: 'https://gateway.example/setup' },
    },
  });
  expect(await screen.findByText('Your default card expires soon')).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Add a card' }));
  fireEvent.changeText(await screen.findByLabelText('Label'), 'Personal');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() =>
    expect(platform.browser.openHostedPage).toHaveBeenCalledWith(
      'https://gateway.example/setup',
      'domainmanager://payment-profiles',
    ),
  );
  await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).not.toBeBusy());
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Personal');

  api.handlers['POST /v1/payment-profile-setups/personal/complete'] = PERSONAL_PROFILE;
  api.handlers['GET /v1/payment-profiles'] = { items: [WORK_PROFILE, PERSONAL_PROFILE] };
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText(/Card ending 4444/)).toBeVisible();
  expect(screen.queryByLabelText('Label')).toBeNull();
});
