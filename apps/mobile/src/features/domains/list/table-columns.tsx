import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import type { DomainSortField } from '@domain-manager/core/domains/domain-sort';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';
import { DomainName } from '@/ui/domain-name';
import { formatDate, formatRelativeDays } from '@/ui/format-date';
import { Text } from '@/ui/text';
import { gutter } from '@/ui/tokens';
import { describePrice, getExpiryColor } from '../describe-domain';
import { DomainStatusBadge } from '../domain-status-badge';
import { LockIndicator } from './lock-indicator';

/** Widths in order of importance: a narrow table drops columns from the end. `name` is a minimum. */
const COLUMN_WIDTHS = {
  selection: 48,
  name: 168,
  expiresAt: 180,
  status: 104,
  locked: 60,
  priceMinor: 80,
  autoRenew: 100,
  registrar: 100,
  portfolioId: 100,
  groupId: 130,
} satisfies Partial<Record<DomainSortField | 'selection', number>>;

interface CellProps {
  role: 'cell';
  style: TextStyle & ViewStyle;
}

export interface TableColumn {
  field: keyof typeof COLUMN_WIDTHS & DomainSortField;
  label: string;
  /** Spreads `cellProps` on its root. Text is its own cell, since each element slows a keystroke. */
  renderCell: (
    row: DomainRow,
    cellProps: CellProps,
    collectionNames: ReadonlyMap<string | null, string>,
  ) => ReactNode;
}

function renderSecondaryText(text: string | undefined, cellProps: CellProps): ReactNode {
  return (
    <Text {...cellProps} color="secondary" numberOfLines={1}>
      {text ?? '–'}
    </Text>
  );
}

function renderExpiry(row: DomainRow, cellProps: CellProps): ReactNode {
  if (row.expiresAt === null) return renderSecondaryText('Unknown', cellProps);
  const color = getExpiryColor(row);
  return (
    <View {...cellProps}>
      <Text color={color} align="right" style={styles.date}>
        {formatDate(row.expiresAt)}
      </Text>
      {color && (
        <Text variant="caption" color={color} numberOfLines={1}>
          {formatRelativeDays(row.expiresAt)}
        </Text>
      )}
    </View>
  );
}

const COLUMNS: TableColumn[] = [
  {
    field: 'name',
    label: 'Name',
    renderCell: (row, cellProps) => <DomainName {...cellProps} name={row.name} numberOfLines={1} />,
  },
  {
    field: 'status',
    label: 'Status',
    renderCell: (row, cellProps) => (
      <View {...cellProps}>
        <DomainStatusBadge status={row.status} />
      </View>
    ),
  },
  { field: 'expiresAt', label: 'Expires', renderCell: renderExpiry },
  {
    field: 'autoRenew',
    label: 'Auto-renew',
    renderCell: (row, cellProps) => (
      <Text {...cellProps} color={row.autoRenew ? 'text' : 'secondary'}>
        {row.autoRenew ? 'On' : 'Off'}
      </Text>
    ),
  },
  {
    field: 'locked',
    label: 'Lock',
    renderCell: (row, cellProps) => (
      <View {...cellProps}>
        <LockIndicator locked={row.locked} />
      </View>
    ),
  },
  {
    field: 'registrar',
    label: 'Registrar',
    renderCell: (row, cellProps) => renderSecondaryText(row.registrar ?? 'Here', cellProps),
  },
  {
    field: 'portfolioId',
    label: 'Portfolio',
    renderCell: (row, cellProps, names) =>
      renderSecondaryText(names.get(row.portfolioId), cellProps),
  },
  {
    field: 'groupId',
    label: 'Group',
    renderCell: (row, cellProps, names) => renderSecondaryText(names.get(row.groupId), cellProps),
  },
  {
    field: 'priceMinor',
    label: 'Price',
    renderCell: (row, cellProps) => (
      <Text {...cellProps} align="right" weight="medium" color={row.forSale ? 'text' : 'secondary'}>
        {describePrice(row) ?? '–'}
      </Text>
    ),
  },
];

export function selectColumns(tableWidth: number, hasOtherRegistrars: boolean): TableColumn[] {
  let remainingWidth = tableWidth - gutter;
  const fields = Object.entries(COLUMN_WIDTHS)
    .filter(([field]) => field !== 'registrar' || hasOtherRegistrars)
    .filter(([, width]) => (remainingWidth -= width) >= 0)
    .map(([field]) => field);
  return COLUMNS.filter((column) => fields.includes(column.field));
}

const cell = {
  flexShrink: 0,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  paddingRight: 8,
} as const;

export const cellStyles = StyleSheet.create({
  selection: { width: COLUMN_WIDTHS.selection, alignItems: 'center' },
  name: { ...cell, flexGrow: 4, flexShrink: 1, width: COLUMN_WIDTHS.name },
  status: { ...cell, width: COLUMN_WIDTHS.status },
  expiresAt: { ...cell, width: COLUMN_WIDTHS.expiresAt },
  autoRenew: { ...cell, width: COLUMN_WIDTHS.autoRenew },
  locked: { ...cell, width: COLUMN_WIDTHS.locked },
  registrar: { ...cell, flexGrow: 1, width: COLUMN_WIDTHS.registrar },
  portfolioId: { ...cell, flexGrow: 1, width: COLUMN_WIDTHS.portfolioId },
  groupId: { ...cell, flexGrow: 1, width: COLUMN_WIDTHS.groupId },
  priceMinor: {
    ...cell,
    justifyContent: 'flex-end',
    paddingRight: 0,
    width: COLUMN_WIDTHS.priceMinor,
  },
});

const styles = StyleSheet.create({
  date: { minWidth: 84, flexShrink: 0 },
});
