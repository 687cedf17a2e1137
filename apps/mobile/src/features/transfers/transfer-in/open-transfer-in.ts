import { router, useLocalSearchParams } from 'expo-router';
import { createAccountStore } from '@/query/create-account-store';

/** Carries a selection to the screen, since 10,000 names do not fit in a URL. */
const useTransferSelection = createAccountStore({ names: [''] });

export function openTransferIn(names: string[]): void {
  useTransferSelection.setState({ names });
  router.push('/transfer-in?source=selection');
}

/** Returns the names given to `openTransferIn`, or those of the comma-separated `names` parameter. */
export function usePrefilledNames(): string[] {
  const { names = '', source } = useLocalSearchParams<{ names?: string; source?: string }>();
  const selectedNames = useTransferSelection((state) => state.names);
  return source === 'selection' ? selectedNames : names.split(',');
}
