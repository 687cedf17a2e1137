import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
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
  leading?: ReactNode;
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
  leading,
  trailing,
  labelStyle,
  ...props
}: ToggleProps<boolean | 'mixed'> & ToggleLayoutProps): ReactNode {
  const toggleValue = (): void => onChange(value !== true);
  return (
    <Touchable
      {...props}
      {...getSpaceKeyProps(toggleValue)}
      aria-label={label}
      aria-checked={value}
      feedback="opacity"
      onPress={toggleValue}
    >
      {leading}
      {!hideLabel && (
        <Column gap={2} style={[{ paddingVertical: 4 }, labelStyle]}>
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
