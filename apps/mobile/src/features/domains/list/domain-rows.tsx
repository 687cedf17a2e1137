import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCollectionNames } from '@/features/collections/collection-queries';
import { createStyles, useTheme } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { useListActions, useListStore } from './list-store';
import { PhoneRow, type RowHandlers } from './phone-row';
import type { TableColumn } from './table-columns';
import { TableHeader } from './table-header';
import { TableRow } from './table-row';
import type { DomainMatches } from './use-domain-list';
import { useRowShortcuts } from './use-row-shortcuts';

/** Pixels rendered beyond the viewport. Every rendered row adds to the cost of a keystroke. */
const DRAW_DISTANCE = 120;
/** By default FlashList fills the first screen two rows at a time, with a layout after each step. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 30 };

interface DomainRowsProps extends DomainMatches {
  columns: readonly TableColumn[];
  onEndReached: () => void;
}

/** The handlers keep their identity when `rows` changes, so that unchanged rows do not render again. */
function useRowHandlers(rows: readonly DomainRow[]): RowHandlers {
  const { isDesktop } = useTheme();
  const actions = useListActions();
  const rowsRef = useRef(rows);
  useEffect(() => {
    rowsRef.current = rows;
  }, [rows]);
  return {
    toggleRow: (name, isRange) => actions.toggleRow(name, rowsRef.current, isRange),
    openRow(name) {
      actions.setActiveName(name);
      if (isDesktop) actions.updateView({ openName: name });
      else router.push(`/domains/${name}`);
    },
  };
}

/** The virtualised list: two-line rows on a phone, a table on a desktop. */
export function DomainRows({
  rows,
  matchCount,
  columns,
  onEndReached,
}: DomainRowsProps): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  const store = useListStore();
  const collectionNames = useCollectionNames();
  const handlers = useRowHandlers(rows);
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const listRef = useRef<FlashListRef<DomainRow>>(null);

  useScrollToTop(listRef);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const hasNewOrder =
          state.filter !== previousState.filter || state.sort !== previousState.sort;
        if (hasNewOrder && listRef.current?.getAbsoluteLastScrollOffset())
          listRef.current.scrollToTop({ animated: false });
      }),
    [store],
  );

  useRowShortcuts(rows, handlers, (index) => {
    const list = listRef.current;
    if (!list) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index > startIndex && index < endIndex) return;
    void list.scrollToIndex({ index, animated: false, viewPosition: index <= startIndex ? 0 : 1 });
  });

  return (
    <View
      {...(isDesktop && {
        role: 'table',
        'aria-label': 'Domains',
        'aria-rowcount': matchCount + 1,
      })}
      style={styles.container}
    >
      {isDesktop && <TableHeader columns={columns} />}
      <VirtualList
        key={isDesktop ? 'table' : 'list'}
        ref={listRef}
        testID="domain-list"
        // The rows take focus, and a table may have no other focusable child.
        tabIndex={undefined}
        data={rows}
        overrideProps={OVERRIDE_PROPS}
        drawDistance={drawDistance}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        renderItem={({ item, index }) =>
          isDesktop ? (
            <TableRow
              row={item}
              index={index}
              columns={columns}
              collectionNames={collectionNames}
              handlers={handlers}
            />
          ) : (
            <PhoneRow row={item} handlers={handlers} />
          )
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
}));
