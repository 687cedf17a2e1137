import type { Contact } from '@domain-manager/core/contacts/contact';
import type { Transaction } from '../../infrastructure/database/database';
import { createNotFoundError } from '../../infrastructure/http/problem';

export interface ContactProfile extends Contact {
  id: string;
  isDefault: boolean;
}

/** Returns the user's contacts, the default first. */
export async function listContacts(
  transaction: Transaction,
  userId: string,
): Promise<ContactProfile[]> {
  const rows = await transaction
    .selectFrom('contacts')
    .select(['id', 'isDefault', 'details'])
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('createdAt')
    .$castTo<{ id: string; isDefault: boolean; details: Contact }>()
    .execute();
  return rows.map(({ details, ...row }) => ({ ...details, ...row }));
}

export async function getContact(
  transaction: Transaction,
  userId: string,
  contactId: string,
): Promise<ContactProfile> {
  const contact = (await listContacts(transaction, userId)).find(({ id }) => id === contactId);
  if (!contact) throw createNotFoundError('contact');
  return contact;
}

/** The registrant of new names. Undefined when the user has no contact. */
export async function getDefaultContact(
  transaction: Transaction,
  userId: string,
): Promise<ContactProfile | undefined> {
  return (await listContacts(transaction, userId))[0];
}

export async function countDomainsByContact(
  transaction: Transaction,
  userId: string,
): Promise<Map<string | null, number>> {
  const rows = await transaction
    .selectFrom('domains')
    .select((builder) => ['contactId', builder.fn.countAll<number>().as('domainCount')])
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .groupBy('contactId')
    .execute();
  return new Map(rows.map((row) => [row.contactId, row.domainCount]));
}
