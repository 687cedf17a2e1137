import { router } from 'expo-router';
import { useOpenDestination } from '@/features/navigation/use-open-destination';
import type { Figure, YearReport } from './insight-queries';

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
