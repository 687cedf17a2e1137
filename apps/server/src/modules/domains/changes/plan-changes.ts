import {
  CURRENT_DOMAIN_STATUSES,
  DOMAIN_STATUSES,
} from '@domain-manager/core/domains/domain-status';
import type { Context } from '../../../infrastructure/context';
import type { Domain } from '../domain';
import type { Reservation } from '../reservations';
import { getStatusRestriction, type Refusal } from '../restrictions';
import type { ChangeTarget } from './change-request';
import type { ChangePlan, ChangeScope, DomainAction } from './domain-action';
import { usageDetectors } from './usage-detector';

export interface PlanInput extends Omit<ChangeTarget, 'domainId'> {
  domain: Domain;
  reservation?: Reservation;
}

export type DomainPlan = ChangePlan & {
  domain: Domain;
  /** True if only a look-up in public DNS can tell whether the change cuts the domain off. */
  isUsageUnknown?: boolean;
};

export const TRANSFER_REFUSAL: Refusal = {
  code: 'domain_reserved',
  message: 'A transfer of this name is in progress.',
};

/** These reservations can last for days, so a change is refused instead of waiting. */
const RESERVATION_REFUSALS: Partial<Record<Reservation['kind'], Refusal>> = {
  sale: { code: 'domain_reserved', message: 'A sale of this name is in progress.' },
  transfer: TRANSFER_REFUSAL,
};

export function getActionRestriction(
  context: Context,
  action: DomainAction,
  { domain, reservation }: PlanInput,
): Refusal | undefined {
  const isIgnored =
    action.ignoresReservations || (action.ignoresTransfers && reservation?.kind === 'transfer');
  return (
    getStatusRestriction(
      domain,
      action.allowsPastRecords ? DOMAIN_STATUSES : CURRENT_DOMAIN_STATUSES,
    ) ??
    action.getRestriction?.(domain, context) ??
    (reservation && !isIgnored ? RESERVATION_REFUSALS[reservation.kind] : undefined)
  );
}

/** Plans each input, in order, and writes nothing. `cutsOff` is set only where it is not allowed. */
export async function planChanges(
  scope: ChangeScope,
  action: DomainAction,
  params: unknown,
  inputs: readonly PlanInput[],
): Promise<{ plans: DomainPlan[]; state: unknown }> {
  const restrictions = inputs.map((input) => getActionRestriction(scope.context, action, input));
  const domains = inputs.filter((_, index) => !restrictions[index]).map(({ domain }) => domain);
  const revertedChanges = inputs.flatMap(({ revertedChange }) => revertedChange ?? []);
  const state =
    domains.length > 0
      ? await action.loadState?.(scope, domains, params, revertedChanges)
      : undefined;

  const protectedPlans: Extract<DomainPlan, { outcome: 'change' }>[] = [];
  const plans = inputs.map(({ domain, revertedChange, allowsCutOff }, index): DomainPlan => {
    const restriction = restrictions[index];
    if (restriction) return { domain, outcome: 'refused', ...restriction };
    const plan = {
      domain,
      ...(revertedChange
        ? action.planRevert(domain, revertedChange, state)
        : action.planChange(domain, params, state)),
    };
    if (plan.outcome !== 'change') return plan;
    if (allowsCutOff) return { ...plan, cutsOff: undefined };
    if (action.cutsOffDomainsInUse) protectedPlans.push(plan);
    return plan;
  });

  const [detector] = scope.context.getExtensions(usageDetectors);
  if (detector && protectedPlans.length > 0) {
    const usage = await detector.findUsage(
      scope,
      protectedPlans.map(({ domain }) => domain),
    );
    for (const plan of protectedPlans) {
      plan.cutsOff ??= usage.detailById.get(plan.domain.id);
      plan.isUsageUnknown = !plan.cutsOff && usage.unknownIds.has(plan.domain.id);
    }
  }
  return { plans, state };
}

export function requiresRecentAuthentication(plans: readonly ChangePlan[]): boolean {
  return plans.some((plan) => plan.outcome === 'change' && plan.requiresRecentAuthentication);
}
