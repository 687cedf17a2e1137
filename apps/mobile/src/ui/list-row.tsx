import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, useTheme } from './theme';
import { gutter } from './tokens';
import { Touchable, type ControlProps } from './touchable';

interface ListRowProps extends ControlProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Text or badges at the end of the pressable area. */
  trailing?: ReactNode;
  /** Controls beside the pressable area. They replace the chevron. */
  actions?: ReactNode;
  onPress?: () => void;
  /** Draws a bottom line, for rows outside a divided `Card`. */
  bordered?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  onPress,
  bordered,
  accessibilityLabel,
  testID,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const trailingContent =
    typeof trailing === 'string' ? (
      <Text variant="base" color="secondary">
        {trailing}
      </Text>
    ) : (
      trailing
    );
  const content = (
    <>
      {icon && <Icon icon={icon} size={18} />}
      {leading}
      <Column fill gap={2}>
        {typeof title === 'string' ? <Text weight="medium">{title}</Text> : title}
        {typeof subtitle === 'string' ? (
          <Text variant="base" color="secondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {hasLargeText && trailingContent ? <Row>{trailingContent}</Row> : null}
      </Column>
      {!hasLargeText && trailingContent}
      {onPress && !actions && <Icon icon={ChevronRight} />}
    </>
  );
  return (
    <View testID={testID} style={[styles.row, bordered && styles.bordered]}>
      {onPress ? (
        <Touchable
          {...props}
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.content}
          disabledStyle={actions ? styles.readOnlyContent : undefined}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDesktop, hasLargeText }) => ({
  row: {
    flexDirection: 'row',
    ...(hasLargeText && { flexWrap: 'wrap', justifyContent: 'flex-end' }),
  },
  bordered: { borderBottomWidth: 1, borderColor: colors.border },
  content: {
    // With large text, actions that need more than the remaining width wrap below.
    ...(hasLargeText ? { flexGrow: 1, width: '70%' } : { flex: 1 }),
    minHeight: isDesktop ? 40 : 52,
    paddingHorizontal: gutter,
    paddingVertical: isDesktop ? 8 : 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  // A row with actions shows a record, which stays readable offline.
  readOnlyContent: { opacity: 1 },
  actions: {
    paddingRight: 12,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
}));
