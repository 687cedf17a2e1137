import { Children, type ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useTheme } from './theme';
import type { Spacing } from './tokens';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  padding,
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: FlexProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap, padding, alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}

export function Row({ gap = 8, align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column {...props} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}

/** A `Row` that gives each child its own line when the text is large. */
export function AdaptiveRow({ children, align, ...props }: FlexProps): ReactNode {
  if (!useTheme().hasLargeText)
    return (
      <Row {...props} align={align}>
        {children}
      </Row>
    );
  return (
    <Column gap={8} {...props}>
      {Children.map(children, (child) => child && <Row>{child}</Row>)}
    </Column>
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
