import { isPastStatus } from '@domain-manager/core/domains/domain-status';
import type { Context } from '../../infrastructure/context';
import { BACKGROUND_CALL, type RegistryResult } from '../../interfaces/registry';
import type { ChangeScope } from '../domains/changes/domain-action';
import type { Domain } from '../domains/domain';
import { findDomains, lockDomains } from '../domains/read-domains';
import { isTransientFailure } from '../domains/registry-results';
import { findReservations } from '../domains/reservations';
import { refreshDsRecords } from './ds-records';
import { getHostedRecordTypes, selectHostedRecords } from './hosted-zones';
import { readZones, type StoredZone } from './read-zones';
import { publishZoneTask, type DomainPayload } from './tasks';

async function findCurrentDomain(context: Context, domainId: string): Promise<Domain | undefined> {
  const domains = await context.database.runAsSystem((transaction) =>
    findDomains(transaction, [domainId]),
  );
  return domains.find(({ status }) => !isPastStatus(status));
}

/** Throws, so that the task is retried, when the same call can succeed later. */
function checkResult(context: Context, domain: Domain, result: RegistryResult): void {
  if (result.ok) return;
  const error = new Error(`Registry call for ${domain.name} failed with ${result.error.code}`);
  if (isTransientFailure(result)) throw error;
  context.reportError(error, { module: 'dns' });
}

export function enqueueZonePublications(
  { context, transaction }: Pick<ChangeScope, 'context' | 'transaction'>,
  domains: readonly Domain[],
): Promise<void> {
  return publishZoneTask.enqueueMany(
    transaction,
    domains
      .filter((domain) => getHostedRecordTypes(context, domain))
      .map(({ id }) => ({ payload: { domainId: id }, queueName: 'publish-zones' })),
  );
}

/** Throws while the pipeline has reserved the domain: the provider may then be ahead of us. */
function readSettledZone(
  context: Context,
  domainId: string,
): Promise<{ domain: Domain; zone: StoredZone } | undefined> {
  return context.database.runAsSystem(async (transaction) => {
    const [domain] = await lockDomains(transaction, [domainId]);
    if (!domain || isPastStatus(domain.status)) return undefined;
    if ((await findReservations(transaction, [domainId])).get(domainId)?.kind === 'change') {
      throw new Error(`A change to domain ${domainId} is in progress`);
    }
    return { domain, zone: (await readZones(transaction, [domain]))(domain) };
  });
}

export async function publishZone(context: Context, { domainId }: DomainPayload): Promise<void> {
  let publishedSerial: number | undefined;
  for (;;) {
    const current = await readSettledZone(context, domainId);
    const recordTypes = current && getHostedRecordTypes(context, current.domain);
    if (!recordTypes || current.domain.dnsSerial === publishedSerial) return;
    const { domain, zone } = current;
    const records = selectHostedRecords(zone.records, recordTypes);
    checkResult(
      context,
      domain,
      await context.registry.upsertDns(domain.name, records, BACKGROUND_CALL),
    );
    publishedSerial = domain.dnsSerial;
  }
}

export async function importDsRecords(
  context: Context,
  { domainId }: DomainPayload,
): Promise<void> {
  const domain = await findCurrentDomain(context, domainId);
  if (!domain || !context.registry.getCapabilities(domain.tld).supportsDsRecords) return;
  checkResult(context, domain, await refreshDsRecords(context, domain, BACKGROUND_CALL));
}

export async function clearDsRecords(context: Context, { domainId }: DomainPayload): Promise<void> {
  const domain = await findCurrentDomain(context, domainId);
  if (!domain) return;
  checkResult(
    context,
    domain,
    await context.registry.setDsRecords(domain.name, [], BACKGROUND_CALL),
  );
}
