import { formatCount } from '@domain-manager/core/text/format-count';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { publicApi } from '@/api/transport';

export const accountPolicyQuery = queryOptions({
  queryKey: ['account-policy'],
  queryFn: ({ signal }) => publicApi.get('/v1/auth/policy', { signal }),
});

/** Returns the length of the hold after a recovery, as text that follows "for". */
export function useRecoveryHoldText(): string {
  const { data } = useQuery(accountPolicyQuery);
  return data ? formatCount(data.recoveryHoldHours, 'hour') : 'a while';
}
