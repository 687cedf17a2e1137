import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useCsvExport } from '@/features/exports/use-csv-export';
import { PagedList } from '@/query/paged-list';
import { ErrorBanner } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatDate } from '@/ui/format-date';
import { Menu } from '@/ui/menu';
import { Screen } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { AmountRow } from './amount-row';
import { BalanceSummary } from './balance-summary';
import { describePayoutDate } from './describe-payout-date';
import {
  useBalanceQuery,
  usePayoutOnboarding,
  usePayoutsQuery,
  useSalesQuery,
} from './sale-queries';
import { PayoutStatusBadge, SaleStatusBadge } from './status-badges';

const tabs = [
  { value: 'sales', label: 'Sales' },
  { value: 'payouts', label: 'Payouts' },
] as const;

export function SalesScreen(): ReactNode {
  const [tab, setTab] = useState<(typeof tabs)[number]['value']>('sales');
  const balanceQuery = useBalanceQuery();
  const salesQuery = useSalesQuery();
  const payoutsQuery = usePayoutsQuery();
  const updatePayoutDetails = usePayoutOnboarding();
  const exportSales = useCsvExport('sales.csv', (options) =>
    api.get('/v1/exports/sales.csv', options),
  );
  const exportPayments = useCsvExport('sale-payments.csv', (options) =>
    api.get('/v1/exports/sale-payments.csv', options),
  );
  const balance = balanceQuery.data;
  const hasListError = (tab === 'sales' ? salesQuery : payoutsQuery).isError;

  return (
    <Screen
      title="Sales and payouts"
      backHref="/account"
      scroll={false}
      actions={
        <Menu
          label="More actions"
          items={[
            {
              label: 'Export sales as CSV',
              icon: Download,
              requiresNetwork: true,
              disabled: !salesQuery.data?.totalCount,
              onPress: () => exportSales.mutate(),
            },
            {
              label: 'Export payments as CSV',
              icon: Download,
              requiresNetwork: true,
              disabled: !salesQuery.data?.totalCount,
              onPress: () => exportPayments.mutate(),
            },
            {
              label: 'Update payout details',
              icon: Landmark,
              requiresNetwork: true,
              disabled: balance?.payoutAccountStatus !== 'enabled',
              onPress: () => updatePayoutDetails.mutate({}),
            },
          ]}
        />
      }
    >
      {!hasListError && <ErrorBanner inset query={balanceQuery} />}
      {balance && <BalanceSummary balance={balance} />}
      <Tabs tabs={tabs} value={tab} onChange={setTab} />
      {tab === 'sales' && (
        <PagedList
          query={salesQuery}
          renderItem={(sale) => (
            <AmountRow
              name={sale.name}
              subtitle={formatDate(sale.createdAt)}
              amount={formatAskingPrice(sale.priceMinor, sale.currency)}
              detail={<SaleStatusBadge sale={sale} />}
              href={`/sales/${sale.id}`}
            />
          )}
          emptyState={
            <EmptyState
              icon={Banknote}
              title="No sales yet"
              message="When a buyer pays for one of your names, the sale appears here."
            >
              <Button
                variant="primary"
                label="Sell a name"
                onPress={() => router.dismissTo('/sell')}
              />
            </EmptyState>
          }
        />
      )}
      {tab === 'payouts' && (
        <PagedList
          query={payoutsQuery}
          renderItem={(payout) => (
            <AmountRow
              name={payout.name}
              subtitle={describePayoutDate(payout)}
              amount={formatMoney(payout.amountMinor, payout.currency)}
              detail={<PayoutStatusBadge status={payout.status} />}
              href={`/sales/${payout.saleId}`}
            />
          )}
          emptyState={
            <EmptyState
              icon={Banknote}
              title="No payouts yet"
              message={
                balance &&
                `We pay you ${formatCount(balance.payoutDelayDays, 'day')} after each sale.`
              }
            />
          }
        />
      )}
    </Screen>
  );
}
