import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { getQuoteTimeoutMs } from '@/features/cart/cart-queries';

export function useTransferQuotesQuery(
  names: string[],
): UseQueryResult<ApiResponse<'post', '/v1/transfers/quotes'>> {
  return useQuery({
    queryKey: ['transfer-quotes', names],
    queryFn: ({ signal }) =>
      api.post('/v1/transfers/quotes', {
        body: { names },
        timeoutMs: getQuoteTimeoutMs(names.length),
        signal,
      }),
    enabled: names.length > 0,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Returns the quote in DEFAULT_CURRENCY, or null if `isExternal` is false or it is unknown. */
export function useTransferPrice(name: string, isExternal: boolean): number | null {
  return useTransferQuotesQuery(isExternal ? [name] : []).data?.items[0]?.totalMinor ?? null;
}
