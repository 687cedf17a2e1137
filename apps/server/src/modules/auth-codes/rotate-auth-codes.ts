import { chunk } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { defineTask } from '../../infrastructure/queue/tasks';
import { BACKGROUND_CALL } from '../../interfaces/registry';
import type { DomainTransition } from '../domains/domain-transitions';
import { findDomains } from '../domains/read-domains';
import { deleteAuthCodes } from './auth-code-store';
import { BATCH_SIZE } from './process-export';
import { requestAuthCodes } from './request-auth-codes';

const RETRY_DELAY_MS = 30_000;

export const rotateAuthCodesTask = defineTask<{ domainIds: string[] }>('rotate-auth-codes');

/** Deletes a previous holder's codes, and invalidates them when the name stays with us. */
export async function handleDomainDepartures(
  _context: Context,
  transaction: Transaction,
  transitions: DomainTransition[],
): Promise<void> {
  await deleteAuthCodes(
    transaction,
    transitions.flatMap(({ domain, hasLeft }) => (hasLeft ? domain : [])),
  );
  const successorIds = transitions.flatMap(({ successor }) => successor?.id ?? []);
  await rotateAuthCodesTask.enqueueMany(
    transaction,
    chunk(successorIds, BATCH_SIZE).map((domainIds) => ({ payload: { domainIds } })),
  );
}

export async function rotateAuthCodes(
  context: Context,
  { domainIds }: { domainIds: string[] },
): Promise<void> {
  const { database, registry } = context;
  const domains = await database.runAsSystem((transaction) => findDomains(transaction, domainIds));
  const rotatableDomains = domains.filter(
    ({ leftAt, registrar, tld }) =>
      !leftAt && registrar === null && registry.getCapabilities(tld).supportsAuthCodeRegeneration,
  );
  const failureById = await requestAuthCodes(
    context,
    rotatableDomains,
    'regenerate',
    BACKGROUND_CALL,
  );

  const retryIds: string[] = [];
  for (const [domainId, { isTransient, code }] of failureById) {
    if (isTransient) retryIds.push(domainId);
    else context.reportError(new Error(`Auth code rotation failed with "${code}"`), { domainId });
  }
  if (retryIds.length === 0) return;
  await database.runAsSystem((transaction) =>
    rotateAuthCodesTask.enqueue(transaction, { domainIds: retryIds }, { delayMs: RETRY_DELAY_MS }),
  );
}
