import { router } from 'expo-router';
import { useOpenDestination } from '@/features/navigation/use-open-destination';
import type { Figure, Insights, YearReport } from './insight-queries';

const DAY_MS = 86_400_000;

/** Replaces a risk's `expiresBefore` with its distance in days from `asOf`, as a preset has. */
export function toRollingFilter(
  filter: Figure['filter'],
  asOf: Insights['asOf'],
): Figure['filter'] {
  const { expiresBefore, ...fields } = filter;
  if (!expiresBefore) return filter;
  const dayCount = Math.ceil((Date.parse(expiresBefore) - Date.parse(asOf)) / DAY_MS);
  return { ...fields, expiresWithinDays: String(dayCount) };
}

export function useOpenDomainList(): (figure: Pick<Figure, 'filter'>) => void {
  const openDestination = useOpenDestination();
  return ({ filter }) => openDestination({ pathname: '/domains', params: filter });
}

export function openPeriodList(
  list: 'expenses' | 'sales',
  { year, currency }: Pick<YearReport, 'year'> & Partial<Pick<YearReport, 'currency'>>,
  params: { portfolioId: string | undefined; quarter?: number; soldOnly?: 'true' },
): void {
  router.push({ pathname: `/insights/${list}`, params: { year, currency, ...params } });
}
