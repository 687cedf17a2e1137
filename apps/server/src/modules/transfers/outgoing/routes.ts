import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { requireRecentAuthentication } from '../../accounts/guards';
import { approveTransfer, rejectTransfer } from './answer-transfer';

const tags = ['Transfers'];
const params = z.object({ id: z.uuid() });

export function registerTransferOutRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/transfers/:id/approve',
    { schema: { summary: 'Approve a transfer out', tags, params } },
    async (request, reply) => {
      requireRecentAuthentication(request);
      await approveTransfer(context, request.userId, request.params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/transfers/:id/reject',
    { schema: { summary: 'Reject a transfer out', tags, params } },
    async (request, reply) => {
      await rejectTransfer(context, request.userId, request.params.id);
      return reply.code(204).send();
    },
  );
}
