import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Chip } from './chip';
import { Field, useInputBoxStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Menu, type MenuItem } from './menu';
import { Text } from './text';
import { createStyles } from './theme';
import { Touchable, type ControlProps } from './touchable';

export interface SelectOption<Value> extends Pick<
  MenuItem,
  'label' | 'description' | 'detail' | 'disabled'
> {
  value: Value;
}

export interface SelectProps<Value> extends FieldProps, ControlProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** `chip` is a filter that shows `label` while `value` is null or undefined; `inline` fits a `KeyValueRow`. */
  variant?: 'field' | 'chip' | 'inline';
}

/** A single choice. A long list gets a search field. */
export function Select<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  variant = 'field',
  disabled,
  requiresNetwork,
  testID,
  ...fieldProps
}: SelectProps<Value>): ReactNode {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const { label, error } = fieldProps;
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const accessibleName = selectedLabel === undefined ? label : `${label}: ${selectedLabel}`;
  const controlProps = { disabled, requiresNetwork, testID };

  const menu = (
    <Menu
      label={label}
      items={options.map(({ value: optionValue, ...option }) => ({
        ...option,
        selected: optionValue === value,
        onPress: () => onChange(optionValue),
      }))}
      renderTrigger={(openMenu) =>
        variant === 'chip' ? (
          <Chip
            {...controlProps}
            label={value == null ? label : (selectedLabel ?? label)}
            accessibilityLabel={accessibleName}
            selected={value != null}
            trailingIcon={ChevronDown}
            onPress={openMenu}
          />
        ) : (
          <Touchable
            {...controlProps}
            aria-label={accessibleName}
            aria-haspopup="menu"
            feedback={variant === 'field' ? 'highlight' : 'opacity'}
            onPress={openMenu}
            style={[
              styles.trigger,
              variant === 'field' && boxStyles.box,
              Boolean(error) && boxStyles.invalid,
            ]}
          >
            <Text color={selectedLabel === undefined ? 'secondary' : 'text'} numberOfLines={1}>
              {selectedLabel ?? placeholder}
            </Text>
            <Icon icon={ChevronDown} size={14} />
          </Touchable>
        )
      }
    />
  );
  return variant === 'field' ? <Field {...fieldProps}>{menu}</Field> : menu;
}

const useStyles = createStyles(({ sizes }) => ({
  trigger: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
}));
