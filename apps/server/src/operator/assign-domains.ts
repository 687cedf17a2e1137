import { pick } from 'es-toolkit';
import { ConfigurationError } from '../infrastructure/configuration';
import type { Context } from '../infrastructure/context';
import { BACKGROUND_CALL, type DomainInfo } from '../interfaces/registry';
import { importDsRecordsTask } from '../modules/dns/tasks';
import { insertDomains } from '../modules/domains/insert-domains';
import { revokeSupersededProofs } from '../modules/external-domains/proofs/revoke-proofs';
import { findHeldDomainIds, findUserId, parseName } from './find-records';

/** Lists the providers' names that no account holds, or undefined if no provider can list names. */
export async function findUnassignedNames({
  registry,
  database,
}: Context): Promise<string[] | undefined> {
  const result = await registry.listDomains();
  if (result.error?.code === 'unsupported') return undefined;
  if (!result.ok) throw new ConfigurationError(result.error.message);
  const names = result.domains.map(({ name }) => name);
  const heldIds = await database.runAsSystem((transaction) =>
    findHeldDomainIds(transaction, names),
  );
  return names.filter((name) => !heldIds.has(name));
}

/** Puts active names of the provider's account into a user's account. Returns a line per failure. */
export async function assignDomains(
  context: Context,
  email: string,
  inputs: string[],
): Promise<string[]> {
  const userId = await context.database.runAsSystem((transaction) =>
    findUserId(transaction, email),
  );
  const failures: string[] = [];
  const activeDomains: DomainInfo[] = [];
  await Promise.all(
    [...new Set(inputs.map(parseName))].map(async (name) => {
      const result = await context.registry.getDomainInfo(name, BACKGROUND_CALL);
      if (!result.ok) failures.push(`${name}: ${result.error.message}`);
      else if (result.domain.phase !== 'active')
        failures.push(`${name}: the registry reports ${result.domain.phase}`);
      else activeDomains.push(result.domain);
    }),
  );

  const insertedNames = await context.database.runAsSystem(async (transaction) => {
    const domains = await insertDomains(
      context,
      transaction,
      activeDomains.map((domain) => ({
        ...pick(domain, [
          'name',
          'registeredAt',
          'expiresAt',
          'transferredAt',
          'nameservers',
          'locked',
        ]),
        userId,
        status: 'active',
      })),
    );
    await importDsRecordsTask.enqueueMany(
      transaction,
      domains.map(({ id }) => ({ payload: { domainId: id } })),
    );
    const names = domains.map(({ name }) => name);
    await revokeSupersededProofs(context, transaction, names);
    return new Set(names);
  });
  const heldDomains = activeDomains.filter(({ name }) => !insertedNames.has(name));
  return [...failures, ...heldDomains.map(({ name }) => `${name}: already in an account`)];
}
