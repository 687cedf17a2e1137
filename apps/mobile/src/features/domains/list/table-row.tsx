import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { Fragment, memo, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { getTabStopProps } from '@/ui/arrow-key-props';
import { CheckboxIndicator } from '@/ui/checkbox';
import { moveFocusWithinTable } from '@/ui/focus-management';
import { getSpaceKeyProps } from '@/ui/space-key-props';
import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { isRowSelected, useListActions, useListState } from './list-store';
import type { RowHandlers } from './phone-row';
import { cellStyles, type TableColumn } from './table-columns';

interface TableRowProps {
  row: DomainRow;
  index: number;
  columns: readonly TableColumn[];
  collectionNames: ReadonlyMap<string | null, string>;
  handlers: RowHandlers;
}

function hasShiftKey({ nativeEvent }: GestureResponderEvent): boolean {
  // In a browser a press is a click, or a key event that has no nativeEvent.
  return (nativeEvent as { shiftKey?: boolean } | undefined)?.shiftKey === true;
}

export const TableRow = memo(function TableRow({
  row,
  index,
  columns,
  collectionNames,
  handlers,
}: TableRowProps): ReactNode {
  const styles = useStyles();
  const { name } = row;
  const { setActiveName } = useListActions();
  const isSelected = useListState((state) => isRowSelected(state, name));
  const isOpen = useListState((state) => state.openName === name);
  const isActive = useListState((state) => state.activeName === name);
  const isHighlighted = isSelected || isOpen;
  return (
    <Touchable
      testID="domain-row"
      role="row"
      aria-rowindex={index + 2}
      aria-current={isActive}
      tabIndex={-1}
      feedback={isHighlighted ? 'opacity' : 'highlight'}
      onPress={(event) =>
        hasShiftKey(event) ? handlers.toggleRow(name, true) : handlers.openRow(name)
      }
      style={[styles.row, isHighlighted && styles.highlightedRow, isActive && styles.activeRow]}
    >
      <View role="cell" style={cellStyles.selection}>
        <Pressable
          {...getSpaceKeyProps(() => handlers.toggleRow(name))}
          // Tab leaves the table instead of visiting every row; the arrow keys move within it.
          {...getTabStopProps(isActive || index === 0)}
          ref={isActive ? moveFocusWithinTable : undefined}
          role="checkbox"
          aria-label={`Select ${row.unicodeName ?? name}`}
          aria-checked={isSelected}
          onFocus={() => setActiveName(name)}
          onPress={(event) => handlers.toggleRow(name, hasShiftKey(event))}
          style={styles.checkbox}
        >
          <CheckboxIndicator value={isSelected} />
        </Pressable>
      </View>
      {columns.map(({ field, renderCell }) => (
        <Fragment key={field}>
          {renderCell(row, { role: 'cell', style: cellStyles[field] }, collectionNames)}
        </Fragment>
      ))}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, sizes }) => ({
  row: {
    minHeight: sizes.row,
    paddingRight: gutter,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    userSelect: 'none',
    outlineWidth: 0,
  },
  highlightedRow: { backgroundColor: colors.accentTint },
  activeRow: { boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  checkbox: { width: 48, height: sizes.row - 1, alignItems: 'center', justifyContent: 'center' },
}));
