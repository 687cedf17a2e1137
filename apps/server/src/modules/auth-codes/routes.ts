import { proofSchema } from '@domain-manager/core/accounts/proof-schema';
import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { csvResponses } from '../../infrastructure/http/csv-response';
import { idParamsSchema } from '../../infrastructure/http/route-schemas';
import { getSessionActor } from '../accounts/guards';
import { getDomain } from '../domains/read-domains';
import { selectionSchema } from '../domains/resolve-selection';
import { findAuthCodeRefusals } from './auth-code-access';
import { createAuthCodeExport } from './create-export';
import { discloseAuthCode } from './disclose-auth-code';
import { formatExportCsv, getExportProgress } from './read-export';
import type { AuthCodeOperation } from './request-auth-codes';

const tags = ['Auth codes'];
const operationSchema = z.enum(['reveal', 'regenerate']);
const exportParamsSchema = idParamsSchema;
/** A recovery code starts a transfer hold, during which no code is disclosed. */
const authCodeProofSchema = proofSchema.omit({ recoveryCode: true, secondRecoveryCode: true });
const SELECTION_BODY_LIMIT = 4 * 2 ** 20;

export function registerAuthCodeRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/domains/:name/auth-code/restrictions',
    {
      schema: {
        summary: 'Get why the auth code cannot be revealed or regenerated now',
        tags,
        params: nameParamsSchema,
        response: {
          200: z.object({ reveal: z.string().nullable(), regenerate: z.string().nullable() }),
        },
      },
    },
    ({ userId, params }) =>
      context.database.runAsUser(userId, async (transaction) => {
        const domain = await getDomain(transaction, userId, params.name);
        async function findReason(operation: AuthCodeOperation): Promise<string | null> {
          const refusalById = await findAuthCodeRefusals(context, transaction, [domain], operation);
          return refusalById.get(domain.id)?.message ?? null;
        }
        return { reveal: await findReason('reveal'), regenerate: await findReason('regenerate') };
      }),
  );

  for (const operation of operationSchema.options) {
    api.post(
      `/v1/domains/:name/auth-code/${operation}`,
      {
        schema: {
          summary: operation === 'reveal' ? 'Reveal the auth code' : 'Replace the auth code',
          tags,
          params: nameParamsSchema,
          body: authCodeProofSchema,
          response: { 200: z.object({ authCode: z.string() }) },
        },
      },
      async (request) => ({
        authCode: await discloseAuthCode(context, getSessionActor(request), {
          name: request.params.name,
          operation,
          proof: request.body,
        }),
      }),
    );
  }

  api.post(
    '/v1/auth-code-exports',
    {
      bodyLimit: SELECTION_BODY_LIMIT,
      schema: {
        summary: "Start to reveal or regenerate a selection's auth codes",
        tags,
        body: authCodeProofSchema.extend({
          selection: selectionSchema,
          operation: operationSchema,
        }),
        response: { 200: exportParamsSchema.extend({ downloadToken: z.string() }) },
      },
    },
    (request) => createAuthCodeExport(context, getSessionActor(request), request.body),
  );

  api.get(
    '/v1/auth-code-exports/:id',
    {
      schema: {
        summary: "Get an export's progress",
        tags,
        params: exportParamsSchema,
        response: {
          200: z.object({
            totalCount: z.number(),
            processedCount: z.number(),
            failedCount: z.number(),
          }),
        },
      },
    },
    ({ userId, params }) => getExportProgress(context, { userId, id: params.id }),
  );

  api.post(
    '/v1/auth-code-exports/:id/download',
    {
      schema: {
        summary: 'Download a finished export as CSV',
        tags,
        response: csvResponses,
        params: exportParamsSchema,
        body: z.object({ downloadToken: z.string().max(256) }),
      },
    },
    async ({ userId, params, body }, reply) => {
      const csv = await formatExportCsv(context, { userId, id: params.id }, body.downloadToken);
      return reply.type('text/csv; charset=utf-8').send(csv);
    },
  );
}
