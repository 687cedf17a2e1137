import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../../infrastructure/context';
import { getDomain } from '../read-domains';
import { convertRefusalToProblem } from '../refusal-problems';
import type { ResumeChangePayload } from '../tasks';
import { authorizeChanges } from './authorize-changes';
import { BUSY_REFUSAL, type ChangeResult } from './change-request';
import type { DomainAction } from './domain-action';
import { planChanges, requiresRecentAuthentication } from './plan-changes';
import { getPlanRefusal } from './prepare-changes';
import { createPreviewScope } from './preview-scope';
import { runSingleChange } from './run-single-change';

const BUSY_POLL_INTERVAL_MS = 100;
const MAX_BUSY_POLL_COUNT = 50;

export interface DomainEdit<Params = unknown, Value = unknown> {
  /** Must be registered in `domainActions`. */
  action: DomainAction<Params, Value>;
  /** The output of the action's `paramsSchema`. */
  params: Params;
  /** True refuses the edit, with `domain_in_use`, if it would cut the domain off. */
  protectInUse?: boolean;
}

type EditResult<Value = unknown> = Exclude<ChangeResult<Value>, { outcome: 'refused' | 'busy' }>;

async function runEdit(context: Context, payload: ResumeChangePayload): Promise<EditResult> {
  for (let pollCount = 0; pollCount < MAX_BUSY_POLL_COUNT; pollCount++) {
    const result = await runSingleChange(context, payload);
    if (result.outcome === 'refused') throw convertRefusalToProblem(result);
    if (result.outcome !== 'busy') return result;
    await sleep(BUSY_POLL_INTERVAL_MS);
  }
  throw convertRefusalToProblem(BUSY_REFUSAL);
}

/** Runs edits in order. All are planned first, so one that we refuse prevents the others. */
export async function applyDomainEdits(
  context: Context,
  httpRequest: FastifyRequest,
  name: string,
  edits: readonly DomainEdit[],
): Promise<EditResult[]> {
  const { userId } = httpRequest;
  const payloads = await context.database.runAsUser(userId, async (transaction) => {
    const domain = await getDomain(transaction, userId, name);
    const scope = createPreviewScope(context, transaction, httpRequest);
    const checkedPayloads: ResumeChangePayload[] = [];
    for (const { action, params, protectInUse } of edits) {
      const target = { domainId: domain.id, allowsCutOff: !protectInUse };
      const { plans } = await planChanges(scope, action, params, [{ domain, ...target }]);
      const isProtected = requiresRecentAuthentication(plans);
      const request = {
        ...authorizeChanges(httpRequest, action, isProtected),
        actionName: action.name,
        params,
        jobId: null,
        ownerKey: `edit:${randomUUID()}`,
      };
      const [refusal] = plans.map((plan) => getPlanRefusal(plan, request));
      if (refusal) throw convertRefusalToProblem(refusal);
      checkedPayloads.push({ request, target, attemptCount: 1 });
    }
    return checkedPayloads;
  });

  const results: EditResult[] = [];
  for (const payload of payloads) results.push(await runEdit(context, payload));
  return results;
}

/** Runs an action on one of the requester's domains. A refusal is thrown as a ProblemError. */
export async function changeDomain<Params, Value>(
  context: Context,
  httpRequest: FastifyRequest,
  name: string,
  edit: DomainEdit<Params, Value>,
): Promise<EditResult<Value>> {
  const [result] = await applyDomainEdits(context, httpRequest, name, [edit]);
  return result as EditResult<Value>;
}
