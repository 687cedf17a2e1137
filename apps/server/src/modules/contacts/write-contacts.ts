import type { Contact } from '@domain-manager/core/contacts/contact';
import { isEqual } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { createLimitError, ProblemError } from '../../infrastructure/http/problem';
import {
  countDomainsByContact,
  getContact,
  listContacts,
  type ContactProfile,
} from './read-contacts';
import { enqueueRegistrantUpdates } from './tasks';

const MAX_CONTACT_COUNT = 100;

/** Serializes the user's contact changes, so that exactly one contact is the default. */
async function beginContactChange(transaction: Transaction, userId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `contacts:${userId}`);
  await publishUserEvent(transaction, userId, { type: 'contacts' });
}

/** Updates the registry for the user's domains that have `contactId`, or no contact if it is null. */
async function updateRegistrants(
  transaction: Transaction,
  userId: string,
  contactId: string | null,
): Promise<void> {
  const domains = await transaction
    .selectFrom('domains')
    .select('id')
    .where((builder) => builder.and({ userId, contactId, registrar: null, leftAt: null }))
    .execute();
  await enqueueRegistrantUpdates(
    transaction,
    domains.map(({ id }) => id),
  );
}

/** The user's first contact becomes the default, and the registrant of the names they hold. */
export async function createContact(
  context: Context,
  transaction: Transaction,
  userId: string,
  contact: Contact,
): Promise<ContactProfile> {
  await beginContactChange(transaction, userId);
  const { length: contactCount } = await listContacts(transaction, userId);
  if (contactCount >= MAX_CONTACT_COUNT) {
    throw createLimitError(`You can keep up to ${MAX_CONTACT_COUNT} contacts.`);
  }
  const row = await transaction
    .insertInto('contacts')
    .values({
      userId,
      details: JSON.stringify(contact),
      isDefault: contactCount === 0,
      createdAt: context.clock.now(),
    })
    .returning(['id', 'isDefault'])
    .executeTakeFirstOrThrow();
  if (row.isDefault) await updateRegistrants(transaction, userId, null);
  return { ...contact, ...row };
}

export async function updateContact(
  transaction: Transaction,
  userId: string,
  contactId: string,
  contact: Contact,
): Promise<ContactProfile> {
  await beginContactChange(transaction, userId);
  const { id, isDefault, ...previousContact } = await getContact(transaction, userId, contactId);
  if (!isEqual(contact, previousContact)) {
    await transaction
      .updateTable('contacts')
      .set({ details: JSON.stringify(contact) })
      .where('id', '=', id)
      .execute();
    await updateRegistrants(transaction, userId, id);
  }
  return { ...contact, id, isDefault };
}

export async function setDefaultContact(
  transaction: Transaction,
  userId: string,
  contactId: string,
): Promise<ContactProfile> {
  await beginContactChange(transaction, userId);
  const contact = await getContact(transaction, userId, contactId);
  const contacts = transaction.updateTable('contacts').where('userId', '=', userId);
  await contacts.set({ isDefault: false }).where('isDefault', '=', true).execute();
  await contacts.set({ isDefault: true }).where('id', '=', contactId).execute();
  return { ...contact, isDefault: true };
}

/** When the default is deleted, the oldest remaining contact replaces it. */
export async function deleteContact(
  transaction: Transaction,
  userId: string,
  contactId: string,
): Promise<void> {
  await beginContactChange(transaction, userId);
  const { id } = await getContact(transaction, userId, contactId);
  if ((await countDomainsByContact(transaction, userId)).has(id)) {
    throw new ProblemError(
      409,
      'contact_in_use',
      "Give this contact's names another owner before you delete it.",
    );
  }
  await transaction.deleteFrom('contacts').where('id', '=', id).execute();
  const [firstContact] = await listContacts(transaction, userId);
  if (firstContact?.isDefault === false)
    await setDefaultContact(transaction, userId, firstContact.id);
}
