import { describeRecords, describeRecordsInUse } from '@domain-manager/core/dns/describe-records';
import type { ZoneRecord } from '@domain-manager/core/dns/dns-record';
import {
  isEmptyChange,
  planZoneRevert,
  type ZonePlan,
} from '@domain-manager/core/dns/plan-zone-change';
import { RENEWABLE_DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import type { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import {
  CHANGED_SINCE,
  type ChangePlan,
  type ChangeScope,
  type DomainAction,
  type DomainChange,
} from '../../domains/changes/domain-action';
import type { Domain } from '../../domains/domain';
import { usesOurNameservers } from '../../domains/our-nameservers';
import { getRegistrarRestriction, type Refusal } from '../../domains/restrictions';
import { createUpsertCall, getHostedZoneRefusal } from '../hosted-zones';
import { readZones, type StoredZone, type ZoneLookup } from '../read-zones';
import { writeZones, type ZoneWrite } from '../write-zones';

interface RecordActionDefinition<Params> {
  name: string;
  paramsSchema: z.ZodType<Params>;
  /** Runs once per batch and returns the function that plans each zone. */
  createPlanner(params: Params, scope: ChangeScope): ZonePlanner | Promise<ZonePlanner>;
}

type ZonePlanner = (zone: StoredZone) => ZonePlan;

interface RecordActionState {
  context: Context;
  getZone: ZoneLookup;
  planZone: ZonePlanner;
}

/** A zone can be prepared while its name is transferred in, and is served once the name arrives. */
export function getZoneRestriction(domain: Domain): Refusal | undefined {
  if (domain.status === 'transfer_in') return undefined;
  return getRegistrarRestriction(domain, RENEWABLE_DOMAIN_STATUSES);
}

/** Converts a zone plan to the pipeline's: `before` holds the removed records, `after` the added. */
export function convertZonePlan(
  context: Context,
  domain: Domain,
  plan: ZonePlan,
): ChangePlan<ZoneRecord[]> {
  if (!plan.ok) return { outcome: 'refused', code: plan.code, message: plan.message };
  if (isEmptyChange(plan)) return { outcome: 'unchanged' };
  const refusal = getHostedZoneRefusal(context, domain, plan);
  if (refusal) return { outcome: 'refused', ...refusal };

  const recordsInUse = describeRecordsInUse(plan.removed);
  return {
    outcome: 'change',
    before: plan.removed.map(({ type, host, value, ttl, priority, managedBy }) => ({
      type,
      host,
      value,
      ttl,
      priority,
      managedBy,
    })),
    after: plan.added,
    cutsOff: recordsInUse && usesOurNameservers(context, domain) ? recordsInUse : undefined,
  };
}

function createWrite(
  { domain, before, after }: DomainChange<ZoneRecord[]>,
  state: RecordActionState,
): ZoneWrite {
  return { domain, zone: state.getZone(domain), change: { removed: before, added: after } };
}

export function createRecordAction<Params>({
  name,
  paramsSchema,
  createPlanner,
}: RecordActionDefinition<Params>): DomainAction<Params, ZoneRecord[], RecordActionState> {
  return {
    name,
    title: 'DNS records',
    paramsSchema,
    apiTokenScope: 'dns',
    ignoresTransfers: true,
    getRestriction: getZoneRestriction,
    loadState: async (scope, domains, params) => ({
      context: scope.context,
      getZone: await readZones(scope.transaction, domains),
      planZone: await createPlanner(params, scope),
    }),
    planChange: (domain, _params, { context, getZone, planZone }) =>
      convertZonePlan(context, domain, planZone(getZone(domain))),
    planRevert(domain, { before, after }, { context, getZone }) {
      const change = planZoneRevert(getZone(domain), { removed: before, added: after });
      return change ? convertZonePlan(context, domain, { ok: true, ...change }) : CHANGED_SINCE;
    },
    createRegistryCall: (change, state) =>
      createUpsertCall(state.context, createWrite(change, state)),
    applyChanges: (scope, changes, state) =>
      writeZones(
        scope,
        changes.map((change) => createWrite(change, state)),
      ),
    describeValue: describeRecords,
  };
}
