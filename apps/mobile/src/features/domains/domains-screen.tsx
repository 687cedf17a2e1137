import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExportDomainsButton } from '@/features/exports/export-domains-button';
import { deferComponent } from '@/features/navigation/defer-component';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { createStyles, useTheme } from '@/ui/theme';
import { breakpoints, gutter, paneWidths } from '@/ui/tokens';
import { FilterBar } from './filters/filter-bar';
import { DomainRows } from './list/domain-rows';
import { areFiltersEqual } from './list/list-params';
import { ListStoreContext, useListActions, useListState } from './list/list-store';
import { NameFilterField } from './list/name-filter-field';
import { SelectionBar } from './list/selection-bar';
import { SelectionMenu } from './list/selection-menu';
import { SortMenu } from './list/sort-menu';
import { selectColumns, type TableColumn } from './list/table-columns';
import { useDomainList } from './list/use-domain-list';
import { useRouteListStore } from './list/use-route-list-store';
import { NoDomains } from './no-domains';
import { useReplicaSummary } from './replica/use-replica-summary';

const DomainDetailPane = deferComponent('DomainDetailPane');

export function DomainsScreen(): ReactNode {
  return (
    <ListStoreContext value={useRouteListStore()}>
      <Row fill gap={0} align="stretch">
        <DomainList />
        <DetailPane />
      </Row>
    </ListStoreContext>
  );
}

function useTableColumns(hasOtherRegistrars: boolean): TableColumn[] {
  const { width } = useWindowDimensions();
  const isPaneDocked =
    useListState((state) => state.openName !== undefined) && width >= breakpoints.wide;
  return selectColumns(
    width - paneWidths.sidebar - (isPaneDocked ? paneWidths.detail : 0),
    hasOtherRegistrars,
  );
}

function DomainList(): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  const filter = useListState((state) => state.filter);
  const list = useDomainList(
    filter,
    useListState((state) => state.sort),
  );
  const summary = useReplicaSummary();
  const columns = useTableColumns(summary?.hasOtherRegistrars ?? false);

  const matchCount = list.data?.matchCount;
  const isFiltered = !areFiltersEqual(filter, {});
  const hasNoDomains = matchCount === 0 && !isFiltered;
  // Names that were sold or left remain reachable through the status filter.
  const hasControls = !hasNoDomains || Boolean(list.replicaRows?.length);
  const totalSuffix = isFiltered && summary ? ` of ${formatCount(summary.domainCount)}` : '';
  const nameField = <NameFilterField firstName={list.data?.rows[0]?.name} />;
  const skeleton = <Skeleton inset rowCount={12} />;

  return (
    <Screen
      title="Domains"
      subtitle={
        matchCount === undefined || hasNoDomains
          ? undefined
          : formatCount(matchCount) + (isDesktop ? totalSuffix : '')
      }
      width="full"
      scroll={false}
      actions={
        hasControls &&
        (isDesktop ? (
          <>
            {nameField}
            <AddDomainButtons />
          </>
        ) : (
          <>
            <SelectionMenu matchCount={matchCount ?? 0} />
            <FileButtons />
            <SelectButton />
          </>
        ))
      }
      toolbar={
        hasControls && (
          <>
            {!isDesktop && nameField}
            <FilterBar rows={list.replicaRows} />
            {!isDesktop && (
              <View style={styles.sortRow}>
                <SortMenu />
                <Text role="status" variant="caption" color="secondary">
                  {matchCount !== undefined && formatCount(matchCount, 'name')}
                </Text>
              </View>
            )}
          </>
        )
      }
    >
      {list.isRestoring && !list.data ? (
        skeleton
      ) : (
        <QueryBoundary inset query={list} skeleton={skeleton}>
          {(matches) =>
            hasNoDomains ? (
              <NoDomains />
            ) : (
              <>
                {matches.matchCount === 0 ? (
                  <NoMatches />
                ) : (
                  <DomainRows {...matches} columns={columns} onEndReached={list.loadNextPage} />
                )}
                <SelectionBar matchCount={matches.matchCount} />
              </>
            )
          }
        </QueryBoundary>
      )}
    </Screen>
  );
}

function ImportButton(): ReactNode {
  return (
    <IconButton
      icon={FileUp}
      label="Import names"
      requiresNetwork
      onPress={() => router.push('/import')}
    />
  );
}

function FileButtons(): ReactNode {
  const filter = useListState((state) => state.filter);
  const isSelecting = useListState((state) => state.isSelecting);
  if (isSelecting) return null;
  return (
    <>
      <ImportButton />
      <ExportDomainsButton filter={filter} />
    </>
  );
}

function AddDomainButtons(): ReactNode {
  // The sidebar has both destinations, and a narrow header needs its width for the text filter.
  if (useWindowDimensions().width < 960) return null;
  return (
    <>
      <ImportButton />
      <Button
        label="Transfer in"
        icon={ArrowDownToLine}
        requiresNetwork
        onPress={() => router.push('/transfer-in')}
      />
      <Button
        variant="primary"
        label="Search a name"
        icon={Plus}
        requiresNetwork
        onPress={() => router.navigate('/search')}
      />
    </>
  );
}

function SelectButton(): ReactNode {
  const actions = useListActions();
  const isSelecting = useListState((state) => state.isSelecting);
  return (
    <Button
      variant="link"
      label={isSelecting ? 'Done' : 'Select'}
      onPress={isSelecting ? actions.clearSelection : actions.startSelecting}
    />
  );
}

function NoMatches(): ReactNode {
  const { updateView } = useListActions();
  return (
    <EmptyState
      icon={SearchX}
      title="No names match"
      message="Check the spelling, or remove a filter."
    >
      <Button label="Clear filters" onPress={() => updateView({ filter: {} })} />
    </EmptyState>
  );
}

/** Docked beside the table on a wide window, and over it on a narrower one. */
function DetailPane(): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { updateView } = useListActions();
  const openName = useListState((state) => state.openName);
  const isDocked = useWindowDimensions().width >= breakpoints.wide;
  if (openName === undefined) return null;
  return (
    <View
      role="region"
      aria-label="Domain details"
      style={[
        styles.pane,
        !isDocked && styles.overlayPane,
        { paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <DomainDetailPane name={openName} onClose={() => updateView({ openName: undefined })} />
    </View>
  );
}

const useStyles = createStyles(({ colors, isDesktop }) => ({
  sortRow: {
    paddingHorizontal: gutter,
    paddingBottom: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pane: {
    width: isDesktop ? paneWidths.detail : '100%',
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  overlayPane: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    boxShadow: '-8px 0 24px rgba(0, 0, 0, 0.1)',
  },
}));
