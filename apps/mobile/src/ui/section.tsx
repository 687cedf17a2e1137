import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import type { Spacing } from './tokens';

interface SectionProps {
  title: string;
  description?: string;
  /** Usually a `link` button. */
  action?: ReactNode;
  gap?: Spacing;
  children?: ReactNode;
}

const TITLE_LINE_HEIGHT = 18;

export function Section({
  title,
  description,
  action,
  gap = 8,
  children,
}: SectionProps): ReactNode {
  const { sizes, hasLargeText } = useTheme();
  return (
    <Column gap={8}>
      <Column gap={2}>
        <Row justify="space-between" wrap={hasLargeText}>
          <Text role="heading" aria-level={2} variant="base" weight="semibold">
            {title}
          </Text>
          <View style={{ marginVertical: (TITLE_LINE_HEIGHT - sizes.control) / 2 }}>{action}</View>
        </Row>
        {description !== undefined && (
          <Text variant="base" color="secondary">
            {description}
          </Text>
        )}
      </Column>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}
