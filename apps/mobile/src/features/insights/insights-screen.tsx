import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useCsvExport } from '@/features/exports/use-csv-export';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatDate } from '@/ui/format-date';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { useTheme } from '@/ui/theme';
import { BreakdownCard } from './breakdown-card';
import { findDefaultReport } from './cash-flow';
import { CollectionSelect } from './collection-select';
import { RenewalChartCard, RiskCard } from './holding-cards';
import { useInsightsQuery, type Insights, type YearReport } from './insight-queries';
import { SpendChartCard, YearsCard } from './profit-cards';
import { RenewalQueueCard } from './queue/renewal-queue-card';
import { ReportGrid } from './report-card';
import { SummaryTiles } from './summary-tiles';

/** A smaller portfolio shows the queue only while a name is about to lapse. */
const MIN_QUEUE_DOMAIN_COUNT = 20;

const getReportKey = ({ year, currency }: YearReport): string =>
  currency === DEFAULT_CURRENCY ? String(year) : `${year}, ${currency}`;

export function InsightsScreen(): ReactNode {
  const { isDesktop } = useTheme();
  const [portfolioId, setPortfolioId] = useState<string>();
  const [reportKey, setReportKey] = useState<string>();
  const query = useInsightsQuery(portfolioId);
  const exportInsights = useCsvExport('insights.csv', (options) =>
    api.get('/v1/exports/insights.csv', { ...options, params: { query: { portfolioId } } }),
  );
  const years = query.data?.years ?? [];
  const selectedReport = years.find((candidate) => getReportKey(candidate) === reportKey);
  const report = selectedReport ?? (query.data && findDefaultReport(query.data));

  const exportProps = {
    label: 'Export CSV',
    icon: Download,
    requiresNetwork: true,
    onPress: () => exportInsights.mutate(),
  };
  const filters = (
    <>
      <CollectionSelect kind="portfolios" value={portfolioId} onChange={setPortfolioId} />
      {report && years.length > 1 && (
        <Select
          variant="chip"
          label={selectedReport ? 'Year' : getReportKey(report)}
          value={selectedReport && reportKey}
          options={years.map(getReportKey).map((key) => ({ value: key, label: key }))}
          onChange={setReportKey}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Insights"
      subtitle={query.data && `As of ${formatDate(query.data.asOf)}`}
      backHref={isDesktop ? undefined : '/account'}
      width="full"
      actions={
        isDesktop ? (
          <>
            {filters}
            <Button {...exportProps} loading={exportInsights.isPending} />
          </>
        ) : (
          <IconButton {...exportProps} disabled={exportInsights.isPending} />
        )
      }
    >
      {!isDesktop && <Row wrap>{filters}</Row>}
      <QueryBoundary query={query}>
        {(insights) => <Reports insights={insights} report={report} portfolioId={portfolioId} />}
      </QueryBoundary>
    </Screen>
  );
}

interface ReportsProps {
  insights: Insights;
  report: YearReport | undefined;
  portfolioId: string | undefined;
}

function Reports({ insights, report, portfolioId }: ReportsProps): ReactNode {
  const { total, upcomingRenewals, extensions, registrars, risks, years } = insights;
  const hasSales = years.some(({ quarters }) => quarters.some(({ saleCount }) => saleCount > 0));
  const hasQueue =
    total.domainCount >= MIN_QUEUE_DOMAIN_COUNT || risks.some(({ kind }) => kind === 'expiring');
  if (total.domainCount === 0 && !report) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={portfolioId ? 'This portfolio has no names' : 'Nothing to report yet'}
        message="Add names to see what they cost and when they renew."
      >
        <Button
          variant="primary"
          label="Import your names"
          onPress={() => router.push('/import')}
        />
      </EmptyState>
    );
  }
  return (
    <Column gap={16}>
      <SummaryTiles
        renewals={upcomingRenewals}
        report={report}
        hasSales={hasSales}
        portfolioId={portfolioId}
      />
      <ReportGrid>
        {upcomingRenewals.renewalMinor > 0 && <RenewalChartCard insights={insights} />}
        {report && hasSales && <SpendChartCard report={report} portfolioId={portfolioId} />}
        {!hasSales && <RiskCard risks={risks} asOf={insights.asOf} />}
        {hasQueue && <RenewalQueueCard portfolioId={portfolioId} />}
        {total.domainCount > 0 && (
          <BreakdownCard dimension="Extension" figures={extensions} total={total} />
        )}
        {report && (
          <YearsCard years={years} report={report} hasSales={hasSales} portfolioId={portfolioId} />
        )}
        {hasSales && <RiskCard risks={risks} asOf={insights.asOf} />}
        {registrars.length > 1 && (
          <BreakdownCard dimension="Registrar" figures={registrars} total={total} />
        )}
      </ReportGrid>
    </Column>
  );
}
