import { pick } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { authorizeChanges } from '../domains/changes/authorize-changes';
import type { ChangeTarget } from '../domains/changes/change-request';
import { getDomainAction } from '../domains/changes/domain-action';
import { insertJob } from './insert-job';
import type { JobKey } from './job';
import { CATEGORY_PREDICATES, getPlan } from './plan';

export async function confirmPlan(
  context: Context,
  transaction: Transaction,
  request: FastifyRequest,
  planId: string,
): Promise<JobKey> {
  const plan = await getPlan(transaction, request.userId, planId);
  const action = getDomainAction(context, plan.action);
  const targets = plan.items
    .filter(CATEGORY_PREDICATES.change)
    .flatMap(({ domainId, included }): ChangeTarget[] =>
      domainId ? [{ domainId, allowsCutOff: plan.includesAllInUse || included }] : [],
    );
  const fields = {
    ...authorizeChanges(request, action, plan.requiresRecentAuthentication),
    ...pick(plan, ['action', 'params', 'rateLimits']),
    kind: 'update',
    sourceId: plan.id,
    isInverse: false,
    totalCount: targets.length,
  } as const;
  return insertJob(context, transaction, fields, targets);
}
