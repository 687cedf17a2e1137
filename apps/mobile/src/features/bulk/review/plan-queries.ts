import type { UseMutationResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { usePagedQuery, type PagedQuery } from '@/query/use-paged-query';
import type { BulkSelection } from '../open-bulk-update';

export type Plan = ApiResponse<'post', '/v1/bulk-plans'>;
export type PlanItem = ApiResponse<'get', '/v1/bulk-plans/{id}/items'>['items'][number] & {
  id: string;
};
export type PlanCategory = 'change' | 'unchanged' | 'refused' | 'in_use' | 'warning';
/** The domains in use that the user has chosen to change. */
export type Inclusion = string[] | 'all';

export function createPlan(
  selection: BulkSelection,
  action: string,
  params: unknown,
): Promise<Plan> {
  return api.post('/v1/bulk-plans', {
    body: { selection, action, params: params as Record<string, unknown> },
  });
}

export function usePlanItemsQuery(id: string, category: PlanCategory): PagedQuery<PlanItem> {
  return usePagedQuery({
    queryKey: ['bulk-plans', id, category],
    async fetchPage(cursor, signal) {
      const page = await api.get('/v1/bulk-plans/{id}/items', {
        params: { path: { id }, query: { category, cursor } },
        signal,
      });
      return { ...page, items: page.items.map((item) => ({ ...item, id: item.name })) };
    },
  });
}

export function useConfirmPlan(
  plan: Plan,
  onStarted: (jobId: string) => void,
): UseMutationResult<{ id: string }, Error, Inclusion> {
  return useApiMutation({
    async mutationFn(includeInUse: Inclusion): Promise<{ id: string }> {
      if (plan.inUseCount + plan.uncheckedCount > 0) {
        await api.patch('/v1/bulk-plans/{id}', {
          params: { path: { id: plan.id } },
          body: { includeInUse },
        });
      }
      return api.post('/v1/bulk-jobs', { body: { planId: plan.id } });
    },
    onSuccess: (job) => onStarted(job.id),
  });
}
