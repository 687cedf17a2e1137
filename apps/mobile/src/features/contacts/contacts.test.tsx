import { renderScreen } from '@test/app/render-screen';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ContactsScreen } from './contacts-screen';

const contact = {
  id: '1',
  isDefault: true,
  domainCount: 3,
  firstName: 'Morgan',
  lastName: 'Ellery',
  email: 'morgan@example.com',
  phone: '+44.2079460958',
  address: { line1: '1 High Street', city: 'Leeds', countryCode: 'GB' },
};

test('editing a contact warns about its names and normalizes the phone number', async () => {
  const { api } = await renderScreen(<ContactsScreen />, {
    api: { 'GET /v1/contacts': { items: [contact] }, 'PUT /v1/contacts/1': contact },
  });
  await userEvent.press(await screen.findByText('Morgan Ellery'));
  expect(screen.getByText(/details on 3 names/)).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Phone'), '12');
  await userEvent.press(screen.getByRole('button', { name: 'Save contact' }));
  expect(await screen.findByText(/Enter a full phone number/)).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Phone'), '0113 496 0000');
  await userEvent.press(screen.getByRole('button', { name: 'Save contact' }));
  await waitFor(() => expect(screen.queryByLabelText('Phone')).toBeNull());
  expect(api.getRequests('PUT /v1/contacts/1')).toMatchObject([
    { body: { phone: '+44.1134960000' } },
  ]);
});
