import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useIsOffline } from '@/query/connectivity';
import { Field, useInputBoxStyles, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { fontFamilies, Text } from './text';
import { createStyles, useTheme } from './theme';
import type { ControlProps } from './touchable';

const MAX_MULTILINE_HEIGHT = 260;

export interface TextFieldProps extends FieldProps, ControlProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  prefix?: string;
  suffix?: string;
  /** A control at the end of the box, such as an `IconButton`. */
  trailing?: ReactNode;
  monospace?: boolean;
}

/** Capitalisation and autocorrection are off by default, since most inputs are names or codes. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  fill,
  icon,
  prefix,
  suffix,
  trailing,
  monospace,
  disabled,
  requiresNetwork,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const { colors, sizes, scaleFont } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isOffline = useIsOffline();
  const isDisabled = disabled || (requiresNetwork && isOffline);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} fill={fill}>
      <View
        style={[
          boxStyles.box,
          Boolean(error) && boxStyles.invalid,
          isFocused && boxStyles.focused,
          isDisabled && boxStyles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} />}
        {prefix !== undefined && <Text color="secondary">{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={isDisabled}
          readOnly={isDisabled}
          autoCapitalize="none"
          autoCorrect={false}
          // Focus stays in a form's field, so that a refused value can be corrected at once.
          blurOnSubmit={!props.multiline && !props.onSubmitEditing}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            monospace && styles.monospace,
            props.multiline && [
              styles.multiline,
              {
                minHeight: Math.min(
                  MAX_MULTILINE_HEIGHT,
                  sizes.control - 2 + scaleFont(20) * ((props.numberOfLines ?? 4) - 1),
                ),
              },
            ],
          ]}
        />
        {suffix !== undefined && (
          <Text color="secondary" numberOfLines={1} style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, sizes, isDesktop, scaleFont }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.sans,
    // Mobile Safari zooms the page when an input below 16 px gains focus.
    fontSize: scaleFont(isDesktop ? 13 : 16),
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  monospace: { fontFamily: fontFamilies.mono },
  multiline: {
    paddingVertical: isDesktop ? 5 : 10,
    lineHeight: scaleFont(20),
    maxHeight: MAX_MULTILINE_HEIGHT,
    textAlignVertical: 'top',
  },
  suffix: { maxWidth: '50%' },
  trailing: { marginRight: isDesktop ? -11 : -13, marginVertical: -1 },
}));
