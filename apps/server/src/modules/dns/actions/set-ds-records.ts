import { z } from 'zod';
import type { DsRecord } from '../../../interfaces/registry';
import type { Context } from '../../../infrastructure/context';
import { createValuePlanner } from '../../domains/actions/create-value-planner';
import type { DomainAction } from '../../domains/changes/domain-action';
import type { Domain } from '../../domains/domain';
import { usesOurNameservers } from '../../domains/our-nameservers';
import { getRegistrarRestriction, type Refusal } from '../../domains/restrictions';
import { areDsRecordsEqual, readDsRecords, writeDsRecords } from '../ds-records';

interface DsState {
  context: Context;
  recordsById: Map<string, DsRecord[]>;
}

export function getDsRestriction(domain: Domain, context: Context): Refusal | undefined {
  const restriction = getRegistrarRestriction(domain);
  if (restriction || context.registry.getCapabilities(domain.tld).supportsDsRecords)
    return restriction;
  return { code: 'unsupported', message: 'DNSSEC is not available for this extension.' };
}

/** Our nameservers do not sign zones, so a DS record would make validation fail. */
export function getSigningRestriction(domain: Domain, context: Context): Refusal | undefined {
  if (!usesOurNameservers(context, domain)) return undefined;
  return {
    code: 'zone_unsigned',
    message: 'DNSSEC needs the nameservers of a DNS provider that signs your records.',
  };
}

export const setDsRecordsAction: DomainAction<{ records: DsRecord[] }, DsRecord[], DsState> = {
  name: 'set_ds_records',
  title: 'DS records',
  // A digest covers the domain's name, so a bulk job can only remove records.
  paramsSchema: z.object({
    records: z.array(z.never('A bulk update can only remove DS records.')),
  }),
  apiTokenScope: 'nameservers',
  getRestriction: getDsRestriction,
  loadState: async (scope, domains) => ({
    context: scope.context,
    recordsById: await readDsRecords(scope, domains),
  }),
  ...createValuePlanner<{ records: DsRecord[] }, DsRecord[], DsState>({
    getCurrentValue: (domain, { recordsById }) => recordsById.get(domain.id) ?? [],
    getRequestedValue: (params) => params.records,
    areEqual: areDsRecordsEqual,
    checkChange(change, domain, { context }) {
      const refusal =
        change.after.length >= change.before.length && getSigningRestriction(domain, context);
      return refusal
        ? { outcome: 'refused', ...refusal }
        : { ...change, requiresRecentAuthentication: true };
    },
  }),
  createRegistryCall:
    ({ domain, after }) =>
    (registry, options) =>
      registry.setDsRecords(domain.name, after, options),
  applyChanges: ({ context, transaction }, changes) =>
    writeDsRecords(
      context,
      transaction,
      changes.map(({ domain, after }) => ({ domain, records: after })),
    ),
  describeValue: (records) => records.map(({ keyTag }) => `Key tag ${keyTag}`).join(', ') || 'None',
};
