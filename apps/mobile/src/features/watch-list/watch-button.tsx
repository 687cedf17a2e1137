import { toDisplayName } from '@domain-manager/core/names/display-name';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/icon-button';
import { useUnwatchName, useWatchListQuery, useWatchName } from './watch-list-queries';

export function WatchButton({ name }: { name: string }): ReactNode {
  const isWatched = useWatchListQuery().data?.items.some((item) => item.name === name);
  const watchName = useWatchName();
  const unwatchName = useUnwatchName();
  return (
    <IconButton
      variant={isWatched ? 'primary' : 'secondary'}
      icon={Eye}
      label={`${isWatched ? 'Stop watching' : 'Watch'} ${toDisplayName(name)}`}
      requiresNetwork
      disabled={watchName.isPending || unwatchName.isPending}
      onPress={() => (isWatched ? unwatchName : watchName).mutate(name)}
    />
  );
}
