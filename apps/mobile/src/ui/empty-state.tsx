import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SCROLLER_TAB_INDEX } from './focus-management';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles, useTheme } from './theme';
import { radii } from './tokens';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  return (
    <ScrollView
      tabIndex={hasLargeText ? SCROLLER_TAB_INDEX : undefined}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.container}
    >
      <View style={styles.content}>
        <View style={styles.icon}>
          <Icon icon={icon} color="accent" size={28} />
        </View>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexGrow: 1, padding: 32, alignItems: 'center', justifyContent: 'center' },
  content: { width: '100%', maxWidth: 326, gap: 8 },
  icon: {
    width: 56,
    height: 56,
    marginBottom: 12,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  actions: { marginTop: 16, gap: 8 },
}));
