import type { RenewalDecision } from '@domain-manager/core/reports/suggest-renewal';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { createAccountStore } from '@/query/create-account-store';

type QueueResponse = ApiResponse<'get', '/v1/renewal-queue'>;
export type QueueItem = QueueResponse['items'][number];

export const QUEUE_WINDOWS = [
  {
    value: undefined,
    label: '30 days',
    description: 'Expiring within 30 days with auto-renew off',
  },
  { value: '60', label: '60 days', description: 'All names expiring within 60 days' },
  { value: '90', label: '90 days', description: 'All names expiring within 90 days' },
  { value: '365', label: '12 months', description: 'All names expiring within 12 months' },
] as const;

/** A type alias, since an interface is not assignable to route parameters. */
export type QueueFilter = { portfolioId?: string; groupId?: string; dayCount?: string };

export interface RenewalQueue {
  query: UseQueryResult<QueueResponse>;
  /** The decisions that the user has marked and not yet submitted, by name. */
  choices: ReadonlyMap<string, RenewalDecision>;
  toggleChoice: (name: string, decision: RenewalDecision) => void;
}

/** Shared by the card in Insights and the full queue. */
const useChoices = createAccountStore<RenewalQueue['choices']>(new Map());

export function setQueueChoices(choices: RenewalQueue['choices']): void {
  useChoices.setState(choices, true);
}

export function useRenewalQueue({ portfolioId, groupId, dayCount }: QueueFilter): RenewalQueue {
  const choices = useChoices();
  const filter = {
    portfolioId,
    groupId,
    ...(dayCount ? { dayCount: Number(dayCount) } : { autoRenew: false }),
  };
  const query = useQuery({
    queryKey: ['renewal-queue', filter],
    queryFn: ({ signal }) => api.get('/v1/renewal-queue', { params: { query: filter }, signal }),
    meta: { refetchOn: ['domains'] },
  });

  function toggleChoice(name: string, decision: RenewalDecision): void {
    const next = new Map(choices).set(name, decision);
    if (choices.get(name) === decision) next.delete(name);
    setQueueChoices(next);
  }

  return { query, choices, toggleChoice };
}
