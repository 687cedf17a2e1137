import type { CashFlow, Insights, YearReport } from './insight-queries';

export function calculateSpend({ purchaseMinor, renewalMinor }: CashFlow): number {
  return purchaseMinor + renewalMinor;
}

export function calculateNet(cashFlow: CashFlow): number {
  return cashFlow.salesMinor - calculateSpend(cashFlow);
}

/** Returns the latest year, except that the first quarter shows the year that has just ended. */
export function findDefaultReport({ years, asOf }: Insights): YearReport | undefined {
  const date = new Date(asOf);
  const defaultYear = date.getUTCFullYear() - (date.getUTCMonth() < 3 ? 1 : 0);
  return years.find(({ year }) => year === defaultYear) ?? years[0];
}
