import { contactSchema } from './contact-schema';

function parseContact(phone, countryCode, overrides = {}) {
  return contactSchema.safeParse({
    firstName: ' Zoë ',
    lastName: 'Müller',
    organization: ' ',
    email: 'zoe@example.com',
    phone,
    address: { line1: '1 High Street', city: 'Leeds', countryCode },
    ...overrides,
  });
}

test.each([
  ['(303) 555-0142', 'US', '+1.3035550142'],
  ['020 7946 0958', 'GB', '+44.2079460958'],
  ['+44 (0)20 7946 0958', 'DE', '+44.2079460958'],
  ['+1.3035550142', 'AQ', '+1.3035550142'],
])('normalizes phone %s in %s to %s', (phone, countryCode, expectedPhone) => {
  expect(parseContact(phone, countryCode).data).toMatchObject({
    firstName: 'Zoë',
    organization: null,
    phone: expectedPhone,
    address: { line2: null, postalCode: null },
  });
});

test('reports every invalid field together', () => {
  const { error } = parseContact('12', 'XX', { lastName: 'A\nB', email: 'zoe' });
  expect(error.issues.map(({ path }) => path.join('.')).sort()).toEqual([
    'address.countryCode',
    'email',
    'lastName',
    'phone',
  ]);
});
