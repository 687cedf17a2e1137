import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAge } from '@/ui/format-date';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { useCurrentTime } from '@/ui/use-current-time';
import { useConnectivity, useIsOffline } from './connectivity';

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon icon={WifiOff} color="warning" size={14} />
      <Text variant="base" weight="semibold" color="warning" style={styles.title}>
        Offline
      </Text>
      <DataAge />
    </View>
  );
}

function DataAge(): ReactNode {
  const syncedAt = useConnectivity((state) => state.syncedAt);
  const now = useCurrentTime(30_000);
  return (
    <Text variant="base">
      {syncedAt === null
        ? 'Reconnect to continue.'
        : `Read-only. Last updated ${formatAge(syncedAt, now)}.`}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    paddingHorizontal: gutter,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: colors.warningTint,
  },
  title: { flexShrink: 0 },
}));
