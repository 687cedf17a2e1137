import { BULK_LIMIT_MESSAGE, MAX_BULK_DOMAIN_COUNT } from '@domain-manager/core/bulk/bulk-limit';
import type { SaleMethod } from '@domain-manager/core/listings/listing';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { openBulkUpdate } from '@/features/bulk/open-bulk-update';
import { useCsvExport } from '@/features/exports/use-csv-export';
import { fetchAllItems } from '@/query/fetch-all-items';
import { PagedList } from '@/query/paged-list';
import { useApiMutation } from '@/query/use-api-mutation';
import { usePagedQuery } from '@/query/use-paged-query';
import { Button, type ButtonProps } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Menu, type MenuItem } from '@/ui/menu';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Select } from '@/ui/select';
import { createStyles, useTheme } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { useDebouncedValue } from '@/ui/use-debounced-value';
import { METHOD_OPTIONS } from './listing-options';
import { ListingRow, ListingTableHeader } from './listing-row';
import { ListingRowEditor } from './listing-row-editor';

const FILTER_DELAY_MS = 150;

const SORT_OPTIONS = [
  { value: 'name', label: 'Name A–Z' },
  { value: '-viewCount', label: 'Most viewed' },
  { value: '-priceMinor', label: 'Highest price' },
  { value: 'priceMinor', label: 'Lowest price' },
  { value: '-updatedAt', label: 'Recently changed' },
] as const;

const MENU_ITEMS: MenuItem[] = [
  {
    icon: Percent,
    label: 'Change all prices',
    requiresNetwork: true,
    onPress: () => openBulkUpdate({ filter: { forSale: true } }, 'adjust_price'),
  },
  {
    icon: FileUp,
    label: 'Import prices',
    requiresNetwork: true,
    onPress: () => openBulkUpdate(undefined, 'import_prices'),
  },
  { icon: Settings2, label: 'Sale defaults', onPress: () => router.push('/sale-defaults') },
  { icon: Receipt, label: 'Sales and payouts', onPress: () => router.push('/sales') },
];

function SellingMenu({
  filter,
  matchCount = 0,
}: {
  filter: { nameContains: string; method?: SaleMethod };
  matchCount?: number;
}): ReactNode {
  const updateMatches = useApiMutation({
    mutationFn: () =>
      fetchAllItems((page) =>
        api.get('/v1/listings', { params: { query: { ...filter, ...page } } }),
      ),
    onSuccess: (listings) => openBulkUpdate({ names: listings.map(({ name }) => name) }),
  });
  const updateItem = {
    icon: ListChecks,
    label: `Bulk update ${formatCount(matchCount, 'listing')}`,
    description:
      matchCount > MAX_BULK_DOMAIN_COUNT ? BULK_LIMIT_MESSAGE : 'Those that match the filter',
    requiresNetwork: true,
    disabled: matchCount > MAX_BULK_DOMAIN_COUNT || updateMatches.isPending,
    onPress: () => updateMatches.mutate(),
  };
  const exportListings = useCsvExport('afternic.csv', (options) =>
    api.get('/v1/exports/afternic.csv', options),
  );
  const exportItem = {
    icon: Download,
    label: 'Export for Afternic',
    description: 'Includes prices in US dollars only',
    requiresNetwork: true,
    onPress: () => exportListings.mutate(),
  };
  return (
    <Menu
      label="More selling actions"
      items={[...(matchCount > 1 ? [updateItem] : []), ...MENU_ITEMS, exportItem]}
    />
  );
}

function ListNamesButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  return (
    <Button
      variant={variant}
      icon={Plus}
      label="List names"
      requiresNetwork
      onPress={() => openBulkUpdate(undefined, 'list_for_sale')}
    />
  );
}

export function ListingsScreen(): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  const [filterText, setFilterText] = useState('');
  const [method, setMethod] = useState<SaleMethod>();
  const [sort, setSort] = useState<(typeof SORT_OPTIONS)[number]['value']>('name');
  const [editedIds, setEditedIds] = useState<string[]>([]);
  const nameContains = useDebouncedValue(filterText.trim(), FILTER_DELAY_MS);
  const isFiltered = nameContains !== '' || method !== undefined;
  const query = usePagedQuery({
    queryKey: ['domains', 'listings', { nameContains, method, sort }],
    fetchPage: (cursor, signal) =>
      api.get('/v1/listings', {
        params: { query: { nameContains, method, sort, cursor } },
        signal,
      }),
    meta: { persist: !isFiltered, refetchOn: ['inquiries'] },
  });
  const totalCount = query.data?.totalCount;
  const hasNoListings = totalCount === 0 && !isFiltered;

  return (
    <Screen
      title="Listings"
      subtitle={totalCount ? formatCount(totalCount) : undefined}
      scroll={false}
      width="full"
      actions={
        <>
          <SellingMenu filter={{ nameContains, method }} matchCount={totalCount} />
          {!hasNoListings && <ListNamesButton variant={isDesktop ? 'primary' : 'link'} />}
        </>
      }
      toolbar={
        !hasNoListings && (
          <>
            <Column gap={8} style={styles.toolbar}>
              <Column style={styles.search}>
                <SearchField
                  label="Filter listings"
                  placeholder="Filter by name"
                  value={filterText}
                  onChangeText={setFilterText}
                />
              </Column>
              <Row>
                <Select
                  variant="chip"
                  label="Method"
                  options={[{ value: undefined, label: 'Any method' }, ...METHOD_OPTIONS]}
                  value={method}
                  onChange={setMethod}
                />
                <Select
                  variant="chip"
                  label="Sort"
                  options={SORT_OPTIONS}
                  value={sort}
                  onChange={setSort}
                />
              </Row>
            </Column>
            {isDesktop && <ListingTableHeader />}
          </>
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(listing) =>
          editedIds.includes(listing.id) ? (
            <ListingRowEditor
              key={listing.id}
              listing={listing}
              onClose={() => setEditedIds((ids) => ids.filter((id) => id !== listing.id))}
            />
          ) : (
            <ListingRow
              listing={listing}
              onEdit={() => setEditedIds((ids) => [...ids, listing.id])}
            />
          )
        }
        emptyState={
          isFiltered ? (
            <EmptyState
              icon={SearchX}
              title="No listings match"
              message="Change the filter to see more."
            />
          ) : (
            <EmptyState
              icon={Tag}
              title="Nothing for sale yet"
              message="Each name that you list gets a sale page where buyers can pay or make an offer."
            >
              <ListNamesButton variant="primary" />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, isDesktop }) => ({
  toolbar: {
    flexDirection: isDesktop ? 'row' : 'column',
    paddingHorizontal: gutter,
    paddingTop: isDesktop ? 8 : 0,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  search: isDesktop ? { width: 280 } : {},
}));
