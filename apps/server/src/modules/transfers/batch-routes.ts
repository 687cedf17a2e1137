import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { idParamsSchema } from '../../infrastructure/http/route-schemas';
import {
  batchResultSchema,
  createBatchSchema,
  runBatch,
} from '../../infrastructure/http/run-batch';
import { requireRecentAuthentication } from '../accounts/guards';
import { cancelTransfer, runCancellationHooks } from './incoming/cancel-transfer';
import { approveTransfer, rejectTransfer } from './outgoing/answer-transfer';

const OPERATIONS = { approve: approveTransfer, reject: rejectTransfer, cancel: cancelTransfer };

export function registerTransferBatchRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/transfers/batch',
    {
      schema: {
        summary: 'Approve or reject several transfers out, or cancel several transfers in',
        description: 'Cancelled transfers are also removed from the cart.',
        tags: ['Transfers'],
        body: z.object({
          action: z.enum(['approve', 'reject', 'cancel']),
          items: createBatchSchema(idParamsSchema),
        }),
        response: { 200: batchResultSchema },
      },
    },
    async (request) => {
      const { userId, body } = request;
      if (body.action === 'approve') requireRecentAuthentication(request);
      const result = await runBatch(context, request, body.items, ({ id }) =>
        OPERATIONS[body.action](context, userId, id),
      );
      if (body.action === 'cancel')
        await runCancellationHooks(context, userId, result.succeededIds);
      return result;
    },
  );
}
