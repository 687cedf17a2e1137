import { describeRecords } from '@domain-manager/core/dns/describe-records';
import type { ZoneRecord } from '@domain-manager/core/dns/dns-record';
import { DEFAULT_FORWARDING_TYPE, type Forwarding } from '@domain-manager/core/dns/forwarding';
import { forwardingParamsSchema } from '@domain-manager/core/dns/forwarding-schema';
import { planZoneRevert, type ZonePlan } from '@domain-manager/core/dns/plan-zone-change';
import { createWebRecords, planManagedRecords } from '@domain-manager/core/dns/web-records';
import { compact, isEqual } from 'es-toolkit';
import type { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import {
  CHANGED_SINCE,
  type ChangePlan,
  type DomainAction,
  type DomainChange,
} from '../../domains/changes/domain-action';
import type { Domain } from '../../domains/domain';
import { usesOurNameservers } from '../../domains/our-nameservers';
import {
  getForwarding,
  getForwardingChain,
  readForwardingGraph,
  type ForwardingGraph,
} from '../forwarding';
import { createUpsertCall } from '../hosted-zones';
import { readZones, type ZoneLookup } from '../read-zones';
import { dnsSettings } from '../settings';
import { writeZones, type ZoneWrite } from '../write-zones';
import { convertZonePlan, getZoneRestriction } from './create-record-action';

interface ForwardingValue {
  forwarding: Forwarding | null;
  /** The records that exist only on this side of the change. */
  records: ZoneRecord[];
}

interface ForwardingState {
  context: Context;
  getZone: ZoneLookup;
  /** The names that the requested URL leads through. */
  chainNames: Set<string>;
  /** `planRevert` adds each forward that it restores, since several can form a loop together. */
  graph: ForwardingGraph;
}

function createPlan(
  context: Context,
  domain: Domain,
  forwarding: Forwarding | null,
  zonePlan: ZonePlan,
): ChangePlan<ForwardingValue> {
  const current = getForwarding(domain);
  const plan = convertZonePlan(context, domain, zonePlan);
  if (plan.outcome === 'refused') return plan;
  if (plan.outcome === 'unchanged' && isEqual(current, forwarding)) return plan;

  const recordChange = plan.outcome === 'change' ? plan : undefined;
  const endsForwarding = forwarding === null && usesOurNameservers(context, domain);
  return {
    outcome: 'change',
    before: { forwarding: current, records: recordChange?.before ?? [] },
    after: { forwarding, records: recordChange?.after ?? [] },
    cutsOff: endsForwarding ? 'Forwarding' : recordChange?.cutsOff,
  };
}

function createWrite(
  { domain, before, after }: DomainChange<ForwardingValue>,
  state: ForwardingState,
): ZoneWrite {
  return {
    domain,
    zone: state.getZone(domain),
    change: { removed: before.records, added: after.records },
    domainFields: {
      forwardingUrl: after.forwarding?.url ?? null,
      forwardingType: after.forwarding?.type ?? null,
      forwardingKeepsPath: after.forwarding?.keepsPath ?? false,
    },
  };
}

export const setForwardingAction: DomainAction<
  z.output<typeof forwardingParamsSchema>,
  ForwardingValue,
  ForwardingState
> = {
  name: 'set_forwarding',
  title: 'Forwarding',
  paramsSchema: forwardingParamsSchema,
  apiTokenScope: 'dns',
  ignoresTransfers: true,
  getRestriction: getZoneRestriction,
  async loadState({ context, transaction }, domains, { forwardingUrl }, revertedChanges) {
    const restoredUrls = revertedChanges.map(({ before }) => before.forwarding?.url);
    const graph = await readForwardingGraph(transaction, compact([forwardingUrl, ...restoredUrls]));
    return {
      context,
      getZone: await readZones(transaction, domains),
      chainNames: forwardingUrl ? getForwardingChain(graph, forwardingUrl) : new Set(),
      graph,
    };
  },
  planChange(domain, params, { context, getZone, chainNames }) {
    const { forwardingUrl: url = domain.forwardingUrl } = params;
    if (chainNames.has(domain.name)) {
      const message = 'That address leads back to this name, which would make a loop.';
      return { outcome: 'refused', code: 'validation_failed', message };
    }
    if (params.forwardingUrl === undefined && url === null && params.forwardingType) {
      return {
        outcome: 'refused',
        code: 'validation_failed',
        message: 'Enter the address to forward to.',
      };
    }
    const type = params.forwardingType ?? domain.forwardingType ?? DEFAULT_FORWARDING_TYPE;
    const keepsPath = params.forwardingKeepsPath ?? domain.forwardingKeepsPath;
    const records = url
      ? createWebRecords(context.getSettings(dnsSettings).WEB_ADDRESSES, 'forwarding')
      : [];
    const zonePlan = planManagedRecords(getZone(domain), 'forwarding', records);
    return createPlan(context, domain, url ? { url, type, keepsPath } : null, zonePlan);
  },
  planRevert(domain, { before, after }, { context, getZone, graph }) {
    const change =
      isEqual(getForwarding(domain), after.forwarding) &&
      planZoneRevert(getZone(domain), { removed: before.records, added: after.records });
    if (!change) return CHANGED_SINCE;
    const url = before.forwarding?.url ?? null;
    if (url && getForwardingChain(graph, url).has(domain.name)) {
      const message = 'Skipped: its earlier address now leads back to it, which would make a loop.';
      return { outcome: 'refused', code: 'validation_failed', message };
    }
    graph.set(domain.name, url);
    return createPlan(context, domain, before.forwarding, { ok: true, ...change });
  },
  createRegistryCall: (change, state) =>
    createUpsertCall(state.context, createWrite(change, state)),
  applyChanges: (scope, changes, state) =>
    writeZones(
      scope,
      changes.map((change) => createWrite(change, state)),
    ),
  describeValue({ forwarding, records }) {
    if (!forwarding) return records.length > 0 ? describeRecords(records) : 'Off';
    return `${forwarding.url} (${forwarding.type}${forwarding.keepsPath ? ', keeps path' : ''})`;
  },
};
