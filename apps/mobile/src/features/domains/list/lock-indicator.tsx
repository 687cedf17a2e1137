import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';

export function LockIndicator({ locked }: { locked: boolean }): ReactNode {
  return (
    <View role="img" aria-label={locked ? 'Locked' : 'Unlocked'}>
      <Icon icon={locked ? Lock : LockOpen} color={locked ? 'secondary' : 'warning'} size={14} />
    </View>
  );
}
