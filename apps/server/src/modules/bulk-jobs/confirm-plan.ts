import { pick } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { authorizeChanges } from '../domains/changes/authorize-changes';
import { getDomainAction } from '../domains/changes/domain-action';
import { insertJob } from './insert-job';
import type { JobKey } from './job';
import { createExpiredPlanError, selectPlan } from './plan';

export async function confirmPlan(
  context: Context,
  transaction: Transaction,
  request: FastifyRequest,
  planId: string,
): Promise<JobKey> {
  const plan = await selectPlan(transaction, request.userId, planId)
    .select('changeCount')
    .forShare()
    .executeTakeFirstOrThrow(createExpiredPlanError);
  const action = getDomainAction(context, plan.action);
  const fields = {
    ...authorizeChanges(request, action, plan.requiresRecentAuthentication),
    ...pick(plan, ['action', 'params', 'rateLimits']),
    kind: 'update',
    sourceId: plan.id,
    isInverse: false,
    totalCount: plan.changeCount,
  } as const;
  return insertJob(
    context,
    transaction,
    fields,
    sql`(SELECT batches FROM bulk_plans WHERE user_id = ${request.userId} AND id = ${plan.id})`,
  );
}
