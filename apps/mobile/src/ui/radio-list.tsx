import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '@/query/connectivity';
import { getArrowKeyProps, getTabStopProps } from './arrow-key-props';
import { Card } from './card';
import { Field, type FieldProps } from './field';
import { Column } from './layout';
import { getSpaceKeyProps } from './space-key-props';
import { Text } from './text';
import { createStyles } from './theme';
import { Touchable, type ControlProps } from './touchable';

interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
  trailing?: ReactNode;
  disabled?: boolean;
}

export interface RadioListProps<Value> extends FieldProps, ControlProps {
  options: readonly RadioOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Set to false when a choice acts at once: arrow keys then only move focus, and Space selects. */
  selectsOnFocus?: boolean;
}

export function RadioList<Value>({
  options,
  value,
  onChange,
  selectsOnFocus = true,
  disabled,
  requiresNetwork,
  testID,
  ...fieldProps
}: RadioListProps<Value>): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const enabledOptions = disabled ? [] : options.filter((option) => !option.disabled);
  const tabStopOption =
    enabledOptions.find((option) => option.value === value) ?? enabledOptions[0];
  return (
    <Field {...fieldProps}>
      <Card
        {...getArrowKeyProps({ itemRole: 'radio', selectsOnFocus })}
        divided
        role="radiogroup"
        aria-label={fieldProps.label}
        testID={testID}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const isDisabled = disabled || option.disabled || (requiresNetwork && isOffline);
          const selectOption = (): void => onChange(option.value);
          return (
            <Touchable
              key={String(option.value)}
              {...getSpaceKeyProps(selectOption)}
              {...getTabStopProps(option === tabStopOption)}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled}
              feedback={isSelected ? 'opacity' : 'highlight'}
              onPress={selectOption}
              style={[styles.option, isSelected && styles.selectedOption]}
              disabledStyle={styles.disabledOption}
            >
              <View
                style={[
                  styles.indicator,
                  isSelected && styles.selectedIndicator,
                  isDisabled && styles.disabledIndicator,
                ]}
              />
              <Column fill gap={2}>
                <Text weight="medium" color={isDisabled ? 'secondary' : 'text'}>
                  {option.label}
                </Text>
                {option.description !== undefined && (
                  <Text variant="base" color="secondary">
                    {option.description}
                  </Text>
                )}
              </Column>
              {option.trailing}
            </Touchable>
          );
        })}
      </Card>
    </Field>
  );
}

const useStyles = createStyles(({ colors, sizes, isDesktop }) => ({
  option: {
    minHeight: sizes.control,
    paddingHorizontal: 12,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  selectedOption: { backgroundColor: colors.accentTint },
  // The text keeps its contrast: it gives the current value, or why the option is disabled.
  disabledOption: { opacity: 1 },
  disabledIndicator: { opacity: 0.45, backgroundColor: colors.border },
  indicator: {
    width: isDesktop ? 16 : 20,
    height: isDesktop ? 16 : 20,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { borderWidth: isDesktop ? 5 : 6, borderColor: colors.accent },
}));
