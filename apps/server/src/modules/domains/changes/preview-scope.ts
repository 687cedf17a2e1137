import type { FastifyRequest } from 'fastify';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { getChangeActor } from './authorize-changes';
import type { ChangeScope } from './domain-action';

export function createPreviewScope(
  context: Context,
  transaction: Transaction,
  request: FastifyRequest,
): ChangeScope {
  return {
    context,
    transaction,
    userId: request.userId,
    actor: getChangeActor(request),
    jobId: null,
  };
}
