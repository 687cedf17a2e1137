import {
  parseSearchQuery,
  type RejectedTerm,
} from '@domain-manager/core/search/parse-search-query';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { CartButton } from '@/features/cart/cart-button';
import { useCartQuery } from '@/features/cart/cart-queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { createStyles, useTheme } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { useDebouncedValue } from '@/ui/use-debounced-value';
import { CartBar } from './cart-bar';
import { SearchFilters } from './search-filters';
import { SearchResults } from './search-results';
import { useSearchStore } from './search-store';

const DEBOUNCE_MS = 500;
const MAX_LISTED_TERM_COUNT = 3;

function RejectedTermsNotice({ terms }: { terms: RejectedTerm[] }): ReactNode {
  if (terms.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`Skipped ${formatCount(terms.length, 'entry', 'entries')}`}
      message={terms
        .slice(0, MAX_LISTED_TERM_COUNT)
        .map(({ input, message }) => `${input}: ${message}`)
        .join('\n')}
    />
  );
}

function SearchIntroduction(): ReactNode {
  return (
    <EmptyState
      icon={Search}
      title="Find your next name"
      message="Type a word or a full name. To check many at once, paste a list of up to 5,000."
    >
      <Button
        label="Browse the marketplace"
        icon={Store}
        onPress={() => router.push('/marketplace')}
      />
    </EmptyState>
  );
}

function SearchView({ initialText }: { initialText: string }): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  const cart = useCartQuery().data;
  const tlds = useSearchStore((state) => state.tlds);
  const [input, setInput] = useState({ text: initialText, delayMs: 0 });
  const searchedText = useDebouncedValue(input.text, input.delayMs);
  const search = searchedText.trim() === '' ? null : parseSearchQuery(searchedText, tlds);

  return (
    <Screen
      title="Search"
      scroll={false}
      actions={<CartButton />}
      toolbar={
        <Column style={styles.toolbar}>
          <Column style={styles.inset}>
            <SearchField
              label="Name or keyword"
              autoFocus={isDesktop}
              value={input.text}
              error={
                search?.ok === false && searchedText === input.text ? search.message : undefined
              }
              onChangeText={(text) => setInput({ text, delayMs: text === '' ? 0 : DEBOUNCE_MS })}
              onSubmitEditing={() => setInput(({ text }) => ({ text, delayMs: 0 }))}
            />
          </Column>
          <SearchFilters />
          <Column style={styles.inset}>
            {search?.ok && <RejectedTermsNotice terms={search.rejectedTerms} />}
          </Column>
        </Column>
      }
      footer={cart && cart.items.length > 0 ? <CartBar cart={cart} /> : undefined}
    >
      {search?.ok ? <SearchResults names={search.names} /> : <SearchIntroduction />}
    </Screen>
  );
}

/** `/search?query=oak.com` starts with that search. */
export function SearchScreen(): ReactNode {
  const query = String(useLocalSearchParams().query ?? '');
  return <SearchView key={query} initialText={query} />;
}

const useStyles = createStyles(({ isDesktop }) => ({
  inset: { paddingHorizontal: gutter },
  toolbar: { paddingVertical: isDesktop ? 12 : 0, gap: isDesktop ? 8 : 2 },
}));
