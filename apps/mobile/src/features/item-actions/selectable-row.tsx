import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/ui/checkbox';
import { Column } from '@/ui/layout';
import { createStyles } from '@/ui/theme';

interface SelectableRowProps {
  label: string;
  /** Undefined hides the checkbox. */
  isSelected: boolean | undefined;
  onToggle: () => void;
  children: ReactNode;
}

export function SelectableRow({
  label,
  isSelected,
  onToggle,
  children,
}: SelectableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {isSelected !== undefined && (
        <View style={styles.checkbox}>
          <Checkbox hideLabel label={`Select ${label}`} value={isSelected} onChange={onToggle} />
        </View>
      )}
      <Column fill>{children}</Column>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  checkbox: {
    paddingLeft: 4,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
