import { CURRENCIES, type Currency } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { CASH_FLOW_LABELS } from '@domain-manager/core/reports/cash-flow-kind';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router, useLocalSearchParams } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { PagedList } from '@/query/paged-list';
import { usePagedQuery } from '@/query/use-paged-query';
import { DomainName } from '@/ui/domain-name';
import { EmptyState } from '@/ui/empty-state';
import { formatDate, formatUtcDay } from '@/ui/format-date';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TrailingColumn } from '@/ui/trailing-column';
import { formatAmounts, formatProfit, getProfitColor } from './format-figures';

interface Period {
  year: number;
  quarter?: number;
  currency?: Currency;
  portfolioId?: string;
  soldOnly?: string;
}

function usePeriod(): { period: Period; label: string } {
  const { year, quarter, currency, portfolioId, soldOnly } =
    useLocalSearchParams<Partial<Record<keyof Period, string>>>();
  const period = {
    year: Number(year) || new Date().getUTCFullYear(),
    quarter: Number(quarter) || undefined,
    currency: CURRENCIES.find((code) => code === currency),
    portfolioId,
    soldOnly,
  };
  return { period, label: `${period.quarter ? `Q${period.quarter} ` : ''}${period.year}` };
}

export function ExpensesScreen(): ReactNode {
  const { period, label } = usePeriod();
  const query = usePagedQuery({
    queryKey: ['insights', 'expenses', period],
    fetchPage: (cursor, signal) =>
      api.get('/v1/insights/expenses', { params: { query: { ...period, cursor } }, signal }),
    meta: { refetchOn: ['domains', 'orders', 'sales'] },
  });
  return (
    <Screen
      title={`Spend in ${label}`}
      subtitle={query.data && formatCount(query.data.totalCount, 'payment')}
      backHref="/insights"
      scroll={false}
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={Receipt}
            title={`You spent nothing in ${label}`}
            message="Orders appear here, and so do the costs that you enter on a name."
          />
        }
        renderItem={(expense) => (
          <ListRow
            bordered
            title={<DomainName name={expense.name} />}
            subtitle={`${CASH_FLOW_LABELS[expense.kind]} · ${formatUtcDay(expense.paidAt)}`}
            trailing={<Text>{formatMoney(expense.amountMinor, expense.currency)}</Text>}
          />
        )}
      />
    </Screen>
  );
}

export function SaleProfitsScreen(): ReactNode {
  const { period, label } = usePeriod();
  const query = usePagedQuery({
    queryKey: ['insights', 'sales', period],
    fetchPage: (cursor, signal) =>
      api.get('/v1/insights/sales', { params: { query: { ...period, cursor } }, signal }),
    meta: { refetchOn: ['sales'] },
  });
  return (
    <Screen
      title={`${period.soldOnly ? 'Sold' : 'Sales'} in ${label}`}
      subtitle={query.data && formatCount(query.data.totalCount, 'name')}
      backHref="/insights"
      scroll={false}
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={Banknote}
            title={`No sales in ${label}`}
            message="Each name that you sell appears here with its profit."
          />
        }
        renderItem={({ profitMinor, currency, ...sale }) => (
          <ListRow
            bordered
            title={<DomainName name={sale.name} />}
            subtitle={`${sale.isLease ? 'Leased' : 'Sold'} ${formatDate(sale.soldAt)} · Cost ${formatAmounts(sale.lifetimeCost) || 'unknown'}`}
            trailing={
              <TrailingColumn>
                <Text>{formatMoney(sale.receivedMinor, currency)}</Text>
                {sale.isReversed && (
                  <Text variant="caption" color="secondary">
                    {sale.receivedMinor < 0 ? 'Paid back' : 'Later paid back'}
                  </Text>
                )}
                {profitMinor !== null && (
                  <Text variant="caption" color={getProfitColor(profitMinor)}>
                    {formatProfit(profitMinor, currency)} {sale.isLease ? 'to date' : 'profit'}
                  </Text>
                )}
              </TrailingColumn>
            }
            onPress={() => router.push(`/sales/${sale.id}`)}
          />
        )}
      />
    </Screen>
  );
}
