import { randomUUID } from 'node:crypto';
import type { Context } from '@domain-manager/server/infrastructure/context';
import {
  getDomainAction,
  parseActionParams,
} from '@domain-manager/server/modules/domains/changes/domain-action';
import { runChanges } from '@domain-manager/server/modules/domains/changes/run-changes';
import { asyncNoop } from 'es-toolkit';

/** Runs an action as the user, in one batch and without a job. Throws if any domain refuses it. */
export async function applyDomainAction(
  context: Context,
  userId: string,
  domains: readonly { id: string }[],
  actionName: string,
  input: unknown,
): Promise<void> {
  const params = parseActionParams(getDomainAction(context, actionName), input);
  const results = await runChanges(
    context,
    {
      userId,
      actionName,
      params,
      actor: 'user',
      isRecentlyAuthenticated: true,
      jobId: null,
      ownerKey: `seed:${randomUUID()}`,
    },
    domains.map(({ id }) => ({ domainId: id, allowsCutOff: true })),
    { attemptCount: 1, recordResults: asyncNoop },
  );
  const refusal = results.find((result) => result.outcome === 'refused');
  if (refusal)
    throw new Error(`${actionName} refused domain ${refusal.domainId}: ${refusal.message}`);
}
