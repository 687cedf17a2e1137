import type { Contact } from '@domain-manager/core/contacts/contact';
import type { Context } from '@domain-manager/server/infrastructure/context';
import { createContact } from '@domain-manager/server/modules/contacts/write-contacts';

export const SAMPLE_CONTACT: Contact = {
  firstName: 'Morgan',
  lastName: 'Ellery',
  organization: null,
  email: 'morgan@example.com',
  phone: '+1.3035550142',
  address: {
    line1: '410 Alder Street',
    line2: null,
    city: 'Denver',
    region: 'CO',
    postalCode: '80202',
    countryCode: 'US',
  },
};

/** Gives the user a contact and returns its id. The first contact becomes the default. */
export async function seedContact(
  context: Context,
  userId: string,
  overrides: Partial<Contact> = {},
): Promise<string> {
  const contact = await context.database.runAsUser(userId, (transaction) =>
    createContact(context, transaction, userId, { ...SAMPLE_CONTACT, ...overrides }),
  );
  return contact.id;
}
