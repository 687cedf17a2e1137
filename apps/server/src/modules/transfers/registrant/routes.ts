import { registrantChoiceSchema } from '@domain-manager/core/contacts/registrant-choice-schema';
import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { changeDomain } from '../../domains/changes/change-domain';
import { setRegistrantAction } from './set-registrant';

export function registerRegistrantRoutes(api: Api, context: Context): void {
  api.put(
    '/v1/domains/:name/registrant',
    {
      schema: {
        summary: "Change a domain's registrant",
        tags: ['Contacts'],
        params: nameParamsSchema,
        body: registrantChoiceSchema,
        response: { 200: z.object({ outcome: z.enum(['changed', 'unchanged', 'pending']) }) },
      },
    },
    (request) =>
      changeDomain(context, request, request.params.name, {
        action: setRegistrantAction,
        params: request.body,
      }),
  );
}
