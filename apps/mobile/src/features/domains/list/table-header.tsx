import { parseDomainSort } from '@domain-manager/core/domains/domain-sort';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/ui/checkbox';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useListActions, useListState } from './list-store';
import { cellStyles, type TableColumn } from './table-columns';

export function TableHeader({ columns }: { columns: readonly TableColumn[] }): ReactNode {
  const styles = useStyles();
  const actions = useListActions();
  const sort = useListState((state) => state.sort);
  const checkboxValue = useListState(
    (state) => state.isAllSelected || (state.selectedNames.size > 0 && 'mixed'),
  );
  const { field: sortedField, descending } = parseDomainSort(sort);
  return (
    <View role="row" aria-rowindex={1} style={styles.header}>
      <View role="columnheader" style={cellStyles.selection}>
        <Checkbox
          hideLabel
          label="Select all"
          value={checkboxValue}
          onChange={checkboxValue ? actions.clearSelection : actions.selectAll}
        />
      </View>
      {columns.map(({ field, label }) => {
        const isSorted = field === sortedField;
        const color = isSorted ? 'text' : 'secondary';
        return (
          <View
            key={field}
            role="columnheader"
            aria-sort={isSorted ? (descending ? 'descending' : 'ascending') : undefined}
            style={cellStyles[field]}
          >
            <Touchable
              aria-label={`Sort by ${label}`}
              feedback="opacity"
              onPress={() => actions.updateView({ sort: sort === field ? `-${field}` : field })}
              style={styles.button}
            >
              <Text variant="caption" weight="medium" color={color}>
                {label}
              </Text>
              <Icon
                icon={isSorted ? (descending ? ArrowDown : ArrowUp) : ChevronsUpDown}
                color={color}
                size={12}
              />
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  header: {
    paddingRight: gutter,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  button: { minHeight: sizes.tableHeader, flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
