import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { router } from 'expo-router';
import { createAccountStore } from '@/query/create-account-store';

export type BulkSelection = { names: string[] } | { filter: DomainFilter };

export interface BulkUpdateRequest {
  selection?: BulkSelection;
  actionName?: string;
}

/** Carries a request to the screen, since 10,000 names do not fit in a URL. */
export const useBulkUpdateRequest = createAccountStore<BulkUpdateRequest>({});

/** Opens Bulk Update at the first step that the arguments leave open. */
export function openBulkUpdate(selection?: BulkSelection, actionName?: string): void {
  useBulkUpdateRequest.setState({ selection, actionName });
  router.push('/bulk-update');
}
