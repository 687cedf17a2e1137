import { router, useLocalSearchParams } from 'expo-router';
import { create } from 'zustand';

/** Carries a selection to the screen, since 10,000 names do not fit in a URL. */
const useTransferSelection = create(() => ({ names: [''] }));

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
