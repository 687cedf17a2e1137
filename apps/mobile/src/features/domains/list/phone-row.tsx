import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import Tag from 'lucide-react-native/icons/tag';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CheckboxIndicator } from '@/ui/checkbox';
import { DomainName } from '@/ui/domain-name';
import { Icon } from '@/ui/icon';
import { getSpaceKeyProps } from '@/ui/space-key-props';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { describeExpiry, describePrice, getExpiryColor } from '../describe-domain';
import { DomainStatusBadge } from '../domain-status-badge';
import { isRowSelected, useListState } from './list-store';
import { LockIndicator } from './lock-indicator';

export interface RowHandlers {
  openRow: (name: string) => void;
  toggleRow: (name: string, isRange?: boolean) => void;
}

export const PhoneRow = memo(function PhoneRow({
  row,
  handlers,
}: {
  row: DomainRow;
  handlers: RowHandlers;
}): ReactNode {
  const styles = useStyles();
  const isSelecting = useListState((state) => state.isSelecting);
  const isSelected = useListState((state) => isRowSelected(state, row.name));
  const price = describePrice(row);
  const toggleRow = (): void => handlers.toggleRow(row.name);
  return (
    <Touchable
      testID="domain-row"
      {...(isSelecting && {
        role: 'checkbox',
        'aria-checked': isSelected,
        ...getSpaceKeyProps(toggleRow),
      })}
      feedback={isSelected ? 'opacity' : 'highlight'}
      onPress={isSelecting ? toggleRow : () => handlers.openRow(row.name)}
      onLongPress={toggleRow}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {isSelecting && <CheckboxIndicator value={isSelected} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <DomainName name={row.name} numberOfLines={1} style={styles.fill} />
          <DomainStatusBadge status={row.status} />
          <LockIndicator locked={row.locked} />
        </View>
        <View style={styles.line}>
          <Text
            variant="base"
            color={getExpiryColor(row) ?? 'secondary'}
            numberOfLines={1}
            style={styles.fill}
          >
            {row.registrar === null
              ? describeExpiry(row)
              : `${describeExpiry(row)} · ${row.registrar}`}
          </Text>
          {price !== null && (
            <>
              <Text variant="base" weight="medium" color="accent">
                {price}
              </Text>
              <View role="img" aria-label="For sale">
                <Icon icon={Tag} color="accent" size={14} />
              </View>
            </>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, sizes, hasLargeText }) => ({
  row: {
    minHeight: sizes.row,
    paddingHorizontal: gutter,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: hasLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: 8,
  },
  fill: hasLargeText ? { width: '100%' } : { flex: 1 },
}));
