import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOffline } from '@/query/connectivity';
import { Column } from './layout';
import { getSpaceKeyProps } from './space-key-props';
import { Text } from './text';
import { Touchable, type ControlProps } from './touchable';

export interface ToggleProps<Value = boolean> extends ControlProps {
  label: string;
  /** Renders the indicator alone, with `label` as its accessible name. */
  hideLabel?: boolean;
  description?: string;
  value: Value;
  onChange: (value: boolean) => void;
}

interface ToggleLayoutProps {
  role: 'checkbox' | 'switch';
  /** Precedes the label of a checkbox, and follows that of a switch. */
  indicator: ReactNode;
  trailing?: ReactNode;
  style: StyleProp<ViewStyle>;
  labelStyle: StyleProp<ViewStyle>;
}

/** The behaviour and label that `Checkbox` and `Switch` share. */
export function Toggle({
  label,
  hideLabel,
  description,
  value,
  onChange,
  indicator,
  trailing,
  labelStyle,
  ...props
}: ToggleProps<boolean | 'mixed'> & ToggleLayoutProps): ReactNode {
  const isOffline = useIsOffline();
  const isDisabled = Boolean(props.disabled || (props.requiresNetwork && isOffline));
  const indicatorView = <View style={isDisabled && styles.disabledIndicator}>{indicator}</View>;
  const toggleValue = (): void => onChange(value !== true);
  return (
    <Touchable
      {...props}
      {...getSpaceKeyProps(toggleValue)}
      aria-label={label}
      aria-checked={value}
      feedback="opacity"
      disabledStyle={styles.disabledTarget}
      onPress={toggleValue}
    >
      {props.role === 'checkbox' && indicatorView}
      {!hideLabel && (
        <Column gap={2} style={[{ paddingVertical: 4 }, labelStyle]}>
          <Text color={isDisabled ? 'secondary' : 'text'}>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="secondary">
              {description}
            </Text>
          )}
        </Column>
      )}
      {props.role === 'switch' && indicatorView}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The text keeps its contrast: it says what the current value means.
  disabledTarget: { opacity: 1 },
  disabledIndicator: { opacity: 0.45 },
});
