import { createAccountStore } from '@/query/create-account-store';

export interface ResultFilter {
  availableOnly: boolean;
  hidePremium: boolean;
  maxPriceMinor: number | null;
  sort: 'relevance' | 'priceMinor' | 'renewPriceMinor';
}

interface SearchState extends ResultFilter {
  /** Empty selects every extension. */
  tlds: string[];
}

export const useSearchStore = createAccountStore<SearchState>({
  tlds: [],
  availableOnly: false,
  hidePremium: false,
  maxPriceMinor: null,
  sort: 'relevance',
});

export function updateSearchFilters(changes: Partial<SearchState>): void {
  useSearchStore.setState(changes);
}

export function resetSearchFilters(): void {
  useSearchStore.setState(useSearchStore.getInitialState());
}
