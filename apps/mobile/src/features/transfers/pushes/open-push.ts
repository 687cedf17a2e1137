import { router } from 'expo-router';
import { create } from 'zustand';
import type { BulkSelection } from '@/features/bulk/open-bulk-update';

/** Carries a selection to the screen, since 10,000 names do not fit in a URL. */
export const usePushRequest = create<{ selection?: BulkSelection; domainCount: number }>(() => ({
  domainCount: 0,
}));

export function openPush(selection: BulkSelection, domainCount: number): void {
  usePushRequest.setState({ selection, domainCount });
  router.push('/move-to-account');
}
