import { DEFAULT_CURRENCY, MINOR_UNITS_PER_MAJOR_UNIT } from '@domain-manager/core/money/currency';
import { formatCsv, type CsvCell } from '@domain-manager/core/text/format-csv';
import type { CashFlow, Figure, Holdings, YearReport } from './report-schemas';

function createRow(
  report: string,
  item: string,
  count: number | null,
  amountMinor: number,
  currency: string,
): CsvCell[] {
  return [report, item, count, amountMinor / MINOR_UNITS_PER_MAJOR_UNIT, currency];
}

function createFigureRow(report: string, item: string, figure: Figure): CsvCell[] {
  return createRow(report, item, figure.domainCount, figure.renewalMinor, DEFAULT_CURRENCY);
}

function createCashFlowRows(period: string, currency: string, cashFlow: CashFlow): CsvCell[][] {
  const spendMinor = cashFlow.purchaseMinor + cashFlow.renewalMinor;
  return [
    createRow('Spend', period, cashFlow.expenseCount, spendMinor, currency),
    createRow('Sales after fees', period, cashFlow.saleCount, cashFlow.salesMinor, currency),
    createRow('Net', period, null, cashFlow.salesMinor - spendMinor, currency),
  ];
}

export function formatInsightsCsv(insights: Holdings & { years: YearReport[] }): string {
  return formatCsv(
    ['Report', 'Item', 'Count', 'Amount', 'Currency'],
    [
      ...insights.months.map((figure) =>
        createFigureRow('Renewal cost by month', figure.month, figure),
      ),
      ...insights.extensions.map((figure) =>
        createFigureRow('Yearly cost by extension', figure.label, figure),
      ),
      ...insights.registrars.map((figure) =>
        createFigureRow('Yearly cost by registrar', figure.label, figure),
      ),
      ...insights.years.flatMap(({ year, currency, quarters, ...total }) => [
        ...createCashFlowRows(String(year), currency, total),
        ...quarters.flatMap((quarter, index) =>
          createCashFlowRows(`${year} Q${index + 1}`, currency, quarter),
        ),
      ]),
    ],
  );
}
