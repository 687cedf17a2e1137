import { useLocalSearchParams } from 'expo-router';

/** Returns the token of a mailed link, which is its URL fragment. */
export function useLinkToken(): string {
  return useLocalSearchParams<{ '#'?: string }>()['#'] ?? '';
}
