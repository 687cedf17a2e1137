import { MAX_BULK_DOMAIN_COUNT } from '@domain-manager/core/bulk/bulk-limit';
import { nameSchema } from '@domain-manager/core/names/name-schema';
import {
  RENEWAL_SUGGESTION_LABELS,
  type RenewalDecision,
} from '@domain-manager/core/reports/suggest-renewal';
import { intersection, isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import { hideFromPlanner } from '../../../infrastructure/database/hide-from-planner';
import { setAutoRenewAction } from '../../domains/actions/set-auto-renew';
import { CHANGED_SINCE, type DomainAction } from '../../domains/changes/domain-action';
import type { Domain } from '../../domains/domain';
import { writeDomainFields } from '../../domains/write-domain-fields';

const namesSchema = z.array(nameSchema).max(MAX_BULK_DOMAIN_COUNT).default([]);
const paramsSchema = z
  .strictObject({
    renewNames: namesSchema,
    dropNames: namesSchema,
    decision: z.enum(['renew', 'drop']).optional().describe('For names in neither list'),
  })
  .refine(
    ({ renewNames, dropNames }) => intersection(renewNames, dropNames).length === 0,
    'renewNames and dropNames must have no name in common.',
  );

interface Value {
  decision: RenewalDecision | null;
  autoRenew: boolean;
  /** The expiry that the decision is about. A renewal changes it, which prevents an undo. */
  expiresAt: string | null;
}

interface State {
  requestedByName: Map<string, RenewalDecision>;
  storedByDomainId: Map<string, RenewalDecision>;
}

function getCurrentValue({ id, autoRenew, expiresAt }: Domain, state: State): Value {
  return {
    decision: state.storedByDomainId.get(id) ?? null,
    autoRenew,
    expiresAt: expiresAt?.toISOString() ?? null,
  };
}

/** Records a decision and, for a name that is registered here, sets auto-renew to match. */
export const decideRenewalAction: DomainAction<z.output<typeof paramsSchema>, Value, State> = {
  name: 'decide_renewal',
  title: 'Renew or drop',
  paramsSchema,
  apiTokenScope: 'domains',
  ignoresReservations: true,
  getRestriction: (domain, context) =>
    domain.registrar === null ? setAutoRenewAction.getRestriction?.(domain, context) : undefined,

  async loadState({ transaction, userId }, domains, { renewNames, dropNames }) {
    const { rows } = await sql<{ id: string; decision: RenewalDecision }>`
      SELECT id, decision FROM renewal_decisions AS decided
      JOIN domains ON id = domain_id AND domains.expires_at = decided.expires_at
      WHERE decided.user_id = ${hideFromPlanner(userId)}
      AND domain_id = ANY(${domains.map(({ id }) => id)}::uuid[])
    `.execute(transaction);
    const requestedByName = new Map<string, RenewalDecision>();
    for (const name of renewNames) requestedByName.set(name, 'renew');
    for (const name of dropNames) requestedByName.set(name, 'drop');
    return {
      requestedByName,
      storedByDomainId: new Map(rows.map(({ id, decision }) => [id, decision])),
    };
  },

  planChange(domain, params, state) {
    const decision = state.requestedByName.get(domain.name) ?? params.decision;
    if (!decision) return { outcome: 'unchanged' };
    if (!domain.expiresAt) {
      return {
        outcome: 'refused',
        code: 'expiry_unknown',
        message: "This name's expiry date isn't known yet.",
      };
    }
    const before = getCurrentValue(domain, state);
    const autoRenew = domain.registrar === null ? decision === 'renew' : domain.autoRenew;
    const after = { ...before, decision, autoRenew };
    if (isEqual(before, after)) return { outcome: 'unchanged' };
    const instruction = decision === 'renew' ? 'Renew it' : 'Turn off its auto-renew';
    const warning =
      domain.registrar === null ? undefined : `${instruction} yourself at ${domain.registrar}`;
    return { outcome: 'change', before, after, warning };
  },

  planRevert: (domain, { before, after }, state) =>
    isEqual(getCurrentValue(domain, state), after)
      ? { outcome: 'change', before: after, after: before }
      : CHANGED_SINCE,

  async applyChanges(scope, changes) {
    const { transaction, userId } = scope;
    const records = changes.map(({ domain, after }) => ({ id: domain.id, ...after }));
    await sql`
      DELETE FROM renewal_decisions
      WHERE user_id = ${hideFromPlanner(userId)}
      AND domain_id = ANY(${records.map(({ id }) => id)}::uuid[])
    `.execute(transaction);
    await sql`
      INSERT INTO renewal_decisions (user_id, domain_id, expires_at, decision)
      SELECT ${userId}, id, "expiresAt", decision
      FROM jsonb_to_recordset(${JSON.stringify(records)}) AS source(id uuid, "expiresAt" timestamptz, decision text)
      WHERE decision IS NOT NULL
    `.execute(transaction);
    await writeDomainFields(
      scope,
      records.map(({ id, autoRenew }) => ({ id, autoRenew })),
    );
  },

  describeValue: ({ decision, autoRenew }) =>
    decision
      ? `${RENEWAL_SUGGESTION_LABELS[decision]}, auto-renew ${autoRenew ? 'on' : 'off'}`
      : 'Undecided',
};
