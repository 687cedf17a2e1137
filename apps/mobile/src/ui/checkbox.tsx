import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { getSpaceKeyProps } from './space-key-props';
import { Text } from './text';
import { createStyles } from './theme';
import { radii } from './tokens';
import { Touchable, type ControlProps } from './touchable';

export interface CheckboxProps extends ControlProps {
  label: string;
  /** Renders the box alone, with `label` as its accessible name. */
  hideLabel?: boolean;
  description?: string;
  trailing?: ReactNode;
  value: boolean | 'mixed';
  onChange: (value: boolean) => void;
}

export function Checkbox({
  label,
  hideLabel,
  description,
  trailing,
  value,
  onChange,
  ...props
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  const toggleValue = (): void => onChange(value !== true);
  return (
    <Touchable
      {...props}
      {...getSpaceKeyProps(toggleValue)}
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      feedback="opacity"
      onPress={toggleValue}
      style={styles.target}
    >
      <CheckboxIndicator value={value} />
      {!hideLabel && (
        <Column gap={2} style={styles.label}>
          <Text>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="secondary">
              {description}
            </Text>
          )}
        </Column>
      )}
      {trailing}
    </Touchable>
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
