import { randomUUID } from 'node:crypto';
import type { ItemRateLimit } from '@domain-manager/core/bulk/estimate-duration';
import { groupBy, memoize } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../infrastructure/context';
import {
  getDomainAction,
  parseActionParams,
  type DomainAction,
} from '../domains/changes/domain-action';
import {
  planChanges,
  requiresRecentAuthentication,
  type DomainPlan,
} from '../domains/changes/plan-changes';
import { createPreviewScope } from '../domains/changes/preview-scope';
import { findReservations } from '../domains/reservations';
import { createItemColumns, type Plan, type PlanItem } from './plan';
import { resolveSelection, type Selection } from '../domains/resolve-selection';

const MAX_TEXT_LENGTH = 300;
/** Bounds the storage that one user's previews can take. */
const MAX_STORED_PLAN_COUNT = 100;

function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return `${text.slice(0, MAX_TEXT_LENGTH).replace(/\p{Surrogate}$/u, '')}…`;
}

function createPlanItem(action: DomainAction, plan: DomainPlan): PlanItem {
  const { id: domainId, name } = plan.domain;
  if (plan.outcome === 'unchanged') return { name };
  if (plan.outcome === 'refused') return { name, reason: plan.message };
  return {
    name,
    domainId,
    before: truncateText(action.describeValue(plan.before)),
    after: truncateText(action.describeValue(plan.after)),
    warning: plan.warning,
    usage: plan.cutsOff,
    isUsageUnknown: plan.isUsageUnknown || undefined,
  };
}

/** Scales each provider's limits by its share of the changes. */
function getItemRateLimits(
  context: Context,
  action: DomainAction,
  plans: DomainPlan[],
  state: unknown,
): ItemRateLimit[] {
  const getCapabilities = memoize((tld: string) => context.registry.getCapabilities(tld));
  const changes = plans.filter((plan) => plan.outcome === 'change');
  const calls = changes
    .filter((change) => action.createRegistryCall?.(change, state))
    .map(({ domain }) => getCapabilities(domain.tld));
  return Object.values(groupBy(calls, ({ provider }) => provider ?? '')).flatMap((providerCalls) =>
    (providerCalls[0]?.rateLimits ?? []).map(({ commandCount, intervalSeconds }) => ({
      itemCount: (commandCount * changes.length) / providerCalls.length,
      intervalSeconds,
    })),
  );
}

/** Freezes a selection and previews the action on it. No domain changes. */
export function createPlan(
  context: Context,
  request: FastifyRequest,
  body: { selection: Selection; action: string; params: unknown },
): Promise<Plan> {
  const { userId } = request;
  const action = getDomainAction(context, body.action);
  const params = parseActionParams(action, body.params);

  return context.database.runAsUser(userId, async (transaction) => {
    const { domains, reasonByEntry } = await resolveSelection(transaction, userId, body.selection);
    domains.sort((left, right) => (left.name < right.name ? -1 : 1));
    const reservations = action.ignoresReservations
      ? undefined
      : await findReservations(transaction, { userId });
    const { plans, state } = await planChanges(
      createPreviewScope(context, transaction, request),
      action,
      params,
      domains.map((domain) => ({ domain, reservation: reservations?.get(domain.id) })),
    );

    const plan: Plan = {
      id: randomUUID(),
      action: action.name,
      params,
      requiresRecentAuthentication: requiresRecentAuthentication(plans),
      includesAllInUse: false,
      rateLimits: getItemRateLimits(context, action, plans, state),
      items: [
        ...plans.map((item) => createPlanItem(action, item)),
        ...[...reasonByEntry].map(([entry, reason]) => ({ name: truncateText(entry), reason })),
      ],
    };
    const olderPlanIds = transaction
      .selectFrom('bulkPlans')
      .select('id')
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc')
      .offset(MAX_STORED_PLAN_COUNT - 1);
    await transaction
      .deleteFrom('bulkPlans')
      .where('userId', '=', userId)
      .where('id', 'in', olderPlanIds)
      .execute();
    await transaction
      .insertInto('bulkPlans')
      .values({
        ...plan,
        userId,
        createdAt: context.clock.now(),
        params: JSON.stringify(params),
        rateLimits: JSON.stringify(plan.rateLimits),
        ...createItemColumns(plan),
      })
      .execute();
    return plan;
  });
}
