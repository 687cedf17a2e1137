import { contactSchema } from '@domain-manager/core/contacts/contact-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, createSinglePage } from '../../infrastructure/http/pagination';
import { emptyResponses, idParamsSchema } from '../../infrastructure/http/route-schemas';
import { requireRecentAuthentication } from '../accounts/guards';
import { countDomainsByContact, listContacts } from './read-contacts';
import { createContact, deleteContact, setDefaultContact, updateContact } from './write-contacts';

const tags = ['Contacts'];
const params = idParamsSchema;
const contactProfileSchema = z.object({
  id: z.uuid(),
  isDefault: z.boolean(),
  ...contactSchema.shape,
});

export function registerContactRoutes(api: Api, context: Context): void {
  const { runAsUser } = context.database;

  api.get(
    '/v1/contacts',
    {
      schema: {
        summary: 'List contacts, the default first',
        tags,
        response: {
          200: createPageSchema(contactProfileSchema.extend({ domainCount: z.number() })),
        },
      },
    },
    ({ userId }) =>
      runAsUser(userId, async (transaction) => {
        const domainCounts = await countDomainsByContact(transaction, userId);
        const items = (await listContacts(transaction, userId)).map((contact) => ({
          ...contact,
          domainCount: domainCounts.get(contact.id) ?? 0,
        }));
        return createSinglePage(items);
      }),
  );

  api.post(
    '/v1/contacts',
    {
      schema: {
        summary: 'Create a contact',
        tags,
        body: contactSchema,
        response: { 200: contactProfileSchema },
      },
    },
    ({ userId, body }) =>
      runAsUser(userId, (transaction) => createContact(context, transaction, userId, body)),
  );

  api.put(
    '/v1/contacts/:id',
    {
      schema: {
        summary: 'Edit a contact, which changes the registrant of its domains',
        tags,
        params,
        body: contactSchema,
        response: { 200: contactProfileSchema },
      },
    },
    (request) => {
      requireRecentAuthentication(request);
      const { userId, body } = request;
      return runAsUser(userId, (transaction) =>
        updateContact(transaction, userId, request.params.id, body),
      );
    },
  );

  api.post(
    '/v1/contacts/:id/default',
    {
      schema: {
        summary: 'Make a contact the registrant of new names',
        tags,
        params,
        response: { 200: contactProfileSchema },
      },
    },
    ({ userId, params: { id } }) =>
      runAsUser(userId, (transaction) => setDefaultContact(transaction, userId, id)),
  );

  api.delete(
    '/v1/contacts/:id',
    {
      schema: {
        summary: 'Delete a contact that no domain uses',
        tags,
        params,
        response: emptyResponses,
      },
    },
    async ({ userId, params: { id } }, reply) => {
      await runAsUser(userId, (transaction) => deleteContact(transaction, userId, id));
      return reply.status(204).send();
    },
  );
}
