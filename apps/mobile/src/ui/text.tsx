import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { createStyles } from './theme';
import { maxFontScales, type ColorName, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  /** Defaults to `body`: 15 px on a phone, 13 px on a desktop. */
  variant?: TextVariant;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semibold';
  align?: 'left' | 'center' | 'right';
}

export const fontFamilies = {
  sans: Platform.select({ web: 'Inter, system-ui, sans-serif', default: 'Inter' }),
  mono: Platform.select({
    ios: 'Menlo',
    web: 'ui-monospace, Menlo, Consolas, monospace',
    default: 'monospace',
  }),
};

/** Inter's tabular figures also widen the hyphen, which would break up names such as harbor-tea. */
function hasHyphen(children: ReactNode): boolean {
  return Array.isArray(children)
    ? children.some(hasHyphen)
    : typeof children === 'string' && children.includes('-');
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[
        variant === 'mono' ? styles.mono : styles.sans,
        variantStyles[variant],
        hasHyphen(props.children) ? styles.proportional : styles.tabular,
        colorStyles[color],
        weight && styles[weight],
        align && styles[align],
        style,
      ]}
    />
  );
}

const useVariantStyles = createStyles(({ typography }) => ({ ...typography }));

const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  sans: { fontFamily: fontFamilies.sans, flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  proportional: { fontVariant: ['proportional-nums'] },
  mono: { fontFamily: fontFamilies.mono, flexShrink: 1, minWidth: 0 },
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
