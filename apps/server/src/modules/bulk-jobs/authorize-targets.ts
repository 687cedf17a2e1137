import type { FastifyRequest } from 'fastify';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { authorizeChanges, type ChangeAuthorization } from '../domains/changes/authorize-changes';
import type { ChangeTarget } from '../domains/changes/change-request';
import { getDomainAction } from '../domains/changes/domain-action';
import { planChanges, requiresRecentAuthentication } from '../domains/changes/plan-changes';
import { createPreviewScope } from '../domains/changes/preview-scope';
import { findDomains } from '../domains/read-domains';
import type { Job } from './job';

/** Authorizes a retry or an undo by what it would do now: undoing a lock is an unlock. */
export async function authorizeTargets(
  context: Context,
  transaction: Transaction,
  request: FastifyRequest,
  source: Job,
  targets: ChangeTarget[],
): Promise<ChangeAuthorization> {
  const action = getDomainAction(context, source.action);
  const authorization = authorizeChanges(request, action, false);
  if (authorization.isRecentlyAuthenticated) return authorization;

  const targetById = new Map(targets.map((target) => [target.domainId, target]));
  const domains = await findDomains(transaction, [...targetById.keys()]);
  const { plans } = await planChanges(
    createPreviewScope(context, transaction, request),
    action,
    source.params,
    domains.map((domain) => ({ ...targetById.get(domain.id), domain, allowsCutOff: true })),
  );
  const isProtected = requiresRecentAuthentication(plans);
  return authorizeChanges(request, action, isProtected);
}
