import { nameParamsSchema as params } from '@domain-manager/core/names/name-schema';
import { costChangesSchema } from '@domain-manager/core/reports/cost-schema';
import { calculateLifetimeCost } from '@domain-manager/core/reports/domain-cost';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { changeDomain } from '../domains/changes/change-domain';
import { COST_COMPONENT_COLUMNS } from '../domains/domain-costs';
import { getDomain } from '../domains/read-domains';
import { setCostsAction } from './actions/set-costs';
import { domainCostsSchema, type DomainCosts } from './report-schemas';

const schema = { tags: ['Insights'], params, response: { 200: domainCostsSchema } };

function readDomainCosts(context: Context, userId: string, name: string): Promise<DomainCosts> {
  return context.database.runAsUser(userId, async (transaction) => {
    const { id } = await getDomain(transaction, userId, name);
    const relation = sql<Omit<DomainCosts, 'lifetimeCost'>>`(
      SELECT ${COST_COMPONENT_COLUMNS}, renewal_price_minor,
        to_char(acquired_at AT TIME ZONE 'UTC', 'YYYY-MM-DD') AS acquired_on
      FROM domains WHERE id = ${id})`;
    const costs = await transaction
      .selectFrom(relation.as('costs'))
      .selectAll()
      .executeTakeFirstOrThrow();
    return { ...costs, lifetimeCost: calculateLifetimeCost(costs) };
  });
}

export function registerCostRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/domains/:name/costs',
    {
      config: { apiScopes: ['read'] },
      schema: { ...schema, summary: 'Get what a domain has cost' },
    },
    ({ userId, params: { name } }) => readDomainCosts(context, userId, name),
  );

  api.patch(
    '/v1/domains/:name/costs',
    {
      config: { apiScopes: ['domains'] },
      schema: { ...schema, summary: "Edit a domain's costs", body: costChangesSchema },
    },
    async (request) => {
      const { name } = request.params;
      await changeDomain(context, request, name, { action: setCostsAction, params: request.body });
      return readDomainCosts(context, request.userId, name);
    },
  );
}
