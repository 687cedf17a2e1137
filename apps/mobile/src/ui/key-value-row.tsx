import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStyles } from './theme';
import type { ColorName } from './tokens';

interface KeyValueRowProps {
  label: string;
  value?: string;
  color?: ColorName;
  /** Renders the row as a total. */
  emphasized?: boolean;
  /** Controls or text after `value`. */
  children?: ReactNode;
}

export function KeyValueRow({
  label,
  value,
  color,
  emphasized,
  children,
}: KeyValueRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text
        color={emphasized ? 'text' : 'secondary'}
        weight={emphasized ? 'semibold' : 'regular'}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.value}>
        {value !== undefined && (
          <Text variant={emphasized ? 'title' : 'body'} color={color} align="right" selectable>
            {value}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isDesktop, hasLargeText }) => ({
  row: {
    minHeight: isDesktop ? 28 : 32,
    flexDirection: 'row',
    flexWrap: hasLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: 12,
  },
  label: { maxWidth: hasLargeText ? '100%' : '65%' },
  value: {
    ...(hasLargeText ? { flexGrow: 1, maxWidth: '100%', flexWrap: 'wrap' } : { flex: 1 }),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
}));
