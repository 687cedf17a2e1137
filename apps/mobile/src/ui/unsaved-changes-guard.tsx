import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { DiscardDialog } from './confirm-dialog';

/** Asks before the current screen is closed while `enabled` is true. */
export function UnsavedChangesGuard({ enabled }: { enabled: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
