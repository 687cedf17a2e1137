import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import { POPULAR_TLD_CODES } from '@domain-manager/core/tlds/tld-codes';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import { updateSearchFilters, useSearchStore } from './search-store';
import { useTldsQuery, type Tld } from './tld-queries';

function formatTld(code: string): string {
  return `.${toDisplayName(code)}`;
}

/** Extensions that start with `text` come before those that only contain it. */
function findMatches(tlds: Tld[], text: string): Tld[] {
  const fragment = text.trim().toLowerCase().replace(/^\./, '');
  const getMatchIndex = ({ code }: Tld): number =>
    `${toDisplayName(code)} ${code}`.indexOf(fragment);
  return tlds
    .filter((tld) => getMatchIndex(tld) >= 0)
    .sort((left, right) => Math.sign(getMatchIndex(left)) - Math.sign(getMatchIndex(right)));
}

export function describeTlds(codes: string[]): string {
  return codes.length > 2
    ? formatCount(codes.length, 'extension')
    : codes.map(formatTld).join(', ');
}

export function ExtensionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const query = useTldsQuery();
  const [text, setText] = useState('');
  const [codes, setCodes] = useState(useSearchStore((state) => state.tlds));

  function applySelection(): void {
    updateSearchFilters({ tlds: codes });
    onClose();
  }

  function renderOption({ item }: { item: Tld }): ReactElement {
    return (
      <Checkbox
        label={formatTld(item.code)}
        value={codes.includes(item.code)}
        onChange={(isSelected) =>
          setCodes(isSelected ? [...codes, item.code] : codes.filter((code) => code !== item.code))
        }
        trailing={
          <Text variant="base" color="secondary">
            {formatMoney(item.registerPriceMinor, item.currency)}
          </Text>
        }
      />
    );
  }

  return (
    <Sheet
      title="Extensions"
      scroll={false}
      onClose={applySelection}
      footer={
        <Button
          variant="primary"
          label={`Search ${codes.length === 0 ? 'all extensions' : describeTlds(codes)}`}
          onPress={applySelection}
        />
      }
    >
      <Column gap={4} style={gutter}>
        <SearchField label="Find an extension" value={text} onChangeText={setText} />
        <Row>
          <Chip label="All" selected={codes.length === 0} onPress={() => setCodes([])} />
          <Chip
            label="Popular"
            selected={codes === POPULAR_TLD_CODES}
            onPress={() => setCodes(POPULAR_TLD_CODES)}
          />
        </Row>
      </Column>
      <QueryBoundary query={query} inset>
        {(tlds) => (
          <VirtualList
            key={text}
            data={findMatches(tlds, text)}
            keyExtractor={(tld) => tld.code}
            renderItem={renderOption}
            contentContainerStyle={gutter}
            ListEmptyComponent={<EmptyState icon={SearchX} title="We don't offer that extension" />}
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}

const gutter = { paddingHorizontal: 16 };
