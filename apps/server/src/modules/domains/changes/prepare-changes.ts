import { ProblemError } from '../../../infrastructure/http/problem';
import { lockDomains } from '../read-domains';
import { findReservations } from '../reservations';
import type { Refusal } from '../restrictions';
import type { ChangeRequest, ChangeResult, ChangeTarget } from './change-request';
import type { ChangeScope, DomainAction, DomainChange } from './domain-action';
import { planChanges, type DomainPlan, type PlanInput } from './plan-changes';

export interface PreparedChanges {
  changes: (DomainChange & { isUsageUnknown?: boolean })[];
  /** The results of the targets that need no further work. */
  results: ChangeResult[];
  /** The domains that an earlier attempt of this request reserved. */
  resumedIds: Set<string>;
  state?: unknown;
}

export const NOT_OWNED_REFUSAL: Refusal = {
  code: 'not_found',
  message: "This name isn't in your account.",
};

export function createInUseRefusal(detail: string): Refusal {
  return { code: 'domain_in_use', message: `This name is in use: ${detail}.` };
}

/** Returns why `plan` cannot run as part of `request`, if it cannot. */
export function getPlanRefusal(plan: DomainPlan, request: ChangeRequest): Refusal | undefined {
  if (plan.outcome === 'refused') return { code: plan.code, message: plan.message };
  if (plan.outcome === 'unchanged') return undefined;
  if (plan.requiresRecentAuthentication && !request.isRecentlyAuthenticated) {
    return { code: 'reauthentication_required', message: "Confirm it's you, then try again." };
  }
  return plan.cutsOff ? createInUseRefusal(plan.cutsOff) : undefined;
}

/** Locks the targets, rechecks owner, status and reservations, and plans against current values. */
export async function prepareChanges(
  scope: ChangeScope,
  action: DomainAction,
  request: ChangeRequest,
  targets: readonly ChangeTarget[],
): Promise<PreparedChanges> {
  const domainIds = targets.map(({ domainId }) => domainId);
  const [domains, reservations] = await Promise.all([
    lockDomains(scope.transaction, domainIds),
    action.ignoresReservations ? undefined : findReservations(scope.transaction, domainIds),
  ]);
  const domainById = new Map(domains.map((domain) => [domain.id, domain]));

  const prepared: PreparedChanges = { changes: [], results: [], resumedIds: new Set() };
  const inputs: PlanInput[] = [];
  for (const { domainId, allowsCutOff, revertedChange } of targets) {
    const domain = domainById.get(domainId);
    const reservation = reservations?.get(domainId);
    const isResumed = reservation?.ownerKey === request.ownerKey;
    if (isResumed) prepared.resumedIds.add(domainId);
    if (domain?.userId !== request.userId) {
      prepared.results.push({ domainId, outcome: 'refused', ...NOT_OWNED_REFUSAL });
    } else if (!isResumed && (reservation?.kind === 'change' || reservation?.kind === 'renewal')) {
      prepared.results.push({ domainId, outcome: 'busy' });
    } else {
      inputs.push({ domain, reservation, allowsCutOff, revertedChange });
    }
  }

  const { plans, state } = await planChanges(scope, action, request.params, inputs).catch(
    (error: unknown) => {
      if (!(error instanceof ProblemError)) throw error;
      const refusal = { outcome: 'refused', code: error.code, message: error.detail } as const;
      return { plans: inputs.map(({ domain }) => ({ domain, ...refusal })), state: undefined };
    },
  );
  for (const plan of plans) {
    const domainId = plan.domain.id;
    const refusal = getPlanRefusal(plan, request);
    if (refusal) prepared.results.push({ domainId, outcome: 'refused', ...refusal });
    else if (plan.outcome === 'change') prepared.changes.push(plan);
    else prepared.results.push({ domainId, outcome: 'unchanged' });
  }
  return { ...prepared, state };
}
