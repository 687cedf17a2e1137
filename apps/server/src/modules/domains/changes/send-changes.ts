import type { Context } from '../../../infrastructure/context';
import type { CallOptions } from '../../../interfaces/registry';
import { isTransientFailure } from '../registry-results';
import type { Refusal } from '../restrictions';
import type { DomainAction, DomainChange } from './domain-action';
import { createInUseRefusal, type PreparedChanges } from './prepare-changes';
import { usageDetectors } from './usage-detector';

export const TIMEOUT_REFUSAL: Refusal = {
  code: 'registry_timeout',
  message: "The registry didn't answer.",
};

/**
 * Makes the look-ups and registry calls of reserved changes, outside any transaction.
 * Returns the refusals by domain id; TIMEOUT_REFUSAL stands for an unknown outcome.
 */
export async function sendChanges(
  context: Context,
  action: DomainAction,
  { changes, resumedIds, state }: PreparedChanges,
  options: CallOptions,
): Promise<Map<string, Refusal>> {
  const { registry } = context;
  const refusalById = new Map<string, Refusal>();

  const [detector] = context.getExtensions(usageDetectors);
  const uncheckedDomains = changes
    .filter(({ domain, isUsageUnknown }) => isUsageUnknown && !resumedIds.has(domain.id))
    .map(({ domain }) => domain);
  if (detector && uncheckedDomains.length > 0) {
    for (const [domainId, detail] of await detector.lookUpUsage(context, uncheckedDomains)) {
      refusalById.set(domainId, createInUseRefusal(detail));
    }
  }

  async function sendChange(change: DomainChange): Promise<Refusal | undefined> {
    const isResumed = resumedIds.has(change.domain.id);
    if (isResumed && action.isAppliedAtRegistry) {
      const info = await registry.getDomainInfo(change.domain.name, options);
      if (isTransientFailure(info)) return TIMEOUT_REFUSAL;
      if (info.ok && action.isAppliedAtRegistry(change, info.domain)) return undefined;
    }
    const result = await action.createRegistryCall?.(change, state)?.(registry, options);
    if (!result || result.ok) return undefined;
    const isOutcomeUnknown = isResumed
      ? isTransientFailure(result)
      : result.error.code === 'timeout';
    if (isOutcomeUnknown) return TIMEOUT_REFUSAL;
    return { code: `registry_${result.error.code}`, message: result.error.message };
  }

  await Promise.all(
    changes
      .filter(({ domain }) => !refusalById.has(domain.id))
      .map(async (change) => {
        const refusal = await sendChange(change);
        if (refusal) refusalById.set(change.domain.id, refusal);
      }),
  );
  return refusalById;
}
