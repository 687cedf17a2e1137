import { router } from 'expo-router';
import type { BulkSelection } from '@/features/bulk/open-bulk-update';
import { createAccountStore } from '@/query/create-account-store';

/** Carries a selection to the screen, since 10,000 names do not fit in a URL. */
export const usePushRequest = createAccountStore<{
  selection?: BulkSelection;
  domainCount: number;
}>({
  domainCount: 0,
});

export function openPush(selection: BulkSelection, domainCount: number): void {
  usePushRequest.setState({ selection, domainCount });
  router.push('/move-to-account');
}
