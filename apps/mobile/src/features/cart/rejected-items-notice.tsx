import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { useCartStore } from './cart-store';

const LISTED_ITEM_COUNT = 5;

export function RejectedItemsNotice(): ReactNode {
  const items = useCartStore((state) => state.rejectedItems);
  if (items.length === 0) return null;
  const lines = items
    .slice(0, LISTED_ITEM_COUNT)
    .map(({ name, message }) => `${toDisplayName(name)}: ${message}`);
  if (items.length > LISTED_ITEM_COUNT)
    lines.push(`And ${formatCount(items.length - LISTED_ITEM_COUNT)} more.`);
  return (
    <Notice
      tone="warning"
      title={`${formatCount(items.length, 'name')} couldn't be added`}
      message={lines.join('\n')}
      action={
        <IconButton
          icon={X}
          label="Dismiss"
          onPress={() => useCartStore.setState({ rejectedItems: [] })}
        />
      }
    />
  );
}
