import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { calculateLifetimeCost } from '@domain-manager/core/reports/domain-cost';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { formatAmounts } from '@/features/insights/format-figures';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { formatUtcDay } from '@/ui/format-date';
import { KeyValueRow } from '@/ui/key-value-row';
import { Section } from '@/ui/section';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { CostsSheet, type DomainCosts } from './costs-sheet';

export function CostsSection({ row }: { row: Pick<DomainRow, 'name' | 'registrar'> }): ReactNode {
  const { name } = row;
  const [isEditing, setIsEditing] = useState(false);
  const query = useQuery({
    queryKey: ['domains', 'costs', name],
    queryFn: ({ signal }) =>
      api.get('/v1/domains/{name}/costs', { params: { path: { name } }, signal }),
    meta: { refetchOn: ['orders'] },
  });
  return (
    <Section
      title="Costs"
      gap={0}
      action={
        <Button
          variant="link"
          label="Edit costs"
          requiresNetwork
          disabled={!query.data}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<Skeleton rowCount={2} />}
        offlineState="Costs load when you are connected again."
      >
        {(costs) => <CostRows costs={costs} />}
      </QueryBoundary>
      {isEditing && query.data && (
        <CostsSheet
          name={name}
          costs={query.data}
          isExternal={row.registrar !== null}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}

function CostRows({ costs }: { costs: DomainCosts }): ReactNode {
  const { acquisitionPriceMinor, acquisitionCurrency, acquiredOn } = costs;
  const renewals = calculateLifetimeCost({ ...costs, acquisitionPriceMinor: null });
  return (
    <>
      <KeyValueRow
        label="Purchase"
        value={
          acquisitionPriceMinor === null
            ? 'Not entered'
            : formatMoney(acquisitionPriceMinor, acquisitionCurrency ?? DEFAULT_CURRENCY)
        }
      >
        {acquiredOn !== null && <Text color="secondary">{formatUtcDay(acquiredOn)}</Text>}
      </KeyValueRow>
      <KeyValueRow label="Renewals paid" value={formatAmounts(renewals) || 'None yet'} />
      {costs.lifetimeCost.length > 0 && (
        <KeyValueRow label="Lifetime cost" value={formatAmounts(costs.lifetimeCost)} />
      )}
    </>
  );
}
