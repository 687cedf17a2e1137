import type { DnsRecord } from '@domain-manager/core/dns/dns-record';
import {
  applyZoneChange,
  isEmptyChange,
  type ZoneChange,
} from '@domain-manager/core/dns/plan-zone-change';
import { pick } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { CallOptions, Registry, RegistryCall } from '../../interfaces/registry';
import type { Domain } from '../domains/domain';
import type { Refusal } from '../domains/restrictions';
import type { ZoneWrite } from './write-zones';

/** Returns the record types of the provider that hosts the zone; undefined when none hosts it. */
export function getHostedRecordTypes(
  context: Context,
  domain: Domain,
): readonly string[] | undefined {
  if (domain.registrar !== null || domain.status === 'transfer_in') return undefined;
  const { hostedDns } = context.registry.getCapabilities(domain.tld);
  const isHosted =
    hostedDns &&
    domain.nameservers.some((hostname) => hostname.endsWith(hostedDns.nameserverSuffix));
  return isHosted ? hostedDns.recordTypes : undefined;
}

export function getHostedZoneRefusal(
  context: Context,
  domain: Domain,
  change: ZoneChange,
): Refusal | undefined {
  const recordTypes = getHostedRecordTypes(context, domain);
  const record = recordTypes && change.added.find(({ type }) => !recordTypes.includes(type));
  return (
    record && {
      code: 'unsupported',
      message: `This domain's nameservers do not support ${record.type} records.`,
    }
  );
}

export function selectHostedRecords(
  records: readonly DnsRecord[],
  recordTypes: readonly string[],
): DnsRecord[] {
  return records
    .filter(({ type }) => recordTypes.includes(type))
    .map((record) => pick(record, ['type', 'host', 'value', 'ttl', 'priority']));
}

/**
 * Returns the call that sends the changed zone to its provider, if one hosts it. The call replaces
 * the whole zone, and the pipeline's reservation keeps concurrent changes from losing an update.
 */
export function createUpsertCall(
  context: Context,
  { domain, zone, change }: ZoneWrite,
): ((registry: Registry, options: CallOptions) => RegistryCall) | undefined {
  const recordTypes = !isEmptyChange(change) && getHostedRecordTypes(context, domain);
  if (!recordTypes) return undefined;
  return (registry, options) =>
    registry.upsertDns(
      domain.name,
      selectHostedRecords(applyZoneChange(zone, change), recordTypes),
      options,
    );
}
