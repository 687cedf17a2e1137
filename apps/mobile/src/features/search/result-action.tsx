import { toDisplayName } from '@domain-manager/core/names/display-name';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useAddToCart, useRemoveFromCart } from '@/features/cart/cart-queries';
import { WatchButton } from '@/features/watch-list/watch-button';
import { IconButton } from '@/ui/icon-button';
import type { SearchResult } from './search-queries';

interface ResultActionProps {
  result: SearchResult;
  cartItemId: string | undefined;
  onRetry: () => void;
}

export function ResultAction({ result, cartItemId, onRetry }: ResultActionProps): ReactNode {
  const addToCart = useAddToCart();
  const removeFromCart = useRemoveFromCart();
  const { name } = result;
  const displayName = toDisplayName(name);

  if (result.owned || result.source === 'market') {
    return (
      <IconButton
        variant="secondary"
        icon={ChevronRight}
        label={result.owned ? `Manage ${displayName}` : `View the listing of ${displayName}`}
        onPress={() => router.push(result.owned ? `/domains/${name}` : `/marketplace/${name}`)}
      />
    );
  }
  if (result.available === null) {
    return (
      <IconButton
        variant="secondary"
        icon={RotateCw}
        label={`Check ${displayName} again`}
        requiresNetwork
        onPress={onRetry}
      />
    );
  }
  if (!result.available) return <WatchButton name={name} />;
  return (
    <IconButton
      variant={cartItemId ? 'primary' : 'secondary'}
      icon={cartItemId ? Check : Plus}
      label={`${cartItemId ? 'Remove from cart' : 'Add to cart'}: ${displayName}`}
      requiresNetwork
      disabled={addToCart.isPending || removeFromCart.isPending}
      onPress={() =>
        cartItemId
          ? removeFromCart.mutate(cartItemId)
          : addToCart.mutate([{ name, kind: 'register' }])
      }
    />
  );
}
