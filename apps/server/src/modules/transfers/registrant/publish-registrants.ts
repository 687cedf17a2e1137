import { toDisplayName } from '@domain-manager/core/names/display-name';
import { uniq } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { BACKGROUND_CALL } from '../../../interfaces/registry';
import { listContacts, type ContactProfile } from '../../contacts/read-contacts';
import { enqueueRegistrantUpdates } from '../../contacts/tasks';
import type { Domain } from '../../domains/domain';
import type { DomainTransition } from '../../domains/domain-transitions';
import { lockDomains } from '../../domains/read-domains';
import { isTransientFailure } from '../../domains/registry-results';
import { updateDomains } from '../../domains/update-domains';
import {
  createNotifications,
  type NotificationEvent,
} from '../../notifications/create-notifications';
import { transferSettings } from '../settings';

/** Gives each domain without a contact its holder's default one, if the holder has any. */
async function assignContacts(
  context: Context,
  transaction: Transaction,
  domains: Domain[],
): Promise<{ domain: Domain; contact: ContactProfile | undefined }[]> {
  const contactsByUserId = new Map<string, ContactProfile[]>();
  for (const userId of uniq(domains.map((domain) => domain.userId))) {
    contactsByUserId.set(userId, await listContacts(transaction, userId));
  }
  const assignments = domains.map((domain) => ({
    domain,
    contact: contactsByUserId
      .get(domain.userId)
      ?.find(({ id, isDefault }) => (domain.contactId ? id === domain.contactId : isDefault)),
  }));
  await updateDomains(
    context,
    transaction,
    assignments.flatMap(({ domain, contact }) =>
      contact && !domain.contactId ? { id: domain.id, contactId: contact.id } : [],
    ),
  );
  return assignments;
}

/** A transition hook: replaces the previous holder's contact on names that changed account. */
export async function replaceRegistrants(
  context: Context,
  transaction: Transaction,
  transitions: DomainTransition[],
): Promise<void> {
  const successors = transitions.flatMap(({ successor }) => successor ?? []);
  await assignContacts(context, transaction, successors);
  await enqueueRegistrantUpdates(
    transaction,
    successors.map(({ id }) => id),
  );
}

function createFailureEvent({ userId, name }: Domain, reason: string): NotificationEvent {
  return {
    userId,
    category: 'transfers',
    title: `We couldn't update the owner details of ${toDisplayName(name)}`,
    body: `${reason}\nThe registry still has the earlier details. Correct the contact to try again.`,
    link: '/contacts',
    domainName: name,
    digest: { title: "We couldn't update the owner details of {count} names", link: '/contacts' },
  };
}

/** Sends each domain's current contact to the registry. */
export async function publishRegistrants(
  context: Context,
  { domainIds }: { domainIds: string[] },
): Promise<void> {
  const assignments = await context.database.runAsSystem(async (transaction) => {
    const domains = await lockDomains(transaction, domainIds);
    return assignContacts(
      context,
      transaction,
      domains.filter(({ status }) => ['active', 'leased', 'expired'].includes(status)),
    );
  });
  const { OPERATOR_CONTACT } = context.getSettings(transferSettings);
  const attempts = await Promise.all(
    assignments.map(async ({ domain, contact = OPERATOR_CONTACT }) => ({
      domain,
      result: await context.registry.updateContacts(
        domain.name,
        { registrant: contact, privacy: domain.privacy },
        BACKGROUND_CALL,
      ),
    })),
  );

  const unansweredCount = attempts.filter(({ result }) => isTransientFailure(result)).length;
  if (unansweredCount > 0) {
    throw new Error(
      `updateContacts got no answer for ${unansweredCount} of ${attempts.length} domains`,
    );
  }
  await context.database.runAsSystem((transaction) =>
    createNotifications(
      context,
      transaction,
      attempts.flatMap(({ domain, result }) =>
        result.ok ? [] : createFailureEvent(domain, result.error.message),
      ),
    ),
  );
}
