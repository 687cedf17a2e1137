import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { createStyles } from './theme';
import { Toggle, type ToggleProps } from './toggle';
import { radii } from './tokens';

export interface CheckboxProps extends ToggleProps<boolean | 'mixed'> {
  trailing?: ReactNode;
}

export function Checkbox(props: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Toggle
      {...props}
      role="checkbox"
      indicator={<CheckboxIndicator value={props.value} />}
      style={styles.target}
      labelStyle={styles.label}
    />
  );
}

/** The box without behaviour, for a row that is itself the checkbox. */
export function CheckboxIndicator({ value }: Pick<CheckboxProps, 'value'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, value !== false && styles.checkedBox]}>
      {value !== false && (
        <Icon icon={value === 'mixed' ? Minus : Check} color="onAccent" size={14} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, isDesktop }) => ({
  target: {
    minHeight: sizes.control,
    minWidth: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: isDesktop ? 8 : 12,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  box: {
    width: isDesktop ? 16 : 20,
    height: isDesktop ? 16 : 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
