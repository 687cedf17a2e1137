import type { Context } from '../../infrastructure/context';
import type { CallOptions } from '../../interfaces/registry';
import type { Domain } from '../domains/domain';
import { isTransientFailure } from '../domains/registry-results';
import type { Refusal } from '../domains/restrictions';
import { finishCodeRequests, readAuthCodes, startCodeRequests } from './auth-code-store';

export type AuthCodeOperation = 'reveal' | 'regenerate';

interface RequestFailure extends Refusal {
  isTransient: boolean;
}

export const REQUEST_IN_FLIGHT: RequestFailure = {
  code: 'operation_pending',
  message: 'A new code is being created for this name. Try again in a moment.',
  isTransient: true,
};

/**
 * Stores a code from the registry for each domain, and returns the failures by domain id.
 * `reveal` skips the domains that have a stored code.
 */
export async function requestAuthCodes(
  context: Context,
  domains: readonly Domain[],
  operation: AuthCodeOperation,
  options?: CallOptions,
): Promise<Map<string, RequestFailure>> {
  const { database, registry } = context;
  const { candidates, startedIds } = await database.runAsSystem(async (transaction) => {
    const storedCodes = await readAuthCodes(
      context,
      transaction,
      operation === 'reveal' ? domains : [],
    );
    const candidates = domains.filter(({ id }) => !storedCodes.has(id));
    return { candidates, startedIds: await startCodeRequests(context, transaction, candidates) };
  });

  const codeById = new Map<string, string>();
  const failureById = new Map<string, RequestFailure>();
  await Promise.all(
    candidates.map(async ({ id, name }) => {
      if (!startedIds.has(id)) return failureById.set(id, REQUEST_IN_FLIGHT);
      const result = await (operation === 'reveal'
        ? registry.getAuthCode(name, options)
        : registry.regenerateAuthCode(name, options));
      if (result.ok) return codeById.set(id, result.authCode);
      const { code, message } = result.error;
      return failureById.set(id, {
        code: `registry_${code}`,
        message,
        isTransient: isTransientFailure(result),
      });
    }),
  );

  const startedDomains = candidates.filter(({ id }) => startedIds.has(id));
  await database.runAsSystem((transaction) =>
    finishCodeRequests(context, transaction, startedDomains, codeById),
  );
  return failureById;
}
