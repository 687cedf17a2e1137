import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { emptyResponses, idParamsSchema } from '../../../infrastructure/http/route-schemas';
import { requireRecentAuthentication } from '../../accounts/guards';
import { approveTransfer, rejectTransfer } from './answer-transfer';

const tags = ['Transfers'];
const params = idParamsSchema;

export function registerTransferOutRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/transfers/:id/approve',
    { schema: { summary: 'Approve a transfer out', tags, params, response: emptyResponses } },
    async (request, reply) => {
      requireRecentAuthentication(request);
      await approveTransfer(context, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/transfers/:id/reject',
    { schema: { summary: 'Reject a transfer out', tags, params, response: emptyResponses } },
    async (request, reply) => {
      await rejectTransfer(context, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
