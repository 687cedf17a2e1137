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

const useStyles = createStyles(({ isDesktop }) => ({
  row: { minHeight: isDesktop ? 28 : 32, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { maxWidth: '65%' },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
}));
