import { queryOptions, useQuery } from '@tanstack/react-query';
import { publicApi } from '@/api/transport';
import { formatCount } from '@/ui/format-count';

export const accountPolicyQuery = queryOptions({
  queryKey: ['account-policy'],
  queryFn: ({ signal }) => publicApi.get('/v1/auth/policy', { signal }),
});

/** Returns the length of the hold after a recovery, as text that follows "for". */
export function useRecoveryHoldText(): string {
  const { data } = useQuery(accountPolicyQuery);
  return data ? formatCount(data.recoveryHoldHours, 'hour') : 'a while';
}
