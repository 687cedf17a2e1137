export const WORK_PROFILE = {
  id: 'work',
  label: 'Work',
  isDefault: true,
  billingName: 'Robin Alder',
  billingAddress: {
    line1: '48 Larkspur Lane',
    line2: null,
    city: 'Portland',
    region: 'OR',
    postalCode: '97205',
    countryCode: 'US',
  },
  cardLast4: '4242',
  cardExpiryMonth: 8,
  cardExpiryYear: 2039,
  cardExpiryState: 'valid',
};

export const PERSONAL_PROFILE = {
  ...WORK_PROFILE,
  id: 'personal',
  label: 'Personal',
  isDefault: false,
  cardLast4: '4444',
};
