import { formatContactName } from '@domain-manager/core/contacts/format-contact-name';
import { registrantChoiceSchema } from '@domain-manager/core/contacts/registrant-choice-schema';
import { RENEWABLE_DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { createNotFoundError } from '../../../infrastructure/http/problem';
import { listContacts, type ContactProfile } from '../../contacts/read-contacts';
import { createValuePlanner } from '../../domains/actions/create-value-planner';
import type { DomainAction } from '../../domains/changes/domain-action';
import { getOwnershipRestriction, getRegistrarRestriction } from '../../domains/restrictions';
import { writeDomainFields } from '../../domains/write-domain-fields';
import { createNotifications } from '../../notifications/create-notifications';

interface Params {
  contactId: string;
}

/** The name is stored too, so that the history outlives the contact. */
type Registrant = { id: string; name: string } | null;

type ContactsById = Map<string | null, ContactProfile>;

function toRegistrant(contact: ContactProfile | undefined): Registrant {
  return contact ? { id: contact.id, name: formatContactName(contact) } : null;
}

export const setRegistrantAction: DomainAction<Params, Registrant, ContactsById> = {
  name: 'set_registrant',
  title: 'Registered owner',
  paramsSchema: registrantChoiceSchema,
  getRestriction: (domain) =>
    getRegistrarRestriction(domain, RENEWABLE_DOMAIN_STATUSES) ?? getOwnershipRestriction(domain),
  async loadState({ transaction, userId }, _domains, { contactId }) {
    const contacts = await listContacts(transaction, userId);
    if (!contacts.some(({ id }) => id === contactId)) throw createNotFoundError('contact');
    return new Map(contacts.map((contact) => [contact.id, contact]));
  },
  ...createValuePlanner<Params, Registrant, ContactsById>({
    getCurrentValue: (domain, contacts) => toRegistrant(contacts.get(domain.contactId)),
    getRequestedValue: (params, contacts) => toRegistrant(contacts.get(params.contactId)),
    areEqual: (left, right) => left?.id === right?.id,
    checkChange: (change, _domain, contacts) =>
      change.after && contacts.has(change.after.id)
        ? { ...change, requiresRecentAuthentication: true }
        : {
            outcome: 'refused',
            code: 'contact_missing',
            message: 'The earlier contact no longer exists.',
          },
  }),
  createRegistryCall({ domain, after }, contacts) {
    const registrant = contacts.get(after?.id ?? null);
    return (
      registrant &&
      ((registry, options) =>
        registry.updateContacts(domain.name, { registrant, privacy: domain.privacy }, options))
    );
  },
  async applyChanges(scope, changes) {
    await writeDomainFields(
      scope,
      changes.map(({ domain, after }) => ({ id: domain.id, contactId: after?.id })),
    );
    await createNotifications(
      scope.context,
      scope.transaction,
      changes.map(({ domain: { name }, after }) => ({
        userId: scope.userId,
        category: 'security',
        title: `The registered owner of ${toDisplayName(name)} changed`,
        body: `It is now ${after?.name}. If this wasn't you, change it back and change your password.`,
        link: `/domains/${name}`,
        domainName: name,
        digest: { title: 'The registered owner of {count} names changed', link: '/contacts' },
      })),
    );
  },
  describeValue: (registrant) => registrant?.name ?? 'Not set',
};
